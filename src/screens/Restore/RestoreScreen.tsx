import React, { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Dialog from '@/components/common/Dialog';
import Screen from '@/components/common/Screen';
import ScreenHeader from '@/components/common/ScreenHeader';
import WorkoutRow from '@/components/WorkoutRow';
import { SPACE_SCALE } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useShowToast } from '@/context/ToastContext';
import { useIsBatchInProgress } from '@/hooks/useIsBatchInProgress';
import { useStartSaveJob } from '@/hooks/useStartSaveJob';
import type { ScreenProps } from '@/navigation/routeParams';
import { formatFileSize } from '@/presentation/format/textFormat';
import { describeRestorePoint } from '@/presentation/saving/describeRestorePoint';
import type { BatchRestorePoint, RestorePoint } from '@/saveJob/saveJob';
import { sumBy } from '@/utils/collections';
import BatchCard from './components/BatchCard';
import EmptyRestoreList from './components/EmptyRestoreList';
import RestorePointCard from './components/RestorePointCard';
import { useRestorePoints } from './hooks/useRestorePoints';
import UndoSheet from './modals/UndoSheet';

const RestoreScreen: React.FC<ScreenProps<'Restore'>> = ({ navigation }) => {
  const { getNowMs, runner } = useServices();
  const paddingBottom = useSafeAreaInsets().bottom + SPACE_SCALE.xl;
  const format = useDisplayFormat();
  const showToast = useShowToast();
  const startSaveJob = useStartSaveJob();
  const { status, restorePoints, reloadRestorePoints } = useRestorePoints();
  const [selectedPoint, setSelectedPoint] = useState<RestorePoint | null>(null);
  const [selectedBatch, setSelectedBatch] = useState<BatchRestorePoint | null>(null);
  // A running batch relies on its entries in the journal.
  const isBatchInProgress = useIsBatchInProgress();
  const [isClearDialogOpen, setIsClearDialogOpen] = useState(false);
  const hasRestorePoints = restorePoints.length > 0;
  const sizeBytes = sumBy(restorePoints, (point) => point.sizeBytes);
  const sizeText = formatFileSize(sizeBytes, format);
  const selectedTexts = selectedPoint && describeRestorePoint(selectedPoint, format, getNowMs());

  const handleRestore = (): void => {
    if (selectedPoint) startSaveJob({ action: 'restore', jobId: selectedPoint.jobId });
    setSelectedPoint(null);
  };

  const handleClear = async (): Promise<void> => {
    setIsClearDialogOpen(false);
    await runner
      .clearRestorePoints()
      .catch(() => showToast('Some copies couldn’t be erased. Try again.'));
    reloadRestorePoints();
  };

  const renderRestorePoint = (point: RestorePoint | BatchRestorePoint): React.ReactElement =>
    'batchId' in point ? (
      <BatchCard restorePoint={point} onUndo={() => setSelectedBatch(point)} />
    ) : (
      <RestorePointCard
        texts={describeRestorePoint(point, format, getNowMs())}
        actionLabel="Restore"
        isDisabled={point.isSuperseded}
        onPress={() => setSelectedPoint(point)}
      >
        {point.summaries.map((summary) => (
          <WorkoutRow key={summary.id} summary={summary} />
        ))}
      </RestorePointCard>
    );

  const clearButton = (
    <Button
      label="Clear"
      variant="destructiveLink"
      isCompact
      isDisabled={isBatchInProgress}
      onPress={() => setIsClearDialogOpen(true)}
    />
  );
  return (
    <Screen>
      <ScreenHeader
        title="Restore"
        onLeave={navigation.goBack}
        trailing={hasRestorePoints && clearButton}
      />
      <FlatList
        data={restorePoints}
        keyExtractor={(point) => ('batchId' in point ? point.batchId : point.jobId)}
        renderItem={({ item }) => renderRestorePoint(item)}
        ListHeaderComponent={
          hasRestorePoints ? (
            <AppText variant="secondary" color="body">
              Your workouts as they were before each change. Restoring undoes the whole change.
              {sizeBytes > 0 && ` These copies take ${sizeText}.`}
            </AppText>
          ) : null
        }
        ListEmptyComponent={<EmptyRestoreList status={status} onRetry={reloadRestorePoints} />}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
      {selectedTexts && (
        <Dialog
          title={selectedTexts.confirmationTitle}
          message={selectedTexts.effect}
          actions={[{ label: 'Restore now', onPress: handleRestore }]}
          onDismiss={() => setSelectedPoint(null)}
        />
      )}
      {selectedBatch && (
        <UndoSheet restorePoint={selectedBatch} onClose={() => setSelectedBatch(null)} />
      )}
      {isClearDialogOpen && (
        <Dialog
          title="Clear the list?"
          message={`These safety copies are erased for good, which frees ${sizeText}. The workouts now in your history stay.`}
          actions={[{ label: 'Clear list', variant: 'destructive', onPress: handleClear }]}
          onDismiss={() => setIsClearDialogOpen(false)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACE_SCALE.lg,
    paddingTop: SPACE_SCALE.md,
    gap: SPACE_SCALE.md,
  },
});

export default RestoreScreen;
