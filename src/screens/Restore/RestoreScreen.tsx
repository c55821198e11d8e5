import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import React, { useState } from 'react';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Dialog from '@/components/common/Dialog';
import Screen from '@/components/common/Screen';
import ScreenHeader from '@/components/common/ScreenHeader';
import ScrollBody from '@/components/common/ScrollBody';
import Skeleton from '@/components/common/Skeleton';
import PageMessage from '@/components/PageMessage';
import { CORNER_RADII } from '@/constants/theme';
import { useSaveJob } from '@/context/SaveJobContext';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useShowToast } from '@/context/ToastContext';
import { useStartSaveJob } from '@/hooks/useStartSaveJob';
import type { ScreenProps } from '@/navigation/routeParams';
import { describeRestorePoint } from '@/presentation/saving/describeRestorePoint';
import { RESTORE_DAY_COUNT } from '@/saveJob/restorePoints';
import type { RestorePoint } from '@/saveJob/saveJob';
import RestorePointCard from './components/RestorePointCard';
import { useRestorePoints } from './hooks/useRestorePoints';

const CARD_HEIGHT = 120;

const RestoreScreen: React.FC<ScreenProps<'Restore'>> = ({ navigation }) => {
  const { getNowMs } = useServices();
  const { runner } = useSaveJob();
  const format = useDisplayFormat();
  const showToast = useShowToast();
  const startSaveJob = useStartSaveJob();
  const { status, restorePoints, reloadRestorePoints } = useRestorePoints();
  const [selectedPoint, setSelectedPoint] = useState<RestorePoint | null>(null);
  const [isClearDialogOpen, setIsClearDialogOpen] = useState(false);
  const hasRestorePoints = restorePoints.length > 0;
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
      <ScrollBody>
        {status === 'loading' &&
          [0, 1].map((index) => (
            <Skeleton key={index} height={CARD_HEIGHT} radius={CORNER_RADII.card} />
          ))}
        {status === 'failed' && (
          <PageMessage
            icon={CircleAlert}
            color="error"
            title="The list didn’t load"
            message="Lapwright couldn’t read its storage on this phone."
          >
            <Button label="Retry" variant="tinted" onPress={reloadRestorePoints} />
          </PageMessage>
        )}
        {status === 'loaded' && !hasRestorePoints && (
          <PageMessage
            icon={ArchiveRestore}
            title="Nothing to restore"
            message={`When you replace or delete a workout, its original waits here for ${RESTORE_DAY_COUNT} days.`}
          />
        )}
        {hasRestorePoints && (
          <AppText variant="secondary" color="body">
            Your workouts as they were before each change. Restoring undoes the whole change.
          </AppText>
        )}
        {restorePoints.map((restorePoint) => (
          <RestorePointCard
            key={restorePoint.jobId}
            restorePoint={restorePoint}
            onRestore={setSelectedPoint}
          />
        ))}
      </ScrollBody>
      {selectedTexts && (
        <Dialog
          title={selectedTexts.question}
          message={selectedTexts.effect}
          actions={[{ label: 'Restore now', onPress: handleRestore }]}
          onDismiss={() => setSelectedPoint(null)}
        />
      )}
      {isClearDialogOpen && (
        <Dialog
          title="Clear the list?"
          message="These originals are erased for good. The workouts now in your history stay."
          actions={[{ label: 'Clear list', variant: 'destructive', onPress: handleClear }]}
          onDismiss={() => setIsClearDialogOpen(false)}
        />
      )}
    </Screen>
  );
};

export default RestoreScreen;
