import React from 'react';
import Notice from '@/components/common/Notice';
import { useServices } from '@/context/ServicesContext';
import { describeUnreadableJoinParts } from '@/presentation/repair/describeJoin';
import type { WorkoutRecord } from '@/workout/model/workout';

interface OtherUnreadableNoticeProps {
  record: WorkoutRecord;
  onReload: () => void;
}

/** Names what could not be read of the other workout of Join or Combine, and offers to read it. */
const OtherUnreadableNotice: React.FC<OtherUnreadableNoticeProps> = ({ record, onReload }) => {
  const { healthStore } = useServices();
  const message = describeUnreadableJoinParts(record);

  // After a refused or failed request, the reload shows the route as unreadable again.
  const handleAllowRoute = (): void =>
    void healthStore.requestRouteConsent(record.summary.id).then(onReload, onReload);
  const action =
    record.unreadableParts.route === 'consentRequired'
      ? { label: 'Allow route', onPress: handleAllowRoute }
      : { label: 'Retry', onPress: onReload };

  return message !== null && <Notice message={message} action={action} />;
};

export default OtherUnreadableNotice;
