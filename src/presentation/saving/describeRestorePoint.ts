import { millisecondsInDay } from 'date-fns/constants';
import type { RestorePoint } from '@/saveJob/saveJob';
import type { DisplayFormat } from '@/types/settings';
import { formatRelativeDateTime } from '../format/dateFormat';
import { formatCount, joinWithDots } from '../format/textFormat';

const CAUSE_TEXTS: Record<RestorePoint['cause'], { label: string; effect: string }> = {
  edit: {
    label: 'Replaced',
    effect: 'It comes back as it was, and the edited version is removed.',
  },
  split: { label: 'Split', effect: 'It comes back as one workout, and both parts are removed.' },
  join: {
    label: 'Joined',
    effect: 'They come back as they were, and the joined workout is removed.',
  },
  delete: { label: 'Deleted', effect: 'It comes back with its route and metrics.' },
  restore: {
    label: 'Undone',
    effect: 'It comes back as it was, and your earlier restore is undone.',
  },
};

interface RestorePointTexts {
  /** "Replaced · Today, 20:00". */
  heading: string;
  /** The time left, or why the restore point is not available. */
  availability: string;
  question: string;
  effect: string;
}

export function describeRestorePoint(
  { cause, finishedAtMs, expiresAtMs, isSuperseded, summaries }: RestorePoint,
  format: DisplayFormat,
  nowMs: number,
): RestorePointTexts {
  const { label, effect } = CAUSE_TEXTS[cause];
  const dayCount = Math.max(1, Math.ceil((expiresAtMs - nowMs) / millisecondsInDay));
  return {
    heading: joinWithDots([label, formatRelativeDateTime(finishedAtMs, null, format, nowMs)]),
    availability: isSuperseded
      ? 'Restore the newer change first'
      : `${formatCount(dayCount, 'day', format)} left`,
    question: summaries.length > 1 ? 'Restore these workouts?' : 'Restore this workout?',
    effect,
  };
}
