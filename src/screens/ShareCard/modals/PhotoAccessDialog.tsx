import React from 'react';
import Dialog from '@/components/common/Dialog';
import { useOpenLink } from '@/hooks/useOpenLink';

interface PhotoAccessDialogProps {
  onDismiss: () => void;
}

const PhotoAccessDialog: React.FC<PhotoAccessDialogProps> = ({ onDismiss }) => {
  const openLink = useOpenLink();
  const handleOpenSettings = (): void => {
    onDismiss();
    openLink('openAppSettings');
  };
  return (
    <Dialog
      title="Photo access is off"
      message="To save the card, let Lapwright add photos in your phone’s settings. Share works without it."
      actions={[{ label: 'Open settings', onPress: handleOpenSettings }]}
      dismissLabel="Not now"
      onDismiss={onDismiss}
    />
  );
};

export default PhotoAccessDialog;
