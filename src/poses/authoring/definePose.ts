import { KEYPOINT_NAMES } from '../../vision/poseFrame';
import { buildOutline } from '../drawing/buildOutline';
import type { Angle, AngleRule, LibraryEntry, PoseDefinition, Side } from '../definition';
import { mirrorWords, TWIN } from '../body/mirror';

/** What to say when the angle is under the target, or over it. */
type Advice = { under: string; over?: string } | { under?: undefined; over: string };

interface WrittenRule {
  angle: Angle;
  targetDeg: number;
  toleranceDeg: number;
  advice: Advice;
}

type Derived =
  | 'spokenName'
  | 'side'
  | 'requiredKeypoints'
  | 'rules'
  | 'rulesIfSeen'
  | 'cues'
  | 'outline';

interface WrittenPose extends Omit<PoseDefinition, Derived> {
  spokenName?: string;
  rules: WrittenRule[];
  rulesIfSeen?: WrittenRule[];
}

export const rule = (
  angle: Angle,
  targetDeg: number,
  toleranceDeg: number,
  advice: Advice,
): WrittenRule => ({ angle, targetDeg, toleranceDeg, advice });

export const definePose = (pose: WrittenPose): LibraryEntry => ({
  id: pose.id,
  sides: [defineSide(pose, null)],
});

/** Takes the pose as done on the left side, and mirrors it for the right. */
export const defineOneSidedPose = (pose: WrittenPose): LibraryEntry => ({
  id: pose.id,
  sides: [defineSide(pose, 'left'), defineSide(pose, 'right')],
});

function defineSide(pose: WrittenPose, side: Side | null): PoseDefinition {
  const mirrored = side === 'right';
  const worded = (text: string) => (mirrored ? mirrorWords(text) : text);
  const cues = new Map<string, string>();
  const addCue = (written: string) => {
    const text = worded(written);
    const id = text.toLowerCase().replace(/\W+/g, '-');
    cues.set(id, text);
    return id;
  };

  const toRule = ({ angle, advice, ...range }: WrittenRule): AngleRule => ({
    ...(mirrored ? mirrorAngle(angle) : angle),
    ...range,
    cueId: addCue(advice.under ?? advice.over),
    ...(advice.under && advice.over && { overCueId: addCue(advice.over) }),
  });
  const rules = pose.rules.map(toRule);
  const rulesIfSeen = pose.rulesIfSeen?.map(toRule) ?? [];

  return {
    ...pose,
    id: side ? `${pose.id}-${side}` : pose.id,
    spokenName: pose.spokenName ?? pose.name,
    side,
    wayIn: worded(pose.wayIn),
    requiredKeypoints: KEYPOINT_NAMES.filter((name) =>
      rules.some(({ from, joint, to }) => [from, joint, to].includes(name)),
    ),
    rules,
    rulesIfSeen,
    cues: Array.from(cues, ([id, text]) => ({ id, text })),
    outline: buildOutline({ ...pose, side }),
  };
}

const mirrorAngle = ({ from, joint, to }: Angle): Angle => ({
  from: from === 'plumb' ? from : TWIN[from],
  joint: TWIN[joint],
  to: TWIN[to],
});
