import { act, fireEvent, screen } from '@testing-library/react-native';
import { relaunch, tap, toggle } from '../drive';
import { aSession, readSaved, storageWith } from '../fakes/savedData';
import { stepIntoView, wait } from '../perform';
import { renderApp } from '../renderApp';

const morning = aSession('Morning', [
  { poseId: 'mountain', durationOverrideSec: 60 },
  { poseId: 'chair', durationOverrideSec: 90 },
]);

async function openMorning(settings) {
  const services = await renderApp({
    storage: storageWith({ sessions: [morning], settings }),
  });
  await tap('Morning');
  return services;
}

it('reaches the camera in two taps', async () => {
  const { camera } = await openMorning();
  await tap('Start');
  expect(camera.isOn()).toBe(true);
});

it('shows hold times and minutes at the current speed', async () => {
  await openMorning({ speed: 0.5 });
  for (const text of ['120 s', '180 s', '2 poses · 6 min']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it.each([
  [1.5, ['Holds are shorter because your speed is 1.5× in Settings.']],
  [0.75, ['Holds are longer because your speed is 0.75× in Settings.']],
  [1, []],
])('says why holds differ from those typed, at speed %s', async (speed, notes) => {
  await openMorning({ speed });
  expect(screen.queryAllByText(/speed/).map((note) => note.props.children)).toEqual(
    notes,
  );
});

it('offers "Practise only this" on no other pose after a reorder', async () => {
  await openMorning();
  for (const name of [
    'Chair',
    'Edit session',
    'Chair: move or remove',
    'Move up',
    'Save',
  ]) {
    await tap(name);
  }
  expect(screen.getByRole('button', { name: 'Mountain' })).toBeCollapsed();
});

it('logs "Practise only this" under the pose and its side', async () => {
  const storage = storageWith({
    sessions: [aSession('Morning', ['chair', 'tree-left'])],
  });
  const services = await renderApp({ storage });
  for (const name of ['Morning', 'Tree, left side', 'Practise only this']) {
    await tap(name);
  }
  await stepIntoView(services);
  await tap('Skip');
  expect((await readSaved(storage)).logs).toMatchObject([
    { sessionName: 'Tree, left side' },
  ]);
});

it('leaves out a pose that is switched off, after a relaunch too', async () => {
  const first = await openMorning();
  await toggle('Include Mountain');
  const services = await relaunch(first);
  await tap('Morning, 1 of 2 poses · 2 min');
  await tap('Start');
  await stepIntoView(services);
  expect(screen.getByText('Chair')).toBeOnTheScreen();
  expect(screen.getByTestId('progress')).toHaveTextContent(/^1\/1/);
});

it('disables Start when every pose is switched off', async () => {
  await openMorning();
  await toggle('Include Mountain');
  await toggle('Include Chair');
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

it('starts one practice on a double tap', async () => {
  const { camera } = await openMorning();
  const start = screen.getByRole('button', { name: 'Start' });
  act(() => {
    fireEvent.press(start);
    fireEvent.press(start);
  });
  await wait(100);
  await tap('Cancel');
  expect(screen.getByRole('heading', { name: 'Morning' })).toBeOnTheScreen();
  expect(camera.isOn()).toBe(false);
});

it('says when unknown poses were dropped, and keeps the emptied session', async () => {
  await renderApp({ storage: storageWith({ sessions: [aSession('Arms', ['crow'])] }) });
  expect(screen.getByRole('alert')).toHaveTextContent(/removed from "Arms"/);
  await tap('OK');
  expect(screen.queryByRole('alert')).toBeNull();
  await tap('Arms');
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});
