import { arm, behind, elbow, hipHeight, knee, leg, trunk } from '../authoring/angles';
import { definePose } from '../authoring/definePose';
import { anyOf, depth, shape } from '../authoring/rules';
import { onFront } from '../authoring/stances';
import { arms } from '../cues/arms';
import { cautions } from '../cues/cautions';
import { legs } from '../cues/legs';
import { spine } from '../cues/spine';
import { longNeck, uprightChest } from './shared/backbend';

export const upwardDog = definePose({
  id: 'upward-dog',
  name: 'Upward Dog',
  sanskritName: 'Urdhva Mukha Svanasana',
  view: 'side',
  onFloor: true,
  difficulty: 2,
  idealDurationSec: 15,
  stance: onFront,
  wayIn: ['Press into your hands, and lift your chest and thighs'],
  caution: cautions.noPinching,
  wayOut: 'Lower down slowly',
  rules: {
    legs: [
      shape(behind(leg('both')), 96, 16, { under: legs.feetDown, over: spine.hipsLower }),
      shape(knee('both'), 172, 28, legs.stretchOut),
    ],
    hips: shape(hipHeight('ankle', 'wrist'), 7, 9, spine.hipsLower),
    hands: shape(arm('both'), 178, 30, arms.shouldersOverHands),
    lift: anyOf(
      depth(trunk, 28, 24, { under: spine.lowerChest, over: spine.chestOffMat }),
      uprightChest,
    ),
    elbows: depth(elbow('both'), 174, 26, arms.pressUp),
    head: longNeck,
  },
  outWhen: [spine.chestOffMat, [spine.hipsLower, legs.stretchOut]],
  figure: {
    trunk: 30,
    bend: -50,
    head: 10,
    leftArm: [180, 180],
    rightArm: [172, 172],
    leftLeg: [-101, -96],
    rightLeg: [-101, -96],
  },
  gentle: {
    line: 'Rest your thighs down, and keep your elbows soft',
    isAlwaysOpen: true,
    rules: {
      lift: depth(trunk, 52, 12, { under: spine.lowerChest, over: spine.chestOffMat }),
      elbows: depth(elbow('both'), 120, 30, arms.pressUp),
    },
    figure: {
      trunk: 40,
      bend: -50,
      head: 20,
      leftArm: [-160, 125],
      rightArm: [-160, 125],
      leftLeg: [-95, -90],
      rightLeg: [-95, -90],
    },
  },
});
