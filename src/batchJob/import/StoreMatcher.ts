import { isDuplicate } from '@/history/suggestions/findDuplicates';
import { isOwnWorkout } from '@/saveJob/ownWorkouts';
import { getWorkoutKey } from '@/saveJob/workoutRef';
import { getOverlapMs } from '@/utils/timeRanges';
import type { WorkoutPart, WorkoutSummary } from '@/workout/model/workout';
import { isKindEditable } from '@/workout/store/metricAvailability';
import type { BatchServices } from '../batchServices';
import type { ImportCandidate } from './importCandidate';
import type { StoreListing } from './StoreListing';

/** Two recordings of a whole effort differ by less than this in time or in distance. */
const MIN_MISSING_FRACTION = 0.1;
/** Each costs Health Connect about two of the 1,000 reads that it allows in 15 minutes. */
const MAX_HEALTH_CONNECT_CHECK_COUNT = 150;

/** `duration` is the rest of a recording that stopped early. */
export type MissingPart = 'route' | 'heartRate' | 'distance' | 'duration';

export interface StoreMatch {
  summary: WorkoutSummary;
  /** What the file has and the stored workout lacks. */
  missingParts: readonly MissingPart[];
}

/** A store holds a triathlon as one workout of no particular activity. */
function isLegOf(candidate: ImportCandidate, summary: WorkoutSummary): boolean {
  const minOverlapMs = (1 - MIN_MISSING_FRACTION) * (candidate.endMs - candidate.startMs);
  return summary.activityType === 'other' && getOverlapMs(summary, candidate) >= minOverlapMs;
}

/** Compares candidates with one listing of the store, and reads each part of a workout at most once. */
export class StoreMatcher {
  private readonly emptinessByPart = new Map<string, boolean>();

  constructor(
    private readonly services: BatchServices,
    readonly listing: StoreListing,
  ) {}

  /** Resolves the stored workout that is the same effort as `candidate`, or null. */
  async findMatch(candidate: ImportCandidate): Promise<StoreMatch | null> {
    const retimed = this.listing.listRetimed(candidate);
    // What is now at the time that a workout was moved from is another effort.
    const isMoved = retimed.length > 0 && !retimed.some((copy) => isDuplicate(copy, candidate));
    if (isMoved) return { summary: retimed[0], missingParts: [] };

    const overlapping = this.listing.listOverlapping(candidate);
    const matches = overlapping.filter((summary) => isDuplicate(summary, candidate));
    if (matches.length === 0) {
      const summary = overlapping.find((other) => isLegOf(candidate, other));
      return summary ? { summary, missingParts: [] } : null;
    }
    const { replacementLinks } = this.services;
    const current = matches.filter(
      (match) => !replacementLinks.isAwaitingRemoval(getWorkoutKey(match)),
    );
    const summary = current.at(0) ?? matches[0];
    // Among several stored workouts, another one may have what this one lacks.
    const canComplete = current.length === 1 && !candidate.problem && !candidate.invalidValue;
    return {
      summary,
      missingParts: canComplete ? await this.listMissingParts(summary, candidate) : [],
    };
  }

  private async listMissingParts(
    summary: WorkoutSummary,
    candidate: ImportCandidate,
  ): Promise<MissingPart[]> {
    const { healthStore } = this.services;
    const extraM = (candidate.distanceM ?? 0) - (summary.distanceM ?? 0);
    const hasSameTimes = summary.startMs === candidate.startMs && summary.endMs === candidate.endMs;
    const isOwn = isOwnWorkout(healthStore, summary);
    const isEarlierImport = isOwn && hasSameTimes && Math.abs(extraM) < 1;
    // This spares the reads of a whole history when an archive is picked again after a reinstall.
    if (isEarlierImport && !this.getWrittenParts(summary)) return [];

    const canHold = (kind: 'heartRate' | 'distance'): boolean =>
      isKindEditable(kind, summary.activityType, healthStore.capabilities);
    const parts: MissingPart[] = [];
    if (candidate.hasRoute && (await this.isPartEmpty(summary, 'route'))) parts.push('route');
    const hasHeartRate = candidate.hasHeartRate && canHold('heartRate');
    if (hasHeartRate && (await this.isPartEmpty(summary, 'heartRate'))) parts.push('heartRate');
    if (extraM > 0 && !summary.distanceM && canHold('distance')) parts.push('distance');

    const isCutShort =
      extraM > MIN_MISSING_FRACTION * (summary.distanceM ?? 0) &&
      candidate.endMs - candidate.startMs >
        (1 + MIN_MISSING_FRACTION) * (summary.endMs - summary.startMs);
    // A workout of this app that lacks nothing else was probably trimmed on purpose.
    if (isCutShort && (!isOwn || parts.length > 0)) parts.push('duration');
    return parts;
  }

  /** Returns the parts that this installation wrote, if it saved the workout. */
  private getWrittenParts(summary: WorkoutSummary): readonly WorkoutPart[] | null {
    const { savedWorkouts } = this.services.saveServices.journal;
    return savedWorkouts.getValue(getWorkoutKey(summary))?.parts ?? null;
  }

  /** A part that cannot be read may exist, so it does not count as empty. */
  private async isPartEmpty(
    summary: WorkoutSummary,
    part: 'route' | 'heartRate',
  ): Promise<boolean> {
    const writtenParts = this.getWrittenParts(summary);
    if (writtenParts) return !writtenParts.includes(part);
    const { id, hasRoute } = summary;
    if (part === 'route' && hasRoute !== null) return !hasRoute;
    const { healthStore } = this.services;
    const key = `${part}:${id}`;
    const isOverBudget =
      healthStore.capabilities.platform === 'healthConnect' &&
      this.emptinessByPart.size >= MAX_HEALTH_CONNECT_CHECK_COUNT;
    if (!this.emptinessByPart.has(key) && !isOverBudget) {
      const isEmpty =
        part === 'route'
          ? healthStore.getRoute(id).then((route) => route.length === 0)
          : healthStore.getSeries(id, part).then((series) => series === null);
      this.emptinessByPart.set(key, await isEmpty.catch(() => false));
    }
    return this.emptinessByPart.get(key) ?? false;
  }
}
