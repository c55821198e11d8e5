import { updateCrc16, updateCrc32 } from './checksums';

const DIGITS = new TextEncoder().encode('123456789');

describe.each([
  ['updateCrc16', updateCrc16, 0xbb3d],
  ['updateCrc32', updateCrc32, 0xcbf43926],
])('%s', (_name, updateCrc, expectedCrc) => {
  it.each([0, 1, 4, 9])('gives the standard check value for input cut at index %d', (index) => {
    const firstCrc = updateCrc(0, DIGITS.subarray(0, index));

    expect(updateCrc(firstCrc, DIGITS.subarray(index))).toBe(expectedCrc);
  });
});
