import { configureStore, type Middleware } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import type { KeyValueStorage } from '../services/services';
import { createPagedStorage } from './persistence/createPagedStorage';
import type { SavedData } from './persistence/readSavedData';
import { hasSetAside } from './persistence/setAside';
import { rootReducer } from './rootReducer';
import { practiceLogged } from './slices/logs';
import { dataSetAside, saveSettled } from './slices/notices';
import { dropUnknownPoses, type Persistence } from './thunks';

/** Makes a store that holds `saved` and stores each change. Faulty pages are set aside. */
export async function openStore(device: KeyValueStorage, saved: SavedData) {
  const storage = createPagedStorage(device, saved, (succeeded) => {
    store.dispatch(saveSettled(succeeded));
  });
  const config = {
    key: 'root',
    storage,
    whitelist: ['sessions', 'settings', 'logs'],
    // The engine makes JSON of only the pages that changed.
    serialize: false,
    deserialize: false,
    timeout: 0,
  };
  const persistence: Persistence = {
    save: () => persistor.flush().then(storage.save),
    eraseSetAsideOnNextSave: storage.eraseSetAsideOnNextSave,
  };
  // redux-persist waits for a timer, and Android runs none once the user has left the app.
  const saveLogsAtOnce: Middleware = () => (next) => (action) => {
    const result = next(action);
    if (practiceLogged.match(action)) {
      void persistor.flush();
    }
    return result;
  };
  const store = configureStore({
    reducer: persistReducer(config, rootReducer),
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: persistence },
        // These development checks walk the whole history on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(saveLogsAtOnce),
  });
  const persistor = persistStore(store);
  // Rehydration is the persistor's only change from here on.
  await new Promise<void>((resolve) => persistor.subscribe(resolve));
  store.dispatch(dropUnknownPoses);
  if (hasSetAside(saved)) {
    store.dispatch(dataSetAside());
  }
  return store;
}

export type AppStore = Awaited<ReturnType<typeof openStore>>;
