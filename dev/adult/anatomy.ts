/** Between the centres of the joints, in centimetres, for an adult 170 cm tall. */
export const BONE = {
  shin: 42,
  thigh: 42,
  trunk: 50,
  neck: 19,
  upperArm: 30,
  forearm: 25,
};

export type Bones = readonly [upperCm: number, lowerCm: number];
export const LEG: Bones = [BONE.thigh, BONE.shin];
export const ARM: Bones = [BONE.upperArm, BONE.forearm];

/** From the midline to each of a pair. Side-on, one is behind the other. */
export const HALF_WIDTH = {
  front: { ears: 7.5, shoulders: 17, hips: 9.5 },
  side: { ears: 0, shoulders: 0, hips: 0 },
};

/** How high the centre of a joint is when that part rests on the floor. */
export const RESTING = { ankle: 7, knee: 6, hip: 10, shoulder: 9, elbow: 4, wrist: 4 };
