import type { AngleRule, PoseDefinition } from '../../src/poses/definition';
import { measureAngle, pointOf, RADIANS_PER_DEGREE } from '../../src/poses/geometry';
import { KEYPOINT_NAMES } from '../../src/vision/poseFrame';
import type { Body, FrameSize } from './body';
import { poseBody } from './poseBody';

/** The pose with one rule's angle moved to `deltaDeg` from its target. */
export function bendRule(
  pose: PoseDefinition,
  rule: AngleRule,
  deltaDeg: number,
  frameSize: FrameSize,
): Body {
  const body = poseBody(pose, frameSize);
  const wantedDeg = rule.targetDeg + deltaDeg;
  const pivot = pointOf(body, rule.joint);
  const side = rule.to.split('_')[0];
  const moving = /shoulder/.test(rule.to)
    ? /nose|eye|ear|shoulder|elbow|wrist/
    : new RegExp(
        `${side}_(${/elbow|wrist/.test(rule.to) ? 'elbow|wrist' : 'knee|ankle'})`,
      );
  const turned = (sign: number) => {
    const turn = sign * (wantedDeg - measureAngle(body, rule)) * RADIANS_PER_DEGREE;
    return KEYPOINT_NAMES.map((name) => {
      const point = pointOf(body, name);
      const x = point.x - pivot.x;
      const y = point.y - pivot.y;
      return moving.test(name)
        ? {
            x: pivot.x + x * Math.cos(turn) - y * Math.sin(turn),
            y: pivot.y + x * Math.sin(turn) + y * Math.cos(turn),
          }
        : point;
    });
  };
  const miss = (bent: Body) => Math.abs(measureAngle(bent, rule) - wantedDeg);
  return miss(turned(1)) <= miss(turned(-1)) ? turned(1) : turned(-1);
}
