import { act, screen } from '@testing-library/react-native';
import { poseBody } from '../../dev/body';
import { findPose } from '../../src/poses/library';
import { tap } from '../drive';
import { readSaved } from '../fakes/savedData';
import { FRAME, perform, stepIntoView, wait } from '../perform';
import { renderApp } from '../renderApp';
import { startSession, timerReads } from '../startSession';

const tree = findPose('tree-left');
const inTree = poseBody(tree, FRAME);
const briefTrees = (count) =>
  Array(count).fill({ poseId: tree.id, durationOverrideSec: 10 });

test('two poses of five are in storage as one record before the app is killed', async () => {
  const services = await startSession(briefTrees(5));
  await stepIntoView(services);
  await perform(services, inTree, 30_000);

  expect((await readSaved(services.storage)).logs).toMatchObject([
    { poseCount: 5, practisedSec: 29, results: Array(2).fill({ status: 'completed' }) },
  ]);
});

test('a write that never answers holds up neither the voice nor the timer', async () => {
  const services = await startSession(briefTrees(2));
  jest.spyOn(services.storage, 'setItem').mockReturnValue(new Promise(() => {}));
  await stepIntoView(services);
  await perform(services, inTree, 23_500);

  expect(services.storage.setItem).toHaveBeenCalled();
  expect(services.voice.heard.filter((text) => text === 'Hold')).toHaveLength(2);
  expect(timerReads()).toBe('6 seconds left, counting');
});

test('a gentle hold is open from the start after a relaunch', async () => {
  const gently = poseBody(tree.gentle, FRAME);
  const first = await startSession([tree.id]);
  await stepIntoView(first);
  await perform(first, gently, 25_000);
  await act(async () => first.setForeground(false));
  await wait(100);
  screen.unmount();

  const second = await renderApp({ storage: first.storage });
  await tap(/^Morning/);
  await tap('Start');
  await stepIntoView(second);
  await perform(second, gently, 2000);
  expect(timerReads()).toBe('29 seconds left, counting');
});

test('with the voice off, the last "Release" is seen before the Summary', async () => {
  const services = await startSession(briefTrees(1), { settings: { voiceOn: false } });
  await stepIntoView(services);
  await perform(services, inTree, 11_200);
  expect(screen.getByText('Release')).toBeOnTheScreen();
  expect(services.camera.isOn()).toBe(false);

  await wait(1000);
  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
});
