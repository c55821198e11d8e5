import type { Coordinate } from '@/types/coordinate';
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '@/utils/geo';
import type { PlanePoint } from '@/utils/mapProjection';
import { interpolateTable } from '@/utils/math';
import type { RandomSource } from './random';

export type RouteStyle = 'streets' | 'park' | 'trail';

const FULL_TURN = 2 * Math.PI;
/** A route stops a little short of its start. */
const LOOP_FRACTION = 0.965;

/** Returns a closed curve whose radius varies by one random wave for each of `frequencies`. */
function createLoop(
  getRandom: RandomSource,
  vertexCount: number,
  frequencies: number[],
): PlanePoint[] {
  const waves = frequencies.map((frequency) => ({
    frequency,
    amplitude: getRandom(0.25, 0.6) / frequency,
    phase: getRandom(0, FULL_TURN),
  }));
  const aspectRatio = getRandom(1.1, 1.6);
  return Array.from({ length: vertexCount + 1 }, (_, index) => {
    const angle = (index / vertexCount) * FULL_TURN;
    const radius = waves.reduce(
      (sum, wave) => sum + wave.amplitude * Math.sin(wave.frequency * angle + wave.phase),
      1,
    );
    return { x: aspectRatio * radius * Math.cos(angle), y: radius * Math.sin(angle) };
  });
}

/** Follows a loop along a rotated street grid. */
function createStreetLoop(getRandom: RandomSource): PlanePoint[] {
  const corners = createLoop(getRandom, 13, [2, 3, 4]);
  const gridAngle = getRandom(-0.6, 0.6);
  const [sine, cosine] = [Math.sin(gridAngle), Math.cos(gridAngle)];
  return corners
    .flatMap((corner, index) => {
      const isDiagonal = index === 0 || getRandom(0, 1) < 0.25;
      return isDiagonal ? [corner] : [{ x: corner.x, y: corners[index - 1].y }, corner];
    })
    .map(({ x, y }) => ({ x: x * cosine - y * sine, y: x * sine + y * cosine }));
}

const LOOP_FACTORIES: Record<RouteStyle, (getRandom: RandomSource) => PlanePoint[]> = {
  streets: createStreetLoop,
  park: (getRandom) => createLoop(getRandom, 400, [2, 3, 4, 7]),
  trail: (getRandom) => createLoop(getRandom, 900, [2, 3, 5, 9, 17, 31, 59]),
};

/** Returns a function from progress (0 to 1) to a position on a route of `lengthM` from `origin`. */
export function createRouteShape(
  style: RouteStyle,
  origin: Coordinate,
  lengthM: number,
  getRandom: RandomSource,
): (progress: number) => Coordinate {
  const vertices = LOOP_FACTORIES[style](getRandom);
  let loopLength = 0;
  const lengths = vertices.map((vertex, index) => {
    const previous = vertices[index - 1] ?? vertex;
    loopLength += Math.hypot(vertex.x - previous.x, vertex.y - previous.y);
    return loopLength;
  });
  const routeLength = loopLength * LOOP_FRACTION;
  const latScale = lengthM / routeLength / METERS_PER_DEGREE;
  const lonScale = latScale / Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const lats = vertices.map(({ y }) => origin.lat + (y - vertices[0].y) * latScale);
  const lons = vertices.map(({ x }) => origin.lon + (x - vertices[0].x) * lonScale);
  return (progress) => ({
    lat: interpolateTable(lengths, lats, progress * routeLength),
    lon: interpolateTable(lengths, lons, progress * routeLength),
  });
}
