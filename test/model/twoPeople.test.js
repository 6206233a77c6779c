// The real models and the real engine, in a room with a second mannequin.
import { blend, poseBody, standingBody } from '../../dev/body';
import { startTracking } from '../../dev/litert/startTracking';
import { figureSvg } from '../../dev/mannequin';
import { startRun } from '../../scripts/accuracy/replay';
import { loadPoseModels } from '../../scripts/media/loadPoseModels';
import { findPose } from '../../src/poses/library';
import { ramp } from '../../src/vision/numbers';
import { SEEN_CONFIDENCE } from '../../src/vision/poseFrame';
import { isEmpty, middleOf, shifted, turned } from './keypoints';
import { photograph } from './photograph';
import { HEIGHT, WIDTH } from './stances';

const FPS = 8;
const SIZE = { width: WIDTH, height: HEIGHT };
const STANDING = standingBody(SIZE);
const WARRIOR = poseBody(findPose('warrior-2-left'), SIZE);
/** A forearm's length. A limb taken from the other mannequin is further out. */
const TOLERANCE_PX = 45;

/** A body scaled, with its hips at `x` and its lowest joint at `y`. */
function placed(points, x, y = 430, scale = 0.9) {
  const scaled = turned(points, 0, scale);
  const lowest = Math.max(...scaled.map((point) => point.y));
  return shifted(scaled, x - middleOf(points, 'hip').x, y - lowest);
}

const USER = placed(WARRIOR, 320);
const POSTER = placed(STANDING, 540, 200, 0.5);

/** Nearer the phone than the user, and so larger. */
const passerBy = (sec, [fromSec, toSec], [fromX, toX]) =>
  placed(STANDING, fromX + (toX - fromX) * ramp(sec, fromSec, toSec), 460, 1.15);

let models;
beforeAll(async () => {
  models = await loadPoseModels();
});

/** Coaches a pose through a scene: `sceneAt(sec)` gives `{user, other, outfit}`. */
async function coach(poseId, seconds, sceneAt) {
  const track = startTracking(models);
  const { ask, see, run } = startRun(findPose(poseId));
  const shots = [];
  for (let sec = 0; sec <= seconds; sec += 1 / FPS) {
    const { user = [], other, outfit = 'blue' } = sceneAt(sec);
    const pixels = await photograph(user, other && figureSvg(other, outfit));
    const frame = await track(pixels, sec * 1000, ask(sec * 1000) === 'trackSteadyHold');
    see(frame);
    shots.push({ sec, user, frame });
  }
  const heldAt = (sec) => run.moments[sec * FPS].heldMs / 1000;
  const secondsOf = (test) => (fromSec) =>
    shots.filter((shot) => shot.sec >= fromSec && test(shot)).map(({ sec }) => sec);
  return {
    countedFrom: (sec) => heldAt(seconds) - heldAt(sec),
    cues: run.lines.filter(({ kind }) => kind === 'correction' || kind === 'tip'),
    offUserFrom: secondsOf((shot) => !isOnUser(shot)),
    anyoneFrom: secondsOf(({ frame }) => !isEmpty(frame)),
  };
}

function isOnUser({ frame, user }) {
  const isNearUser = ({ x, y, confidence }) =>
    confidence < SEEN_CONFIDENCE ||
    user.some(
      (point) => Math.hypot(x * WIDTH - point.x, y * HEIGHT - point.y) < TOLERANCE_PX,
    );
  return !isEmpty(frame) && frame.keypoints.every(isNearUser);
}

describe('whoever was seen first, the user is followed within 3 s', () => {
  test.each([
    ['a poster', POSTER],
    ['someone at the side', placed(STANDING, 70)],
    ['someone nearer and larger', placed(STANDING, 560, 470, 1.25)],
    ['a reflection in the pose', placed(WARRIOR, 550, 380, 0.5)],
  ])('%s', async (_, other) => {
    const film = await coach('warrior-2-left', 8, (sec) => ({
      other,
      user: sec < 4 ? [] : USER,
    }));
    expect(film.offUserFrom(7)).toEqual([]);
    expect(film.countedFrom(7)).toBeCloseTo(1);
  });

  test('a television that has been holding the pose', async () => {
    const other = placed(WARRIOR, 520, 390, 0.6);
    const film = await coach('warrior-2-left', 10, (sec) => ({
      other,
      user: sec < 6 ? [] : placed(STANDING, 240),
    }));
    expect(film.countedFrom(0)).toBeGreaterThan(4);
    expect(film.offUserFrom(9)).toEqual([]);
    expect(film.countedFrom(9)).toBe(0);
  });
});

