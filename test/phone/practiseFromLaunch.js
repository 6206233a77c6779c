import { setAppState, switchOnPhone } from './native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { MOUNTAIN } from '../model/stances';
import { camera } from './native/camera';
import { device } from './native/device';
import { film } from './native/frames';
import { endLine, speech } from './native/speech';
import { startRealModels } from './native/startRealModels';
import { tflite } from './native/tflite';
import { pass, roll } from './showCamera';

const realModels = startRealModels();
afterAll(realModels.stop);

async function launch(os) {
  switchOnPhone(os);
  tflite.infer = realModels.run;
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [[name, getRoot]] = register.mock.calls;
  expect(name).toBe('Plumbline');
  const Root = getRoot();
  render(<Root />);
  await pass();
}

async function tap(...labels) {
  for (const label of labels) {
    fireEvent.press(screen.getByText(label));
    await pass(500);
  }
}

/** Stands in Mountain, and lets each line run its course, until this one is begun. */
async function standUntilSaid(text) {
  const makeFrame = await film(MOUNTAIN);
  const said = () => speech.said.map((line) => line.text).join();
  for (let second = 0; second < 90 && !said().includes(text); second++) {
    if (speech.queue.length > 0) {
      endLine();
    }
    await act(async () => roll(makeFrame, 30));
    await pass();
  }
  expect(said()).toContain(text);
}

/** From index.js to the Summary, through every real service and the real model. */
export async function practiseFromLaunch(os) {
  await launch(os);
  await tap('I understand and accept responsibility.', 'Continue', 'Poses', 'Mountain');
  expect([camera.running, device.awake]).toEqual([false, false]);

  await tap('Practise this pose');
  await standUntilSaid('Ready');
  expect([camera.running, device.awake]).toEqual([true, true]);

  await act(async () => setAppState('background'));
  expect([camera.running, device.awake]).toEqual([false, false]);
  expect(speech.queue).toEqual([]);
  await act(async () => setAppState('active'));

  await standUntilSaid('Release');
  await pass(500);
  expect(screen.getByText('Done')).toBeOnTheScreen();
  expect(speech.queue).toHaveLength(1);
  expect([camera.running, device.awake]).toEqual([false, false]);
  expect(device.played).toHaveLength(1);
  expect(device.taps).toEqual(['impactLight']);
  expect(Object.values(device.stored).join()).toContain('"status":"completed"');
}
