import { displayOf, type Display } from '../src/practice/display';
import type { Plan } from '../src/practice/plan';
import type { PracticeState } from '../src/practice/state';
import type { PoseFrame } from '../src/vision/poseFrame';
import { simulatePractice, type SpokenLine } from './simulatePractice';

const LAST_WORDS_MS = 10_000;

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
    if (display.state !== states.at(-1)?.state) {
      states.push({ state: display.state, at: now });
    }
  }
  if (display.state === 'finished') {
    simulation.send({ type: 'tick' }, now + LAST_WORDS_MS);
  }
  return { ...simulation, states };
}
