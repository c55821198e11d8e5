import React from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACE_SCALE } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import type { RouteMapProps } from '@/types/routeMap';
import { DEFAULT_MAP_PADDING } from '@/utils/mapProjection';

const WINDOW_HEIGHT_RATIO = 0.26;
/** Keeps the route above the scale bar. */
const MAP_PADDING = { ...DEFAULT_MAP_PADDING, bottom: 36 };

/** The map at the top of a tool. It reaches over the gutters to the edges of the screen. */
const ToolMap: React.FC<RouteMapProps> = (mapProps) => {
  const { RouteMap } = useServices();
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
  return (
    <RouteMap {...mapProps} hasScaleBar padding={MAP_PADDING} style={[styles.map, { height }]} />
  );
};

const styles = StyleSheet.create({
  map: { marginHorizontal: -SPACE_SCALE.lg, marginTop: -SPACE_SCALE.md },
});

export default ToolMap;
