import type { PoseDefinition } from '../poses/definition';
import type { KeypointName } from '../vision/poseFrame';

export const LINES = {
  ready: 'Ready',
  hold: 'Hold',
  fiveMore: 'Five more seconds',
  release: 'Release',
  complete: 'Your practice is complete',
  stepBack: 'Step back into view',
  // Confidence can't tell a dark room from an empty one, so this suits both.
  moreLight: "If you're in view, try more light",
  landscape: 'For floor poses, turn the phone on its side',
  sideways: 'Unlock rotation, or stand the phone upright',
  offerSkip: 'Skip this pose if you like',
  cameraStopped: 'The camera stopped',
} as const;

const VIEW_LINES = { front: 'Face the phone', side: 'Turn side-on' };

/** Outermost first: those are the parts that stepping back brings into view. */
const BODY_PARTS = [
  ['ankle', 'feet'],
  ['wrist', 'hands'],
  ['knee', 'knees'],
  ['elbow', 'arms'],
  ['shoulder', 'shoulders'],
  ['hip', 'hips'],
] as const;

/** One sentence a line, so that each fits the screen and a hold can drop the rest. */
export function announcement(pose: PoseDefinition): string[] {
  const side = pose.side ? `, ${pose.side} side` : '';
  const sentences = [pose.stance.line, ...pose.wayIn];
  return [
    `${pose.spokenName}${side}. ${VIEW_LINES[pose.view]}`,
    ...sentences.filter(Boolean),
  ];
}

export function unseenLine(unseen: KeypointName[]): string | null {
  const part = BODY_PARTS.find(([joint]) => unseen.some((name) => name.endsWith(joint)));
  return part ? `I can't see your ${part[1]}` : null;
}
