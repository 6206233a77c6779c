import type { Placement } from '../crop';
import { ANKLE, boneLength, distance, HIP, KNEE, SHOULDER } from '../geometry';
import { ramp } from '../numbers';
import type { Size } from '../pixels';
import { SEEN_CONFIDENCE } from '../poseFrame';
import type { Landmarks } from '../reading/readLandmarks';

// A body's size is its length from shoulder to ankle over the picture's shorter side.
// It is about 0.6 at 2.5 m.

/** This size counts half. Beyond it, size adds less and less: bystanders come close. */
const MIDDLING_SIZE = 0.4;
const LENGTH_PER_RADIUS = 1.6;
/** This far from the middle, in picture widths, counts half. */
const OFF_CENTRE = 0.3;
const AT_THE_EDGE = 0.45;
/** A body's lowest joint, in picture heights, is on no floor at first and surely at last. */
const FLOOR = { from: 0.2, to: 0.7 };
/** The floor lies below the horizon, and further below it the further from the middle. */
const WALL = { maxSize: 0.45, horizon: 0.5, lowerAtTheSides: 0.35 };

function sizeOf({ joints }: Landmarks, { width, height }: Size): number {
  'worklet';
  const length =
    boneLength(joints, SHOULDER, HIP) +
    boneLength(joints, HIP, KNEE) +
    boneLength(joints, KNEE, ANKLE);
  return length / Math.min(width, height);
}

function lowestOf({ joints }: Landmarks, { height }: Size): number {
  'worklet';
  return joints.reduce(
    (lowest, { y, confidence }) =>
      confidence >= SEEN_CONFIDENCE ? Math.max(lowest, y / height) : lowest,
    0,
  );
}

function bySizeAndPlace(size: number, across: number): number {
  'worklet';
  const central = 1 / (1 + ((across - 0.5) / OFF_CENTRE) ** 2);
  return Math.max(central, AT_THE_EDGE) / (1 + (MIDDLING_SIZE / size) ** 2);
}

/** How like a user a body is, from 0 to 1: large, central, whole and on the floor. */
export function prominenceOf(landmarks: Landmarks, picture: Size): number {
  'worklet';
  const { joints, hips } = landmarks;
  const whole = [SHOULDER, HIP, KNEE, ANKLE].reduce((sum, left) => {
    const confidence = Math.max(joints[left]!.confidence, joints[left + 1]!.confidence);
    return sum + Math.min(confidence / SEEN_CONFIDENCE, 1) / 4;
  }, 0);
  return (
    bySizeAndPlace(sizeOf(landmarks, picture), hips.x / picture.width) *
    whole ** 2 *
    ramp(lowestOf(landmarks, picture), FLOOR.from, FLOOR.to)
  );
}

/** About the most that a sighting's prominence could prove to be, once it is read. */
export function promiseOf({ hips, crown }: Placement, { width, height }: Size): number {
  'worklet';
  const size = (LENGTH_PER_RADIUS * distance(hips, crown)) / Math.min(width, height);
  return bySizeAndPlace(size, hips.x / width);
}

/** Whether a body is too small and high up to be in the room: a poster or a screen. */
export function isOnTheWall(landmarks: Landmarks, picture: Size): boolean {
  'worklet';
  const aside = Math.abs(landmarks.hips.x / picture.width - 0.5);
  return (
    sizeOf(landmarks, picture) < WALL.maxSize &&
    lowestOf(landmarks, picture) < WALL.horizon + WALL.lowerAtTheSides * aside
  );
}
