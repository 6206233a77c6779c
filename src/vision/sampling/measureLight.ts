import type { Patch } from './cutPatch';

const PROBES_A_SIDE = 12;
/** Noise clumps, so next-door pixels would hide some of it. */
const PROBE_GAP = 2;

export interface Light {
  /** The level of the brightest part, a lone glint aside, from 0 to 255. */
  highlight: number;
  /** How many levels nearby pixels differ by, where no edge lies between them. */
  grain: number;
}

/** Green lies between the other two colours in either channel order. */
export function measureLight(patch: Patch): Light {
  'worklet';
  const { bytes, columns, rows, corner, strideX, strideY } = patch;
  const levels = new Uint8Array(PROBES_A_SIDE ** 2);
  const changes = new Uint8Array(levels.length);
  for (let probe = 0; probe < levels.length; probe++) {
    const across = ((probe % PROBES_A_SIDE) + 0.5) / PROBES_A_SIDE;
    const x = Math.ceil(across * columns);
    const y = Math.ceil(((probe + 0.5) / levels.length) * rows);
    const green = (corner + x * strideX + y * strideY) * 4 + 1;
    levels[probe] = Math.max(bytes[green - 1]!, bytes[green]!, bytes[green + 1]!);
    changes[probe] = Math.abs(bytes[green]! - bytes[green + PROBE_GAP * strideX * 4]!);
  }
  const calmerHalf = changes.sort().subarray(0, changes.length / 2);
  return {
    highlight: levels.sort()[levels.length - 2]!,
    grain: calmerHalf.reduce((sum, change) => sum + change) / calmerHalf.length,
  };
}
