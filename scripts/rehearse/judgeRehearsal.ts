import type { Span } from '../accuracy/labels';
import { mendingCueIds } from '../accuracy/scoring/mendingCues';
import type { Observation } from './practisePose';
import type { Scene } from './scenes';

/** The engine takes this long to believe a change. */
const SETTLING_SEC = 0.5;
/** A fault shows, and may be spoken of, a little before its label starts. */
const ONSET_SEC = 1.5;
const MIN_SHARE_ON_USER = 0.9;

export interface Rehearsal {
  observations: Observation[];
  reachedSummary: boolean;
  heard: string[];
  errors: string[];
}

type Check = [name: string, passed: boolean];

const isDuring = ([from, to]: Span, { clipSec }: Observation) =>
  clipSec >= from + SETTLING_SEC && clipSec <= to;

/** In each scene the user spreads across the middle of the picture, and nobody else does. */
const isOnUser = ({ skeleton }: Observation) =>
  skeleton !== null &&
  skeleton.left < 0.4 &&
  skeleton.right > 0.6 &&
  skeleton.top < 0.5 &&
  skeleton.bottom > 0.7;

function checkFaults({ clip, pose }: Scene, observations: Observation[]): Check[] {
  return clip.faults.flatMap(({ fault, span }): Check[] => {
    const said = observations
      .filter(({ clipSec }) => clipSec >= span[0] - ONSET_SEC && clipSec <= span[1])
      .flatMap((seen) => seen.said);
    const corrected = pose.cues.some(
      ({ id, text }) =>
        mendingCueIds(clip.pose, fault).includes(id) &&
        said.some((line) => line.endsWith(text)),
    );
    const counted = observations.some((seen, index) => {
      const next = observations[index + 1];
      return (
        next &&
        isDuring(span, seen) &&
        isDuring(span, next) &&
        next.secondsLeft < seen.secondsLeft
      );
    });
    return [
      [`stops the timer for: ${fault}`, !counted],
      [`says what mends: ${fault}`, corrected],
    ];
  });
}

export function judgeRehearsal(
  scene: Scene,
  { observations, reachedSummary, heard, errors }: Rehearsal,
): Check[] {
  const inPose = observations.filter((seen) =>
    scene.clip.in.some((span) => isDuring(span, seen)),
  );
  const onUser = inPose.filter(isOnUser);
  return [
    ['says "Ready"', heard.includes('Ready')],
    ['counts in', observations.some(({ countingIn }) => countingIn)],
    [
      `draws the skeleton on the user (${onUser.length} of ${inPose.length} glances)`,
      onUser.length > MIN_SHARE_ON_USER * inPose.length,
    ],
    ...checkFaults(scene, observations),
    ['chimes and says "Release"', heard.join('|').includes('(chime)|Release')],
    ['reaches the Summary', reachedSummary],
    [['logs no error', ...errors].join('\n'), errors.length === 0],
  ];
}
