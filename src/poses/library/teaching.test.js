import { bodyFrame, changedBody, faultyBody } from '../../../dev/body';
import { measureBody } from '../body/measureBody';
import { judgePose } from '../judging/judgePose';
import { findPose } from '.';

const SIZE = { width: 640, height: 480 };

const judge = (id, body) =>
  judgePose(findPose(id), measureBody(bodyFrame(body, SIZE, 0)), null);
const judgeWith = (id, changes) => judge(id, changedBody(findPose(id), changes, SIZE));
const arms = (...limb) => ({ leftArm: limb, rightArm: limb });
const legs = (...limb) => ({ leftLeg: limb, rightLeg: limb });

// prettier-ignore
test.each([
  ['standing-forward-fold', 'soft knees and a stiff back', { trunk: 124, ...legs(160, -162) }],
  ['chair', 'the arms straight ahead', arms(90, 90)],
  ['goddess', 'the hands at the heart', { leftArm: [-165, 60], rightArm: [165, -60] }],
  ['warrior-2-left', 'a short stance', { leftLeg: [-135, -175], rightLeg: [148, 148] }],
  ['extended-side-angle-left', 'the top arm straight up', { rightArm: [0, 0] }],
  ['extended-side-angle-left', 'a forearm on the thigh', { trunk: -42, leftArm: [-170, 90] }],
  ['triangle-left', 'the hand high on the shin', { trunk: -52 }],
  ['tree-left', 'the foot on the calf', { rightLeg: [140, -128] }],
  ['tree-left', 'the foot at the ankle', { rightLeg: [154, -148] }],
  ['dancer-left', 'a low back leg', { trunk: 22, rightLeg: [-140, -15], rightArm: [-128, -128] }],
  ['low-lunge-left', 'the hands on the knee', arms(160, 120)],
  ['low-lunge-left', 'both knees square', { leftLeg: [90, 180], rightLeg: [180, -90] }],
  ['downward-dog', 'soft knees', legs(-158, -122)],
  ['side-plank-left', 'the forearm down', { trunk: -74, leftArm: [180, -90], leftLeg: [108, 108], rightLeg: [114, 114] }],
  ['cobra', 'a low lift', { trunk: 66, ...legs(-92, -90), ...arms(-110, 125) }],
  ['bridge', 'a low lift', { trunk: -107, ...legs(55, 165) }],
  ['boat', 'bent knees', legs(40, 90)],
])('%s counts with %s', (id, _, changes) => {
  expect(judgeWith(id, changes)).toMatchObject({ matched: true, correction: null });
});

// prettier-ignore
test.each([
  ['mountain', 'one arm up', { rightArm: [20, 10] }, 'Rest your arms by your sides'],
  ['mountain', 'a lean', { trunk: 20 }, 'Stand tall'],
  ['chair', 'the arms hanging', arms(180, 180), 'Reach your arms higher'],
  ['chair', 'the chest dropped', { trunk: 70, ...arms(70, 70) }, 'Lift your chest'],
  ['chair', 'the knees far forward', legs(130, -128), 'Shift your weight into your heels'],
  ['goddess', 'a knee falling in', { leftLeg: [-112, -148] }, 'Press your left knee out'],
  ['warrior-1-left', 'the back knee bent', { rightLeg: [-160, -108] }, 'Straighten your back leg'],
  ['warrior-1-left', 'the front leg straight', { leftLeg: [146, 150], rightLeg: [-148, -148] }, 'Bend your front knee more'],
  ['warrior-2-left', 'both arms drooping', { leftArm: [-120, -120], rightArm: [120, 120] }, 'Lift both arms to shoulder height'],
  ['warrior-2-left', 'the knee past the ankle', { leftLeg: [-115, 155] }, 'Ease your left knee back over the ankle'],
  ['warrior-2-right', 'the back knee bent', { rightLeg: [145, 112] }, 'Straighten your left leg'],
  ['warrior-2-left', 'a lean over the front leg', { trunk: -22 }, 'Bring your chest upright'],
  ['reverse-warrior-left', 'a lean the wrong way', { trunk: -20, bend: 0 }, 'Lean towards your back leg'],
  ['triangle-left', 'the front knee bent', { leftLeg: [-122, -165] }, 'Straighten your left leg'],
  ['tree-left', 'the leg held straight out', { rightLeg: [135, 135] }, 'Rest your foot on your calf or thigh'],
  ['warrior-3-left', 'the chest dropped', { trunk: 120 }, 'Lift your chest a little'],
  ['dancer-left', 'the foot let go', { rightArm: [-150, -150] }, 'Hold your back foot'],
  ['low-lunge-left', 'the back knee up', { leftLeg: [100, 180], rightLeg: [-126, -126] }, 'Lower your back knee'],
  ['downward-dog', 'the shoulders over the hands', { trunk: 122, ...arms(172, 172) }, 'Press your chest back'],
  ['plank', 'the hips sagging', { trunk: 52, ...legs(-106, -106) }, 'Lift your hips into line'],
  ['plank', 'the knees down', legs(-158, -90), 'Straighten your legs'],
  ['forearm-plank', 'the hips sagging', { trunk: 64, ...legs(-95, -95) }, 'Lift your hips into line'],
  ['forearm-plank', 'straight arms', { trunk: 72, ...arms(180, 180), ...legs(-118, -118) }, 'Rest on your forearms'],
  ['side-plank-left', 'the hips sagging', { trunk: -45, leftLeg: [106, 106], rightLeg: [111, 111] }, 'Lift your hips into line'],
  ['staff', 'the knees drawn up', legs(55, 125), 'Straighten your legs'],
])('%s is refused with %s', (id, _, changes, text) => {
  expect(judgeWith(id, changes)).toMatchObject({ matched: false, correction: { text } });
});

test.each([
  ['standing-forward-fold', 'Fold forward from your hips'],
  ['goddess', 'Bend both knees more'],
  ['half-moon-right', 'Lift your back leg higher'],
  ['warrior-3-right', 'Lift your back leg higher'],
  ['downward-dog', 'Lift your hips up and back'],
  ['plank', 'Lower your hips into line'],
  ['forearm-plank', 'Lower your hips into line'],
  ['bridge', 'Ease your hips off the mat'],
  ['boat', 'Lift your feet higher'],
  ['child', 'Sink your hips towards your heels'],
])('the usual mistake in %s gets "%s"', (id, text) => {
  expect(judge(id, faultyBody(findPose(id), SIZE)).correction.text).toBe(text);
});
