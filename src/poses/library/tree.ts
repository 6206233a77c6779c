import { anyWay, behind, knee, leg, thigh, trunk } from '../authoring/angles';
import { defineOneSidedPose } from '../authoring/definePose';
import { depth, shape, whenSeen } from '../authoring/rules';
import { standing } from '../authoring/stances';
import { cautions } from '../cues/cautions';
import { legs } from '../cues/legs';
import { spine } from '../cues/spine';
import { balanceOn, nowBalanceOn } from './shared/oneLeg';

export const tree = defineOneSidedPose((lead, other) => ({
  id: 'tree',
  name: 'Tree',
  sanskritName: 'Vrksasana',
  view: 'front',
  onFloor: false,
  difficulty: 2,
  idealDurationSec: 30,
  kind: 'balance',
  halves: 'named',
  stance: standing,
  wayIn: [balanceOn(lead), `Rest your ${other} foot on your calf or thigh`],
  otherSide: nowBalanceOn(lead),
  caution: cautions.footOffKnee,
  inBrief: 'Foot off the knee, gaze steady',
  rules: {
    standingKnee: shape(knee(lead), 175, 28, legs.lengthenStanding(lead, lead)),
    // To balance, the standing foot comes in under the midline.
    standingFoot: shape(behind(leg(lead)), 175, 18, spine.hipsOverFoot(lead)),
    trunk: shape(anyWay(trunk), 2, 18, spine.standTall),
    // The lifted foot is often lost against the standing leg.
    foot: whenSeen(shape(anyWay(leg(other)), 173, 30, legs.footToLeg(other))),
    liftedKnee: depth(anyWay(thigh(other)), 125, 29, {
      under: legs.dropKnee(other),
      over: legs.openKnee(other),
    }),
  },
  outWhen: [legs.heelToAnkle(other), spine.hipsOverFoot(lead)],
  figure: {
    trunk: 0,
    head: 0,
    leftArm: [-30, -20],
    rightArm: [30, 20],
    leftLeg: [175, 176],
    rightLeg: [117, -88],
  },
  gentle: {
    line: 'Keep your toes on the floor, heel against your ankle',
    rules: {
      liftedKnee: [
        depth(anyWay(thigh(other)), 155, 13, {
          under: legs.dropKnee(other),
          over: legs.heelToAnkle(other),
        }),
        whenSeen(depth(knee(other), 134, 30, legs.heelToAnkle(other))),
      ],
    },
    figure: { leftArm: [-160, 58], rightArm: [160, -58], rightLeg: [155, -145] },
  },
}));
