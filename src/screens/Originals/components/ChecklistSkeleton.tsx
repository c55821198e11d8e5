import React from 'react';
import { StyleSheet, View } from 'react-native';
import Skeleton from '@/components/common/Skeleton';
import { CORNER_RADII, SPACE_SCALE } from '@/constants/theme';

const ChecklistSkeleton: React.FC = () => (
  <View accessible role="progressbar" aria-label="Checking your originals" style={styles.blocks}>
    <Skeleton height={38} />
    <Skeleton height={126} radius={CORNER_RADII.card} />
    <Skeleton height={22} width="30%" />
    <Skeleton height={190} radius={CORNER_RADII.card} />
  </View>
);

const styles = StyleSheet.create({
  blocks: { gap: SPACE_SCALE.md },
});

export default ChecklistSkeleton;
