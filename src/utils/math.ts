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

/** Returns the largest of the lowest fraction of `values`, which must not be empty, for each of `fractions`. */
export function getQuantiles(values: readonly number[], fractions: readonly number[]): number[] {
  const sortedValues = new Float64Array(values).sort();
  return fractions.map((fraction) => sortedValues[Math.floor((values.length - 1) * fraction)]);
}

export function getQuantile(values: readonly number[], fraction: number): number | null {
  return values.length === 0 ? null : getQuantiles(values, [fraction])[0];
}

export function getMedian(values: readonly number[]): number | null {
  return getQuantile(values, 0.5);
}

/** Returns `count` evenly spaced items, the first and the last among them. */
export function selectEvenly<Item>(items: readonly Item[], count: number): readonly Item[] {
  if (items.length <= count) return items;
  const stride = (items.length - 1) / Math.max(count - 1, 1);
  return Array.from({ length: count }, (_, index) => items[Math.round(index * stride)]);
}
