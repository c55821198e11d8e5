import { createHealthConnectCapabilities } from '@/healthStore/healthConnect/capabilities';
import { createHealthKitCapabilities } from '@/healthStore/healthKit/capabilities';
import { completeTask } from '@/utils/task';
import { ANDROID_CAPABILITIES } from '@test/builders/capabilities';
import {
  buildContent,
  buildPoint,
  buildRange,
  buildSample,
  buildSeries,
  START_MS,
} from '@test/builders/workouts';
import { createLap } from '../model/laps';
import type { WorkoutContent } from '../model/workout';
import type { StoreCapabilities } from './healthStore';
import { normalizeForStore } from './normalizeForStore';

const HEALTH_KIT = createHealthKitCapabilities(18);
const HEALTH_CONNECT = createHealthConnectCapabilities(34);

function normalizeRun(overrides: Partial<WorkoutContent>, capabilities: StoreCapabilities) {
  return completeTask(normalizeForStore(buildContent(overrides), capabilities));
}

describe('normalizeForStore', () => {
  it('drops and names a metric that the store lacks', () => {
    expect(normalizeRun({ effortScore: 7 }, HEALTH_CONNECT)).toMatchObject({
      content: { effortScore: null },
      losses: [{ type: 'metric', kind: 'effortScore' }],
    });
  });

  it('does not name a speed that the distance samples still show', () => {
    const series = {
      speed: buildSeries('speed', [buildSample(0, 0, 1.5)]),
      distance: buildSeries('distance', [buildSample(0, 60, 90), buildSample(60, 120, 80)]),
    };

    expect(normalizeRun({ activityType: 'hiking', series }, HEALTH_KIT).losses).toEqual([]);
  });

  it('replaces and names an activity type that the store lacks', () => {
    expect(normalizeRun({ activityType: 'kickboxing' }, HEALTH_CONNECT)).toMatchObject({
      content: { activityType: 'martialArts' },
      losses: [{ type: 'activityType', requestedType: 'kickboxing', storedType: 'martialArts' }],
    });
  });

  it('converts a zone name to its offset where names are not stored', () => {
    const { content } = normalizeRun({ timeZone: 'Asia/Tokyo' }, HEALTH_CONNECT);

    expect(content.timeZone).toBe('+09:00');
  });

  it('separates overlapping laps and drops empty ones on Health Connect', () => {
    const laps = [buildRange(0, 100), buildRange(90, 200), buildRange(200, 200)].map(createLap);

    const { content } = normalizeRun({ laps }, HEALTH_CONNECT);

    expect(content.laps).toMatchObject([buildRange(0, 100), buildRange(100, 200)]);
  });

  it('cuts a long distance sample at the laps in HealthKit', () => {
    const laps = [
      createLap({ ...buildRange(0, 1500), distanceM: 6000 }),
      createLap({ ...buildRange(1500, 3000), distanceM: 4000 }),
    ];
    const series = { distance: buildSeries('distance', [buildSample(0, 3000, 10_000)]) };

    const { content } = normalizeRun({ laps, series, totals: { distance: 10_000 } }, HEALTH_KIT);

    expect(content.series.distance.samples).toEqual([
      buildSample(0, 1500, 6000),
      buildSample(1500, 3000, 4000),
    ]);
  });

  it.each([
    ['markers', { kind: 'marker' }],
    ['setExercises', { kind: 'segment', passthrough: { segmentType: 51, exerciseType: 70 } }],
  ] as const)('names the %s that a run in Health Connect cannot hold', (type, fields) => {
    const laps = [createLap({ ...buildRange(60, 90), ...fields })];

    expect(normalizeRun({ laps }, HEALTH_CONNECT).losses).toEqual([{ type }]);
  });

  it.each([
    ['HealthKit', HEALTH_KIT, [{ type: 'lapEnergy' }]],
    ['Health Connect', HEALTH_CONNECT, []],
  ])(
    'names the lap energy that %s loses beside a total without samples',
    (_name, store, expected) => {
      const laps = [
        createLap({ ...buildRange(0, 1500), energyKcal: 300 }),
        createLap({ ...buildRange(1500, 3000), energyKcal: 200 }),
      ];

      expect(normalizeRun({ laps, totals: { energy: 500 } }, store).losses).toEqual(expected);
    },
  );

  it('drops resting energy without active energy on Health Connect, and names it', () => {
    const { content, losses } = normalizeRun({ totals: { restingEnergy: 60 } }, HEALTH_CONNECT);

    expect([content.totals, losses]).toEqual([{}, [{ type: 'restingEnergy' }]]);
  });

  describe('totals', () => {
    const distance = buildSeries('distance', [buildSample(0, 60, 100), buildSample(60, 120, 300)]);

    it('adds no sample to a total that the store holds on the workout', () => {
      expect(normalizeRun({ totals: { energy: 500 } }, HEALTH_KIT).content.series).toEqual({});
    });

    it('writes a total without samples as one manual sample', () => {
      const { content } = normalizeRun({ totals: { energy: 500 } }, ANDROID_CAPABILITIES);

      expect(content.series.energy).toEqual({
        kind: 'energy',
        isManual: true,
        samples: [buildSample(0, 3000, 500)],
      });
    });

    it('keeps only the total of a kind that is stored as an attribute', () => {
      const elevation = buildSeries('elevation', [buildSample(0, 60, 4), buildSample(60, 120, 6)]);

      const { content } = normalizeRun({ series: { elevation } }, HEALTH_KIT);

      expect([content.totals, content.series]).toEqual([{ elevation: 10 }, {}]);
    });

    it('keeps a total that differs from its samples where the workout stores it', () => {
      const { content } = normalizeRun(
        { totals: { distance: 800 }, series: { distance } },
        HEALTH_KIT,
      );

      expect(content).toMatchObject({ totals: { distance: 800 }, series: { distance } });
    });

    it('scales the samples to the total where only samples are stored', () => {
      const { content } = normalizeRun(
        { totals: { distance: 800 }, series: { distance } },
        HEALTH_CONNECT,
      );

      expect(content.series.distance?.samples.map(({ value }) => value)).toEqual([200, 600]);
    });

    it('rounds steps to positive integers with the same total', () => {
      const samples = [0.4, 0.4, 0.4, 1.8].map((value, index) =>
        buildSample(index, index + 1, value),
      );

      const { content } = normalizeRun(
        { series: { steps: buildSeries('steps', samples) } },
        HEALTH_CONNECT,
      );

      expect(content.series.steps?.samples).toEqual([buildSample(1, 2, 1), buildSample(3, 4, 2)]);
    });

    it('divides a sample above the largest interval value', () => {
      const { content } = normalizeRun({ totals: { distance: 1_200_000 } }, HEALTH_CONNECT);

      expect(content.series.distance?.samples).toEqual([
        buildSample(0, 1500, 600_000),
        buildSample(1500, 3000, 600_000),
      ]);
    });

    it('widens an instant sample at the end to the last millisecond', () => {
      const energy = buildSeries('energy', [buildSample(3000, 3000, 5)]);

      const { content } = normalizeRun({ series: { energy } }, HEALTH_CONNECT);

      expect(content.series.energy?.samples).toEqual([buildSample(2999.999, 3000, 5)]);
    });
  });

  describe('cadence on foot in HealthKit', () => {
    const cadence = buildSeries('cadence', [buildSample(0, 30, 180)]);
    const steps = buildSeries('steps', [buildSample(0, 30, 80)]);

    it('is written as steps', () => {
      const { content } = normalizeRun({ series: { cadence } }, HEALTH_KIT);

      expect(content.series.steps?.samples).toEqual([buildSample(0, 30, 90)]);
    });

    it('replaces manual steps when it is recorded', () => {
      const { content } = normalizeRun(
        { series: { cadence, steps: { ...steps, isManual: true } } },
        HEALTH_KIT,
      );

      expect(content.series.cadence).toEqual(cadence);
    });
  });

  describe('route', () => {
    const route = Array.from({ length: 1000 }, (_, index) => buildPoint(index, index * 3));
    const limitedStore = { ...HEALTH_CONNECT, maxRoutePointCount: 30 };

    it.each([
      ['HealthKit', HEALTH_KIT, [0, 1, 2_999_999, 3_000_000]],
      ['Health Connect', HEALTH_CONNECT, [0, 1, 2_999_998, 2_999_999]],
    ])(
      'gets increasing times inside the workout for %s',
      (_name, capabilities, expectedOffsetsMs) => {
        const points = [0, 0, 3000, 3000].map((offsetSec) => buildPoint(offsetSec, 0));

        const { content } = normalizeRun({ route: points }, capabilities);

        expect(content.route.map(({ timeMs }) => timeMs - START_MS)).toEqual(expectedOffsetsMs);
      },
    );

    it('is reduced to the point limit, which is named', () => {
      const { losses } = normalizeRun({ route }, limitedStore);

      expect(losses).toEqual([{ type: 'routePoints', requestedCount: 1000, storedCount: 30 }]);
    });

    it('keeps its ends and a corner when it is reduced', () => {
      const corner = { ...route[517], lon: 8.01 };
      const detour = route.map((point, index) => (index === 517 ? corner : point));

      const { content } = normalizeRun({ route: detour }, limitedStore);

      expect(content.route).toEqual(expect.arrayContaining([route[0], corner, route[999]]));
    });
  });
});
