import React, { useEffect } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER_RADII, SPACE_SCALE } from '@/constants/theme';
import { useHideToast } from '@/context/ToastContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import AppText from './AppText';
import Button, { type ButtonVariant } from './Button';
import Card from './Card';
import Overlay from './Overlay';

const MAX_WIDTH = 360;
const WINDOW_MARGIN = 20;
const CONTENT_PADDING = 20;

export interface DialogAction {
  label: string;
  variant?: ButtonVariant;
  onPress: () => void;
}

interface DialogProps {
  title: string;
  message?: string;
  actions?: readonly DialogAction[];
  /** The label of the last button, which calls `onDismiss`. */
  dismissLabel?: string;
  /** Also called for Android's back button. The scrim ignores taps, so a double tap cancels nothing. */
  onDismiss: () => void;
  children?: React.ReactNode;
}

/** A centered `Overlay` with a title and buttons. Long content scrolls above the buttons. */
const Dialog: React.FC<DialogProps> = ({
  title,
  message,
  actions = [],
  dismissLabel = 'Cancel',
  onDismiss,
  children,
}) => {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  useAnnouncement(title);
  const hideToast = useHideToast();
  // A toast is drawn above every screen, and would cover the buttons.
  useEffect(hideToast, [hideToast]);
  // In points, because on iOS Paper nests two views, and a percentage would refer to the outer one.
  const sizeStyle = {
    width: Math.min(width - 2 * WINDOW_MARGIN, MAX_WIDTH),
    maxHeight: height - top - bottom - 2 * WINDOW_MARGIN,
  };

  return (
    <Overlay
      onDismiss={onDismiss}
      dismissable={false}
      dismissableBackButton
      contentContainerStyle={styles.container}
    >
      <Card role="alertdialog" aria-label={title} isPadded={false} style={[styles.card, sizeStyle]}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="section" style={styles.title}>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText variant="paragraph" color="body">
              {message}
            </AppText>
          )}
          {children}
        </ScrollView>
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
          <Button
            label={dismissLabel}
            variant={actions.length > 1 ? 'link' : 'tinted'}
            onPress={onDismiss}
          />
        </View>
      </Card>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  container: { alignSelf: 'center', borderRadius: CORNER_RADII.sheet },
  card: { borderRadius: CORNER_RADII.sheet },
  content: { padding: CONTENT_PADDING, paddingBottom: SPACE_SCALE.sm, gap: SPACE_SCALE.sm },
  title: { fontSize: 19 },
  actions: { padding: CONTENT_PADDING, paddingTop: SPACE_SCALE.md, gap: SPACE_SCALE.sm },
});

export default Dialog;
