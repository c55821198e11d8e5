import FileUp from 'lucide-react-native/icons/file-up';
import PenLine from 'lucide-react-native/icons/pen-line';
import Route from 'lucide-react-native/icons/route';
import React, { useState } from 'react';
import { View } from 'react-native';
import ActionRow from '@/components/common/ActionRow';
import RowGroup from '@/components/common/RowGroup';
import type { NamedCourse } from '@/editor/routeRepair/course';
import { useTrackFile } from '../../hooks/useTrackFile';
import type { RepairToolProps } from '../repair/ToolLayout';
import TrackFileDialog from '../trackImport/TrackFileDialog';
import WorkoutCourseSheet from './WorkoutCourseSheet';

const NO_ROUTE_ERROR = {
  title: 'This file has no route.',
  message: 'It holds no GPS positions to follow.',
};

interface CourseChoicesProps extends Pick<RepairToolProps, 'content' | 'originals'> {
  onSelect: (course: NamedCourse) => void;
  /** Adds a row for drawing the line instead. */
  onDraw?: () => void;
}

/** The sources of a route to follow, with the picker of each. */
const CourseChoices: React.FC<CourseChoicesProps> = ({ onDraw, ...sheetProps }) => {
  const { status, readFile, refuseFile, resetStatus } = useTrackFile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const handleChooseFile = async (): Promise<void> => {
    const file = await readFile();
    if (!file) return;
    const tracks = file.tracks.filter(({ route }) => route.length > 1);
    if (tracks.length > 0) sheetProps.onSelect({ name: file.fileName, tracks });
    else refuseFile(NO_ROUTE_ERROR);
  };

  return (
    <View>
      <RowGroup>
        <ActionRow
          icon={FileUp}
          label="A course file"
          description="GPX, TCX or FIT, with or without times"
          onPress={handleChooseFile}
        />
        <ActionRow
          icon={Route}
          label="One of your workouts"
          description="From a day you went the same way"
          onPress={() => setIsSheetOpen(true)}
        />
        {onDraw && (
          <ActionRow
            icon={PenLine}
            label="Draw it"
            description="Point by point, on the map"
            onPress={onDraw}
          />
        )}
      </RowGroup>
      <TrackFileDialog status={status} onChooseAnother={handleChooseFile} onDismiss={resetStatus} />
      {isSheetOpen && <WorkoutCourseSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
};

export default CourseChoices;
