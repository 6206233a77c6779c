import { displayOf, type Display } from '../src/practice/display';
import type { Plan } from '../src/practice/plan';
import type { PracticeState } from '../src/practice/state';
import type { PoseFrame } from '../src/vision/poseFrame';
import { simulatePractice, type SpokenLine } from './simulatePractice';

const LAST_WORDS_MS = 10_000;
/** Longer than any hold, so a practice that stays in one state for this long is stuck. */
const STUCK_MS = 700_000;

/** What the camera sees of someone who has been shown and told this much. */
export type Person = (now: number, display: Display, lines: SpokenLine[]) => PoseFrame;

/** Takes someone through a plan on simulated time, or as far as they can get. */
export function runPractice(plan: Plan, person: Person) {
  const simulation = simulatePractice(plan);
  let display = displayOf(simulation.current());
  let now = 0;
  /** Each state that the practice came into, in order. */
  const states: { state: PracticeState; at: number }[] = [];

  while (display.state !== 'finished' && !display.skipOffered) {
    now += 1000 / display.inferencesPerSec;
    simulation.send(
      { type: 'frame', frame: person(now, display, simulation.lines) },
      now,
    );
    display = displayOf(simulation.current());
    const latest = states.at(-1);
    if (display.state !== latest?.state) {
      states.push({ state: display.state, at: now });
    } else if (now - latest.at > STUCK_MS) {
      throw new Error(`${display.step.pose.id} is stuck in the state ${display.state}`);
    }
  }
  if (display.state === 'finished') {
    simulation.send({ type: 'tick' }, now + LAST_WORDS_MS);
  }
  return { ...simulation, states };
}
