import React, { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/fontScale';
import { SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { usePagedRows } from '@/hooks/usePagedRows';
import type { SegmentTable } from '@/presentation/detail/segmentTable';
import { useDetailLayout } from '../hooks/useDetailLayout';
import { useTableFontScale } from '../hooks/useTableFontScale';
import { getTableLayout } from '../tableLayout';
import SegmentListRow from './SegmentListRow';

const PAGE_SIZE = 50;

interface SegmentListProps {
  table: SegmentTable;
}

/** A table of splits, laps or lengths. A long one starts collapsed. */
const SegmentList: React.FC<SegmentListProps> = ({ table }) => {
  const { title, columns, rows, footnote } = table;
  const { colors } = useTheme();
  const { contentWidth } = useDetailLayout();
  const fontScale = useTableFontScale();
  const layout = useMemo(
    () => getTableLayout(table, contentWidth, fontScale),
    [table, contentWidth, fontScale],
  );
  const { visibleRows, hasMore, isNextPageLast, showNextPage } = usePagedRows(rows, PAGE_SIZE);
  const moreLabel = isNextPageLast ? 'Show all' : 'Show more';

  return (
    <Card isPadded={false}>
      <View style={styles.rows}>
        <SegmentListRow texts={columns.map(({ heading }) => heading)} layout={layout} />
        {visibleRows.map((row, index) => (
          <SegmentListRow key={index} {...row} layout={layout} />
        ))}
      </View>
      {(footnote !== '' || hasMore) && (
        <View style={[styles.footer, { borderColor: colors.track }]}>
          <AppText
            variant="small"
            color="secondary"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.footnote}
          >
            {footnote}
          </AppText>
          {hasMore && (
            <Button
              label={moreLabel}
              accessibilityLabel={`${moreLabel} ${title.toLowerCase()}`}
              variant="link"
              onPress={showNextPage}
            />
          )}
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  rows: { paddingVertical: SPACE_SCALE.sm },
  footer: {
    paddingHorizontal: SPACE_SCALE.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE_SCALE.sm,
    borderTopWidth: 1,
  },
  footnote: { flex: 1, paddingVertical: SPACE_SCALE.md },
});

export default React.memo(SegmentList);
