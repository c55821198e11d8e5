import React from 'react';
import Notice from '@/components/common/Notice';
import { useServices } from '@/context/ServicesContext';
import { describeJoinGap, getGapSec, listJoinWarnings } from '@/presentation/repair/describeJoin';
import type { ActivityType } from '@/workout/model/activity';
import type { WorkoutContent, WorkoutRecord } from '@/workout/model/workout';
import OtherUnreadableNotice from './OtherUnreadableNotice';

interface JoinNoticesProps {
  base: WorkoutContent;
  record: WorkoutRecord;
  activityType: ActivityType;
  onReload: () => void;
  onCombine: () => void;
}

/** What happens between the two workouts, and what the joined workout will lack. */
const JoinNotices: React.FC<JoinNoticesProps> = ({
  base,
  record,
  activityType,
  onReload,
  onCombine,
}) => {
  const { healthStore } = useServices();

  const warnings = listJoinWarnings(base, record, activityType, healthStore.capabilities);
  const isOverlapping = getGapSec(base, record.content) < 0;

  return (
    <>
      <Notice
        tone="info"
        message={describeJoinGap(base, record.content)}
        action={isOverlapping ? { label: 'Combine', onPress: onCombine } : undefined}
      />
      <OtherUnreadableNotice record={record} onReload={onReload} />
      {warnings.length > 0 && <Notice message={warnings.join('\n\n')} />}
    </>
  );
};

export default JoinNotices;
