import React, { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '@/components/common/Button';
import Dialog, { type DialogAction } from '@/components/common/Dialog';
import { SPACE_SCALE } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useTaskResult } from '@/hooks/useTaskResult';
import { formatMetric, joinMeasurement } from '@/presentation/format/metricFormat';
import { runTask } from '@/utils/task';
import { findAltitudeSource } from '@/workout/edits/copyAltitudes';
import type { WorkoutContent } from '@/workout/model/workout';
import { computeElevationGain } from '@/workout/route/elevationGain';
import { useEditorControls } from '../hooks/useEditorControls';
import { useTrackFile } from '../hooks/useTrackFile';
import TrackFileDialog from '../modals/trackImport/TrackFileDialog';

const FILE_ERRORS = {
  noAltitudes: {
    title: 'This file has no altitudes.',
    message: 'Choose a recording or a planned route that includes elevation.',
  },
  otherCourse: {
    title: 'This file follows another route.',
    message: 'Choose a file of the same course, in the same direction.',
  },
};

interface ElevationOptionsProps {
  content: WorkoutContent;
  isInitiallyOpen: boolean;
}

/** A link under the elevation field that takes the gain from the route or from a file. */
const ElevationOptions: React.FC<ElevationOptionsProps> = ({ content, isInitiallyOpen }) => {
  const { controller } = useEditorControls();
  const { route, pauses, activityType } = content;
  const { haptics, yieldControl } = useServices();
  const format = useDisplayFormat();
  const { status, readFile, refuseFile, resetStatus } = useTrackFile();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);

  const computeGain = useCallback(
    function* () {
      return isOpen ? { gainM: yield* computeElevationGain(route, pauses) } : null;
    },
    [isOpen, route, pauses],
  );
  const computed = useTaskResult(computeGain);
  if (route.length === 0) return null;

  const handleOpen = async (): Promise<void> => {
    await controller.commitFields();
    setIsOpen(true);
  };

  const gainM = computed?.gainM ?? null;
  const handleUseRoute = (): void => {
    setIsOpen(false);
    haptics.playConfirmation();
    void controller.applyCommand({ type: 'total', kind: 'elevation', total: gainM, activityType });
  };

  const handleUseFile = async (): Promise<void> => {
    setIsOpen(false);
    const file = await readFile();
    if (!file) return;
    const fileRoutes = file.tracks.map((track) => track.route);
    const source = await runTask(findAltitudeSource(content, fileRoutes), yieldControl);
    if (typeof source === 'string') {
      refuseFile(FILE_ERRORS[source]);
      return;
    }
    haptics.playConfirmation();
    await controller.applyCommand({ type: 'altitudes', route: source });
  };

  const gainText =
    gainM !== null && joinMeasurement(formatMetric('elevation', gainM, activityType, format));
  const fileAction: DialogAction = {
    label: 'Take altitudes from a file',
    variant: gainText ? 'tinted' : 'primary',
    onPress: handleUseFile,
  };
  const routeSentence = gainText
    ? `The route’s altitudes add up to a climb of ${gainText}.`
    : 'This route has no altitudes.';

  return (
    <>
      <Button
        label="Get it from the route or a file"
        variant="link"
        onPress={handleOpen}
        style={styles.link}
      />
      {isOpen && computed && (
        <Dialog
          title="Add elevation"
          message={`${routeSentence} A file of the same course can supply new altitudes; your positions and times stay as they are.`}
          actions={
            gainText
              ? [{ label: `Use ${gainText} from the route`, onPress: handleUseRoute }, fileAction]
              : [fileAction]
          }
          onDismiss={() => setIsOpen(false)}
        />
      )}
      <TrackFileDialog status={status} onChooseAnother={handleUseFile} onDismiss={resetStatus} />
    </>
  );
};

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginTop: -SPACE_SCALE.md },
});

export default React.memo(ElevationOptions);
