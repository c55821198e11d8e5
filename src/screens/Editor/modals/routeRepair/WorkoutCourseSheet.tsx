import SearchX from 'lucide-react-native/icons/search-x';
import React, { useCallback, useState } from 'react';
import AppText from '@/components/common/AppText';
import RowGroup from '@/components/common/RowGroup';
import SearchField from '@/components/common/SearchField';
import Sheet from '@/components/common/Sheet';
import Skeleton from '@/components/common/Skeleton';
import StateMessage from '@/components/common/StateMessage';
import StoreErrorMessage from '@/components/StoreErrorMessage';
import WorkoutRow from '@/components/WorkoutRow';
import { CORNER_RADII } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import type { NamedCourse } from '@/editor/routeRepair/course';
import { listCourseCandidates } from '@/editor/routeRepair/courseCandidates';
import { buildSearchIndex } from '@/history/search/searchIndex';
import { searchWorkouts } from '@/history/search/searchWorkouts';
import { useNowMs } from '@/hooks/useNowMs';
import { useTaskResult } from '@/hooks/useTaskResult';
import type { RepairToolProps } from '../repair/ToolLayout';
import WorkoutCourseLoader from './WorkoutCourseLoader';

/** The sheet's list is not virtualized. The search finds the other workouts. */
const MAX_ROW_COUNT = 15;

interface WorkoutCourseSheetProps extends Pick<RepairToolProps, 'content' | 'originals'> {
  onSelect: (course: NamedCourse) => void;
  onClose: () => void;
}

const WorkoutCourseSheet: React.FC<WorkoutCourseSheetProps> = ({
  content,
  originals,
  onSelect,
  onClose,
}) => {
  const { summaries, isLoading, errorCode, reloadHistory } = useWorkoutHistory();
  const searchContext = { format: useDisplayFormat(), nowMs: useNowMs() };
  const [searchText, setSearchText] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const searchIndex = useTaskResult(
    useCallback(
      () => buildSearchIndex(listCourseCandidates(summaries, content, originals)),
      [summaries, content, originals],
    ),
  );
  const matches = searchWorkouts(searchIndex ?? [], searchText, searchContext).matches;

  const handleSearch = (text: string): void => {
    setSelectedId(null);
    setSearchText(text);
  };

  const renderBody = (): React.ReactNode => {
    if (selectedId)
      return (
        <WorkoutCourseLoader
          workoutId={selectedId}
          onLoad={onSelect}
          onBack={() => setSelectedId(null)}
        />
      );
    if (matches.length > 0) {
      return (
        <>
          <RowGroup>
            {matches.slice(0, MAX_ROW_COUNT).map(({ summary }) => (
              <WorkoutRow
                key={summary.id}
                summary={summary}
                onPress={() => setSelectedId(summary.id)}
              />
            ))}
          </RowGroup>
          {matches.length > MAX_ROW_COUNT && (
            <AppText variant="small" color="secondary">
              Search by date or distance to find the others.
            </AppText>
          )}
        </>
      );
    }
    if (errorCode)
      return (
        <StoreErrorMessage
          title="Your workouts didn’t load"
          errorCode={errorCode}
          onRetry={() => void reloadHistory()}
        />
      );
    if (isLoading || !searchIndex) return <Skeleton height={240} radius={CORNER_RADII.card} />;
    return (
      <StateMessage
        icon={SearchX}
        title="No workouts found"
        message={
          searchIndex.length > 0
            ? 'Try another date or distance.'
            : 'None of your other workouts has a route. Use a course file, or draw the line.'
        }
      />
    );
  };

  return (
    <Sheet
      title="Follow a workout"
      header={<SearchField label="Search workouts" text={searchText} onChangeText={handleSearch} />}
      onClose={onClose}
    >
      {renderBody()}
    </Sheet>
  );
};

export default WorkoutCourseSheet;
