import React from 'react';
import Notice from '@/components/common/Notice';
import { useServices } from '@/context/ServicesContext';
import {
  describeJoinGap,
  describeUnreadableJoinParts,
  listJoinWarnings,
} from '@/presentation/repair/describeJoin';
import type { ActivityType } from '@/workout/model/activity';
import type { WorkoutContent, WorkoutRecord } from '@/workout/model/workout';

interface JoinNoticesProps {
  base: WorkoutContent;
  record: WorkoutRecord;
  activityType: ActivityType;
  onReload: () => void;
}

/** What happens between the two workouts, and what the joined workout will lack. */
const JoinNotices: React.FC<JoinNoticesProps> = ({ base, record, activityType, onReload }) => {
  const { healthStore } = useServices();
  const unreadableMessage = describeUnreadableJoinParts(record);
  const warnings = listJoinWarnings(base, record, activityType, healthStore.capabilities);

  // After a refused or failed request, the reload shows the route as unreadable again.
  const handleAllowRoute = (): void =>
    void healthStore.requestRouteConsent(record.summary.id).then(onReload, onReload);
  const unreadableAction =
    record.unreadableParts.route === 'consentRequired'
      ? { label: 'Allow route', onPress: handleAllowRoute }
      : { label: 'Retry', onPress: onReload };

  return (
    <>
      <Notice tone="info" message={describeJoinGap(base, record.content)} />
      {unreadableMessage !== null && (
        <Notice message={unreadableMessage} action={unreadableAction} />
      )}
      {warnings.length > 0 && <Notice message={warnings.join('\n\n')} />}
    </>
  );
};

export default JoinNotices;
