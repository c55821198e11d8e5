import React from 'react';
import { StyleSheet, View } from 'react-native';
import SectionHeading from './common/SectionHeading';
import { SPACE_SCALE } from '@/constants/theme';

interface ChipGroupProps {
  title?: string;
  children: React.ReactNode;
}

const ChipGroup: React.FC<ChipGroupProps> = ({ title, children }) => (
  <View style={styles.group}>
    {title !== undefined && <SectionHeading title={title} variant="caption" />}
    <View style={styles.chips}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  group: { gap: SPACE_SCALE.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE_SCALE.sm },
});

export default ChipGroup;
