import type { TIME_STAMP } from './makeFilm';

export interface Glance {
  /** Where the looping clip had got to. */
  clipSec: number;
  cue: string;
  countingIn: boolean;
  secondsLeft: number;
  /** The skeleton's bounds, as shares of the picture. */
  skeleton: { left: number; right: number; top: number; bottom: number } | null;
}

/** Runs in the page, so it can use only its argument. Null once the camera has gone. */
export function glance({ bits, cellPx, ticksPerSec }: typeof TIME_STAMP): Glance | null {
  const video = document.querySelector('video');
  if (!video) {
    return null;
  }
  const corner = new OffscreenCanvas(bits * cellPx, cellPx).getContext('2d')!;
  corner.drawImage(video, 0, 0);
  const { data } = corner.getImageData(0, cellPx / 2, bits * cellPx, 1);
  let ticks = 0;
  for (let bit = 0; bit < bits; bit++) {
    ticks += data[4 * cellPx * (bit + 0.5)]! > 127 ? 2 ** bit : 0;
  }

  const overlay = document.querySelector('[data-testid=skeleton]');
  const picture = overlay?.getBoundingClientRect();
  const body = overlay?.querySelector('path')?.getBoundingClientRect();
  return {
    clipSec: ticks / ticksPerSec,
    cue: document.querySelector('[data-testid=cue]')?.textContent ?? '',
    countingIn: document.querySelector('[data-testid=count-in]') !== null,
    secondsLeft: parseInt(document.querySelector('[role=timer]')?.ariaLabel ?? '', 10),
    skeleton:
      picture && body
        ? {
            left: (body.left - picture.left) / picture.width,
            right: (body.right - picture.left) / picture.width,
            top: (body.top - picture.top) / picture.height,
            bottom: (body.bottom - picture.top) / picture.height,
          }
        : null,
  };
}
