import React from 'react';
import Notice from '@/components/common/Notice';
import type { DraftHistory } from '@/editor/draft/draft';
import { isHistoryReplayable } from '@/editor/draft/draftHistory';
import { useOnForeground } from '@/hooks/useOnForeground';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useStoreTexts } from '@/hooks/useStoreTexts';
import { describeUnreadableParts } from '@/presentation/editor/editorTexts';
import type { WorkoutRecord } from '@/workout/model/workout';
import { useReloadOriginal } from '../hooks/useReloadOriginal';

interface UnreadableNoticeProps {
  original: WorkoutRecord;
  history: DraftHistory;
}

const UnreadableNotice: React.FC<UnreadableNoticeProps> = ({ original, history }) => {
  const openLink = useOpenLink();
  const { storeName } = useStoreTexts();
  const { isReloading, reloadOriginal } = useReloadOriginal(original);
  const description = describeUnreadableParts(original, history.draft.routeOrigin, storeName);
  const canReload = isHistoryReplayable(history);

  useOnForeground(() => {
    if (canReload && description?.reason === 'accessDenied') void reloadOriginal();
  });

  if (!description) return null;
  if (isReloading) return <Notice tone="info" message="Reading the workout again…" />;
  const actionsByReason = {
    consentRequired: { label: 'Allow', onPress: reloadOriginal },
    failed: { label: 'Retry', onPress: reloadOriginal },
    accessDenied: { label: 'Turn on', onPress: () => openLink('openHealthAccess') },
  };
  const action = canReload ? actionsByReason[description.reason] : undefined;
  return <Notice message={description.message} action={action} />;
};

export default UnreadableNotice;
