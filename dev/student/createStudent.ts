import type { PoseDefinition } from '../../src/poses/definition';
import type { PoseFrame } from '../../src/vision/poseFrame';
import { adultIn, film, type Adult } from '../adult';
import { entryIdOf } from '../adult/textbook';
import { blend } from '../body';
import type { SpokenLine } from '../simulatePractice';
import { CUE_MOVEMENTS } from './cueMovements';
import { GENTLE_MOVEMENTS } from './gentleMovements';
import type { Habits } from './habits';
import { to, type Movement } from './movement';
import { onLeftSide } from './onLeftSide';
import { STANCES } from './stances';

const MOVE_MS = 1500;

/** One shape that the student made of a pose, and the line that led to it. */
export interface Try {
  pose: PoseDefinition;
  line: SpokenLine;
  adult: Adult;
}

/** Does what the voice says and nothing else, as far as their body lets them. */
export function createStudent(habits: Habits) {
  const tries: Try[] = [];
  let stanceId = 'stand';
  /** Null while they are only in the starting stance. */
  let inPose: Adult | null = null;
  const standing = film(adultIn('mountain'), { side: null, facing: 'left' });
  let move = { from: standing, to: standing, at: 0 };

  const frameAt = (now: number): PoseFrame => ({
    ...move.to,
    timestampMs: now,
    keypoints: blend(move.from.keypoints, move.to.keypoints, (now - move.at) / MOVE_MS),
  });

  /** `pose` is the one that the voice last named. */
  function obey(line: SpokenLine, pose: PoseDefinition, now: number): void {
    const id = entryIdOf(pose);
    const textbook = adultIn(id).form;
    const become = (adult: Adult) => {
      move = {
        from: frameAt(now),
        to: film(adult, { side: pose.side, facing: 'left' }),
        at: now,
      };
    };
    const make = (movement: Movement | undefined, form = inPose?.form) => {
      if (movement && form) {
        const wanted = { ...form, ...movement(form, textbook) };
        inPose = adultIn(id, habits.withinReach(id, wanted));
        tries.push({ pose, line, adult: inPose });
        become(inPose);
      }
    };

    if (['release', 'name', 'stance'].includes(line.id)) {
      stanceId = line.id === 'stance' ? pose.stance.id : stanceId;
      inPose = null;
      become(STANCES[stanceId]![pose.view]);
    } else if (line.id.startsWith('wayIn')) {
      make(to(habits.firstTry(id)), textbook);
    } else if (line.id === 'gentle') {
      make(GENTLE_MOVEMENTS[id]);
    } else {
      make(CUE_MOVEMENTS.get(onLeftSide(line.id, pose)));
    }
  }

  return { obey, frameAt, tries };
}
