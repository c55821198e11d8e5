/** Allows for a store's unit conversions and an export's nine decimals. At 180 degrees it is 2 cm. */
const RELATIVE_TOLERANCE = 1e-9;

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Two integers, such as times in milliseconds, must be equal. */
function isSameNumber(actual: number, expected: number): boolean {
  if (Number.isInteger(actual) && Number.isInteger(expected)) return actual === expected;
  return Math.abs(actual - expected) <= Math.max(Math.abs(expected), 1) * RELATIVE_TOLERANCE;
}

function formatValue(value: unknown): string {
  return isObject(value) ? 'an object' : String(value);
}

/** Describes the first difference between two values, or returns null if there is none. */
export function findDifference(actual: unknown, expected: unknown, path = 'result'): string | null {
  if (isObject(actual) && isObject(expected)) {
    const lengthKeys = Array.isArray(expected) ? ['length'] : [];
    for (const key of new Set([...lengthKeys, ...Object.keys(expected), ...Object.keys(actual)])) {
      const difference = findDifference(actual[key], expected[key], `${path}.${key}`);
      if (difference) return difference;
    }
    return null;
  }
  const isSame =
    typeof actual === 'number' && typeof expected === 'number'
      ? isSameNumber(actual, expected)
      : actual === expected;
  return isSame ? null : `${path} is ${formatValue(actual)}, expected ${formatValue(expected)}`;
}
