import { findFirstIndex } from './binarySearch';

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Returns `from` at `fraction` 0 and `to` at `fraction` 1. */
export function interpolateValue(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** Returns the smallest of 1, 2 or 5 times a power of ten that is at least `minStep`. */
export function getRoundStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const multiplier = [1, 2, 5].find((candidate) => candidate * magnitude >= minStep) ?? 10;
  return multiplier * magnitude;
}

/** Interpolates `outputs` linearly at `input`, clamped to the ends. `inputs` must be sorted. */
export function interpolateTable(
  inputs: readonly number[],
  outputs: readonly number[],
  input: number,
): number {
  const index = findFirstIndex(inputs, (candidate) => candidate >= input);
  if (index === 0) return outputs[0];
  if (index === inputs.length) return outputs[index - 1];
  const fraction = (input - inputs[index - 1]) / (inputs[index] - inputs[index - 1]);
  return interpolateValue(outputs[index - 1], outputs[index], fraction);
}

/** Returns the lower median, or null if `values` is empty. */
export function getMedian(values: readonly number[]): number | null {
  if (values.length === 0) return null;
  return new Float64Array(values).sort()[Math.floor((values.length - 1) / 2)];
}
