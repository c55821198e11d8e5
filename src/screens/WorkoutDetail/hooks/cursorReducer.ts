import { POSITION_COUNT } from '@/analysis/chartAxis';
import { clampValue } from '@/utils/math';

/** A touch that has crossed this many positions, about 10 points, is a horizontal drag. */
const SCRUB_THRESHOLD = 7;
/** A screen reader crosses a chart in 20 steps. */
const STEP_SIZE = (POSITION_COUNT - 1) / 20;

export interface CursorState {
  /** The selected position of the chart axis. */
  index: number | null;
  /** A `pressed` touch can still become a scroll; a `scrubbing` one cannot. */
  touchPhase: 'idle' | 'pressed' | 'scrubbing';
  firstTouchIndex: number | null;
  indexBeforeTouch: number | null;
}

export type CursorAction =
  | { type: 'touchStart' | 'touchEnd' | 'touchCancel' | 'scrollStart' | 'clear' }
  | { type: 'touchMove'; index: number }
  | { type: 'step'; direction: 1 | -1 };

export const INITIAL_CURSOR_STATE: CursorState = {
  index: null,
  touchPhase: 'idle',
  firstTouchIndex: null,
  indexBeforeTouch: null,
};

function moveTouch(state: CursorState, index: number): CursorState {
  if (state.touchPhase === 'idle') return state;
  const firstTouchIndex = state.firstTouchIndex ?? index;
  const isDrag = Math.abs(index - firstTouchIndex) >= SCRUB_THRESHOLD;
  return { ...state, index, firstTouchIndex, touchPhase: isDrag ? 'scrubbing' : state.touchPhase };
}

function revertTouch(state: CursorState): CursorState {
  return { ...state, index: state.indexBeforeTouch, touchPhase: 'idle' };
}

/**
 * A scroll that starts on a chart leaves the cursor where it was. Android cancels such a touch
 * (`touchCancel`); iOS continues to report it after `scrollStart`.
 */
export function reduceCursor(state: CursorState, action: CursorAction): CursorState {
  const { index, touchPhase } = state;
  switch (action.type) {
    case 'touchStart':
      return { index, touchPhase: 'pressed', firstTouchIndex: null, indexBeforeTouch: index };
    case 'touchMove':
      return moveTouch(state, action.index);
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
