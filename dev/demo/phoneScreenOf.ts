import type { Display } from '../../src/practice/display';
import type { PhoneScreen } from './createPractitioner';

export const phoneScreenOf = ({ state, step, position, cue }: Display): PhoneScreen => ({
  turn: state === 'framing' ? null : { pose: step.pose, position },
  cue: state === 'seeking' ? cue : null,
});
