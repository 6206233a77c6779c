import { percent, type Share } from './counting';

export type Limits = Record<string, { least?: number; most?: number }>;

/** For anyone in any room. */
export const EVERYDAY_LIMITS: Limits = {
  accepted: { least: 0.95 },
  otherAccepted: { most: 0.12 },
  emptySeen: { most: 0 },
  inCredited: { least: 0.95 },
  outCredited: { most: 0.02 },
  faultCredited: { most: 0.02 },
  faultsNamed: { least: 0.92 },
  goodQuiet: { least: 0.8 },
  misfired: { most: 0 },
};

/** For photos that were screened for good form, and clips of one person alone. */
export const STUDIO_LIMITS: Limits = {
  ...EVERYDAY_LIMITS,
  accepted: { least: 0.96 },
  worstPose: { least: 0.8 },
  wrongPose: { most: 0.01 },
  tipped: { most: 0.3 },
  inCredited: { least: 0.985 },
  outCredited: { most: 0.005 },
};

const MAX_FALL_IN_A_VARIATION = 0.03;

/** A line for each figure outside its limit. One that wasn't measured can't fall short. */
export function shortfalls(
  limits: Limits,
  figures: Record<string, Share>,
  variations: Record<string, Share> = {},
): string[] {
  const ofVariation = { least: (figures.accepted ?? 0) - MAX_FALL_IN_A_VARIATION };
  return Object.entries({ ...figures, ...variations }).flatMap(([name, value]) => {
    const { least = 0, most = Infinity }: Limits[string] =
      name in variations ? ofVariation : (limits[name] ?? {});
    if (value === null || (value >= least && value <= most)) {
      return [];
    }
    const limit =
      value < least ? `under ${percent(least, 2)}` : `over ${percent(most, 2)}`;
    return `${name} is ${percent(value, 2)}, ${limit}`;
  });
}
