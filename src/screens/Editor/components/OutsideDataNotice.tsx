import type React from 'react';
import Notice from '@/components/common/Notice';
import { describeOutsideData } from '@/presentation/editor/editorTexts';
import type { WorkoutContent } from '@/workout/model/workout';
import { useEditorControls } from '../hooks/useEditorControls';

interface OutsideDataNoticeProps {
  content: WorkoutContent;
}

/** Shown for a workout whose source recorded data before its start or after its end. */
const OutsideDataNotice: React.FC<OutsideDataNoticeProps> = ({ content }) => {
  const { controller } = useEditorControls();
  const message = describeOutsideData(content);
  if (message === null) return null;

  const action = { label: 'Extend', onPress: () => controller.applyCommand({ type: 'extend' }) };
  return <Notice message={`${message} Extend the workout to keep it.`} action={action} />;
};

export default OutsideDataNotice;
