// What the sampler graphs take and give. scripts/models writes them to match.

/** The side of the square that both pose models are shown. */
export const SAMPLE_SIDE = 256;

/** A model's input has a fixed size. This holds 640×480 whole, and is quick to copy. */
export const PATCH_PIXELS = 2 ** 19;

/** The numbers that lead from a place in the square to a pixel, for x and then for y. */
export const AXIS_TERMS = ['start', 'across', 'down', 'limit', 'stride'] as const;

/** After both axes comes the index of the pixel at (0, 0). */
export const MAP_LENGTH = 2 * AXIS_TERMS.length + 1;
