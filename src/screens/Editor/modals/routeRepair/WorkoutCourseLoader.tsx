import RouteOff from 'lucide-react-native/icons/route-off';
import React, { useEffect, useEffectEvent } from 'react';
import Button from '@/components/common/Button';
import Skeleton from '@/components/common/Skeleton';
import StateMessage from '@/components/common/StateMessage';
import StoreErrorMessage from '@/components/StoreErrorMessage';
import { CORNER_RADII } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import type { NamedCourse } from '@/editor/routeRepair/course';
import { formatRelativeDateTime } from '@/presentation/format/dateFormat';
import { joinWithDots } from '@/presentation/format/textFormat';
import { describeStoreError } from '@/presentation/store/storeTexts';
import { getActivityLabel, getWorkoutKind } from '@/presentation/workoutName';
import type { WorkoutContent } from '@/workout/model/workout';
import { useConsentedRecord } from '@/hooks/useConsentedRecord';

interface WorkoutCourseLoaderProps {
  workoutId: string;
  onLoad: (course: NamedCourse) => void;
  onBack: () => void;
}

/** Reads the route of a workout, or says why it cannot. */
const WorkoutCourseLoader: React.FC<WorkoutCourseLoaderProps> = ({ workoutId, onLoad, onBack }) => {
  const { healthStore, getNowMs } = useServices();
  const format = useDisplayFormat();
  const { record, errorCode, reloadRecord } = useConsentedRecord(workoutId);
  const hasRoute = record !== null && record.content.route.length > 1;

  const reportCourse = useEffectEvent((content: WorkoutContent) => {
    const { title, startMs, timeZone, route, pauses } = content;
    const startText = formatRelativeDateTime(startMs, timeZone, format, getNowMs());
    onLoad({
      name: joinWithDots([title ?? getActivityLabel(getWorkoutKind(content)), startText]),
      tracks: [{ route, pauses }],
    });
  });
  useEffect(() => {
    if (hasRoute) reportCourse(record.content);
  }, [hasRoute, record]);

  if (!errorCode && (!record || hasRoute))
    return <Skeleton height={240} radius={CORNER_RADII.card} />;
  const reason = record?.unreadableParts.route;
  return (
    <>
      {errorCode ? (
        <StoreErrorMessage
          title="That workout didn’t load"
          errorCode={errorCode}
          onRetry={reloadRecord}
        />
      ) : (
        <StateMessage
          icon={RouteOff}
          title={reason ? 'Its route didn’t load' : 'That workout has no route'}
          message={
            reason
              ? describeStoreError(reason, healthStore.capabilities.platform)
              : 'It was recorded without GPS, or its app didn’t share the route.'
          }
        />
      )}
      <Button label="Choose another workout" variant="tinted" onPress={onBack} />
    </>
  );
};

export default WorkoutCourseLoader;
