import React from 'react';
import { StyleSheet, View, type TextProps } from 'react-native';
import AppText from '@/components/common/AppText';
import { MAX_DENSE_FONT_SCALE } from '@/constants/fontScale';
import { useTheme } from '@/context/ThemeContext';
import type { HeartRateZone } from '@/presentation/detail/heartRateZones';
import { formatElapsedTime } from '@/utils/numberFormat';
import { useTableFontScale } from '../hooks/useTableFontScale';

interface ZoneRowProps {
  zone: HeartRateZone;
}

const ZoneRow: React.FC<ZoneRowProps> = ({
  zone: { number, rangeText, color, activeSec, barFraction },
}) => {
  const { colors } = useTheme();
  const fontScale = useTableFontScale();
  const timeText = formatElapsedTime(activeSec);
  const getCellProps = (width: number, textAlign: 'left' | 'right' = 'left'): TextProps => ({
    maxFontSizeMultiplier: MAX_DENSE_FONT_SCALE,
    style: { minWidth: width * fontScale, textAlign },
  });
  return (
    <View accessible aria-label={`Zone ${number}, ${rangeText}: ${timeText}`} style={styles.row}>
      <AppText variant="secondary" color="body" {...getCellProps(28)}>{`Z${number}`}</AppText>
      <AppText
        variant="action"
        color={activeSec > 0 ? 'text' : 'secondary'}
        isTabular
        {...getCellProps(64)}
      >
        {timeText}
      </AppText>
      <View style={styles.track}>
        <View
          style={[styles.bar, { width: `${100 * barFraction}%`, backgroundColor: colors[color] }]}
        />
      </View>
      <AppText variant="small" color="secondary" isTabular {...getCellProps(76, 'right')}>
        {rangeText}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 26, flexDirection: 'row', alignItems: 'center' },
  track: { flex: 1 },
  bar: { height: 14, minWidth: 3, borderRadius: 4 },
});

export default ZoneRow;
