import React from 'react';
import Dialog from '@/components/common/Dialog';

interface RemoveRouteDialogProps {
  onConfirm: () => void;
  onDismiss: () => void;
}

const RemoveRouteDialog: React.FC<RemoveRouteDialogProps> = ({ onConfirm, onDismiss }) => (
  <Dialog
    title="Remove the route?"
    message="The map and elevation profile go. Distance, times and all other values stay."
    actions={[{ label: 'Remove', variant: 'destructive', onPress: onConfirm }]}
    onDismiss={onDismiss}
  />
);

export default RemoveRouteDialog;
