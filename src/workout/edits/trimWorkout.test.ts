import { completeTask } from '@/utils/task';
import {
  buildContent,
  buildPoint,
  buildRange,
  buildRecordedRun,
  buildSample,
  buildSeries,
} from '@test/builders/workouts';
import { createLap } from '../model/laps';
import type { WorkoutContent } from '../model/workout';
import { computeWorkoutStats } from '../series/seriesStats';
import { trimWorkout } from './trimWorkout';

function trimTo(content: WorkoutContent, fromSec: number, toSec: number) {
  return completeTask(trimWorkout(content, buildRange(fromSec, toSec)));
}

/** 1 km in the first 1,500 s and 3 km in the second. */
const UNEVEN_ROUTE = [buildPoint(0, 0), buildPoint(1500, 1000), buildPoint(3000, 4000)];

describe('trimWorkout', () => {
  it('changes nothing when the range is the whole workout', () => {
    expect(trimTo(buildRecordedRun(), 0, 3600)).toEqual(buildRecordedRun());
  });

  it('prorates the interval samples that the range cuts', () => {
    const { series } = trimTo(buildRecordedRun(), 15, 75);

    expect(series.steps?.samples).toEqual([
      buildSample(15, 30, 42),
      buildSample(30, 60, 84),
      buildSample(60, 75, 42),
    ]);
  });

  it('keeps the value of a rate sample that the range cuts', () => {
    const cadence = buildSeries('cadence', [buildSample(0, 60, 170)]);

    const { series } = trimTo(buildContent({ series: { cadence } }), 0, 20);

    expect(series.cadence?.samples).toEqual([buildSample(0, 20, 170)]);
  });

  it('drops a series that has no sample in the range', () => {
    const power = buildSeries('power', [buildSample(2000, 2000, 250)]);

    expect(trimTo(buildContent({ series: { power } }), 0, 1000).series).toEqual({});
  });

  it('shortens a pause that the range cuts', () => {
    expect(trimTo(buildRecordedRun(), 0, 1800).pauses).toEqual([buildRange(1500, 1800)]);
  });

  it('prorates the distance of a lap that the range cuts', () => {
    const laps = [
      createLap({ ...buildRange(0, 1500), distanceM: 5000 }),
      createLap({ ...buildRange(2100, 3600), distanceM: 5000 }),
    ];

    const trimmed = trimTo(buildRecordedRun({ laps }), 0, 600);

    expect(trimmed.laps).toEqual([createLap({ ...buildRange(0, 600), distanceM: 2000 })]);
  });

  it('keeps the route points in the range', () => {
    const { route } = trimTo(buildRecordedRun(), 20, 60);

    expect(route).toEqual([buildPoint(30, 100, 401), buildPoint(60, 200, 402)]);
  });

  it('keeps a typed average and maximum', () => {
    const heartRate = { avg: 150, max: 170 };

    const trimmed = trimTo(buildContent({ summaryStats: { heartRate } }), 0, 600);

    expect(completeTask(computeWorkoutStats(trimmed))).toEqual({
      heartRate: { avg: 150, max: 170 },
    });
  });

  it('extends the workout when the range ends after it', () => {
    const trimmed = trimTo(buildContent({ totals: { energy: 600 } }), 1500, 4000);

    expect(trimmed).toMatchObject({ ...buildRange(1500, 4000), totals: { energy: 600 } });
  });

  it('rejects an empty range', () => {
    expect(() => trimTo(buildContent(), 60, 60)).toThrow(RangeError);
  });

  describe('totals', () => {
    it('follows the samples when the total differs from their sum', () => {
      const energy = buildSeries('energy', [
        buildSample(0, 1500, 100),
        buildSample(1500, 3000, 300),
      ]);
      const content = buildContent({ totals: { energy: 800 }, series: { energy } });

      expect(trimTo(content, 0, 1500).totals).toEqual({ energy: 200 });
    });

    it('follows the route for a distance without samples', () => {
      const content = buildContent({ totals: { distance: 4400 }, route: UNEVEN_ROUTE });

      expect(trimTo(content, 0, 1500).totals.distance).toBeCloseTo(1100);
    });

    it('follows the route inside one distance sample that spans the workout', () => {
      const distance = buildSeries('distance', [buildSample(0, 3000, 4000)]);
      const content = buildContent({
        totals: { distance: 4000 },
        series: { distance },
        route: UNEVEN_ROUTE,
      });

      expect(trimTo(content, 0, 1500).totals.distance).toBeCloseTo(1000);
    });

    it.each([
      { total: 2000, expected: 1000 },
      { total: 1000, expected: 1000 },
    ])('keeps $expected m of $total m when a 1 km route ends at the cut', ({ total, expected }) => {
      const route = UNEVEN_ROUTE.slice(0, 2);

      const trimmed = trimTo(buildContent({ totals: { distance: total }, route }), 0, 1500);

      expect(trimmed.totals.distance).toBeCloseTo(expected);
    });

    it('follows the altitudes for an elevation gain without samples', () => {
      const route = Array.from({ length: 101 }, (_, index) =>
        buildPoint(index * 30, index * 100, 400 + 5 * Math.min(index, 20)),
      );

      const trimmed = trimTo(buildContent({ totals: { elevation: 120 }, route }), 0, 1500);

      expect(trimmed.totals.elevation).toBe(120);
    });

    it('keeps a total that nothing divides', () => {
      const content = buildContent({ totals: { distance: 8000 } });

      expect(trimTo(content, 0, 2000).totals).toEqual({ distance: 8000 });
    });
  });
});
