import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import FooterBar from '@/components/common/FooterBar';
import IconButton from '@/components/common/IconButton';
import Skeleton from '@/components/common/Skeleton';
import { CORNER_RADII, SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import { useDetailLayout } from '../hooks/useDetailLayout';
import FloatingBar from './FloatingBar';

interface DetailSkeletonProps {
  workoutId: string;
  onLeave: () => void;
}

const DetailSkeleton: React.FC<DetailSkeletonProps> = ({ workoutId, onLeave }) => {
  const { colors } = useTheme();
  const { headerHeight, mapHeight } = useDetailLayout();
  const summary = useWorkoutHistory().summaries.find(({ id }) => id === workoutId);
  const isRouteExpected = summary?.hasRoute ?? Boolean(summary?.distanceM);

  return (
    <>
      <FloatingBar
        leading={
          <IconButton icon={ChevronLeft} label="Back" variant="outlined" onPress={onLeave} />
        }
      />
      <View accessible role="progressbar" aria-label="Loading workout" style={styles.page}>
        {isRouteExpected ? (
          <>
            <View style={{ height: mapHeight, backgroundColor: colors.mapGround }} />
            <View style={[styles.section, { backgroundColor: colors.surface }]}>
              <Skeleton height={14} width={80} />
              <Skeleton height={78} />
            </View>
          </>
        ) : (
          <View style={{ height: headerHeight }} />
        )}
        <View style={styles.section}>
          <View style={styles.titleRow}>
            <Skeleton height={44} width={44} radius={CORNER_RADII.pill} />
            <Skeleton height={36} width="60%" />
          </View>
          <Skeleton height={44} width="45%" />
          <Skeleton height={136} radius={CORNER_RADII.card} />
          <Skeleton height={20} width={72} />
          <Skeleton height={172} radius={CORNER_RADII.card} />
        </View>
      </View>
      <FooterBar>
        <Skeleton height={50} radius={CORNER_RADII.card} />
      </FooterBar>
    </>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  section: { padding: SPACE_SCALE.lg, gap: SPACE_SCALE.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE_SCALE.md },
});

export default DetailSkeleton;
