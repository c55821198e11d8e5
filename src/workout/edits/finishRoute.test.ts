import { completeTask } from '@/utils/task';
import { analyzeContent } from '@test/builders/analysis';
import { ANDROID_CAPABILITIES, IOS_CAPABILITIES } from '@test/builders/capabilities';
import { buildPath } from '@test/builders/paths';
import { buildInstantSeries, buildRoute, buildRunAlong } from '@test/builders/repair';
import { saveAndRead } from '@test/builders/sourceWorkouts';
import { buildPoint, buildRange, buildSample, buildSeries } from '@test/builders/workouts';
import { createLap } from '../model/laps';
import { finishRoute } from './finishRoute';

const RECORDED_SPLITS_SEC = [
  275, 265, 270, 280, 260, 270, 270, 285, 255, 270, 265, 275, 270, 260, 280,
];
/** 15 km due north in 1:07:30, with a point every 5 s. */
const FIRST_15_KM = buildRunAlong(
  buildRoute(...RECORDED_SPLITS_SEC.map((splitSec) => [splitSec, 1000 / splitSec])).filter(
    (_, offsetSec) => offsetSec % 5 === 0,
  ),
);
const HALF_MARATHON = { edge: 'end', waypoints: buildPath([0, 21_100]), activeMs: 6_300_000 };

function finishRun(content, overrides = {}) {
  return completeTask(finishRoute(content, { ...HALF_MARATHON, ...overrides }))?.content;
}

function listSplitsSec(content) {
  return analyzeContent(content).splits.segments.map(({ activeSec }) => activeSec);
}

describe('finishRoute', () => {
  it('ends the half marathon at 21.1 km in 1:45:00', () => {
    expect(finishRun(FIRST_15_KM)).toMatchObject({
      ...buildRange(0, 6300),
      totals: { distance: expect.closeTo(21_100) },
    });
  });

  it.each([IOS_CAPABILITIES, ANDROID_CAPABILITIES])(
    'keeps its 15 splits when saved on $platform',
    async (capabilities) => {
      const { content } = await saveAndRead(finishRun(FIRST_15_KM), capabilities);

      expect(listSplitsSec(content).slice(0, 15)).toEqual(RECORDED_SPLITS_SEC);
    },
  );

  it.each([
    ['no samples', {}],
    ['one sample', { distance: buildSeries('distance', [buildSample(0, 4050, 15_600)]) }],
    ['samples that fall short of it', FIRST_15_KM.series],
  ])('keeps the splits of a distance that is longer than its route, with %s', (_name, series) => {
    const content = { ...FIRST_15_KM, totals: { distance: 15_600 }, series };

    expect(listSplitsSec(finishRun(content)).slice(0, 15)).toEqual(
      listSplitsSec(content).slice(0, 15),
    );
  });

  it('covers the added part at an even pace', () => {
    expect(listSplitsSec(finishRun(FIRST_15_KM)).slice(15, 21)).toEqual(
      Array(6).fill(expect.closeTo(368.85, 1)),
    );
  });

  it('invents no sensor values', () => {
    const sensors = {
      heartRate: buildInstantSeries('heartRate', Array(82).fill(160), 50),
      speed: buildInstantSeries('speed', Array(82).fill(3.7), 50),
      energy: buildSeries('energy', [buildSample(0, 4050, 1000)]),
    };

    const { series, totals } = finishRun({
      ...FIRST_15_KM,
      totals: { distance: 15_000, energy: 1000 },
      series: sensors,
    });

    expect(series).toEqual({ ...sensors, distance: expect.anything() });
    expect(totals.energy).toBe(1000);
  });

  it('adds one lap after the recorded ones', () => {
    const laps = [
      createLap({ ...buildRange(0, 1350), distanceM: 5002 }),
      createLap({ ...buildRange(1350, 4050), distanceM: 9998 }),
    ];

    expect(finishRun({ ...FIRST_15_KM, laps }).laps).toEqual([
      ...laps,
      createLap({ ...buildRange(4050, 6300), distanceM: expect.closeTo(6100) }),
    ]);
  });

  it('adds the climb of a course', () => {
    const route = FIRST_15_KM.route.map((point) => ({ ...point, altM: 400 }));
    const waypoints = [buildPoint(0, 15_000, 350), buildPoint(0, 21_100, 410)];

    const finished = finishRun(
      { ...FIRST_15_KM, route, totals: { distance: 15_000, elevation: 12 } },
      { waypoints },
    );

    expect(finished.totals.elevation).toBeCloseTo(72);
  });

  it('gives a drawn line no altitudes', () => {
    const route = FIRST_15_KM.route.map((point) => ({ ...point, altM: 400 }));

    expect(finishRun({ ...FIRST_15_KM, route }).route.at(-1).altM).toBeNull();
  });

  it('moves the start back for a watch that started late', () => {
    const finished = finishRun(FIRST_15_KM, {
      edge: 'start',
      waypoints: buildPath([0, -2000]),
      activeMs: 4_650_000,
    });

    expect(finished).toMatchObject(buildRange(-600, 4050));
    expect(listSplitsSec(finished)).toEqual([300, 300, ...RECORDED_SPLITS_SEC]);
  });

  it('counts the distance once where the watch ran on without GPS', () => {
    const content = { ...FIRST_15_KM, route: FIRST_15_KM.route.slice(0, 500) };

    const finished = finishRun(content, { waypoints: buildPath([0, 15_100]), activeMs: 4_050_000 });

    expect(finished.totals.distance).toBeCloseTo(15_100);
  });

  it.each([
    ['end', FIRST_15_KM.route.slice(0, -1), 21_100],
    ['start', FIRST_15_KM.route.slice(1), -6100],
  ])('counts the seconds between the last point and the %s once', (edge, route, northM) => {
    const finished = finishRun(
      { ...FIRST_15_KM, route },
      { edge, waypoints: buildPath([0, northM]) },
    );

    expect(finished.totals.distance).toBeCloseTo(21_100);
  });

  it('first takes in a recording that passes the end of the workout', () => {
    const finished = finishRun({ ...FIRST_15_KM, ...buildRange(0, 3000) });

    expect(listSplitsSec(finished).slice(0, 15)).toEqual(RECORDED_SPLITS_SEC);
  });

  it.each([4_050_000, 3_000_000])(
    'is impossible in %i ms, which leaves the added part no time',
    (activeMs) => {
      expect(finishRun(FIRST_15_KM, { activeMs })).toBeUndefined();
    },
  );
});
