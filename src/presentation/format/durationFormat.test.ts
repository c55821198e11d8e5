import { METRIC_FORMAT } from '@test/builders/formats';
import { formatHoursAndMinutes, formatTotalTime } from './durationFormat';

describe('formatTotalTime', () => {
  it.each([
    [0, '0 min'],
    [7190, '2 h'],
    [354_420, '98 h 27 min'],
    [4_336_800, '1,205 h'],
  ])('formats %d seconds as "%s"', (durationSec, expectedText) => {
    expect(formatTotalTime(durationSec, METRIC_FORMAT)).toBe(expectedText);
  });
});

describe('formatHoursAndMinutes', () => {
  it.each([
    [2700, '45 min'],
    [7190, '2 h'],
    [28_080, '7 h 48 min'],
  ])('formats %d seconds as %s', (durationSec, expectedText) => {
    expect(formatHoursAndMinutes(durationSec)).toBe(expectedText);
  });
});
