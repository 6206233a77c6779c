import sharp from 'sharp';
import { startTracking } from '../../dev/litert/startTracking';
import { mannequinSvg } from '../../dev/mannequin';
import { loadPoseModels } from '../../scripts/media/loadPoseModels';
import { toPixels } from '../../scripts/media/readPhoto';
import { measureBody } from '../../src/poses/body/measureBody';
import { isMovingOn } from '../../src/poses/gesture/isMovingOn';
import { gestureBody } from '../gestureBody';
import { HEIGHT, WIDTH } from './stances';

let models;
beforeAll(async () => {
  models = await loadPoseModels();
});

test.each([
  ['standing', 'front'],
  ['sitting', 'front'],
  ['sitting', 'side'],
])('the real model reads the gesture %s, seen from the %s', async (stance, view) => {
  const points = gestureBody({ width: WIDTH, height: HEIGHT }, { stance, view });
  const pixels = await toPixels(sharp(Buffer.from(mannequinSvg(points, WIDTH, HEIGHT))));
  const track = startTracking(models);
  const readings = [];
  for (let timestampMs = 0; timestampMs < 1000; timestampMs += 100) {
    readings.push(isMovingOn(measureBody(await track(pixels, timestampMs))));
  }
  expect(readings.slice(3)).not.toContain(false);
});
