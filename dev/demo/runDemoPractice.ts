import { displayOf } from '../../src/practice/display';
import type { Plan } from '../../src/practice/plan';
import { bodyFrame, type FrameSize } from '../body';
import { simulatePractice } from '../simulatePractice';
import { createPractitioner } from './createPractitioner';

const LAST_WORDS_MS = 10_000;

/** Takes the practitioner through a plan on simulated time, or as far as they can get. */
export function runDemoPractice(plan: Plan, size: FrameSize) {
  const simulation = simulatePractice(plan);
  const practitioner = createPractitioner(0);
  let display = displayOf(simulation.current());
  let now = 0;

  while (display.state !== 'finished' && !display.skipOffered) {
    now += 1000 / display.inferencesPerSec;
    const { state, step, position } = display;
    const cue = state === 'seeking' ? display.cue : null;
    const turn = state === 'framing' ? null : { pose: step.pose, position };
    const frame = bodyFrame(practitioner(now, size, { turn, cue }), size, now);
    simulation.send({ type: 'frame', frame }, now);
    display = displayOf(simulation.current());
  }
  simulation.send({ type: 'tick' }, now + LAST_WORDS_MS);
  return simulation;
}
