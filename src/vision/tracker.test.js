import { startCamera } from '../../test/model/dotCamera';
import {
  isEmpty,
  seenNames,
  shifted,
  turned,
  worstError,
  worstLimbError,
} from '../../test/model/keypoints';
import { LEFT_ARM_RAISED, MOUNTAIN, WARRIOR_2 } from '../../test/model/stances';
import { KEYPOINT_NAMES } from './poseFrame';

/** A crop's pixel covers about two of the picture's. */
const EXACT_PX = 2;
const RATES = [30, 10, 4];

describe('reading a body', () => {
  test('an empty room gives all 17 keypoints, with no confidence', () => {
    const frame = startCamera().showFor(1, []).at(-1);
    expect(frame).toMatchObject({ timestampMs: 900, width: 640, height: 480 });
    expect(frame.keypoints.map(({ name }) => name)).toEqual(KEYPOINT_NAMES);
    expect(isEmpty(frame)).toBe(true);
  });

  test.each([
    [0, 640, 480],
    [0, 600, 800],
    [40, 900, 500],
    [90, 640, 480],
    [180, 600, 800],
    [-110, 640, 480],
  ])('a body turned %i° in a %i×%i picture keeps its shape', (degrees, width, height) => {
    const camera = startCamera();
    const body = turned(LEFT_ARM_RAISED, (degrees * Math.PI) / 180);
    const found = camera.show(body, width, height);
    const followed = camera.show(body, width, height);
    expect(worstError(found, body)).toBeLessThan(EXACT_PX);
    expect(worstError(followed, body)).toBeLessThan(EXACT_PX);
  });

  test("the heatmap corrects the model's first guess", () => {
    const camera = startCamera();
    camera.script.guessError = 10;
    expect(worstError(camera.show(MOUNTAIN), MOUNTAIN)).toBeLessThan(EXACT_PX);
  });

  test('a joint that leaves the picture loses its confidence at once', () => {
    const camera = startCamera();
    camera.showFor(1, MOUNTAIN);
    const frame = camera.show(shifted(MOUNTAIN, 0, 65));
    expect(frame.keypoints.slice(-2).map(({ confidence }) => confidence)).toEqual([0, 0]);
    expect(seenNames(frame)).toEqual(KEYPOINT_NAMES.slice(0, -2));
  });

  test('an earlier frame survives the next model run', () => {
    const camera = startCamera();
    const first = camera.show(MOUNTAIN);
    camera.show(WARRIOR_2);
    expect(worstError(first, MOUNTAIN)).toBeLessThan(EXACT_PX);
  });

  test('a model with the wrong outputs is an error, and the next frame is unharmed', () => {
    const camera = startCamera();
    camera.show(MOUNTAIN);
    jest.spyOn(camera.models, 'landmarks').mockReturnValueOnce([new Float32Array(51)]);
    expect(() => camera.show(MOUNTAIN)).toThrow('no output of 95 numbers');
    expect(worstError(camera.show(MOUNTAIN), MOUNTAIN)).toBeLessThan(EXACT_PX);
  });
});

describe('following', () => {
  test('someone crossing the room is read once a frame, and the middle once more', () => {
    const camera = startCamera();
    for (let step = -10; step < 10; step++) {
      const body = shifted(MOUNTAIN, step * 20, 0);
      expect(worstError(camera.show(body), body)).toBeLessThan(EXACT_PX);
    }
    expect(camera.runsOf('landmarks')).toBe(20 + 1);
  });

  test('the skeleton goes with the person, and comes back with them', () => {
    const camera = startCamera();
    camera.showFor(1, MOUNTAIN);
    expect(isEmpty(camera.show([]))).toBe(true);
    expect(seenNames(camera.showFor(0.3, MOUNTAIN).at(-1))).toEqual(KEYPOINT_NAMES);
  });

  test('turning the phone loses no frame', () => {
    const camera = startCamera();
    camera.showFor(1, MOUNTAIN);
    const body = shifted(MOUNTAIN, -200, 380);
    expect(worstError(camera.show(body, 480, 900), body)).toBeLessThan(EXACT_PX);
  });

  test('furniture that both models are sure of is never shown', () => {
    const camera = startCamera();
    Object.assign(camera.script, { score: 0.95, heat: 0.42 });
    expect(camera.showFor(5, MOUNTAIN).every(isEmpty)).toBe(true);
  });

  test('furniture where the person was is not shown, and the search resumes', () => {
    const camera = startCamera();
    camera.showFor(1, MOUNTAIN);
    Object.assign(camera.script, { score: 0.1, heat: 0.42 });
    expect(camera.showFor(6, MOUNTAIN).every(isEmpty)).toBe(true);
    const landmarkRuns = camera.runsOf('landmarks');
    camera.showFor(1, MOUNTAIN);
    expect(camera.runsOf('landmarks')).toBe(landmarkRuns);
  });
});

