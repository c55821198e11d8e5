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
      'a new zone decides the clock time',
      '2026-03-28T07:00+01:00',
      { offsetDays: 2, timeZone: 'Asia/Tokyo' },
      '2026-03-30T15:00+09:00',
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

    expect(getEditedStartMs(workout, edit)).toBe(Date.parse(expectedStart));
  });
});
