import React from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { clampValue } from '@/utils/math';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

const ProgressBar: React.FC<ProgressBarProps> = ({ label, fraction }) => {
  const { colors } = useTheme();
  const percent = Math.round(clampValue(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: 8, alignSelf: 'stretch', borderRadius: CORNER_RADII.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: CORNER_RADII.pill },
});

export default ProgressBar;
