import ArrowRight from 'lucide-react-native/icons/arrow-right';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import AppText from './AppText';

interface ChangeRowProps {
  label: string;
  before: string;
  after: string;
}

/** A stat before and after an edit. An unchanged stat is shown once. */
const ChangeRow: React.FC<ChangeRowProps> = ({ label, before, after }) => {
  const { colors } = useTheme();
  const isChanged = before !== after;
  return (
    <View
      accessible
      aria-label={isChanged ? `${label}: from ${before} to ${after}` : `${label}: ${after}`}
      style={styles.row}
    >
      <AppText>{label}</AppText>
      <View style={styles.values}>
        {isChanged && (
          <>
            <AppText variant="secondary" color="secondary" isTabular>
              {before}
            </AppText>
            <ArrowRight size={14} color={colors.secondary} />
          </>
        )}
        <AppText isTabular style={styles.after}>
          {after}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACE_SCALE.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE_SCALE.md,
    rowGap: SPACE_SCALE.xs,
  },
  values: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE_SCALE.sm,
  },
  after: { fontWeight: '700' },
});

export default ChangeRow;
