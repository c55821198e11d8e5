import { METRIC_FORMAT } from '@test/builders/formats';
import { buildTriathlon } from '@test/builders/triathlon';
import { buildContent, buildRange, START_MS } from '@test/builders/workouts';
import { getInitialSplitMs, getOffsetTimeMs, getPartActivity, parseCutOffset } from './cutPoints';

describe('getOffsetTimeMs', () => {
  it('maps the last whole second to the exact end', () => {
    expect(getOffsetTimeMs({ startMs: 0, endMs: 60_400 }, 60)).toBe(60_400);
  });
});

describe('parseCutOffset', () => {
  it.each([
    ['0:12:30', { value: 750, error: null }],
    ['50:01', { value: null, error: 'Enter 0:10 to 50:00.' }],
    ['', { value: null, error: 'Enter 0:10 to 50:00.' }],
    ['soon', { value: null, error: 'Enter a time like 52:18 or 1:05:30.' }],
  ])('parses “%s”', (text, expected) => {
    expect(parseCutOffset(text, 10, 3000, METRIC_FORMAT)).toEqual(expected);
  });
});

describe('getInitialSplitMs', () => {
  it.each([
    { name: 'the middle without a pause', pauses: [], expectedSec: 1500 },
    {
      name: 'the end of the longest pause',
      pauses: [buildRange(100, 130), buildRange(600, 900)],
      expectedSec: 900,
    },
    {
      name: 'the middle of the active time if the only pause is at the end',
      pauses: [buildRange(2000, 3000)],
      expectedSec: 1000,
    },
  ])('returns $name', ({ pauses, expectedSec }) => {
    expect(getInitialSplitMs(buildContent({ pauses }))).toBe(START_MS + expectedSec * 1000);
  });

  it('returns the end of a triathlon’s swim, which has the longest transition after it', () => {
    expect(getInitialSplitMs(buildTriathlon())).toBe(START_MS + 600_000);
  });
});

describe('getPartActivity', () => {
  it.each([
    [0, 720, 'openWaterSwimming'],
    [720, 3000, 'other'],
    [2160, 3000, 'running'],
  ])('gives seconds %d to %d of a triathlon the activity %s', (startSec, endSec, expected) => {
    expect(getPartActivity(buildTriathlon(), buildRange(startSec, endSec))).toBe(expected);
  });
});
