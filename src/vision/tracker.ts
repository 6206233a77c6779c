import { cropAround, type Crop, type Framing } from './crop';
import type { Pixels } from './pixels';
import { KEYPOINT_NAMES, type PoseFrame } from './poseFrame';
import type { ModelName, PoseModels } from './poseModels';
import { FINDER_INPUT, readFinder } from './readFinder';
import { LANDMARKS_INPUT, readLandmarks, type Joint } from './readLandmarks';
import { createInputTensor, sampleCrop, type InputTensor } from './sampleCrop';
import { searchPlan } from './searchPlan';
import { smoothJoints } from './smoothJoints';
import {
  continueTrack,
  isWellRead,
  isWorthReading,
  nextCrop,
  startsTrack,
  type Reading,
  type Track,
} from './track';

/** A second try costs two more model runs, so after a burst they are rationed. */
const SECOND_TRIES = { burst: 5, thenEveryMs: 2000 };

/** All that is kept from frame to frame. It is plain data, changed in place. */
export interface Tracker {
  inputs: Record<ModelName, InputTensor>;
  track: Track | null;
  smoothed: { joints: Joint[]; atMs: number };
  failedSearches: number;
  nextSecondTryMs: number;
}

/** A model run that a frame is waiting for, and how the frame goes on after it. */
interface Inference {
  model: ModelName;
  input: Float32Array<ArrayBuffer>;
  resume: (outputs: Float32Array[]) => Step;
}

type Step = Inference | PoseFrame;

export function createTracker(): Tracker {
  'worklet';
  return {
    inputs: {
      finder: createInputTensor(FINDER_INPUT),
      landmarks: createInputTensor(LANDMARKS_INPUT),
    },
    track: null,
    smoothed: { joints: [], atMs: 0 },
    failedSearches: 0,
    nextSecondTryMs: -Infinity,
  };
}

function finishFrame(
  tracker: Tracker,
  { width, height }: Pixels,
  nowMs: number,
): PoseFrame {
  'worklet';
  const { track, smoothed } = tracker;
  const joints = track
    ? smoothJoints(
        smoothed.joints,
        track.body.joints,
        nowMs - smoothed.atMs,
        track.crop.side,
      )
    : [];
  tracker.smoothed = { joints, atMs: nowMs };

  const keypoints = KEYPOINT_NAMES.map((name, index) => {
    const { x, y, confidence } = joints[index] ?? { x: 0, y: 0, confidence: 0 };
    return { name, x: x / width, y: y / height, confidence };
  });
  return { timestampMs: nowMs, width, height, keypoints };
}

function readCrop(
  tracker: Tracker,
  pixels: Pixels,
  crop: Crop,
  framing: Framing,
  then: (reading: Reading) => Step,
): Step {
  'worklet';
  return {
    model: 'landmarks',
    input: sampleCrop(pixels, crop, tracker.inputs.landmarks),
    resume: (outputs) =>
      then({ body: readLandmarks(outputs, crop, pixels), crop, framing }),
  };
}

/** Looks for a person, or for a better reading of the one being followed. */
function search(tracker: Tracker, pixels: Pixels, nowMs: number): Step {
  'worklet';
  const { view, framing } = searchPlan(tracker.failedSearches, pixels);
  const finish = () => {
    if (!tracker.track || !isWellRead(tracker.track)) {
      tracker.failedSearches += 1;
    }
    return finishFrame(tracker, pixels, nowMs);
  };
  const resume = (outputs: Float32Array[]) => {
    const sighting = readFinder(outputs, view);
    if (!isWorthReading(sighting, tracker.track)) {
      return finish();
    }
    return readCrop(
      tracker,
      pixels,
      cropAround(sighting, framing),
      framing,
      (reading) => {
        if (startsTrack(reading, sighting, tracker.track)) {
          tracker.track = { ...reading, lastSureMs: nowMs };
        }
        return finish();
      },
    );
  };
  return {
    model: 'finder',
    input: sampleCrop(pixels, view, tracker.inputs.finder),
    resume,
  };
}

function takeSecondTry(tracker: Tracker, nowMs: number): boolean {
  'worklet';
  if (nowMs < tracker.nextSecondTryMs) {
    return false;
  }
  const { burst, thenEveryMs } = SECOND_TRIES;
  const savedSinceMs = Math.max(
    tracker.nextSecondTryMs,
    nowMs - (burst - 1) * thenEveryMs,
  );
  tracker.nextSecondTryMs = savedSinceMs + thenEveryMs;
  return true;
}

/** `trackPose` one model run at a time, for a runtime that is asynchronous. */
export function beginFrame(tracker: Tracker, pixels: Pixels, nowMs: number): Step {
  'worklet';
  const { track } = tracker;
  if (!track) {
    return search(tracker, pixels, nowMs);
  }
  return readCrop(tracker, pixels, nextCrop(track), track.framing, (reading) => {
    tracker.track = continueTrack(track, reading, nowMs);
    const shouldSearch =
      !tracker.track || (!isWellRead(tracker.track) && takeSecondTry(tracker, nowMs));
    return (shouldSearch ? search : finishFrame)(tracker, pixels, nowMs);
  });
}

/** Finds or follows the person in a camera's next picture. Time must not run backwards. */
export function trackPose(
  tracker: Tracker,
  models: PoseModels,
  pixels: Pixels,
  timestampMs: number,
): PoseFrame {
  'worklet';
  let step = beginFrame(tracker, pixels, timestampMs);
  while ('resume' in step) {
    step = step.resume(models[step.model](step.input));
  }
  return step;
}
