import React from 'react';
import { StyleSheet, View } from 'react-native';
import ActivityIcon from '@/components/ActivityIcon';
import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import MeasurementText from '@/components/common/MeasurementText';
import MetricTile from '@/components/MetricTile';
import { SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { ACTIVITY_APPEARANCE } from '@/presentation/activityAppearance';
import { getHeaderStats } from '@/presentation/detail/workoutStats';
import { formatCalendarDate, formatClockRange } from '@/presentation/format/dateFormat';
import { joinMeasurement } from '@/presentation/format/metricFormat';
import { joinWithDots } from '@/presentation/format/textFormat';
import type { StatsByKind } from '@/workout/model/metric';
import type { WorkoutAttributes } from '@/workout/model/workout';

interface WorkoutOverviewProps {
  workout: WorkoutAttributes;
  stats: StatsByKind;
}

/** The activity, its date and its main figures. */
const WorkoutOverview: React.FC<WorkoutOverviewProps> = ({ workout, stats }) => {
  const format = useDisplayFormat();
  const isNarrow = useIsNarrow();
  const { activityType, startMs, timeZone } = workout;
  const { hero, tiles } = getHeaderStats(workout, stats, format);
  // Four tiles fill two rows of two.
  const hasThreeColumns = !isNarrow && tiles.length !== 4;

  return (
    <View style={styles.overview}>
      <View style={styles.titleRow}>
        <ActivityIcon activityType={activityType} />
        <View style={styles.titles}>
          <AppText role="heading" variant="section">
            {ACTIVITY_APPEARANCE[activityType].label}
          </AppText>
          <AppText variant="secondary" color="secondary">
            {joinWithDots([
              formatCalendarDate(startMs, timeZone, format, 'full'),
              formatClockRange(workout, timeZone, format),
            ])}
          </AppText>
        </View>
      </View>
      <View accessible aria-label={`${hero.label}: ${joinMeasurement(hero.measurement)}`}>
        <MeasurementText measurement={hero.measurement} variant="hero" />
      </View>
      {tiles.length > 0 && (
        <Card style={styles.tiles}>
          {tiles.map((tile) => (
            <MetricTile
              key={tile.label}
              {...tile}
              style={hasThreeColumns ? styles.thirdWidth : styles.halfWidth}
            />
          ))}
        </Card>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  overview: { gap: SPACE_SCALE.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE_SCALE.md },
  titles: { flex: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE_SCALE.lg, paddingRight: 0 },
  thirdWidth: { width: '33.3%' },
  halfWidth: { width: '50%' },
});

export default WorkoutOverview;
