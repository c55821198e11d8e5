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
    ['１０．５', 10.5],
    ['١٠٫٥', 10.5],
    ['۴۲', 42],
    ['१९', 19],
  ])('reads "%s" as %d', (text, expectedValue) => {
    expect(parseDecimal(text, METRIC_FORMAT)).toEqual({ value: expectedValue, error: null });
  });

  it('reads three digits after the decimal comma of a German device', () => {
    expect(parseDecimal('21,097', GERMAN_FORMAT).value).toBe(21.097);
  });

  it('reads three digits after the decimal separator of an Arabic device', () => {
    const format = { ...METRIC_FORMAT, decimalSeparator: '٫' };

    expect(parseDecimal('21٫097', format).value).toBe(21.097);
  });

  it('rejects a number that would overflow', () => {
    expect(parseDecimal('9'.repeat(400), METRIC_FORMAT).error).toBe('tooLarge');
  });

  it('reads empty text as no value', () => {
    expect(parseDecimal(' ', METRIC_FORMAT)).toEqual({ value: null, error: null });
  });

  it.each([
    ['5,000', METRIC_FORMAT],
    ['1,234.5', METRIC_FORMAT],
    ['5 000', METRIC_FORMAT],
    ['٥٬٠٠٠', METRIC_FORMAT],
    ['5.000', GERMAN_FORMAT],
  ])('names the thousands separator in "%s"', (text, format) => {
    expect(parseDecimal(text, format).error).toBe('grouped');
  });

  it.each(['5k', '1e3', '1.2.3', '.', 'Infinity'])(
    'rejects "%s" instead of truncating it',
    (text) => {
      expect(parseDecimal(text, METRIC_FORMAT)).toEqual({
        value: null,
        error: 'notDecimal',
      });
    },
  );

  it('rejects a negative number', () => {
    expect(parseDecimal('-3', METRIC_FORMAT).error).toBe('negative');
  });
});

describe('parseElapsedTime', () => {
  it.each([
    ['52:18', 3138],
    ['1:05:30', 3930],
    ['90:00', 5400],
    ['45', 2700],
    ['1h30', 5400],
    ['2H', 7200],
    ['1 h 5 min', 3900],
    ['1 hr 30 mins 15 secs', 5415],
    ['1h 15s', 3615],
    ['90 minutes', 5400],
    ['90s', 90],
    ["5'30", 330],
    ['5’30”', 330],
    ["5'30''", 330],
    ['５：３０', 330],
    ['٥:٣٠', 330],
  ])('reads "%s" as %d seconds', (text, expectedSec) => {
    expect(parseElapsedTime(text).value).toBe(expectedSec);
  });

  it.each([
    ['1:5', 'timeDigitCount'],
    ['5:', 'timeDigitCount'],
    ['5:60', 'timePartRange'],
    ['5.30', 'decimalTime'],
    ['1,05,30', 'decimalTime'],
    ['52:18.4', 'fractionalSeconds'],
  ])('names the cause of the error in "%s"', (text, expectedError) => {
    expect(parseElapsedTime(text)).toEqual({ value: null, error: expectedError });
  });

  it.each(['1:02:03:04', '1h75', '1 30', '5 km', '5 mi', "30''", 'h', '-5', '2530'])(
    'rejects "%s"',
    (text) => {
      expect(parseElapsedTime(text).error).toBe('notTime');
    },
  );
});
