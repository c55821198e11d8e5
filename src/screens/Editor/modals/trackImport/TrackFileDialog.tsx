import React from 'react';
import Dialog from '@/components/common/Dialog';
import ProgressBar from '@/components/common/ProgressBar';
import type { TrackFileStatus } from '../../hooks/useTrackFile';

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
  return (
    <Dialog
      title={status.title}
      message={status.message}
      actions={[{ label: 'Choose another file', onPress: onChooseAnother }]}
      onDismiss={onDismiss}
    />
  );
};

export default TrackFileDialog;
