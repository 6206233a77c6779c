import { measureBody } from '../../src/poses/body/measureBody';
import { judgePose } from '../../src/poses/judging/judgePose';
import { POSES } from '../../src/poses/library';
import { bodyFrame, faultyBody, poseBody } from '.';

describe.each([
  { width: 640, height: 480 },
  { width: 480, height: 640 },
])('in a frame of $width by $height', (size) => {
  test.each(POSES)(
    '$id and its mistake are wholly in view, and the mistake is corrected',
    (pose) => {
      const good = bodyFrame(poseBody(pose, size), size, 0);
      const faulty = bodyFrame(faultyBody(pose, size), size, 0);

      const outside = [...good.keypoints, ...faulty.keypoints].filter(
        ({ confidence }) => confidence === 0,
      );
      expect(outside).toEqual([]);
      expect(judgePose(pose, measureBody(good)).matched).toBe(true);
      expect(pose.cues.map(({ text }) => text)).toContain(
        judgePose(pose, measureBody(faulty)).correction.text,
      );
    },
  );
});
