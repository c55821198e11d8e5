import { completeTask } from '@/utils/task';
import { analyzeContent } from '@test/builders/analysis';
import { buildPath, getCorner } from '@test/builders/paths';
import { buildInstantSeries, buildRoute, buildRunAlong } from '@test/builders/repair';
import {
  applyFix,
  buildLine,
  DRIFTED_ROUTE,
  DRIFTED_RUN,
  getDistanceM,
  PAUSE,
  ROUTE_WITH_GAP,
  SECTION,
  setAltitudes,
  STRAIGHT,
  TRUE_ROUTE,
} from '@test/builders/sections';
import {
  buildContent,
  buildPoint,
  buildRange,
  buildSample,
  buildSeries,
} from '@test/builders/workouts';
import { createLap } from '../model/laps';
import { getActiveMs } from '../model/timeline';
import { getPositionAtTime, sliceRoute } from '../route/routeSlices';
import { fixSection } from './fixSection';
import { spreadRoute } from './spreadRoute';

describe('a line', () => {
  it.each([
    ['samples', DRIFTED_RUN.series],
    ['one sample', { distance: buildSeries('distance', [buildSample(0, 1000, 4100)]) }],
    ['no samples', {}],
  ])('sets the distance of its time in a workout with %s', (_name, series) => {
    const fixed = applyFix({ ...DRIFTED_RUN, series }, STRAIGHT);

    expect([
      getDistanceM(fixed, 0, 300),
      getDistanceM(fixed, 300, 400),
      fixed.totals.distance,
    ]).toEqual([1200, 400, 4000].map((distanceM) => expect.closeTo(distanceM, 1)));
  });

  it('keeps the other splits of a total that is longer than its route', () => {
    const fixed = applyFix({ ...DRIFTED_RUN, series: {}, totals: { distance: 4510 } }, STRAIGHT);

    expect([getDistanceM(fixed, 0, 100), getDistanceM(fixed, 900, 1000)]).toEqual([
      expect.closeTo(440, 1),
      expect.closeTo(440, 1),
    ]);
  });

  it('sets a distance that the device had measured otherwise', () => {
    const fixed = applyFix(buildRunAlong(TRUE_ROUTE), buildLine(buildPath([150, 1400])));

    expect(fixed.totals.distance).toBeCloseTo(4100, 0);
  });

  it('passes each waypoint', () => {
    const fixed = applyFix(DRIFTED_RUN, buildLine(buildPath([-50, 1200], [-50, 1600])));

    expect(
      [310, 390].map((offsetSec) =>
        getCorner(getPositionAtTime(fixed.route, buildPoint(offsetSec, 0).timeMs)),
      ),
    ).toEqual([
      [-50, 1200],
      [-50, 1600],
    ]);
  });

  it('keeps the times of the recorded points', () => {
    const fixed = applyFix(DRIFTED_RUN, STRAIGHT);

    expect(fixed.route.map(({ timeMs }) => timeMs)).toEqual(
      DRIFTED_ROUTE.map(({ timeMs }) => timeMs),
    );
  });

  it.each([buildRange(0, 300), buildRange(400, 1000)])('keeps the points outside it', (range) => {
    expect(sliceRoute(applyFix(DRIFTED_RUN, STRAIGHT).route, range)).toEqual(
      sliceRoute(DRIFTED_ROUTE, range),
    );
  });

  it('keeps the heart rate', () => {
    const heartRate = buildInstantSeries('heartRate', Array(100).fill(150), 10);

    const fixed = applyFix({ ...DRIFTED_RUN, series: { heartRate } }, STRAIGHT);

    expect(fixed.series.heartRate).toBe(heartRate);
  });

  it('changes only the speeds inside it', () => {
    const speed = buildInstantSeries(
      'speed',
      [4, 4, 4, 4, 4, 4, 4.1, 5, 4.1, ...Array(11).fill(4)],
      50,
    );

    const fixed = applyFix({ ...DRIFTED_RUN, series: { ...DRIFTED_RUN.series, speed } }, STRAIGHT);

    expect(fixed.series.speed.samples.slice(6, 9).map(({ value }) => value)).toEqual([
      4.1,
      expect.closeTo(4),
      4.1,
    ]);
  });

  it('changes only the laps that it overlaps', () => {
    const laps = [
      createLap({ ...buildRange(0, 300), distanceM: 1203 }),
      createLap({ ...buildRange(300, 1000), distanceM: 2897 }),
    ];

    const fixed = applyFix({ ...DRIFTED_RUN, laps }, STRAIGHT);

    expect(fixed.laps.map(({ distanceM }) => distanceM)).toEqual([1203, expect.closeTo(2800, 1)]);
  });

  it('starts the route at its first waypoint', () => {
    const fixed = applyFix(DRIFTED_RUN, buildLine(buildPath([300, 0])), buildRange(0, 100));

    expect(getCorner(fixed.route[0])).toEqual([300, 0]);
  });

  it('ends the route at its last waypoint', () => {
    const fixed = applyFix(DRIFTED_RUN, buildLine(buildPath([300, 4000])), buildRange(900, 1000));

    expect(getCorner(fixed.route.at(-1))).toEqual([300, 4000]);
  });

  it('cannot be straight before the first recorded point', () => {
    expect(
      applyFix({ ...DRIFTED_RUN, route: TRUE_ROUTE.slice(200) }, STRAIGHT, buildRange(0, 100)),
    ).toBeUndefined();
  });

  it('keeps the times of a recording that was stretched', () => {
    const route = DRIFTED_ROUTE.map((point, index) => ({
      ...point,
      timeMs: point.timeMs - index * 17,
    }));

    const fixed = applyFix({ ...DRIFTED_RUN, route, series: {} }, STRAIGHT);

    expect(fixed.route.slice(0, 300)).toEqual(route.slice(0, 300));
  });

  it('keeps the pace of a route with generated times unknown', () => {
    const content = buildContent({ ...buildRange(0, 1000), totals: { distance: 4000 } });
    const course = [0, 1111, 1777, 2999, 4000].map((northM) => buildPoint(0, northM));
    const route = completeTask(spreadRoute({ route: course, pauses: [] }, content));

    const fixed = applyFix({ ...content, route }, buildLine(buildPath([150, 1400])));

    expect(analyzeContent(fixed).distanceCurve).toMatchObject({
      total: expect.closeTo(4100, 0),
      resolution: 'none',
    });
  });
});

