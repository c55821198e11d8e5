import React from 'react';
import Dialog from '@/components/common/Dialog';
import type { OverrunPrompt } from '@/editor/form/DraftController';
import { formatElapsedTime } from '@/utils/numberFormat';

interface OverrunDialogProps {
  prompt: OverrunPrompt;
}

const OverrunDialog: React.FC<OverrunDialogProps> = ({ prompt: { overrunMs, resolve } }) => {
  const overrunText = formatElapsedTime(Math.ceil(overrunMs / 1000));
  return (
    <Dialog
      title="The recording is longer"
      message={`It goes on for ${overrunText} after the new end. Cut that part off, or keep everything and speed it up to fit.`}
      actions={[
        { label: 'Cut off the rest', onPress: () => resolve('cut') },
        { label: 'Fit it all in', variant: 'tinted', onPress: () => resolve('fit') },
      ]}
      onDismiss={() => resolve(null)}
    />
  );
};

export default OverrunDialog;
