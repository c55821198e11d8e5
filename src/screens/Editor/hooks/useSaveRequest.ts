import { startTransition, useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import type { WorkoutChanges } from '@/saveJob/saveJob';
import type { EditorControls } from './useEditorControls';

interface SaveRequestState {
  /** What the open save flow is about to save; null while it is closed. */
  changes: WorkoutChanges | null;
  isPreparing: boolean;
  /** Opens the save flow, or focuses the first invalid field. */
  requestSave: () => Promise<void>;
  closeSave: () => void;
}

export function useSaveRequest({
  controller,
  focusInvalidField,
  refreshOriginals,
}: EditorControls): SaveRequestState {
  const [changes, setChanges] = useState<WorkoutChanges | null>(null);
  const [isPreparing, setIsPreparing] = useState(false);

  const requestSave = async (): Promise<void> => {
    if (isPreparing || changes) return;
    setIsPreparing(true);
    // Queued before the blur, so that canceling a prompt for the focused field cancels the save.
    const commit = controller.commitFields();
    Keyboard.dismiss();
    if (await commit) {
      // The save job reads the originals too, and reports a failure to do so.
      await refreshOriginals().catch(() => undefined);
      const preparedChanges = await controller.prepareChanges();
      startTransition(() => setChanges(preparedChanges));
    }
    startTransition(() => setIsPreparing(false));
    focusInvalidField();
  };

  const closeSave = useCallback(() => setChanges(null), []);
  return { changes, isPreparing, requestSave, closeSave };
}
