import Share from 'lucide-react-native/icons/share';
import React, { useState } from 'react';
import type { Batch } from '@/batchJob/batch';
import { findPackFailure, packArchive } from '@/batchJob/export/packArchive';
import Button from '@/components/common/Button';
import Dialog from '@/components/common/Dialog';
import { FOOTER_BUTTON_STYLE } from '@/components/common/FooterBar';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useFileExport } from '@/hooks/useFileExport';
import { buildArchiveName } from '@/presentation/batch/batchTexts';
import { describePackFailure, type PackFailureTexts } from '@/presentation/batch/describeResult';

interface ArchiveButtonsProps {
  batch: Batch;
  onDone: () => void;
}

/** Shares the ZIP file of an export or a backup. Done asks first while it has not been shared. */
const ArchiveButtons: React.FC<ArchiveButtonsProps> = ({ batch, onDone }) => {
  const services = useServices();
  const { exportFiles, getNowMs } = services;
  const format = useDisplayFormat();
  const [failureTexts, setFailureTexts] = useState<PackFailureTexts | null>(null);
  const [isShared, setIsShared] = useState(false);
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);

  const showFailure = async (): Promise<void> => {
    const failure = await findPackFailure(services, batch).catch(() => null);
    setFailureTexts(describePackFailure(failure, batch, format));
  };
  const { runningJobName, runExport } = useFileExport<'zip'>(() => void showFailure());

  const handleShare = (): void => {
    setFailureTexts(null);
    void runExport({
      name: 'zip',
      createFile: (yieldControl) =>
        exportFiles.writeTrackFile(
          buildArchiveName(batch.kind, getNowMs()),
          'zip',
          packArchive({ ...services, yieldControl }, batch),
        ),
      deliverFile: (file) => exportFiles.shareFile(file).then(() => setIsShared(true)),
    });
  };

  const handleDiscard = (): void => {
    setIsDiscardDialogOpen(false);
    onDone();
  };

  return (
    <>
      <Button
        label="Done"
        variant={isShared ? 'primary' : 'tinted'}
        onPress={isShared ? onDone : () => setIsDiscardDialogOpen(true)}
        style={FOOTER_BUTTON_STYLE}
      />
      <Button
        label="Save or share"
        icon={Share}
        variant={isShared ? 'tinted' : 'primary'}
        isBusy={runningJobName !== null}
        onPress={handleShare}
        style={FOOTER_BUTTON_STYLE}
      />
      {failureTexts && (
        <Dialog
          title={failureTexts.title}
          message={failureTexts.message}
          actions={failureTexts.canRetry ? [{ label: 'Retry', onPress: handleShare }] : []}
          dismissLabel="Close"
          onDismiss={() => setFailureTexts(null)}
        />
      )}
      {isDiscardDialogOpen && (
        <Dialog
          title={`Discard this ${batch.kind}?`}
          message="It isn’t saved anywhere yet. Your workouts stay as they are."
          actions={[{ label: 'Discard', variant: 'destructive', onPress: handleDiscard }]}
          onDismiss={() => setIsDiscardDialogOpen(false)}
        />
      )}
    </>
  );
};

export default ArchiveButtons;
