import React from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { CORNER_RADII, SPACE_SCALE } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import AppText from './AppText';

const DURATION_MS = 4000;
/** Keeps the toast above a `FooterBar`. */
const FOOTER_CLEARANCE = 76;

interface ToastProps {
  message: string;
  onDismiss: () => void;
}

const Toast: React.FC<ToastProps> = ({ message, onDismiss }) => {
  useAnnouncement(message);
  return (
    <Snackbar
      visible
      // Android would say the message twice.
      accessibilityLiveRegion="none"
      duration={DURATION_MS}
      elevation={0}
      onDismiss={onDismiss}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      <AppText color="page">{message}</AppText>
    </Snackbar>
  );
};

const styles = StyleSheet.create({
  wrapper: { bottom: FOOTER_CLEARANCE, pointerEvents: 'none' },
  toast: { marginHorizontal: SPACE_SCALE.lg, borderRadius: CORNER_RADII.card },
});

export default Toast;
