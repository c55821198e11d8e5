import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import { SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { getBarColor } from '@/presentation/detail/segmentBars';
import type { SegmentRow } from '@/presentation/detail/segmentTable';
import { type TableLayout } from '../tableLayout';

const CELL_TYPES = {
  heading: { variant: 'caption', color: 'secondary' },
  main: { variant: 'action', color: 'text' },
  value: { variant: 'secondary', color: 'body' },
  rest: { variant: 'secondary', color: 'secondary' },
} as const;

/** Without a `description`, `texts` are the column headings. */
interface SegmentListRowProps extends Partial<SegmentRow> {
  texts: readonly string[];
  layout: TableLayout;
}

const SegmentListRow: React.FC<SegmentListRowProps> = ({
  texts,
  bar,
  isRest,
  description,
  layout: { columnWidths, columnGap, mainColumnIndex, fontScale, areBarsInline },
}) => {
  const { colors } = useTheme();
  const isHeading = description === undefined;
  const getCellType = (index: number): keyof typeof CELL_TYPES => {
    if (isHeading) return 'heading';
    if (isRest) return 'rest';
    return index === mainColumnIndex ? 'main' : 'value';
  };
  const cells = texts.slice(0, columnWidths.length).map((text, index) => (
    <AppText
      key={index}
      {...CELL_TYPES[getCellType(index)]}
      isTabular
      numberOfLines={1}
      maxFontSizeMultiplier={fontScale}
      style={[
        isHeading && styles.heading,
        { minWidth: columnWidths[index], textAlign: index === 0 ? 'left' : 'right' },
      ]}
    >
      {text}
    </AppText>
  ));
  const barView = bar && (
    <View
      style={[
        areBarsInline ? styles.bar : styles.thinBar,
        { width: `${100 * bar.lengthFraction}%`, backgroundColor: getBarColor(bar, colors) },
      ]}
    />
  );

  return (
    <View
      accessible={!isHeading}
      aria-hidden={isHeading}
      aria-label={description}
      style={[styles.row, isRest && { backgroundColor: colors.page }]}
    >
      <View style={[styles.cells, { columnGap }]}>
        {cells.slice(0, mainColumnIndex + 1)}
        {areBarsInline && <View style={styles.track}>{barView}</View>}
        {cells.slice(mainColumnIndex + 1)}
      </View>
      {!areBarsInline && barView}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE_SCALE.lg, paddingVertical: 5 },
  cells: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  heading: { fontSize: 11, letterSpacing: 0.3 },
  track: { flex: 1 },
  bar: { height: 14, borderRadius: 4 },
  thinBar: { height: 5, marginVertical: 3, borderRadius: 3 },
});

export default React.memo(SegmentListRow);
