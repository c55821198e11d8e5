import CircleCheck from 'lucide-react-native/icons/circle-check';
import React, { useState } from 'react';
import Dialog from '@/components/common/Dialog';
import Notice from '@/components/common/Notice';
import type { UndoableAction } from '@/editor/draft/draft';
import { useEditorControls } from '../hooks/useEditorControls';

const ACTION_TEXTS: Record<UndoableAction, { noun: string; message: string }> = {
  trim: { noun: 'trim', message: 'Trimmed. Save to keep it.' },
  split: { noun: 'split', message: 'Split in two. Save to keep both parts.' },
  join: { noun: 'join', message: 'Joined into one workout. Save to keep it.' },
  cleanUp: { noun: 'clean-up', message: 'Cleaned up. Save to keep it.' },
  import: { noun: 'import', message: 'File imported. Save to keep it.' },
  removeRoute: { noun: 'route removal', message: 'Route removed.' },
};

interface UndoNoticeProps {
  action: UndoableAction;
  hasLaterChanges: boolean;
}

const UndoNotice: React.FC<UndoNoticeProps> = ({ action, hasLaterChanges }) => {
  const { controller } = useEditorControls();
  const [isConfirming, setIsConfirming] = useState(false);
  const { noun, message } = ACTION_TEXTS[action];

  const handleUndo = (): void => {
    setIsConfirming(false);
    void controller.undoAction();
  };

  return (
    <>
      <Notice
        tone="info"
        icon={CircleCheck}
        message={message}
        action={{
          label: 'Undo',
          onPress: hasLaterChanges ? () => setIsConfirming(true) : handleUndo,
        }}
      />
      {isConfirming && (
        <Dialog
          title={`Undo the ${noun}?`}
          message="The changes you made after it are undone too."
          actions={[{ label: `Undo ${noun}`, variant: 'destructive', onPress: handleUndo }]}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default UndoNotice;
