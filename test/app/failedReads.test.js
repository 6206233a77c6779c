import { screen } from '@testing-library/react-native';
import repaired from '../../src/store/persistence/fixtures/version-1-repaired.json';
import {
  addPoses,
  deletePractice,
  deleteSession,
  openTab,
  relaunch,
  tap,
  type,
} from '../drive';
import {
  aLog,
  aSession,
  format1Values,
  readSaved,
  storageWith,
  storedValues,
  times,
} from '../fakes/savedData';
import { createFakeStorage } from '../fakes/storage';
import { wait } from '../perform';
import { renderApp } from '../renderApp';

const RECOVERY_TITLE = "Couldn't open all your data";
const withMorning = () =>
  storageWith({ sessions: [aSession('Morning', ['chair'])], logs: [aLog(1)] });

it('changes nothing, and opens everything on another try', async () => {
  const storage = withMorning();
  const before = new Map(storage.values);
  storage.fail('getItem');
  await renderApp({ storage });
  await tap('Try again');
  await wait(60_000);
  expect(screen.getByText(RECOVERY_TITLE)).toBeOnTheScreen();

  storage.heal();
  await tap('Try again');
  expect(screen.getByText('Morning')).toBeOnTheScreen();
  expect(storage.values).toEqual(before);
});

it('offers a way out of a slow read, and still opens when it ends', async () => {
  const storage = withMorning();
  const before = new Map(storage.values);
  storage.intercept = () => new Promise((done) => setTimeout(done, 6000));
  await renderApp({ storage });
  expect(screen.getByLabelText('Opening Plumbline')).toBeOnTheScreen();
  await wait(11_000);
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();

  await wait(30_000);
  expect(screen.getByText('Morning')).toBeOnTheScreen();
  expect(storage.values).toEqual(before);
});

it.each([
  ['{"version":1,"reco', /damaged.*history/s],
  ['{"version":9}', /newer version.*history/s],
])('names the cause of %s, and can go on with the rest', async (value, cause) => {
  const storage = withMorning();
  storage.values.set('plumbline:logs:1', value);
  const services = await renderApp({ storage });
  expect(screen.getByText(cause)).toBeOnTheScreen();
  await tap('Set aside and continue');
  await wait(100);

  await relaunch(services);
  expect(screen.getByText('Morning')).toBeOnTheScreen();
  expect(storage.values.get('plumbline:logs:1')).toBe(value);
});

describe.each([
  [1, format1Values],
  [2, storedValues],
])('with data in format %i', (_version, toValues) => {
  it("brings everything back after a launch that couldn't list the keys", async () => {
    const settings = { speed: 0.75, cameraFacing: 'back' };
    const storage = createFakeStorage(
      toValues({ sessions: [aSession('Morning')], settings }),
    );
    storage.fail('getAllKeys');
    await renderApp({ storage });
    await tap('Set aside and continue');
    await tap(/^I understand/, 'checkbox');
    await tap('Continue');
    await tap('Create session');
    type('Session name', 'Morning');
    await addPoses('Chair', 'Cobra');
    await tap('Save');

    storage.heal();
    await relaunch({ storage });
    for (const session of [/^Morning, 2 poses/, /^Morning, 1 pose/]) {
      await tap(session);
      await tap('Edit session');
      await addPoses('Boat');
      await tap('Save');
      await tap('Back');
    }
    const { sessions } = await readSaved(storage);
    expect(sessions.map(({ items }) => items.length)).toEqual([2, 3]);
    await openTab('Settings');
    expect(screen.getByRole('radio', { name: 'Speed: 0.75×' })).toBeChecked();
    expect(screen.getByRole('radio', { name: /Back$/ })).toBeChecked();
  });

  it('loses one of 40 sessions to a bad byte, and keeps no copy of one that is then deleted', async () => {
    const storage = createFakeStorage(
      toValues({ sessions: times(40, (n) => aSession(`Flow ${n}`)) }),
    );
    storage.damage('"Flow 1"');
    await renderApp({ storage });
    await tap('Set aside and continue');
    await deleteSession(/^Flow 0/);
    expect(storage.text()).not.toContain('Flow 0');
    expect(storage.text()).toContain('Flow 1#');

    await relaunch({ storage });
    expect(screen.getByText('Flow 2')).toBeOnTheScreen();
    expect((await readSaved(storage)).sessions).toHaveLength(38);
  });

  it('offers "Clear all" for as long as anything is set aside', async () => {
    const sessions = [aSession('Morning'), aSession('Spoilt')];
    const storage = createFakeStorage(toValues({ sessions, logs: [aLog(1), aLog(2)] }));
    storage.damage('"Practice 1"');
    storage.damage('"Spoilt"');
    await renderApp({ storage });
    await tap('Set aside and continue');
    await openTab('History');
    await deletePractice('Practice 2');
    expect(storage.text().match(/Practice \d/g)).toEqual(['Practice 1']);

    await relaunch({ storage });
    await openTab('History');
    await tap('Clear all');
    await tap('Clear history');
    expect(screen.queryByRole('button', { name: 'Clear all' })).toBeNull();
    expect(storage.text()).not.toMatch(/Practice|Spoilt/);
    expect((await readSaved(storage)).sessions).toEqual([sessions[0]]);
  });
});

it("doesn't let settings that format 1 wrote under a wrong clock outrank later ones", async () => {
  const [early] = Object.values(format1Values({ settings: { speed: 0.5 } }));
  const storage = createFakeStorage({
    ...format1Values({ settings: { speed: 1.25 } }),
    [`plumbline:settings:${Date.UTC(2000)}`]: early,
  });
  await renderApp({ storage });
  await openTab('Settings');
  expect(screen.getByRole('radio', { name: 'Speed: 1.25×' })).toBeChecked();
});

it('opens a store that format 1 had repaired, and erases what had been deleted', async () => {
  const { storage } = await renderApp({ storage: createFakeStorage(repaired) });
  expect(screen.getByText('Renamed')).toBeOnTheScreen();
  await openTab('History');
  expect(screen.getByText('Beside a bad byte')).toBeOnTheScreen();
  expect(storage.text()).not.toContain('Deleted');
});
