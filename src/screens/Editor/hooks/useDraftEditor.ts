import { useCallback, useState, useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useShowToast } from '@/context/ToastContext';
import type { DraftWorkout } from '@/editor/draft/draft';
import { DraftController, type EditorState } from '@/editor/form/DraftController';
import { refreshOriginals } from '@/editor/refreshOriginals';
import { useOnForeground } from '@/hooks/useOnForeground';
import { describeForm, type FormView } from '@/presentation/editor/describeForm';
import type { EditorControls } from './useEditorControls';

interface DraftEditorState {
  controls: EditorControls;
  state: EditorState;
  view: FormView;
}

export function useDraftEditor(initialDraft: DraftWorkout): DraftEditorState {
  const { healthStore, haptics, yieldControl, getNowMs } = useServices();
  const showToast = useShowToast();
  const context = { capabilities: healthStore.capabilities, format: useDisplayFormat(), getNowMs };

  const [controls] = useState<EditorControls>(() => {
    const onError = (): void => {
      haptics.playError();
      showToast('That change couldn’t be made. Your other changes are still here.');
    };
    const controller = new DraftController(initialDraft, { ...context, yieldControl, onError });
    const inputsById: EditorControls['inputsById'] = new Map();
    const focusInvalidField = (): void => {
      const firstInvalidFieldId = controller.findInvalidField();
      if (firstInvalidFieldId === null) return;
      haptics.playError();
      // Only a new focus scrolls the field into view, and it may be the focused one.
      Keyboard.dismiss();
      inputsById.get(firstInvalidFieldId)?.focus();
    };
    return {
      controller,
      inputsById,
      focusInvalidField,
      refreshOriginals: () => refreshOriginals(controller, healthStore, yieldControl),
    };
  });

  // Access may have been granted, or a watch may have synced. Save repeats a read that fails here.
  useOnForeground(
    useCallback(() => void controls.refreshOriginals().catch(() => undefined), [controls]),
  );
  const state = useSyncExternalStore(controls.controller.subscribe, controls.controller.getState);
  return { controls, state, view: describeForm(state, context) };
}
