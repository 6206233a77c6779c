export const WIDTH = 640;
export const HEIGHT = 480;

/** The 17 keypoints of someone facing the camera: their left is on the picture's right. */
function stance([x, y], limbs) {
  const face = [
    [x, y + 4],
    [x + 8, y - 2],
    [x - 8, y - 2],
    [x + 18, y],
    [x - 18, y],
  ];
  const { shoulders, elbows, wrists, hips, knees, ankles } = limbs;
  const pairs = [shoulders, elbows, wrists, hips, knees, ankles].flatMap((pair) => [
    pair.slice(0, 2),
    pair.slice(2),
  ]);
  return [...face, ...pairs].map((point) => ({ x: point[0], y: point[1] }));
}

// Each row is left x, left y, right x, right y, in pixels.
const standing = {
  shoulders: [354, 145, 286, 145],
  elbows: [368, 203, 272, 203],
  wrists: [376, 256, 264, 256],
  hips: [339, 252, 301, 252],
  knees: [339, 340, 301, 340],
  ankles: [338, 425, 302, 425],
};

export const MOUNTAIN = stance([320, 102], standing);

export const LEFT_ARM_RAISED = stance([320, 102], {
  ...standing,
  elbows: [388, 98, 272, 203],
  wrists: [410, 50, 264, 256],
});

export const TREE = stance([320, 102], {
  ...standing,
  elbows: [376, 92, 264, 92],
  wrists: [342, 50, 298, 50],
  knees: [408, 305, 308, 340],
  ankles: [330, 318, 314, 425],
});

export const WARRIOR_2 = stance([320, 142], {
  shoulders: [354, 185, 286, 185],
  elbows: [414, 185, 226, 185],
  wrists: [468, 185, 172, 185],
  hips: [339, 292, 301, 292],
  knees: [416, 338, 243, 360],
  ankles: [420, 425, 187, 425],
});
