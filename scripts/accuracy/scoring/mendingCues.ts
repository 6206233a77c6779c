/** By pose and labelled fault, only the cues that would really mend it. */
export const MENDING_CUES: Record<string, Record<string, string[]>> = {
  chair: {
    'arms dropped': ['lift-chest-and-arms', 'arms-up-or-on-thighs'],
    'chest too low': ['lift-chest', 'lift-chest-and-arms'],
    'knees barely bent': ['sit-lower'],
  },
  mountain: {
    'arms held out': ['arms-by-sides'],
    'feet too wide': ['feet-under-hips'],
    'head tilted': ['head-level'],
  },
  'warrior-2': {
    'arms drooping': [
      'lift-arms-level',
      'lift-arms-level-left',
      'lift-arms-level-right',
      'arms-level-or-on-hips',
    ],
    'back knee bent': ['straighten-back-leg'],
    'stance too shallow': ['step-wider', 'bend-knee', 'knee-over-ankle'],
    'torso leaning over the front leg': ['chest-upright'],
  },
};

export const mendingCueIds = (pose: string, fault: string): string[] =>
  MENDING_CUES[pose]?.[fault] ?? [];
