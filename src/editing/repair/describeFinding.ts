import type { CleanUpKind } from '@/types/repair';
import type { DisplayFormat } from '@/types/settings';
import type { YieldControl } from '@/types/time';
import { formatCount } from '@/utils/numberFormat';
import type { CleanUpFinding } from './cleanUpWorkout';
import { computeRepairFigures, listFigureChanges } from './repairFigures';

export interface FindingDescription extends Pick<CleanUpFinding, 'kind' | 'faults'> {
  /** "4 GPS spikes". */
  title: string;
  /** "Removes the stray points. Distance goes from 9.70 to 8.10 km." */
  effect: string;
}

const FAULT_NOUNS: Record<CleanUpKind, string> = {
  gps: 'GPS spike',
  heartRate: 'heart rate error',
  power: 'power error',
  stops: 'long stop',
};

const REMEDIES: Record<CleanUpKind, string> = {
  gps: 'Removes the stray points',
  heartRate: 'Removes spikes and dropouts',
  power: 'Removes spikes and dropouts',
  stops: 'Counts the time as a pause',
};

/** Describes the count of a kind of fault, its remedy, and the first figure that it changes. */
export async function describeFinding(
  { kind, faults, before, after }: CleanUpFinding,
  format: DisplayFormat,
  yieldControl: YieldControl,
): Promise<FindingDescription> {
  const change = listFigureChanges(
    await computeRepairFigures(before, yieldControl),
    await computeRepairFigures(after, yieldControl),
    format,
  ).find((figure) => figure.before !== figure.after);
  const changeText = change
    ? `${change.label} goes from ${change.before} to ${change.after}`
    : 'Your figures stay the same';
  return {
    kind,
    faults,
    title: formatCount(faults.length, FAULT_NOUNS[kind], format),
    effect: `${REMEDIES[kind]}. ${changeText}.`,
  };
}
