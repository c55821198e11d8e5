import { millisecondsInDay } from 'date-fns/constants';
import type { RestorePoint } from '@/saveJob/saveJob';
import type { DisplayFormat } from '@/types/settings';
import { getJoinError } from '@/workout/edits/joinCandidates';
import { formatRelativeDateTime } from '../format/dateFormat';
import { formatCount, formatFileSize, joinWithDots } from '../format/textFormat';

const CAUSE_TEXTS: Record<RestorePoint['cause'] | 'combine', { label: string; effect: string }> = {
  edit: {
    label: 'Replaced',
    effect: 'It comes back as it was, and the edited version is removed.',
  },
  split: { label: 'Split', effect: 'It comes back as one workout, and both parts are removed.' },
  join: {
    label: 'Joined',
    effect: 'They come back as they were, and the joined workout is removed.',
  },
  combine: {
    label: 'Combined',
    effect: 'They come back as they were, and the combined workout is removed.',
  },
  delete: { label: 'Deleted', effect: 'It comes back with its route and metrics.' },
  restore: {
    label: 'Undone',
    effect: 'It comes back as it was, and your earlier restore is undone.',
  },
  interruption: {
    label: 'Interrupted',
    effect: 'It comes back as it was before the change that was interrupted.',
  },
  unknown: {
    label: 'Safety copy',
    effect:
      'It comes back as it was, unless it’s still in your history. The record of what replaced it is lost, so a newer version stays too.',
  },
};

interface RestorePointTexts {
  /** "Replaced · Today, 20:00". */
  heading: string;
  /** The time left, or why the restore point is not available, and its size. */
  availability: string;
  confirmationTitle: string;
  effect: string;
}

function describeAvailability(
  { cause, expiresAtMs, isSuperseded }: RestorePoint,
  format: DisplayFormat,
  nowMs: number,
): string {
  if (isSuperseded) return 'Restore the newer change first';
  if (cause === 'unknown') return 'Kept until you clear it';
  return describeExpiry(expiresAtMs, format, nowMs);
}

export function describeExpiry(expiresAtMs: number, format: DisplayFormat, nowMs: number): string {
  if (expiresAtMs === Infinity) return 'Kept while the original is there';
  if (expiresAtMs <= nowMs) return 'Expires soon';
  const dayCount = Math.ceil((expiresAtMs - nowMs) / millisecondsInDay);
  return `${formatCount(dayCount, 'day', format)} left`;
}

export function describeRestorePoint(
  restorePoint: RestorePoint,
  format: DisplayFormat,
  nowMs: number,
): RestorePointTexts {
  const { cause, finishedAtMs, sizeBytes, summaries } = restorePoint;
  const isCombined =
    cause === 'join' &&
    summaries.length > 1 &&
    getJoinError(summaries[0], summaries[1]) === 'simultaneous';
  const { label, effect } = CAUSE_TEXTS[isCombined ? 'combine' : cause];
  return {
    heading: joinWithDots([
      label,
      finishedAtMs !== null && formatRelativeDateTime(finishedAtMs, null, format, nowMs),
    ]),
    availability: joinWithDots([
      describeAvailability(restorePoint, format, nowMs),
      formatFileSize(sizeBytes, format),
    ]),
    confirmationTitle: summaries.length > 1 ? 'Restore these workouts?' : 'Restore this workout?',
    effect,
  };
}
