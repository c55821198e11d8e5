import React from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE_SCALE } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Measurement } from '@/presentation/format/metricFormat';
import AppText from './common/AppText';
import MeasurementText from './common/MeasurementText';

interface RowTextsProps {
  title: string;
  badge?: React.ReactNode;
  subtitle: string;
  /** False cuts a long `subtitle` short, so that all rows have one height. */
  canSubtitleWrap?: boolean;
  headline: Measurement | Measurement[];
  detail: string;
  isMuted?: boolean;
}

/** The two lines of a row with `ROW_STYLE`: names at the left, and values at the right. */
const RowTexts: React.FC<RowTextsProps> = ({
  title,
  badge,
  subtitle,
  canSubtitleWrap = true,
  headline,
  detail,
  isMuted = false,
}) => {
  const isLargeText = useIsLargeText();
  const color = isMuted ? 'secondary' : 'text';
  const titleText = (
    <AppText
      variant="rowTitle"
      color={color}
      numberOfLines={isLargeText ? 2 : 1}
      style={styles.name}
    >
      {title}
    </AppText>
  );
  const subtitleText = (
    <AppText
      variant="small"
      color="secondary"
      numberOfLines={isLargeText || canSubtitleWrap ? undefined : 1}
      style={styles.name}
    >
      {subtitle}
    </AppText>
  );
  const valueStyle = !isLargeText && styles.value;
  const headlineText = (
    <MeasurementText measurement={headline} variant="rowValue" color={color} style={valueStyle} />
  );
  const detailText = detail !== '' && (
    <AppText variant="small" color="secondary" style={valueStyle}>
      {detail}
    </AppText>
  );

  if (isLargeText) {
    return (
      <View style={styles.texts}>
        {titleText}
        <View style={[styles.line, styles.wrapping]}>
          {headlineText}
          {detailText}
          {badge}
        </View>
        {subtitleText}
      </View>
    );
  }
  return (
    <View style={styles.texts}>
      <View style={[styles.line, styles.centered]}>
        {titleText}
        {badge}
        {headlineText}
      </View>
      <View style={styles.line}>
        {subtitleText}
        {detailText}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    paddingVertical: SPACE_SCALE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE_SCALE.md,
  },
  texts: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', columnGap: 6 },
  centered: { alignItems: 'center' },
  wrapping: { flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE_SCALE.md },
  name: { flexShrink: 1 },
  value: { flexShrink: 0, marginLeft: 'auto' },
});

export const ROW_STYLE = styles.row;

export const ROW_ICON_SIZE = 40;

export default RowTexts;
