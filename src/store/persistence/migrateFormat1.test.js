import {
  aLog,
  aResult,
  aSession,
  format1Values,
  readSaved,
  times,
} from '../../../test/fakes/savedData';
import { createFakeStorage } from '../../../test/fakes/storage';
import { faultsIn, launch, launchAndSave } from '../../../test/launchStore';
import { logDeleted, practiceLogged } from '../slices/logs';
import { sessionDeleted } from '../slices/sessions';
import { settingsChanged } from '../slices/settings';
import poseIds from './fixtures/version-1-poses.json';
import repaired from './fixtures/version-1-repaired.json';

beforeEach(() => jest.useFakeTimers());

it('opens 3,000 practices and every pose whole, and rewrites only the pages that change', async () => {
  const sessions = poseIds.map((poseId) => aSession(poseId, [poseId]));
  const results = poseIds.slice(0, 5).map((poseId) => aResult({ poseId }));
  const logs = times(3000, (day) => aLog(day, { results }));
  const settings = { speed: 0.75, cameraFacing: 'back' };
  const before = format1Values({ sessions, logs, settings });
  const storage = createFakeStorage(before);
  await launchAndSave(storage);
  expect(Object.fromEntries(storage.values)).toEqual(before);

  await launchAndSave(
    storage,
    logDeleted('log-0'),
    practiceLogged(aLog(3000)),
    settingsChanged({ speed: 1 }),
  );
  expect(
    [...storage.values].filter(([key, value]) => before[key] !== value),
  ).toHaveLength(3);
  expect(await readSaved(storage)).toEqual({
    sessions,
    logs: [...logs.slice(1), aLog(3000)],
    settings: expect.objectContaining({ speed: 1, cameraFacing: 'back' }),
  });
});

it('frees room in a full store when a session is deleted from a shared page', async () => {
  const sessions = [aSession('Long', poseIds.slice(0, 30)), aSession('Short')];
  const storage = createFakeStorage(format1Values({ sessions }));
  storage.fillUp();
  await launchAndSave(storage, practiceLogged(aLog(1)), sessionDeleted('session-Long'));
  expect(await readSaved(storage)).toMatchObject({
    sessions: [sessions[1]],
    logs: [aLog(1)],
  });
});

it('asks nothing about damaged settings that format 1 had replaced', async () => {
  const storage = createFakeStorage({
    ...format1Values(),
    'plumbline:settings:1': '{"ver',
  });
  expect(await faultsIn(storage)).toEqual([]);
});

describe('of a store that format 1 had repaired', () => {
  async function expectEverythingThatWasKept(storage) {
    expect(await faultsIn(storage)).toEqual([]);
    expect(await readSaved(storage)).toMatchObject({
      sessions: [{ name: 'Renamed' }],
      logs: [{ sessionName: 'Beside a bad byte' }, { sessionName: 'Kept' }],
      settings: { speed: 0.75, cameraFacing: 'back' },
    });
    expect(storage.text().match(/Misshapen|Bad byte/g)).toHaveLength(3);
  }

  async function expectToFinish(storage) {
    await launchAndSave(storage);
    await expectEverythingThatWasKept(storage);
    expect(storage.text()).not.toMatch(/Deleted|Before renaming/);
  }

  it('erases what the user had deleted, and needs no room to do it', async () => {
    const storage = createFakeStorage(repaired);
    expect(storage.text().match(/Deleted/g)).toHaveLength(2);
    storage.fillUp();
    await expectToFinish(storage);
    await expectToFinish(storage);
  });

  it.each([0, 1, 2])(
    'loses nothing when killed after %i of its 3 writes',
    async (count) => {
      const storage = createFakeStorage(repaired);
      let writes = 0;
      storage.intercept = (method) =>
        !method.startsWith('get') && ++writes > count && new Promise(() => {});
      // The second launch is the one that forgets what the first has mended.
      for (let launches = 0; launches < 2; launches++) {
        await launch(storage);
        await jest.advanceTimersByTimeAsync(100);
        jest.clearAllTimers();
        await expectEverythingThatWasKept(storage);
      }
      expect(writes).toBeGreaterThan(count);
      storage.heal();
      await expectToFinish(storage);
    },
  );

  it("doesn't bring back what was deleted when the original's page breaks too", async () => {
    const storage = createFakeStorage(repaired);
    storage.damage('"itemz"');
    await launchAndSave(storage);
    expect((await readSaved(storage)).sessions).toMatchObject([{ name: 'Renamed' }]);
    expect(storage.text()).not.toContain('Deleted');
  });

  it('keeps only the copy of a session whose repair was cut short', async () => {
    const storage = createFakeStorage(repaired);
    storage.values.delete(storage.keysOf('setAside')[0]);
    await launchAndSave(storage);
    expect(storage.text().match(/Renamed|Before renaming/g)).toEqual(['Renamed']);
  });
});
