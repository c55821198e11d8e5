import React, { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Notice from '@/components/common/Notice';
import RowGroup from '@/components/common/RowGroup';
import { MAX_DENSE_FONT_SCALE } from '@/constants/fontScale';
import { SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useTaskResult } from '@/hooks/useTaskResult';
import { compareDuplicates, describeUniqueValues } from '@/presentation/history/compareDuplicates';
import type { WorkoutRecord } from '@/workout/model/workout';

interface ComparisonTableProps {
  first: WorkoutRecord;
  second: WorkoutRecord;
}

const ComparisonTable: React.FC<ComparisonTableProps> = ({ first, second }) => {
  const format = useDisplayFormat();
  const computeRows = useCallback(
    () => compareDuplicates(first, second, format),
    [first, second, format],
  );
  const rows = useTaskResult(computeRows);
  if (!rows) return null;
  const uniqueValuesText = describeUniqueValues(rows);

  const renderValue = (text: string | null, textAlign: 'left' | 'right'): React.ReactNode => (
    <AppText
      variant="action"
      color={text ? 'text' : 'secondary'}
      isTabular
      maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
      style={[styles.cell, { textAlign }]}
    >
      {text ?? '—'}
    </AppText>
  );

  return (
    <>
      {uniqueValuesText !== '' && <Notice tone="info" message={uniqueValuesText} />}
      <RowGroup>
        {rows.map(({ label, texts: [firstText, secondText] }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${firstText ?? 'none'} and ${secondText ?? 'none'}`}
            style={styles.row}
          >
            {renderValue(firstText, 'left')}
            <AppText
              variant="small"
              color="secondary"
              maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
              style={styles.cell}
            >
              {label}
            </AppText>
            {renderValue(secondText, 'right')}
          </View>
        ))}
      </RowGroup>
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE_SCALE.xs, paddingVertical: 10 },
  cell: { flex: 1, textAlign: 'center' },
});

export default ComparisonTable;
