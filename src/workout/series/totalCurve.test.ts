import { completeTask } from '@/utils/task';
import { buildInstantSeries, buildRoute } from '@test/builders/repair';
import { buildTriathlon } from '@test/builders/triathlon';
import {
  buildContent,
  buildRange,
  buildSample,
  buildSeries,
  START_MS,
} from '@test/builders/workouts';
import { createLap } from '../model/laps';
import { getAmountAtTime } from './curve';
import { createTotalCurve } from './totalCurve';

const RUN_THEN_REST = buildRoute([1000, 4], [2000, 0]);

function buildRates(kind, activeValue, restingValue) {
  return buildInstantSeries(
    kind,
    [...Array(100).fill(activeValue), ...Array(200).fill(restingValue)],
    10,
  );
}

function buildCurve(overrides, kind = 'distance') {
  const content = buildContent({ totals: { [kind]: 4000 }, ...overrides });
  return completeTask(createTotalCurve(content, kind));
}

function getAmountAfter(curve, offsetSec) {
  return getAmountAtTime(curve, START_MS + offsetSec * 1000);
}

describe('createTotalCurve', () => {
  it('counts the elapsed part of each of two overlapping samples', () => {
    const distance = buildSeries('distance', [buildSample(0, 20, 100), buildSample(10, 30, 100)]);

    expect(
      getAmountAfter(buildCurve({ series: { distance }, totals: { distance: 200 } }), 20),
    ).toBe(150);
  });

  it.each([
    ['samples', { series: { distance: buildSeries('distance', [buildSample(0, 1000, 4000)]) } }],
    ['laps', { laps: [createLap({ ...buildRange(0, 1000), distanceM: 4000 })] }],
    ['lengths', { laps: [createLap({ ...buildRange(0, 1000), kind: 'length', distanceM: 4000 })] }],
    ['route', { route: RUN_THEN_REST }],
    ['speed', { series: { speed: buildRates('speed', 4, 0) } }],
    ['cadence', { series: { cadence: buildRates('cadence', 170, 0) } }],
  ])('divides a distance by its %s', (_name, overrides) => {
    expect(getAmountAfter(buildCurve(overrides), 500)).toBeCloseTo(2000);
  });

  it('divides one long sample by the route', () => {
    const series = { distance: buildSeries('distance', [buildSample(0, 3000, 4000)]) };

    expect(getAmountAfter(buildCurve({ series, route: RUN_THEN_REST }), 1000)).toBeCloseTo(4000);
  });

  it('divides energy by the heart rate above its resting level', () => {
    const curve = buildCurve({ series: { heartRate: buildRates('heartRate', 150, 72) } }, 'energy');

    expect(getAmountAfter(curve, 1000)).toBeCloseTo(4000);
  });

  it('divides energy by the power where there is no heart rate', () => {
    const curve = buildCurve({ series: { power: buildRates('power', 200, 100) } }, 'energy');

    expect(getAmountAfter(curve, 1000)).toBeCloseTo(2000);
  });

  it('divides steps by the distance', () => {
    const curve = buildCurve({ route: RUN_THEN_REST }, 'steps');

    expect(getAmountAfter(curve, 250)).toBeCloseTo(1000);
  });

  it('divides a total without evidence by active time', () => {
    expect(getAmountAfter(buildCurve({ pauses: [buildRange(500, 1500)] }), 1500)).toBe(1000);
  });

  it('gives the time after a route that ends early the distance that it lacks', () => {
    expect(getAmountAfter(buildCurve({ route: buildRoute([1000, 2]) }), 2000)).toBeCloseTo(3000);
  });

  it('scales a route that is slightly short to the total', () => {
    expect(getAmountAfter(buildCurve({ route: buildRoute([3000, 1.2]) }), 3000)).toBeCloseTo(4000);
  });

  it.each([
    ['none', 'only a total', {}],
    ['none', 'a route that is far longer', { route: buildRoute([3000, 4]) }],
    [
      'coarse',
      'two long laps',
      {
        laps: [0, 1500].map((sec) =>
          createLap({ ...buildRange(sec, sec + 1500), distanceM: 2000 }),
        ),
      },
    ],
    ['fine', 'a route', { route: RUN_THEN_REST }],
  ])('has resolution %s with %s', (expected, _name, overrides) => {
    expect(buildCurve(overrides).resolution).toBe(expected);
  });
});

describe('the climb of a triathlon', () => {
  const climbingRoute = buildRoute([3000, 3]).map((point, index) => ({
    ...point,
    altM: index / 10,
  }));

  it.each([
    ['no route', []],
    [
      'a route that starts after the swim',
      climbingRoute.filter(({ timeMs }) => timeMs > START_MS + 720_000),
    ],
    ['a route that rises in the water', climbingRoute],
  ])('has no part in the swim with %s', (_name, route) => {
    const triathlon = buildTriathlon({ route });
    const curve = buildCurve(
      { ...triathlon, totals: { ...triathlon.totals, elevation: 400 } },
      'elevation',
    );

    expect([600, 3000].map((offsetSec) => getAmountAfter(curve, offsetSec))).toEqual([
      0,
      expect.closeTo(400),
    ]);
  });
});
