import { createNativeError, getDouble, getString, type ReadableMap } from './bridge';

export interface Quantity {
  /** The size of each unit that the Kotlin knows, in the unit whose size is 1. */
  unitSizes: Record<string, number>;
  /** Replaces an unknown unit name, without an error. */
  defaultUnit: string;
}

export const LENGTH: Quantity = {
  unitSizes: { meters: 1, kilometers: 1000, miles: 1609.34, inches: 0.0254, feet: 0.3048 },
  defaultUnit: 'meters',
};

export const ENERGY: Quantity = {
  unitSizes: { kilocalories: 1, calories: 0.001, kilojoules: 1 / 4.184, joules: 1 / 4184 },
  defaultUnit: 'calories',
};

export const VELOCITY: Quantity = {
  unitSizes: { metersPerSecond: 1, kilometersPerHour: 1 / 3.6, milesPerHour: 0.44704 },
  defaultUnit: 'kilometersPerHour',
};

export const POWER: Quantity = {
  unitSizes: { watts: 1, kilocaloriesPerDay: 4184 / 86_400 },
  defaultUnit: 'kilocaloriesPerDay',
};

/** Converts `{ value, unit }` to the base unit. */
export function parseQuantity(
  { unitSizes, defaultUnit }: Quantity,
  map: ReadableMap | null,
): number {
  if (!map) throw createNativeError('UNKNOWN_ERROR', 'Quantity is not valid');
  const unitSize = unitSizes[getString(map, 'unit') ?? defaultUnit] ?? unitSizes[defaultUnit];
  return getDouble(map, 'value') * unitSize;
}

/** Returns the value in every unit: `{ inMeters, inKilometers, ... }`. */
export function formatQuantity({ unitSizes }: Quantity, value: number): Record<string, number> {
  const result: Record<string, number> = {};
  for (const unit in unitSizes) {
    result[`in${unit[0].toUpperCase()}${unit.slice(1)}`] = value / unitSizes[unit];
  }
  return result;
}
