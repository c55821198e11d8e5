import React, { useDeferredValue } from 'react';
import ScreenHeader from '@/components/common/ScreenHeader';
import ScrollBody from '@/components/common/ScrollBody';
import type { DraftWorkout } from '@/editor/draft/draft';
import { hasPendingInput, hasUnsavedChanges } from '@/editor/form/formState';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { StackRouteParams } from '@/navigation/routeParams';
import { attachUnits } from '@/presentation/format/textFormat';
import { useDraftEditor } from '../hooks/useDraftEditor';
import { EditorControlsContext } from '../hooks/useEditorControls';
import { useSaveRequest } from '../hooks/useSaveRequest';
import LeaveGuard from '../modals/LeaveGuard';
import OverrunDialog from '../modals/OverrunDialog';
import PlausibilityGuard from '../modals/PlausibilityGuard';
import SaveFlow from '../modals/SaveFlow';
import FieldToolbar from './FieldToolbar';
import HistoryButtons from './HistoryButtons';
import RecordingSection from './RecordingSection';
import SaveButton from './SaveButton';
import WorkoutFields from './WorkoutFields';

interface DraftEditorProps {
  initialDraft: DraftWorkout;
  params: StackRouteParams['Editor'];
  onClose: () => void;
}

const DraftEditor: React.FC<DraftEditorProps> = ({ initialDraft, params, onClose }) => {
  const { controls, state, view } = useDraftEditor(initialDraft);
  const { changes, isPreparing, requestSave, closeSave } = useSaveRequest(controls);
  const { history, isBusy, overrunPrompt } = state;
  const { originals } = history.draft;
  // The text fields show a new draft at once. The map and the pickers follow in short slices.
  const deferredHistory = useDeferredValue(history);
  const isNarrow = useIsNarrow();
  const verb = originals.length > 0 ? 'Edit' : 'New';
  const summary = isNarrow ? view.shortSummary : view.summary;

  return (
    <EditorControlsContext value={controls}>
      <ScreenHeader
        title={isNarrow ? verb : `${verb} workout`}
        subtitle={isBusy ? 'Updating…' : attachUnits(summary)}
        leaveKind="dismiss"
        onLeave={onClose}
        actions={
          <HistoryButtons
            canUndo={history.versionIndex > 0 || hasPendingInput(state)}
            canRedo={history.versionIndex < history.versions.length - 1}
          />
        }
        trailing={
          <SaveButton
            isBlocked={view.firstInvalidFieldId !== null}
            isBusy={isBusy || isPreparing}
            onPress={requestSave}
          />
        }
      />
      <ScrollBody>
        <RecordingSection history={deferredHistory} params={params} />
        <WorkoutFields
          history={deferredHistory}
          view={view}
          opensElevationOptions={params.tool === 'elevation'}
        />
      </ScrollBody>
      <FieldToolbar />
      {overrunPrompt && <OverrunDialog prompt={overrunPrompt} />}
      {changes && (
        <PlausibilityGuard changes={changes} onCancel={closeSave}>
          <SaveFlow {...changes} onClose={closeSave} />
        </PlausibilityGuard>
      )}
      <LeaveGuard hasChanges={hasUnsavedChanges(state)} />
    </EditorControlsContext>
  );
};

export default DraftEditor;
