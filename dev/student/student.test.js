import { POSES } from '../../src/poses/library';
import { adultIn } from '../adult';
import { entryIdOf } from '../adult/textbook';
import { CUE_MOVEMENTS } from './cueMovements';
import { GENTLE_MOVEMENTS } from './gentleMovements';
import { STANCES } from './stances';

test('a student understands every cue, stance and gentle line', () => {
  const unknown = POSES.flatMap((pose) => [
    ...pose.cues.filter(({ id }) => !CUE_MOVEMENTS.has(id)).map(({ id }) => id),
    ...(STANCES[pose.stance.id] ? [] : [pose.stance.id]),
    ...(pose.gentle && !GENTLE_MOVEMENTS[entryIdOf(pose)] ? [pose.gentle.line] : []),
  ]);

  expect(unknown).toEqual([]);
});

test('a student knows no cue that no pose has', () => {
  const cueIds = POSES.flatMap(({ cues }) => cues.map(({ id }) => id));

  expect([...CUE_MOVEMENTS.keys()].filter((id) => !cueIds.includes(id))).toEqual([]);
});

test('bending the knee more takes it past the ankle only in a short stance', () => {
  const kneePastCm = (stanceCm) => {
    const { form } = adultIn('warrior-2', { stanceCm, kneeBendDeg: 45 });
    const { left } = adultIn('warrior-2', {
      ...form,
      ...CUE_MOVEMENTS.get('bend-knee')(form),
    });
    return left.knee.x - left.ankle.x;
  };

  expect(kneePastCm(78)).toBeGreaterThan(10);
  expect(kneePastCm(120)).toBeLessThan(0);
});
