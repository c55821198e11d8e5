import FileUp from 'lucide-react-native/icons/file-up';
import Layers2 from 'lucide-react-native/icons/layers-2';
import React from 'react';
import ActivityIcon from '@/components/ActivityIcon';
import Button from '@/components/common/Button';
import ListRow from '@/components/common/ListRow';
import RowGroup from '@/components/common/RowGroup';
import SectionHeading from '@/components/common/SectionHeading';
import Skeleton from '@/components/common/Skeleton';
import PageMessage from '@/components/PageMessage';
import StoreErrorMessage from '@/components/StoreErrorMessage';
import { CORNER_RADII } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import { describeJoinCandidate } from '@/presentation/repair/describeJoin';
import type { WorkoutSummary } from '@/workout/model/workout';

interface RecordingChoicesProps {
  /** The stored workouts of the same time. */
  candidates: readonly WorkoutSummary[];
  onSelectWorkout: (workoutId: string) => void;
  onChooseFile: () => void;
}

/** Asks for the second recording: a stored workout, or a file. */
const RecordingChoices: React.FC<RecordingChoicesProps> = ({
  candidates,
  onSelectWorkout,
  onChooseFile,
}) => {
  const format = useDisplayFormat();
  const { isLoading, errorCode, reloadHistory } = useWorkoutHistory();
  const fileButton = (
    <Button label="Choose a file" icon={FileUp} variant="tinted" onPress={onChooseFile} />
  );

  if (candidates.length === 0 && !isLoading && !errorCode) {
    return (
      <PageMessage
        icon={Layers2}
        title="Add the other recording"
        message="No other workout is from the same time. Export the GPX, TCX or FIT file from your other device, and choose it here."
      >
        {fileButton}
      </PageMessage>
    );
  }
  return (
    <>
      <SectionHeading title="Combine with" variant="caption" />
      {candidates.length > 0 && (
        <RowGroup>
          {candidates.map((candidate) => (
            <ListRow
              key={candidate.id}
              {...describeJoinCandidate(candidate, format)}
              leading={<ActivityIcon activityType={candidate.activityType} size={36} />}
              onPress={() => onSelectWorkout(candidate.id)}
            />
          ))}
        </RowGroup>
      )}
      {isLoading && <Skeleton height={64} radius={CORNER_RADII.card} />}
      {errorCode && (
        <StoreErrorMessage
          title="Your workouts didn’t load"
          errorCode={errorCode}
          onRetry={() => void reloadHistory()}
        />
      )}
      {fileButton}
    </>
  );
};

export default RecordingChoices;
