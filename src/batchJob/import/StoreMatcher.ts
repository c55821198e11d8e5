import { isDuplicate } from '@/history/suggestions/findDuplicates';
import { isOwnWorkout } from '@/saveJob/ownWorkouts';
import { getWorkoutKey } from '@/saveJob/workoutRef';
import { getOverlapMs } from '@/utils/timeRanges';
import type { WorkoutPart, WorkoutSummary } from '@/workout/model/workout';
import { isKindEditable } from '@/workout/store/metricAvailability';
import type { BatchServices } from '../batchServices';
import type { ImportCandidate } from './importCandidate';
import { PartChecker, type CheckedPart, type PartState } from './PartChecker';
import type { StoreListing } from './StoreListing';

/** Two recordings of a whole effort differ by less than this in time or in distance. */
const MIN_MISSING_FRACTION = 0.1;

/** `duration` is the rest of a recording that stopped early. */
export type MissingPart = CheckedPart | 'distance' | 'duration';

export interface StoreMatch {
  summary: WorkoutSummary;
  /** What the file has and the stored workout lacks. */
  missingParts: readonly MissingPart[];
  /** What the file has and the stored workout may lack. */
  uncheckedParts: readonly CheckedPart[];
}

function createWholeMatch(summary: WorkoutSummary): StoreMatch {
  return { summary, missingParts: [], uncheckedParts: [] };
}

/** A store holds a triathlon as one workout of no particular activity. */
function isLegOf(candidate: ImportCandidate, summary: WorkoutSummary): boolean {
  const minOverlapMs = (1 - MIN_MISSING_FRACTION) * (candidate.endMs - candidate.startMs);
  return summary.activityType === 'other' && getOverlapMs(summary, candidate) >= minOverlapMs;
}

/** Compares candidates with one listing of the store. */
export class StoreMatcher {
  readonly partChecker: PartChecker;

  constructor(
    private readonly services: BatchServices,
    readonly listing: StoreListing,
  ) {
    this.partChecker = new PartChecker(services.healthStore);
  }

  /** Resolves the stored workout that is the same effort as `candidate`, or null. */
  async findMatch(candidate: ImportCandidate): Promise<StoreMatch | null> {
    const retimed = this.listing.listRetimed(candidate);
    // What is now at the time that a workout was moved from is another effort.
    const isMoved = retimed.length > 0 && !retimed.some((copy) => isDuplicate(copy, candidate));
    if (isMoved) return createWholeMatch(retimed[0]);

    const overlapping = this.listing.listOverlapping(candidate);
    const matches = overlapping.filter((summary) => isDuplicate(summary, candidate));
    if (matches.length === 0) {
      const summary = overlapping.find((other) => isLegOf(candidate, other));
      return summary ? createWholeMatch(summary) : null;
    }
    const { replacementLinks } = this.services;
    const current = matches.filter(
      (match) => !replacementLinks.isAwaitingRemoval(getWorkoutKey(match)),
    );
    const summary = current.at(0) ?? matches[0];
    // Among several stored workouts, another one may have what this one lacks.
    const canComplete = current.length === 1 && !candidate.problem && !candidate.invalidValue;
    return canComplete ? this.compareParts(summary, candidate) : createWholeMatch(summary);
  }

  private async compareParts(
    summary: WorkoutSummary,
    candidate: ImportCandidate,
  ): Promise<StoreMatch> {
    const { healthStore } = this.services;
    const extraM = (candidate.distanceM ?? 0) - (summary.distanceM ?? 0);
    const hasSameTimes = summary.startMs === candidate.startMs && summary.endMs === candidate.endMs;
    const isOwn = isOwnWorkout(healthStore, summary);
    const isEarlierImport = isOwn && hasSameTimes && Math.abs(extraM) < 1;
    // This spares the reads of a whole history when an archive is picked again after a reinstall.
    if (isEarlierImport && !this.getWrittenParts(summary)) return createWholeMatch(summary);

    const canHold = (kind: 'heartRate' | 'distance'): boolean =>
      isKindEditable(kind, summary.activityType, healthStore.capabilities);
    const parts: MissingPart[] = [];
    const uncheckedParts: CheckedPart[] = [];
    const comparePart = async (part: CheckedPart): Promise<void> => {
      const state = await this.getPartState(summary, part);
      if (state === 'missing') parts.push(part);
      if (state === 'unchecked') uncheckedParts.push(part);
    };
    if (candidate.hasRoute) await comparePart('route');
    if (candidate.hasHeartRate && canHold('heartRate')) await comparePart('heartRate');
    if (extraM > 0 && !summary.distanceM && canHold('distance')) parts.push('distance');

    const isCutShort =
      extraM > MIN_MISSING_FRACTION * (summary.distanceM ?? 0) &&
      candidate.endMs - candidate.startMs >
        (1 + MIN_MISSING_FRACTION) * (summary.endMs - summary.startMs);
    // A workout of this app that lacks nothing else was probably trimmed on purpose.
    if (isCutShort && (!isOwn || parts.length > 0)) parts.push('duration');
    return { summary, missingParts: parts, uncheckedParts };
  }

  /** Returns the parts that this installation wrote, if it saved the workout. */
  private getWrittenParts(summary: WorkoutSummary): readonly WorkoutPart[] | null {
    const { savedWorkouts } = this.services.saveServices.journal;
    return savedWorkouts.getValue(getWorkoutKey(summary))?.parts ?? null;
  }

  private async getPartState(summary: WorkoutSummary, part: CheckedPart): Promise<PartState> {
    const hasPart =
      this.getWrittenParts(summary)?.includes(part) ?? (part === 'route' ? summary.hasRoute : null);
    if (hasPart === null) return this.partChecker.checkPart(summary.id, part);
    return hasPart ? 'present' : 'missing';
  }
}
