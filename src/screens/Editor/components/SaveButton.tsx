import React from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Touchable from '@/components/common/Touchable';
import { MAX_DENSE_FONT_SCALE } from '@/constants/fontScale';
import { CORNER_RADII, MIN_TOUCH_SIZE, SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

interface SaveButtonProps {
  /** Reported as disabled, but still pressable, so that it can lead to the first error. */
  isBlocked: boolean;
  isBusy: boolean;
  onPress: () => void;
}

const SaveButton: React.FC<SaveButtonProps> = ({ isBlocked, isBusy, onPress }) => {
  const { colors } = useTheme();
  const labelColor = isBlocked ? 'secondary' : 'onPrimary';
  return (
    <Touchable
      aria-label="Save"
      aria-disabled={isBlocked}
      aria-busy={isBusy}
      accessibilityHint={isBlocked ? 'Goes to the first value that needs fixing' : undefined}
      onPress={() => onPress()}
      style={styles.touchArea}
    >
      {/* Android gives no touches to a view that is reported as disabled, only to its children. */}
      <View
        style={[styles.button, { backgroundColor: isBlocked ? colors.border : colors.primary }]}
      >
        {isBusy ? (
          <ActivityIndicator color={colors[labelColor]} />
        ) : (
          <AppText variant="action" color={labelColor} maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}>
            Save
          </AppText>
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  button: {
    minWidth: 62,
    minHeight: 36,
    paddingHorizontal: SPACE_SCALE.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADII.input,
  },
});

export default SaveButton;
