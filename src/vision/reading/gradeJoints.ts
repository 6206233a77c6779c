import { KEYPOINT_INDEX, SEEN_CONFIDENCE } from '../poseFrame';

/** A joint beyond the picture speaks neither for a body nor against one. */
const NEUTRAL_HEAT = 0.45;
const STRAY_HEAT = 0.3;
const CLARITY_PER_FLAW = 0.02;

interface Evidence {
  confidence: number;
  /** The heatmap's peak near the joint: how well the model's two answers for it agree. */
  heat: number;
  inView: boolean;
}

export interface Grade {
  /** About 0.75 for a body read well, 0.45 for one misread, and 0.3 for furniture. */
  clarity: number;
  /** Joints claimed where there is no heat, and pairs in view of which neither is seen. */
  flaws: number;
}

/** How far a reading of the 17 keypoints can be believed, going by the limbs. */
export function gradeJoints(joints: Evidence[]): Grade {
  'worklet';
  const limbs = joints.slice(KEYPOINT_INDEX.left_shoulder);
  const isSeen = (joint: Evidence) => joint.confidence >= SEEN_CONFIDENCE;
  const isHidden = (joint: Evidence) => joint.inView && !isSeen(joint);

  const strays = limbs.filter((joint) => isSeen(joint) && joint.heat < STRAY_HEAT);
  const hiddenPairs = limbs.filter(
    (left, index) => index % 2 === 0 && isHidden(left) && isHidden(limbs[index + 1]!),
  );
  const flaws = strays.length + hiddenPairs.length;
  const heat = limbs.reduce(
    (sum, joint) => sum + (joint.inView ? joint.heat : NEUTRAL_HEAT),
    0,
  );
  return { clarity: heat / limbs.length - CLARITY_PER_FLAW * flaws, flaws };
}
