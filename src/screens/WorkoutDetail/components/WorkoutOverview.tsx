import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import MeasurementText from '@/components/common/MeasurementText';
import Touchable from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useTheme } from '@/context/ThemeContext';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { TextField } from '@/presentation/detail/textForm';
import { getHeaderStats } from '@/presentation/detail/workoutStats';
import { joinMeasurement } from '@/presentation/format/metricFormat';
import type { StatsByKind } from '@/workout/model/metric';
import type { WorkoutRecord } from '@/workout/model/workout';
import LabelledValue from './LabelledValue';
import WorkoutTitle from './WorkoutTitle';

interface WorkoutOverviewProps {
  record: WorkoutRecord;
  stats: StatsByKind;
  onEditText: (field: TextField) => void;
}

/** The name, the main stats and the notes. */
const WorkoutOverview: React.FC<WorkoutOverviewProps> = ({
  record: { summary, content },
  stats,
  onEditText,
}) => {
  const { colors } = useTheme();
  const { hero, tiles } = getHeaderStats(content, stats, useDisplayFormat());
  const tileStyle = useIsNarrow() ? styles.halfWidth : styles.thirdWidth;
  const notes = summary.notes?.trim();

  return (
    <View style={styles.overview}>
      <WorkoutTitle summary={summary} onPress={() => onEditText('title')} />
      <View accessible aria-label={`${hero.label}: ${joinMeasurement(hero.measurement)}`}>
        <MeasurementText measurement={hero.measurement} variant="hero" />
      </View>
      <View style={styles.tiles}>
        {tiles.map((tile) => (
          <LabelledValue key={tile.label} {...tile} style={tileStyle} />
        ))}
      </View>
      {Boolean(notes) && (
        <Touchable
          aria-label={`Notes: ${notes}`}
          accessibilityHint="Edits the notes"
          style={[styles.notes, { borderColor: colors.muted }]}
          onPress={() => onEditText('notes')}
        >
          <AppText variant="secondary" color="body" numberOfLines={3}>
            {notes}
          </AppText>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  overview: { gap: SPACE_SCALE.xs, marginVertical: SPACE_SCALE.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10 },
  thirdWidth: { width: '33.3%' },
  halfWidth: { width: '50%' },
  notes: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: SPACE_SCALE.sm,
    paddingLeft: SPACE_SCALE.md,
    justifyContent: 'center',
    borderLeftWidth: 3,
  },
});

export default React.memo(WorkoutOverview);
