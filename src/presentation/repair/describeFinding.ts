import type { DisplayFormat } from '@/types/settings';
import type { Task } from '@/utils/task';
import type { CleanUpKind } from '@/workout/detectors/findings';
import type { CleanUpFinding } from '@/workout/edits/cleanUpWorkout';
import { formatCount } from '../format/textFormat';
import { computeRepairStats, listStatChanges } from './repairStats';

export interface FindingDescription extends Pick<CleanUpFinding, 'kind' | 'faults'> {
  /** "4 GPS spikes". */
  title: string;
  /** "Removes the stray points. Distance goes from 9.70 to 8.10 km." */
  effect: string;
}

const SENSOR_ACTION_TEXT = 'Removes spikes and dropouts';

/** `statLabel` names the stat that best shows the effect. */
const FINDING_TEXTS: Record<CleanUpKind, { noun: string; actionText: string; statLabel: string }> =
  {
    gps: { noun: 'GPS spike', actionText: 'Removes the stray points', statLabel: 'Distance' },
    altitude: {
      noun: 'altitude error',
      actionText: 'Removes the wrong altitudes',
      statLabel: 'Elevation gain',
    },
    heartRate: {
      noun: 'heart rate error',
      actionText: SENSOR_ACTION_TEXT,
      statLabel: 'Max heart rate',
    },
    power: { noun: 'power error', actionText: SENSOR_ACTION_TEXT, statLabel: 'Max power' },
    stops: { noun: 'long stop', actionText: 'Counts the time as a pause', statLabel: 'Time' },
  };

export function formatFaultCount(kind: CleanUpKind, count: number, format: DisplayFormat): string {
  return formatCount(count, FINDING_TEXTS[kind].noun, format);
}

export function* describeFinding(
  { kind, faults, before, after }: CleanUpFinding,
  format: DisplayFormat,
): Task<FindingDescription> {
  const { actionText, statLabel } = FINDING_TEXTS[kind];
  const changes = listStatChanges(
    yield* computeRepairStats(before),
    yield* computeRepairStats(after),
    format,
  ).filter((stat) => stat.before !== stat.after);
  const change = changes.find(({ label }) => label === statLabel) ?? changes.at(0);
  const changeText = change
    ? `${change.label} goes from ${change.before} to ${change.after}`
    : 'Your figures stay the same';
  const title = formatFaultCount(kind, faults.length, format);
  return { kind, faults, title, effect: `${actionText}. ${changeText}.` };
}
