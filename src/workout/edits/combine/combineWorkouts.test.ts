import { completeTask } from '@/utils/task';
import { createLap } from '@/workout/model/laps';
import type { MetricSeries } from '@/workout/model/metric';
import type { WorkoutContent } from '@/workout/model/workout';
import { movePoint } from '@dev/sampleData/idleRecording';
import { SOURCE_STYLES } from '@dev/sampleData/sourceStyles';
import { IOS_CAPABILITIES } from '@test/builders/capabilities';
import { buildInstantSeries } from '@test/builders/repair';
import { listSampleOrigins } from '@test/builders/sampleOrigins';
import { buildSourceSeed, readSeedRecord } from '@test/builders/sourceWorkouts';
import { buildSwim, listLengthTimesSec } from '@test/builders/swims';
import {
  buildContent,
  buildPoint,
  buildRange,
  buildSample,
  buildSeries,
} from '@test/builders/workouts';
import { shiftWorkout } from '../shiftWorkout';
import { alignRecordings } from './alignRecordings';
import { listSelectableParts, type CombineSources } from './combineSources';
import { combineWorkouts } from './combineWorkouts';

function combinePair(
  base: WorkoutContent,
  other: WorkoutContent,
  sources: CombineSources = {},
  offsetMs = 0,
) {
  const pair = completeTask(
    alignRecordings({ base, other }, offsetMs, base.activityType, IOS_CAPABILITIES),
  );
  return completeTask(combineWorkouts(pair, sources));
}

