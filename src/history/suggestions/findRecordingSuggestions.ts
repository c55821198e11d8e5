import type { Task } from '@/utils/task';
import { SPIKE_KINDS } from '@/workout/detectors/findings';
import { findSpikes } from '@/workout/detectors/findSpikes';
import { findTrimSuggestions } from '@/workout/detectors/findTrimSuggestions';
import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import type { WorkoutRecord } from '@/workout/model/workout';
import { computeElevationGain } from '@/workout/route/elevationGain';
import type { RecordingSuggestion } from './suggestion';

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

/** Long stops are left out: a coffee break is not a fault of the recording. */
export function* findRecordingSuggestions(record: WorkoutRecord): Task<RecordingSuggestion[]> {
  const { summary, content } = record;
  const spikeReport = yield* findSpikes(content);
  const cuts = yield* findTrimSuggestions(content, spikeReport);
  const faultCounts = SPIKE_KINDS.map((kind) => ({
    kind,
    count: spikeReport.faultsByKind[kind].length,
  })).filter(({ count }) => count > 0);
  const suggestions: (RecordingSuggestion | null)[] = [
    cuts.length > 0 ? { kind: 'idleEdges', workouts: [summary], cuts } : null,
    faultCounts.length > 0 ? { kind: 'spikes', workouts: [summary], faultCounts } : null,
    yield* findMissingElevation(record),
  ];
  return suggestions.filter((suggestion) => suggestion !== null);
}
