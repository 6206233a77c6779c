import type { Side } from '../definition';
import { align, guide } from './cue';

// prettier-ignore
export const spine = {
  headLevel: align('head-level', 'Bring your head level', 'left_ear'),
  neckLong: align('neck-long', 'Lower your chin and keep your neck long', 'left_ear'),
  lookAhead: guide('look-ahead', 'Look just ahead of your hands', 'left_ear'),

  standTall: align('stand-tall', 'Stand tall', 'left_shoulder'),
  sitTall: align('sit-tall', 'Sit up tall', 'left_shoulder'),
  sitUpALittle: guide('sit-up-a-little', 'Sit up a little', 'left_shoulder'),
  upright: align('chest-upright', 'Bring your chest upright', 'left_shoulder'),
  comeUpright: guide('come-upright', 'Bring your shoulders over your hips', 'left_shoulder'),
  lieBack: guide('lie-back', 'Let your whole back rest on the mat', 'left_shoulder'),
  liftChest: align('lift-chest', 'Lift your chest', 'left_shoulder'),
  comeUpALittle: guide('come-up-a-little', 'Lift your chest a little', 'left_shoulder'),
  liftShoulders: align('lift-shoulders', 'Lift your shoulders to elbow height', 'left_shoulder'),
  tipForward: guide('tip-forward', 'Tip your chest forward', 'left_shoulder'),
  fold: guide('fold', 'Fold forward from your hips', 'left_hip'),
  handsDownLegs: guide('hands-down-legs', 'Slide your hands down your legs', 'left_hip'),
  foldOverKnees: guide('fold-over-knees', 'Fold down over your knees', 'left_shoulder'),
  leanBack: guide('lean-back', 'Lean back a little', 'left_shoulder'),
  pressChestBack: guide('press-chest-back', 'Press your chest back', 'left_shoulder'),
  chestOffMat: guide('chest-off-mat', 'Ease your chest off the mat', 'left_shoulder'),
  lowerChest: guide('lower-chest', 'Lower your chest a little', 'left_shoulder'),
  chestForward: guide('turn-chest-forward', 'Turn your chest towards your front foot', 'left_shoulder'),
  chestDown: guide('turn-chest-down', 'Turn your chest towards the floor', 'left_shoulder'),
  chestOpen: guide('turn-chest-open', 'Turn your chest towards the phone', 'left_shoulder'),

  liftHips: align('lift-hips', 'Lift your hips into line', 'left_hip'),
  lowerHips: align('lower-hips', 'Lower your hips into line', 'left_hip'),
  hipsOffMat: guide('hips-off-mat', 'Ease your hips off the mat', 'left_hip'),
  hipsHigher: guide('hips-higher', 'Lift your hips a little', 'left_hip'),
  hipsLower: guide('hips-lower', 'Lower your hips a little', 'left_hip'),
  hipsDown: guide('hips-down', 'Rest your hips on the floor', 'left_hip'),
  hipsUpAndBack: guide('hips-up-and-back', 'Lift your hips up and back', 'left_hip'),
  hipsToHeels: guide('hips-to-heels', 'Sink your hips towards your heels', 'left_hip'),
  hipsOverFeet: align('hips-over-feet', 'Bring your hips over your feet', 'left_hip'),
  hipsOverKnees: align('hips-over-knees', 'Bring your hips over your knees', 'left_hip'),

  hipsOverFoot: (side: Side) => align('hips-over-foot', 'Bring your hips over your standing foot', `${side}_hip`),
  leanOver: (side: Side) => guide('lean-over-leg', `Lean out over your ${side} leg`, `${side}_shoulder`),
  leanTowardsBackLeg: (side: Side) => guide('lean-to-back-leg', `Lean towards your ${side} leg`, `${side}_shoulder`),
};
