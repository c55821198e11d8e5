import React, { useEffect, useRef } from 'react';
import { FlatList, Pressable, StyleSheet, View, type ListRenderItem } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { LengthBar } from '@/presentation/repair/describeLengths';
import { clampValue } from '@/utils/math';

const CHART_HEIGHT = 120;
const COLUMN_WIDTHS = { min: 13, max: 28 };
const MIN_BAR_HEIGHT = 4;
/** On the widest phone. */
const VISIBLE_COLUMN_COUNT = 30;

interface LengthChartProps {
  bars: readonly LengthBar[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Returns the index in `bars` that each column shows. Null is the rest between two sets. */
function listColumns(bars: readonly LengthBar[]): (number | null)[] {
  return bars.flatMap((bar, index) =>
    index > 0 && index === bar.set.index ? [null, index] : index,
  );
}

/** A bar for the time of each length. A screen reader selects with the stepper below it instead. */
const LengthChart: React.FC<LengthChartProps> = ({ bars, selectedIndex, onSelect }) => {
  const { colors } = useTheme();
  const [size, handleLayout] = useLayoutSize();
  const listRef = useRef<FlatList<number | null>>(null);
  const chartWidth = size?.width ?? 0;
  const columns = listColumns(bars);
  const width = clampValue(chartWidth / columns.length, COLUMN_WIDTHS.min, COLUMN_WIDTHS.max);
  const maxSec = bars.reduce((max, { activeSec }) => Math.max(max, activeSec), 1);

  const centeredOffset = (columns.indexOf(selectedIndex) + 0.5) * width - chartWidth / 2;
  const offset = clampValue(centeredOffset, 0, Math.max(columns.length * width - chartWidth, 0));
  useEffect(() => {
    if (chartWidth > 0) listRef.current?.scrollToOffset({ offset });
  }, [offset, chartWidth]);

  const renderColumn: ListRenderItem<number | null> = ({ item: index }) => {
    if (index === null) {
      return (
        <View style={[styles.column, { width }]}>
          <View style={[styles.bar, { backgroundColor: colors.muted }]} />
        </View>
      );
    }
    const colorStyle =
      index === selectedIndex
        ? { backgroundColor: colors.accent }
        : [styles.unselected, { backgroundColor: colors.pace }];
    return (
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onSelect(index)}
        style={[styles.column, { width }]}
      >
        <View
          style={[
            styles.bar,
            colorStyle,
            { height: (CHART_HEIGHT * bars[index].activeSec) / maxSec },
          ]}
        />
      </Pressable>
    );
  };

  return (
    <View aria-hidden onLayout={handleLayout}>
      <FlatList
        ref={listRef}
        horizontal
        data={columns}
        renderItem={renderColumn}
        keyExtractor={(_, index) => String(index)}
        getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
        initialNumToRender={VISIBLE_COLUMN_COUNT}
        maxToRenderPerBatch={VISIBLE_COLUMN_COUNT}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  column: { height: CHART_HEIGHT, paddingHorizontal: 1.5, justifyContent: 'flex-end' },
  bar: { minHeight: MIN_BAR_HEIGHT, borderRadius: 3 },
  unselected: { opacity: 0.5 },
});

export default LengthChart;
