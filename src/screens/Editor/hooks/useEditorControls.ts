import { createContext } from 'react';
import type { ValueInputHandle } from '@/components/common/ValueInput';
import { useRequiredContext } from '@/context/useRequiredContext';
import type { DraftController } from '@/editor/form/DraftController';
import type { FieldId } from '@/editor/form/draftForm';

/** Constant for the life of an editor, so reading it causes no render. */
export interface EditorControls {
  controller: DraftController;
  /** The mounted text fields. */
  inputsById: Map<FieldId, ValueInputHandle | null>;
  /** Does nothing while all fields are valid. */
  focusInvalidField: () => void;
  /** Rejects when an original cannot be read. */
  refreshOriginals: () => Promise<void>;
}

export const EditorControlsContext = createContext<EditorControls | null>(null);

export function useEditorControls(): EditorControls {
  return useRequiredContext(EditorControlsContext, 'EditorControlsContext');
}
