import type { ImportCandidate } from '@/batchJob/import/importCandidate';
import type { ReviewEntry, ReviewGroup } from '@/batchJob/import/reviewCandidates';
import type { EntriesByGroup } from '@/batchJob/import/reviewSelection';
import type { ImportScan } from '@/batchJob/import/scanImport';
import type { MissingPart } from '@/batchJob/import/StoreMatcher';
import type { ArchiveKindName } from '@/formats/archives/archiveKind';
import type { DisplayFormat } from '@/types/settings';
import { rankKeys } from '@/utils/collections';
import { formatDecimal } from '@/utils/numberFormat';
import { getOverlapMs } from '@/utils/timeRanges';
import type { WorkoutSummary } from '@/workout/model/workout';
import { ACTIVITY_APPEARANCE } from '../activityAppearance';
import { formatCalendarDate, formatDateAndClockRange } from '../format/dateFormat';
import { getHeadlineStats } from '../format/headlineStats';
import type { Measurement } from '../format/metricFormat';
import { formatCount, formatWordList, joinWithDots } from '../format/textFormat';
import { getWorkoutName } from '../workoutName';
import { describeCause, formatFieldNames } from './describeProblem';

const NAMED_ACTIVITY_COUNT = 2;

const KIND_LABELS: Record<ArchiveKindName, string | null> = {
  backup: 'Lapwright backup',
  appleHealth: 'Apple Health export',
  strava: 'Strava export',
  garmin: 'Garmin export',
  files: null,
};

const PART_NAMES: Record<MissingPart, string> = {
  route: 'a route',
  heartRate: 'heart rate',
  distance: 'a distance',
  duration: 'the rest of the recording',
};

export interface GroupTexts {
  /** "23 could be completed". */
  label: string;
  summary: string;
  /** The title and the first paragraph of the group's list. */
  title: string;
  explanation: string;
}

function countRecoverable(unreadableEntries: readonly ReviewEntry[]): number {
  return unreadableEntries.filter(({ candidate }) => !candidate.invalidValue).length;
}

/** "Strava export · 1,400 workouts". */
export function describeScan({ kindNames, candidates }: ImportScan, format: DisplayFormat): string {
  const labels = kindNames.map((name) => KIND_LABELS[name]).filter(Boolean);
  return joinWithDots([
    labels.length === 1 && labels[0],
    formatCount(candidates.length, 'workout', format),
  ]);
}

/** Counts the new workouts, or else those of the next group that is not already there. */
export function describeReviewHeadline(
  groups: EntriesByGroup,
  storeName: string,
  format: DisplayFormat,
): { caption: string; measurement: Measurement } {
  const headlines: [caption: string, count: number][] = [
    [`Missing from ${storeName}`, groups.new.length],
    ['Waiting for details', groups.needsInput.length],
    [`May be missing from ${storeName}`, groups.unchecked.length],
    [`Incomplete in ${storeName}`, groups.completable.length + groups.longer.length],
    ['Can be recovered', countRecoverable(groups.unreadable)],
    ['Can’t be imported', groups.unreadable.length],
  ];
  const [caption, count] = headlines.find((headline) => headline[1] > 0) ?? headlines[0];
  const unit = count === 1 ? 'workout' : 'workouts';
  return { caption, measurement: { value: formatDecimal(count, 0, format), unit } };
}

/** "688 runs, 371 rides and 153 others". */
export function describeActivities(entries: readonly ReviewEntry[], format: DisplayFormat): string {
  const counts = rankKeys(
    entries,
    ({ candidate }) => ACTIVITY_APPEARANCE[candidate.activityType].noun,
  ).filter(([noun]) => noun !== 'workout');
  const countRest = (namedCount: number): number =>
    counts.slice(0, namedCount).reduce((rest, [, count]) => rest - count, entries.length);
  const namedCount = NAMED_ACTIVITY_COUNT + (countRest(NAMED_ACTIVITY_COUNT + 1) === 0 ? 1 : 0);
  const parts = counts
    .slice(0, namedCount)
    .map(([noun, count]) => formatCount(count, noun, format));
  const restCount = countRest(namedCount);
  if (restCount > 0)
    parts.push(formatCount(restCount, parts.length > 0 ? 'other' : 'workout', format));
  return formatWordList(parts);
}

