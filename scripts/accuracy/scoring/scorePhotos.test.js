import { bodyFrame, poseBody } from '../../../dev/body';
import { buildOutline } from '../../../src/poses/drawing/buildOutline';
import { findPose } from '../../../src/poses/library';
import { judgePhoto } from './judgePhoto';
import { scorePhotos } from './scorePhotos';

const SIZE = { width: 640, height: 480 };
const photo = (label, drawn, confidence) => ({
  label,
  ...judgePhoto(label, bodyFrame(poseBody(drawn, SIZE), SIZE, 0, confidence)),
});
const passing = (label, ...ids) => ({
  label,
  passes: ids.map((id) => ({ id, form: 'full', tip: null })),
});

test('each pose weighs the same, either side counts, and nobody found is a miss', () => {
  const { figures, poses } = scorePhotos([
    photo('tree', findPose('tree-left')),
    photo('tree', findPose('tree-right')),
    photo('tree', findPose('tree-left'), 0),
    photo('tree', findPose('plank')),
    photo('boat', findPose('boat')),
  ]);

  expect(poses).toHaveLength(2);
  expect(figures).toMatchObject({
    accepted: { value: 0.75 },
    worstPose: { value: 0.5 },
    wrongPose: { value: 0.2 },
    otherAccepted: { value: null },
  });
});

test('a photo is mistaken once however many poses take it, and never by its own pair', () => {
  const { figures } = scorePhotos([
    passing('cobra', 'cobra', 'upward-dog'),
    passing('standing-forward-fold', 'half-lift'),
    passing('cobra', 'cobra', 'staff', 'half-lift'),
    passing('other', 'plank'),
    passing('other'),
  ]);
  expect(figures).toMatchObject({
    wrongPose: { value: 0.4 },
    otherAccepted: { value: 0.5 },
  });
});

test('either form is accepted, and only the full one can be tipped', () => {
  const warrior = findPose('warrior-2-left');
  const leaning = (form, trunk) => ({
    outline: buildOutline({
      ...warrior,
      figure: { ...warrior.figure, ...form.figure, trunk },
    }),
  });
  const { figures } = scorePhotos(
    [
      warrior,
      leaning(warrior, -14),
      leaning(warrior.gentle, -14),
      leaning(warrior, -40),
    ].map((drawn) => photo('warrior-2', drawn)),
  );
  expect(figures).toMatchObject({
    accepted: { value: 0.75 },
    fullForm: { value: 0.5 },
    tipped: { value: 0.5 },
  });
});
