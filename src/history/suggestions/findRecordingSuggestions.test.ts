import { describeSuggestion } from '@/presentation/history/suggestionTexts';
import { completeTask } from '@/utils/task';
import type { WorkoutRecord } from '@/workout/model/workout';
import type { ProblemName } from '@dev/sampleData/problemWorkouts';
import { createSampleYear } from '@dev/sampleData/sampleHistory';
import { createSeedContent } from '@dev/sampleData/workoutSeed';
import { METRIC_FORMAT } from '@test/builders/formats';
import { buildProblemWorkout } from '@test/builders/repair';
import { buildContent, buildPoint, buildRecord, NOW_MS } from '@test/builders/workouts';
import { findRecordingSuggestions } from './findRecordingSuggestions';

function listMessages(record: WorkoutRecord) {
  const suggestions = completeTask(findRecordingSuggestions(record));
  return suggestions.map((suggestion) => describeSuggestion(suggestion, METRIC_FORMAT));
}

describe('findRecordingSuggestions', () => {
  it.each<[ProblemName, string[]]>([
    ['idleTail', ['You seem to be at rest for the last 47 min.']],
    ['drive', ['You seem to be driving in the last 15 min.']],
    ['gpsSpikes', ['This run has 4 GPS spikes.']],
    ['sensorFaults', ['This ride has 3 heart rate errors and 3 power errors.']],
    ['missingElevationGain', ['This run has no elevation gain, but its route shows a climb.']],
    ['missingAltitudes', ['The route has no altitudes. A file from another device can add them.']],
    ['longStop', []],
  ])('describes the %s workout as %j', (name, expectedMessages) => {
    expect(listMessages(buildRecord(buildProblemWorkout(name)))).toEqual(expectedMessages);
  });

  it('does not call an unreadable elevation gain missing', () => {
    const record = buildRecord(buildProblemWorkout('missingElevationGain'));

    const messages = listMessages({ ...record, unreadableParts: { elevation: 'failed' } });

    expect(messages).toEqual([]);
  });

  it('expects no elevation gain on a level route', () => {
    const route = [buildPoint(0, 0, 400), buildPoint(3000, 10_000, 400)];

    expect(listMessages(buildRecord(buildContent({ route })))).toEqual([]);
  });

  it('finds nothing in the sample year', () => {
    const messages: string[] = [];
    for (const seed of createSampleYear(NOW_MS)) {
      messages.push(...listMessages(buildRecord(createSeedContent(seed))));
    }

    expect(messages).toEqual([]);
  });
});
