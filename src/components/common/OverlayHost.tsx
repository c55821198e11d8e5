import React, { createContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useRequiredContext } from '@/context/useRequiredContext';
import DoubleTapGuard from './DoubleTapGuard';

type SetOverlayCount = React.Dispatch<React.SetStateAction<number>>;

const OverlayCountContext = createContext<SetOverlayCount | null>(null);

/**
 * Draws each `Overlay` among `children` above them, and hides them from screen readers meanwhile.
 * Paper's modal hides only its siblings, and in a portal it has none.
 */
const OverlayHost: React.FC<React.PropsWithChildren> = ({ children }) => {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <DoubleTapGuard>
      <Portal.Host>
        {/* If it could collapse, a change of `aria-hidden` would reparent the native views in it. */}
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.content}>
          <OverlayCountContext value={setOverlayCount}>{children}</OverlayCountContext>
        </View>
      </Portal.Host>
    </DoubleTapGuard>
  );
};

/** Counts the calling component as an open overlay of the nearest `OverlayHost`. */
export function useOverlayRegistration(): void {
  const setOverlayCount = useRequiredContext(OverlayCountContext, 'OverlayHost');
  useEffect(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});

export default OverlayHost;
