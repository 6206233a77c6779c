import { screen } from '@testing-library/react-native';
import { faultyBody, poseBody } from '../../dev/body';
import { findPose } from '../../src/poses/library';
import { openPose, openTab, tap } from '../drive';
import { createFakeCamera } from '../fakes/camera';
import { readSaved, storageWith } from '../fakes/savedData';
import { FRAME, perform, stepIntoView } from '../perform';
import { renderApp } from '../renderApp';
import { startSession, timerReads } from '../startSession';

const mountain = findPose('mountain');

test('check 5: a refused camera brings the explanation and "Open settings"', async () => {
  const camera = createFakeCamera();
  camera.granted = false;
  await startSession(['mountain'], { camera });
  expect(screen.getByText('Plumbline needs the camera')).toBeOnTheScreen();
  expect(camera.isOn()).toBe(false);

  await tap('Open settings');
  expect(camera.permission.openSettings).toHaveBeenCalledTimes(1);
});

test('check 6: 3 s in the pose count 2.5 s, then the timer stops and a cue is spoken', async () => {
  const warrior = findPose('warrior-2-left');
  const services = await startSession([warrior.id]);
  await stepIntoView(services);
  await perform(services, poseBody(warrior, FRAME), 3000);
  expect(timerReads()).toBe('28 seconds left, counting');

  await perform(services, faultyBody(warrior, FRAME), 3000);
  expect(timerReads()).toBe('28 seconds left, waiting');
  expect(warrior.cues.map(({ text }) => text)).toContain(services.voice.heard.at(-1));

  await tap('Stop');
  const [{ results }] = (await readSaved(services.storage)).logs;
  expect(results).toMatchObject([{ heldSec: 2.5, status: 'stopped' }]);
});

test('check 7: a 30 s pose is held for 20 s at 1.5×', async () => {
  expect(mountain.idealDurationSec).toBe(30);
  const services = await renderApp({ storage: storageWith() });
  await openTab('Settings');
  await tap('Speed: 1.5×', 'radio');
  await openPose('Mountain');
  await tap('Practise this pose');
  await stepIntoView(services);

  expect(timerReads()).toBe('20 seconds left, waiting');
});

test('check 9: leaving the frame brings "Step back into view" and stops the timer', async () => {
  const services = await startSession(['mountain']);
  await stepIntoView(services);
  await perform(services, poseBody(mountain, FRAME), 3000);
  expect(timerReads()).toBe('28 seconds left, counting');

  await perform(services, poseBody(mountain, FRAME), 3000, { confidence: 0 });
  expect(services.voice.heard.at(-1)).toBe('Step back into view');
  expect(screen.getByText('Out of view')).toBeOnTheScreen();
  expect(timerReads()).toBe('28 seconds left, waiting');
});