/** Returns a run due north at 3 m/s, sampled every 10 s. Its device measures `stepM` for each 30 m. */
function buildRun(fromSec: number, toSec: number, { stepM = 30, altM = 400 } = {}) {
  const offsetsSec = Array.from(
    { length: (toSec - fromSec) / 10 + 1 },
    (_, index) => fromSec + index * 10,
  );
  const samples = offsetsSec
    .slice(1)
    .map((offsetSec) => buildSample(offsetSec - 10, offsetSec, stepM));
  return buildContent({
    ...buildRange(fromSec, toSec),
    route: offsetsSec.map((offsetSec) => buildPoint(offsetSec, offsetSec * 3, altM)),
    series: { distance: buildSeries('distance', samples) },
    totals: { distance: samples.length * stepM },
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

/** Returns the run of 600 s without points from 200 s to 300 s, where its device counted `gapM`. */
function buildRunWithDropout(gapM: number) {
  const run = buildRun(0, 600);
  const samples = run.series.distance!.samples.toSpliced(20, 10, buildSample(200, 300, gapM));
  return {
    ...run,
    route: run.route.toSpliced(21, 9),
    series: { distance: buildSeries('distance', samples) },
    totals: { distance: 1500 + gapM },
  };
}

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

describe('combining a workout with itself', () => {
  it.each(Object.keys(SOURCE_STYLES))(
    'changes nothing of a %s workout, whatever the sources',
    async (sourceStyle) => {
      const { content } = await readSeedRecord(buildSourceSeed(sourceStyle, 2));
      const parts = listSelectableParts({ base: content, other: content });
      const sources = Object.fromEntries(
        parts.map((part, index) => [part, index % 2 ? 'base' : 'other']),
      );

      expect(combinePair(content, content, sources)).toEqual(content);
    },
  );

  it('adds no altitude to a point without one', () => {
    const run = { ...buildRun(0, 600), totals: { distance: 1800, elevation: 5 } };
    const content = { ...run, route: run.route.with(5, buildPoint(50, 150, null)) };

    expect(combinePair(content, content, { elevation: 'other' })).toEqual(content);
  });
});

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

describe('combining totals', () => {
  it.each([
    ['base', 1800],
    ['other', 1860],
  ] as const)('counts shared time once, by the route of %s', (side, distance) => {
    expect(
      combinePair(buildRun(0, 600), buildRun(0, 600, { stepM: 31 }), { route: side }).totals,
    ).toEqual({ distance });
  });

  it('adds the time before and after the chosen recording', () => {
    expect(combinePair(buildRun(100, 400), buildRun(0, 600, { stepM: 31 }))).toMatchObject({
      ...buildRange(0, 600),
      totals: { distance: expect.closeTo(900 + 930) },
      route: { length: 61 },
    });
  });

  it('adds its part of a total without samples', () => {
    const [base, other] = [
      buildContent({ ...buildRange(0, 600), totals: { energy: 100 } }),
      buildContent({ ...buildRange(300, 900), totals: { energy: 120 } }),
    ];

    expect(combinePair(base, other).totals).toEqual({ energy: 160 });
  });

  it.each([
    ['lost', 100],
    ['counted by another sensor', 300],
  ])('gives the whole distance when that of a GPS dropout was %s', (_name, gapM) => {
    expect(combinePair(buildRunWithDropout(gapM), buildRun(0, 600)).totals.distance).toBeCloseTo(
      1800,
    );
  });

  it('adds nothing for a dropout that the device made up for afterwards', () => {
    const run = buildRunWithDropout(0);
    const samples = run.series.distance.samples.with(21, buildSample(300, 310, 330));
    const base = {
      ...run,
      series: { distance: buildSeries('distance', samples) },
      totals: { distance: 1800 },
    };

    expect(combinePair(base, buildRun(0, 600)).totals.distance).toBe(1800);
  });

  it('keeps a pause of the chosen route, through which the other moved', () => {
    const base = { ...buildRunWithDropout(0), pauses: [buildRange(200, 300)] };

    expect(combinePair(base, buildRun(0, 600))).toEqual(base);
  });
});

describe('combining with a workout that has only totals', () => {
  function buildTypedRun(fromSec: number, toSec: number, distance: number) {
    return buildContent({ ...buildRange(fromSec, toSec), totals: { distance } });
  }

  it('adds nothing for a typed start that is too early', () => {
    expect(combinePair(buildRun(120, 720), buildTypedRun(0, 610, 1900))).toEqual(
      buildRun(120, 720),
    );
  });

  it('gives a typed base the times of the recording', () => {
    expect(combinePair(buildTypedRun(0, 610, 1900), buildRun(120, 720))).toMatchObject({
      ...buildRange(120, 720),
      totals: { distance: 1900 },
    });
  });

  it.each([
    ['without', 500],
    ['with', 600],
  ])('keeps a recorded pause when the duration was typed %s it', (_name, durationSec) => {
    const paused = { ...buildRunWithDropout(0), pauses: [buildRange(200, 300)] };

    expect(combinePair(buildTypedRun(0, durationSec, 1550), paused)).toMatchObject({
      ...buildRange(0, 600),
      pauses: [buildRange(200, 300)],
      totals: { distance: 1550 },
    });
  });

  it.each(['base', 'other'] as const)(
    'completes a recording that stopped early to the typed total, with the distance of %s',
    (side) => {
      expect(
        combinePair(buildRun(0, 600), buildTypedRun(60, 1260, 2500), { distance: side }),
      ).toMatchObject({ ...buildRange(0, 1200), totals: { distance: expect.closeTo(2500) } });
    },
  );
});

describe('combining routes', () => {
  it('fills a dropout, with no step in the altitude', () => {
    expect(combinePair(buildRunWithDropout(300), buildRun(0, 600, { altM: 425 })).route).toEqual(
      buildRun(0, 600).route,
    );
  });

  it('fills nothing from a route that was elsewhere', () => {
    const route = buildRun(0, 600).route.map((point) => movePoint(point, 5000, 0));

    expect(
      combinePair(buildRunWithDropout(300), { ...buildRun(0, 600), route }).route,
    ).toHaveLength(52);
  });

  it('takes the altitudes together with the elevation gain', () => {
    const base = { ...buildRun(0, 600), totals: { distance: 1800, elevation: 40 } };
    const other = { ...buildRun(0, 600, { altM: 425 }), totals: { distance: 1800, elevation: 12 } };

    expect(combinePair(base, other, { elevation: 'other' })).toMatchObject({
      route: other.route,
      totals: { elevation: 12 },
    });
  });
});

describe('combining laps', () => {
  const laps = [
    createLap({ ...buildRange(0, 200), distanceM: 600 }),
    createLap({ ...buildRange(200, 600), distanceM: 1200 }),
  ];

  it('measures them by the chosen distance', () => {
    const combined = combinePair(buildRun(0, 600, { stepM: 31 }), { ...buildRun(0, 600), laps });

    expect(combined.laps).toMatchObject([{ distanceM: 620 }, { distanceM: 1240 }]);
  });

  it('adds a lap for the time after them', () => {
    expect(combinePair({ ...buildRun(0, 600), laps }, buildRun(0, 900)).laps).toEqual([
      ...laps,
      createLap(buildRange(600, 900)),
    ]);
  });

  it('adds only whole lengths to a swim', () => {
    const combined = combinePair(buildSwim([30, 30]), buildSwim([32, 33, 31, 29]));

    expect([listLengthTimesSec(combined), combined.totals.distance]).toEqual([
      [30, 30, 31, 29],
      100,
    ]);
  });
});
