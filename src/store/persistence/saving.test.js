import {
  aLog,
  aResult,
  aSession,
  readSaved,
  storageWith,
  times,
} from '../../../test/fakes/savedData';
import { createFakeStorage } from '../../../test/fakes/storage';
import { launch, launchAndSave } from '../../../test/launchStore';
import { logDeleted, practiceLogged } from '../slices/logs';
import { sessionDeleted, sessionSaved } from '../slices/sessions';
import { settingsChanged } from '../slices/settings';
import { clearHistory, ensureSaved } from '../thunks';

beforeEach(() => jest.useFakeTimers());

it('stores nothing until something changes', async () => {
  const storage = createFakeStorage();
  await launchAndSave(storage);
  expect(storage.values.size).toBe(0);
});

it('stores a practice as it goes on, as one record, with no timer to wait for', async () => {
  const storage = createFakeStorage();
  const store = await launch(storage);
  for (const results of [[aResult()], [aResult(), aResult({ gentle: true })]]) {
    store.dispatch(practiceLogged(aLog(1, { results })));
    await new Promise(jest.requireActual('timers').setImmediate);
    expect((await readSaved(storage)).logs).toEqual([aLog(1, { results })]);
  }
});

it("reopens 3,000 long practices and 200 sessions within Android's limit on a value", async () => {
  const storage = createFakeStorage();
  const results = times(30, () =>
    aResult({ poseId: 'extended-side-angle-right', heldSec: 100 / 3 }),
  );
  const store = await launchAndSave(
    storage,
    ...times(200, (n) =>
      sessionSaved(aSession('🧘'.repeat(37) + n, Array(30).fill('mountain'))),
    ),
    ...times(3000, (day) => practiceLogged(aLog(day, { results }))),
  );
  const reopened = (await launch(storage)).getState();
  expect([reopened.sessions.length, reopened.logs.length]).toEqual([200, 3000]);
  expect(JSON.stringify(reopened)).toBe(JSON.stringify(store.getState()));
});

it.each([
  ['a new practice', practiceLogged(aLog(500))],
  ['more of the last practice', practiceLogged(aLog(499, { practisedSec: 9 }))],
  ['deleting the oldest practice', logDeleted('log-0')],
  ['an edited session', sessionSaved({ ...aSession('Morning'), name: 'Dawn' })],
  ['a setting', settingsChanged({ speed: 1.5 })],
])('stores %s in a single write', async (_name, action) => {
  const storage = storageWith({
    sessions: [aSession('Morning')],
    logs: times(500, aLog),
  });
  const store = await launch(storage);
  storage.intercept = jest.fn();
  store.dispatch(action);
  await store.dispatch(ensureSaved);
  expect(storage.intercept.mock.calls).toEqual([['setItem', expect.any(String)]]);
});

it('reports a failed write, keeps the data, and writes it on a retry', async () => {
  const storage = createFakeStorage();
  const store = await launch(storage);
  storage.fail('setItem');
  store.dispatch(practiceLogged(aLog(1)));
  expect(await store.dispatch(ensureSaved)).toBe(false);
  expect(await store.dispatch(ensureSaved)).toBe(false);
  expect(store.getState()).toMatchObject({
    logs: [aLog(1)],
    notices: { saveFailed: true },
  });

  storage.heal();
  expect(await store.dispatch(ensureSaved)).toBe(true);
  expect(store.getState().notices.saveFailed).toBe(false);
  expect((await readSaved(storage)).logs).toEqual([aLog(1)]);
});

it('never lets a slow write land on top of a later one', async () => {
  const storage = createFakeStorage();
  const store = await launch(storage);
  const delaysMs = [1000, 1];
  storage.intercept = () => new Promise((done) => setTimeout(done, delaysMs.shift()));
  store.dispatch(settingsChanged({ speed: 0.5 }));
  await jest.advanceTimersByTimeAsync(100);
  store.dispatch(settingsChanged({ speed: 1.5 }));
  await jest.advanceTimersByTimeAsync(2000);
  storage.heal();
  expect((await readSaved(storage)).settings.speed).toBe(1.5);
});

