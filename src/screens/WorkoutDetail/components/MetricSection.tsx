import React from 'react';
import { StyleSheet, View, type TextProps } from 'react-native';
import AppText from '@/components/common/AppText';
import MeasurementText from '@/components/common/MeasurementText';
import RowGroup from '@/components/common/RowGroup';
import SectionHeading from '@/components/common/SectionHeading';
import MetricIcon from '@/components/MetricIcon';
import { MAX_DENSE_FONT_SCALE } from '@/constants/fontScale';
import { SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { listSeriesRows, listTotalRows } from '@/presentation/detail/metricRows';
import { joinMeasurement } from '@/presentation/format/metricFormat';
import type { StatsByKind } from '@/workout/model/metric';
import type { WorkoutContent } from '@/workout/model/workout';
import { useTableFontScale } from '../hooks/useTableFontScale';

const COLUMN_WIDTH = 48;

interface MetricSectionProps {
  workout: WorkoutContent;
  stats: StatsByKind;
}

/** The averages and maxima that the workout has, and the totals that the header leaves out. */
const MetricSection: React.FC<MetricSectionProps> = ({ workout, stats }) => {
  const format = useDisplayFormat();
  const isLargeText = useIsLargeText();
  const labelStyle = { flex: 1, marginLeft: isLargeText ? 0 : SPACE_SCALE.sm };
  const seriesRows = listSeriesRows(workout, stats, format);
  const totalRows = listTotalRows(workout, stats, format);
  const cellProps: TextProps = {
    maxFontSizeMultiplier: MAX_DENSE_FONT_SCALE,
    style: { minWidth: COLUMN_WIDTH * useTableFontScale(), textAlign: 'right' },
  };
  const columnHeadings = (
    <View aria-hidden style={styles.columnHeadings}>
      {['Avg', 'Max'].map((heading) => (
        <AppText key={heading} variant="caption" color="secondary" {...cellProps}>
          {heading}
        </AppText>
      ))}
    </View>
  );

  if (seriesRows.length + totalRows.length === 0) return null;
  return (
    <>
      <SectionHeading title="Metrics" trailing={seriesRows.length > 0 && columnHeadings} />
      {seriesRows.length > 0 && (
        <RowGroup>
          {seriesRows.map(({ kind, label, avg, max }) => (
            <View
              key={kind}
              accessible
              aria-label={`${label}, average ${joinMeasurement(avg)}, maximum ${max ? joinMeasurement(max) : 'unknown'}`}
              style={styles.row}
            >
              {!isLargeText && <MetricIcon kind={kind} />}
              <AppText maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE} style={labelStyle}>
                {label}{' '}
                <AppText
                  variant="small"
                  color="secondary"
                  maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
                >
                  {avg.unit}
                </AppText>
              </AppText>
              <AppText variant="rowTitle" isTabular {...cellProps}>
                {avg.value}
              </AppText>
              <AppText color="body" isTabular {...cellProps}>
                {max?.value ?? '–'}
              </AppText>
            </View>
          ))}
        </RowGroup>
      )}
      {totalRows.length > 0 && (
        <RowGroup>
          {totalRows.map(({ kind, label, measurement }) => (
            <View
              key={label}
              accessible
              aria-label={`${label}, ${joinMeasurement(measurement)}`}
              style={styles.row}
            >
              {!isLargeText && <MetricIcon kind={kind} />}
              <View style={[labelStyle, styles.total]}>
                <AppText>{label}</AppText>
                <MeasurementText measurement={measurement} variant="rowTitle" />
              </View>
            </View>
          ))}
        </RowGroup>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  columnHeadings: { flexDirection: 'row', gap: SPACE_SCALE.xs, paddingRight: SPACE_SCALE.lg },
  row: {
    minHeight: 48,
    paddingVertical: SPACE_SCALE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE_SCALE.xs,
  },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE_SCALE.sm,
  },
});

export default MetricSection;
