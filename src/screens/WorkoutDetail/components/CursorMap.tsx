import React from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '@/context/ServicesContext';
import type { ChartAxis } from '@/presentation/charts/chartAxis';
import type { RouteMapProps } from '@/types/routeMap';
import { useCursorState } from '../hooks/ChartCursorContext';

interface CursorMapProps extends RouteMapProps {
  axis: ChartAxis;
}

/** A route map that fills its parent and highlights the point at the shared cursor. */
const CursorMap: React.FC<CursorMapProps> = ({ axis, ...mapProps }) => {
  const { RouteMap } = useServices();
  const { index } = useCursorState();
  return (
    <RouteMap
      {...mapProps}
      highlightedPoint={index === null ? null : axis.positions[index].coordinate}
      style={styles.map}
    />
  );
};

const styles = StyleSheet.create({
  map: { flex: 1 },
});

export default CursorMap;
