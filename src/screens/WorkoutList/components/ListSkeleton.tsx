import React from 'react';
import { StyleSheet, View } from 'react-native';
import Skeleton from '@/components/common/Skeleton';
import WorkoutCardSkeletons from '@/components/WorkoutCardSkeletons';
import { CORNER_RADII, SPACE_SCALE } from '@/constants/theme';

const ListSkeleton: React.FC = () => (
  <View>
    <Skeleton height={102} radius={CORNER_RADII.card} />
    <View style={styles.heading}>
      <Skeleton height={18} width={84} />
      <Skeleton height={14} width={140} />
    </View>
    <WorkoutCardSkeletons />
  </View>
);

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: SPACE_SCALE.sm,
    paddingVertical: SPACE_SCALE.md,
  },
});

export default ListSkeleton;
