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

/** `figureLabel` names the figure that best shows the effect. */
const FINDING_TEXTS: Record<
  CleanUpKind,
  { noun: string; actionText: string; figureLabel: string }
> = {
  gps: { noun: 'GPS spike', actionText: 'Removes the stray points', figureLabel: 'Distance' },
  heartRate: {
    noun: 'heart rate error',
    actionText: SENSOR_ACTION_TEXT,
    figureLabel: 'Max heart rate',
  },
  power: { noun: 'power error', actionText: SENSOR_ACTION_TEXT, figureLabel: 'Max power' },
  stops: { noun: 'long stop', actionText: 'Counts the time as a pause', figureLabel: 'Time' },
};

export function* describeFinding(
  { kind, faults, before, after }: CleanUpFinding,
  format: DisplayFormat,
): Task<FindingDescription> {
  const { noun, actionText, figureLabel } = FINDING_TEXTS[kind];
  const changes = listStatChanges(
    yield* computeRepairStats(before),
    yield* computeRepairStats(after),
    format,
  ).filter((figure) => figure.before !== figure.after);
  const change = changes.find(({ label }) => label === figureLabel) ?? changes.at(0);
  const changeText = change
    ? `${change.label} goes from ${change.before} to ${change.after}`
    : 'Your figures stay the same';
  const title = formatCount(faults.length, noun, format);
  return { kind, faults, title, effect: `${actionText}. ${changeText}.` };
}
