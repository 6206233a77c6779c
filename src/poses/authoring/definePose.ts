import { KEYPOINT_NAMES } from '../../vision/poseFrame';
import { buildOutline } from '../drawing/buildOutline';
import type {
  Angle,
  AngleRule,
  Cue,
  LibraryEntry,
  PoseDefinition,
  Side,
} from '../definition';

/** What to say when the angle is under the target, or over it. */
type Advice = { under: Cue; over?: Cue } | { under?: undefined; over: Cue };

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
  rules: Record<string, WrittenRule>;
  rulesIfSeen?: Record<string, WrittenRule>;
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

/** `lead` is the side whose leg is in front or standing. */
export const defineOneSidedPose = (
  write: (lead: Side, other: Side) => WrittenPose,
): LibraryEntry => ({
  id: write('left', 'right').id,
  sides: [
    defineSide(write('left', 'right'), 'left'),
    defineSide(write('right', 'left'), 'right'),
  ],
});

function defineSide(pose: WrittenPose, side: Side | null): PoseDefinition {
  const cues = new Map<string, Cue>();
  const addCue = (cue: Cue) => {
    cues.set(cue.id, cue);
    return cue.id;
  };

  const toRule = ([name, { angle, advice, ...range }]: [
    string,
    WrittenRule,
  ]): AngleRule => ({
    name,
    ...angle,
    ...range,
    cueId: addCue(advice.under ?? advice.over),
    ...(advice.under && advice.over && { overCueId: addCue(advice.over) }),
  });
  const rules = Object.entries(pose.rules).map(toRule);
  const rulesIfSeen = Object.entries(pose.rulesIfSeen ?? {}).map(toRule);

  return {
    ...pose,
    id: side ? `${pose.id}-${side}` : pose.id,
    spokenName: pose.spokenName ?? pose.name,
    side,
    requiredKeypoints: KEYPOINT_NAMES.filter((name) =>
      rules.some(({ from, joint, to }) => [from, joint, to].includes(name)),
    ),
    rules,
    rulesIfSeen,
    cues: [...cues.values()],
    outline: buildOutline({ ...pose, side }),
  };
}
