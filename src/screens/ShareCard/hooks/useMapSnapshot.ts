import { useCallback, useEffect, useState } from 'react';
import type { RouteMapHandle } from '@/types/routeMap';

/** Offline, a map can wait for its tiles without ever failing. */
const SNAPSHOT_TIMEOUT_MS = 10_000;

interface MapSnapshot {
  /** True until the snapshot succeeds, fails or times out. The live map is needed only so long. */
  isPending: boolean;
  uri: string | null;
}

const FAILED_SNAPSHOT: MapSnapshot = { isPending: false, uri: null };

/** Returns one snapshot, and the `snapshotRef` for the map that provides it. */
export function useMapSnapshot(): [MapSnapshot, (handle: RouteMapHandle | null) => void] {
  const [snapshot, setSnapshot] = useState<MapSnapshot>({ isPending: true, uri: null });

  const settleSnapshot = useCallback((result: MapSnapshot) => {
    setSnapshot((current) => (current.isPending ? result : current));
  }, []);

  useEffect(() => {
    const timeoutId = setTimeout(() => settleSnapshot(FAILED_SNAPSHOT), SNAPSHOT_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [settleSnapshot]);

  const handleMapLoaded = useCallback(
    (handle: RouteMapHandle | null) => {
      handle?.takeSnapshot().then(
        (uri) => settleSnapshot({ isPending: false, uri }),
        () => settleSnapshot(FAILED_SNAPSHOT),
      );
    },
    [settleSnapshot],
  );

  return [snapshot, handleMapLoaded];
}