test.each([
  ['a poster', POSTER],
  ['a television on the wall', placed(WARRIOR, 330, 220, 0.55)],
])('%s in an empty room is nobody', async (_, other) => {
  expect((await coach('warrior-2-left', 2, () => ({ other }))).anyoneFrom(0)).toEqual([]);
});

test('an onlooker does not stand in for a user who has left', async () => {
  const other = placed(STANDING, 60);
  const film = await coach('warrior-2-left', 14, (sec) => ({
    other,
    user: sec < 8 ? USER : [],
  }));
  expect(film.anyoneFrom(8)).toEqual([]);
});

test.each([
  ['warrior-2-left', 'blue'],
  ['warrior-2-left', 'wine'],
  ['plank', 'blue'],
])(
  '%s goes on, uncorrected, after someone in %s crosses and stays',
  async (id, outfit) => {
    const user = placed(poseBody(findPose(id), SIZE), 300);
    const film = await coach(id, 10, (sec) => ({
      user,
      other: passerBy(sec, [3, 7], [-80, 580]),
      outfit,
    }));
    expect(film.cues).toEqual([]);
    expect(film.offUserFrom(8)).toEqual([]);
    expect(film.countedFrom(9)).toBeCloseTo(1);
  },
);

test.each(['blue', 'wine'])(
  'the track does not leave with someone in %s who crosses before the hold is steady',
  async (outfit) => {
    const user = placed(poseBody(findPose('downward-dog'), SIZE), 300);
    const film = await coach('downward-dog', 6, (sec) => ({
      user,
      other: passerBy(sec, [0.5, 3], [-80, 580]),
      outfit,
    }));
    expect(film.offUserFrom(4)).toEqual([]);
    expect(film.countedFrom(5)).toBeCloseTo(1);
  },
);

test('nobody is reported while someone stands in front of the user', async () => {
  const film = await coach('warrior-2-left', 7, (sec) =>
    sec < 4 ? { user: USER } : { other: placed(STANDING, 320, 460, 1.15) },
  );
  expect(film.anyoneFrom(4)).toEqual([]);
  expect(film.cues).toEqual([]);
});

test('300 ms of another body cost the hold no more than that', async () => {
  const film = await coach('warrior-2-left', 4, (sec) =>
    sec > 2 && sec < 2.3 ? { other: placed(STANDING, 360) } : { user: USER },
  );
  expect(film.cues).toEqual([]);
  expect(film.countedFrom(1)).toBeGreaterThan(2.6);
});

test('an off-centre user keeps their place when someone larger stops in the middle', async () => {
  const user = placed(WARRIOR, 190, 430, 0.85);
  const film = await coach('warrior-2-left', 13, (sec) => ({
    user,
    other: passerBy(sec, [7, 9], [720, 400]),
  }));
  expect(film.offUserFrom(1)).toEqual([]);
});

test('a user alone is followed along the mat, far from where they held', async () => {
  const film = await coach('mountain', 8, (sec) => ({
    user: placed(STANDING, 90 + 470 * ramp(sec, 5, 7)),
  }));
  expect(film.offUserFrom(0.5)).toEqual([]);
});

test("a user is followed down into Child's Pose under a poster", async () => {
  const [kneeling, child] = ['cat-cow', 'child'].map((id) =>
    poseBody(findPose(id), SIZE),
  );
  const film = await coach('child', 7, (sec) => ({
    user: blend(kneeling, child, ramp(sec, 1, 3)),
    other: placed(STANDING, 320, 200, 0.5),
  }));
  expect(film.offUserFrom(4)).toEqual([]);
  expect(film.countedFrom(4)).toBeCloseTo(3);
});
