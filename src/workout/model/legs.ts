import type { TimeRange } from '@/types/time';
import { compareRanges } from '@/utils/timeRanges';
import { ACTIVITY_DEFINITIONS } from './activities';
import { createLap, LEG_SPORTS, type LegSport } from './laps';
import type { WorkoutAttributes, WorkoutContent } from './workout';

export interface Leg extends TimeRange {
  sport: LegSport;
}

/**
 * Returns the legs of a multisport workout, or none for one sport. Consecutive segments of one
 * sport are one leg, because Health Connect cuts a segment at each pause.
 */
export function listLegs({ laps }: WorkoutAttributes): Leg[] {
  const legs: Leg[] = [];
  for (const { sport, startMs, endMs } of laps) {
    if (!sport) continue;
    const previous = legs.at(-1);
    if (previous?.sport === sport) previous.endMs = endMs;
    else legs.push({ sport, startMs, endMs });
  }
  return legs.length > 1 ? legs : [];
}

/** Marks the whole of a swim, a ride or a run as a leg. */
export function addLeg(content: WorkoutContent): WorkoutContent {
  const { activityType, startMs, endMs, laps } = content;
  const sport = LEG_SPORTS.find((family) => family === ACTIVITY_DEFINITIONS[activityType].family);
  if (!sport) return content;
  const leg = createLap({ kind: 'segment', startMs, endMs, sport });
  return { ...content, laps: [...laps, leg].sort(compareRanges) };
}
