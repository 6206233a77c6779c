import { MOVE_ON_GESTURE } from '../poses/gesture/isMovingOn';
import type { KeypointName } from '../vision/poseFrame';

export type LineKind =
  /** A pose's name, or the way into or out of it. */
  | 'instruction'
  /** A pose's cue, with the timer stopped. */
  | 'correction'
  /** A pose's cue, with the timer running. */
  | 'tip'
  /** Why the body can't be judged. It stops being true once the body is seen. */
  | 'framing'
  /** Any other reason for the timer to wait. */
  | 'reason'
  /** A passing word, which doesn't stay on screen. */
  | 'remark';

/** Something to say and show. Lines are told apart by their ids, never by their words. */
export interface Line {
  id: string;
  kind: LineKind;
  text: string;
  joint?: KeypointName | null;
  /** "Ready" and "Hold" wait for it to end. */
  isHeardOut?: boolean;
}

const named = <Id extends string>(
  traits: Pick<Line, 'kind' | 'isHeardOut'>,
  texts: Record<Id, string>,
) =>
  Object.fromEntries(
    Object.entries(texts).map(([id, text]) => [id, { id, text, ...traits }]),
  ) as Record<Id, Line>;

export const LINES = {
  ...named(
    { kind: 'instruction' },
    { ready: 'Ready', release: 'Release', complete: 'Your practice is complete' },
  ),
  ...named(
    { kind: 'instruction', isHeardOut: true },
    { gentleIsFine: 'That gentler form is fine' },
  ),
  ...named(
    { kind: 'remark', isHeardOut: true },
    {
      mat: "Your mat's long edge should face the phone",
      landscape: 'For floor poses, turn the phone on its side',
    },
  ),
  ...named(
    { kind: 'framing' },
    {
      standInView: 'Stand where I can see all of you',
      stepBack: 'Step back into view',
      sideways: 'Unlock rotation, or stand the phone upright',
      upright: 'Stand the phone more upright',
      cameraStarting: 'Waiting for the camera',
      slowPhone: 'The phone is too slow to coach. Try closing other apps',
    },
  ),
  ...named(
    { kind: 'reason', isHeardOut: true },
    { level: 'Level the phone', takeYourTime: 'Take your time' },
  ),
  ...named(
    { kind: 'reason' },
    {
      restIfNeeded: 'Rest if you need to, and stop if it hurts',
      cameraStopped: 'The camera stopped',
      emptyRoom: "I can't see anyone, so I've paused",
    },
  ),
  ...named(
    { kind: 'remark' },
    {
      hold: 'Hold',
      rest: 'Rest',
      keepMoving: 'Keep moving',
      good: 'Good',
      fiveMore: 'Five more seconds',
      waiting: 'The timer is waiting',
      // Confidence can't tell a dark room from an empty one, so this suits both.
      moreLight: "If you're in view, try more light",
      offerSkip: `To skip this pose, ${MOVE_ON_GESTURE}`,
    },
  ),
};

const numbered = (name: string, texts: string[]): Line[] =>
  texts.map((text, index) => ({ id: `${name}-${index}`, kind: 'remark', text }));

export const BREATH_LINES = numbered('breath', [
  'Breathe slowly',
  'Let your breath be easy',
  'Take a long breath out',
  'Keep your breath even',
  'Breathe into your ribs',
  'Soften your breath',
  'Breathe in, and out',
  'Notice your breath',
  'Take a slow breath in',
  'Breathe into your back',
  'Let your breath slow',
  'Breathe out gently',
  'Follow your breath',
  'Breathe quietly',
]);

export const GAZE_LINES = numbered('gaze', [
  'Look at one still point',
  'Keep your gaze steady',
  'Find a spot to look at',
  'Let your gaze settle',
  'Keep your eyes still',
  'Soften your gaze',
]);

/** Its first words tell the ear that the timer is still running. */
export const tipText = (cueText: string, isMoving = false): string =>
  `Keep ${isMoving ? 'moving' : 'holding'}. ${cueText}`;