it('clears every page of history, even on a full disk and those set aside', async () => {
  const storage = storageWith({
    sessions: [aSession('Morning')],
    logs: times(200, aLog),
  });
  storage.values.set(storage.keysOf('logs')[1], '{"version":1,"records":[{"id":"log');
  const store = await launchAndSave(storage);
  storage.fail('setItem');
  store.dispatch(clearHistory);
  expect(await store.dispatch(ensureSaved)).toBe(true);
  expect(storage.keysOf('logs')).toEqual([]);
  expect((await readSaved(storage)).sessions).toHaveLength(1);
});

it('clears history that the launch could not list', async () => {
  const storage = storageWith({ logs: times(60, aLog) });
  storage.fail('getAllKeys');
  const store = await launch(storage);
  store.dispatch(clearHistory);
  expect(await store.dispatch(ensureSaved)).toBe(false);

  storage.heal();
  store.dispatch(practiceLogged(aLog(99)));
  expect(await store.dispatch(ensureSaved)).toBe(true);
  expect((await readSaved(storage)).logs).toEqual([aLog(99)]);
});

it('deletes a session from a store that takes no writes at all', async () => {
  const storage = storageWith({ sessions: [aSession('Morning'), aSession('Evening')] });
  storage.fail('setItem');
  await launchAndSave(storage, sessionDeleted('session-Morning'));
  expect((await readSaved(storage)).sessions).toEqual([aSession('Evening')]);
});

it.each([
  [
    'an edit',
    practiceLogged(aLog(1, { speed: 0.5 })),
    practiceLogged(aLog(1)),
    [aLog(1)],
  ],
  ['a deletion', practiceLogged(aLog(1, { speed: 0.5 })), logDeleted('log-1'), []],
  ['Clear all', practiceLogged(aLog(2, { speed: 0.5 })), clearHistory, []],
  ['a new practice', logDeleted('log-1'), practiceLogged(aLog(2)), [aLog(2)]],
])(
  "doesn't let a late write undo %s, even if nothing can follow it",
  async (_name, late, later, logs) => {
    const storage = storageWith({ logs: [aLog(1)] });
    const store = await launch(storage);
    const land = storage.holdNextWrite();
    store.dispatch(late);
    await jest.advanceTimersByTimeAsync(6000);
    store.dispatch(later);
    expect(await store.dispatch(ensureSaved)).toBe(true);

    storage.fail('setItem', 'removeItem');
    land();
    await jest.advanceTimersByTimeAsync(10);
    expect((await readSaved(storage)).logs).toEqual(logs);

    storage.heal();
    await launchAndSave(storage);
    expect(storage.text()).not.toContain('"speed":0.5');
  },
);

it('withdraws the warning when a slow write turns out to have worked', async () => {
  const storage = createFakeStorage();
  const store = await launch(storage);
  storage.intercept = () => new Promise((done) => setTimeout(done, 7000));
  store.dispatch(practiceLogged(aLog(1)));
  await jest.advanceTimersByTimeAsync(6000);
  expect(store.getState().notices.saveFailed).toBe(true);
  await jest.advanceTimersByTimeAsync(2000);
  expect(store.getState().notices.saveFailed).toBe(false);
});

it("keeps a setting that is chosen while the keys can't be listed, above any revision", async () => {
  const storage = storageWith();
  const store = await launch(storage);
  storage.holdNextWrite();
  store.dispatch(settingsChanged({ speed: 0.5 }));
  await jest.advanceTimersByTimeAsync(6000);
  expect(await store.dispatch(ensureSaved)).toBe(true);

  storage.fail('getAllKeys');
  await launchAndSave(storage, settingsChanged({ speed: 1.5 }));
  storage.heal();
  expect((await readSaved(storage)).settings.speed).toBe(1.5);
});
