import type { Body, BodyPoint } from '../body/body';
import { pointOf } from '../body/geometry';
import { TWIN } from '../body/mirror';
import { distinct } from '../cues/cue';
import { SWITCH_SIDES } from '../cues/placing';
import type { PoseDefinition } from '../definition';
import { RULE_KINDS } from '../rule';
import { fails, isPrecise, type RuleCheck } from './checkRules';
import { chooseCorrection } from './chooseCorrection';
import { chooseFit } from './chooseFit';
import { cueFor } from './cueFor';
import { allPass, type Fit } from './fitPose';
import { isOutOfPose } from './isOutOfPose';
import type { Judgement } from './judgement';
import { markJoints } from './markJoints';

interface Context {
  gentleIsOpen?: boolean;
  /** The last frame's judgement of the same pose, which keeps this one steady. */
  previous?: Judgement | null;
}

const rank = ({ rule }: RuleCheck) => RULE_KINDS.indexOf(rule.kind);
const byUrgency = (a: RuleCheck, b: RuleCheck) =>
  rank(a) - rank(b) || b.strain - a.strain;

const isBehindTwin = ({ points, view }: Body, { name, sight }: BodyPoint) =>
  sight === 'hidden' && view !== 'front' && pointOf(points, TWIN[name]).sight === 'seen';

const isEased = ({ full, gentle }: Fit) =>
  gentle.some((part, index) => part !== full[index]);

export function judgePose(
  pose: PoseDefinition,
  body: Body,
  { gentleIsOpen = false, previous }: Context = {},
): Judgement {
  const fit = chooseFit(pose, body, previous?.casting);
  const { casting } = fit;
  const isOpen = pose.gentle !== null && (gentleIsOpen || pose.gentle.isAlwaysOpen);
  const form = isOpen && isEased(fit) ? 'gentle' : 'full';
  const parts = fit[form];
  const matched = allPass(parts);
  const fitsAForm = allPass(fit.gentle);
  const checks = parts.flatMap((part) => part.checks);
  const strained = checks.filter(({ strain }) => !isPrecise(strain)).sort(byUrgency);
  const unseen = parts.flatMap((part) => part.unseen);
  const outOfView = unseen.filter((point) => !isBehindTwin(body, point));

  const suggest = () =>
    strained
      .map((check) => cueFor(pose, body, casting, check))
      .filter(({ purpose }) => purpose === 'align' || (purpose === 'deepen' && !isOpen));

  const correction = matched
    ? null
    : chooseCorrection(pose, body, fit, strained.find(fails), outOfView.length === 0);
  // On the way into a pose, a limb behind its twin is no reason to move the phone.
  const missed = correction ? outOfView : unseen;
  return {
    matched,
    form,
    isInGentleForm: fitsAForm && !allPass(fit.full),
    hasLeftPose:
      !fitsAForm &&
      missed.length === 0 &&
      correction?.id !== SWITCH_SIDES.id &&
      isOutOfPose(pose, body, fit),
    unseen: [...new Set(missed.map(({ name }) => name))],
    precision: checks.length > 0 ? 1 - strained.length / checks.length : 0,
    correction,
    tips: matched && pose.kind !== 'resting' ? distinct(suggest()) : [],
    joints: markJoints(body, casting, checks, correction),
    casting,
  };
}
