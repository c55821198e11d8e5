import React, { useState } from 'react';
import Notice from '@/components/common/Notice';
import RadioCard from '@/components/common/RadioCard';
import SectionHeading from '@/components/common/SectionHeading';
import StoreErrorMessage from '@/components/StoreErrorMessage';
import { useDisplayFormat } from '@/context/SettingsContext';
import { describeJoinCandidate, JOIN_ERROR_TEXTS } from '@/presentation/repair/describeJoin';
import { selectSavedActivity } from '@/presentation/repair/savedActivity';
import { getWorkoutKind } from '@/presentation/workoutName';
import { getJoinError } from '@/workout/edits/joinCandidates';
import type { ActivityType } from '@/workout/model/activity';
import type { WorkoutSummary } from '@/workout/model/workout';
import { useConsentedRecord } from '@/hooks/useConsentedRecord';
import JoinNotices from './JoinNotices';
import PartsMap from './PartsMap';
import SaveAsSelector from './SaveAsSelector';
import StatChanges from './StatChanges';
import ToolLayout, { type RepairToolProps } from './ToolLayout';
import { useJoinPreview } from './useJoinPreview';

export const JOIN_TITLES = { title: 'Join', subtitle: 'Turn two into one' };

interface JoinReviewProps extends RepairToolProps {
  /** Never empty. */
  candidates: readonly WorkoutSummary[];
  onCombine: (workoutId: string) => void;
  /** Shown above the candidates. */
  children: React.ReactNode;
}

/** The choice among the nearby workouts, and the result of joining the chosen one. */
const JoinReview: React.FC<JoinReviewProps> = ({
  content,
  candidates,
  request,
  onCombine,
  children,
  ...layoutProps
}) => {
  const format = useDisplayFormat();
  const [selectedId, setSelectedId] = useState(request.otherWorkoutId);
  const [chosenType, setChosenType] = useState<ActivityType | null>(null);
  const selected = candidates.find(({ id }) => id === selectedId) ?? candidates[0];
  const kinds = [getWorkoutKind(content), selected] as const;
  const activityType = selectSavedActivity(kinds, chosenType);

  const { record, errorCode, reloadRecord } = useConsentedRecord(selected.id);
  const preview = useJoinPreview(content, record, activityType);
  const mappedContent = preview?.content ?? content;
  const boundaryMs = preview && Math.max(content.startMs, selected.startMs);

  const renderOutcome = (): React.ReactNode => {
    const joinError = getJoinError(content, record?.content ?? selected);
    if (joinError) return <Notice message={JOIN_ERROR_TEXTS[joinError]} />;
    if (errorCode) {
      return (
        <StoreErrorMessage
          title="That workout didn’t load"
          errorCode={errorCode}
          onRetry={reloadRecord}
        />
      );
    }
    return (
      <>
        <SaveAsSelector kinds={kinds} selectedType={activityType} onSelect={setChosenType} />
        {record && (
          <JoinNotices
            base={content}
            record={record}
            activityType={activityType}
            onReload={reloadRecord}
            onCombine={() => onCombine(selected.id)}
          />
        )}
        <StatChanges before={preview?.before} after={preview?.after} />
      </>
    );
  };

  return (
    <ToolLayout
      {...layoutProps}
      {...JOIN_TITLES}
      command={preview && { type: 'join', record: preview.record, activityType }}
      map={
        mappedContent.route.length > 0 && (
          <PartsMap content={mappedContent} boundaryMs={boundaryMs} />
        )
      }
    >
      {children}
      <SectionHeading title="Join with" variant="caption" />
      {candidates.map((candidate) => (
        <RadioCard
          key={candidate.id}
          {...describeJoinCandidate(candidate, format)}
          isSelected={candidate === selected}
          onSelect={() => setSelectedId(candidate.id)}
        />
      ))}
      {renderOutcome()}
    </ToolLayout>
  );
};

export default JoinReview;
