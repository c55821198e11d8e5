import { completeTask } from '@/utils/task';
import { buildPath, buildPacedRoute } from '@test/builders/paths';
import { buildRoute, buildRunAlong } from '@test/builders/repair';
import { buildRange } from '@test/builders/workouts';
import { getInitialMethod, planSection } from './planSection';

/** 4,000 m due north in 1,000 s, without GPS for the first 100 s. */
const RUN = { ...buildRunAlong(buildRoute([1000, 4])), route: buildRoute([1000, 4]).slice(100) };
const DETOUR = buildPacedRoute(
  [
    [0, 0],
    [0, 1200],
    [150, 1400],
    [0, 1600],
    [0, 4000],
  ],
  10,
);
const OTHER_ROUTE = buildPacedRoute([
  [900, 0],
  [900, 4000],
]);

function plan(overrides) {
  const input = {
    range: buildRange(300, 400),
    drawnPoints: [],
    course: null,
    isPauseRemoved: false,
  };
  return completeTask(planSection(RUN, { ...input, ...overrides }));
}

describe('planSection', () => {
  it('follows the track of a file that passes the section', () => {
    const { section } = plan({
      method: 'course',
      course: { tracks: [{ route: OTHER_ROUTE }, { route: DETOUR }] },
    });

    expect(section?.lengthM).toBeCloseTo(500, 0);
  });

  it.each([
    ['noWaypoints', { method: 'draw' }],
    ['noCourse', { method: 'course' }],
    ['offCourse', { method: 'course', course: { tracks: [{ route: OTHER_ROUTE }] } }],
    ['noPositions', { method: 'straight', range: buildRange(0, 100) }],
    ['noActiveTime', { method: 'pause', range: buildRange(0, 1000) }],
    ['tooFast', { method: 'draw', drawnPoints: buildPath([900, 1400]) }],
  ])('gives the error %s', (expectedError, overrides) => {
    expect(plan(overrides)).toEqual({ error: expectedError });
  });
});

describe('getInitialMethod', () => {
  it.each([
    ['straight', buildRange(300, 400)],
    ['draw', buildRange(0, 100)],
  ])('gives %s for %j', (expectedMethod, range) => {
    expect(getInitialMethod(RUN, range)).toBe(expectedMethod);
  });
});
