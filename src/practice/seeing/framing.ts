import type { Body, BodyPoint } from '../../poses/body/body';
import { distance } from '../../vision/geometry';
import { pointOf } from '../../poses/body/geometry';
import { trunkLength } from '../../poses/body/midlineOf';
import { TWIN } from '../../poses/body/mirror';
import type { KeypointName } from '../../vision/poseFrame';
import { LINES, type Line } from '../lines';
import type { Practice } from '../state';
import { isLeaning } from './tilt';

const DIM_CONFIDENCE = 0.3;
/** In trunk lengths. A joint that is lost this near to another is likely behind it. */
const COVERED_WITHIN = 0.45;

/** Outermost first: those are the parts that stepping back brings into view. */
const BODY_PARTS = [
  ['ankle', 'feet'],
  ['knee', 'knees'],
  ['elbow', 'arms'],
  ['shoulder', 'shoulders'],
] as const;

/** Why joints that the pose needs aren't seen, and what to say about it. */
export interface Framing {
  fault: 'nobody' | 'outOfView' | 'behindBody';
  line: Line;
}

function isDim({ points }: Body): boolean {
  const total = points.reduce((sum, { confidence }) => sum + (confidence || 0), 0);
  return total / points.length < DIM_CONFIDENCE;
}

function isBehindBody(body: Body, name: KeypointName): boolean {
  const lost = pointOf(body.points, name);
  const reach = COVERED_WITHIN * trunkLength(body.midline);
  const covers = (other: BodyPoint) =>
    other.sight === 'seen' && other.name !== TWIN[name] && distance(lost, other) < reach;
  return lost.sight === 'hidden' && body.points.some(covers);
}

export const outOfViewLine = ({ sideways }: Practice): Line =>
  sideways ? LINES.sideways : LINES.stepBack;

export function framingOf(
  practice: Practice,
  body: Body,
  unseen: KeypointName[],
): Framing | null {
  if (unseen.length === 0) {
    return null;
  }
  const leaning = isLeaning(practice.tilt) && !practice.sideways;
  if (isDim(body)) {
    // Later on, the lean is one at which they have already been seen.
    const overTheirHead = leaning && practice.state === 'framing';
    return {
      fault: 'nobody',
      line: overTheirHead ? LINES.upright : outOfViewLine(practice),
    };
  }

  const [joint, part] = BODY_PARTS.find(([each]) =>
    unseen.some((name) => name.endsWith(each)),
  ) ?? ['hip', 'hips'];
  const text = `I can't see your ${part}`;
  const line: Line = { id: `unseen-${joint}`, kind: 'framing', text };
  if (unseen.every((name) => isBehindBody(body, name))) {
    return { fault: 'behindBody', line: { ...line, text: `${text}. Turn a little` } };
  }
  return {
    fault: 'outOfView',
    line: leaning && joint === 'ankle' ? LINES.upright : line,
  };
}
