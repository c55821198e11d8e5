import type { RecoveredJob } from '@/saveJob/saveJob';
import type { DisplayFormat } from '@/types/settings';
import type { HealthPlatform } from '@/workout/store/healthStore';
import { formatCalendarDate } from '../format/dateFormat';
import { describeRestoreNeed } from './describeFailure';
import { describeKeptReasons } from './describeKeptOriginals';
import { ACTION_VERBS } from './saveTexts';

export function describeRecovery(
  { action, outcome, isUnverified, workoutStartMs, keptReasons }: RecoveredJob,
  platform: HealthPlatform,
  format: DisplayFormat,
): string {
  const dateText = formatCalendarDate(workoutStartMs, null, format);
  const outcomeTexts: Record<RecoveredJob['outcome'], string> = {
    saved: isUnverified
      ? 'Lapwright has now finished it, but couldn’t check it.'
      : 'Lapwright has now finished it.',
    undone: 'Lapwright has undone it, so it changed nothing in your history.',
    needsRestore: describeRestoreNeed(platform),
  };
  return [
    `${ACTION_VERBS[action].gerund} your workout of ${dateText} was interrupted.`,
    outcomeTexts[outcome],
    ...describeKeptReasons(action, keptReasons, platform),
  ].join(' ');
}
