import { fromHalf, toHalf } from '../format/halfPrecision';

export interface Constant {
  channel: number;
  value: number;
}

/**
 * Moves what constant inputs add to a 1×1 convolution into its biases. Those must stay in
 * half precision for XNNPACK, so the largest input is kept to carry what rounding drops.
 * Returns the channels that are still needed.
 */
export function foldIntoBias(
  weights: Uint16Array,
  biases: Uint16Array,
  constants: Constant[],
): number[] {
  const [spare] = constants.toSorted((a, b) => b.value - a.value);
  if (!spare?.value) {
    return [];
  }
  biases.forEach((bias, index) => {
    const filter = weights.subarray((index * weights.length) / biases.length);
    const exact = constants.reduce(
      (sum, { channel, value }) => sum + value * fromHalf(filter[channel]!),
      fromHalf(bias),
    );
    biases[index] = toHalf(exact);
    constants.forEach(({ channel }) => (filter[channel] = 0));
    filter[spare.channel] = toHalf((exact - fromHalf(biases[index])) / spare.value);
  });
  return [spare.channel];
}
