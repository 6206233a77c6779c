import {
  aLog,
  aResult,
  aSession,
  format1Values,
  readSaved,
  storageWith,
  storedValues,
  times,
} from '../../../test/fakes/savedData';
import { createFakeStorage } from '../../../test/fakes/storage';
import { faultsIn, launch, launchAndSave } from '../../../test/launchStore';
import { logDeleted, practiceLogged } from '../slices/logs';
import { sessionSaved } from '../slices/sessions';
import { settingsChanged } from '../slices/settings';
import version1 from './fixtures/version-1.json';
import version2 from './fixtures/version-2.json';

beforeEach(() => jest.useFakeTimers());

it.each([
  [1, version1],
  [2, version2],
])('opens what format %i stored', async (_version, fixture) => {
  const storage = createFakeStorage(
    Object.fromEntries(
      Object.entries(fixture).map(([key, page]) => [key, JSON.stringify(page)]),
    ),
  );
  const recordsOf = (kind) => storage.keysOf(kind).flatMap((key) => fixture[key].records);
  expect(await faultsIn(storage)).toEqual([]);
  expect((await launch(storage)).getState()).toMatchObject({
    settings: Object.assign({}, ...recordsOf('settings')),
    sessions: recordsOf('sessions'),
    logs: recordsOf('logs'),
  });
});

it('keeps sessions and logs in the order that they were made, whatever the clock said', async () => {
  const storage = createFakeStorage();
  const years = [1999, 2026, 2400, 1970, 2026];
  const logs = [];
  for (const [n, year] of years.entries()) {
    jest.setSystemTime(Date.UTC(year));
    const practised = times(20, (day) =>
      aLog(20 * n + day, { startedAt: new Date().toISOString() }),
    );
    await launchAndSave(
      storage,
      sessionSaved(aSession(`${n}`)),
      ...practised.map(practiceLogged),
    );
    logs.push(...practised);
  }
  expect(await readSaved(storage)).toMatchObject({
    sessions: years.map((_, n) => ({ name: `${n}` })),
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
  ['newer', '{"version":3,"entries":[]}'],
  ['unreadable', 'x'.repeat(3_000_000)],
])(
  'sets a page that is %s aside, keeps the rest and asks only once (%#)',
  async (fault, value) => {
    const storage = storageWith({
      sessions: [aSession('Morning')],
      logs: times(60, aLog),
    });
    const key = storage.keysOf('logs').at(-1);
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

it.each([
  ['sessions', format1Values, ['A', 'B {"id":', 'C'].map((name) => aSession(name))],
  ['logs', storedValues, times(3, aLog)],
])(
  'loses at most one of the %s on a page to any one bad byte',
  async (kind, toValues, records) => {
    const storage = createFakeStorage(toValues({ [kind]: records }));
    const [key] = storage.keysOf(kind);
    const page = storage.values.get(key);
    const costly = [];
    for (let at = 0; at < page.length; at++) {
      for (const byte of '"\\{}[],0\0') {
        storage.values.set(key, page.slice(0, at) + byte + page.slice(at + 1));
        const found = JSON.stringify((await readSaved(storage))[kind]);
        if (records.filter((each) => !found.includes(JSON.stringify(each))).length > 1) {
          costly.push(storage.values.get(key));
        }
      }
    }
    expect(costly).toEqual([]);
  },
);

it('keeps a damaged record when its page is edited, and asks again only about new damage', async () => {
  const storage = storageWith({ logs: times(4, aLog) });
  storage.damage('"Practice 0"');
  await launchAndSave(storage);
  storage.damage('"Practice 1"');
  expect(await faultsIn(storage)).toHaveLength(1);

  await launchAndSave(storage, logDeleted('log-2'));
  expect(await faultsIn(storage)).toEqual([]);
  expect((await readSaved(storage)).logs).toEqual([aLog(3)]);
  expect(
    storage
      .text()
      .match(/Practice \d/g)
      .sort(),
  ).toEqual(['Practice 0', 'Practice 1', 'Practice 3']);
});

it('asks again when a page that had recovered fails a second time', async () => {
  const storage = storageWith({ logs: [aLog(1)] });
  const [key] = storage.keysOf('logs');
  const intact = storage.values.get(key);
  for (const value of ['?', intact]) {
    storage.values.set(key, value);
    await launchAndSave(storage);
  }
  storage.values.set(key, '?');
  expect(await faultsIn(storage)).toHaveLength(1);
});
