import Check from 'lucide-react-native/icons/check';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

interface CheckMarkProps {
  isChecked: boolean;
  isDisabled?: boolean;
}

/** The circle of a selectable row. The row has the role and the state. */
const CheckMark: React.FC<CheckMarkProps> = ({ isChecked, isDisabled = false }) => {
  const { colors } = useTheme();
  const colorStyle = isChecked
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.secondary };
  return (
    <View style={[styles.circle, colorStyle, isDisabled && styles.disabled]}>
      {isChecked && <Check size={14} strokeWidth={3} color={colors.onPrimary} />}
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: CORNER_RADII.pill,
  },
  disabled: { opacity: 0.25 },
});

export default CheckMark;
