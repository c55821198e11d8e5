import { createLap } from '@/workout/model/laps';
import { movePoint } from '@dev/sampleData/idleRecording';
import { SOURCE_STYLES } from '@dev/sampleData/sourceStyles';
import { buildRun, combinePair } from '@test/builders/combine';
import { buildSourceSeed, readSeedRecord } from '@test/builders/sourceWorkouts';
import { buildSwim, listLengthTimesSec } from '@test/builders/swims';
import {
  buildContent,
  buildPoint,
  buildRange,
  buildSample,
  buildSeries,
} from '@test/builders/workouts';
import { listSelectableParts } from './combineSources';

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
