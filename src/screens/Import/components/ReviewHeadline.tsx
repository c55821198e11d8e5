import React, { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReviewEntry } from '@/batchJob/import/reviewCandidates';
import type { EntriesByGroup } from '@/batchJob/import/reviewSelection';
import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import MeasurementText from '@/components/common/MeasurementText';
import MonthBarChart, { hasEnoughBars } from '@/components/MonthBarChart';
import { SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useStoreTexts } from '@/hooks/useStoreTexts';
import { buildMonthBars } from '@/presentation/batch/monthBars';
import { describeReviewHeadline } from '@/presentation/import/reviewTexts';

interface ReviewHeadlineProps {
  /** Newest first. */
  entries: readonly ReviewEntry[];
  groups: EntriesByGroup;
  selectedEntries: readonly ReviewEntry[];
}

/** The number of workouts to add, over all those of the files by month. Selected ones are blue. */
const ReviewHeadline: React.FC<ReviewHeadlineProps> = ({ entries, groups, selectedEntries }) => {
  const format = useDisplayFormat();
  const { storeName } = useStoreTexts();
  const datedEntries = useMemo(
    () => entries.filter(({ candidate }) => candidate.date && !candidate.invalidValue).reverse(),
    [entries],
  );
  const bars = useMemo(
    () => buildMonthBars(datedEntries.map(({ candidate }) => candidate.startMs)),
    [datedEntries],
  );
  const filledFlags = useMemo(() => {
    const selectedSet = new Set(selectedEntries);
    return datedEntries.map((entry) => selectedSet.has(entry));
  }, [datedEntries, selectedEntries]);
  const { caption, measurement } = describeReviewHeadline(groups, storeName, format);

  return (
    <Card style={styles.card}>
      <View accessible>
        <AppText variant="caption" color="secondary">
          {caption}
        </AppText>
        <MeasurementText variant="hero" measurement={measurement} />
      </View>
      {hasEnoughBars(bars) && (
        <MonthBarChart aria-hidden bars={bars} filledFlags={filledFlags} isRestMuted />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACE_SCALE.sm },
});

export default ReviewHeadline;
