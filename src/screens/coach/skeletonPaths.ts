import { figurePaths } from '../../components/figure/figurePaths';
import type { Practice } from '../../practice/state';
import { KEYPOINT_INDEX, SEEN_CONFIDENCE } from '../../vision/poseFrame';

/** 'fix' is the joint that the cue on screen is about. */
export type Mark = 'hidden' | 'face' | 'neutral' | 'good' | 'off' | 'fix';

const RADIUS = { neutral: 4, good: 7, off: 11, fix: 24 };

export function markKeypoints({ lastFrame, sight, state, caption }: Practice): Mark[] {
  if (!lastFrame || !sight.judgement) {
    return [];
  }
  const joints = state === 'seeking' || state === 'holding' ? sight.judgement.joints : {};
  return lastFrame.keypoints.map(({ name, confidence }, index) => {
    if (confidence < SEEN_CONFIDENCE) {
      return 'hidden';
    }
    if (index < KEYPOINT_INDEX.left_shoulder) {
      return 'face';
    }
    const verdict = joints[name] ?? 'neutral';
    return verdict === 'off' && caption?.joint === name ? 'fix' : verdict;
  });
}

/** `positions` holds each keypoint's x then y, which is a shape that can be animated. */
export function skeletonPaths(positions: number[], marks: Mark[]) {
  'worklet';
  const points = marks.map((mark, index) =>
    mark === 'hidden'
      ? null
      : { x: positions[2 * index] ?? 0, y: positions[2 * index + 1] ?? 0 },
  );
  const circles = (mark: Mark, radius: number) => {
    const arc = `a${radius} ${radius} 0 1 0`;
    return points
      .map((point, index) =>
        point && marks[index] === mark
          ? `M${point.x - radius} ${point.y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`
          : '',
      )
      .join('');
  };
  const { near, head } = figurePaths(points);
  return {
    body: near + head + circles('neutral', RADIUS.neutral),
    good: circles('good', RADIUS.good),
    off: circles('off', RADIUS.off) + circles('fix', RADIUS.off),
    ring: circles('fix', RADIUS.fix),
  };
}
