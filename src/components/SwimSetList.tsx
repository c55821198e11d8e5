import React from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { SwimSetRow } from '@/presentation/detail/swimSets';
import AppText from './common/AppText';
import PagedRowGroup from './common/PagedRowGroup';
import IntervalRow from './IntervalRow';

interface SwimSetListProps {
  sets: readonly SwimSetRow[];
}

/** The sets of a pool swim, with the rest after each. */
const SwimSetList: React.FC<SwimSetListProps> = ({ sets }) => {
  const { colors } = useTheme();
  const renderSet = ({ restTime, ...set }: SwimSetRow, index: number): React.ReactElement => (
    <View key={index}>
      <View
        accessible
        aria-label={[set.title, set.time, set.pace, set.details].filter(Boolean).join(', ')}
      >
        <IntervalRow {...set} />
      </View>
      {restTime !== null && (
        <View
          accessible
          aria-label={`Rest, ${restTime}`}
          style={[styles.rest, { backgroundColor: colors.page, borderColor: colors.track }]}
        >
          <AppText variant="action" color="secondary">
            Rest
          </AppText>
          <AppText variant="action" color="secondary" isTabular>
            {restTime}
          </AppText>
        </View>
      )}
    </View>
  );
  return <PagedRowGroup items={sets} noun="sets" renderRow={renderSet} />;
};

const styles = StyleSheet.create({
  rest: {
    marginHorizontal: -SPACE_SCALE.lg,
    paddingHorizontal: SPACE_SCALE.lg,
    paddingVertical: SPACE_SCALE.sm,
    flexDirection: 'row',
    justifyContent: 'space-between',
    borderTopWidth: 1,
  },
});

export default React.memo(SwimSetList);
