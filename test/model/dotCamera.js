import { createTracker, trackPose } from '../../src/vision/tracker';
import { createDotModels, drawDots } from './dotModels';

/** A fresh tracker on the stand-in models. */
export function startCamera(fps = 10) {
  const tracker = createTracker();
  const models = createDotModels();
  const settings = { steadyHold: false };
  let count = 0;
  const next = (pixels) =>
    trackPose(tracker, models, pixels, (count++ * 1000) / fps, settings.steadyHold);
  return {
    models,
    settings,
    script: models.script,
    runsOf: (name) => models.runs.filter(({ model }) => model === name).length,
    show: (points, width, height) => next(drawDots(points, width, height)),
    showFor: (seconds, points) =>
      Array(Math.ceil(seconds * fps))
        .fill(drawDots(points))
        .map(next),
  };
}
