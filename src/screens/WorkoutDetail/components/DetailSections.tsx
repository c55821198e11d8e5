import React from 'react';
import Notice from '@/components/common/Notice';
import Deferred from '@/components/Deferred';
import type { WorkoutAnalysis } from '@/presentation/detail/analyzeWorkout';
import ChartSection from './ChartSection';
import FixNotice from './FixNotice';
import MetricSection from './MetricSection';
import RouteConsentPanel from './RouteConsentPanel';
import RouteSection from './RouteSection';
import SegmentSection from './SegmentSection';
import SourceSection from './SourceSection';
import UnreadableNotices from './UnreadableNotices';
import WorkoutSuggestions from './WorkoutSuggestions';

interface DetailSectionsProps {
  analysis: WorkoutAnalysis;
  onReload: () => void;
}

/** Everything below the main stats. What is below the route mounts in a later render. */
const DetailSections: React.FC<DetailSectionsProps> = ({ analysis, onReload }) => {
  const { record, stats, metricCharts, segmentTables, swim } = analysis;
  const { content, summary, unreadableParts } = record;
  const recordedLists = [
    content.route,
    metricCharts,
    segmentTables,
    swim?.sets,
    Object.keys(unreadableParts),
  ];
  const hasNoSections = recordedLists.every((list) => !list?.length);
  return (
    <>
      <FixNotice workoutId={summary.id} />
      <UnreadableNotices unreadableParts={unreadableParts} onReload={onReload} />
      <WorkoutSuggestions record={record} />
      {content.route.length > 0 && <RouteSection analysis={analysis} />}
      {unreadableParts.route === 'consentRequired' && (
        <RouteConsentPanel workoutId={summary.id} onGranted={onReload} />
      )}
      {hasNoSections && (
        <Notice
          tone="info"
          message="This workout has only totals. If you have its GPX, TCX or FIT file, tap Edit to add the recording."
        />
      )}
      <Deferred>
        {metricCharts.length > 0 && <ChartSection analysis={analysis} />}
        <SegmentSection analysis={analysis} />
        <MetricSection workout={content} stats={stats} />
        <SourceSection summary={summary} />
      </Deferred>
    </>
  );
};

export default React.memo(DetailSections);
