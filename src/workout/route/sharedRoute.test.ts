import fc from 'fast-check';
import type { Coordinate } from '@/types/coordinate';
import type { RouteLines } from '@/types/routeMap';
import type { TimeRange } from '@/types/time';
import { getDistanceM } from '@/utils/geo';
import { createPlaneProjector } from '@/utils/mapProjection';
import { interpolateValue } from '@/utils/math';
import { completeTask } from '@/utils/task';
import { buildRouteThrough, buildTrackLap } from '@test/builders/exports';
import { buildPoint, buildRange } from '@test/builders/workouts';
import type { RoutePoint } from '../model/route';
import { buildSharedRoute } from './sharedRoute';

function hideEnds(route: RoutePoint[], pauses: TimeRange[] = []) {
  return completeTask(buildSharedRoute({ route, pauses }, { areEndsHidden: true }))!;
}

/** Returns each line as "eastM,northM" pairs. */
function formatLines(lines: RouteLines) {
  const projectToPlane = createPlaneProjector({ lat: 47, lon: 8 });
  return lines.map((line) =>
    line
      .map(projectToPlane)
      .map(({ x, y }) => `${Math.round(x)},${Math.round(-y)}`)
      .join(' '),
  );
}

/** Returns 51 evenly spaced coordinates on each step of `line`. */
function sampleLine(line: readonly Coordinate[]): Coordinate[] {
  return line.slice(1).flatMap((to, index) =>
    Array.from({ length: 51 }, (_, sampleIndex) => ({
      lat: interpolateValue(line[index].lat, to.lat, sampleIndex / 50),
      lon: interpolateValue(line[index].lon, to.lon, sampleIndex / 50),
    })),
  );
}

const STRAIGHT_ROUTE = buildRouteThrough([
  [0, 0],
  [0, 1000],
]);

describe('buildSharedRoute', () => {
  it('keeps the whole route when the ends are not hidden', () => {
    const content = { route: STRAIGHT_ROUTE, pauses: [] };

    const sharedRoute = completeTask(buildSharedRoute(content, { areEndsHidden: false }));

    expect(sharedRoute).toMatchObject({ kind: 'complete', lines: [STRAIGHT_ROUTE] });
  });

  it('cuts a step where it leaves and enters the hidden areas', () => {
    const { lines } = hideEnds(STRAIGHT_ROUTE);

    expect(formatLines(lines)).toEqual(['0,205 0,795']);
  });

  it('hides a later step that passes the start without a point near it', () => {
    const route = buildRouteThrough([
      [0, 0],
      [0, 1000],
      [1000, 0],
      [-1000, 0],
    ]);

    const { lines } = hideEnds(route);

    expect(formatLines(lines)).toEqual(['0,205 0,1000 1000,0 205,0', '-205,0 -795,0']);
  });

  it('hides the last drawn point of a route that continues inside a final pause', () => {
    const route = buildRouteThrough([
      [0, 0],
      [0, 1000],
      [0, 5000],
    ]);

    const { lines } = hideEnds(route, [buildRange(60, 300)]);

    expect(formatLines(lines)).toEqual(['0,205 0,795']);
  });

  it('hides the true start of a route whose first point is a stale position', () => {
    const route = [buildPoint(0, -1000), buildPoint(1, 0), buildPoint(300, 1000)];

    const { lines } = hideEnds(route);

    expect(formatLines(lines)).toEqual(['0,-795 0,-205', '0,205 0,795']);
  });

  it.each([
    ['300 m away and 10 s earlier', [buildPoint(-10, -300)]],
    ['300 m away and 5 minutes earlier', [buildPoint(-300, -300)]],
    ['80 m away', [buildPoint(-10, -80)]],
    [
      'repeated for a minute',
      Array.from({ length: 60 }, (_, index) => buildPoint(index - 60, -300)),
    ],
    ['corrected twice', [buildPoint(-20, -900), buildPoint(-10, -300)]],
  ])('hides the true start after a first fix that is %s', (_title, stalePoints) => {
    const run = Array.from({ length: 400 }, (_, second) => buildPoint(second, second * 3));

    const { lines } = hideEnds([...stalePoints, ...run]);

    expect(formatLines(lines).at(-1)).toMatch(/^0,205 /);
  });

  it('hides the ends of a route that crosses the antimeridian', () => {
    const route = STRAIGHT_ROUTE.map((point, index) => ({
      ...point,
      lat: 0,
      lon: [179.999, -179.99][index],
    }));

    const { lines } = hideEnds(route);

    expect(lines[0].map(({ lon }) => lon.toFixed(4))).toEqual(['-179.9992', '-179.9918']);
  });

  it.each([
    ['a lap of a track', buildTrackLap()],
    [
      'a route that turns back after 300 m',
      buildRouteThrough([
        [0, 0],
        [0, 300],
        [10, 0],
      ]),
    ],
  ])('gives only the shape of %s', (_, route) => {
    expect(hideEnds(route)).toMatchObject({ kind: 'shapeOnly', lines: [route] });
  });

  it('allows a marker only away from both ends', () => {
    const { canMark } = hideEnds(STRAIGHT_ROUTE);
    const markers = buildRouteThrough([
      [0, 190],
      [0, 500],
      [0, 810],
    ]);

    expect(markers.map(canMark)).toEqual([false, true, false]);
  });

  it.each([0, 1])('resolves null for a route of %i points', (pointCount) => {
    expect(hideEnds(STRAIGHT_ROUTE.slice(0, pointCount))).toBeNull();
  });

  it('draws nothing within 200 m of either end of any route that a map locates', async () => {
    const offsetM = fc.integer({ min: -700, max: 700 });
    const routes = fc
      .array(fc.tuple(offsetM, offsetM), { minLength: 2, maxLength: 30 })
      .map(buildRouteThrough);

    const property = fc.asyncProperty(routes, async (route) => {
      const { kind, lines } = hideEnds(route);
      fc.pre(kind !== 'shapeOnly');

      const distancesM = lines
        .flatMap(sampleLine)
        .flatMap((point) => [getDistanceM(point, route[0]), getDistanceM(point, route.at(-1)!)]);
      expect(Math.min(...distancesM)).toBeGreaterThan(200);
    });
    await fc.assert(property, { seed: 5, numRuns: 200 });
  });
});
