import { anyWay, elbow, trunk, upperArm } from '../authoring/angles';
import { definePose } from '../authoring/definePose';
import { depth, shape } from '../authoring/rules';
import { standing } from '../authoring/stances';
import { arms } from '../cues/arms';
import { spine } from '../cues/spine';
import { onBothFeet } from './shared/bothFeet';

export const upwardSalute = definePose({
  id: 'upward-salute',
  name: 'Upward Salute',
  sanskritName: 'Urdhva Hastasana',
  view: 'front',
  onFloor: false,
  difficulty: 1,
  idealDurationSec: 20,
  stance: standing,
  wayIn: ['Sweep both arms up beside your ears'],
  rules: {
    trunk: shape(anyWay(trunk), 0, 22, spine.standTall),
    legs: onBothFeet,
    arms: [
      depth(anyWay(upperArm('both')), 8, 26, arms.overhead),
      depth(elbow('both'), 170, 30, arms.overhead),
    ],
  },
  outWhen: [arms.wideV],
  figure: {
    trunk: 0,
    head: 0,
    leftArm: [-20, -9],
    rightArm: [20, 9],
    leftLeg: [179, 179],
    rightLeg: [-179, -179],
  },
  gentle: {
    line: 'Take your arms wider, into a V',
    rules: {
      arms: [
        depth(anyWay(upperArm('both')), 35, 30, arms.wideV),
        depth(elbow('both'), 165, 30, arms.wideV),
      ],
    },
    figure: { leftArm: [-42, -36], rightArm: [42, 36] },
  },
});
