import React from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/fontScale';
import { CORNER_RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import AppText from './AppText';
import Touchable from './Touchable';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

const SegmentedControl = <Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): React.ReactNode => {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.sunken, borderColor: colors.border }]}
    >
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onSelect(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.raised }]}
          >
            <AppText
              variant="action"
              color={isSelected ? 'onRaised' : 'body'}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING - 1,
    borderWidth: 1,
    borderRadius: CORNER_RADII.card,
  },
  segment: {
    flex: 1,
    minHeight: 38,
    paddingHorizontal: 2,
    justifyContent: 'center',
    borderRadius: CORNER_RADII.card - TRACK_PADDING,
  },
  label: { textAlign: 'center' },
});

export default SegmentedControl;
