import React from 'react';
import { StyleSheet } from 'react-native';
import Button from '@/components/common/Button';
import { SPACE_SCALE } from '@/constants/theme';

interface HeadingButtonProps {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

/** A link beside a `SectionHeading`, whose touch target does not add to the heading's height. */
const HeadingButton: React.FC<HeadingButtonProps> = (buttonProps) => (
  <Button {...buttonProps} variant="link" style={styles.button} />
);

const styles = StyleSheet.create({
  button: { marginVertical: -SPACE_SCALE.md },
});

export default HeadingButton;
