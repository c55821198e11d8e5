import type React from 'react';
import { useState } from 'react';
import Dialog from '@/components/common/Dialog';
import { useDisplayFormat } from '@/context/SettingsContext';
import { listTotalsToConfirm } from '@/editor/form/validateDraft';
import { describeImplausibleTotals } from '@/presentation/editor/editorTexts';
import type { WorkoutChanges } from '@/saveJob/saveJob';

interface PlausibilityGuardProps {
  changes: WorkoutChanges;
  onCancel: () => void;
  children: React.ReactNode;
}

/** Renders `children` once the athlete has confirmed each total that looks like a typing error. */
const PlausibilityGuard: React.FC<PlausibilityGuardProps> = ({ changes, onCancel, children }) => {
  const format = useDisplayFormat();
  const [isConfirmed, setIsConfirmed] = useState(false);
  const messages = changes.outputs.flatMap((output) => {
    const kinds = listTotalsToConfirm(output, changes.originals);
    return kinds.length > 0 ? describeImplausibleTotals(output, kinds, format) : [];
  });
  if (isConfirmed || messages.length === 0) return children;

  return (
    <Dialog
      title="Is that right?"
      message={messages.join('\n\n')}
      actions={[{ label: 'Yes, it’s right', onPress: () => setIsConfirmed(true) }]}
      dismissLabel="Change it"
      onDismiss={onCancel}
    />
  );
};

export default PlausibilityGuard;
