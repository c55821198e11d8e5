import { mergePickedTime } from './pickedTime';

function mergeIsoTimes(instant: string, mode: 'date' | 'time', pickedWallClock: string) {
  const timeMs = mergePickedTime(
    Date.parse(instant),
    'Europe/Berlin',
    mode,
    Date.parse(pickedWallClock),
  );
  return new Date(timeMs).toISOString();
}

describe('mergePickedTime', () => {
  it('keeps the seconds when a time is picked', () => {
    expect(mergeIsoTimes('2026-05-09T05:30:42Z', 'time', '2026-05-09T09:30Z')).toBe(
      '2026-05-09T07:30:42.000Z',
    );
  });

  it('keeps the clock time when a date with another UTC offset is picked', () => {
    expect(mergeIsoTimes('2026-05-09T05:30:00Z', 'date', '2026-01-10T00:00Z')).toBe(
      '2026-01-10T06:30:00.000Z',
    );
  });

  it.each(['00', '01'])('stays in hour %s UTC of the hour that repeats', (hour) => {
    expect(mergeIsoTimes(`2026-10-25T${hour}:10:00Z`, 'time', '2026-10-25T02:20Z')).toBe(
      `2026-10-25T${hour}:20:00.000Z`,
    );
  });
});
