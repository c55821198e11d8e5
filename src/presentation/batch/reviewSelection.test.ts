import type { WorkoutEdit } from '@/batchJob/batchItem';
import { createHealthConnectCapabilities } from '@/healthStore/healthConnect/capabilities';
import { completeTask } from '@/utils/task';
import type { WorkoutSummary } from '@/workout/model/workout';
import { InMemoryHealthStore, OWN_SOURCE } from '@dev/fakes/InMemoryHealthStore';
import { METRIC_FORMAT } from '@test/builders/formats';
import { buildSummary, GARMIN_SOURCE, NOW_MS } from '@test/builders/workouts';
import { describeExportGaps, reviewDeletion, reviewEdit } from './reviewSelection';

const STORE = new InMemoryHealthStore();
const OWN_RUN = buildSummary({ id: 'own', ...OWN_SOURCE });
const GARMIN_RUN = buildSummary({ id: 'garmin', ...GARMIN_SOURCE, hasRoute: true });

function reviewSummaries(summaries: WorkoutSummary[], edit: WorkoutEdit, store = STORE) {
  return completeTask(reviewEdit(store, summaries, edit, METRIC_FORMAT, NOW_MS));
}

describe('reviewEdit', () => {
  it('counts the workouts that are replaced, copied and left out', () => {
    const walk = buildSummary({ activityType: 'walking' });

    const { rows } = reviewSummaries([OWN_RUN, GARMIN_RUN, GARMIN_RUN, walk], {
      activityType: 'walking',
    });

    expect(rows.map(({ count, label }) => `${count} ${label}`)).toEqual([
      '1 from Lapwright',
      '2 from other apps',
      '1 already like this',
    ]);
  });

  it('leaves out a workout that would end in the future', () => {
    expect(reviewSummaries([OWN_RUN], { offsetMs: 30 * 86_400_000 }).summaries).toEqual([]);
  });

  it('names the metrics that the new activity drops', () => {
    const { warnings } = reviewSummaries([OWN_RUN], { activityType: 'yoga' });

    expect(warnings).toEqual([expect.stringMatching(/^Changing to Yoga can remove .*distance/)]);
  });

  it.each([
    ['wheelchair', 'other', 'Changing to Other can remove a workout’s wheelchair pushes.'],
    ['other', 'hiking', 'Changing to Hiking can remove a workout’s cycling cadence.'],
    ['other', 'cycling', 'Changing to Cycling can remove a workout’s cadence.'],
  ] as const)(
    'names the metrics without a field that %s loses as %s on Android',
    (fromType, activityType, expectedText) => {
      const store = new InMemoryHealthStore({ capabilities: createHealthConnectCapabilities(34) });
      const summary = buildSummary({ activityType: fromType, distanceM: 3000 });

      expect(reviewSummaries([summary], { activityType }, store).warnings).toEqual([expectedText]);
    },
  );

  it('warns of a ride that would be an impossible run', () => {
    const ride = buildSummary({ activityType: 'cycling', distanceM: 30_000, durationSec: 3600 });

    expect(reviewSummaries([ride], { activityType: 'running' }).warnings).toContain(
      '1 workout would beat the world record for this activity.',
    );
  });
});

describe('reviewDeletion', () => {
  it('leaves out the workouts of other apps', () => {
    expect(reviewDeletion(STORE, [OWN_RUN, GARMIN_RUN], []).summaries).toEqual([OWN_RUN]);
  });

  it('warns that the original of a copy counts again', () => {
    expect(reviewDeletion(STORE, [OWN_RUN], [OWN_RUN]).warnings).toEqual([
      'Where you delete a fixed copy, its original counts again.',
    ]);
  });
});

describe('describeExportGaps', () => {
  it('names denied parts, and the routes of other apps in Health Connect', () => {
    const store = new InMemoryHealthStore({ capabilities: createHealthConnectCapabilities(34) });

    expect(describeExportGaps(store, [OWN_RUN, GARMIN_RUN], ['heartRate'], METRIC_FORMAT)).toEqual([
      'Access to heart rate is off in Health Connect, so the file won’t have that.',
      '1 route from other apps may need your permission. You can give it before the file is made.',
    ]);
  });
});
