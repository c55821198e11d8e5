import { analyzeContent } from '@test/builders/analysis';
import { METRIC_FORMAT } from '@test/builders/formats';
import { buildRecordedRun } from '@test/builders/workouts';
import { parseDistanceOffset } from './distanceOffsets';

/** 10 km, with a pause from 1,500 s to 2,100 s at 5 km. */
const RUN = buildRecordedRun();

function parseOffsetText(text, units = 'metric') {
  const axis = {
    content: RUN,
    distanceCurve: analyzeContent(RUN).distanceCurve,
    format: { ...METRIC_FORMAT, units },
  };
  return parseDistanceOffset(text, { minSec: 300, maxSec: 3600 }, axis);
}

describe('parseDistanceOffset', () => {
  it.each([
    ['2.5', 'metric', 750],
    ['6', 'metric', 2400],
    ['1', 'imperial', 483],
    ['6.21', 'imperial', 3600],
  ])('reads %s in %s units as %i s', (text, units, expectedSec) => {
    expect(parseOffsetText(text, units).value).toBe(expectedSec);
  });

  it.each(['', '0.9', '10.01'])('names the limits for “%s”', (text) => {
    expect(parseOffsetText(text).error).toBe('Enter 1.00 to 10.00 km.');
  });
});
