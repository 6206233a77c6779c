// What a run of looks, latest first, can be trusted to show.
import { distance } from '../../vision/geometry';
import { trunkLength } from '../../poses/body/midlineOf';
import type { Line } from '../lines';
import { MOVEMENT_MS, SETTLED_MS, STEADY_MS, VOTE_MS } from '../timing';
import type { Look } from './look';

type Looks = readonly Look[];
type Test = (look: Look) => boolean;

/** The share of a run's looks that may be at odds with it. */
const STRAY_SHARE = 0.25;
/** A hold that misses more of its frames than this is hardly counting. */
const FALTERING_SHARE = 0.4;
/** Several times a still body's jitter, and less than lying down from Cobra. */
const MOVING_TRUNKS_PER_SEC = 0.2;

export const isMatch: Test = (look) => look.judgement.matched;
export const isMismatch: Test = (look) => !look.judgement.matched;
export const isSeen: Test = (look) => look.framing === null;
export const isUnseen: Test = (look) => look.framing !== null;

/** The fewest of the latest looks that span `ms`, or all of them if they span less. */
export function latest(looks: Looks, ms: number): Looks {
  const end = looks.findIndex(({ at }) => looks[0]!.at - at >= ms);
  return end < 0 ? looks : looks.slice(0, end + 1);
}

/** The latest looks, if they span `ms`, and both ends and nearly all between pass. */
export function steadyRun(looks: Looks, test: Test, ms: number): Looks | null {
  const [last] = looks;
  if (!last || !test(last)) {
    return null;
  }
  let strays = 0;
  const end = looks.findIndex((look) => {
    const passes = test(look);
    strays += passes ? 0 : 1;
    return passes && last.at - look.at >= ms;
  });
  return end >= 0 && strays <= STRAY_SHARE * (end + 1) ? looks.slice(0, end + 1) : null;
}

export const hasHeld = (looks: Looks, test: Test, ms = STEADY_MS): boolean =>
  steadyRun(looks, test, ms) !== null;

export const isLatest = ([look]: Looks, test: Test): boolean => !!look && test(look);

export const totalMs = (looks: Looks): number =>
  looks.reduce((sum, { ms }) => sum + ms, 0);

export const shareOf = (looks: Looks, test: Test): number =>
  looks.filter(test).length / (looks.length || 1);

/** In and out so quickly that neither lasts, as when a reading hovers at its limit. */
export const isFaltering = (looks: Looks): boolean =>
  isLatest(looks, isMismatch) &&
  shareOf(latest(looks, SETTLED_MS), isMismatch) > FALTERING_SHARE;

/** The line that occurs most. A tie goes to the older, which is no stray frame. */
export function commonest(lines: (Line | null | undefined)[]): Line | null {
  const votes: Record<string, number> = {};
  let winner: Line | null = null;
  let most = 0;
  for (const line of lines) {
    if (line) {
      const count = (votes[line.id] ?? 0) + 1;
      votes[line.id] = count;
      if (count >= most) {
        winner = line;
        most = count;
      }
    }
  }
  return winner;
}

/** The latest look's trouble, unless those just before it outvote it. */
export function trustedTrouble(looks: Looks): Line | null {
  const trouble = looks[0]?.trouble;
  const winner = trouble && commonest(latest(looks, VOTE_MS).map((look) => look.trouble));
  return trouble && trouble.id === winner?.id ? trouble : null;
}

/** Walking, lying down or getting up, as against staying somewhere. */
export function isMoving(looks: Looks): boolean {
  const [to] = looks;
  const from = latest(looks, MOVEMENT_MS).at(-1);
  if (!to || !from) {
    return false;
  }
  const limit =
    (MOVING_TRUNKS_PER_SEC * trunkLength(to.body.midline) * (to.at - from.at)) / 1000;
  return (['chest', 'pelvis'] as const).some(
    (name) => distance(from.body.midline[name], to.body.midline[name]) > limit,
  );
}
