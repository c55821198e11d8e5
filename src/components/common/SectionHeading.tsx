import React from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE_SCALE } from '@/constants/theme';
import AppText from './AppText';

interface SectionHeadingProps {
  title: string;
  /** `caption` is the small upper-case form used inside sheets. */
  variant?: 'section' | 'caption';
  trailing?: React.ReactNode;
}

const SectionHeading: React.FC<SectionHeadingProps> = ({
  title,
  variant = 'section',
  trailing,
}) => (
  <View style={styles.row}>
    <AppText role="heading" variant={variant} color={variant === 'caption' ? 'secondary' : 'text'}>
      {title}
    </AppText>
    {trailing}
  </View>
);

const styles = StyleSheet.create({
  row: {
    marginTop: SPACE_SCALE.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE_SCALE.md,
  },
});

export default SectionHeading;
