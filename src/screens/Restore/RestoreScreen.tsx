import React, { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Dialog from '@/components/common/Dialog';
import Screen from '@/components/common/Screen';
import ScreenHeader from '@/components/common/ScreenHeader';
import { SPACE_SCALE } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useShowToast } from '@/context/ToastContext';
import { useStartSaveJob } from '@/hooks/useStartSaveJob';
import type { ScreenProps } from '@/navigation/routeParams';
import { describeRestorePoint, formatFileSize } from '@/presentation/saving/describeRestorePoint';
import type { RestorePoint } from '@/saveJob/saveJob';
import EmptyRestoreList from './components/EmptyRestoreList';
import RestorePointCard from './components/RestorePointCard';
import { useRestorePoints } from './hooks/useRestorePoints';

const RestoreScreen: React.FC<ScreenProps<'Restore'>> = ({ navigation }) => {
  const { getNowMs, runner } = useServices();
  const paddingBottom = useSafeAreaInsets().bottom + SPACE_SCALE.xl;
  const format = useDisplayFormat();
  const showToast = useShowToast();
  const startSaveJob = useStartSaveJob();
  const { status, restorePoints, reloadRestorePoints } = useRestorePoints();
  const [selectedPoint, setSelectedPoint] = useState<RestorePoint | null>(null);
  const [isClearDialogOpen, setIsClearDialogOpen] = useState(false);
  const hasRestorePoints = restorePoints.length > 0;
  const sizeBytes = restorePoints.reduce((sum, point) => sum + point.sizeBytes, 0);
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

  const clearButton = (
    <Button
      label="Clear"
      variant="destructiveLink"
      isCompact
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
        keyExtractor={({ jobId }) => jobId}
        renderItem={({ item }) => (
          <RestorePointCard restorePoint={item} onRestore={setSelectedPoint} />
        )}
        ListHeaderComponent={
          hasRestorePoints ? (
            <AppText variant="secondary" color="body">
              {`Your workouts as they were before each change. Restoring undoes the whole change. These copies take ${sizeText}.`}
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
