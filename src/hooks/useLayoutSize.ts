import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { MapSize } from '@/types/routeMap';

/** Returns a view's size (null before its first layout) and the `onLayout` handler that sets it. */
export function useLayoutSize(): [MapSize | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<MapSize | null>(null);
  const handleLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    if (width > 0) setSize({ width, height });
  }, []);
  return [size, handleLayout];
}
