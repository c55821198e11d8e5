import React, { useMemo } from 'react';
import { countOutcomes, type BatchState } from '@/batchJob/batch';
import { isExportKind } from '@/batchJob/batchItem';
import Button from '@/components/common/Button';
import FooterBar, { FOOTER_BUTTON_STYLE } from '@/components/common/FooterBar';
import Notice from '@/components/common/Notice';
import ScrollBody from '@/components/common/ScrollBody';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useShowToast } from '@/context/ToastContext';
import { BATCH_STORAGE_TEXT } from '@/presentation/batch/batchTexts';
import { describeRemarks, groupProblems } from '@/presentation/batch/describeResult';
import ArchiveButtons from './ArchiveButtons';
import NextSteps from './NextSteps';
import ProblemSection from './ProblemSection';
import ProgressCard from './ProgressCard';
import RecentWorkouts from './RecentWorkouts';

interface ResultViewProps {
  batch: BatchState;
  onDone: () => void;
}

const ResultView: React.FC<ResultViewProps> = ({ batch, onDone }) => {
  const { batchRunner, healthStore } = useServices();
  const { platform } = healthStore.capabilities;
  const format = useDisplayFormat();
  const showToast = useShowToast();
  const groups = useMemo(() => groupProblems(batch, platform, format), [batch, platform, format]);
  const remarks = useMemo(
    () => describeRemarks(batch, platform, format),
    [batch, platform, format],
  );
  const isFinished = batch.status === 'finished';
  const hasResults = countOutcomes(batch, 'done') > 0;
  const canRetry = isFinished && groups.some(({ isPermanent }) => !isPermanent);

  const handleRetry = (): void =>
    void batchRunner.retryBatch().catch(() => showToast(BATCH_STORAGE_TEXT));

  const hasArchive = isExportKind(batch.kind) && isFinished && hasResults;
  const retryButton = canRetry && (
    <Button
      label="Retry"
      variant={hasArchive ? 'tinted' : 'primary'}
      onPress={handleRetry}
      style={FOOTER_BUTTON_STYLE}
    />
  );
  return (
    <>
      <ScrollBody>
        <ProgressCard batch={batch} />
        {hasResults && !isExportKind(batch.kind) && <NextSteps batch={batch} />}
        {groups.map((group) => (
          <ProblemSection key={group.label + group.message} group={group} />
        ))}
        {remarks.map((message) => (
          <Notice key={message} tone="info" message={message} />
        ))}
        {groups.length === 0 && <RecentWorkouts batch={batch} />}
      </ScrollBody>
      {hasArchive ? (
        <FooterBar>
          {retryButton}
          <ArchiveButtons batch={batch} onDone={onDone} />
        </FooterBar>
      ) : (
        <FooterBar>
          <Button
            label="Done"
            variant={canRetry ? 'tinted' : 'primary'}
            onPress={onDone}
            style={FOOTER_BUTTON_STYLE}
          />
          {retryButton}
        </FooterBar>
      )}
    </>
  );
};

export default ResultView;
