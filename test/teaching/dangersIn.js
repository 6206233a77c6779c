import { bearing } from '../../dev/adult/plane';

const KNEE_OVER_ANKLE = /goddess|warrior-[12]|reverse-warrior|side-angle|lunge/;

/** What a teacher would stop at once, read from the body and not from the rules. */
export function dangersIn({ pose: { id }, adult: { form, left } }) {
  const dangers = {
    'the knee past the ankle':
      KNEE_OVER_ANKLE.test(id) && left.knee.x - left.ankle.x >= 10,
    'the shins far forward': id === 'chair' && bearing(left.ankle, left.knee) >= 40,
    'the hips sagging': /plank/.test(id) && form.hipsCm <= -10,
    'a backbend in a lunge': /warrior-1|lunge/.test(id) && form.leanDeg <= -25,
    'the back collapsed': id === 'boat' && form.leanDeg <= -55,
    'the head thrown back': /cobra|upward-dog/.test(id) && form.headDeg <= -50,
  };
  return Object.keys(dangers).filter((danger) => dangers[danger]);
}
