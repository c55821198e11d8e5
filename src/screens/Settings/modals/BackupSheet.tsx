import React from 'react';
import ArchiveSheet from '@/components/ArchiveSheet';
import AppText from '@/components/common/AppText';
import ListRow from '@/components/common/ListRow';
import RowGroup from '@/components/common/RowGroup';
import Skeleton from '@/components/common/Skeleton';
import { CORNER_RADII } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import { formatDateSpan } from '@/presentation/batch/batchTexts';
import { formatCount } from '@/presentation/format/textFormat';

interface BackupSheetProps {
  onClose: () => void;
}

const BackupSheet: React.FC<BackupSheetProps> = ({ onClose }) => {
  const format = useDisplayFormat();
  const { summaries, isLoading } = useWorkoutHistory();
  const oldest = summaries.at(-1);
  return (
    <ArchiveSheet
      title="Back up workouts"
      action={{ kind: 'backup' }}
      summaries={isLoading ? null : summaries}
      onStart={onClose}
      onClose={onClose}
    >
      <AppText variant="secondary" color="body">
        One ZIP file with every route, measurement, name and note, and an index for a spreadsheet.
        You can import it on iPhone or Android. To back up only some workouts, select them in your
        list and tap Export.
      </AppText>
      {isLoading ? (
        <Skeleton height={60} radius={CORNER_RADII.card} />
      ) : (
        <RowGroup>
          <ListRow
            label={formatCount(summaries.length, 'workout', format)}
            description={
              oldest
                ? formatDateSpan(oldest.startMs, summaries[0].startMs, format)
                : 'There’s nothing to back up yet.'
            }
          />
        </RowGroup>
      )}
    </ArchiveSheet>
  );
};

export default BackupSheet;
