import React from 'react';
import { StyleSheet, View } from 'react-native';
import Skeleton from '@/components/common/Skeleton';
import { CARD_GUTTER, type CardLayout } from '../cardLayout';

interface CardSkeletonProps {
  layout: CardLayout;
}

const CardSkeleton: React.FC<CardSkeletonProps> = ({ layout: { size, pictureSize } }) => (
  <View accessible role="progressbar" aria-label="Loading the card" style={size}>
    <Skeleton height={pictureSize.height} radius={0} />
    <View style={styles.stats}>
      <Skeleton height={14} width={160} />
      <Skeleton height={52} width={200} />
      <Skeleton height={40} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  stats: { flex: 1, padding: CARD_GUTTER, justifyContent: 'space-between' },
});

export default CardSkeleton;
