import React from 'react';
import Notice from './common/Notice';
import { useAccess } from '@/context/AccessContext';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useStoreTexts } from '@/hooks/useStoreTexts';

const LimitedHistoryNotice: React.FC = () => {
  const { accessStatus } = useAccess();
  const { storeName } = useStoreTexts();
  const openLink = useOpenLink();
  if (!accessStatus?.isHistoryLimited) return null;
  if (accessStatus.isHistoryLimitFixed) {
    return (
      <Notice tone="info" message={`${storeName} on this phone doesn’t share older workouts.`} />
    );
  }
  return (
    <Notice
      tone="info"
      message={`Older workouts are hidden. Allow past data in ${storeName}.`}
      action={{ label: 'Allow', onPress: () => openLink('openHealthAccess') }}
    />
  );
};

export default LimitedHistoryNotice;
