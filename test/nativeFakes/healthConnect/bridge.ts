/** A JavaScript object as the Kotlin receives it. */
export type ReadableMap = Record<string, unknown>;

/** Returns what a rejected native promise gives JavaScript. */
export function createNativeError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}

/** Kotlin's `require`, which throws an IllegalArgumentException. */
export function requireArgument(isValid: boolean, message: string): void {
  if (!isValid) throw createNativeError('ARGUMENT_VALIDATION_ERROR', message);
}

export function requireInRange(value: number, min: number, max: number, name: string): number {
  requireArgument(value >= min && value <= max, `${name} (${value}) must be in ${min}..${max}`);
  return value;
}

export function getDouble(map: ReadableMap, key: string, defaultValue?: number): number {
  const value = map[key] === undefined ? defaultValue : map[key];
  if (typeof value !== 'number') throw createNativeError('UNKNOWN_ERROR', `${key} is not a number`);
  return value;
}

export function getString(map: ReadableMap, key: string): string | null {
  const value = map[key] ?? null;
  if (value === null || typeof value === 'string') return value;
  throw createNativeError('UNKNOWN_ERROR', `${key} is not a string`);
}

export function getMap(map: ReadableMap, key: string): ReadableMap | null {
  return (map[key] ?? null) as ReadableMap | null;
}

export function getMapList(map: ReadableMap | null, key: string): ReadableMap[] {
  return (map?.[key] ?? []) as ReadableMap[];
}

/** Java's `Instant.parse`. Returns epoch milliseconds. */
export function getInstant(map: ReadableMap, key: string): number {
  const text = getString(map, key) ?? '';
  if (/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?Z$/.test(text)) return Date.parse(text);
  throw createNativeError('UNKNOWN_ERROR', `Text '${text}' could not be parsed`);
}

/** Java's `Instant.toString`, which omits a zero fraction. */
export function formatInstant(timeMs: number): string {
  return new Date(timeMs).toISOString().replace('.000Z', 'Z');
}
