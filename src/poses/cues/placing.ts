import type { PoseView } from '../definition';
import type { Cue } from './cue';

export const SWITCH_SIDES: Cue = {
  id: 'switch-sides',
  text: 'Switch sides',
  joint: null,
};

export const TURN_TO: Record<PoseView, Cue> = {
  front: { id: 'face-phone', text: 'Face the phone', joint: null },
  side: { id: 'turn-side-on', text: 'Turn side-on', joint: null },
};
