import { METRIC_FORMAT } from '@test/builders/formats';
import { parseShift } from './timeShift';

describe('parseShift', () => {
  it.each([
    [{}, null],
    [{ h: '1.5' }, { offsetDays: 0, offsetMs: 5_400_000 }],
    [{ h: '24' }, { offsetDays: 0, offsetMs: 86_400_000 }],
    [
      { days: '1.5', h: '', min: '30' },
      { offsetDays: 1, offsetMs: 45_000_000 },
    ],
  ])('reads %j as %j', (texts, shift) => {
    expect(parseShift(texts, 'later', METRIC_FORMAT)).toEqual({ shift, error: null });
  });

  it('negates both parts of a shift to earlier', () => {
    expect(parseShift({ days: '2', h: '1' }, 'earlier', METRIC_FORMAT).shift).toEqual({
      offsetDays: -2,
      offsetMs: -3_600_000,
    });
  });

  it.each([{ h: 'two' }, { min: '-5' }, { days: '99999' }])('refuses %j', (texts) => {
    expect(parseShift(texts, 'later', METRIC_FORMAT)).toEqual({
      shift: null,
      error: expect.any(String),
    });
  });
});
