import { completeTask } from '@/utils/task';
import { buildPath, buildPacedRoute, getCorner } from '@test/builders/paths';
import { buildRange } from '@test/builders/workouts';
import { findCourseSection } from './courseSection';

const HOME = [0, 0];
const NORTH = [0, 1000];
const NORTHEAST = [1000, 1000];
const EAST = [1000, 0];
/** Each side takes 250 s. */
const LOOP = [HOME, NORTH, NORTHEAST, EAST, HOME];
const OUT_AND_BACK = [HOME, NORTH, NORTHEAST, NORTH, HOME];

function findCorners(route, [fromSec, toSec], courseCorners) {
  const expectedM = (toSec - fromSec) * 4;
  const points = completeTask(
    findCourseSection(route, buildRange(fromSec, toSec), buildPath(...courseCorners), expectedM),
  );
  return points && points.map(getCorner);
}

describe('findCourseSection', () => {
  it.each([
    ['around a corner', LOOP, [200, 300], LOOP, [NORTH]],
    [
      'of a course in the other direction',
      LOOP,
      [200, 600],
      [...LOOP].reverse(),
      [NORTH, NORTHEAST],
    ],
    ['on the way out', OUT_AND_BACK, [200, 400], OUT_AND_BACK, [NORTH]],
    ['around the turn', OUT_AND_BACK, [200, 600], OUT_AND_BACK, [NORTH, NORTHEAST]],
    ['across the start of a loop', [EAST, HOME, NORTH], [200, 300], LOOP, [HOME, HOME]],
    [
      'of a file that holds nothing else',
      LOOP,
      [200, 300],
      [[0, 790], NORTH, [210, 1000]],
      [NORTH],
    ],
  ])('finds the section %s', (_name, recordedCorners, rangeSec, courseCorners, expectedCorners) => {
    expect(findCorners(buildPacedRoute(recordedCorners), rangeSec, courseCorners)).toEqual(
      expectedCorners,
    );
  });

  it('starts with the course where the route starts late', () => {
    const route = buildPacedRoute(LOOP).slice(300);

    expect(findCorners(route, [0, 350], LOOP)).toEqual([HOME, NORTH]);
  });

  it('goes around a loop as often as the whole workout does', () => {
    const route = buildPacedRoute([...LOOP, ...LOOP, ...LOOP]);

    expect(findCorners(route, [0, 3000], LOOP)).toEqual([...LOOP, ...LOOP, ...LOOP]);
  });

  it('is null when one end of the section is away from the course', () => {
    expect(findCorners(buildPacedRoute(LOOP), [200, 600], [HOME, NORTH])).toBeNull();
  });
});
