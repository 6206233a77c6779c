import { fitPicture, placeOnPicture } from './fitPicture';

const TALL = { width: 300, height: 800 };
const WIDE = { width: 900, height: 300 };

test.each([
  [TALL, 4 / 3, { width: 300, height: 225 }],
  [TALL, 3 / 4, { width: 300, height: 400 }],
  [WIDE, 4 / 3, { width: 400, height: 300 }],
  [WIDE, 3 / 4, { width: 225, height: 300 }],
])(
  'a %j view shows the whole of a frame of aspect %d',
  (view, aspect, { width, height }) => {
    const picture = fitPicture(view, aspect);

    expect(picture).toEqual({ width, height });
    expect(placeOnPicture({ x: 0, y: 0 }, picture, false)).toEqual({ x: 0, y: 0 });
    expect(placeOnPicture({ x: 1, y: 1 }, picture, false)).toEqual({
      x: width,
      y: height,
    });
    expect(placeOnPicture({ x: 0.25, y: 0.5 }, picture, true)).toEqual({
      x: 0.75 * width,
      y: height / 2,
    });
  },
);

test.each([TALL, WIDE])(
  'a square in the frame is drawn as a square in a %j view',
  (view) => {
    const corner = placeOnPicture(
      { x: 120 / 640, y: 120 / 480 },
      fitPicture(view, 640 / 480),
      false,
    );

    expect(corner.x).toBeCloseTo(corner.y);
  },
);
