import Merge from 'lucide-react-native/icons/merge';
import React, { useMemo } from 'react';
import Button from '@/components/common/Button';
import Skeleton from '@/components/common/Skeleton';
import PageMessage from '@/components/PageMessage';
import StoreErrorMessage from '@/components/StoreErrorMessage';
import { CORNER_RADII } from '@/constants/theme';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import { listJoinCandidates, MAX_JOIN_GAP_HOURS } from '@/workout/edits/joinCandidates';
import JoinReview, { JOIN_TITLES } from './JoinReview';
import ToolLayout, { type RepairToolProps } from './ToolLayout';

const JoinTool: React.FC<RepairToolProps> = (toolProps) => {
  const { content, originals, onApply, onClose } = toolProps;
  const { summaries, isLoading, errorCode, reloadHistory } = useWorkoutHistory();
  const candidates = useMemo(() => {
    const originalIds = originals.map((original) => original.summary.id);
    return listJoinCandidates(summaries, content, originalIds);
  }, [summaries, content, originals]);

  if (candidates.length > 0) return <JoinReview {...toolProps} candidates={candidates} />;

  const renderState = (): React.ReactNode => {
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
