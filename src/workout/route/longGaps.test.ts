import { completeTask } from '@/utils/task';
import { buildPoint, buildRange, START_MS } from '@test/builders/workouts';
import { listLongGaps } from './longGaps';

describe('listLongGaps', () => {
  const route = [0, 600, 1260, 2000].map((offsetSec) => ({
    ...buildPoint(0, 0),
    timeMs: START_MS + offsetSec * 1000,
  }));

  it('lists the steps of over 10 minutes that are no pause', () => {
    const pauses = [buildRange(1260, 2000)];

    expect(completeTask(listLongGaps({ route, pauses }))).toEqual([buildRange(600, 1260)]);
  });
});
