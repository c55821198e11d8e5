import React, { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { type MapPressEvent } from 'react-native-maps';
import SvgRouteMap from '@/components/SvgRouteMap/SvgRouteMap';
import { useTheme } from '@/context/ThemeContext';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useMapLines } from '@/hooks/useMapLines';
import type { RouteMapHandle, RouteMapProps } from '@/types/routeMap';
import { listMapMarkers } from '@/utils/mapMarkers';
import { DEFAULT_MAP_PADDING } from '@/utils/mapProjection';
import { fitRegion } from './fitRegion';
import { convertFromLatLng } from './latLng';
import RouteOverlays from './RouteOverlays';

/** Without Google Play services the map never becomes ready, and never draws the route. */
const READY_TIMEOUT_MS = 5000;

type MapStatus = 'starting' | 'ready' | 'loaded' | 'failed';

const NativeRouteMap: React.FC<RouteMapProps> = ({ snapshotRef, ...mapProps }) => {
  const { padding, isInteractive, drawing, style } = mapProps;
  const { strokes, fittedLines } = useMapLines(mapProps);
  const { colors, scheme } = useTheme();
  const mapRef = useRef<MapView>(null);
  const [size, handleLayout] = useLayoutSize();
  const [status, setStatus] = useState<MapStatus>('starting');

  const region = useMemo(
    () => size && fitRegion(fittedLines, size, padding ?? DEFAULT_MAP_PADDING),
    [fittedLines, size, padding],
  );

  const isStarting = region !== null && status === 'starting';
  useEffect(() => {
    if (!isStarting) return undefined;
    const timeoutId = setTimeout(() => setStatus('failed'), READY_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isStarting]);

  useImperativeHandle<RouteMapHandle | null, RouteMapHandle | null>(snapshotRef, () => {
    const map = mapRef.current;
    if (!map || !region || status !== 'loaded') return null;
    // iOS needs `region`, and would leave a file result in the backed-up Documents directory.
    const options = { region, format: 'jpg', quality: 0.92, result: 'base64' } as const;
    return {
      takeSnapshot: async () => `data:image/jpeg;base64,${await map.takeSnapshot(options)}`,
    };
  }, [region, status]);

  const handlePress = ({ nativeEvent }: MapPressEvent): void => {
    // The press of a marker bubbles up to the map.
    if (nativeEvent.action !== 'marker-press')
      drawing?.onAdd(convertFromLatLng(nativeEvent.coordinate));
  };

  if (status === 'failed') return <SvgRouteMap {...mapProps} />;
  return (
    <View
      accessible={!isInteractive}
      role="img"
      aria-label="Route map"
      onLayout={handleLayout}
      style={[
        styles.frame,
        !isInteractive && styles.static,
        { backgroundColor: colors.mapGround },
        style,
      ]}
    >
      {region && (
        <MapView
          // Android reads `userInterfaceStyle` only when it creates the map.
          key={scheme}
          ref={mapRef}
          // iOS applies the first `region` before layout, and `initialRegion` after it. Both maps
          // apply `region` again only when its values change, so a re-render keeps a pan or zoom.
          initialRegion={region}
          region={region}
          userInterfaceStyle={scheme}
          mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
          pitchEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          showsScale={mapProps.hasScaleBar}
          // Apple Maps has no loaded event; its snapshots fetch their own tiles.
          onMapReady={() => setStatus(Platform.OS === 'ios' ? 'loaded' : 'ready')}
          onMapLoaded={() => setStatus('loaded')}
          onPress={handlePress}
          // Google Maps reports a tap on a label as this event only.
          onPoiClick={({ nativeEvent }) =>
            drawing?.onAdd(convertFromLatLng(nativeEvent.coordinate))
          }
          style={StyleSheet.absoluteFill}
        >
          <RouteOverlays strokes={strokes} markers={listMapMarkers(mapProps)} drawing={drawing} />
        </MapView>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  static: { pointerEvents: 'box-only' },
});

export default NativeRouteMap;
