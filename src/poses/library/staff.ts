import { behind, knee, leg, trunk } from '../authoring/angles';
import { definePose } from '../authoring/definePose';
import { depth, shape } from '../authoring/rules';
import { seated } from '../authoring/stances';
import { legs } from '../cues/legs';
import { spine } from '../cues/spine';

export const staff = definePose({
  id: 'staff',
  name: 'Staff',
  sanskritName: 'Dandasana',
  view: 'side',
  onFloor: true,
  difficulty: 1,
  idealDurationSec: 30,
  stance: seated,
  wayIn: [
    'Stretch your legs out in front, and sit tall',
    'Rest your hands beside your hips',
  ],
  rules: {
    legs: shape(leg('both'), 93, 18, legs.stretchOut),
    back: depth(behind(trunk), 2, 17, spine.sitTall),
    knees: depth(knee('both'), 176, 22, legs.lengthen),
  },
  outWhen: [spine.sitUpALittle, legs.lengthen],
  figure: {
    trunk: 0,
    bend: -8,
    head: 0,
    leftArm: [-157, -152],
    rightArm: [-157, -152],
    leftLeg: [90, 90],
    rightLeg: [90, 90],
  },
  gentle: {
    line: 'Bend your knees, and lean on your hands',
    rules: {
      back: depth(behind(trunk), 22, 14, spine.sitUpALittle),
      knees: depth(knee('both'), 145, 25, legs.lengthen),
    },
    figure: {
      trunk: -20,
      head: -8,
      leftArm: [-150, -146],
      rightArm: [-150, -146],
      leftLeg: [72, 108],
      rightLeg: [72, 108],
    },
  },
});
