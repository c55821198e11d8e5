import React from 'react';
import { StyleSheet, View } from 'react-native';
import Skeleton from '@/components/common/Skeleton';
import WorkoutRowSkeletons from '@/components/WorkoutRowSkeletons';
import { CORNER_RADII, MIN_TOUCH_SIZE, SPACE_SCALE } from '@/constants/theme';

const ListSkeleton: React.FC = () => (
  <View>
    <Skeleton height={92} radius={CORNER_RADII.card} />
    <View style={styles.heading}>
      <Skeleton height={18} width={84} />
      <Skeleton height={14} width={72} />
    </View>
    <WorkoutRowSkeletons />
  </View>
);

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: MIN_TOUCH_SIZE,
    marginTop: SPACE_SCALE.xs,
  },
});

export default ListSkeleton;
