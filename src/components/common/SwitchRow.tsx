import React from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { CORNER_RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import ListRow from './ListRow';
import Touchable from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  description?: string;
  /** A decorative icon, which is omitted with large text. */
  leading?: React.ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that is one switch, so the whole row is the touch and screen-reader target. */
const SwitchRow: React.FC<SwitchRowProps> = ({ label, description, leading, isOn, onChange }) => {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  const track = (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.muted }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.onPrimary }, thumbStyle]} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={description ? `${label}, ${description}` : label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        label={label}
        description={description}
        leading={!isLargeText && leading}
        trailing={track}
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  track: { width: 48, height: 28, padding: 2, borderRadius: CORNER_RADII.pill },
  thumb: { width: 24, height: 24, borderRadius: CORNER_RADII.pill },
});

export default SwitchRow;
