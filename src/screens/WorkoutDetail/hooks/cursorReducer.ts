import { POSITION_COUNT } from '@/presentation/charts/chartAxis';
import { clampValue } from '@/utils/math';

/** A screen reader crosses a chart in 20 steps. */
const STEP_SIZE = (POSITION_COUNT - 1) / 20;

export interface CursorState {
  /** The selected position of the chart axis. */
  index: number | null;
  /** A `pressed` touch can still become a scroll; a `scrubbing` one cannot. */
  touchPhase: 'idle' | 'pressed' | 'scrubbing';
  indexBeforeTouch: number | null;
}

export type CursorAction =
  | { type: 'touchStart' | 'horizontalDrag' | 'touchEnd' | 'touchCancel' | 'scrollStart' | 'clear' }
  | { type: 'select'; index: number }
  | { type: 'step'; direction: 1 | -1 };

export const INITIAL_CURSOR_STATE: CursorState = {
  index: null,
  touchPhase: 'idle',
  indexBeforeTouch: null,
};

function revertTouch(state: CursorState): CursorState {
  return { ...state, index: state.indexBeforeTouch, touchPhase: 'idle' };
}

/**
 * A scroll that starts on a chart leaves the cursor where it was. Android ends and then cancels such
 * a touch; iOS reports `scrollStart` before it ends.
 */
export function reduceCursor(state: CursorState, action: CursorAction): CursorState {
  const { index, touchPhase } = state;
  switch (action.type) {
    case 'touchStart':
      return { index, touchPhase: 'pressed', indexBeforeTouch: index };
    case 'select':
      return action.index === index ? state : { ...state, index: action.index };
    case 'horizontalDrag':
      return touchPhase === 'pressed' ? { ...state, touchPhase: 'scrubbing' } : state;
    case 'touchEnd':
      return { ...state, touchPhase: 'idle' };
    case 'touchCancel':
      return revertTouch(state);
    case 'scrollStart':
      return touchPhase === 'idle' ? state : revertTouch(state);
    case 'step': {
      const nextIndex = index === null ? 0 : index + action.direction * STEP_SIZE;
      return { ...state, index: clampValue(nextIndex, 0, POSITION_COUNT - 1) };
    }
    case 'clear':
      return INITIAL_CURSOR_STATE;
  }
}
