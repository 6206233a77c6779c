import type { Clip } from '../accuracy/listSamples';
import type { Glance } from './practiseWarrior';

/** The engine takes this long to believe a change. */
const SETTLING_SEC = 0.5;

const MENDING_CUES: Record<string, RegExp> = {
  'arms drooping': /^Lift .*arm/,
  'torso leaning over the front leg': /upright|over your hips/,
  'back knee bent': /^Straighten your (right|back) leg/,
};

type Check = [name: string, passed: boolean];

export function judgeRehearsal(
  clip: Clip,
  glances: Glance[],
  heard: string[],
  errors: string[],
): Check[] {
  const faultChecks = clip.faults.flatMap(({ fault, span: [from, to] }): Check[] => {
    const isDuring = ({ clipSec }: Glance) =>
      clipSec >= from + SETTLING_SEC && clipSec <= to;
    const corrected = glances.some(
      (glance) =>
        isDuring(glance) &&
        MENDING_CUES[fault]?.test(glance.cue) &&
        heard.includes(glance.cue),
    );
    const counted = glances.some((glance, index) => {
      const next = glances[index + 1];
      return (
        next &&
        isDuring(glance) &&
        isDuring(next) &&
        next.secondsLeft < glance.secondsLeft
      );
    });
    return [
      [`stops the timer for: ${fault}`, !counted],
      [`says what mends: ${fault}`, corrected],
    ];
  });

  // The person in the clip stands about three quarters as tall as the picture.
  const holding = glances.filter(({ cue }) => cue === 'Hold');
  const bodySized = holding.filter(
    ({ skeletonShare }) => skeletonShare > 0.6 && skeletonShare < 0.95,
  );

  return [
    ['says "Ready"', heard.includes('Ready')],
    ['counts in', glances.some(({ countingIn }) => countingIn)],
    ['draws a skeleton the size of the body', bodySized.length > 0.9 * holding.length],
    ...faultChecks,
    ['chimes and says "Release"', heard.join('|').includes('(chime)|Release')],
    [['logs no error', ...errors].join('\n'), errors.length === 0],
  ];
}
