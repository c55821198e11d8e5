import { millisecondsInSecond } from 'date-fns/constants';
import type { SavedWorkout } from '@/saveJob/journal/journalEntry';
import { isOwnWorkout } from '@/saveJob/ownWorkouts';
import { getWorkoutKey } from '@/saveJob/workoutRef';
import { getDurationMs, getEnclosingRange, getOverlapMs } from '@/utils/timeRanges';
import { MAX_DEVICE_OFFSET_MS } from '@/workout/model/timeline';
import type { WorkoutSummary } from '@/workout/model/workout';
import { isKindEditable } from '@/workout/store/metricAvailability';
import type { BatchServices } from '../batchServices';
import type { ImportCandidate } from './importCandidate';
import { DEVICE_TOLERANCE, getTimeToleranceMs, isLongerRecording } from './isLongerRecording';
import { areOneEffort, findCoveringLeg, isLegOf } from './matchEfforts';
import { PartChecker, type CheckedPart, type PartState } from './PartChecker';
import type { StoreListing } from './StoreListing';

/** `duration` is the rest of a recording that stopped early. */
export type MissingPart = CheckedPart | 'distance' | 'duration';

export interface StoreMatch {
  summary: WorkoutSummary;
  /** What the file has and the stored workout lacks. */
  missingParts: readonly MissingPart[];
  /** What the file has and the stored workout may lack. */
  uncheckedParts: readonly CheckedPart[];
  /** True when the file has more of the effort than the store has, or had before an edit. */
  isFileLonger: boolean;
}

function createWholeMatch(summary: WorkoutSummary, isFileLonger = false): StoreMatch {
  return { summary, missingParts: [], uncheckedParts: [], isFileLonger };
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
    const isMoved = retimed.length > 0 && !retimed.some((copy) => areOneEffort(copy, candidate));
    if (isMoved) return createWholeMatch(retimed[0], this.isFileLonger(candidate, retimed));

    const overlapping = this.listing.listOverlapping(candidate);
    const matches = overlapping.filter((summary) => areOneEffort(summary, candidate));
    if (matches.length === 0) {
      const summary =
        overlapping.find((other) => isLegOf(candidate, other)) ??
        findCoveringLeg(candidate, overlapping);
      return summary ? createWholeMatch(summary) : null;
    }
    const { replacementLinks } = this.services;
    const current = matches.filter(
      (match) => !replacementLinks.isAwaitingRemoval(getWorkoutKey(match)),
    );
    const summary = current.at(0) ?? matches[0];
    // Among several stored workouts, another one may have what this one lacks.
    const canComplete = current.length === 1 && !candidate.problem && !candidate.invalidValue;
    if (canComplete) return this.compareParts(summary, candidate);
    return createWholeMatch(summary, this.isFileLonger(candidate, matches));
  }

  /** The times before a trim count as stored, so that a file does not offer what was cut off. */
  private isFileLonger(candidate: ImportCandidate, summaries: readonly WorkoutSummary[]): boolean {
    const { formerTimes, healthStore } = this.services;
    const { startMs, endMs } = summaries
      .flatMap((summary) => [
        summary,
        ...(formerTimes.getValue(getWorkoutKey(summary))?.formerRanges ?? []),
      ])
      .filter((range) => getOverlapMs(range, candidate) > 0)
      .reduce(getEnclosingRange, { startMs: Infinity, endMs: -Infinity });
    // A workout of this app can be a part of this very recording, as from a damaged file.
    return summaries.every((summary) =>
      isLongerRecording(
        candidate,
        { ...summary, startMs, endMs },
        isOwnWorkout(healthStore, summary) ? 0 : DEVICE_TOLERANCE,
      ),
    );
  }

  /** A truncated FIT file that starts with its totals gives the whole time, but not all samples. */
  private hasRestOfRecording(candidate: ImportCandidate, summary: WorkoutSummary): boolean {
    const storedGapMs = this.getSavedWorkout(summary)?.trailingGapMs ?? 0;
    return (
      (candidate.hasRoute || candidate.hasHeartRate) &&
      Math.abs(candidate.durationSec - summary.durationSec) * millisecondsInSecond <=
        MAX_DEVICE_OFFSET_MS &&
      storedGapMs - candidate.trailingGapMs > getTimeToleranceMs(candidate, summary)
    );
  }

  private async compareParts(
    summary: WorkoutSummary,
    candidate: ImportCandidate,
  ): Promise<StoreMatch> {
    const { healthStore } = this.services;
    const extraM = (candidate.distanceM ?? 0) - (summary.distanceM ?? 0);
    const hasSameTimes = summary.startMs === candidate.startMs && summary.endMs === candidate.endMs;
    const isEarlierImport =
      isOwnWorkout(healthStore, summary) && hasSameTimes && Math.abs(extraM) < 1;
    // This spares the reads of a whole history when an archive is picked again after a reinstall.
    if (isEarlierImport && !this.getSavedWorkout(summary)?.parts) return createWholeMatch(summary);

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

    const isFileLonger =
      this.isFileLonger(candidate, [summary]) || this.hasRestOfRecording(candidate, summary);
    // The file's recording replaces the stored one, so it must cover that.
    const uncoveredMs = getDurationMs(summary) - getOverlapMs(summary, candidate);
    if (isFileLonger && uncoveredMs <= MAX_DEVICE_OFFSET_MS) parts.push('duration');
    return { summary, missingParts: parts, uncheckedParts, isFileLonger };
  }

  /** Returns what this installation wrote, if it saved the workout. */
  private getSavedWorkout(summary: WorkoutSummary): SavedWorkout | undefined {
    return this.services.saveServices.journal.savedWorkouts.getValue(getWorkoutKey(summary));
  }

  private async getPartState(summary: WorkoutSummary, part: CheckedPart): Promise<PartState> {
    const hasPart =
      this.getSavedWorkout(summary)?.parts?.includes(part) ??
      (part === 'route' ? summary.hasRoute : null);
    if (hasPart === null) return this.partChecker.checkPart(summary.id, part);
    return hasPart ? 'present' : 'missing';
  }
}
