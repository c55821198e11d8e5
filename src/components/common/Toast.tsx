import React from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/fontScale';
import { CORNER_RADII, MIN_TOUCH_SIZE, SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import AppText from './AppText';

const DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
/** Keeps the toast above a `FooterBar`. */
const FOOTER_CLEARANCE = 76;

export interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ToastProps {
  message: string;
  action?: ToastAction;
  onDismiss: () => void;
}

const Toast: React.FC<ToastProps> = ({ message, action, onDismiss }) => {
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <Snackbar
      visible
      // Android would say the message twice.
      accessibilityLiveRegion="none"
      action={
        action && {
          ...action,
          textColor: colors.page,
          maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
          contentStyle: styles.action,
          labelStyle: styles.actionLabel,
        }
      }
      duration={action ? ACTION_DURATION_MS : DURATION_MS}
      elevation={0}
      onDismiss={onDismiss}
      wrapperStyle={[styles.wrapper, !action && styles.nonInteractive]}
      style={styles.toast}
    >
      <AppText color="page" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {message}
      </AppText>
    </Snackbar>
  );
};

const styles = StyleSheet.create({
  wrapper: { bottom: FOOTER_CLEARANCE },
  nonInteractive: { pointerEvents: 'none' },
  action: { minHeight: MIN_TOUCH_SIZE },
  actionLabel: { fontWeight: '700' },
  toast: { marginHorizontal: SPACE_SCALE.lg, borderRadius: CORNER_RADII.card },
});

export default Toast;
