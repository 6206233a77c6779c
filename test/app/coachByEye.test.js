// With the voice off, the screen alone must carry the practice.
import { act, screen, within } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { faultyBody, poseBody, standingBody } from '../../dev/body';
import { poseStrokes } from '../../src/components/figure/poseStrokes';
import { findPose } from '../../src/poses/library';
import { tap } from '../drive';
import { gravityOn } from '../fakes/gravity';
import { FRAME, perform, stepIntoView, wait } from '../perform';
import { startSession, timerReads } from '../startSession';

const fold = findPose('standing-forward-fold');

const startInSilence = (...poses) =>
  startSession(poses, { settings: { voiceOn: false } });
const cueReads = () => screen.queryByTestId('cue')?.props.children;
const figureShown = () =>
  within(screen.getByTestId('target-figure'))
    .UNSAFE_getAllByType(Path)
    .map(({ props }) => props.d);
const figureOf = (pose, form) => poseStrokes(pose, form).map(({ d }) => d);

/** The cues that stay up for long enough to be read, while a body is shown. */
async function cuesRead(services, body, ms, options) {
  const glances = [];
  while (glances.length < ms / 500) {
    await perform(services, body, 500, options);
    glances.push(cueReads());
  }
  return [...new Set(glances.filter((cue, at) => cue && cue === glances[at + 1]))];
}

test('the target figure shows the gentle form once that is in use', async () => {
  const services = await startInSilence(fold.id);
  await stepIntoView(services);
  expect(figureShown()).toEqual(figureOf(fold, 'full'));

  await perform(services, poseBody(fold.gentle, FRAME), 22_000);
  expect(timerReads()).toMatch(/counting$/);
  expect(figureShown()).toEqual(figureOf(fold, 'gentle'));
  expect(figureShown()).not.toEqual(figureOf(fold, 'full'));
});

test("the offer to skip keeps the pose's name and figure, and names the gesture", async () => {
  const chair = findPose('chair');
  const services = await startInSilence(chair.id);
  await stepIntoView(services);
  await perform(services, faultyBody(chair, FRAME), 70_000);
  expect(screen.getByRole('heading', { name: 'Chair' })).toBeOnTheScreen();
  expect(figureShown()).toEqual(figureOf(chair, 'full'));
  expect(screen.getByText(/^To skip this pose, .*hand/)).toBeOnTheScreen();

  await tap('Skip this pose');
  await wait(3000);
  expect(screen.getByText(/^0 of \d+ s · Skipped$/)).toBeOnTheScreen();
});

test('the last "Release" and the way out are read before the Summary', async () => {
  const services = await startInSilence({ poseId: fold.id, durationOverrideSec: 10 });
  await stepIntoView(services);
  const cues = await cuesRead(services, poseBody(fold, FRAME), 20_000);

  expect(cues.slice(-2)).toEqual(['Release', fold.wayOut]);
  expect(screen.getByText('Summary')).toBeOnTheScreen();
});

test('Camera setup says how to lay the mat, and blames a leaning phone for missing feet', async () => {
  const services = await startInSilence('mountain');
  act(() => services.GravitySensor.report(gravityOn({ leanDeg: 30 })));
  const feetCutOff = standingBody(FRAME).map(({ x, y }) => ({ x, y: y + 80 }));
  const cues = await cuesRead(services, feetCutOff, 12_000);

  expect(cues[0]).toMatch(/mat's long edge/);
  expect(cues.at(-1)).toBe('Stand the phone more upright');
});
