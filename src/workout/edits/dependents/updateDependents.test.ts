import { completeTask } from '@/utils/task';
import { buildContent, buildRange, buildSample, buildSeries } from '@test/builders/workouts';
import { createLap } from '../../model/laps';
import { updateDependents } from './updateDependents';

const RANGE = buildRange(0, 600);

describe('updateDependents', () => {
  it('leaves no distance in the laps of a workout that has none left', () => {
    const laps = [buildRange(0, 300), buildRange(300, 600)].map((range) =>
      createLap({ ...range, distanceM: 1000 }),
    );
    const before = buildContent({ ...RANGE, laps, totals: { distance: 2000 } });
    const edited = { ...before, totals: { distance: 0 } };

    const updated = completeTask(updateDependents(before, edited, { distanceRanges: [RANGE] }));

    expect(updated.laps.map(({ distanceM }) => distanceM)).toEqual([0, 0]);
  });

  it('removes speeds that are all 0 from a workout that gains a distance', () => {
    const speed = buildSeries('speed', [buildSample(0, 300, 0), buildSample(300, 600, 0)]);
    const before = buildContent({ ...RANGE, series: { speed }, totals: {} });

    const updated = completeTask(
      updateDependents(before, { ...before, totals: { distance: 500 } }),
    );

    expect(updated.series).toEqual({});
  });

  it('fits the speed of a triathlon’s run to the distance', () => {
    const runSpeed = buildSeries('runSpeed', [buildSample(0, 600, 3)]);
    const before = buildContent({ ...RANGE, series: { runSpeed }, totals: { distance: 1800 } });

    const updated = completeTask(
      updateDependents(before, { ...before, totals: { distance: 2400 } }),
    );

    expect(updated.series.runSpeed.samples).toEqual([buildSample(0, 600, 4)]);
  });
});
