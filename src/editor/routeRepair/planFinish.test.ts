import { completeTask } from '@/utils/task';
import { buildPath, buildPacedRoute } from '@test/builders/paths';
import { buildRoute, buildRunAlong } from '@test/builders/repair';
import { START_MS } from '@test/builders/workouts';
import { findRemainders } from './course';
import { getLikelyEdge, planFinish } from './planFinish';

/** 4,000 m due north in 1,000 s. */
const RUN = buildRunAlong(buildRoute([1000, 4]));
const NOW_MS = START_MS + 3_600_000;

const HOME = [0, 0];
const NORTH = [0, 1000];
const NORTHEAST = [1000, 1000];
const EAST = [1000, 0];
const LOOP = [HOME, NORTH, NORTHEAST, EAST, HOME];

function plan(typedMs, content = RUN) {
  return completeTask(
    planFinish(content, { edge: 'end', waypoints: buildPath([0, 4999]), typedMs }, NOW_MS),
  );
}

describe('planFinish', () => {
  it('estimates the finish time from the recorded pace', () => {
    expect(plan(null)).toMatchObject({ error: null, activeMs: 1_250_000 });
  });

  it('counts the time that the watch ran without GPS toward the estimate', () => {
    expect(plan(null, { ...RUN, route: RUN.route.slice(0, 801) }).activeMs).toBe(1_250_000);
  });

  it.each([
    [250_000, 'noActiveTime'],
    [1_010_000, 'tooFast'],
    [3_700_000, 'endInFuture'],
    [49 * 3_600_000, 'tooLong'],
  ])('refuses %i ms with %s', (typedMs, expectedError) => {
    expect(plan(typedMs).error).toBe(expectedError);
  });
});

describe('getLikelyEdge', () => {
  it.each([
    ['end', -500, 6000],
    ['start', -2000, 4500],
    ['end', 0, 4000],
  ])('is the %s for a course from %i to %i m', (expectedEdge, fromM, toM) => {
    const course = buildPacedRoute([
      [0, fromM],
      [0, toM],
    ]);

    expect(
      getLikelyEdge(RUN, completeTask(findRemainders(RUN.route, [{ route: course, pauses: [] }]))),
    ).toBe(expectedEdge);
  });

  it.each([
    ['end', 'begins at its start', [HOME, NORTH, NORTHEAST, [1000, 990]], LOOP],
    ['end', 'begins just after its start', [[0, 20], NORTH, NORTHEAST], LOOP],
    ['start', 'ends at its finish', [NORTH, NORTHEAST, EAST, HOME], LOOP],
    ['start', 'ends just before its finish', [NORTH, NORTHEAST, EAST, [20, 0]], LOOP],
    ['end', 'begins elsewhere on it', [NORTHEAST, EAST, [500, 0]], LOOP],
    [
      'end',
      'has one of its two laps',
      [[0, 20], NORTH, NORTHEAST, EAST, HOME],
      [...LOOP, ...LOOP.slice(1)],
    ],
  ])(
    'is the %s of a loop for a recording that %s',
    (expectedEdge, _name, corners, courseCorners) => {
      const route = buildPacedRoute(corners);

      const remainders = completeTask(
        findRemainders(route, [{ route: buildPacedRoute(courseCorners), pauses: [] }]),
      );

      expect(getLikelyEdge({ ...RUN, route }, remainders)).toBe(expectedEdge);
    },
  );

  it('is the start for a route that begins after the workout', () => {
    expect(getLikelyEdge({ ...RUN, route: RUN.route.slice(200) }, null)).toBe('start');
  });
});