describe('looking round for someone else', () => {
  test.each([
    ['in the middle', 0, false, 7],
    ['in the middle', 0, true, 2],
    ['at the side', 230, false, 50],
    ['at the side', 230, true, 20],
  ])(
    'a user %s (%i px), steady hold %s: %i searches in 20 s',
    (_, dx, steadyHold, searches) => {
      const camera = startCamera(5);
      const body = shifted(MOUNTAIN, dx, 0);
      camera.show(body);
      camera.settings.steadyHold = steadyHold;
      expect(camera.showFor(20, body).some(isEmpty)).toBe(false);
      expect([camera.runsOf('finder'), camera.runsOf('landmarks')]).toEqual([
        1 + searches,
        101,
      ]);
    },
  );
});

describe('second looks', () => {
  test('a body that is clear only as a mirror image is found, with left still left', () => {
    const camera = startCamera();
    Object.assign(camera.script, { heat: 0.35, flippedHeat: 0.8 });
    const frame = camera.showFor(0.6, LEFT_ARM_RAISED).at(-1);
    expect(worstError(frame, LEFT_ARM_RAISED)).toBeLessThan(EXACT_PX);

    const landmarkRuns = camera.runsOf('landmarks');
    expect(camera.showFor(2, LEFT_ARM_RAISED)).toHaveLength(
      camera.runsOf('landmarks') - landmarkRuns,
    );
  });

  test('a bystander cannot take the track from someone who is hard to read', () => {
    const bystander = startCamera();
    const finder = jest.spyOn(bystander.models, 'finder');
    bystander.show(shifted(MOUNTAIN, 220, 0));

    const camera = startCamera();
    const body = shifted(MOUNTAIN, -150, 0);
    camera.show(body);
    camera.script.heat = 0.55;
    camera.models.finder = jest.fn(() => finder.mock.results[0].value);
    expect(worstError(camera.showFor(1, body).at(-1), body)).toBeLessThan(EXACT_PX);
    expect(camera.models.finder).toHaveBeenCalled();
  });

  test('a body that stays hard to read is shown throughout, and retried every 2 s', () => {
    const camera = startCamera();
    camera.script.heat = 0.55;
    camera.showFor(1, MOUNTAIN);
    const finderRuns = camera.runsOf('finder');
    expect(camera.showFor(10, MOUNTAIN).some(isEmpty)).toBe(false);
    expect(camera.runsOf('finder') - finderRuns).toBe(5);
  });
});

describe.each(RATES)('smoothing at %i fps', (fps) => {
  test('a tremor is damped', () => {
    const camera = startCamera(fps);
    const noseXs = Array.from({ length: 3 * fps }, (_, count) => {
      const frame = camera.show(shifted(MOUNTAIN, (count % 2) * 4, 0));
      return frame.keypoints[0].x * frame.width;
    });
    expect(Math.abs(noseXs.at(-1) - noseXs.at(-2))).toBeLessThan(2);
  });

  test('confidence fades by the clock', () => {
    const camera = startCamera(fps);
    camera.showFor(1, MOUNTAIN);
    camera.script.visibility = 0.6;
    expect(camera.showFor(0.5, MOUNTAIN).at(-1).keypoints[0].confidence).toBeCloseTo(
      0.657,
    );
  });

  test('two frames of swapped sides leave no trace', () => {
    const camera = startCamera(fps);
    camera.showFor(1, WARRIOR_2);
    camera.script.swapsSides = true;
    camera.show(WARRIOR_2);
    camera.show(WARRIOR_2);
    camera.script.swapsSides = false;
    expect(worstLimbError(camera.show(WARRIOR_2), WARRIOR_2)).toBeLessThan(EXACT_PX);
  });

  test('300 ms on another body leave no trace', () => {
    const camera = startCamera(fps);
    camera.showFor(1, WARRIOR_2);
    camera.showFor(0.3, shifted(MOUNTAIN, 100, -30));
    expect(worstLimbError(camera.show(WARRIOR_2), WARRIOR_2)).toBeLessThan(EXACT_PX);
  });
});
