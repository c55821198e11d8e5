import React, { createContext, useReducer } from 'react';
import { useRequiredContext } from '@/context/useRequiredContext';
import {
  INITIAL_CURSOR_STATE,
  reduceCursor,
  type CursorAction,
  type CursorState,
} from './cursorReducer';

// The curves only dispatch, so with two contexts a cursor move does not render them.
const CursorStateContext = createContext<CursorState | null>(null);
const CursorDispatchContext = createContext<React.Dispatch<CursorAction> | null>(null);

/** Holds the one cursor that all charts and maps among `children` share. */
export const ChartCursorProvider: React.FC<React.PropsWithChildren> = ({ children }) => {
  const [state, dispatch] = useReducer(reduceCursor, INITIAL_CURSOR_STATE);
  return (
    <CursorDispatchContext value={dispatch}>
      <CursorStateContext value={state}>{children}</CursorStateContext>
    </CursorDispatchContext>
  );
};

export function useCursorState(): CursorState {
  return useRequiredContext(CursorStateContext, 'ChartCursorProvider');
}

export function useCursorDispatch(): React.Dispatch<CursorAction> {
  return useRequiredContext(CursorDispatchContext, 'ChartCursorProvider');
}
