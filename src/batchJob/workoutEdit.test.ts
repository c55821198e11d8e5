import { ANDROID_CAPABILITIES, IOS_CAPABILITIES } from '@test/builders/capabilities';
import { getEditedStartMs } from './workoutEdit';

describe('getEditedStartMs', () => {
  it.each([
    [
      'days keep the clock time',
      '2026-03-28T07:00+01:00',
      { offsetDays: 2 },
      '2026-03-30T07:00+02:00',
    ],
    [
      'days back keep the clock time',
      '2026-03-30T07:00+02:00',
      { offsetDays: -2 },
      '2026-03-28T07:00+01:00',
    ],
    [
      'hours are elapsed time',
      '2026-03-28T07:00+01:00',
      { offsetMs: 86_400_000 },
      '2026-03-29T08:00+02:00',
    ],
    [
      'a GPS rollover keeps the UTC time',
      '2006-11-15T06:00Z',
      { offsetDays: 7168 },
      '2026-07-01T06:00Z',
    ],
    [
      'an hour that a clock change repeats stays',
      '2026-10-25T02:30+02:00',
      {},
      '2026-10-25T02:30+02:00',
    ],
  ])('across daylight saving, %s', (_name, start, edit, expectedStart) => {
    const workout = { startMs: Date.parse(start), timeZone: 'Europe/Zurich' };

    expect(getEditedStartMs(workout, edit, IOS_CAPABILITIES)).toBe(Date.parse(expectedStart));
  });

  it.each([
    ['the device’s', '2026-10-24T07:00+02:00', '+02:00', '2026-10-31T07:00+01:00'],
    ['another', '2026-10-24T07:00+09:00', '+09:00', '2026-10-31T07:00+09:00'],
  ])(
    'keeps the clock time where only %s offset is stored',
    (_name, start, timeZone, expectedStart) => {
      const workout = { startMs: Date.parse(start), timeZone };

      expect(getEditedStartMs(workout, { offsetDays: 7 }, ANDROID_CAPABILITIES)).toBe(
        Date.parse(expectedStart),
      );
    },
  );
});
