import { toIsoTime } from './conversions';

describe('toIsoTime', () => {
  it('equals toISOString, whatever the previous time was', () => {
    const timesMs = [
      0, 1000, 1500, 59_000, 60_000, 59_000, -1000, -2000, 1778304601000, 1778304602000,
    ];

    expect(timesMs.map(toIsoTime)).toEqual(timesMs.map((timeMs) => new Date(timeMs).toISOString()));
  });
});
