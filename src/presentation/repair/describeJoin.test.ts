import type { WorkoutContent } from '@/workout/model/workout';
import { IOS_CAPABILITIES } from '@test/builders/capabilities';
import { buildInstantSeries } from '@test/builders/repair';
import { buildTriathlon } from '@test/builders/triathlon';
import { buildContent, buildRange, buildRecord } from '@test/builders/workouts';
import { describeJoinGap, listJoinWarnings } from './describeJoin';

describe('describeJoinGap', () => {
  it.each([
    [780, 'The gap of 3:00 becomes a pause and adds no distance.'],
    [600, 'One starts just as the other ends.'],
    [555, 'They overlap for 0:45. That time counts only once.'],
  ])('describes a start at %i s after an end at 600 s', (startSec, expected) => {
    expect(describeJoinGap(buildRange(0, 600), buildRange(startSec, 1200))).toBe(expected);
  });
});

describe('listJoinWarnings', () => {
  it.each<[string, Partial<WorkoutContent>, string[]]>([
    ['nothing for two alike workouts', {}, []],
    [
      'what the other activity loses',
      { activityType: 'cycling', series: { cadence: buildInstantSeries('cadence', [85]) } },
      ['The ride’s cadence can’t carry over and will be removed.'],
    ],
    [
      'a total of one part',
      { totals: { distance: 900 } },
      ['Only one part has distance, so the total counts that part alone.'],
    ],
    [
      'a recording of one part',
      { series: { power: buildInstantSeries('power', [250]) } },
      ['Only one part recorded power, so the figures are that part’s alone.'],
    ],
    [
      'store fields that differ',
      { passthrough: { title: 'Cool-down' } },
      ['Details such as the weather come from the workout you’re editing.'],
    ],
  ])('names %s', (_name, overrides, expected) => {
    const base = buildContent({ passthrough: { title: 'Tempo' } });
    const record = buildRecord(buildContent(overrides));

    expect(listJoinWarnings(base, record, 'running', IOS_CAPABILITIES)).toEqual(expected);
  });

  it('names no metric of one sport when a run is joined to a triathlon', () => {
    const series = { power: buildInstantSeries('power', [250]) };
    const run = buildRecord(buildContent({ series, totals: { distance: 900, energy: 60 } }));

    expect(listJoinWarnings(buildTriathlon(), run, 'other', IOS_CAPABILITIES)).toEqual([
      'Only one part has energy, so the total counts that part alone.',
    ]);
  });
});
