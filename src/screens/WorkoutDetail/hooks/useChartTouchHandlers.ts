import { useRef } from 'react';
import type { ViewProps } from 'react-native';
import { useCursorDispatch } from './ChartCursorContext';

/** Less than the distance after which a scroll view starts to scroll. */
const DRAG_THRESHOLD = 6;

/**
 * Returns handlers for a view around a chart, which report a horizontal drag and a cancelled touch.
 * They only observe: the chart stays the responder.
 */
export function useChartTouchHandlers(): ViewProps {
  const dispatch = useCursorDispatch();
  const touchOriginRef = useRef({ pageX: 0, pageY: 0 });
  return {
    onStartShouldSetResponderCapture: ({ nativeEvent: { pageX, pageY } }) => {
      touchOriginRef.current = { pageX, pageY };
      return false;
    },
    onMoveShouldSetResponderCapture: ({ nativeEvent: { pageX, pageY } }) => {
      const distanceX = Math.abs(pageX - touchOriginRef.current.pageX);
      const distanceY = Math.abs(pageY - touchOriginRef.current.pageY);
      if (distanceX >= DRAG_THRESHOLD && distanceX > distanceY)
        dispatch({ type: 'horizontalDrag' });
      return false;
    },
    onTouchCancel: () => dispatch({ type: 'touchCancel' }),
  };
}
