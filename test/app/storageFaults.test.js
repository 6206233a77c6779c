import { screen } from '@testing-library/react-native';
import { addPoses, relaunch, tap, type } from '../drive';
import { aLog, aSession, readSaved, storageWith } from '../fakes/savedData';
import { stepIntoView, wait } from '../perform';
import { renderApp } from '../renderApp';

const RECOVERY_TITLE = "Couldn't open all your data";
const withMorning = () =>
  storageWith({ sessions: [aSession('Morning', ['chair'])], logs: [aLog(1)] });

describe('when a write fails', () => {
  async function finishPracticeOnFullDisk() {
    const services = await renderApp({ storage: withMorning() });
    await tap('Morning');
    await tap('Start');
    await stepIntoView(services);
    services.storage.fail('setItem');
    await tap('Stop');
    await tap('Done');
    return services.storage;
  }

  it('says so, keeps the session, and writes it on Retry', async () => {
    const { storage } = await renderApp({ storage: storageWith() });
    storage.fail('setItem');
    await tap('Create session');
    type('Session name', 'Evening');
    await addPoses('Chair');
    await tap('Save');
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Evening' })).toBeOnTheScreen();

    await tap('Retry');
    expect(screen.getByRole('alert')).toHaveTextContent(/failed again/);
    storage.heal();
    await tap('Retry');
    expect(screen.queryByText("Couldn't save")).toBeNull();
    expect((await readSaved(storage)).sessions).toMatchObject([{ name: 'Evening' }]);
  });

  it('stays on Summary until Done has saved the practice', async () => {
    const storage = await finishPracticeOnFullDisk();
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(screen.getByRole('group')).toHaveAccessibleName(
      /^Chair, 0 of \d+ s · Stopped, no score$/,
    );

    storage.heal();
    await tap('Done');
    expect(screen.getByRole('heading', { name: 'Practice' })).toBeOnTheScreen();
    expect((await readSaved(storage)).logs).toHaveLength(2);
  });

  it('lets the user go on, and keeps the warning everywhere but over the camera', async () => {
    await finishPracticeOnFullDisk();
    await tap('Save later');
    await tap('Morning');
    await tap('Start');
    expect(screen.queryByText("Couldn't save")).toBeNull();
    await tap('Cancel');
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  });
});

describe('when a read fails', () => {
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
});
