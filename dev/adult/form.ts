/** Where a hand rests. The last three are on the floor, as seen from the shoulder. */
export type Handhold =
  | 'heart'
  | 'hip'
  | 'thigh'
  | 'knee'
  | 'shin'
  | 'foot'
  | 'block'
  | 'below'
  | 'ahead'
  | 'behind';

/** Degrees raised, forward or out to the side: 0 hangs, 90 is level and 180 is straight up. */
export type Arm = number | Handhold | 'forearmOnThigh';

/** How someone holds a pose, in a teacher's terms. A one-sided pose is on its left side. */
export interface Form {
  /** Between the two places that bear weight: the feet, or the feet and the hands. */
  stanceCm: number;
  /** The front or standing knee, or both if they are alike. 0 is straight. */
  kneeBendDeg: number;
  /** Bends the knee until it is this far past the ankle, whatever `kneeBendDeg` is. */
  kneePastCm: number | null;
  backKneeBendDeg: number;
  /** How far the shins tip forward, if not by as much as balances the body. */
  shinDeg: number | null;
  /** How far the hips open a bent knee to the side: at 0 it points at the phone. */
  turnOutDeg: number;
  kneesDown: 'none' | 'one' | 'both';
  /** How far the right leg is raised from where it would stand. */
  legLiftDeg: number;
  /** The height of an ankle that isn't standing flat. */
  footCm: number;
  /** Above the line from the shoulders to the feet, or below it if negative. */
  hipsCm: number;
  /** The trunk from upright: forward, or towards the left leg. */
  leanDeg: number;
  /** The trunk from the floor, for someone lying down. */
  liftDeg: number;
  /** The share of a sideways lean that comes from the spine and not from the hips. */
  sideBend: number;
  /** From the line of the spine: the chin down, or an ear towards the left shoulder. */
  headDeg: number;
  faceUp: boolean;
  leftArm: Arm;
  rightArm: Arm;
  /** Of the arms that bear weight, or of both if neither does. */
  elbowBendDeg: number;
  onForearms: boolean;
  /** Of the hands or elbows that bear weight. */
  shouldersAheadCm: number;
  /** How far arms that bear weight overhead fall short of the line of the trunk. */
  shoulderBendDeg: number;
}

export const arms = (arm: Arm) => ({ leftArm: arm, rightArm: arm });

/** Standing at ease. Nobody's straight limb is quite straight. */
export const AT_EASE: Form = {
  stanceCm: 16,
  kneeBendDeg: 4,
  kneePastCm: null,
  backKneeBendDeg: 4,
  shinDeg: null,
  turnOutDeg: 90,
  kneesDown: 'none',
  legLiftDeg: 0,
  footCm: 7,
  hipsCm: 0,
  leanDeg: 0,
  liftDeg: 0,
  sideBend: 0.3,
  headDeg: 0,
  faceUp: false,
  ...arms(8),
  elbowBendDeg: 5,
  onForearms: false,
  shouldersAheadCm: 0,
  shoulderBendDeg: 0,
};
