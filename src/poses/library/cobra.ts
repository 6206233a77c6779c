import { arch, behind, hipHeight, knee, leg, trunk } from '../authoring/angles';
import { definePose } from '../authoring/definePose';
import { anyOf, depth, shape } from '../authoring/rules';
import { onFront } from '../authoring/stances';
import { cautions } from '../cues/cautions';
import { legs } from '../cues/legs';
import { spine } from '../cues/spine';
import { longNeck, uprightChest } from './shared/backbend';

export const cobra = definePose({
  id: 'cobra',
  name: 'Cobra',
  sanskritName: 'Bhujangasana',
  view: 'side',
  onFloor: true,
  difficulty: 1,
  idealDurationSec: 20,
  stance: onFront,
  wayIn: ['Place your hands under your shoulders', 'Gently lift your chest'],
  caution: cautions.noPinching,
  wayOut: 'Lower down slowly',
  rules: {
    hips: shape(hipHeight('ankle', 'wrist'), 5, 11, spine.hipsDown),
    legs: [
      shape(behind(leg('both')), 92, 24, { under: legs.feetDown, over: spine.hipsDown }),
      shape(knee('both'), 170, 30, legs.stretchOut),
    ],
    lift: anyOf(
      depth(trunk, 38, 30, { under: spine.lowerChest, over: spine.chestOffMat }),
      uprightChest,
    ),
    head: longNeck,
  },
  outWhen: [spine.chestOffMat, [spine.hipsDown, legs.stretchOut]],
  figure: {
    trunk: 42,
    bend: -60,
    head: 10,
    leftArm: [-164, 125],
    rightArm: [180, 122],
    leftLeg: [-98, -90],
    rightLeg: [-98, -90],
  },
  gentle: {
    line: 'A very small lift is enough',
    isAlwaysOpen: true,
    rules: {
      lift: [
        depth(trunk, 73, 12, { under: spine.lowerChest, over: spine.chestOffMat }),
        // These tell so low a Cobra from a plank, and from lying flat before a tilted phone.
        depth(hipHeight('ankle', 'wrist'), 2, 6, spine.hipsDown),
        depth(arch, 158, 17, { under: spine.lowerChest, over: spine.chestOffMat }),
      ],
    },
    figure: {
      trunk: 70,
      bend: -30,
      head: 56,
      leftArm: [-100, 118],
      rightArm: [-100, 118],
      leftLeg: [-92, -90],
      rightLeg: [-92, -90],
    },
  },
});
