import { completeTask } from '@/utils/task';
import { buildContent, buildRange, buildRecordedRun } from '@test/builders/workouts';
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

  it('charts the speed, with a gap for a pause', () => {
    const { chart } = completeTask(createRangePreview(buildRecordedRun()));

    expect(chart?.values.slice(49, 51)).toEqual([expect.closeTo(3.33), null]);
  });

  it('charts the heart rate of a workout without a distance', () => {
    const { chart } = completeTask(createRangePreview(buildRecordedRun({ totals: {} })));

    expect([chart?.kind, chart?.values[0]]).toEqual(['heartRate', 140]);
  });

  it('has no chart for a typed distance', () => {
    const content = buildContent({ totals: { distance: 5000 } });

    expect(completeTask(createRangePreview(content)).chart).toBeNull();
  });
});
