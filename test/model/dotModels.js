// Stand-in models for a person drawn as one dot a joint. They find the dots in the input
// that they are really given, so a test goes through all the cropping and mapping.
import { rgbaPixels } from '../../dev/litert/rgbaPixels';
import { middleOf } from './keypoints';
import { HEIGHT, WIDTH } from './stances';

const LEFT_RIGHT_PAIRS = [1, 3, 5, 7, 9, 11, 13, 15].map((left) => [left, left + 1]);
const [NOSE, LEFT_SHOULDER, RIGHT_SHOULDER, HIPS, CROWN] = [0, 5, 6, 17, 18];
const LANDMARKS = [NOSE, ...LEFT_RIGHT_PAIRS.flat(), HIPS, CROWN];
const SIDE = 256;
const DOT_RADIUS = 4;
/** Like the real model, it places a joint that it can't see at the foot of the crop. */
const INVENTED = { x: 128, y: 240 };

const logit = (chance) => Math.log(chance / (1 - chance));

/** A dot's green marks it as one, and its red is its landmark's number. */
export function drawDots(points, width = WIDTH, height = HEIGHT) {
  const data = new Uint8Array(width * height * 4);
  const dots = [...points];
  if (points.length > 0) {
    const [hips, chest] = [middleOf(points, 'hip'), middleOf(points, 'shoulder')];
    dots.push(hips, { x: 2 * chest.x - hips.x, y: 2 * chest.y - hips.y });
  }
  dots.forEach((dot, index) => {
    const [x, y] = [Math.round(dot.x), Math.round(dot.y)];
    for (let row = y - DOT_RADIUS; row < Math.min(y + DOT_RADIUS, height); row++) {
      for (let column = x - DOT_RADIUS; column < x + DOT_RADIUS; column++) {
        data.set([LANDMARKS[index], 255], (row * width + column) * 4);
      }
    }
  });
  return rgbaPixels({ data, width, height });
}

/** The sampler graph's arithmetic, but it leaves colours alone: they name the dots. */
function sample([patch, terms], square) {
  const { floor, min, max } = Math;
  const along = (axis, across, down) => {
    const place = terms[axis] + across * terms[axis + 1] + down * terms[axis + 2];
    return floor(min(max(place, 0), terms[axis + 3])) * terms[axis + 4];
  };
  for (let at = 0, down = 0.5 / SIDE; down < 1; down += 1 / SIDE) {
    for (let across = 0.5 / SIDE; across < 1; across += 1 / SIDE, at += 3) {
      const pixel = along(0, across, down) + along(5, across, down) + terms[10];
      square[at] = patch[pixel * 4] / 255;
      square[at + 1] = patch[pixel * 4 + 1] / 255;
    }
  }
  return [square];
}

function findDots(input) {
  const sums = [];
  for (let at = 0; at < SIDE * SIDE; at++) {
    if (input[at * 3 + 1] > 0.99) {
      const sum = (sums[Math.round(input[at * 3] * 255)] ??= { x: 0, y: 0, count: 0 });
      sum.x += (at % SIDE) + 0.5;
      sum.y += Math.floor(at / SIDE) + 0.5;
      sum.count += 1;
    }
  }
  return sums.map(({ x, y, count }) => ({ x: x / count, y: y / count }));
}

function find(input, { score }) {
  const { [HIPS]: hips, [CROWN]: crown } = findDots(input);
  const offsets = new Float32Array(2254 * 12);
  const logits = new Float32Array(2254).fill(-9);
  if (hips && crown) {
    // An anchor in row 2, column 4 of the 7×7 grid.
    const anchor = { index: 28 * 28 * 2 + 14 * 14 * 2 + (2 * 7 + 4) * 6, x: 144, y: 80 };
    const fromAnchor = [hips, crown].flatMap(({ x, y }) => [
      (x * 224) / SIDE - anchor.x,
      (y * 224) / SIDE - anchor.y,
    ]);
    offsets.set(fromAnchor, anchor.index * 12 + 4);
    logits[anchor.index] = logit(score);
  }
  return [logits, offsets];
}

function placeLandmarks(input, script, [heatmap, presence, values]) {
  const dots = findDots(input);
  const looksFlipped = dots[LEFT_SHOULDER]?.x < dots[RIGHT_SHOULDER]?.x;
  if (looksFlipped !== script.swapsSides) {
    for (const [left, right] of LEFT_RIGHT_PAIRS) {
      [dots[left], dots[right]] = [dots[right], dots[left]];
    }
  }
  const heat = (looksFlipped && script.flippedHeat) || script.heat;
  presence[0] = dots[HIPS] && dots[CROWN] ? 1 : 0;
  heatmap.fill(-20);
  for (const landmark of LANDMARKS) {
    const misread = script.misread(landmark, looksFlipped);
    const dot = dots[landmark] ?? INVENTED;
    const [x, y] = [dot.x, dot.y + (misread?.lowerBy ?? 0)];
    const guessX = landmark < HIPS ? x + script.guessError : x;
    values.set([guessX, y, 0, logit(script.visibility), logit(0.99)], landmark * 5);
    for (let row = Math.floor(y / 4) - 2; row <= y / 4 + 3; row++) {
      for (let column = Math.floor(x / 4) - 2; column <= x / 4 + 3; column++) {
        const fade = Math.exp(-(Math.hypot(column - x / 4, row - y / 4) ** 4) / 12);
        heatmap[(row * 64 + column) * 19 + landmark] = logit(
          (misread?.heat ?? heat) * fade,
        );
      }
    }
  }
  return [heatmap, presence, values];
}

/** Change `script` between frames to make them err. `runs` lists each model run. */
export function createDotModels() {
  const script = {
    score: 0.9,
    heat: 0.8,
    visibility: 0.9,
    guessError: 0,
    swapsSides: false,
    /** May give one landmark a `heat` of its own, and lower it by `lowerBy` in the crop. */
    misread: () => null,
  };
  const reusedOutputs = [64 * 64 * 19, 1, 95].map((length) => new Float32Array(length));
  const square = new Float32Array(SIDE * SIDE * 3);
  const runs = [];
  return {
    script,
    runs,
    sampler: (inputs) => sample(inputs, square),
    softSampler: (inputs) => sample(inputs, square),
    finder([input]) {
      runs.push({ model: 'finder', input });
      return find(input, script);
    },
    landmarks([input]) {
      runs.push({ model: 'landmarks', input });
      return placeLandmarks(input, script, reusedOutputs);
    },
  };
}
