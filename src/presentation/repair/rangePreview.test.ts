import { skipYield } from '@/utils/batches';
import { buildContent, buildRange, buildRecordedRun } from '@test/builders/workouts';
import { createRangePreview } from './rangePreview';

describe('createRangePreview', () => {
  it('gives the figures of a range', async () => {
    const { getFigures } = await createRangePreview(buildRecordedRun(), skipYield);

    expect(getFigures(buildRange(600, 2400))).toMatchObject({
      activeSec: 1200,
      totals: { distance: 4000, energy: 280 },
      stats: { heartRate: { avg: 145 } },
    });
  });

  it('charts the speed, with a gap for a pause', async () => {
    const { chart } = await createRangePreview(buildRecordedRun(), skipYield);

    expect(chart?.values.slice(49, 51)).toEqual([expect.closeTo(3.33), null]);
  });

  it('charts the heart rate of a workout without a distance', async () => {
    const { chart } = await createRangePreview(buildRecordedRun({ totals: {} }), skipYield);

    expect([chart?.kind, chart?.values[0]]).toEqual(['heartRate', 140]);
  });

  it('has no chart for a typed distance', async () => {
    const content = buildContent({ totals: { distance: 5000 } });

    expect((await createRangePreview(content, skipYield)).chart).toBeNull();
  });
});
