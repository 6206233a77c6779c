import { film } from '../../dev/adult';
import { onLeftSide } from '../../dev/student/onLeftSide';
import { STANCES } from '../../dev/student/stances';
import { measureBody } from '../../src/poses/body/measureBody';
import { judgePose } from '../../src/poses/judging/judgePose';
import { LIBRARY, POSES } from '../../src/poses/library';
import { CASES, shotsOf } from './cases';

const judge = ({ pose, frame }, gentleIsOpen = false) =>
  judgePose(pose, measureBody(frame), { gentleIsOpen, previous: null });

const inEitherForm = (shots) =>
  shots.flatMap((shot) =>
    [false, true].map((gentleIsOpen) => ({ ...shot, ...judge(shot, gentleIsOpen) })),
  );

const noted = (...verdicts) => CASES.filter(({ verdict }) => verdicts.includes(verdict));

test.each(noted('ideal'))('$id scores 100 with no tip: $what', ({ shots }) => {
  for (const judgement of inEitherForm(shots)) {
    expect(judgement).toMatchObject({
      matched: true,
      form: 'full',
      precision: 1,
      tips: [],
    });
  }
});

test.each(noted('counts'))('$id counts: $what', ({ shots }) => {
  for (const shot of shots) {
    expect(judge(shot, true)).toMatchObject({ matched: true, tips: [] });
  }
});

test.each(noted('stops', 'isNot'))("$id doesn't count: $what", ({ shots }) => {
  for (const { matched } of inEitherForm(shots)) {
    expect(matched).toBe(false);
  }
});

test.each(noted('told', 'stops'))(
  '$id is told how to mend $what, and scores less',
  ({ shots, mends }) => {
    for (const { pose, correction, tips, precision, matched } of inEitherForm(shots)) {
      const cue = correction ?? tips[0];
      expect(mends).toContain(cue && onLeftSide(cue.id, pose));
      expect(matched ? precision : 0).toBeLessThan(1);
    }
  },
);

const ALIKE = [
  ['cobra', 'upward-dog'],
  ['half-lift', 'standing-forward-fold'],
];

test.each(LIBRARY)("textbook $id isn't the full form of another pose", ({ id }) => {
  const own = ALIKE.find((pair) => pair.includes(id)) ?? [id];
  const passesAs = LIBRARY.filter(
    (other) =>
      !own.includes(other.id) &&
      shotsOf(other, {}, id).some((shot) => judge(shot).matched),
  );

  expect(passesAs.map((other) => other.id)).toEqual([]);
});

const OWN_STANCES = ['mountain', 'cat-cow', 'easy-seat', 'corpse'];

test.each(POSES.filter(({ id }) => !OWN_STANCES.includes(id)))(
  "the stance that $id starts from doesn't count, even as its gentle form",
  (pose) => {
    const frame = film(STANCES[pose.stance.id][pose.view], {
      side: pose.side,
      facing: 'left',
    });

    expect(judge({ pose, frame }, true).matched).toBe(false);
  },
);
