import { formatUtcOffset, fromWallClockMs, getUtcOffsetMs } from './timeZone';

const HOUR_MS = 3_600_000;

describe('getUtcOffsetMs', () => {
  it.each([
    ['Asia/Tokyo', '2026-05-09T15:00:30.500Z', 9],
    ['America/New_York', '2026-03-08T06:59:59Z', -5],
    ['America/New_York', '2026-03-08T07:00:00Z', -4],
    ['+05:30', '2026-05-09T00:00:00Z', 5.5],
    ['GMT-0300', '2026-05-09T00:00:00Z', -3],
  ])('in %s at %s is %d hours', (timeZone, instant, expectedHours) => {
    expect(getUtcOffsetMs(Date.parse(instant), timeZone)).toBe(expectedHours * HOUR_MS);
  });

  it.each([null, 'Mars/Olympus'])('uses the device zone for %s', (timeZone) => {
    expect(getUtcOffsetMs(Date.parse('2026-05-09T00:00:00Z'), timeZone)).toBe(2 * HOUR_MS);
  });
});

describe('fromWallClockMs', () => {
  it.each([
    ['2026-03-29T01:30:00Z', '2026-03-29T00:30:00Z'],
    ['2026-03-29T03:30:00Z', '2026-03-29T01:30:00Z'],
  ])('converts %s on the day that Berlin changes its clocks', (wallClock, expectedInstant) => {
    expect(fromWallClockMs(Date.parse(wallClock), 'Europe/Berlin')).toBe(
      Date.parse(expectedInstant),
    );
  });

  it.each([
    ['2026-03-29T02:30Z', 'Europe/Berlin', '2026-03-29T03:30+02:00'],
    ['2026-03-08T02:30Z', 'America/New_York', '2026-03-08T03:30-04:00'],
    ['2026-09-06T00:30Z', 'America/Santiago', '2026-09-06T01:30-03:00'],
  ])('moves the skipped time %s in %s forward', (wallClock, timeZone, expectedInstant) => {
    expect(fromWallClockMs(Date.parse(wallClock), timeZone)).toBe(Date.parse(expectedInstant));
  });
});

describe('formatUtcOffset', () => {
  it.each([
    [5.75, '+05:45'],
    [-3.5, '-03:30'],
    [0, '+00:00'],
  ])('formats %d hours as %s', (hours, expectedText) => {
    expect(formatUtcOffset(hours * HOUR_MS)).toBe(expectedText);
  });
});
