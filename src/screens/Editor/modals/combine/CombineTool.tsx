import React, { useMemo, useState } from 'react';
import Button from '@/components/common/Button';
import ListRow from '@/components/common/ListRow';
import RowGroup from '@/components/common/RowGroup';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import type { ImportedTrack } from '@/formats/track';
import { formatClockRange } from '@/presentation/format/dateFormat';
import { describeUnusableFile } from '@/presentation/repair/describeCombine';
import { describeJoinCandidate } from '@/presentation/repair/describeJoin';
import { listOverlapping } from '@/workout/edits/combine/alignRecordings';
import { useTrackFile } from '../../hooks/useTrackFile';
import ToolLayout, { type RepairToolProps } from '../repair/ToolLayout';
import TrackFileDialog from '../trackImport/TrackFileDialog';
import CombineReview, { COMBINE_TITLES } from './CombineReview';
import RecordingChoices from './RecordingChoices';
import StoredCombineReview from './StoredCombineReview';

interface ChosenFile {
  fileName: string;
  other: { track: ImportedTrack };
}

const CombineTool: React.FC<RepairToolProps> = (toolProps) => {
  const { content, originals, request } = toolProps;
  const format = useDisplayFormat();
  const { summaries } = useWorkoutHistory();
  const { status, readFile, refuseFile, resetStatus } = useTrackFile();
  const candidates = useMemo(
    () =>
      listOverlapping(summaries, content).filter(
        ({ id }) => !originals.some(({ summary }) => summary.id === id),
      ),
    [summaries, content, originals],
  );
  const [workoutId, setWorkoutId] = useState(
    request.otherWorkoutId ?? (candidates.length === 1 ? candidates[0].id : null),
  );
  const [file, setFile] = useState<ChosenFile | null>(null);
  const summary = candidates.find(({ id }) => id === workoutId);

  const handleChooseFile = async (): Promise<void> => {
    const importedFile = await readFile();
    if (!importedFile) return;
    const { fileName, tracks } = importedFile;
    const track = listOverlapping(tracks, content).find(({ timing }) => timing === 'real');
    if (track) setFile({ fileName, other: { track } });
    else refuseFile(describeUnusableFile(tracks, format));
  };
  const handleChange = (): void => {
    setWorkoutId(null);
    setFile(null);
  };

  const renderChoice = (label: string, description: string): React.ReactNode => (
    <RowGroup>
      <ListRow
        label={`With ${label}`}
        description={description}
        trailing={
          <Button
            label="Change"
            accessibilityLabel="Change the other recording"
            variant="link"
            onPress={handleChange}
          />
        }
      />
    </RowGroup>
  );

  if (file) {
    const { fileName, other } = file;
    return (
      <CombineReview {...toolProps} other={other} sourceName="The file">
        {renderChoice(fileName, formatClockRange(other.track, content.timeZone, format))}
      </CombineReview>
    );
  }
  if (summary) {
    return (
      <StoredCombineReview {...toolProps} summary={summary}>
        {renderChoice(summary.sourceName, describeJoinCandidate(summary, format).label)}
      </StoredCombineReview>
    );
  }
  return (
    <ToolLayout {...toolProps} {...COMBINE_TITLES} command={null}>
      <RecordingChoices
        candidates={candidates}
        onSelectWorkout={setWorkoutId}
        onChooseFile={handleChooseFile}
      />
      <TrackFileDialog status={status} onChooseAnother={handleChooseFile} onDismiss={resetStatus} />
    </ToolLayout>
  );
};

export default CombineTool;
