/** By pose and labelled fault, only the cues that would really mend it. */
export const MENDING_CUES: Record<string, Record<string, string[]>> = {
  chair: {
    'arms dropped': ['reach-arms-higher'],
    'chest too low': ['lift-chest'],
    'knees barely bent': ['bend-knees-and-sit-back'],
  },
  mountain: {
    'arms held out': ['rest-arms-by-sides'],
    'feet too wide': ['bring-feet-under-you'],
  },
  'warrior-2': {
    'arms drooping': [
      'lift-arm-to-shoulder-height-both',
      'lift-arm-to-shoulder-height-left',
      'lift-arm-to-shoulder-height-right',
    ],
    'back knee bent': ['straighten-leg-left', 'straighten-leg-right'],
    'stance too shallow': ['bend-knee-more-left', 'bend-knee-more-right'],
    'torso leaning over the front leg': ['bring-chest-upright'],
  },
};

export const mendingCueIds = (pose: string, fault: string): string[] =>
  MENDING_CUES[pose]?.[fault] ?? [];
