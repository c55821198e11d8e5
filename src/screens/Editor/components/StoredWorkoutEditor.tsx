import React, { useCallback } from 'react';
import ScreenHeader from '@/components/common/ScreenHeader';
import ScrollBody from '@/components/common/ScrollBody';
import StoreErrorMessage from '@/components/StoreErrorMessage';
import { useServices } from '@/context/ServicesContext';
import { createDraft } from '@/editor/draft/createDraft';
import { useTaskResult } from '@/hooks/useTaskResult';
import type { StackRouteParams } from '@/navigation/routeParams';
import { useConsentedRecord } from '@/hooks/useConsentedRecord';
import DraftEditor from './DraftEditor';
import EditorSkeleton from './EditorSkeleton';
import LoadingHeader from './LoadingHeader';

interface StoredWorkoutEditorProps {
  workoutId: string;
  params: StackRouteParams['Editor'];
  onClose: () => void;
}

/** Loads a workout whole, then opens it in the editor. */
const StoredWorkoutEditor: React.FC<StoredWorkoutEditorProps> = ({
  workoutId,
  params,
  onClose,
}) => {
  const { capabilities } = useServices().healthStore;
  const { record, errorCode, reloadRecord } = useConsentedRecord(workoutId);
  const loadDraft = useCallback(
    () => record && createDraft(record, capabilities),
    [record, capabilities],
  );
  const draft = useTaskResult(loadDraft);

  if (draft) return <DraftEditor initialDraft={draft} params={params} onClose={onClose} />;
  return (
    <>
      {errorCode ? (
        <ScreenHeader title="Edit workout" leaveKind="dismiss" onLeave={onClose} />
      ) : (
        <LoadingHeader verb="Edit" onClose={onClose} />
      )}
      <ScrollBody>
        {errorCode ? (
          <StoreErrorMessage
            title="This workout didn’t load"
            errorCode={errorCode}
            onRetry={reloadRecord}
          />
        ) : (
          <EditorSkeleton />
        )}
      </ScrollBody>
    </>
  );
};

export default StoredWorkoutEditor;
