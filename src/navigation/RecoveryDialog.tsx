import React from 'react';
import Dialog, { type DialogAction } from '@/components/common/Dialog';
import { useSaveJob } from '@/context/SaveJobContext';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { describeRecovery } from '@/presentation/saving/describeRecovery';

interface RecoveryDialogProps {
  onOpenScreen: (screenName: 'Restore' | 'Originals') => void;
}

/** Says what recovery has finished or undone, and leads to what is left to do. */
const RecoveryDialog: React.FC<RecoveryDialogProps> = ({ onOpenScreen }) => {
  const { runner, healthStore } = useServices();
  const { recoveredJobs } = useSaveJob();
  const format = useDisplayFormat();
  if (recoveredJobs.length === 0) return null;

  const handleDismiss = (): void => void runner.dismissRecoveredJobs();
  const handleOpen: typeof onOpenScreen = (screenName) => {
    handleDismiss();
    onOpenScreen(screenName);
  };
  const actions: DialogAction[] = [];
  if (recoveredJobs.some(({ outcome }) => outcome === 'needsRestore')) {
    actions.push({ label: 'Open Restore', onPress: () => handleOpen('Restore') });
  }
  if (recoveredJobs.flatMap((job) => job.keptReasons).some(({ reason }) => reason === 'otherApp')) {
    actions.push({ label: 'Show steps', onPress: () => handleOpen('Originals') });
  }

  return (
    <Dialog
      title="A change was interrupted"
      message={recoveredJobs
        .map((job) => describeRecovery(job, healthStore.capabilities.platform, format))
        .join('\n\n')}
      actions={actions}
      dismissLabel="OK"
      onDismiss={handleDismiss}
    />
  );
};

export default RecoveryDialog;
