import sharp from 'sharp';
import { startTracking } from '../../dev/litert/startTracking';
import { mannequinSvg } from '../../dev/mannequin';
import { loadPoseModels } from '../../scripts/media/loadPoseModels';
import { toPixels } from '../../scripts/media/readPhoto';
import { SEEN_CONFIDENCE } from '../../src/vision/poseFrame';
import { HEIGHT, WARRIOR_2, WIDTH } from './stances';

test('the real model sees the whole mannequin', async () => {
  const track = startTracking(await loadPoseModels());
  const pixels = await toPixels(
    sharp(Buffer.from(mannequinSvg(WARRIOR_2, WIDTH, HEIGHT))),
  );
  await track(pixels, 0);
  const { keypoints } = await track(pixels, 100);
  expect(keypoints.filter(({ confidence }) => confidence < SEEN_CONFIDENCE)).toEqual([]);
});
