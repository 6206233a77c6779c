// Finite IEEE 754 half-precision numbers. Node has Float16Array only from version 24.
const SIGN_BIT = 2 ** 15;
const STEPS_PER_DOUBLING = 2 ** 10;
const MIN_EXPONENT = -14;

export function fromHalf(bits: number): number {
  const size = bits % SIGN_BIT;
  const doublings = Math.max(Math.floor(size / STEPS_PER_DOUBLING) - 1, 0);
  const value = (size / STEPS_PER_DOUBLING - doublings) * 2 ** (MIN_EXPONENT + doublings);
  return bits < SIGN_BIT ? value : -value;
}

export function toHalf(value: number): number {
  const doublings = Math.max(Math.floor(Math.log2(Math.abs(value))) - MIN_EXPONENT, 0);
  const scaled = Math.abs(value) / 2 ** (MIN_EXPONENT + doublings);
  return (
    Math.round((scaled + doublings) * STEPS_PER_DOUBLING) + (value < 0 ? SIGN_BIT : 0)
  );
}
