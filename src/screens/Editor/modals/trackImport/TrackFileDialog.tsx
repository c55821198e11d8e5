import React from 'react';
import Dialog, { type DialogAction } from '@/components/common/Dialog';
import ProgressBar from '@/components/common/ProgressBar';
import type { TrackFileStatus } from '../../hooks/useTrackFile';
import RecoveryCard from './RecoveryCard';

interface TrackFileDialogProps {
  status: TrackFileStatus;
  onChooseAnother: () => void;
  onDismiss: () => void;
}

/** Shows the progress of reading a file, or why it was refused. */
const TrackFileDialog: React.FC<TrackFileDialogProps> = ({
  status,
  onChooseAnother,
  onDismiss,
}) => {
  if (status.step === 'idle') return null;
  if (status.step === 'reading') {
    return (
      <Dialog title="Reading your file" message={status.fileName} onDismiss={onDismiss}>
        <ProgressBar label="Import progress" fraction={status.fraction} />
      </Dialog>
    );
  }
  const { title, message, recovery } = status;
  const chooseAction = { label: 'Choose another file', onPress: onChooseAnother };
  const actions: DialogAction[] = recovery
    ? [
        { label: 'Recover', onPress: recovery.onRecover },
        { ...chooseAction, variant: 'tinted' },
      ]
    : [chooseAction];
  return (
    <Dialog title={title} message={message} actions={actions} onDismiss={onDismiss}>
      {recovery && <RecoveryCard tracks={recovery.tracks} />}
    </Dialog>
  );
};

export default TrackFileDialog;
