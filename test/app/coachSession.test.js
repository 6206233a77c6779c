import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { faultyBody, poseBody } from '../../dev/body';
import { findPose } from '../../src/poses/library';
import { tap } from '../drive';
import { gravityOn } from '../fakes/gravity';
import { readSaved } from '../fakes/savedData';
import { createFakeVoice } from '../fakes/voice';
import { FRAME, perform, stepIntoView, wait } from '../perform';
import { startSession, timerReads } from '../startSession';

const chair = findPose('chair');
const inChair = poseBody(chair, FRAME);
const brief = (poseId) => ({ poseId, durationOverrideSec: 10 });

test('a whole session is announced, chimed, logged before Done, and summed up', async () => {
  const services = await startSession([brief('chair'), brief('tree-left')]);
  const { camera, voice, storage } = services;
  await stepIntoView(services);
  expect(screen.getByText('1/2')).toBeOnTheScreen();
  expect(services.isAwake).toBe(true);

  await perform(services, inChair, 12_000);
  expect(voice.heard.slice(-2)).toEqual(['Release', 'Tree, left side. Face the phone']);
  expect(screen.getByText('2/2 · Left')).toBeOnTheScreen();
  expect(timerReads()).toBe('Starts in 7 seconds');

  await perform(services, poseBody(findPose('tree-left'), FRAME), 19_000);
  expect(screen.getAllByText(/^10 of 10 s/)).toHaveLength(2);
  expect(voice.heard.slice(-2)).toEqual(['Release', 'Your practice is complete']);
  expect(voice.chime).toHaveBeenCalledTimes(2);
  expect(services.lightTap).toHaveBeenCalledTimes(2);
  expect([camera.isOn(), services.isAwake]).toEqual([false, false]);
  expect((await readSaved(storage)).logs).toMatchObject([
    { sessionId: 'session-Morning', sessionName: 'Morning', speed: 1 },
  ]);
});

test('Skip and Previous move through the session', async () => {
  await stepIntoView(await startSession(['chair', 'mountain']));
  await tap('Skip');
  expect(screen.getByText('2/2')).toBeOnTheScreen();

  await tap('Previous');
  expect(screen.getByText('1/2')).toBeOnTheScreen();
});

test('leaving Camera setup logs nothing', async () => {
  const { storage, camera } = await startSession(['chair']);
  await tap('Cancel');

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  expect(camera.isOn()).toBe(false);
  expect((await readSaved(storage)).logs).toEqual([]);
});

test.each([
  ['the voice is off', false],
  ['there is no speech engine', true],
])('cues show as text when %s', async (_name, voiceOn) => {
  const voice = createFakeVoice();
  voice.speak.mockResolvedValue(false);
  const services = await startSession(['chair'], { voice, settings: { voiceOn } });
  await stepIntoView(services);
  await perform(services, faultyBody(chair, FRAME), 10_000);

  expect(chair.cues.map(({ text }) => text)).toContain(
    screen.getByTestId('cue').props.children,
  );
  expect(voice.speak.mock.calls.length > 0).toBe(voiceOn);
});

test('turning the phone keeps the pose and the time held', async () => {
  const services = await startSession([brief('chair')]);
  const upright = { width: 480, height: 640 };
  await stepIntoView(services);
  await perform(services, poseBody(chair, upright), 3600, { size: upright });

  const window = Dimensions.get('window');
  act(() =>
    Dimensions.set({ window: { ...window, width: window.height, height: window.width } }),
  );
  await perform(services, inChair, 2000);
  expect(timerReads()).toBe('5 seconds left, counting');
});

test('a steady hold renders once a second and stores nothing', async () => {
  const services = await startSession([brief('chair')]);
  await stepIntoView(services);
  await perform(services, inChair, 4000);
  const stored = [...services.storage.values];
  services.camera.View.mockClear();

  await perform(services, inChair, 6000);
  await wait(0);
  expect(services.camera.View).toHaveBeenCalledTimes(6);
  expect([...services.storage.values]).toEqual(stored);
});

test('gravity is read only while the camera is on, and causes no render', async () => {
  const services = await startSession(['chair']);
  const { camera, GravitySensor } = services;
  await stepIntoView(services);
  camera.View.mockClear();
  for (let leanDeg = 0; leanDeg < 40; leanDeg++) {
    act(() => GravitySensor.report(gravityOn({ leanDeg })));
  }
  expect(camera.View).not.toHaveBeenCalled();

  await tap('Pause');
  expect(GravitySensor.report).toBeNull();
});
