import React from 'react';
import { StyleSheet, View } from 'react-native';
import StatusBarScrim from '@/components/StatusBarScrim';
import { SPACE_SCALE } from '@/constants/theme';
import { useTopInset } from '@/hooks/useTopInset';

interface FloatingBarProps {
  leading: React.ReactNode;
  /** The buttons at the right. */
  children?: React.ReactNode;
}

/** Buttons below the status bar, on top of the content. Touches between them pass through. */
const FloatingBar: React.FC<FloatingBarProps> = ({ leading, children }) => {
  const top = useTopInset() + SPACE_SCALE.xs;
  return (
    <>
      <StatusBarScrim />
      <View style={[styles.buttons, { top, left: SPACE_SCALE.lg }]}>{leading}</View>
      <View style={[styles.buttons, { top, right: SPACE_SCALE.lg }]}>{children}</View>
    </>
  );
};

const styles = StyleSheet.create({
  buttons: { position: 'absolute', zIndex: 1, flexDirection: 'row', gap: SPACE_SCALE.sm },
});

export default FloatingBar;
