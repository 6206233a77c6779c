import { distance } from '../src/vision/geometry';
import { KEYPOINT_INDEX, type KeypointName, type Point } from '../src/vision/poseFrame';

const ROOM = { wall: '#bcae9f', skirting: '#cbbfb2', floor: '#9c8b79', mat: '#b3a48f' };
/** The far limbs are a little darker than the near ones. */
const OUTFITS = {
  wine: {
    near: { skin: '#a86f50', top: '#6b4046', trousers: '#3b3a45' },
    far: { skin: '#9e6749', top: '#61393f', trousers: '#34333d' },
  },
  blue: {
    near: { skin: '#a86f50', top: '#3f7fae', trousers: '#55503c' },
    far: { skin: '#9e6749', top: '#3974a0', trousers: '#4c4735' },
  },
};
const FACE = { hair: '#35261f', eye: '#2b201b', white: '#f1e8df', lips: '#743a32' };
/** Where the wall meets the floor, as a share of the height. */
const HORIZON = 0.74;

type Colours = typeof OUTFITS.wine.near;
type Side = 'left' | 'right';
type Joints = (name: KeypointName) => Point;

const between = (a: Point, b: Point, share = 0.5) => ({
  x: a.x + (b.x - a.x) * share,
  y: a.y + (b.y - a.y) * share,
});
const centreOf = (at: Joints, part: 'ear' | 'shoulder' | 'hip') =>
  between(at(`left_${part}`), at(`right_${part}`));

const disc = ({ x, y }: Point, radius: number) =>
  `<circle cx="${x}" cy="${y}" r="${radius}"/>`;
const polygon = (corners: Point[]) =>
  `<polygon points="${corners.map(({ x, y }) => `${x},${y}`).join(' ')}"/>`;
const paint = (colour: string, ...shapes: string[]) =>
  `<g fill="${colour}">${shapes.join('')}</g>`;

/** A rounded shape that tapers from one joint to the next. */
function taper(from: Point, fromRadius: number, to: Point, toRadius: number) {
  const along = Math.atan2(to.y - from.y, to.x - from.x);
  const beside = ({ x, y }: Point, offset: number) => ({
    x: x - Math.sin(along) * offset,
    y: y + Math.cos(along) * offset,
  });
  const outline = polygon([
    beside(from, fromRadius),
    beside(to, toRadius),
    beside(to, -toRadius),
    beside(from, -fromRadius),
  ]);
  return disc(from, fromRadius) + outline + disc(to, toRadius);
}

function headPose(at: Joints, trunk: number) {
  const [centre, chest] = [centreOf(at, 'ear'), centreOf(at, 'shoulder')];
  const nose = at('nose');
  const size = 0.23 * trunk;
  const tilt = Math.atan2(centre.x - chest.x, chest.y - centre.y);
  const across =
    (nose.x - centre.x) * Math.cos(tilt) + (nose.y - centre.y) * Math.sin(tilt);
  return { centre, size, tilt, gaze: Math.max(-0.72, Math.min(0.72, across / size)) };
}

/** Feet point the way that a side-on figure looks, and otherwise a little outwards. */
function toesOf(at: Joints, side: Side, trunk: number): Point {
  const [knee, ankle] = [at(`${side}_knee`), at(`${side}_ankle`)];
  const outwards = side === 'left' ? 1 : -1;
  const { gaze } = headPose(at, trunk);
  const isSideOn = distance(at('left_hip'), at('right_hip')) < 0.15 * trunk;
  const across = isSideOn ? 0.24 * Math.sign(gaze) : 0.13 * outwards;
  const shin = Math.atan2(ankle.y - knee.y, ankle.x - knee.x);
  return {
    x: ankle.x + (0.11 * Math.cos(shin) + across * Math.sin(shin)) * trunk,
    y: ankle.y + (0.11 * Math.sin(shin) - across * Math.cos(shin)) * trunk,
  };
}

function leg(at: Joints, side: Side, trunk: number, colours: Colours) {
  const [hip, knee, ankle] = [at(`${side}_hip`), at(`${side}_knee`), at(`${side}_ankle`)];
  return (
    paint(
      colours.skin,
      taper(knee, 0.09 * trunk, ankle, 0.055 * trunk),
      taper(
        between(knee, ankle, 1.08),
        0.07 * trunk,
        toesOf(at, side, trunk),
        0.04 * trunk,
      ),
    ) +
    paint(
      colours.trousers,
      taper(hip, 0.17 * trunk, knee, 0.11 * trunk),
      taper(knee, 0.11 * trunk, between(knee, ankle, 0.84), 0.07 * trunk),
    )
  );
}

function arm(at: Joints, side: Side, trunk: number, colours: Colours) {
  const shoulder = at(`${side}_shoulder`);
  const [elbow, wrist] = [at(`${side}_elbow`), at(`${side}_wrist`)];
  const [palm, fingers] = [between(elbow, wrist, 1.16), between(elbow, wrist, 1.4)];
  return (
    paint(
      colours.skin,
      taper(elbow, 0.06 * trunk, wrist, 0.046 * trunk),
      taper(wrist, 0.046 * trunk, palm, 0.06 * trunk),
      taper(palm, 0.06 * trunk, fingers, 0.03 * trunk),
    ) +
    paint(
      colours.top,
      taper(shoulder, 0.11 * trunk, elbow, 0.08 * trunk),
      taper(elbow, 0.08 * trunk, between(elbow, wrist, 0.8), 0.06 * trunk),
    )
  );
}

