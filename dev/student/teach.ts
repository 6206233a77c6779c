import type { Plan } from '../../src/practice/plan';
import { runPractice } from '../runPractice';
import type { SpokenLine } from '../simulatePractice';
import { createStudent } from './createStudent';
import type { Habits } from './habits';
import { wobbled } from './wobbled';

const REACTION_MS = 400;

const isHalfAWayIn = (line: SpokenLine, next?: SpokenLine) =>
  line.id.startsWith('wayIn') && /^(wayIn|caution)/.test(next?.id ?? '');

/** Takes a student through a plan by ear. They act on a line only once they have heard it out. */
export function teach(plan: Plan, habits: Habits) {
  const { obey, frameAt, tries } = createStudent(habits);
  let heard = 0;

  const simulation = runPractice(plan, (now, { step }, lines) => {
    const [line, next] = lines.slice(heard);
    if (line && now >= line.until + REACTION_MS) {
      heard++;
      if (!line.cutOff && !isHalfAWayIn(line, next)) {
        obey(line, step.pose, now);
      }
    }
    return wobbled(frameAt(now), habits.wobblePx);
  });
  return { ...simulation, tries };
}
