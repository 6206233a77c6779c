import { screen } from '@testing-library/react-native';
import {
  addPoses,
  deletePractice,
  deleteSession,
  openTab,
  relaunch,
  tap,
  toggle,
  type,
} from '../drive';
import { aLog, aSession, readSaved, storageWith } from '../fakes/savedData';
import { stepIntoView, wait } from '../perform';
import { renderApp } from '../renderApp';
import { startSession } from '../startSession';

const TIME_LIMIT_MS = 5000;

async function finishPracticeOnFullDisk() {
  const services = await startSession(['chair']);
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
  expect((await readSaved(storage)).logs).toHaveLength(1);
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

it('gives up on a write that never answers, and saves the practice on Retry', async () => {
  const services = await startSession(['chair']);
  await stepIntoView(services);
  services.storage.intercept = () => new Promise(() => {});
  await tap('Stop');
  await wait(TIME_LIMIT_MS);
  expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  await tap('Retry');
  expect(screen.getByRole('alert')).toHaveTextContent(/Trying again/);
  await wait(2 * TIME_LIMIT_MS);
  expect(screen.getByRole('alert')).toHaveTextContent(/failed again/);

  services.storage.heal();
  await tap('Retry');
  expect(screen.queryByText("Couldn't save")).toBeNull();
  await tap('Done');
  expect(screen.getByRole('heading', { name: 'Practice' })).toBeOnTheScreen();
  expect((await readSaved(services.storage)).logs).toHaveLength(1);
});

it('goes on saving past an unanswered write, which does no harm when it lands', async () => {
  const services = await renderApp({
    storage: storageWith({ logs: [aLog(1), aLog(2), aLog(3)] }),
  });
  await openTab('History');
  const land = services.storage.holdNextWrite();
  await deletePractice('Practice 1');
  await wait(TIME_LIMIT_MS);
  expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  await deletePractice('Practice 2');
  expect(screen.queryByText("Couldn't save")).toBeNull();

  land();
  await wait(100);
  expect(services.storage.text().match(/Practice \d/g)).toEqual(['Practice 3']);
  await relaunch(services);
  await openTab('History');
  expect(screen.getByText(/^Practice \d/)).toHaveTextContent('Practice 3');
});

it('saves what a full store refused, once deleting a session has made room', async () => {
  const services = await startSession(Array(10).fill('chair'));
  services.storage.fillUp();
  await stepIntoView(services);
  await tap('Stop');
  await tap('Done');
  await tap('Save later');

  await deleteSession('Morning');
  expect(screen.queryByText("Couldn't save")).toBeNull();
  expect(await readSaved(services.storage)).toMatchObject({
    sessions: [],
    logs: [{ sessionName: 'Morning' }],
  });
});

it('deletes a session from a full store, though its last write never answered', async () => {
  const storage = storageWith({ sessions: [aSession('Morning')] });
  await renderApp({ storage });
  storage.fillUp();
  storage.holdNextWrite();
  await tap('Morning');
  await toggle('Include Mountain');
  await tap('Back');
  await wait(TIME_LIMIT_MS);

  await deleteSession('Morning');
  expect(screen.queryByText("Couldn't save")).toBeNull();
  expect(storage.text()).not.toContain('Morning');
});
