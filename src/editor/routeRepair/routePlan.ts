import { millisecondsInSecond } from 'date-fns/constants';
import type { RedrawnSection } from '@/workout/edits/section/redrawSection';
import { getMaxSpeed } from '@/workout/edits/section/sectionPace';
import { getMeanRate } from '@/workout/series/seriesStats';
import type { RepairCommand } from '../commands/command';

/** A command with its result, or why the athlete's choices give none. */
export type RoutePlan<ErrorCode> =
  | { error: null; command: RepairCommand; section: RedrawnSection }
  | { error: ErrorCode; command?: undefined; section?: undefined };

/** `section` is the result of `command`. */
export function createRoutePlan(
  command: RepairCommand,
  section: RedrawnSection | null,
): RoutePlan<'noActiveTime' | 'tooFast'> {
  if (!section) return { error: 'noActiveTime' };
  const { content, range, lengthM } = section;
  const speed = getMeanRate(lengthM, { ...range, pauses: content.pauses }, millisecondsInSecond);
  return (speed ?? 0) > getMaxSpeed(content, range)
    ? { error: 'tooFast' }
    : { error: null, command, section };
}
