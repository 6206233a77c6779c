import { KEYPOINT_NAMES, type KeypointName } from '../../vision/poseFrame';

const OPPOSITE: Record<string, string> = {
  left: 'right',
  right: 'left',
  Left: 'Right',
  Right: 'Left',
};

/** Exchanges the words left and right, in a sentence or a keypoint's name. */
export const mirrorWords = (text: string): string =>
  text.replace(/\b(left|right)(?![a-z])/gi, (word) => OPPOSITE[word] ?? word);

/** The same keypoint on the other half of the body. */
export const TWIN = Object.fromEntries(
  KEYPOINT_NAMES.map((name) => [name, mirrorWords(name)]),
) as Record<KeypointName, KeypointName>;
