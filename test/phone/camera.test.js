import { switchOnPhone, SYSTEMS } from './native';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createCamera } from '../../src/services/phone/createCamera';
import { camera, emitCameraEvent, turn } from './native/camera';
import { tflite } from './native/tflite';
import { pass, showCamera } from './showCamera';

describe.each(SYSTEMS)('on %s', (os) => {
  beforeEach(() => switchOnPhone(os));

  test('asks for small upright RGB frames, dropped while the model is busy', async () => {
    await showCamera();
    expect(camera.connection.constraints[0].resolutionBias.options).toMatchObject({
      targetResolution: { width: 480, height: 640 },
      pixelFormat: 'rgb',
      enablePhysicalBufferRotation: true,
      dropFramesWhileBusy: true,
    });
    act(() => turn('interface', 'left'));
    expect(camera.outputOrientation).toBe('left');
  });

  test('shows the whole picture', async () => {
    await showCamera();
    expect(screen.root).toHaveProp('resizeMode', 'contain');
  });

  test('runs only while it is mounted and active', async () => {
    const { update, unmount } = await showCamera({ active: false });
    expect(camera.running).toBe(false);
    await update({ active: true });
    expect(camera.running).toBe(true);
    await update({ active: false });
    expect(camera.running).toBe(false);
    await update({ active: true });
    unmount();
    expect(camera).toMatchObject({ running: false, connection: undefined });
  });

  test("a new rate or a re-render doesn't restart the camera", async () => {
    const { update } = await showCamera();
    await update({ maxInferencesPerSec: 4 });
    await update();
    expect(camera.timesConfigured).toBe(1);
  });

  test('every practice uses the same thread and the same two models', async () => {
    const service = createCamera();
    (await showCamera({}, service)).unmount();
    await showCamera({}, service);
    expect(camera).toMatchObject({ running: true, threads: 1 });
    expect(tflite.loads).toBe(4);
  });

  test("models that won't load can be tried again", async () => {
    const { detector } = createCamera();
    tflite.canLoad = false;
    await expect(detector.load()).rejects.toThrow();
    tflite.canLoad = true;
    await expect(detector.load()).resolves.toBeUndefined();
  });

  test('a load that hangs holds up no later one', async () => {
    const { detector } = createCamera();
    const onLoaded = jest.fn();
    tflite.canLoad = new Promise(() => {});
    void detector.load().then(() => onLoaded('first'));
    await pass();
    tflite.canLoad = true;
    void detector.load().then(() => onLoaded('second'));
    await pass();
    expect(onLoaded.mock.calls).toEqual([['second']]);
  });

  test('a device with no camera reports it, and does not crash', async () => {
    camera.positions = [];
    expect((await showCamera()).faults).toEqual(['unavailable']);
  });

  test('tells an interruption from a failure', async () => {
    const { faults } = await showCamera();
    emitCameraEvent('InterruptionStarted', 'video-device-in-use-by-another-client');
    emitCameraEvent('Error', new Error('The camera service died'));
    expect(faults).toEqual(['interrupted', 'unavailable']);
  });

  test("reports a phone on its side only if the screen doesn't follow", async () => {
    const { sideways } = await showCamera();
    act(() => turn('device', 'left'));
    await pass(500);
    act(() => turn('interface', 'left'));
    await pass(5000);
    expect(sideways).toEqual([false]);

    act(() => turn('device', 'up'));
    await pass(2000);
    act(() => turn('device', 'left'));
    await pass();
    expect(sideways).toEqual([false, true, false]);
  });

  test('a turn of the screen that was missed while away is read on return', async () => {
    const { sideways, update } = await showCamera();
    act(() => turn('device', 'left'));
    await pass(2000);
    expect(sideways.at(-1)).toBe(true);

    await update({ active: false });
    // Rotation is unlocked in Control Centre, and no event tells of the turn.
    camera.orientations.interface = 'left';
    await update({ active: true });
    await pass(5000);
    expect([sideways.at(-1), camera.outputOrientation]).toEqual([false, 'left']);
  });

  test.each([true, false])("passes on the user's answer of %s", async (userAllows) => {
    Object.assign(camera, { permission: 'not-determined', userAllows });
    const { permission } = createCamera();
    expect(await permission.isGranted()).toBe(false);
    expect(await permission.request()).toBe(userAllows);
    expect(await permission.isGranted()).toBe(userAllows);
  });

  test("opens the app's page in Settings", () => {
    Linking.openSettings.mockClear();
    createCamera().permission.openSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
