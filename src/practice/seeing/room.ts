// Whether the picture has room for the poses that are still to come.
import type { Body } from '../../poses/body/body';
import { distance } from '../../vision/geometry';
import { boundsOf, pointOf } from '../../poses/body/geometry';
import type { PoseDefinition, Side } from '../../poses/definition';
import type { Point, PoseFrame } from '../../vision/poseFrame';
import type { Line } from '../lines';
import type { Practice } from '../state';

const SHOULDER_TO_ANKLE = ['shoulder', 'hip', 'knee', 'ankle'] as const;

const posesToCome = ({ plan, position }: Practice) =>
  plan.steps.slice(position).map(({ pose }) => pose);

const flank = <P extends Point>(points: P[], side: Side) =>
  SHOULDER_TO_ANKLE.map((part) => pointOf(points, `${side}_${part}`));

const lengthOf = (chain: Point[]) =>
  chain.slice(1).reduce((sum, point, index) => sum + distance(point, chain[index]!), 0);

/** What to do for the pose to fit, were it taken at this body's size where it stands. */
function remedy(
  pose: PoseDefinition,
  { points, midline }: Body,
  frame: PoseFrame,
): string | null {
  const seenFlank = [flank(points, 'left'), flank(points, 'right')].find((chain) =>
    chain.every(({ sight }) => sight === 'seen'),
  );
  if (!seenFlank) {
    return null;
  }
  const scale = lengthOf(seenFlank) / lengthOf(flank(pose.outline, 'left'));
  const { left, right, top, bottom } = boundsOf(pose.outline);
  const width = (right - left) * scale;
  if (width > frame.width || (bottom - top) * scale > boundsOf(seenFlank).bottom) {
    return 'Move further back';
  }
  const offCentre = Math.abs(midline.pelvis.x - frame.width / 2);
  return width + 2 * offCentre > frame.width ? 'Move to the middle' : null;
}

/** Names the first pose to come that would reach out of the picture. */
export function fitWarning(practice: Practice): Line | null {
  const { lastFrame, sight } = practice;
  const body = sight.looks[0]?.body;
  for (const pose of posesToCome(practice)) {
    const advice = body && lastFrame && remedy(pose, body, lastFrame);
    if (advice) {
      const text = `${advice}, or ${pose.spokenName} won't fit`;
      return { id: 'wontFit', kind: 'instruction', text, isHeardOut: true };
    }
  }
  return null;
}

export function wantsLandscape(practice: Practice): boolean {
  const { lastFrame } = practice;
  return (
    lastFrame !== null &&
    lastFrame.height > lastFrame.width &&
    posesToCome(practice).some(({ onFloor }) => onFloor)
  );
}
