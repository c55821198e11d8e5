import React, { useState } from 'react';
import { StyleSheet, View, type TextProps } from 'react-native';
import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import SectionHeading from '@/components/common/SectionHeading';
import { MAX_DENSE_FONT_SCALE } from '@/constants/fontScale';
import { SPACE_SCALE } from '@/constants/theme';
import type { WorkoutSegment } from '@/presentation/detail/segments';
import { useTableFontScale } from '../hooks/useTableFontScale';
import HeadingButton from './HeadingButton';

const COLLAPSED_ROW_COUNT = 10;
/** A button that reveals fewer rows than this would save no space. */
const MIN_HIDDEN_ROW_COUNT = 3;

export interface SegmentColumn {
  heading: string;
  /** At the default text size. */
  width: number;
  isLeftAligned?: boolean;
  isBold?: boolean;
  /** A column without text in any row is omitted. */
  getText: (segment: WorkoutSegment) => string | undefined;
  /** Fills the row's free space, after this column's text. */
  renderBar?: (segment: WorkoutSegment) => React.ReactNode;
}

interface SegmentTableProps {
  title: string;
  segments: readonly WorkoutSegment[];
  columns: readonly SegmentColumn[];
  /** Returns what a screen reader says for a row. */
  describeSegment: (segment: WorkoutSegment) => string;
  footnote?: string;
}

/** A table of splits or laps. A long one starts collapsed. */
const SegmentTable: React.FC<SegmentTableProps> = ({
  title,
  segments,
  columns,
  describeSegment,
  footnote,
}) => {
  const fontScale = useTableFontScale();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = segments.length >= COLLAPSED_ROW_COUNT + MIN_HIDDEN_ROW_COUNT;
  const rows = isCollapsible && !isExpanded ? segments.slice(0, COLLAPSED_ROW_COUNT) : segments;
  const visibleColumns = columns.filter(({ getText }) => segments.some(getText));
  const toggleLabel = isExpanded ? 'Show fewer' : `Show all ${segments.length}`;

  const getCellProps = ({ width, isLeftAligned }: SegmentColumn): TextProps => ({
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: MAX_DENSE_FONT_SCALE,
    style: { width: width * fontScale, flexShrink: 1, textAlign: isLeftAligned ? 'left' : 'right' },
  });

  return (
    <>
      <SectionHeading
        title={title}
        trailing={
          isCollapsible && (
            <HeadingButton
              label={toggleLabel}
              accessibilityLabel={`${toggleLabel} ${title.toLowerCase()}`}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )
        }
      />
      <Card style={styles.table}>
        <View aria-hidden style={styles.row}>
          {visibleColumns.map((column) => (
            <React.Fragment key={column.heading}>
              <AppText variant="caption" color="secondary" {...getCellProps(column)}>
                {column.heading}
              </AppText>
              {column.renderBar && <View style={styles.bar} />}
            </React.Fragment>
          ))}
        </View>
        {rows.map((segment) => (
          <View
            key={segment.label}
            accessible
            aria-label={describeSegment(segment)}
            style={styles.row}
          >
            {visibleColumns.map((column) => (
              <React.Fragment key={column.heading}>
                <AppText
                  variant={column.isBold ? 'action' : 'secondary'}
                  color={column.isBold ? 'text' : 'body'}
                  isTabular
                  {...getCellProps(column)}
                >
                  {column.getText(segment) ?? '–'}
                </AppText>
                {column.renderBar && <View style={styles.bar}>{column.renderBar(segment)}</View>}
              </React.Fragment>
            ))}
          </View>
        ))}
        {footnote !== undefined && (
          <AppText variant="small" color="secondary" style={styles.footnote}>
            {footnote}
          </AppText>
        )}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  table: { paddingVertical: SPACE_SCALE.md },
  row: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 3,
  },
  bar: { flex: 1 },
  footnote: { marginTop: SPACE_SCALE.sm },
});

export default SegmentTable;
