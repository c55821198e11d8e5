import { GERMAN_FORMAT, METRIC_FORMAT } from '@test/builders/formats';
import { parseDecimal, parseElapsedTime } from './inputParsing';

describe('parseDecimal', () => {
  it.each([
    ['0.05', 0.05],
    ['0,05', 0.05],
    ['.05', 0.05],
    ['5.', 5],
    [' 12 ', 12],
    ['21.097', 21.097],
    ['0,125', 0.125],
  ])('reads "%s" as %d', (text, expectedValue) => {
    expect(parseDecimal(text, METRIC_FORMAT)).toEqual({ value: expectedValue, error: null });
  });

  it('reads three digits after the decimal comma of a German device', () => {
    expect(parseDecimal('21,097', GERMAN_FORMAT).value).toBe(21.097);
  });

  it('reads empty text as no value', () => {
    expect(parseDecimal(' ', METRIC_FORMAT)).toEqual({ value: null, error: null });
  });

  it.each([
    ['5,000', METRIC_FORMAT],
    ['1,234.5', METRIC_FORMAT],
    ['5 000', METRIC_FORMAT],
    ['5.000', GERMAN_FORMAT],
  ])('names the thousands separator in "%s"', (text, format) => {
    expect(parseDecimal(text, format).error).toMatch(/^Leave out thousands separators/);
  });

  it.each(['5k', '1e3', '1.2.3', '.', 'Infinity'])(
    'rejects "%s" instead of truncating it',
    (text) => {
      expect(parseDecimal(text, METRIC_FORMAT)).toEqual({
        value: null,
        error: 'Enter a number, like 12.5.',
      });
    },
  );

  it('rejects a negative number', () => {
    expect(parseDecimal('-3', METRIC_FORMAT).error).toBe('Enter a number that is not negative.');
  });
});

describe('parseElapsedTime', () => {
  it.each([
    ['52:18', 3138],
    ['1:05:30', 3930],
    ['90:00', 5400],
    ['45', 2700],
  ])('reads "%s" as %d seconds', (text, expectedSec) => {
    expect(parseElapsedTime(text).value).toBe(expectedSec);
  });

  it.each(['5:3', '5:60', '5:', '5.30', '1:2:3:4'])('rejects "%s"', (text) => {
    expect(parseElapsedTime(text).error).toBe('Enter a time like 52:18 or 1:05:30.');
  });
});
