import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useServices } from '@/context/ServicesContext';
import { useIsFixed } from '@/hooks/useIsFixed';
import { useIsRemoved } from '@/hooks/useIsRemoved';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useStartSaveJob } from '@/hooks/useStartSaveJob';
import { useStoreTexts } from '@/hooks/useStoreTexts';
import { useWorkoutRecord } from '@/hooks/useWorkoutRecord';
import type { StackNavigation } from '@/navigation/routeParams';
import { ACTIVITY_APPEARANCE } from '@/presentation/activityAppearance';
import { describeStoreError } from '@/presentation/store/storeTexts';
import { isOwnWorkout } from '@/saveJob/ownWorkouts';
import { RESTORE_DAY_COUNT } from '@/saveJob/snapshotRetention';
import type { WorkoutSummary } from '@/workout/model/workout';
import Dialog from './common/Dialog';
import Notice from './common/Notice';
import RemovalSteps from './RemovalSteps';

interface DeleteWorkoutDialogProps {
  summary: WorkoutSummary;
  onClose: () => void;
}

const OwnWorkoutDialog: React.FC<DeleteWorkoutDialogProps> = ({ summary, onClose }) => {
  const { platform } = useServices().healthStore.capabilities;
  const { storeName } = useStoreTexts();
  const startSaveJob = useStartSaveJob();
  const { record, errorCode, reloadRecord } = useWorkoutRecord(summary.id);
  const isFixed = useIsFixed(summary);

  const handleDelete = (): void => {
    if (record) startSaveJob({ action: 'delete', outputs: [], originals: [record] });
    onClose();
  };
  const deleteAction = {
    label: 'Delete',
    variant: 'destructive',
    isBusy: !record,
    onPress: handleDelete,
  } as const;

  return (
    <Dialog
      title={`Delete this ${ACTIVITY_APPEARANCE[summary.activityType].noun}?`}
      message={`It will be removed from ${storeName}. You can restore it from Settings for ${RESTORE_DAY_COUNT} days.`}
      actions={[errorCode ? { label: 'Retry', onPress: reloadRecord } : deleteAction]}
      onDismiss={onClose}
    >
      {errorCode && <Notice tone="error" message={describeStoreError(errorCode, platform)} />}
      {isFixed && <Notice message="This is the version that you fixed." />}
    </Dialog>
  );
};

const ForeignWorkoutDialog: React.FC<DeleteWorkoutDialogProps> = ({ summary, onClose }) => {
  const { storeName, removalSentence, openStoreLabel } = useStoreTexts();
  const { record } = useWorkoutRecord(summary.id);
  const openLink = useOpenLink();
  const navigation = useNavigation<StackNavigation>();
  const isRemoved = useIsRemoved(summary.id);

  if (isRemoved) {
    return (
      <Dialog
        title="Workout removed"
        message={`${storeName} no longer lists it.`}
        dismissLabel="Back to workouts"
        onDismiss={navigation.popToTop}
      />
    );
  }
  return (
    <Dialog
      title="Another app owns this workout"
      message={`Lapwright can only delete workouts that it saved. ${removalSentence}`}
      actions={[{ label: openStoreLabel, onPress: () => openLink('openHealthData') }]}
      dismissLabel="Close"
      onDismiss={onClose}
    >
      <RemovalSteps summary={summary} record={record} />
    </Dialog>
  );
};

/** Confirms and deletes one of our workouts, or explains how to remove another app's. */
const DeleteWorkoutDialog: React.FC<DeleteWorkoutDialogProps> = (props) => {
  const isOwn = isOwnWorkout(useServices().healthStore, props.summary);
  return isOwn ? <OwnWorkoutDialog {...props} /> : <ForeignWorkoutDialog {...props} />;
};

export default DeleteWorkoutDialog;
