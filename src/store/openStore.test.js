import {
  aLog,
  aResult,
  aSession,
  readSaved,
  storageWith,
} from '../../test/fakes/savedData';
import { createFakeStorage } from '../../test/fakes/storage';
import { openStore } from './openStore';
import version1 from './persistence/fixtures/version-1.json';
import { readSavedData } from './persistence/readSavedData';
import { logDeleted, practiceLogged } from './slices/logs';
import { sessionDeleted, sessionSaved } from './slices/sessions';
import { settingsChanged } from './slices/settings';
import { clearHistory, ensureSaved } from './thunks';

const launch = async (storage) => openStore(storage, await readSavedData(storage));
const faultsIn = async (storage) => (await readSavedData(storage)).faults;
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const keysOf = (storage, kind) =>
  [...storage.values.keys()].filter((key) => key.includes(`:${kind}:`));

async function launchAndSave(storage, ...actions) {
  const store = await launch(storage);
  actions.forEach(store.dispatch);
  expect(await store.dispatch(ensureSaved)).toBe(true);
  return store;
}

beforeEach(() => jest.useFakeTimers());

describe('saving', () => {
  it('stores nothing until something changes', async () => {
    const storage = createFakeStorage();
    await launchAndSave(storage);
    expect(storage.values.size).toBe(0);
  });

  it('stores a change without being asked', async () => {
    const storage = createFakeStorage();
    (await launch(storage)).dispatch(practiceLogged(aLog(1)));
    await jest.advanceTimersByTimeAsync(20);
    expect((await readSaved(storage)).logs).toEqual([aLog(1)]);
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
    storage.values.set(keysOf(storage, 'logs')[1], '{"version":1,"records":[{"id":"log');
    const store = await launchAndSave(storage);
    storage.fail('setItem');
    store.dispatch(clearHistory);
    expect(await store.dispatch(ensureSaved)).toBe(true);
    expect(keysOf(storage, 'logs')).toEqual([]);
    expect((await readSaved(storage)).sessions).toHaveLength(1);
  });
});

describe('opening', () => {
  it('opens what version 1 stored', async () => {
    const pages = Object.entries(version1);
    const storage = createFakeStorage(
      Object.fromEntries(pages.map(([key, page]) => [key, JSON.stringify(page)])),
    );
    const [[settings], sessions, logs] = pages.map(([, page]) => page.records);
    expect(await faultsIn(storage)).toEqual([]);
    expect((await launch(storage)).getState()).toMatchObject({
      settings,
      sessions,
      logs,
    });
  });

  it('drops unknown poses from sessions, with a notice, and leaves logs whole', async () => {
    const log = aLog(1, { results: [aResult({ poseId: 'crow' })] });
    const sessions = [
      aSession('Mixed', ['crow', 'chair']),
      aSession('Gone', ['crow']),
      aSession('Fine'),
    ];
    const state = (await launch(storageWith({ sessions, logs: [log] }))).getState();
    expect(state.sessions.map(({ items }) => items.map((item) => item.poseId))).toEqual([
      ['chair'],
      [],
      ['mountain'],
    ]);
    expect(state.notices.trimmedSessions).toEqual(['Mixed', 'Gone']);
    expect(state.logs).toEqual([log]);
  });

  it.each(['getItem', 'getAllKeys'])(
    'leaves the stored bytes unchanged after %s fails, even if the user goes on',
    async (method) => {
      const storage = storageWith({ sessions: [aSession('Old')], logs: [aLog(1)] });
      const before = Object.fromEntries(storage.values);
      storage.fail(method);
      expect(await faultsIn(storage)).toContainEqual({
        kind: 'logs',
        fault: 'unreadable',
      });
      await launchAndSave(
        storage,
        sessionSaved(aSession('New')),
        practiceLogged(aLog(2)),
        settingsChanged({ speed: 0.5 }),
      );
      expect(Object.fromEntries(storage.values)).toMatchObject(before);

      storage.heal();
      expect(await readSaved(storage)).toMatchObject({
        sessions: [{ name: 'Old' }, { name: 'New' }],
        logs: [aLog(1), aLog(2)],
        settings: { speed: 0.5 },
      });
    },
  );

  it.each([
    ['damaged', '{"version":1,"records":[{"id"'],
    ['damaged', ''],
    ['damaged', 'null'],
    ['damaged', '[]'],
    ['damaged', '{"version":1,"records":"none"}'],
    ['damaged', '{"version":1,"records":[null]}'],
    ['newer', '{"version":2,"entries":[]}'],
    ['unreadable', 'x'.repeat(3_000_000)],
  ])(
    'sets a page that is %s aside, keeps the rest and asks only once (%#)',
    async (fault, value) => {
      const storage = storageWith({
        sessions: [aSession('Morning')],
        logs: times(60, aLog),
      });
      const key = keysOf(storage, 'logs')[1];
      storage.values.set(key, value);
      expect(await faultsIn(storage)).toEqual([{ kind: 'logs', fault }]);

      await launchAndSave(storage, practiceLogged(aLog(99)));
      expect(storage.values.get(key)).toBe(value);
      expect(await faultsIn(storage)).toEqual([]);
      expect(await readSaved(storage)).toMatchObject({
        sessions: [aSession('Morning')],
        logs: [...times(50, aLog), aLog(99)],
      });
    },
  );

  it.each([
    { startedAt: 'one morning' },
    { sessionName: 7 },
    { results: {} },
    { results: [aResult({ score: 101 })] },
    { results: [aResult({ status: 'abandoned' })] },
  ])('rescues the neighbours of a log with %j', async (damage) => {
    const storage = storageWith({ logs: [aLog(1), aLog(2, damage), aLog(3)] });
    const before = Object.fromEntries(storage.values);
    await launchAndSave(storage);
    expect((await readSaved(storage)).logs).toEqual([aLog(1), aLog(3)]);
    expect(Object.fromEntries(storage.values)).toMatchObject(before);
  });

  it("doesn't bring back a rescued session that was then deleted", async () => {
    const storage = storageWith({ sessions: [aSession('Morning'), { id: 'broken' }] });
    await launchAndSave(storage, sessionDeleted('session-Morning'));
    expect((await readSaved(storage)).sessions).toEqual([]);
  });

  it('asks again when a page that had recovered fails a second time', async () => {
    const storage = storageWith({ logs: [aLog(1)] });
    const [key] = keysOf(storage, 'logs');
    const intact = storage.values.get(key);
    for (const value of ['?', intact]) {
      storage.values.set(key, value);
      await launchAndSave(storage);
    }
    storage.values.set(key, '?');
    expect(await faultsIn(storage)).toHaveLength(1);
  });
});
