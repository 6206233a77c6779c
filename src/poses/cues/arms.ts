import type { Side } from '../definition';
import { align, deepen, guide, type PoseCue } from './cue';

const orOneArm = (both: PoseCue, words: (side: Side) => string): PoseCue => {
  const one = (side: Side) => ({ ...both, id: `${both.id}-${side}`, text: words(side) });
  return { ...both, oneSided: { left: one('left'), right: one('right') } };
};

// prettier-ignore
export const arms = {
  bySides: align('arms-by-sides', 'Rest your arms by your sides', 'left_elbow'),
  overhead: guide('arms-overhead', 'Reach your arms overhead', 'left_elbow'),
  wideV: guide('arms-wide-v', 'Lift your arms up and wide', 'left_elbow'),
  liftWithChest: deepen('lift-chest-and-arms', 'Lift your chest and reach up higher', 'left_elbow'),
  besideEars: guide('arms-beside-ears', 'Bring your arms beside your ears', 'left_elbow'),
  liftToLevel: orOneArm(
    deepen('lift-arms-level', 'Lift both arms to shoulder height', 'left_elbow'),
    (side) => `Lift your ${side} arm to shoulder height`,
  ),
  lowerToLevel: orOneArm(
    align('lower-arms-level', 'Lower both arms to shoulder height', 'left_elbow'),
    (side) => `Lower your ${side} arm to shoulder height`,
  ),
  reachOut: orOneArm(
    deepen('reach-arms-out', 'Reach both arms out', 'left_elbow'),
    (side) => `Reach your ${side} arm out`,
  ),
  handsOnHips: guide('hands-on-hips', 'Rest your hands on your hips', 'left_wrist'),
  handsToHeart: guide('hands-to-heart', 'Bring your hands to your heart', 'left_wrist'),
  levelOrOnHips: guide('arms-level-or-on-hips', 'Arms level, or hands on your hips', 'left_elbow'),
  upOrOnThighs: guide('arms-up-or-on-thighs', 'Arms up, or hands on your thighs', 'left_elbow'),

  straighten: align('straighten-arms', 'Straighten your arms', 'left_elbow'),
  pressUp: guide('press-up', 'Press up onto your hands', 'left_elbow'),
  bendElbows: guide('bend-elbows', 'Bend your elbows and lower halfway', 'left_elbow'),
  bendElbowsALittle: guide('bend-elbows-a-little', 'Bend your elbows a little', 'left_elbow'),
  elbowsOverWrists: align('elbows-over-wrists', 'Bring your elbows over your wrists', 'left_elbow'),
  elbowsUnderShoulders: guide('elbows-under-shoulders', 'Bring your elbows under your shoulders', 'left_elbow'),
  forearmsDown: guide('forearms-down', 'Rest on your forearms', 'left_elbow'),
  shouldersOverHands: align('shoulders-over-hands', 'Bring your shoulders over your hands', 'left_shoulder'),
  handsUnderShoulders: guide('hands-under-shoulders', 'Bring your hands under your shoulders', 'left_wrist'),
  handsTowardsFeet: guide('hands-towards-feet', 'Bring your hands towards your feet', 'left_wrist'),
  walkHandsForward: guide('walk-hands-forward', 'Walk your hands forward', 'left_wrist'),

  reachUp: (side: Side) => deepen('reach-arm-up', `Reach your ${side} arm straight up`, `${side}_elbow`),
  reachOverhead: (side: Side) => guide('reach-arm-overhead', `Reach your ${side} arm overhead`, `${side}_elbow`),
  handOnHip: (side: Side) => guide('hand-on-hip', `Rest your ${side} hand on your hip`, `${side}_wrist`),
  handOnLeg: (side: Side) => guide('hand-on-leg', `Rest your ${side} hand on your leg`, `${side}_wrist`),
  handUnderShoulder: (side: Side) => align('hand-under-shoulder', `Bring your ${side} hand under the shoulder`, `${side}_wrist`),
  straightenOne: (side: Side) => align('straighten-arm', `Straighten your ${side} arm`, `${side}_elbow`),
  reachForward: (side: Side) => guide('reach-arm-forward', 'Reach your front arm forward', `${side}_elbow`),
  holdFoot: (side: Side) => guide('hold-foot', 'Hold your back foot', `${side}_wrist`),
};
