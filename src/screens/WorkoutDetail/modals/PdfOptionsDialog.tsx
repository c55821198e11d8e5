import React, { useState } from 'react';
import Dialog from '@/components/common/Dialog';
import Notice from '@/components/common/Notice';
import HideEndsSwitch from '@/components/HideEndsSwitch';

interface PdfOptionsDialogProps {
  /** Says why the workout's route cannot be included. Undefined when it can. */
  routeProblem: string | undefined;
  onCreate: (areEndsHidden: boolean) => void;
  onDismiss: () => void;
}

/** Not a `Sheet`: iOS cannot open the share sheet while a native modal closes. */
const PdfOptionsDialog: React.FC<PdfOptionsDialogProps> = ({
  routeProblem,
  onCreate,
  onDismiss,
}) => {
  const [areEndsHidden, setAreEndsHidden] = useState(true);
  const label = routeProblem ? 'Create without route' : 'Create PDF';
  return (
    <Dialog
      title="PDF summary"
      message="Your stats, charts and splits, ready to print or send."
      actions={[{ label, onPress: () => onCreate(areEndsHidden) }]}
      onDismiss={onDismiss}
    >
      {routeProblem ? (
        <Notice message={routeProblem} />
      ) : (
        <HideEndsSwitch isOn={areEndsHidden} onChange={setAreEndsHidden} />
      )}
    </Dialog>
  );
};

export default PdfOptionsDialog;
