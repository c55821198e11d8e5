import { forEachInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import type { ActivityType } from '@/workout/model/activity';
import type { MetricSample, SummaryStats } from '@/workout/model/metric';
import { METRIC_DEFINITIONS } from '@/workout/model/metrics';
import type { ImportedTrack } from './track';

function replaceCadence(
  track: ImportedTrack,
  samples: readonly MetricSample[],
  stats?: SummaryStats,
): ImportedTrack {
  const series = { ...track.series };
  if (samples.length > 0) series.cadence = { kind: 'cadence', samples, isManual: false };
  else delete series.cadence;
  const summaryStats = { ...track.summaryStats };
  if (stats?.avg || stats?.max) summaryStats.cadence = stats;
  else delete summaryStats.cadence;
  return { ...track, series, summaryStats, isCadencePerLeg: false };
}

/** Returns null for a missing value, and for one that would be out of range. */
function doubleCadence(value: number | null = null): number | null {
  return value !== null && 2 * value <= METRIC_DEFINITIONS.cadence.max ? 2 * value : null;
}

/**
 * Returns `track` with its cadence in the unit of `activityType`. On foot, cadence that counts one
 * leg is doubled. Cadence that the file's own activity counts in another unit is removed.
 */
export function* resolveTrack(
  track: ImportedTrack,
  activityType: ActivityType,
): Task<ImportedTrack> {
  const { cadenceBasis } = ACTIVITY_DEFINITIONS[activityType];
  const fileBasis = ACTIVITY_DEFINITIONS[track.activityType ?? activityType].cadenceBasis;
  if (fileBasis !== cadenceBasis) return replaceCadence(track, []);
  if (cadenceBasis !== 'steps' || !track.isCadencePerLeg) return track;

  const samples: MetricSample[] = [];
  let { droppedSampleCount } = track;
  const addDoubledSample = ({ startMs, endMs, value }: MetricSample): void => {
    const doubledValue = doubleCadence(value);
    if (doubledValue === null) droppedSampleCount += 1;
    else samples.push({ startMs, endMs, value: doubledValue });
  };
  yield* forEachInBatches(track.series.cadence?.samples ?? [], addDoubledSample);
  const stats = track.summaryStats.cadence;
  const doubledStats = { avg: doubleCadence(stats?.avg), max: doubleCadence(stats?.max) };
  return { ...replaceCadence(track, samples, doubledStats), droppedSampleCount };
}
