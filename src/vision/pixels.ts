import type { Point } from './poseFrame';

export interface Size {
  width: number;
  height: number;
}

/** An upright picture with four bytes a pixel. Its rows may be padded by whole pixels. */
export interface Pixels extends Size {
  data: Uint8Array;
  bytesPerRow: number;
  order: 'rgba' | 'bgra';
  /** True when the picture is as a mirror shows it. Sampling undoes that. */
  mirrored: boolean;
}

export function isInside({ width, height }: Size, { x, y }: Point): boolean {
  'worklet';
  return x >= 0 && x <= width && y >= 0 && y <= height;
}
