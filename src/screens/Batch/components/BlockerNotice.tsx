import Hourglass from 'lucide-react-native/icons/hourglass';
import React, { useEffect } from 'react';
import { isAccessProblem, isTemporaryBlocker } from '@/batchJob/batchRun';
import type { ItemProblem } from '@/batchJob/itemOutcome';
import AccessBanner from '@/components/AccessBanner';
import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';
import { useAccess } from '@/context/AccessContext';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { describeProblem } from '@/presentation/batch/describeProblem';

interface BlockerNoticeProps {
  blocker: ItemProblem;
}

/** Says why a batch waits, and offers what can end the wait. */
const BlockerNotice: React.FC<BlockerNoticeProps> = ({ blocker }) => {
  const { batchRunner, healthStore } = useServices();
  const { accessStatus, refreshAccess, requestAccess } = useAccess();
  const message = describeProblem(blocker, healthStore.capabilities.platform, useDisplayFormat());
  const resumeBatch = (): void => void batchRunner.resumeBatch();

  useEffect(() => {
    if (isAccessProblem(blocker)) void refreshAccess();
  }, [blocker, refreshAccess]);

  if (isTemporaryBlocker(blocker)) {
    return (
      <Notice
        tone="info"
        icon={Hourglass}
        message={message}
        action={{ label: 'Try now', onPress: resumeBatch }}
      />
    );
  }
  if (!isAccessProblem(blocker)) {
    return <Notice message={message} action={{ label: 'Retry', onPress: resumeBatch }} />;
  }

  const canAllow = blocker.type !== 'beforeHistory' || !accessStatus?.isHistoryLimitFixed;
  const handleAllow = (): void => void requestAccess().then(resumeBatch, resumeBatch);
  return (
    <>
      <Notice
        message={message}
        action={canAllow ? { label: 'Allow', onPress: handleAllow } : undefined}
      />
      {accessStatus?.state === 'granted' && (
        <Button
          label="Skip those workouts"
          variant="tinted"
          onPress={() => void batchRunner.resumeBatch({ skipsDeniedItems: true })}
        />
      )}
      {canAllow && <AccessBanner tone="hint" title="If no prompt appears" />}
    </>
  );
};

export default BlockerNotice;
