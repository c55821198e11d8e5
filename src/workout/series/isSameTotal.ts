/** Covers the floating-point error of a long sum and of the store's unit conversions. */
const RELATIVE_TOLERANCE = 1e-6;

export function isSameTotal(first: number, second: number): boolean {
  return (
    Math.abs(first - second) <= Math.max(Math.abs(first), Math.abs(second)) * RELATIVE_TOLERANCE
  );
}
