import { completeTask } from '@/utils/task';
import { buildRange, buildRecordedRun } from '@test/builders/workouts';
import { createRangePreview } from './rangePreview';

describe('createRangePreview', () => {
  it('gives the stats of a range', () => {
    const { getStats } = completeTask(createRangePreview(buildRecordedRun()));

    expect(getStats(buildRange(600, 2400))).toMatchObject({
      activeSec: 1200,
      totals: { distance: 4000, energy: 280 },
      stats: { heartRate: { avg: 145 } },
    });
  });
});
