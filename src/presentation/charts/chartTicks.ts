/** Tick steps for a plain number: 1, 2 and 5 times each power of ten from 0.01 to 10,000. */
export const DECIMAL_STEPS = [0.01, 0.1, 1, 10, 100, 1000, 10_000].flatMap((magnitude) =>
  [1, 2, 5].map((multiplier) => multiplier * magnitude),
);

/** Tick steps for seconds or minutes. */
export const CLOCK_STEPS = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 1800, 3600];

export interface ChartTick {
  /** From 0 at the left or bottom of the plot to 1 at its right or top. */
  fraction: number;
  label: string;
}

/**
 * Returns the multiples of a step that enclose `min` and `max`, where `min` is less than `max`. The
 * step is the first of `steps` that needs at most `maxIntervalCount` intervals.
 */
export function listRoundValues(
  min: number,
  max: number,
  steps: readonly number[],
  maxIntervalCount: number,
): number[] {
  const countIntervals = (step: number): number => Math.ceil(max / step) - Math.floor(min / step);
  const step = steps.find((candidate) => countIntervals(candidate) <= maxIntervalCount);
  if (step === undefined) return [min, max];
  return Array.from({ length: countIntervals(step) + 1 }, (_, index) =>
    Number(((Math.floor(min / step) + index) * step).toFixed(2)),
  );
}

/** Returns the fewest fraction digits, up to two, that show each of `values` exactly. */
export function countFractionDigits(values: readonly number[]): number {
  const isExact = (digitCount: number): boolean =>
    values.every((value) => Number(value.toFixed(digitCount)) === value);
  return [0, 1].find(isExact) ?? 2;
}
