import { percent, type Share } from './counting';

/** What the samples reach, less a little for differences between processors. */
const LIMITS = {
  accepted: { least: 0.955, most: 1 },
  worstPose: { least: 0.82, most: 1 },
  wronglyAccepted: { least: 0, most: 0.001 },
  emptySeen: { least: 0, most: 0 },
  inCredited: { least: 0.985, most: 1 },
  outCredited: { least: 0, most: 0.005 },
  faultCredited: { least: 0, most: 0.02 },
};
const MAX_FALL_IN_A_VARIATION = 0.03;

type FigureName = keyof typeof LIMITS;

/** A line for each figure outside its limit. One that wasn't measured can't fall short. */
export function shortfalls(
  figures: Record<FigureName, Share>,
  variations: Record<string, Share> = {},
): string[] {
  const least = (figures.accepted ?? 0) - MAX_FALL_IN_A_VARIATION;
  return [
    ...Object.entries(figures).map(([name, value]) => ({
      name,
      value,
      ...LIMITS[name as FigureName],
    })),
    ...Object.entries(variations).map(([name, value]) => ({
      name,
      value,
      least,
      most: 1,
    })),
  ].flatMap(({ name, value, ...limit }) =>
    value === null || (value >= limit.least && value <= limit.most)
      ? []
      : `${name} is ${percent(value, 2)}, outside ${percent(limit.least, 2)} to ${percent(limit.most, 2)}`,
  );
}
