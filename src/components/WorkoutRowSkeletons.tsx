import React from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADII, SPACE_SCALE } from '@/constants/theme';
import RowGroup from './common/RowGroup';
import Skeleton from './common/Skeleton';
import { ROW_ICON_SIZE, ROW_STYLE } from './RowTexts';

const TITLE_WIDTHS = ['60%', '45%', '70%', '50%', '65%', '45%', '55%'] as const;

/** The loading state of a card of `WorkoutRow`s. */
const WorkoutRowSkeletons: React.FC = () => (
  <View accessible role="progressbar" aria-label="Loading workouts">
    <RowGroup>
      {TITLE_WIDTHS.map((titleWidth, index) => (
        <View key={index} style={ROW_STYLE}>
          <Skeleton height={ROW_ICON_SIZE} width={ROW_ICON_SIZE} radius={CORNER_RADII.pill} />
          <View style={styles.names}>
            <Skeleton height={14} width={titleWidth} />
            <Skeleton height={10} width="80%" />
          </View>
          <View style={styles.values}>
            <Skeleton height={14} width={56} />
            <Skeleton height={10} width={72} />
          </View>
        </View>
      ))}
    </RowGroup>
  </View>
);

const styles = StyleSheet.create({
  names: { flex: 1, gap: SPACE_SCALE.sm },
  values: { alignItems: 'flex-end', gap: SPACE_SCALE.sm },
});

export default WorkoutRowSkeletons;