describe('a line across a gap', () => {
  function buildRunWithGap(...gapSamples) {
    const samples = [buildSample(0, 300, 1200), ...gapSamples, buildSample(400, 1000, 2400)];
    const distance = samples.reduce((sum, { value }) => sum + value, 0);
    return {
      ...buildRunAlong(ROUTE_WITH_GAP),
      totals: { distance },
      series: { distance: buildSeries('distance', samples) },
    };
  }

  it('adds the distance that no sample holds', () => {
    expect(applyFix(buildRunWithGap(), STRAIGHT).totals.distance).toBeCloseTo(4000);
  });

  it('gives a distance to a lap that had none', () => {
    const laps = [createLap({ ...SECTION, distanceM: 0 })];

    expect(applyFix({ ...buildRunWithGap(), laps }, STRAIGHT).laps[0].distanceM).toBeCloseTo(400);
  });

  it('has a point every 10 seconds', () => {
    expect(sliceRoute(applyFix(buildRunWithGap(), STRAIGHT).route, SECTION)).toHaveLength(11);
  });

  it('spreads a distance that the device added at once', () => {
    const fixed = applyFix(buildRunWithGap(buildSample(399, 400, 400)), STRAIGHT);

    expect(getDistanceM(fixed, 300, 350)).toBeCloseTo(200);
  });

  it('keeps the pace that a sensor measured', () => {
    const samples = [60, 60, 140, 140].map((distanceM, index) =>
      buildSample(300 + index * 25, 325 + index * 25, distanceM),
    );

    expect(getDistanceM(applyFix(buildRunWithGap(...samples), STRAIGHT), 300, 350)).toBeCloseTo(
      120,
    );
  });

  it('covers no distance in a pause that stays', () => {
    const fixed = applyFix(
      { ...buildRunWithGap(), pauses: [SECTION] },
      STRAIGHT,
      buildRange(200, 500),
    );

    expect([getDistanceM(fixed, 200, 300), getDistanceM(fixed, 300, 400)]).toEqual([
      expect.closeTo(400),
      0,
    ]);
  });

  it('can count a pause as active time', () => {
    const fixed = applyFix({ ...buildRunWithGap(), pauses: [SECTION] }, buildLine([], true));

    expect(fixed).toMatchObject({ pauses: [], totals: { distance: expect.closeTo(4000) } });
  });

  it('is impossible inside a pause that stays', () => {
    expect(applyFix({ ...buildRunWithGap(), pauses: [SECTION] }, STRAIGHT)).toBeUndefined();
  });
});

describe('a pause', () => {
  /** A lift covers 600 m and climbs 200 m between 300 s and 400 s. */
  const RUN_WITH_LIFT = setAltitudes(
    buildRunAlong(buildRoute([300, 4], [100, 6], [600, 4])),
    (offsetSec) =>
      Math.min(Math.max(offsetSec - 310, 0), 80) * 2.5 + Math.max(offsetSec - 500, 0) / 10,
    250,
  );

  it.each([
    ['samples', RUN_WITH_LIFT.series],
    ['only totals', {}],
  ])('removes the distance and the climb of a lift from a workout with %s', (_name, series) => {
    expect(applyFix({ ...RUN_WITH_LIFT, series }, PAUSE).totals).toEqual({
      distance: expect.closeTo(3600),
      elevation: expect.closeTo(50),
    });
  });

  it('shortens the active time', () => {
    expect(getActiveMs(applyFix(RUN_WITH_LIFT, PAUSE))).toBe(900_000);
  });

  it('keeps the route', () => {
    expect(applyFix(RUN_WITH_LIFT, PAUSE).route).toBe(RUN_WITH_LIFT.route);
  });

  it('keeps a total that never held the ride', () => {
    const route = buildRoute([300, 1], [100, 20], [600, 1]);

    const fixed = applyFix(
      { ...buildRunAlong(route), series: {}, totals: { distance: 900 } },
      PAUSE,
    );

    expect(fixed.totals.distance).toBe(900);
  });

  it('cannot cover the whole workout', () => {
    expect(applyFix(RUN_WITH_LIFT, PAUSE, buildRange(0, 1000))).toBeUndefined();
  });
});

describe('a pause over a lift without GPS', () => {
  it('removes the climb, although no other step has any', () => {
    const route = [0, 10, 20, 30, 1230, 1240, 1250].map((offsetSec) =>
      buildPoint(offsetSec, offsetSec, offsetSec < 1230 ? 1000 : 1500),
    );
    const hike = buildContent({ ...buildRange(0, 1250), route, totals: { elevation: 500 } });

    const { content } = completeTask(fixSection(hike, buildRange(30, 1230), { method: 'pause' }));

    expect(content.totals.elevation).toBe(0);
  });
});
