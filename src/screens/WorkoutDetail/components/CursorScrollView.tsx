import React from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useCursorDispatch, useCursorState } from '../hooks/ChartCursorContext';

/** Scrolls for a vertical drag that starts on a chart, and stays fixed during a horizontal one. */
const CursorScrollView: React.FC<ScrollViewProps> = (scrollProps) => {
  const { touchPhase } = useCursorState();
  const dispatch = useCursorDispatch();
  return (
    <ScrollView
      {...scrollProps}
      // Otherwise it takes the first tap in a sheet among its children, to dismiss the keyboard.
      keyboardShouldPersistTaps="handled"
      scrollEnabled={touchPhase !== 'scrubbing'}
      onScrollBeginDrag={() => dispatch({ type: 'scrollStart' })}
    />
  );
};

export default CursorScrollView;
