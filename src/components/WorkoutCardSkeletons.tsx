import React from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADII, SPACE_SCALE } from '@/constants/theme';
import Card from './common/Card';
import Skeleton from './common/Skeleton';

const CARD_COUNT = 5;

/** The loading state of a list of `WorkoutCard`s. */
const WorkoutCardSkeletons: React.FC = () => (
  <View accessible role="progressbar" aria-label="Loading workouts" style={styles.stack}>
    {Array.from({ length: CARD_COUNT }, (_, index) => (
      <Card key={index} style={styles.stack}>
        <View style={styles.row}>
          <Skeleton height={44} width={44} radius={CORNER_RADII.pill} />
          <View style={styles.titles}>
            <Skeleton height={14} width="50%" />
            <Skeleton height={12} width="75%" />
          </View>
          <Skeleton height={22} width={72} />
        </View>
        <View style={styles.row}>
          <Skeleton height={12} width={128} />
          <Skeleton height={12} width={72} />
        </View>
      </Card>
    ))}
  </View>
);

const styles = StyleSheet.create({
  stack: { gap: SPACE_SCALE.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE_SCALE.md,
  },
  titles: { flex: 1, gap: SPACE_SCALE.sm },
});

export default WorkoutCardSkeletons;
