import type { AccessState, AccessStatus } from '@/workout/store/healthStore';
import { formatPartNames } from '../format/textFormat';

interface AccessDescription {
  label: string;
  description: string;
  isComplete: boolean;
}

function describeLimits(status: AccessStatus): string {
  const { deniedReads, deniedWrites, isHistoryLimited, isHistoryLimitFixed } = status;
  const sentences = [
    deniedReads.length > 0 && `Can’t read: ${formatPartNames(deniedReads)}.`,
    deniedWrites.length > 0 && `Can’t save: ${formatPartNames(deniedWrites)}.`,
    isHistoryLimited && !isHistoryLimitFixed && 'Older workouts are hidden.',
  ];
  return sentences.filter(Boolean).join(' ');
}

export function describeAccess(status: AccessStatus, storeName: string): AccessDescription {
  const limitsText = describeLimits(status);
  const textsByState: Record<AccessState, [label: string, description: string]> = {
    granted: limitsText
      ? ['Partly allowed', limitsText]
      : ['Allowed', `Lapwright can save workouts to ${storeName}.`],
    denied: ['Not allowed', 'Lapwright can’t show or save workouts.'],
    notDetermined: ['Not requested yet', 'Lapwright can’t show or save workouts.'],
    unavailable: ['Not available', `This device doesn’t offer ${storeName}.`],
    updateRequired: ['Update needed', `Install or update ${storeName}.`],
  };
  const [label, description] = textsByState[status.state];
  return { label, description, isComplete: status.state === 'granted' && !limitsText };
}
