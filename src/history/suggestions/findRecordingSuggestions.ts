import type { YieldControl } from '@/types/time';
import type { CleanUpKind } from '@/workout/detectors/findings';
import { findTrimSuggestions } from '@/workout/detectors/findTrimSuggestions';
import { findRecordingFaults } from '@/workout/edits/cleanUpWorkout';
import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import type { WorkoutRecord } from '@/workout/model/workout';
import { computeElevationGain } from '@/workout/route/elevationGain';
import type { RecordingSuggestion } from './suggestion';

/** Long stops are left out: a coffee break is not a fault of the recording. */
const SPIKE_KINDS: readonly CleanUpKind[] = ['gps', 'heartRate', 'power'];

async function findMissingElevation(
  { summary, content, unreadableParts }: WorkoutRecord,
  yieldControl: YieldControl,
): Promise<RecordingSuggestion | null> {
  const { activityType, route, pauses, totals } = content;
  const isExpected =
    route.length > 0 && ACTIVITY_DEFINITIONS[activityType].metricKinds.includes('elevation');
  if (!isExpected || totals.elevation !== undefined || unreadableParts.elevation) return null;
  const routeGainM = await computeElevationGain(route, pauses, yieldControl);
  if (routeGainM === 0) return null;
  return { kind: 'missingElevation', workouts: [summary], hasAltitudes: routeGainM !== null };
}

export async function findRecordingSuggestions(
  record: WorkoutRecord,
  yieldControl: YieldControl,
): Promise<RecordingSuggestion[]> {
  const { summary, content } = record;
  const cuts = await findTrimSuggestions(content, yieldControl);
  const findings = await findRecordingFaults(content, SPIKE_KINDS, yieldControl);
  const faultCounts = findings.map(({ kind, faults }) => ({ kind, count: faults.length }));
  const suggestions: (RecordingSuggestion | null)[] = [
    cuts.length > 0 ? { kind: 'idleEdges', workouts: [summary], cuts } : null,
    faultCounts.length > 0 ? { kind: 'spikes', workouts: [summary], faultCounts } : null,
    await findMissingElevation(record, yieldControl),
  ];
  return suggestions.filter((suggestion) => suggestion !== null);
}
