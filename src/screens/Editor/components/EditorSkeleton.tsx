import React from 'react';
import { StyleSheet, View } from 'react-native';
import RowGroup from '@/components/common/RowGroup';
import Skeleton from '@/components/common/Skeleton';
import { CORNER_RADII, MIN_TOUCH_SIZE, SPACE_SCALE } from '@/constants/theme';

const LABEL_WIDTHS = [96, 48, 40, 72, 68, 44];

const EditorSkeleton: React.FC = () => (
  <View accessible role="progressbar" aria-label="Loading workout" style={styles.body}>
    <Skeleton height={180} radius={CORNER_RADII.card} />
    <Skeleton height={52} radius={CORNER_RADII.card} />
    <RowGroup>
      {LABEL_WIDTHS.map((width) => (
        <View key={width} style={styles.field}>
          <Skeleton height={16} width={width} />
          <Skeleton height={MIN_TOUCH_SIZE} width="45%" />
        </View>
      ))}
    </RowGroup>
  </View>
);

const styles = StyleSheet.create({
  body: { gap: SPACE_SCALE.md },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 10,
  },
});

export default EditorSkeleton;
