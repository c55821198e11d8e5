import { GERMAN_FORMAT, METRIC_FORMAT } from '@test/builders/formats';
import { formatDecimal, formatElapsedTime } from './numberFormat';

describe('formatDecimal', () => {
  it('uses the separators of the device', () => {
    expect(formatDecimal(1_234_567.5, 2, GERMAN_FORMAT)).toBe('1.234.567,50');
  });

  it('has no sign when a negative value rounds to zero', () => {
    expect(formatDecimal(-0.2, 0, METRIC_FORMAT)).toBe('0');
  });
});

describe('formatElapsedTime', () => {
  it.each([
    [3138, '52:18'],
    [13_269, '3:41:09'],
    [299.6, '5:00'],
    [3599.7, '1:00:00'],
  ])('formats %d seconds as %s', (durationSec, expectedText) => {
    expect(formatElapsedTime(durationSec)).toBe(expectedText);
  });
});
