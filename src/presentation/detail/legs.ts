import type { DisplayFormat } from '@/types/settings';
import type { Task } from '@/utils/task';
import type { ActivityType } from '@/workout/model/activity';
import type { LegSport } from '@/workout/model/laps';
import { LEG_ACTIVITIES, listLegs, MIN_TRANSITION_MS } from '@/workout/model/legs';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { getAmountInRange } from '@/workout/series/curve';
import type { TotalCurve } from '@/workout/series/totalCurve';
import { formatPaceOrSpeed } from '../format/metricFormat';
import { measureSegments, type SegmentBounds, type WorkoutSegment } from './segments';

const LEG_LABELS: Record<LegSport, string> = { swim: 'Swim', ride: 'Ride', run: 'Run' };

interface LegBounds extends SegmentBounds {
  /** Absent for a transition. */
  activityType?: ActivityType;
}

function listLegBounds(content: WorkoutContent, distanceCurve: TotalCurve): LegBounds[] {
  const legs = listLegs(content);
  return legs.flatMap((leg, index) => {
    const isMeasured = distanceCurve.resolution !== 'none';
    const bounds = {
      ...leg,
      label: LEG_LABELS[leg.sport],
      activityType: LEG_ACTIVITIES[leg.sport],
      // A leg of 0 m was not measured, as when a watch has no signal in the water.
      distanceM: (isMeasured && getAmountInRange(distanceCurve, leg)) || null,
    };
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
    // Power belongs to a sport, although a leg's last sample can lie on the start of a transition.
    if (!activityType) return { ...segment, power: null, powerW: 0 };
    const pace = formatPaceOrSpeed(distanceM, segment.activeSec, activityType, format);
    return { ...segment, pace };
  });
}
