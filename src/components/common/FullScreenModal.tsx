import React from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useDoubleTapGuard } from './DoubleTapGuard';
import Screen from './Screen';

interface FullScreenModalProps {
  /** Called for Android's back button. */
  onClose: () => void;
  children: React.ReactNode;
}

/** A `Screen` above the current one, open while it is mounted. */
const FullScreenModal: React.FC<FullScreenModalProps> = ({ onClose, children }) => {
  useDoubleTapGuard();
  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <Screen>{children}</Screen>
      </GestureHandlerRootView>
    </Modal>
  );
};

export default FullScreenModal;
