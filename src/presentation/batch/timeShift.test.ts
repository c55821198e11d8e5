import { METRIC_FORMAT } from '@test/builders/formats';
import { parseShift } from './timeShift';

describe('parseShift', () => {
  it.each([
    [{}, 0],
    [{ h: '1.5' }, 5_400_000],
    [{ days: '1', h: '', min: '30' }, 88_200_000],
  ])('reads %j as %d ms', (texts, shiftMs) => {
    expect(parseShift(texts, METRIC_FORMAT)).toEqual({ shiftMs, error: null });
  });

  it.each([{ h: 'two' }, { min: '-5' }, { days: '99999' }])('refuses %j', (texts) => {
    expect(parseShift(texts, METRIC_FORMAT)).toEqual({ shiftMs: 0, error: expect.any(String) });
  });
});
