import type { AngleRule, Figure, Limb, PoseDefinition } from '../../src/poses/definition';
import { cueIdFor } from '../../src/poses/judging/fitRules';
import { measureAngle } from '../../src/poses/body/geometry';
import type { Posture, FrameSize } from './posture';
import { changedBody } from './changedBody';

type LimbName = 'leftArm' | 'rightArm' | 'leftLeg' | 'rightLeg';
type Move = (figure: Figure, turnDeg: number) => Partial<Figure>;

const ARMS: LimbName[] = ['leftArm', 'rightArm'];
const LEGS: LimbName[] = ['leftLeg', 'rightLeg'];
/** How much of a turn the upper and the lower bone of a limb each take. */
const BONE_SHARES: Limb[] = [
  [1, 1],
  [1, 0],
  [0, 1],
  [1, -1],
];
const MAX_TURN_DEG = 90;
const PROBE_DEG = 0.5;
const TURN_STEP_DEG = 2;
const CLOSE_ENOUGH_DEG = 1.5;

const turnLimbs =
  (names: LimbName[], [upper, lower]: Limb): Move =>
  (figure, turnDeg) =>
    Object.fromEntries(
      names.map((name) => [
        name,
        [figure[name][0] + upper * turnDeg, figure[name][1] + lower * turnDeg],
      ]),
    );

const lean: Move = ({ trunk, head }, turnDeg) => ({
  trunk: trunk + turnDeg,
  head: head + turnDeg,
});

const MOVES: Move[] = [
  ...[...[...ARMS, ...LEGS].map((name) => [name]), ARMS, LEGS].flatMap((names) =>
    BONE_SHARES.map((shares) => turnLimbs(names, shares)),
  ),
  lean,
  (figure, turnDeg) => ({
    ...lean(figure, turnDeg),
    ...turnLimbs(ARMS, [1, 1])(figure, turnDeg),
  }),
];

/**
 * The pose with one rule's angle moved to `deltaDeg` from its target, by the single
 * movement that least strains the rules with other cues.
 */
export function bendRule(
  pose: PoseDefinition,
  rule: AngleRule,
  deltaDeg: number,
  frameSize: FrameSize,
): Posture {
  const wantedDeg = Math.min(180, Math.max(0, rule.targetDeg + deltaDeg));
  const moved = (move: Move, turnDeg: number) =>
    changedBody(pose, move(pose.figure, turnDeg), frameSize);
  const missDeg = (body: Posture) => Math.abs(measureAngle(body, rule) - wantedDeg);
  const hasEffect = (move: Move) =>
    Math.abs(missDeg(moved(move, PROBE_DEG)) - missDeg(moved(move, 0))) > 1e-6;
  const sweep = (move: Move, sign: number): Posture[] => {
    for (let turnDeg = 0; turnDeg <= MAX_TURN_DEG; turnDeg += TURN_STEP_DEG) {
      const body = moved(move, sign * turnDeg);
      if (missDeg(body) <= CLOSE_ENOUGH_DEG) {
        return [body];
      }
    }
    return [];
  };
  const strain = (body: Posture) =>
    Math.max(
      ...[...pose.rules, ...pose.rulesIfSeen].map((other) => {
        const errorDeg = measureAngle(body, other) - other.targetDeg;
        const sameCue = cueIdFor(other, errorDeg) === cueIdFor(rule, deltaDeg);
        return sameCue ? 0 : Math.abs(errorDeg) / other.toleranceDeg;
      }),
    );

  const [gentlest] = MOVES.filter(hasEffect)
    .flatMap((move) => [...sweep(move, 1), ...sweep(move, -1)])
    .sort((a, b) => strain(a) - strain(b));
  if (!gentlest) {
    throw new Error(
      `No single movement turns ${rule.joint} of ${pose.id} by ${deltaDeg}°`,
    );
  }
  return gentlest;
}
