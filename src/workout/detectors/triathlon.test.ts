import { completeTask } from '@/utils/task';
import { buildRoute, displacePoints } from '@test/builders/repair';
import { buildTriathlonAlong, TRIATHLON_STAGES } from '@test/builders/triathlon';
import { buildRange, START_MS } from '@test/builders/workouts';
import { pauseLongStops } from '../edits/pauseLongStops';
import { getMaxSpeed } from '../edits/section/sectionPace';
import { findGpsSpikes } from './findGpsSpikes';
import { findTrimSuggestions } from './findTrimSuggestions';

const { swim, transition, ride, run } = TRIATHLON_STAGES;
const ROUTE = buildRoute(swim, transition, ride, run);

describe('the stops of a triathlon', () => {
  it('exclude a transition', () => {
    expect(completeTask(pauseLongStops(buildTriathlonAlong(ROUTE))).faults).toEqual([]);
  });

  it('include the part of a stop that follows a transition', () => {
    const route = buildRoute(swim, transition, [300, 0], [900, 10], run);

    const { faults } = completeTask(pauseLongStops(buildTriathlonAlong(route)));

    expect(faults).toEqual([buildRange(900, 1200)]);
  });
});

describe('the trim suggestions of a triathlon', () => {
  it('include the drive after the run', () => {
    const content = buildTriathlonAlong(buildRoute(swim, transition, ride, run, [600, 15]));

    expect(completeTask(findTrimSuggestions(content))).toEqual([
      { edge: 'end', reason: 'drive', timeMs: START_MS + 3_000_000 },
    ]);
  });

  it('exclude the ride of one that is saved as a run', () => {
    const content = buildTriathlonAlong(buildRoute(swim, transition, ride, [120, 3]));

    expect(completeTask(findTrimSuggestions({ ...content, activityType: 'running' }))).toEqual([]);
  });

  it('exclude a swim that recorded no movement', () => {
    const content = buildTriathlonAlong(buildRoute([600, 0], transition, ride, run));

    expect(completeTask(findTrimSuggestions(content))).toEqual([]);
  });
});

describe('the speed limits of a triathlon', () => {
  it.each([
    { sport: 'run', index: 2500, expected: [buildRange(2499, 2501)] },
    { sport: 'ride', index: 1500, expected: [] },
  ])('judge a jump of 40 m in the $sport by that sport', ({ index, expected }) => {
    const content = buildTriathlonAlong(displacePoints(ROUTE, [index], 40));

    expect(completeTask(findGpsSpikes(content)).faults).toEqual(expected);
  });

  it('allow a section of the swim 5 m/s', () => {
    expect(getMaxSpeed(buildTriathlonAlong(ROUTE), buildRange(100, 200))).toBe(5);
  });
});
