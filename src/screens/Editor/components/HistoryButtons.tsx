import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import React from 'react';
import IconButton from '@/components/common/IconButton';
import { useServices } from '@/context/ServicesContext';
import { useEditorControls } from '../hooks/useEditorControls';

interface HistoryButtonsProps {
  canUndo: boolean;
  canRedo: boolean;
}

const HistoryButtons: React.FC<HistoryButtonsProps> = ({ canUndo, canRedo }) => {
  const { haptics } = useServices();
  const { controller } = useEditorControls();

  const handleStep = (step: 'undo' | 'redo'): void => {
    haptics.playSelection();
    void controller[step]();
  };

  return (
    <>
      <IconButton
        icon={Undo2}
        label="Undo"
        isDisabled={!canUndo}
        onPress={() => handleStep('undo')}
      />
      <IconButton
        icon={Redo2}
        label="Redo"
        isDisabled={!canRedo}
        onPress={() => handleStep('redo')}
      />
    </>
  );
};

export default React.memo(HistoryButtons);
