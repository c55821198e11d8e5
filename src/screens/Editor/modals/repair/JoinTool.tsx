import Merge from 'lucide-react-native/icons/merge';
import React, { useMemo } from 'react';
import Button from '@/components/common/Button';
import Skeleton from '@/components/common/Skeleton';
import PageMessage from '@/components/PageMessage';
import StoreErrorMessage from '@/components/StoreErrorMessage';
import { CORNER_RADII } from '@/constants/theme';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import {
  getJoinError,
  listJoinCandidates,
  MAX_JOIN_GAP_HOURS,
} from '@/workout/edits/joinCandidates';
import type { WorkoutSummary } from '@/workout/model/workout';
import JoinReview, { JOIN_TITLES } from './JoinReview';
import SimultaneousWorkouts from './SimultaneousWorkouts';
import ToolLayout, { type RepairToolProps } from './ToolLayout';

const JoinTool: React.FC<RepairToolProps> = (toolProps) => {
  const { content, originals, onApply, onClose, onOpenTool } = toolProps;
  const { summaries, isLoading, errorCode, reloadHistory } = useWorkoutHistory();
  const nearbyWorkouts = useMemo(() => {
    const originalIds = originals.map((original) => original.summary.id);
    return listJoinCandidates(summaries, content, originalIds);
  }, [summaries, content, originals]);

  const isSimultaneous = (summary: WorkoutSummary): boolean =>
    getJoinError(content, summary) === 'simultaneous';
  const candidates = nearbyWorkouts.filter((summary) => !isSimultaneous(summary));
  const handleCombine = (otherWorkoutId: string): void =>
    onOpenTool({ tool: 'combine', otherWorkoutId });
  const simultaneousList = nearbyWorkouts.some(isSimultaneous) && (
    <SimultaneousWorkouts
      summaries={nearbyWorkouts.filter(isSimultaneous)}
      onCombine={handleCombine}
    />
  );

  if (candidates.length > 0) {
    return (
      <JoinReview {...toolProps} candidates={candidates} onCombine={handleCombine}>
        {simultaneousList}
      </JoinReview>
    );
  }

  const renderState = (): React.ReactNode => {
    if (simultaneousList) return simultaneousList;
    if (errorCode) {
      return (
        <StoreErrorMessage
          title="Your workouts didn’t load"
          errorCode={errorCode}
          onRetry={() => void reloadHistory()}
        />
      );
    }
    if (isLoading) return <Skeleton height={64} radius={CORNER_RADII.card} />;
    return (
      <PageMessage
        icon={Merge}
        title="Nothing nearby to join"
        message={`No other workout is within ${MAX_JOIN_GAP_HOURS} hours of this one. If its time is wrong, change the start first.`}
      >
        <Button label="Back to editor" variant="tinted" onPress={onClose} />
      </PageMessage>
    );
  };

  return (
    <ToolLayout {...JOIN_TITLES} command={null} onApply={onApply} onClose={onClose}>
      {renderState()}
    </ToolLayout>
  );
};

export default JoinTool;
