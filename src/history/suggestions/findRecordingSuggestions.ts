import type { Task } from '@/utils/task';
import type { CleanUpKind } from '@/workout/detectors/findings';
import { findTrimSuggestions } from '@/workout/detectors/findTrimSuggestions';
import { findRecordingFaults } from '@/workout/edits/cleanUpWorkout';
import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import type { WorkoutRecord } from '@/workout/model/workout';
import { computeElevationGain } from '@/workout/route/elevationGain';
import type { RecordingSuggestion } from './suggestion';

/** Long stops are left out: a coffee break is not a fault of the recording. */
const SPIKE_KINDS: readonly CleanUpKind[] = ['gps', 'heartRate', 'power'];

function* findMissingElevation({
  summary,
  content,
  unreadableParts,
}: WorkoutRecord): Task<RecordingSuggestion | null> {
  const { activityType, route, pauses, totals } = content;
  const isExpected =
    route.length > 0 && ACTIVITY_DEFINITIONS[activityType].metricKinds.includes('elevation');
  if (!isExpected || totals.elevation !== undefined || unreadableParts.elevation) return null;
  const routeGainM = yield* computeElevationGain(route, pauses);
  if (routeGainM === 0) return null;
  return { kind: 'missingElevation', workouts: [summary], hasAltitudes: routeGainM !== null };
}

export function* findRecordingSuggestions(record: WorkoutRecord): Task<RecordingSuggestion[]> {
  const { summary, content } = record;
  const cuts = yield* findTrimSuggestions(content);
  const findings = yield* findRecordingFaults(content, SPIKE_KINDS);
  const faultCounts = findings.map(({ kind, faults }) => ({ kind, count: faults.length }));
  const suggestions: (RecordingSuggestion | null)[] = [
    cuts.length > 0 ? { kind: 'idleEdges', workouts: [summary], cuts } : null,
    faultCounts.length > 0 ? { kind: 'spikes', workouts: [summary], faultCounts } : null,
    yield* findMissingElevation(record),
  ];
  return suggestions.filter((suggestion) => suggestion !== null);
}
