import React, { createContext, useEffect, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '@/context/useRequiredContext';

/** Android's double-tap timeout. A deliberate tap on new content takes longer. */
const BLOCK_DURATION_MS = 300;

const RequestCountContext = createContext<React.Dispatch<React.SetStateAction<number>> | null>(
  null,
);

/**
 * Blocks touches on `children` just after a modal has opened or closed above them. The second tap
 * of a double tap would press whatever has taken the place of its button, such as Save under Apply.
 */
const DoubleTapGuard: React.FC<React.PropsWithChildren> = ({ children }) => {
  const [requestCount, setRequestCount] = useState(0);
  useEffect(() => {
    if (requestCount === 0) return;
    const timeoutId = setTimeout(() => setRequestCount(0), BLOCK_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [requestCount]);

  return (
    <RequestCountContext value={setRequestCount}>
      {children}
      {requestCount > 0 && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </RequestCountContext>
  );
};

/** Triggers the nearest `DoubleTapGuard` when the calling modal mounts and when it unmounts. */
export function useDoubleTapGuard(): void {
  const setRequestCount = useRequiredContext(RequestCountContext, 'DoubleTapGuard');
  useLayoutEffect(() => {
    const blockTouches = (): void => setRequestCount((count) => count + 1);
    blockTouches();
    return blockTouches;
  }, [setRequestCount]);
}

export default DoubleTapGuard;
