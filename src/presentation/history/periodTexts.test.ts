import { METRIC_FORMAT, US_FORMAT } from '@test/builders/formats';
import { joinMeasurement } from '../format/metricFormat';
import { formatPeriod, formatTotalDistance } from './periodTexts';

describe('formatPeriod', () => {
  it.each([
    ['2026-10-12', 'Mon 12 Oct 2026'],
    ['2026-10', 'October 2026'],
    ['2026', '2026'],
    ['', 'All time'],
  ])('formats "%s" as "%s"', (period, expectedText) => {
    expect(formatPeriod(period, METRIC_FORMAT)).toBe(expectedText);
  });
});

describe('formatTotalDistance', () => {
  it.each([
    ['71.3 km', 'running', 71_340, METRIC_FORMAT],
    ['1,238 km', 'cycling', 1_238_400, METRIC_FORMAT],
    ['6,400 m', 'poolSwimming', 6400, METRIC_FORMAT],
    ['250 km', 'poolSwimming', 250_000, METRIC_FORMAT],
    ['10.0 mi', 'running', 16_093, US_FORMAT],
    ['1,000 yd', 'poolSwimming', 914.4, US_FORMAT],
  ])('formats "%s" of %s', (expectedText, activityType, distanceM, format) => {
    expect(joinMeasurement(formatTotalDistance({ activityType, distanceM }, format))).toBe(
      expectedText,
    );
  });
});
