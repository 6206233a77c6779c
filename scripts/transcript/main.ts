import { bodyFrame, standingBody } from '../../dev/body';
import { runDemoPractice } from '../../dev/demo/runDemoPractice';
import { simulatePractice } from '../../dev/simulatePractice';
import type { PoseDefinition } from '../../src/poses/definition';
import { makePlan } from '../../src/practice/plan';
import { msLeftToHold } from '../../src/practice/state';
import { COUNT_IN_MS, FRAMED_MS } from '../../src/practice/timing';
import type { PoseFrame } from '../../src/vision/poseFrame';
import { trackClip } from '../accuracy/keypoints/track';
import { listSamples } from '../accuracy/listSamples';
import { runScript } from '../runScript';
import { printTranscript } from './printTranscript';

const DEMO_SESSION = [
  'mountain',
  'warrior-2-left',
  'warrior-2-right',
  'downward-dog',
  'child',
];
const SPEEDS = [0.5, 1, 1.5];
const FRAME = { width: 640, height: 480 };
const FRAME_MS = 100;
const SETUP_MS = FRAMED_MS + COUNT_IN_MS + FRAME_MS;
const LONGER_THAN_ANY_CLIP_SEC = 600;

/** A drawn body stands through Camera setup, so that the whole clip is coached. */
function coachClip(pose: PoseDefinition, frames: PoseFrame[]) {
  const steps = [{ pose, targetSec: LONGER_THAN_ANY_CLIP_SEC }];
  const { send, current, lines } = simulatePractice({ steps, transitionSec: 0 });
  for (let now = 0; now < SETUP_MS; now += FRAME_MS) {
    send({ type: 'frame', frame: bodyFrame(standingBody(FRAME), FRAME, now) }, now);
  }
  frames.forEach((frame) => send({ type: 'frame', frame }, SETUP_MS + frame.timestampMs));
  return { lines, msLeft: msLeftToHold(current()) };
}

async function main([folder]: string[]) {
  const clips = folder ? listSamples(folder).clips : [];

  for (const speed of SPEEDS) {
    const items = DEMO_SESSION.map((poseId) => ({ poseId, durationOverrideSec: null }));
    const { lines } = runDemoPractice(makePlan(items, speed), FRAME);
    printTranscript(`Demo practitioner at ${speed}×`, lines, 0);
  }

  for (const { file, sides } of clips) {
    const frames: PoseFrame[] = [];
    await trackClip(file, { ask: () => 'track', see: (frame) => frames.push(frame) });
    const sideHeldLongest = sides
      .map((pose) => coachClip(pose, frames))
      .reduce((a, b) => (b.msLeft < a.msLeft ? b : a));
    printTranscript(file, sideHeldLongest.lines, SETUP_MS);
  }
}

runScript(main);
