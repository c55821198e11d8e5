/** Covers the floating-point error of a long sum and of the store's unit conversions. */
const RELATIVE_TOLERANCE = 1e-6;

export function isSameTotal(first: number, second: number): boolean {
  return (
    Math.abs(first - second) <= Math.max(Math.abs(first), Math.abs(second)) * RELATIVE_TOLERANCE
  );
}

/** Covers the rounding of a device's laps and samples. */
const MEASUREMENT_TOLERANCE = 0.002;

export function isNearTotal(sum: number, total: number): boolean {
  return Math.abs(sum - total) <= total * MEASUREMENT_TOLERANCE;
}
