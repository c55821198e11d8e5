import React from 'react';
import Notice from '@/components/common/Notice';
import { useServices } from '@/context/ServicesContext';
import { describeUnstorableKinds } from '@/presentation/editor/editorTexts';
import type { ActivityType } from '@/workout/model/activity';

interface UnstorableNoteProps {
  activityType: ActivityType;
}

/** Says why fields that the activity would have are hidden. */
const UnstorableNote: React.FC<UnstorableNoteProps> = ({ activityType }) => {
  const message = describeUnstorableKinds(activityType, useServices().healthStore.capabilities);
  return message !== null && <Notice tone="info" message={message} />;
};

export default React.memo(UnstorableNote);
