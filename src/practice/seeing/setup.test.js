import { standingBody } from '../../../dev/body';
import {
  frameOf,
  hiding,
  inPose,
  judge,
  nobody,
  seek,
  setUpPractice,
  standing,
} from '../../../test/practise';
import { cueFor, otherBad, POSE } from '../../../test/warriorFrames';
import { POSES } from '../../poses/library';
import { LINES } from '../lines';

const PORTRAIT = { width: 480, height: 640 };
const LANDSCAPE = { width: 640, height: 480 };

const moved = (frame, move) => ({
  ...frame,
  keypoints: frame.keypoints.map((point) => ({ ...point, ...move(point) })),
});

const rolled = (frame, deg) =>
  moved(frame, ({ x, y }) => {
    const [cos, sin] = [Math.cos, Math.sin].map((of) => of((deg * Math.PI) / 180));
    const [across, down] = [(x - 0.5) * frame.width, (y - 0.5) * frame.height];
    return {
      x: 0.5 + (across * cos - down * sin) / frame.width,
      y: 0.5 + (across * sin + down * cos) / frame.height,
    };
  });

function tilt(run, degrees) {
  run.after(0, { type: 'tilted', tilt: { leanDeg: 0, rollDeg: 0, ...degrees } });
  return run;
}

test.each([3000, 6000])(
  'the mat is placed first, and heard out for %i ms before "Ready"',
  (ms) => {
    const run = setUpPractice(['mountain'], { lineMs: () => ms });
    expect(run.display().setupHint).toBe(LINES.mat.text);
    run.show(nobody, 1000);
    run.show(standing, ms);

    expect(run.lines).toMatchObject([{ id: 'mat', cutOff: false }, { id: 'ready' }]);
  },
);

test.each([
  [['mountain', 'downward-dog'], PORTRAIT, true],
  [['mountain', 'downward-dog'], LANDSCAPE, false],
  [['mountain'], PORTRAIT, false],
])('%j in a %j frame suggests landscape: %s', (poseIds, size, suggested) => {
  const run = setUpPractice(poseIds);
  run.show(hiding(frameOf(standingBody, size), /ankle|knee/), 12_000);

  expect(run.display().setupHint.includes(LINES.landscape.text)).toBe(suggested);
  const heardOut = run.lines.filter(({ cutOff }) => !cutOff).map(({ id }) => id);
  expect(heardOut.includes('landscape')).toBe(suggested);
  expect(heardOut).toContain('mat');
});

describe('a later pose that would reach out of the picture', () => {
  const close = moved(standing, ({ x, y }) => ({
    x: 0.5 + (x - 0.5) * 1.25,
    y: 0.9 + (y - 0.9) * 1.25,
  }));
  const toOneSide = moved(standing, ({ x }) => ({ x: x + 0.35 }));

  test.each([
    ['upward-salute', "Move further back, or Upward Salute won't fit", close],
    ['plank', "Move to the middle, or Plank won't fit", toOneSide],
  ])('%s brings "%s", and then "Ready" all the same', (poseId, warning, frame) => {
    const run = setUpPractice(['mountain', poseId]);
    run.show(frame, 5000);

    expect(run.lines.slice(0, 2)).toMatchObject([
      { text: warning, cutOff: false },
      { id: 'ready' },
    ]);
  });

  test('is not mentioned when there is room', () => {
    const run = setUpPractice(['mountain', 'upward-salute', 'plank', 'warrior-3-left']);
    run.show(standing, 1100);

    expect(run.heard()).toEqual(['Ready']);
  });
});

test.each([
  ['the feet', 30, true, hiding(standing, /ankle/)],
  ['everything', 30, true, nobody],
  ['the feet', 10, false, hiding(standing, /ankle/)],
  ['the hands', 30, false, hiding(inPose(POSE), /wrist|elbow/)],
  ['nothing', 30, false, standing],
])(
  'missing %s at a lean of %s° is put down to the phone: %s',
  (_name, leanDeg, isBlamed, frame) => {
    const run = tilt(setUpPractice([POSE]), { leanDeg });
    run.show(frame, 12_000);

    expect(run.heard().includes(LINES.upright.text)).toBe(isBlamed);
  },
);

describe('a rolled phone', () => {
  test.each([-25, 25])(
    'by %s° is told to be level, with no correction and no hold',
    (deg) => {
      const frame = rolled(inPose(POSE), deg);
      expect(judge(POSE, frame).correction).not.toBeNull();
      const run = tilt(seek([POSE]), { rollDeg: Math.abs(deg) });
      run.show(frame, 20_000);

      expect(new Set(run.heard())).toEqual(new Set([LINES.level.text]));
      expect(run.heldMs()).toBe(0);
    },
  );

  test('is named before the count-in, without blocking "Ready"', () => {
    const run = tilt(setUpPractice([POSE]), { rollDeg: 10 });
    run.show(rolled(standing, 10), 2800);

    expect(run.lines).toMatchObject([{ id: 'level', cutOff: false }, { id: 'ready' }]);
  });

  test('is not blamed for a bent knee', () => {
    const run = tilt(seek([POSE]), { rollDeg: 5 });
    run.show(rolled(otherBad, 5), 3000);

    expect(run.heard()).toEqual([cueFor(otherBad).text]);
  });

  test('by 10° earns good form no correction and no tip in any pose', () => {
    const cues = POSES.flatMap(({ id }) =>
      [-10, 10].flatMap((deg) => {
        const run = tilt(seek([id]), { rollDeg: 10 });
        run.show(rolled(inPose(id), deg), 7000, 4);
        return run.lines.filter(({ kind }) => kind === 'correction' || kind === 'tip');
      }),
    );
    expect(cues).toEqual([]);
  });
});
