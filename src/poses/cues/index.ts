import type { Cue, Side } from '../definition';

export const balanceOverFoot = (side: Side): Cue => ({
  id: `balance-over-foot-${side}`,
  text: `Balance over your ${side} foot`,
  joint: `${side}_ankle`,
});
export const bendBackKnee = (side: Side): Cue => ({
  id: 'bend-back-knee',
  text: 'Bend your back knee',
  joint: `${side}_knee`,
});
export const bendBothKneesMore = (side: Side): Cue => ({
  id: 'bend-both-knees-more',
  text: 'Bend both knees more',
  joint: `${side}_knee`,
});
export const bendFrontKneeMore = (side: Side): Cue => ({
  id: 'bend-front-knee-more',
  text: 'Bend your front knee more',
  joint: `${side}_knee`,
});
export const bendKneeMore = (side: Side): Cue => ({
  id: `bend-knee-more-${side}`,
  text: `Bend your ${side} knee more`,
  joint: `${side}_knee`,
});
export const bendKneesAndSitBack = (side: Side): Cue => ({
  id: 'bend-knees-and-sit-back',
  text: 'Bend your knees and sit back',
  joint: `${side}_knee`,
});
export const bringChestUpright = (side: Side): Cue => ({
  id: 'bring-chest-upright',
  text: 'Bring your chest upright',
  joint: `${side}_shoulder`,
});
export const bringElbowsUnderShoulders = (side: Side): Cue => ({
  id: 'bring-elbows-under-shoulders',
  text: 'Bring your elbows under your shoulders',
  joint: `${side}_elbow`,
});
export const bringFeetSideBySide = (side: Side): Cue => ({
  id: 'bring-feet-side-by-side',
  text: 'Bring your feet side by side',
  joint: `${side}_ankle`,
});
export const bringFeetTogether = (side: Side): Cue => ({
  id: 'bring-feet-together',
  text: 'Bring your feet together',
  joint: `${side}_ankle`,
});
export const bringFeetUnderYou = (side: Side): Cue => ({
  id: 'bring-feet-under-you',
  text: 'Bring your feet under you',
  joint: `${side}_ankle`,
});
export const bringFrontKneeOverAnkle = (side: Side): Cue => ({
  id: 'bring-front-knee-over-ankle',
  text: 'Bring your front knee over the ankle',
  joint: `${side}_knee`,
});
export const bringHandUnderShoulder = (side: Side): Cue => ({
  id: `bring-hand-under-shoulder-${side}`,
  text: `Bring your ${side} hand under the shoulder`,
  joint: `${side}_wrist`,
});
export const bringHandsUnderShoulders = (side: Side): Cue => ({
  id: 'bring-hands-under-shoulders',
  text: 'Bring your hands under your shoulders',
  joint: `${side}_wrist`,
});
export const bringHeelsUnderKnees = (side: Side): Cue => ({
  id: 'bring-heels-under-knees',
  text: 'Bring your heels under your knees',
  joint: `${side}_ankle`,
});
export const bringHipsOverFoot = (side: Side): Cue => ({
  id: 'bring-hips-over-foot',
  text: 'Bring your hips over your foot',
  joint: `${side}_hip`,
});
export const bringHipsOverHeels = (side: Side): Cue => ({
  id: 'bring-hips-over-heels',
  text: 'Bring your hips over your heels',
  joint: `${side}_hip`,
});
export const comeUpLittle = (side: Side): Cue => ({
  id: 'come-up-little',
  text: 'Come up a little',
  joint: `${side}_hip`,
});
export const easeChestOffMat = (side: Side): Cue => ({
  id: 'ease-chest-off-mat',
  text: 'Ease your chest off the mat',
  joint: `${side}_shoulder`,
});
export const easeChestUpLittle = (side: Side): Cue => ({
  id: 'ease-chest-up-little',
  text: 'Ease your chest up a little',
  joint: `${side}_shoulder`,
});
export const easeHipsOffMat = (side: Side): Cue => ({
  id: 'ease-hips-off-mat',
  text: 'Ease your hips off the mat',
  joint: `${side}_hip`,
});
export const easeKneeBackOverAnkle = (side: Side): Cue => ({
  id: `ease-knee-back-over-ankle-${side}`,
  text: `Ease your ${side} knee back over the ankle`,
  joint: `${side}_knee`,
});
export const easeKneesAway = (side: Side): Cue => ({
  id: 'ease-knees-away',
  text: 'Ease your knees away',
  joint: `${side}_knee`,
});
export const foldDownOverKnees = (side: Side): Cue => ({
  id: 'fold-down-over-knees',
  text: 'Fold down over your knees',
  joint: `${side}_knee`,
});
export const foldForwardFromHips = (side: Side): Cue => ({
  id: 'fold-forward-from-hips',
  text: 'Fold forward from your hips',
  joint: `${side}_hip`,
});
export const holdBackFoot = (side: Side): Cue => ({
  id: 'hold-back-foot',
  text: 'Hold your back foot',
  joint: `${side}_ankle`,
});
export const keepBothFeetOnFloor = (side: Side): Cue => ({
  id: 'keep-both-feet-on-floor',
  text: 'Keep both feet on the floor',
  joint: `${side}_ankle`,
});
export const kneelAndSitOnHeels = (side: Side): Cue => ({
  id: 'kneel-and-sit-on-heels',
  text: 'Kneel and sit on your heels',
  joint: `${side}_knee`,
});
export const leanBackLittle = (side: Side): Cue => ({
  id: 'lean-back-little',
  text: 'Lean back a little',
  joint: `${side}_hip`,
});
export const leanOutOverLeg = (side: Side): Cue => ({
  id: `lean-out-over-leg-${side}`,
  text: `Lean out over your ${side} leg`,
  joint: `${side}_knee`,
  both: { id: 'lean-out-over-leg-both', text: 'Lean out over both legs' },
});
export const leanTowardsBackLeg = (side: Side): Cue => ({
  id: 'lean-towards-back-leg',
  text: 'Lean towards your back leg',
  joint: `${side}_knee`,
});
export const lengthenLegsLittle = (side: Side): Cue => ({
  id: 'lengthen-legs-little',
  text: 'Lengthen your legs a little',
  joint: `${side}_knee`,
});
export const lengthenStandingLeg = (side: Side): Cue => ({
  id: 'lengthen-standing-leg',
  text: 'Lengthen your standing leg',
  joint: `${side}_knee`,
});
export const letKneeDrop = (side: Side): Cue => ({
  id: `let-knee-drop-${side}`,
  text: `Let your ${side} knee drop`,
  joint: `${side}_knee`,
});
export const liftArmToShoulderHeight = (side: Side): Cue => ({
  id: `lift-arm-to-shoulder-height-${side}`,
  text: `Lift your ${side} arm to shoulder height`,
  joint: `${side}_elbow`,
  both: {
    id: 'lift-arm-to-shoulder-height-both',
    text: 'Lift both arms to shoulder height',
  },
});
export const liftBackKnee = (side: Side): Cue => ({
  id: 'lift-back-knee',
  text: 'Lift your back knee',
  joint: `${side}_knee`,
});
export const liftBackLegHigher = (side: Side): Cue => ({
  id: 'lift-back-leg-higher',
  text: 'Lift your back leg higher',
  joint: `${side}_knee`,
});
export const liftChest = (side: Side): Cue => ({
  id: 'lift-chest',
  text: 'Lift your chest',
  joint: `${side}_shoulder`,
});
export const liftChestLittle = (side: Side): Cue => ({
  id: 'lift-chest-little',
  text: 'Lift your chest a little',
  joint: `${side}_shoulder`,
});
export const liftFeetHigher = (side: Side): Cue => ({
  id: 'lift-feet-higher',
  text: 'Lift your feet higher',
  joint: `${side}_ankle`,
});
export const liftFootAndOpenKnee = (side: Side): Cue => ({
  id: `lift-foot-and-open-knee-${side}`,
  text: `Lift your ${side} foot and open the knee`,
  joint: `${side}_ankle`,
});
export const liftFrontArm = (side: Side): Cue => ({
  id: 'lift-front-arm',
  text: 'Lift your front arm',
  joint: `${side}_elbow`,
});
export const liftHipsAndLengthenLegs = (side: Side): Cue => ({
  id: 'lift-hips-and-lengthen-legs',
  text: 'Lift your hips and lengthen your legs',
  joint: `${side}_hip`,
});
export const liftHipsIntoLine = (side: Side): Cue => ({
  id: 'lift-hips-into-line',
  text: 'Lift your hips into line',
  joint: `${side}_hip`,
});
export const liftHipsLittle = (side: Side): Cue => ({
  id: 'lift-hips-little',
  text: 'Lift your hips a little',
  joint: `${side}_hip`,
});
export const liftHipsUpAndBack = (side: Side): Cue => ({
  id: 'lift-hips-up-and-back',
  text: 'Lift your hips up and back',
  joint: `${side}_hip`,
});
export const liftKneesHigher = (side: Side): Cue => ({
  id: 'lift-knees-higher',
  text: 'Lift your knees higher',
  joint: `${side}_knee`,
});
export const lowerArmLittle = (side: Side): Cue => ({
  id: `lower-arm-little-${side}`,
  text: `Lower your ${side} arm a little`,
  joint: `${side}_elbow`,
  both: { id: 'lower-arm-little-both', text: 'Lower both arms a little' },
});
export const lowerBackKnee = (side: Side): Cue => ({
  id: 'lower-back-knee',
  text: 'Lower your back knee',
  joint: `${side}_knee`,
});
export const lowerBackLegLittle = (side: Side): Cue => ({
  id: 'lower-back-leg-little',
  text: 'Lower your back leg a little',
  joint: `${side}_knee`,
});
export const lowerFeetLittle = (side: Side): Cue => ({
  id: 'lower-feet-little',
  text: 'Lower your feet a little',
  joint: `${side}_ankle`,
});
export const lowerHipsIntoLine = (side: Side): Cue => ({
  id: 'lower-hips-into-line',
  text: 'Lower your hips into line',
  joint: `${side}_hip`,
});
export const lowerHipsLittle = (side: Side): Cue => ({
  id: 'lower-hips-little',
  text: 'Lower your hips a little',
  joint: `${side}_hip`,
});
export const pressChestBack = (side: Side): Cue => ({
  id: 'press-chest-back',
  text: 'Press your chest back',
  joint: `${side}_shoulder`,
});
export const pressKneeOut = (side: Side): Cue => ({
  id: `press-knee-out-${side}`,
  text: `Press your ${side} knee out`,
  joint: `${side}_knee`,
});
export const reachArmOut = (side: Side): Cue => ({
  id: `reach-arm-out-${side}`,
  text: `Reach your ${side} arm out`,
  joint: `${side}_elbow`,
  both: { id: 'reach-arm-out-both', text: 'Reach both arms out' },
});
export const reachArmOverhead = (side: Side): Cue => ({
  id: `reach-arm-overhead-${side}`,
  text: `Reach your ${side} arm overhead`,
  joint: `${side}_elbow`,
  both: { id: 'reach-arm-overhead-both', text: 'Reach both arms overhead' },
});
export const reachArmUp = (side: Side): Cue => ({
  id: `reach-arm-up-${side}`,
  text: `Reach your ${side} arm up`,
  joint: `${side}_elbow`,
  both: { id: 'reach-arm-up-both', text: 'Reach both arms up' },
});
export const reachArmsForward = (side: Side): Cue => ({
  id: 'reach-arms-forward',
  text: 'Reach your arms forward',
  joint: `${side}_elbow`,
});
export const reachArmsHigher = (side: Side): Cue => ({
  id: 'reach-arms-higher',
  text: 'Reach your arms higher',
  joint: `${side}_elbow`,
});
export const reachArmsOverhead = (side: Side): Cue => ({
  id: 'reach-arms-overhead',
  text: 'Reach your arms overhead',
  joint: `${side}_elbow`,
});
export const reachBottomHandToFloor = (side: Side): Cue => ({
  id: 'reach-bottom-hand-to-floor',
  text: 'Reach your bottom hand to the floor',
  joint: `${side}_wrist`,
});
export const reachFrontArmOverhead = (side: Side): Cue => ({
  id: 'reach-front-arm-overhead',
  text: 'Reach your front arm overhead',
  joint: `${side}_elbow`,
});
export const reachTopArmUp = (side: Side): Cue => ({
  id: 'reach-top-arm-up',
  text: 'Reach your top arm up',
  joint: `${side}_elbow`,
});
export const restArmsBySides = (side: Side): Cue => ({
  id: 'rest-arms-by-sides',
  text: 'Rest your arms by your sides',
  joint: `${side}_elbow`,
});
export const restBackFootDown = (side: Side): Cue => ({
  id: 'rest-back-foot-down',
  text: 'Rest your back foot down',
  joint: `${side}_ankle`,
});
export const restBackHandOnLeg = (side: Side): Cue => ({
  id: 'rest-back-hand-on-leg',
  text: 'Rest your back hand on your leg',
  joint: `${side}_wrist`,
});
export const restFeetOnFloor = (side: Side): Cue => ({
  id: 'rest-feet-on-floor',
  text: 'Rest your feet on the floor',
  joint: `${side}_ankle`,
});
export const restFootOnCalfOrThigh = (side: Side): Cue => ({
  id: 'rest-foot-on-calf-or-thigh',
  text: 'Rest your foot on your calf or thigh',
  joint: `${side}_ankle`,
});
export const restHandsBesideHips = (side: Side): Cue => ({
  id: 'rest-hands-beside-hips',
  text: 'Rest your hands beside your hips',
  joint: `${side}_wrist`,
});
export const restHipsOnFloor = (side: Side): Cue => ({
  id: 'rest-hips-on-floor',
  text: 'Rest your hips on the floor',
  joint: `${side}_hip`,
});
export const restLegsOnFloor = (side: Side): Cue => ({
  id: 'rest-legs-on-floor',
  text: 'Rest your legs on the floor',
  joint: `${side}_knee`,
});
export const restOnForearms = (side: Side): Cue => ({
  id: 'rest-on-forearms',
  text: 'Rest on your forearms',
  joint: `${side}_elbow`,
});
export const shiftWeightIntoHeels = (side: Side): Cue => ({
  id: 'shift-weight-into-heels',
  text: 'Shift your weight into your heels',
  joint: `${side}_ankle`,
});
export const sinkHipsTowardsHeels = (side: Side): Cue => ({
  id: 'sink-hips-towards-heels',
  text: 'Sink your hips towards your heels',
  joint: `${side}_hip`,
});
export const sitUpTall = (side: Side): Cue => ({
  id: 'sit-up-tall',
  text: 'Sit up tall',
  joint: `${side}_hip`,
});
export const sitWithLegsOutLong = (side: Side): Cue => ({
  id: 'sit-with-legs-out-long',
  text: 'Sit with your legs out long',
  joint: `${side}_knee`,
});
export const standTall = (side: Side): Cue => ({
  id: 'stand-tall',
  text: 'Stand tall',
  joint: `${side}_hip`,
});
export const stepFeetInLittle = (side: Side): Cue => ({
  id: 'step-feet-in-little',
  text: 'Step your feet in a little',
  joint: `${side}_ankle`,
});
export const stepFeetWider = (side: Side): Cue => ({
  id: 'step-feet-wider',
  text: 'Step your feet wider',
  joint: `${side}_ankle`,
});
export const straightenArms = (side: Side): Cue => ({
  id: 'straighten-arms',
  text: 'Straighten your arms',
  joint: `${side}_elbow`,
});
export const straightenBackLeg = (side: Side): Cue => ({
  id: 'straighten-back-leg',
  text: 'Straighten your back leg',
  joint: `${side}_knee`,
});
export const straightenLeg = (side: Side): Cue => ({
  id: `straighten-leg-${side}`,
  text: `Straighten your ${side} leg`,
  joint: `${side}_knee`,
  both: { id: 'straighten-leg-both', text: 'Straighten both legs' },
});
export const straightenLegs = (side: Side): Cue => ({
  id: 'straighten-legs',
  text: 'Straighten your legs',
  joint: `${side}_knee`,
});
export const stretchLegsOutLong = (side: Side): Cue => ({
  id: 'stretch-legs-out-long',
  text: 'Stretch your legs out long',
  joint: `${side}_knee`,
});
export const takeLongerStep = (side: Side): Cue => ({
  id: 'take-longer-step',
  text: 'Take a longer step',
  joint: `${side}_knee`,
});
export const tipChestForward = (side: Side): Cue => ({
  id: 'tip-chest-forward',
  text: 'Tip your chest forward',
  joint: `${side}_shoulder`,
});
export const walkFeetBack = (side: Side): Cue => ({
  id: 'walk-feet-back',
  text: 'Walk your feet back',
  joint: `${side}_ankle`,
});
export const walkFeetCloserIn = (side: Side): Cue => ({
  id: 'walk-feet-closer-in',
  text: 'Walk your feet closer in',
  joint: `${side}_ankle`,
});
export const walkFeetOutLittle = (side: Side): Cue => ({
  id: 'walk-feet-out-little',
  text: 'Walk your feet out a little',
  joint: `${side}_ankle`,
});
export const walkHandsForward = (side: Side): Cue => ({
  id: 'walk-hands-forward',
  text: 'Walk your hands forward',
  joint: `${side}_wrist`,
});
export const walkHandsForwardLittle = (side: Side): Cue => ({
  id: 'walk-hands-forward-little',
  text: 'Walk your hands forward a little',
  joint: `${side}_wrist`,
});
