import React, { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { Modal, Portal, type ModalProps } from 'react-native-paper';
import { useDoubleTapGuard } from './DoubleTapGuard';
import { useOverlayRegistration } from './OverlayHost';

type OverlayProps = Omit<ModalProps, 'visible'>;

/** Content above a scrim, open while it is mounted. It covers its `Screen`, but not a `Sheet`. */
const Overlay: React.FC<OverlayProps> = (modalProps) => {
  useOverlayRegistration();
  useDoubleTapGuard();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Modal visible {...modalProps} />
    </Portal>
  );
};

export default Overlay;
