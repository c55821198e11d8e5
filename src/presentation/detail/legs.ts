import type { DisplayFormat } from '@/types/settings';
import type { Task } from '@/utils/task';
import type { ActivityType } from '@/workout/model/activity';
import type { LegSport } from '@/workout/model/laps';
import { listLegs } from '@/workout/model/legs';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { getAmountInRange } from '@/workout/series/curve';
import type { TotalCurve } from '@/workout/series/totalCurve';
import { formatPaceOrSpeed } from '../format/metricFormat';
import { measureSegments, type SegmentBounds, type WorkoutSegment } from './segments';

/** The activity whose pace or speed a leg is shown in. */
const LEG_ACTIVITIES: Record<LegSport, { label: string; activityType: ActivityType }> = {
  swim: { label: 'Swim', activityType: 'openWaterSwimming' },
  ride: { label: 'Ride', activityType: 'cycling' },
  run: { label: 'Run', activityType: 'running' },
};

/** A shorter time between two legs comes from rounding. */
const MIN_TRANSITION_MS = 2000;

interface LegBounds extends SegmentBounds {
  /** Absent for a transition. */
  activityType?: ActivityType;
}

function listLegBounds(content: WorkoutContent, distanceCurve: TotalCurve): LegBounds[] {
  const legs = listLegs(content);
  return legs.flatMap((leg, index) => {
    const isMeasured = distanceCurve.resolution !== 'none';
    const distanceM = isMeasured ? getAmountInRange(distanceCurve, leg) : null;
    const bounds = { ...leg, ...LEG_ACTIVITIES[leg.sport], distanceM };
    const gap = { startMs: legs[index - 1]?.endMs ?? leg.startMs, endMs: leg.startMs };
    if (getActiveMs({ ...gap, pauses: content.pauses }) < MIN_TRANSITION_MS) return bounds;
    return [{ ...gap, label: `T${index}`, distanceM: null, isRest: true }, bounds];
  });
}

/** Returns the legs of a multisport workout, and the transitions between them as rests. */
export function* measureLegs(
  content: WorkoutContent,
  distanceCurve: TotalCurve,
  format: DisplayFormat,
): Task<WorkoutSegment[]> {
  const boundsList = listLegBounds(content, distanceCurve);
  const segments = yield* measureSegments(boundsList, content, format);
  return segments.map((segment, index) => {
    const { distanceM, activityType } = boundsList[index];
    if (!activityType) return segment;
    const pace = formatPaceOrSpeed(distanceM, segment.activeSec, activityType, format);
    return { ...segment, pace };
  });
}
