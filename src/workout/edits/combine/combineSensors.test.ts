import { completeTask } from '@/utils/task';
import type { MetricSeries } from '@/workout/model/metric';
import type { WorkoutContent } from '@/workout/model/workout';
import { buildRun, combinePair } from '@test/builders/combine';
import { buildInstantSeries } from '@test/builders/repair';
import { listSampleOrigins } from '@test/builders/sampleOrigins';
import { buildContent, buildRange, buildSeries } from '@test/builders/workouts';
import { shiftWorkout } from '../shiftWorkout';

function buildHeartRateRun(values: number[], overrides: Partial<WorkoutContent> = {}) {
  const samples = buildInstantSeries('heartRate', values, 5).samples.filter(
    ({ value }) => value > 0,
  );
  return buildContent({
    ...buildRange(0, 600),
    series: { heartRate: buildSeries('heartRate', samples) },
    ...overrides,
  });
}

function addDevice(content: WorkoutContent, model: string) {
  const entries = Object.values(content.series).map((series) => [
    series.kind,
    { ...series, passthrough: { model } },
  ]);
  return { ...content, series: Object.fromEntries(entries) };
}

function listDeviceModels(series: MetricSeries) {
  return listSampleOrigins(series).map(({ passthrough }) => passthrough?.model);
}

describe('combining sensors', () => {
  it('adds what only the other recorded, on the clock of the base', () => {
    const watch = completeTask(shiftWorkout(buildHeartRateRun([140, 141]), 12_000));

    expect(combinePair(buildRun(0, 600), watch, {}, -12_000)).toEqual({
      ...buildRun(0, 600),
      series: { ...buildRun(0, 600).series, ...buildHeartRateRun([140, 141]).series },
    });
  });

  it('takes samples from the other only in a dropout of the chosen one', () => {
    const strap = buildHeartRateRun([...Array(20).fill(150), 0, 0, 0, 0, 150, 150]);
    const watch = buildHeartRateRun(Array(26).fill(140));

    const { samples } = combinePair(watch, strap, { heartRate: 'other' }).series.heartRate!;

    expect(samples.slice(18).map(({ value }) => value)).toEqual([
      150, 150, 140, 140, 140, 140, 150, 150,
    ]);
  });

  it('gives the samples in a dropout the device that recorded them', () => {
    const strap = addDevice(buildHeartRateRun([...Array(20).fill(150), 0, 0, 0, 0, 150]), 'H10');
    const watch = addDevice(buildHeartRateRun(Array(25).fill(140)), 'Watch');

    const { heartRate } = combinePair(watch, strap, { heartRate: 'other' }).series;

    expect(listDeviceModels(heartRate).slice(19)).toEqual([
      'H10',
      ...Array(4).fill('Watch'),
      'H10',
    ]);
  });

  it('gives the distance after one device stopped the device that recorded it', () => {
    const watch = addDevice(buildRun(0, 30), 'Watch');

    const { distance } = combinePair(watch, addDevice(buildRun(0, 50), 'Phone')).series;

    expect(listDeviceModels(distance)).toEqual(['Watch', 'Watch', 'Watch', 'Phone', 'Phone']);
  });

  it('replaces a typed average with the chosen recording', () => {
    const typed = buildContent({ summaryStats: { heartRate: { avg: 120, max: null } } });

    expect(
      combinePair(typed, buildHeartRateRun([140]), { heartRate: 'other' }).summaryStats,
    ).toEqual({});
  });
});
