import type { Signal } from './clockSignals';

/** A short stretch of two smooth signals can agree by chance. */
const MIN_SHARED_SEC = 120;
const MIN_SHARED_FRACTION = 0.5;

/**
 * Returns the mean absolute difference of two signals when `offsetSec` is added to the times of the
 * second, from about `probeCount` of their seconds. Returns null if they then overlap too little.
 */
export type ErrorMeter = (offsetSec: number, probeCount: number) => number | null;

function countValues(signal: Signal): number {
  return signal.reduce((count, value) => (Number.isNaN(value) ? count : count + 1), 0);
}

/** With `isBiasIgnored`, a constant difference, such as that of two power meters, is no error. */
export function createErrorMeter(base: Signal, other: Signal, isBiasIgnored: boolean): ErrorMeter {
  const valueCount = Math.min(countValues(base), countValues(other));
  if (valueCount < MIN_SHARED_SEC) return () => null;
  const minSharedSec = Math.max(MIN_SHARED_SEC, valueCount * MIN_SHARED_FRACTION);
  const differences = new Float64Array(base.length);

  return (offsetSec, probeCount) => {
    const stride = Math.max(Math.floor(valueCount / probeCount), 1);
    const endIndex = base.length + Math.min(offsetSec, 0);
    let count = 0;
    let sum = 0;
    for (let index = Math.max(offsetSec, 0); index < endIndex; index += stride) {
      const difference = base[index] - other[index - offsetSec];
      if (Number.isNaN(difference)) continue;
      differences[count] = difference;
      count += 1;
      sum += difference;
    }
    if (count * stride < minSharedSec) return null;

    const bias = isBiasIgnored ? sum / count : 0;
    let errorSum = 0;
    for (let index = 0; index < count; index += 1) errorSum += Math.abs(differences[index] - bias);
    return errorSum / count;
  };
}
