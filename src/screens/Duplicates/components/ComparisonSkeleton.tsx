import React from 'react';
import { StyleSheet, View } from 'react-native';
import Skeleton from '@/components/common/Skeleton';
import { CORNER_RADII, SPACE_SCALE } from '@/constants/theme';

const ComparisonSkeleton: React.FC = () => (
  <View accessible role="progressbar" aria-label="Loading both workouts" style={styles.grid}>
    <Skeleton height={182} width="48%" radius={CORNER_RADII.card} />
    <Skeleton height={182} width="48%" radius={CORNER_RADII.card} />
    <Skeleton height={380} radius={CORNER_RADII.card} />
  </View>
);

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACE_SCALE.md,
  },
});

export default ComparisonSkeleton;
