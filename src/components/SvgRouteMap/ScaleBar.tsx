import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import { SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useTheme } from '@/context/ThemeContext';
import { getScaleBar } from '@/presentation/charts/mapGrid';

interface ScaleBarProps {
  metersPerPixel: number;
}

const ScaleBar: React.FC<ScaleBarProps> = ({ metersPerPixel }) => {
  const { colors } = useTheme();
  const { label, width } = getScaleBar(metersPerPixel, useDisplayFormat());
  return (
    <View aria-hidden style={styles.container}>
      <AppText variant="small" color="body" allowFontScaling={false} style={styles.label}>
        {label}
      </AppText>
      <View style={[styles.bar, { width, borderColor: colors.secondary }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: SPACE_SCALE.lg,
    bottom: SPACE_SCALE.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  label: { fontSize: 11, lineHeight: 12 },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
});

export default ScaleBar;
