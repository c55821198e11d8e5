const ERROR_CODES = {
  unavailable: 1,
  invalidArgument: 3,
  denied: 4,
  notDetermined: 5,
  locked: 6,
  noData: 11,
};

/** Returns an `HKError` as it reaches JavaScript: text without a code property. */
export function createNativeError(name: keyof typeof ERROR_CODES, description: string): Error {
  return new Error(`Error Domain=com.apple.healthkit Code=${ERROR_CODES[name]} "${description}"`);
}

export function assertArgument(condition: unknown, description: string): asserts condition {
  if (!condition) throw createNativeError('invalidArgument', description);
}
