import { completeTask } from '@/utils/task';
import { analyzeContent } from '@test/builders/analysis';
import { buildPath, buildPacedRoute, getCorner } from '@test/builders/paths';
import { buildInstantSeries, buildRoute, buildRunAlong } from '@test/builders/repair';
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
import { getAmountInRange } from '../series/curve';
import { fixSection } from './fixSection';
import { spreadRoute } from './spreadRoute';

const PAUSE = { method: 'pause' };
const STRAIGHT = buildLine([]);
const SECTION = buildRange(300, 400);
/** 4,000 m due north in 1,000 s. */
const TRUE_ROUTE = buildRoute([1000, 4]);
/** Between 300 s and 400 s it strays 150 m east, which makes those 400 m into 500 m. */
const DRIFTED_ROUTE = [
  ...TRUE_ROUTE.slice(0, 300),
  ...buildPacedRoute(
    [
      [0, 1200],
      [150, 1400],
      [0, 1600],
    ],
    5,
  ).map((point) => ({ ...point, timeMs: point.timeMs + 300_000 })),
  ...TRUE_ROUTE.slice(401),
];
const DRIFTED_RUN = buildRunAlong(DRIFTED_ROUTE);
const ROUTE_WITH_GAP = TRUE_ROUTE.filter((_, offsetSec) => offsetSec <= 300 || offsetSec >= 400);

function buildLine(waypoints, isPauseRemoved = false) {
  return { method: 'line', waypoints, isPauseRemoved };
}

function applyFix(content, fix, range = SECTION) {
  return completeTask(fixSection(content, range, fix))?.content;
}

function getDistanceM(content, fromSec, toSec) {
  return getAmountInRange(analyzeContent(content).distanceCurve, buildRange(fromSec, toSec));
}

function setAltitudes(content, getAltitudeM, elevation) {
  const route = content.route.map((point, offsetSec) => ({
    ...point,
    altM: getAltitudeM(offsetSec),
  }));
  return { ...content, route, totals: { ...content.totals, elevation } };
}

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
      expect.closeTo(600),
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

describe('the climb along a line', () => {
  it('stays where the altimeter recorded a hill', () => {
    const content = setAltitudes(
      DRIFTED_RUN,
      (offsetSec) => Math.max(20 - Math.abs(offsetSec - 350) / 2, 0),
      21,
    );

    const fixed = applyFix(content, STRAIGHT);

    expect([fixed.route[350].altM, fixed.totals.elevation]).toEqual([20, 21]);
  });

  it('loses a jump in the altitude', () => {
    const content = setAltitudes(
      DRIFTED_RUN,
      (offsetSec) => (Math.abs(offsetSec - 350) < 20 ? 480 : 400),
      80,
    );

    expect(applyFix(content, STRAIGHT).totals.elevation).toBe(0);
  });

  it('is that of a course, shifted to meet the recording', () => {
    const waypoints = [
      buildPoint(0, 1200, 100),
      buildPoint(0, 1360, 130),
      buildPoint(0, 1440, 130),
      buildPoint(0, 1600, 100),
    ];

    const fixed = applyFix(
      setAltitudes(DRIFTED_RUN, () => 400, 0),
      buildLine(waypoints),
    );

    expect([fixed.route[350].altM, fixed.totals.elevation]).toEqual([430, expect.closeTo(30)]);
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
