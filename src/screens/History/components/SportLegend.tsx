import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/fontScale';
import { CORNER_RADII, SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { Sport } from '@/presentation/history/sportChart';

interface SportLegendProps {
  sports: readonly Sport[];
}

const SportLegend: React.FC<SportLegendProps> = ({ sports }) => {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      {sports.map(({ label, color }) => (
        <View key={label} style={styles.entry}>
          <View style={[styles.dot, { backgroundColor: colors[color] }]} />
          <AppText variant="axis" color="body" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE_SCALE.md,
    rowGap: SPACE_SCALE.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE_SCALE.xs },
  dot: { width: 8, height: 8, borderRadius: CORNER_RADII.pill },
});

export default SportLegend;
