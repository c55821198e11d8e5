import { getNativeDescription, HealthStoreError } from './healthStoreError';

function createError(text: string): HealthStoreError {
  return new HealthStoreError('failed', 'A call failed', { nativeError: { code: 'E3', text } });
}

describe('getNativeDescription', () => {
  it.each([
    ['Not authorized', 'E3: Not authorized'],
    [
      'latitude must not be more than 90.0, was 147.3769',
      'E3: latitude must not be more than #, was #',
    ],
    ['endDate (2026-05-09 05:30:00 +0000) is too early', 'E3: endDate (# # +#) is too early'],
  ])('returns "%s" with its code and without its numbers', (text, expected) => {
    expect(getNativeDescription(createError(text))).toBe(expected);
  });

  it('finds the description of a wrapped error', () => {
    const error = new Error('Saving failed', { cause: createError('Not authorized') });

    expect(getNativeDescription(error)).toBe('E3: Not authorized');
  });

  it('returns null for an error that no native call caused', () => {
    expect(getNativeDescription(new HealthStoreError('notOwner', 'Not the owner'))).toBeNull();
  });
});
