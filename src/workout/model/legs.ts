import type { TimeRange } from '@/types/time';
import { compareRanges, hasDuration } from '@/utils/timeRanges';
import { ACTIVITY_DEFINITIONS } from './activities';
import type { ActivityType } from './activity';
import { createLap, isLeg, LEG_SPORTS, type LegSport } from './laps';
import type { WorkoutAttributes, WorkoutContent } from './workout';

export interface Leg extends TimeRange {
  sport: LegSport;
}

export const LEG_ACTIVITIES: Record<LegSport, ActivityType> = {
  swim: 'openWaterSwimming',
  ride: 'cycling',
  run: 'running',
};

/** A shorter time between two legs, or between a leg and an edge of its workout, comes from rounding. */
export const MIN_TRANSITION_MS = 2000;

/** True for a triathlon, and for any part of one that keeps its activity. */
export function isMultisport({
  activityType,
  laps,
}: Pick<WorkoutAttributes, 'activityType' | 'laps'>): boolean {
  return activityType === 'other' && laps.some(isLeg);
}

/**
 * Returns the legs of a multisport workout, or none for one sport. Consecutive segments of one
 * sport are one leg, because Health Connect cuts a segment at each pause.
 */
export function listLegs({ laps }: Pick<WorkoutAttributes, 'laps'>): Leg[] {
  const legs: Leg[] = [];
  for (const { sport, startMs, endMs } of laps) {
    if (!sport) continue;
    const previous = legs.at(-1);
    if (previous?.sport === sport) previous.endMs = endMs;
    else legs.push({ sport, startMs, endMs });
  }
  return legs.length > 1 ? legs : [];
}

/** Returns the number of different sports in a multisport workout, and 0 for any other. */
export function countSports(workout: Pick<WorkoutAttributes, 'activityType' | 'laps'>): number {
  return isMultisport(workout) ? new Set(listLegs(workout).map(({ sport }) => sport)).size : 0;
}

export function listTransitions(workout: WorkoutAttributes): TimeRange[] {
  const legs = listLegs(workout);
  return legs
    .slice(1)
    .map((leg, index) => ({ startMs: legs[index].endMs, endMs: leg.startMs }))
    .filter(hasDuration);
}

/** Marks the whole of a swim, a ride or a run as a leg. One that was split off has its mark already. */
export function addLeg(content: WorkoutContent): WorkoutContent {
  const { activityType, startMs, endMs, laps } = content;
  const sport = LEG_SPORTS.find((family) => family === ACTIVITY_DEFINITIONS[activityType].family);
  if (!sport || laps.some(isLeg)) return content;
  const leg = createLap({ kind: 'segment', startMs, endMs, sport });
  return { ...content, laps: [...laps, leg].sort(compareRanges) };
}

/** Makes a leg that reached an edge of `previousRange` reach that edge of `extended`. */
export function extendLegs(extended: WorkoutContent, previousRange: TimeRange): WorkoutContent {
  if (!extended.laps.some(isLeg)) return extended;
  const getBoundMs = (leg: TimeRange, edge: keyof TimeRange): number =>
    Math.abs(leg[edge] - previousRange[edge]) < MIN_TRANSITION_MS ? extended[edge] : leg[edge];
  const laps = extended.laps.map((lap) =>
    isLeg(lap)
      ? { ...lap, startMs: getBoundMs(lap, 'startMs'), endMs: getBoundMs(lap, 'endMs') }
      : lap,
  );
  return { ...extended, laps: laps.sort(compareRanges) };
}
