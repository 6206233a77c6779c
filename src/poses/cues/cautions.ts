/** What the camera can't see. Two with one id are the same warning. */
export interface Caution {
  id: string;
  line: string;
}

export const cautions = {
  kneeWithToes: {
    id: 'knee-with-toes',
    line: 'Point that knee the same way as your toes',
  },
  kneesWithToes: {
    id: 'knee-with-toes',
    line: 'Point your knees the same way as your toes',
  },
  softKnee: { id: 'soft-knees', line: "Don't lock your standing knee" },
  softKnees: { id: 'soft-knees', line: "Don't lock your knees" },
  footOffKnee: { id: 'foot-off-knee', line: 'Keep the lifted foot off your knee' },
  padKnee: { id: 'pad-knee', line: 'Pad your back knee if it is tender' },
  elbowsIn: { id: 'elbows-in', line: 'As you lower, keep your elbows in' },
  noPinching: { id: 'no-pinching', line: 'Stay low if your back pinches' },
  noPulling: { id: 'no-pulling', line: "As you fold, don't pull with your arms" },
  longBack: { id: 'long-back', line: 'Keep your back long, not rounded' },
  headStill: {
    id: 'head-still',
    line: "Look up, and don't turn your head to the screen",
  },
} satisfies Record<string, Caution>;
