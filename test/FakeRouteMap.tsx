import React, { useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { RouteMapProps } from '@/types/routeMap';

export const FAKE_SNAPSHOT_URI = 'data:image/png;base64,bWFw';

/** Draws nothing. Tests read the map's props from the element labelled "Route map". */
const FakeRouteMap: React.FC<RouteMapProps> = ({ snapshotRef, ...mapProps }) => {
  useImperativeHandle(snapshotRef, () => ({ takeSnapshot: async () => FAKE_SNAPSHOT_URI }));
  return <View accessible role="img" aria-label="Route map" {...mapProps} />;
};

export default FakeRouteMap;
