import React from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE_SCALE } from '@/constants/theme';
import type { WorkoutAnalysis } from '@/presentation/detail/analyzeWorkout';
import ChartSection from './ChartSection';
import FixNotice from './FixNotice';
import LapSection from './LapSection';
import MetricSection from './MetricSection';
import SourceSection from './SourceSection';
import SplitSection from './SplitSection';
import SwimSetSection from './SwimSetSection';
import UnreadableNotices from './UnreadableNotices';
import WorkoutOverview from './WorkoutOverview';
import WorkoutSuggestions from './WorkoutSuggestions';

interface DetailSectionsProps {
  analysis: WorkoutAnalysis;
  onReload: () => void;
}

/** Everything below the map and its profile. */
const DetailSections: React.FC<DetailSectionsProps> = ({ analysis, onReload }) => {
  const { record, stats, splits, laps, swim } = analysis;
  const hasSets = swim !== null && swim.sets.length > 0;
  const { content, summary, unreadableParts } = record;
  return (
    <View style={styles.sections}>
      <WorkoutOverview workout={content} stats={stats} />
      <FixNotice workoutId={summary.id} />
      <UnreadableNotices unreadableParts={unreadableParts} onReload={onReload} />
      <WorkoutSuggestions record={record} />
      {hasSets && <SwimSetSection swim={swim} />}
      {splits && <SplitSection splits={splits} activityType={content.activityType} />}
      <ChartSection analysis={analysis} />
      {laps.length > 0 && !hasSets && (
        <LapSection laps={laps} activityType={content.activityType} />
      )}
      <MetricSection workout={content} stats={stats} />
      <SourceSection summary={summary} />
    </View>
  );
};

const styles = StyleSheet.create({
  sections: { padding: SPACE_SCALE.lg, paddingBottom: SPACE_SCALE.xl, gap: SPACE_SCALE.md },
});

export default React.memo(DetailSections);