function formatParts(
  entries: readonly ReviewEntry[],
  field: 'missingParts' | 'uncheckedParts',
): string {
  const parts = new Set(entries.flatMap(({ match }) => match?.[field] ?? []));
  return formatWordList(Array.from(parts, (part) => PART_NAMES[part]));
}

/** Returns null if each of `entries`, which are already there, was checked for what it lacks. */
export function describeUncheckedParts(
  entries: readonly ReviewEntry[],
  isQuotaSpent: boolean,
  format: DisplayFormat,
): string | null {
  const unchecked = entries.filter(({ match }) => match?.uncheckedParts.length);
  if (unchecked.length === 0) return null;
  const text = `Your files may add ${formatParts(unchecked, 'uncheckedParts')} to ${formatCount(unchecked.length, 'workout', format)} that Lapwright hasn’t checked yet.`;
  return isQuotaSpent
    ? `${text} Health Connect allows no more reads for now, so try again later.`
    : text;
}

/** Returns null if the name and the notes of each of `entries` were read whole. */
export function describeTextFaults(
  entries: readonly ReviewEntry[],
  format: DisplayFormat,
): string | null {
  const count = entries.filter(({ candidate }) => candidate.textFaults.length > 0).length;
  if (count === 0) return null;
  return `Part of the name or notes of ${formatCount(count, 'new workout', format)} can’t be kept. The list of new workouts says why.`;
}

/** Returns null if none of `entries` counts a long gap in its route as active. */
export function describeGapCount(
  entries: readonly ReviewEntry[],
  format: DisplayFormat,
): string | null {
  const count = entries.filter(({ candidate }) => candidate.longGapsMs > 0).length;
  if (count === 0) return null;
  return `In ${formatCount(count, 'new workout', format)}, a long time without GPS counts as moving. The list of new workouts shows which.`;
}

/** `count` includes the files that hold no workout, and so have no entry. */
export function describeGroup(
  group: ReviewGroup,
  { entries, count }: { entries: readonly ReviewEntry[]; count: number },
  storeName: string,
  format: DisplayFormat,
): GroupTexts {
  const countText = formatDecimal(count, 0, format);
  switch (group) {
    case 'new':
      return {
        label: `${countText} new`,
        summary: describeActivities(entries, format),
        title: 'New',
        explanation: `${storeName} has none of these, from any app.`,
      };
    case 'needsInput': {
      const fields = new Set(entries.flatMap(({ candidate }) => candidate.missingFields));
      return {
        label: `${countText} ${count === 1 ? 'needs' : 'need'} details`,
        summary: `Skipped until you add the ${formatFieldNames([...fields])}`,
        title: 'Need details',
        explanation: 'Lapwright doesn’t guess. Tap a workout to add what its file leaves open.',
      };
    }
    case 'unchecked':
      return {
        label: `${countText} can’t be checked`,
        summary: `Older than the history that ${storeName} shares`,
        title: 'Not checked',
        explanation: `${storeName} hides its older workouts from Lapwright, so these may be there already.`,
      };
    case 'completable':
      return {
        label: `${countText} could be completed`,
        summary: `Your files can add ${formatParts(entries, 'missingParts')}`,
        title: 'To complete',
        explanation: `Each one you select gains what it lacks. Its own values stay, unless it stopped early or has only totals at other times. Another app’s workout becomes a copy, with an original for you to remove in ${storeName}.`,
      };
    case 'longer':
      return {
        label: formatCount(count, 'longer recording', format),
        summary: 'Skipped, so that nothing counts twice',
        title: 'Longer recordings',
        explanation:
          'Each has more of a workout that you have or are importing, but can’t be added to it. To keep one, select it and delete the shorter workout afterwards.',
      };
    case 'present':
      return {
        label: `${countText} already there`,
        summary: count === 1 ? 'This is skipped' : 'These are skipped',
        title: 'Already there',
        explanation:
          'Select one only if it’s really another workout. Otherwise it would count twice.',
      };
    case 'unreadable': {
      const recoverableCount = countRecoverable(entries);
      const texts = { label: `${countText} couldn’t be read`, title: 'Unreadable' };
      if (recoverableCount === 0)
        return { ...texts, summary: 'See which, and why', explanation: 'These are skipped.' };
      return {
        ...texts,
        summary: `${formatDecimal(recoverableCount, 0, format)} can be recovered`,
        explanation: 'These are skipped. Select a workout to recover what its file still holds.',
      };
    }
  }
}

