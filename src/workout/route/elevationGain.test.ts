import { completeTask } from '@/utils/task';
import { buildPoint, buildRange } from '@test/builders/workouts';
import { computeCumulativeClimbs, computeElevationGain } from './elevationGain';

function buildRoute(altitudes: (number | null)[]) {
  return altitudes.map((altM, index) => buildPoint(index, index * 3, altM));
}

/** Holds each altitude for five points, so that smoothing leaves it unchanged. */
function buildPlateaus(altitudes: number[]) {
  return buildRoute(altitudes.flatMap((altM) => Array(5).fill(altM)));
}

describe('computeElevationGain', () => {
  it.each([
    ['the whole of a gradual climb', buildRoute([0, 1, 2, 3, 4, 5]), 5],
    ['a climb below sea level', buildPlateaus([-30, -20]), 10],
    ['nothing for a descent', buildPlateaus([50, 20]), 0],
    ['nothing for a rise under 3 m', buildPlateaus([0, 2.9, 0, 2.9]), 0],
    ['each rise of 3 m', buildPlateaus([0, 3, 0, 3]), 6],
    ['a dip under 3 m as part of one climb', buildPlateaus([0, 10, 8, 20]), 20],
    ['nothing for a one-point spike of 10 m', buildRoute([0, 0, 0, 0, 10, 0, 0, 0, 0]), 0],
    ['nothing for a missing altitude', buildRoute([400, null, 400]), 0],
  ])('counts %s', (_behavior, route, expectedM) => {
    expect(completeTask(computeElevationGain(route, []))).toBeCloseTo(expectedM);
  });

  it('adds no climb across a pause', () => {
    expect(completeTask(computeElevationGain(buildPlateaus([0, 500]), [buildRange(4, 5)]))).toBe(0);
  });

  it('adds no climb for points inside a pause', () => {
    expect(
      completeTask(computeElevationGain(buildRoute([0, 0, 50, 100, 150, 150]), [buildRange(1, 4)])),
    ).toBe(0);
  });

  it('returns null when no point has an altitude', () => {
    expect(completeTask(computeElevationGain(buildRoute([null, null]), []))).toBeNull();
  });
});

describe('computeCumulativeClimbs', () => {
  it('puts the whole rise of a loss of signal into that step', () => {
    const route = [0, 1, 2, 1200, 1201, 1202].map((offsetSec) =>
      buildPoint(offsetSec, offsetSec, offsetSec < 1200 ? 1000 : 1500),
    );

    expect(completeTask(computeCumulativeClimbs(route, []))).toEqual([0, 0, 0, 500, 500, 500]);
  });

  it('returns the climb up to each point, with or without an altitude', () => {
    expect(completeTask(computeCumulativeClimbs(buildRoute([0, 10, null, 20]), []))).toEqual([
      0, 10, 10, 20,
    ]);
  });
});
