import React from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { CORNER_RADII, SPACE_SCALE } from '@/constants/theme';
import AppText from './AppText';
import Button, { type ButtonVariant } from './Button';
import Card from './Card';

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
  /** Also called for a tap on the scrim and for Android's back button. */
  onDismiss: () => void;
  children?: React.ReactNode;
}

/** A centered dialog that is open while it is mounted. It covers its `Screen`, but not a `Sheet`. */
const Dialog: React.FC<DialogProps> = ({
  title,
  message,
  actions = [],
  dismissLabel = 'Cancel',
  onDismiss,
  children,
}) => (
  <Portal>
    <Modal
      visible
      onDismiss={onDismiss}
      overlayAccessibilityLabel="Dismiss dialog"
      contentContainerStyle={styles.container}
    >
      <Card role="alertdialog" aria-label={title} isPadded={false} style={styles.card}>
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
        </ScrollView>
      </Card>
    </Modal>
  </Portal>
);

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 360,
    maxHeight: '90%',
    borderRadius: CORNER_RADII.sheet,
  },
  card: { borderRadius: CORNER_RADII.sheet, flexShrink: 1 },
  content: { padding: 20, gap: SPACE_SCALE.sm },
  title: { fontSize: 19 },
  actions: { marginTop: SPACE_SCALE.md, gap: SPACE_SCALE.sm },
});

export default Dialog;
