import { completeTask } from '@/utils/task';
import { createRandomSource } from '@dev/sampleData/random';
import { movePoint } from '@dev/sampleData/idleRecording';
import { buildPath, buildPacedRoute, getCorner } from '@test/builders/paths';
import { listCourseRemainders } from './courseRemainders';

const HOME = [0, 0];
const NORTH = [0, 1000];
const NORTHEAST = [1000, 1000];
const EAST = [1000, 0];
const LOOP = [HOME, NORTH, NORTHEAST, EAST, HOME];
const OUT_AND_BACK = [HOME, [0, 3000], HOME];

function listRemainders(recordedCorners, courseCorners, edge = 'end') {
  return completeTask(
    listCourseRemainders(buildPacedRoute(recordedCorners), buildPath(...courseCorners), edge),
  );
}

function listLengthsM(remainders) {
  return remainders.map(({ lengthM }) => Math.round(lengthM / 10) * 10);
}

describe('listCourseRemainders', () => {
  it('gives the points after the one where the recording stops', () => {
    const [{ points }] = listRemainders([HOME, NORTH, [400, 1000]], LOOP);

    expect(points.map(getCorner)).toEqual([NORTHEAST, EAST, HOME]);
  });

  it('gives the points before the one where a late recording starts', () => {
    const [{ points }] = listRemainders([[400, 1000], NORTHEAST, EAST, HOME], LOOP, 'start');

    expect(points.map(getCorner)).toEqual([HOME, NORTH]);
  });

  it.each([
    ['on the way out', [HOME, [0, 2000]], OUT_AND_BACK, [4000]],
    ['on the way back', [HOME, [0, 3000], [0, 2000]], OUT_AND_BACK, [2000]],
    ['just before the turn', [HOME, [0, 2920]], OUT_AND_BACK, [3080]],
    ['just after the turn', [HOME, [0, 3000], [0, 2920]], OUT_AND_BACK, [2920]],
    ['on the way out, after a warm-up', [[2000, 0], HOME, [0, 2000]], OUT_AND_BACK, [4000]],
    ['on a loop run the other way', [HOME, EAST, [1000, 400]], LOOP, [2600]],
    ['on a course drawn from its finish', [HOME, [0, 400]], [NORTHEAST, NORTH, HOME], [1600]],
    ['at the finish of a loop', LOOP, LOOP, [0]],
    ['away from the course', [HOME, [500, 500]], LOOP, []],
  ])(
    'finds a recording that stops %s',
    (_name, recordedCorners, courseCorners, expectedLengthsM) => {
      expect(listLengthsM(listRemainders(recordedCorners, courseCorners))).toEqual(
        expectedLengthsM,
      );
    },
  );

  it('puts the lap of the recorded distance before the other laps', () => {
    const remainders = listRemainders([...LOOP, [0, 600]], [...LOOP, ...LOOP, ...LOOP]);

    expect(listLengthsM(remainders)[0]).toBe(7400);
    expect(remainders).toHaveLength(3);
  });

  it('ends a loop where the athlete entered it', () => {
    const [{ points }] = listRemainders([NORTHEAST, EAST, [400, 0]], LOOP);

    expect(getCorner(points.at(-1))).toEqual(NORTHEAST);
  });

  it('finds the lap among 25 of a track with GPS noise', () => {
    const getRandom = createRandomSource(1);
    const addNoise = (point) => movePoint(point, getRandom(0, 4), getRandom(0, 7));
    const lap = [HOME, [0, 140], [60, 140], [60, 0], HOME];
    const course = buildPacedRoute(Array(25).fill(lap).flat(), 20);

    const remainders = completeTask(
      listCourseRemainders(course.slice(0, 304).map(addNoise), course.map(addNoise), 'end'),
    );

    expect(remainders[0].lengthM / 400).toBeCloseTo(10, 0);
  });
});
