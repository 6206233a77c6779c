/** By pose and labelled fault, only the cues that would really mend it. */
export const MENDING_CUES: Record<string, Record<string, string[]>> = {
  chair: {
    'arms dropped': ['reach-your-arms-higher'],
    'chest too low': ['lift-your-chest'],
    'knees barely bent': ['bend-your-knees-and-sit-back'],
  },
  mountain: {
    'arms held out': ['rest-your-arms-by-your-sides'],
    'feet too wide': ['bring-your-feet-under-you'],
  },
  'warrior-2': {
    'arms drooping': [
      'lift-your-left-arm-to-shoulder-height',
      'lift-your-right-arm-to-shoulder-height',
    ],
    'back knee bent': ['straighten-your-left-leg', 'straighten-your-right-leg'],
    'stance too shallow': ['bend-your-left-knee-more', 'bend-your-right-knee-more'],
    'torso leaning over the front leg': ['bring-your-chest-upright'],
  },
};

export const mendingCueIds = (pose: string, fault: string): string[] =>
  MENDING_CUES[pose]?.[fault] ?? [];
