import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { poseBody, standingBody } from '../../dev/body';
import { findPose } from '../../src/poses/library';
import { tap } from '../drive';
import { createFakeCamera } from '../fakes/camera';
import { FRAME, perform, stepIntoView, wait } from '../perform';
import { startSession, timerReads } from '../startSession';

const happen = (event) => act(async () => event());

async function holdForThreeSeconds() {
  const services = await startSession(['mountain']);
  await stepIntoView(services);
  await perform(services, poseBody(findPose('mountain'), FRAME), 3800);
  expect(timerReads()).toBe('27 seconds left, counting');
  return services;
}

test.each([
  ['Pause', 'Paused', () => tap('Pause')],
  ['the background', 'Paused', (services) => happen(() => services.setForeground(false))],
  ['a call', 'Paused', ({ camera }) => happen(() => camera.view.onFault('interrupted'))],
  ['3 s with no frames', 'The camera stopped', () => wait(3300)],
  [
    'three minutes of an empty room',
    'Nobody in view',
    (services) => perform(services, standingBody(FRAME), 182_000, { confidence: 0 }),
  ],
])(
  '%s turns the camera off, and Resume goes by framing',
  async (_name, title, interrupt) => {
    const services = await holdForThreeSeconds();
    await interrupt(services);
    await happen(() => services.setForeground(true));
    await wait(60_000);
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect([services.camera.isOn(), services.isAwake]).toEqual([false, false]);

    await tap('Resume');
    expect(screen.queryByRole('timer')).toBeNull();
    await stepIntoView(services);
    expect(timerReads()).toBe('27 seconds left, waiting');
  },
);

test('a revoked permission pauses and explains, and practice goes on once it is back', async () => {
  const services = await holdForThreeSeconds();
  const { camera } = services;
  camera.granted = false;
  await happen(() => camera.view.onFault('unavailable'));
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();

  camera.granted = true;
  await happen(() => services.setForeground(true));
  await tap('Resume');
  await stepIntoView(services);
  expect(timerReads()).toBe('27 seconds left, waiting');
});

test('a model that won\'t load gives "Pose detection unavailable" and a retry', async () => {
  const camera = createFakeCamera();
  camera.detector.load.mockRejectedValueOnce(new Error('Out of memory'));
  const services = await startSession(['mountain'], { camera });
  expect(screen.getByText('Pose detection unavailable')).toBeOnTheScreen();
  expect(camera.isOn()).toBe(false);

  await tap('Try again');
  await stepIntoView(services);
  expect(timerReads()).toBe('30 seconds left, waiting');
});

describe('a model load that hangs', () => {
  async function waitForModel() {
    const camera = createFakeCamera();
    const firstLoad = {};
    camera.detector.load.mockReturnValueOnce(
      new Promise((resolve, reject) => Object.assign(firstLoad, { resolve, reject })),
    );
    await startSession(['mountain'], { camera });
    await wait(14_000);
    expect(screen.getByText('Getting ready…')).toBeOnTheScreen();
    expect(screen.getByLabelText('Loading pose detection')).toBeOnTheScreen();

    await wait(1000);
    expect(screen.getByText('Pose detection unavailable')).toBeOnTheScreen();
    return { camera, firstLoad };
  }

  test('can be tried again, and then does no harm by failing', async () => {
    const { camera, firstLoad } = await waitForModel();
    await tap('Try again');
    await happen(() => firstLoad.reject(new Error('Out of memory')));

    expect(camera.isOn()).toBe(true);
  });

  test('is used if it ends after all', async () => {
    const { camera, firstLoad } = await waitForModel();
    await happen(firstLoad.resolve);

    expect(camera.isOn()).toBe(true);
  });
});

test("a camera that won't start says so, and one tap tries again", async () => {
  const { camera } = await startSession(['mountain']);
  await happen(() => camera.view.onFault('unavailable'));
  expect(screen.getByText('Camera unavailable')).toBeOnTheScreen();

  await tap('Try again');
  expect(camera.isOn()).toBe(true);
});

test('a model that loads in the background leaves the camera off until the return', async () => {
  const camera = createFakeCamera();
  camera.detector.load.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 2000)),
  );
  const services = await startSession(['mountain'], { camera });
  await happen(() => services.setForeground(false));
  await wait(3000);
  expect(camera.isOn()).toBe(false);

  await happen(() => services.setForeground(true));
  expect(camera.isOn()).toBe(true);
});

test("Android's Back pauses and asks before stopping", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const { camera } = await holdForThreeSeconds();
  const [[, pressBack]] = listen.mock.calls;
  await happen(pressBack);
  await wait(300);
  expect(screen.getByText('Stop this practice?')).toBeOnTheScreen();
  expect(camera.isOn()).toBe(false);

  await tap('Stop practice');
  expect(screen.getByText('3 of 30 s · Stopped')).toBeOnTheScreen();
});
