import { completeTask } from '@/utils/task';
import { IOS_CAPABILITIES } from '@test/builders/capabilities';
import { buildInstantSeries } from '@test/builders/repair';
import {
  buildContent,
  buildRange,
  buildRecordedRun,
  buildSample,
  buildSeries,
  START_MS,
} from '@test/builders/workouts';
import type { ActivityType } from '../model/activity';
import type { WorkoutContent } from '../model/workout';
import { computeWorkoutStats } from '../series/seriesStats';
import { splitWorkout } from './splitWorkout';

function splitAt(content: WorkoutContent, offsetSec: number, secondType: ActivityType = 'running') {
  return completeTask(
    splitWorkout(content, START_MS + offsetSec * 1000, ['running', secondType], IOS_CAPABILITIES),
  );
}

describe('splitWorkout', () => {
  it('divides the time and the totals at the chosen moment', () => {
    expect(splitAt(buildRecordedRun(), 750)).toMatchObject([
      { ...buildRange(0, 750), totals: { distance: 2500, energy: 175, steps: 2100 } },
      { ...buildRange(750, 3600), totals: { distance: 7500, energy: 525, steps: 6300 } },
    ]);
  });

  it.each([1500, 1800, 2100])('leaves the pause at %i s out of both parts', (offsetSec) => {
    expect(splitAt(buildRecordedRun(), offsetSec)).toMatchObject([
      { ...buildRange(0, 1500), pauses: [], totals: { distance: 5000 } },
      { ...buildRange(2100, 3600), pauses: [], totals: { distance: 5000 } },
    ]);
  });

  it('keeps the energy that was recorded during that pause', () => {
    const samples = [
      buildSample(0, 1500, 300),
      buildSample(1500, 2100, 30),
      buildSample(2100, 3600, 370),
    ];
    const content = buildRecordedRun({ series: { energy: buildSeries('energy', samples) } });

    expect(splitAt(content, 2100).map(({ totals }) => totals.energy)).toEqual([330, 370]);
  });

  it('gives a sample at the chosen moment to the second part only', () => {
    const series = { heartRate: buildInstantSeries('heartRate', [140, 150], 1000) };

    const parts = splitAt(buildContent({ series }), 1000);

    expect(parts.map((part) => part.series.heartRate?.samples)).toEqual([
      [buildSample(0, 0, 140)],
      [buildSample(1000, 1000, 150)],
    ]);
  });

  it('gives each part its own activity type', () => {
    const parts = splitAt(buildRecordedRun(), 750, 'walking');

    expect(parts.map((part) => part.activityType)).toEqual(['running', 'walking']);
  });

  it('does not turn steps per minute into revolutions per minute', () => {
    const series = { cadence: buildInstantSeries('cadence', [170, 172], 2000) };

    const parts = splitAt(buildContent({ series }), 1000, 'cycling');

    expect(parts.map((part) => Object.keys(part.series))).toEqual([['cadence'], []]);
  });

  it('gives a typed average and maximum to both parts', () => {
    const heartRate = { avg: 150, max: 181 };

    const parts = splitAt(buildRecordedRun({ series: {}, summaryStats: { heartRate } }), 400);

    const expected = { heartRate: { avg: expect.closeTo(150), max: 181 } };
    expect(completeTask(computeWorkoutStats(parts[0]))).toEqual(expected);
    expect(completeTask(computeWorkoutStats(parts[1]))).toEqual(expected);
  });
});
