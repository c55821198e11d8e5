import React from 'react';
import { StyleSheet, View } from 'react-native';
import TileButton from '@/components/common/TileButton';
import { SPACE_SCALE } from '@/constants/theme';

interface ActionTilesProps {
  actions: readonly React.ComponentProps<typeof TileButton>[];
}

/** A row of what can be done to the selected lap or length. */
const ActionTiles: React.FC<ActionTilesProps> = ({ actions }) => (
  <View style={styles.row}>
    {actions.map((action) => (
      <TileButton key={action.label} {...action} style={styles.tile} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE_SCALE.sm },
  tile: { flex: 1, minHeight: 56 },
});

export default ActionTiles;
