import React from 'react';
import Notice from '@/components/common/Notice';
import { describeUnreadableParts } from '@/editing/form/editorTexts';
import { useStoreTexts } from '@/hooks/useStoreTexts';
import type { DraftHistory } from '@/types/draft';
import type { WorkoutRecord } from '@/types/workout';
import { useReloadOriginal } from '../hooks/useReloadOriginal';

interface UnreadableNoticeProps {
  original: WorkoutRecord;
  history: DraftHistory;
}

const UnreadableNotice: React.FC<UnreadableNoticeProps> = ({ original, history }) => {
  const { isReloading, reloadOriginal } = useReloadOriginal(original);
  const description = describeUnreadableParts(original, history, useStoreTexts().storeName);
  if (!description) return null;
  if (isReloading) return <Notice tone="info" message="Reading the workout again…" />;

  const { message, actionLabel } = description;
  const action = actionLabel === null ? undefined : { label: actionLabel, onPress: reloadOriginal };
  return <Notice message={message} action={action} />;
};

export default UnreadableNotice;
