import React from 'react';
import { StyleSheet } from 'react-native';
import AppText from '@/components/common/AppText';
import Touchable from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE } from '@/constants/theme';

interface KeepBothButtonProps {
  onPress: () => void;
}

/** Its text grows no more than the header's title, which a `Button` would crowd out. */
const KeepBothButton: React.FC<KeepBothButtonProps> = ({ onPress }) => (
  <Touchable aria-label="Keep both" onPress={onPress} style={styles.button}>
    <AppText variant="action" color="accent" maxFontSizeMultiplier={1.3}>
      Keep both
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});

export default KeepBothButton;
