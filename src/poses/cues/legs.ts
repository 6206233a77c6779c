import type { Side } from '../definition';
import { align, deepen, guide } from './cue';

/** What to call a leg where left and right can't be told apart. */
export type LegWord = Side | 'front' | 'back' | 'standing';

// prettier-ignore
export const legs = {
  feetUnderHips: align('feet-under-hips', 'Bring your feet under your hips', 'left_ankle'),
  feetSideBySide: guide('feet-side-by-side', 'Bring your feet side by side', 'left_ankle'),
  together: guide('legs-together', 'Bring your legs together', 'left_knee'),
  feetDown: guide('feet-down', 'Rest both feet on the floor', 'left_ankle'),
  stepWider: guide('step-wider', 'Step your feet wider', 'left_ankle'),
  stepLonger: guide('step-longer', 'Take a longer step', 'left_ankle'),
  stepCloser: guide('step-closer', 'Step your feet in a little', 'left_ankle'),
  feetUnderKnees: align('feet-under-knees', 'Step your feet out under your knees', 'left_ankle'),
  walkFeetBack: guide('walk-feet-back', 'Walk your feet back', 'left_ankle'),
  walkFeetIn: align('walk-feet-in', 'Walk your feet closer in', 'left_ankle'),
  walkFeetOut: guide('walk-feet-out', 'Walk your feet out a little', 'left_ankle'),
  stepBackIntoLine: align('step-back-into-line', 'Step back into one long line', 'left_knee'),

  straighten: align('straighten-legs', 'Straighten your legs', 'left_knee'),
  lengthen: guide('lengthen-legs', 'Lengthen your legs a little', 'left_knee'),
  stretchOut: guide('stretch-legs-out', 'Stretch your legs out along the floor', 'left_knee'),
  bendKnees: deepen('bend-knees', 'Bend both knees, and keep them wide', 'left_knee'),
  bendKneesALittle: guide('bend-knees-a-little', 'Bend your knees a little', 'left_knee'),
  sitLower: deepen('sit-lower', 'Bend your knees and sit back', 'left_hip'),
  weightIntoHeels: align('weight-into-heels', 'Sit back, with your weight in your heels', 'left_knee'),
  pressKneesOut: align('press-knees-out', 'Press your knees out, above your ankles', 'left_knee'),
  liftKnees: deepen('lift-knees', 'Lift your knees and straighten your legs', 'left_knee'),
  kneesOffMat: guide('knees-off-mat', 'Lift your knees away from the mat', 'left_knee'),
  kneesDown: guide('knees-down', 'Rest both knees on the mat', 'left_knee'),
  drawKneesIn: guide('draw-knees-in', 'Draw your knees towards your chest', 'left_knee'),
  liftFeet: guide('lift-feet', 'Lift your feet higher', 'left_ankle'),
  floatFeet: guide('float-feet', 'Float your feet just off the floor', 'left_ankle'),
  lowerFeet: guide('lower-feet', 'Lower your feet a little', 'left_ankle'),
  cross: guide('cross-legs', 'Sit with your legs crossed', 'left_knee'),

  bendKnee: (side: Side, word: LegWord) =>
    deepen('bend-knee', `Bend your ${word} knee more`, `${side}_knee`),
  bendKneeALittle: (side: Side, word: LegWord) =>
    guide('bend-knee-a-little', `Bend your ${word} knee a little`, `${side}_knee`),
  kneeOverAnkle: (side: Side, word: LegWord) =>
    deepen('knee-over-ankle', `Bend your ${word} knee, above the ankle`, `${side}_knee`),
  easeKneeBack: (side: Side, word: LegWord) =>
    align('ease-knee-back', `Ease your ${word} knee back over the ankle`, `${side}_knee`),
  straightenBack: (side: Side, word: LegWord = side) =>
    align('straighten-back-leg', `Straighten your ${word} leg`, `${side}_knee`),
  lengthenStanding: (side: Side, word: LegWord) =>
    guide('lengthen-standing-leg', `Lengthen your ${word} leg`, `${side}_knee`),
  liftBack: (side: Side, word: LegWord) =>
    guide('lift-back-leg', `Lift your ${word} leg higher`, `${side}_knee`),
  floatBack: (side: Side, word: LegWord) =>
    guide('float-back-leg', `Float your ${word} foot off the floor`, `${side}_ankle`),
  lowerBack: (side: Side, word: LegWord) =>
    guide('lower-back-leg', `Lower your ${word} leg a little`, `${side}_knee`),
  stepForward: (side: Side) => guide('step-forward', 'Step your front foot further forward', `${side}_ankle`),
  liftBackKnee: (side: Side) => guide('lift-back-knee', 'Lift your back knee', `${side}_knee`),
  lowerBackKnee: (side: Side) => guide('lower-back-knee', 'Lower your back knee', `${side}_knee`),
  restBackFoot: (side: Side) => guide('rest-back-foot', 'Rest your back foot down', `${side}_ankle`),
  heelUp: (side: Side) => guide('heel-up', 'Bend your back knee and lift the heel', `${side}_knee`),
  openKnee: (side: Side) => guide('open-knee', `Lift your ${side} foot and open the knee`, `${side}_knee`),
  heelToAnkle: (side: Side) => guide('heel-to-ankle', `Rest your ${side} heel on your ankle`, `${side}_ankle`),
  dropKnee: (side: Side) => guide('drop-knee', `Let your ${side} knee drop`, `${side}_knee`),
  footToLeg: (side: Side) => guide('foot-to-leg', 'Rest your foot on your calf or thigh', `${side}_ankle`),
};