function torso(at: Joints, trunk: number, colours: Colours) {
  const [chest, pelvis] = [centreOf(at, 'shoulder'), centreOf(at, 'hip')];
  const waist = (side: Side) => between(at(`${side}_shoulder`), at(`${side}_hip`), 0.8);
  const flank = (side: Side) =>
    taper(
      between(chest, at(`${side}_shoulder`), 0.7),
      0.11 * trunk,
      waist(side),
      0.11 * trunk,
    );
  const [left, right] = [at('left_shoulder'), at('right_shoulder')];
  return (
    paint(
      colours.trousers,
      taper(at('left_hip'), 0.18 * trunk, at('right_hip'), 0.18 * trunk),
    ) +
    paint(
      colours.top,
      taper(
        between(chest, pelvis, 0.16),
        0.2 * trunk,
        between(chest, pelvis, 0.73),
        0.18 * trunk,
      ),
      taper(left, 0.11 * trunk, right, 0.11 * trunk),
      taper(waist('left'), 0.11 * trunk, waist('right'), 0.11 * trunk),
      flank('left'),
      flank('right'),
    ) +
    paint(
      colours.skin,
      taper(
        between(chest, centreOf(at, 'ear'), 0.2),
        0.095 * trunk,
        centreOf(at, 'ear'),
        0.08 * trunk,
      ),
    )
  );
}

/** Drawn upright in units of its own half height, with the face slid towards the nose. */
function head(at: Joints, trunk: number, { skin }: Colours) {
  const { centre, size, tilt, gaze } = headPose(at, trunk);
  const eye = (x: number) =>
    `<ellipse cx="${x}" cy="-.06" rx=".16" ry=".085" fill="${FACE.white}"/>
    <circle cx="${x}" cy="-.06" r=".085" fill="${FACE.eye}"/>
    <path d="M${x - 0.18} -.24q.18 -.12 .36 0" stroke="${FACE.hair}"/>`;

  return `<g transform="translate(${centre.x} ${centre.y}) rotate(${(tilt * 180) / Math.PI}) scale(${size})">
    <clipPath id="face"><ellipse rx=".8" ry="1"/></clipPath>
    <ellipse cx="${-gaze * 0.2}" cy="-.2" rx=".9" ry=".92" fill="${FACE.hair}"/>
    <ellipse rx=".8" ry="1" fill="${skin}"/>
    <circle cx="${gaze * 1.1}" cy=".2" r=".14" fill="${skin}"/>
    <g clip-path="url(#face)">
      <g transform="translate(${gaze})" fill="none" stroke-width=".07" stroke-linecap="round">
        <path d="M-2 -1.1H2V.7L1 .2Q.7 -.5 0 -.6Q-.7 -.5 -1 .2L-2 .7Z" fill="${FACE.hair}"/>
        ${eye(-0.33)}${eye(0.33)}
        <path d="M-.12 .28q.12 .1 .24 0" stroke="${FACE.lips}" opacity=".6"/>
        <path d="M-.24 .55q.24 .14 .48 0" stroke="${FACE.lips}" stroke-width=".11"/>
      </g>
    </g>
  </g>`;
}

/** One figure alone, for drawing more people into a room. */
export function figureSvg(
  points: Point[],
  outfit: keyof typeof OUTFITS = 'wine',
): string {
  const { near, far } = OUTFITS[outfit];
  const at: Joints = (name) => points[KEYPOINT_INDEX[name]]!;
  const trunk = distance(centreOf(at, 'shoulder'), centreOf(at, 'hip'));
  return [
    leg(at, 'right', trunk, far),
    arm(at, 'right', trunk, far),
    leg(at, 'left', trunk, near),
    torso(at, trunk, near),
    head(at, trunk, near),
    arm(at, 'left', trunk, near),
  ].join('');
}

/**
 * A clothed figure in a plain room, lifelike enough for the real model to find.
 * `points` are the 17 keypoints in pixels. With none, the room is empty.
 */
export function mannequinSvg(points: Point[], width: number, height: number): string {
  const band = (top: number, colour: string) =>
    `<rect y="${top * height}" width="${width}" height="${height}" fill="${colour}"/>`;
  const mat = polygon([
    { x: 0.14 * width, y: 0.86 * height },
    { x: 0.86 * width, y: 0.86 * height },
    { x: 0.92 * width, y: 0.96 * height },
    { x: 0.08 * width, y: 0.96 * height },
  ]);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">
    ${band(0, ROOM.wall)}${band(HORIZON - 0.025, ROOM.skirting)}${band(HORIZON, ROOM.floor)}
    ${paint(ROOM.mat, mat)}${points.length > 0 ? figureSvg(points) : ''}
  </svg>`;
}
