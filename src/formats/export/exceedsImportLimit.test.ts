import {
  buildContent,
  buildPoint,
  buildRange,
  buildSample,
  buildSeries,
} from '@test/builders/workouts';
import { findExportError } from '../exportWorkout';

/** Has a point and four samples for each second. Only their number and digits matter. */
function buildLongRun(hours: number) {
  const count = hours * 3600;
  const samples = Array(count).fill(buildSample(0, 0, 150));
  const kinds = ['heartRate', 'cadence', 'power', 'speed'] as const;
  return buildContent({
    ...buildRange(0, count),
    route: Array(count).fill({ ...buildPoint(0, 1, 430.2), lon: 8.123456789012345 }),
    series: Object.fromEntries(kinds.map((kind) => [kind, buildSeries(kind, samples)])),
  });
}

describe('the size of an export', () => {
  it.each([
    ['tcx', 24, null],
    ['tcx', 32, 'tooLarge'],
    ['gpx', 32, null],
    ['gpx', 48, 'tooLarge'],
    ['fit', 48, null],
  ] as const)('gives %s of %d hours the error %s', (format, hours, expectedCode) => {
    expect(findExportError(buildLongRun(hours), format)).toBe(expectedCode);
  });

  it('allows TCX of 48 hours without a recording', () => {
    expect(findExportError(buildContent(buildRange(0, 48 * 3600)), 'tcx')).toBeNull();
  });
});
