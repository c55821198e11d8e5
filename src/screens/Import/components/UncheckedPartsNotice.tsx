import type React from 'react';
import type { ReviewEntry } from '@/batchJob/import/reviewCandidates';
import Notice from '@/components/common/Notice';
import { useDisplayFormat } from '@/context/SettingsContext';
import { describeUncheckedParts } from '@/presentation/import/reviewTexts';

interface UncheckedPartsNoticeProps {
  /** The workouts that are already there. */
  entries: readonly ReviewEntry[];
  isQuotaSpent: boolean;
  isChecking: boolean;
  onCheck: () => void;
}

const UncheckedPartsNotice: React.FC<UncheckedPartsNoticeProps> = ({
  entries,
  isQuotaSpent,
  isChecking,
  onCheck,
}) => {
  const message = describeUncheckedParts(entries, isQuotaSpent, useDisplayFormat());
  if (message === null) return null;
  if (isChecking) return <Notice tone="info" message="Checking what your workouts lack…" />;
  const action = { label: 'Check', accessibilityLabel: 'Check more workouts', onPress: onCheck };
  return <Notice tone="info" message={message} action={action} />;
};

export default UncheckedPartsNotice;
