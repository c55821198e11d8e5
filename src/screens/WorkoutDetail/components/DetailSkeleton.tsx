import React from 'react';
import { StyleSheet, View } from 'react-native';
import FooterBar from '@/components/common/FooterBar';
import MeasurementText from '@/components/common/MeasurementText';
import Skeleton from '@/components/common/Skeleton';
import { CORNER_RADII, SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import { getHeadlineStats } from '@/presentation/format/headlineStats';
import { useDetailLayout } from '../hooks/useDetailLayout';
import DetailHeader from './DetailHeader';
import WorkoutTitle from './WorkoutTitle';

const TILE_INDEXES = [0, 1, 2, 3, 4, 5];
const PROFILE_HEIGHT = 132;

interface DetailSkeletonProps {
  workoutId: string;
  onLeave: () => void;
}

/** Shows the name and the main stat at once, because the list has already read them. */
const DetailSkeleton: React.FC<DetailSkeletonProps> = ({ workoutId, onLeave }) => {
  const format = useDisplayFormat();
  const { mapHeight } = useDetailLayout();
  const summary = useWorkoutHistory().summaries.find(({ id }) => id === workoutId);

  return (
    <>
      <DetailHeader onLeave={onLeave} />
      <View accessible role="progressbar" aria-label="Loading workout" style={styles.page}>
        {summary ? (
          <>
            <WorkoutTitle summary={summary} />
            <MeasurementText
              measurement={getHeadlineStats(summary, format)[0].measurement}
              variant="hero"
            />
          </>
        ) : (
          <View style={styles.heading}>
            <Skeleton height={44} width="70%" />
            <Skeleton height={44} width="45%" />
          </View>
        )}
        <View style={styles.tiles}>
          {TILE_INDEXES.map((index) => (
            <Skeleton key={index} height={38} width="29%" />
          ))}
        </View>
        <Skeleton height={mapHeight + PROFILE_HEIGHT} radius={CORNER_RADII.card} />
      </View>
      <FooterBar>
        <Skeleton height={50} radius={CORNER_RADII.card} />
      </FooterBar>
    </>
  );
};

const styles = StyleSheet.create({
  page: {
    flex: 1,
    overflow: 'hidden',
    paddingHorizontal: SPACE_SCALE.lg,
    paddingTop: SPACE_SCALE.sm,
    gap: SPACE_SCALE.xs,
  },
  heading: { gap: SPACE_SCALE.md, marginBottom: SPACE_SCALE.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 14, marginBottom: SPACE_SCALE.md },
});

export default DetailSkeleton;
