import { METRIC_FORMAT, US_FORMAT } from '@test/builders/formats';
import { buildRange, NOW_MS, START_MS } from '@test/builders/workouts';
import { formatClockRange, formatRelativeDateTime, formatTimeZone } from './dateFormat';

describe('formatRelativeDateTime', () => {
  it.each([
    ['2026-05-09T05:30Z', 'Today, 7:30'],
    ['2026-05-08T21:59Z', 'Yesterday, 23:59'],
    ['2026-01-06T15:40Z', 'Tue 6 Jan, 16:40'],
    ['2025-12-06T15:40Z', '6 Dec 2025, 16:40'],
  ])('formats %s as "%s"', (instant, expectedText) => {
    expect(formatRelativeDateTime(Date.parse(instant), null, METRIC_FORMAT, NOW_MS)).toBe(
      expectedText,
    );
  });

  it('follows the date order and clock of the device', () => {
    expect(formatRelativeDateTime(Date.parse('2026-01-06T15:40Z'), null, US_FORMAT, NOW_MS)).toBe(
      'Tue, Jan 6, 4:40 PM',
    );
  });

  it('uses the date and time of the given zone', () => {
    expect(
      formatRelativeDateTime(Date.parse('2026-01-05T21:30Z'), 'Asia/Tokyo', METRIC_FORMAT, NOW_MS),
    ).toBe('Tue 6 Jan, 6:30');
  });
});

describe('formatTimeZone', () => {
  it.each([
    ['America/New_York', 'New York (UTC-04:00)'],
    ['Etc/GMT-9', 'UTC+09:00'],
    ['+09:00', 'UTC+09:00'],
    [null, 'This phone’s (UTC+02:00)'],
  ])('formats %s as "%s"', (timeZone, expectedText) => {
    expect(formatTimeZone(START_MS, timeZone)).toBe(expectedText);
  });
});

describe('formatClockRange', () => {
  it.each([
    [1, '7:30–8:30'],
    [25, '7:30–8:30 (+1 day)'],
  ])('formats %d hours as "%s"', (hours, expectedText) => {
    expect(formatClockRange(buildRange(0, hours * 3600), null, METRIC_FORMAT)).toBe(expectedText);
  });
});
