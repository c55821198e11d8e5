import type { DisplayFormat } from '@/types/settings';
import type { WorkoutPart, WorkoutRecord, WorkoutSummary } from '@/workout/model/workout';
import { hasWorkoutPart } from '@/workout/model/workoutParts';
import type { HealthPlatform } from '@/workout/store/healthStore';
import { formatCalendarDate, formatClockRange, formatClockTime } from '../format/dateFormat';
import { formatWordList } from '../format/textFormat';
import type { InstructionStep } from '../instructionStep';

/** Health Connect's names for the records that its daily values count. */
const ENTRY_NAMES: [WorkoutPart, string][] = [
  ['distance', 'Distance'],
  ['steps', 'Steps'],
  ['wheelchairPushes', 'Wheelchair pushes'],
  ['energy', 'Calories burned'],
  ['elevation', 'Elevation gained'],
  ['flightsClimbed', 'Floors climbed'],
  ['heartRate', 'Heart rate'],
];

// Both health apps show times in the phone's zone, not in the workout's.

function listHealthKitSteps(original: WorkoutSummary, format: DisplayFormat): InstructionStep[] {
  const { startMs, sourceName, sourceBundleId, deviceModel, distanceM } = original;
  const isWatch = sourceBundleId.startsWith('com.apple.') && deviceModel?.includes('Watch');
  const dateText = formatCalendarDate(startMs, null, format);
  const timeText = formatClockTime(startMs, null, format);
  return [
    ['Open ', { label: 'Workouts' }, ', then ', { label: 'Show All Data' }, '.'],
    [
      `Swipe left on the one with the ${isWatch ? 'watch' : sourceName} icon at ${timeText} on ${dateText}.`,
    ],
    [
      'Choose ',
      { label: 'Delete Workout & Data' },
      `, so its ${distanceM ? 'distance' : 'energy'} stops counting.`,
    ],
  ];
}

function listHealthConnectSteps(
  original: WorkoutSummary,
  record: WorkoutRecord | null,
  format: DisplayFormat,
): InstructionStep[] {
  const { startMs, sourceName } = original;
  const dateText = formatCalendarDate(startMs, null, format);
  const rangeText = formatClockRange(original, null, format);
  const entryNames = ENTRY_NAMES.filter(
    ([part]) => !record || record.unreadableParts[part] || hasWorkoutPart(record.content, part),
  ).map(([, name]) => name);
  const exerciseSteps: InstructionStep[] = [
    ['Open ', { label: 'Data and access → Activity → Exercise' }, '.'],
    [`Delete the entry from ${sourceName} at ${rangeText} on ${dateText}.`],
  ];
  if (entryNames.length === 0) return exerciseSteps;
  return [
    ...exerciseSteps,
    [
      'Delete its entries of that time under ',
      { label: formatWordList(entryNames) },
      ' too. They are separate, and would keep counting for that day.',
    ],
    [
      'Under ',
      { label: 'Manage data → Data sources and priority' },
      `, put Lapwright above ${sourceName}. Where entries overlap, totals use the higher app.`,
    ],
  ];
}

/** Says how to delete `original` in the health app. `record` is its content, once that is read. */
export function listRemovalSteps(
  original: WorkoutSummary,
  record: WorkoutRecord | null,
  platform: HealthPlatform,
  format: DisplayFormat,
): InstructionStep[] {
  return platform === 'healthKit'
    ? listHealthKitSteps(original, format)
    : listHealthConnectSteps(original, record, format);
}
