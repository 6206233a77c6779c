import { openStore } from '../src/store/openStore';
import { readSavedData } from '../src/store/persistence/readSavedData';
import { ensureSaved } from '../src/store/thunks';

/** Opens the store as the app does, going on without whatever is faulty. */
export const launch = async (storage) => openStore(storage, await readSavedData(storage));

export async function launchAndSave(storage, ...actions) {
  const store = await launch(storage);
  actions.forEach(store.dispatch);
  expect(await store.dispatch(ensureSaved)).toBe(true);
  return store;
}

/** What the next launch would ask about. */
export const faultsIn = async (storage) => (await readSavedData(storage)).faults;
