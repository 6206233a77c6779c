export const poseCount = (count: number): string =>
  `${count} ${count === 1 ? 'pose' : 'poses'}`;
