// What the sampler graphs take and give. scripts/models writes them to match.

/** The side of the square that both pose models are shown. */
export const SAMPLE_SIDE = 256;

/** A model's input has a fixed size. This holds 640×480 whole, and is quick to copy. */
export const PATCH_PIXELS = 2 ** 19;

/**
 * The `terms` input, in order. For each axis: where the square starts in the patch, how
 * far its two sides reach, where the far border lies, and what a step adds to an index.
 */
export const TERMS = [
  ...(['xStart', 'xAcross', 'xDown', 'xLimit', 'xStride'] as const),
  ...(['yStart', 'yAcross', 'yDown', 'yLimit', 'yStride'] as const),
  ...(['corner', 'blur'] as const),
];
