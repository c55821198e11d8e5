import { completeTask } from '@/utils/task';
import { setTotal } from '@/workout/edits/setTotal';
import { isLapOrRest, isPoolLength } from '@/workout/model/laps';
import { METRIC_FORMAT, US_FORMAT } from '@test/builders/formats';
import { buildSwim } from '@test/builders/swims';
import { buildRange } from '@test/builders/workouts';
import { describeSwim } from './swimSets';

const SWIM = buildSwim([30, 30, 30, 30], [20, 20]);

function describeInMetric(content = SWIM) {
  return completeTask(describeSwim(content, METRIC_FORMAT));
}

describe('describeSwim', () => {
  it('lists each set with the rest after it', () => {
    expect(describeInMetric().sets).toEqual([
      {
        title: '100 m freestyle',
        details: '4 lengths',
        time: '2:00',
        pace: '2:00 /100 m',
        restTime: '0:30',
      },
      {
        title: '50 m freestyle',
        details: '2 lengths',
        time: '0:40',
        pace: '1:20 /100 m',
        restTime: null,
      },
    ]);
  });

  it('gives the pace with the rests and without them', () => {
    expect(describeInMetric()).toMatchObject({
      pace: { value: '2:07' },
      paceWithoutRests: { value: '1:47' },
    });
  });

  it.each([
    ['lengths', isPoolLength],
    ['laps and rests', isLapOrRest],
  ])('finds the sets of a swim that has only %s', (_name, isKept) => {
    expect(describeInMetric({ ...SWIM, laps: SWIM.laps.filter(isKept) }).sets).toMatchObject([
      { title: '100 m freestyle' },
      { title: '50 m freestyle' },
    ]);
  });

  it('does not count a pause as rest', () => {
    expect(describeInMetric({ ...SWIM, pauses: [buildRange(125, 145)] }).restSec).toBe(10);
  });

  it.each([
    [22.86, METRIC_FORMAT, { value: '25', unit: 'yd' }, '100 yd freestyle'],
    [30.48, METRIC_FORMAT, { value: '33.33', unit: 'yd' }, '133 yd freestyle'],
    [50, US_FORMAT, { value: '50', unit: 'm' }, '200 m freestyle'],
  ])('shows a pool of %d m in its own unit', (poolLengthM, format, poolLength, title) => {
    const swim = completeTask(setTotal(SWIM, 'distance', 6 * poolLengthM));

    expect(completeTask(describeSwim(swim, format))).toMatchObject({
      poolLength,
      sets: [{ title }, {}],
    });
  });
});