interface EntryTexts {
  title: string;
  subtitle: string;
  headline: Measurement;
  detail: string;
  /** Why the workout is in its group. Empty for a new one. */
  note: string;
}

function describeStoredWorkout({ activityType, sourceName }: WorkoutSummary): string {
  return `your ${ACTIVITY_APPEARANCE[activityType].noun} from ${sourceName}`;
}

function describeReason(entry: ReviewEntry, format: DisplayFormat): string {
  const { candidate, group, match } = entry;
  if (group === 'longer') {
    const otherText = match ? describeStoredWorkout(match.summary) : 'another of your files';
    return `Longer than ${otherText}. ${describeCause(candidate, format)}`.trim();
  }
  if (!match)
    return group === 'present'
      ? 'Your files have this workout twice.'
      : describeCause(candidate, format);
  const { summary } = match;
  const storedText = describeStoredWorkout(summary);
  if (group === 'completable')
    return `Adds ${formatParts([entry], 'missingParts')} to ${storedText}.`;
  if (match.uncheckedParts.length > 0)
    return `Same as ${storedText}, which wasn’t checked for ${formatParts([entry], 'uncheckedParts')}.`;
  if (getOverlapMs(summary, candidate) > 0) return `Same as ${storedText}.`;
  return `Same as ${storedText}, which you moved to ${formatDateAndClockRange(summary, summary.timeZone, format)}.`;
}

function getCandidateName(candidate: ImportCandidate): string {
  const { missingFields, activityType, fileName } = candidate;
  const name = getWorkoutName(candidate);
  const isActivityLabel = name === ACTIVITY_APPEARANCE[activityType].label;
  return isActivityLabel && missingFields.includes('activityType') ? fileName : name;
}

export function describeEntry(entry: ReviewEntry, format: DisplayFormat): EntryTexts {
  const { candidate } = entry;
  const { date, startMs, timeZone, missingFields, distanceM } = candidate;
  const [headline, ...otherStats] = getHeadlineStats({ ...candidate, energyKcal: null }, format);
  const hasDuration = !missingFields.includes('durationMs');
  return {
    title: getCandidateName(candidate),
    subtitle: date === null ? 'No date' : formatCalendarDate(startMs, timeZone, format, 'full'),
    headline: hasDuration || distanceM ? headline.measurement : { value: '', unit: '' },
    detail: (hasDuration && otherStats.at(0)?.measurement.value) || '',
    note: describeReason(entry, format),
  };
}

/** "Import 1,212 workouts", "Complete 3 workouts" or "Import 5 and complete 3". */
export function describeImportAction(
  entries: readonly ReviewEntry[],
  format: DisplayFormat,
): string {
  const completedCount = entries.filter(({ group }) => group === 'completable').length;
  const newCount = entries.length - completedCount;
  if (entries.length === 0) return 'Nothing selected';
  if (newCount > 0 && completedCount > 0) {
    return `Import ${formatDecimal(newCount, 0, format)} and complete ${formatDecimal(completedCount, 0, format)}`;
  }
  return `${newCount > 0 ? 'Import' : 'Complete'} ${formatCount(entries.length, 'workout', format)}`;
}
