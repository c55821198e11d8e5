import React from 'react';
import { useRouteLines } from '@/hooks/useRouteLines';
import { findLapMiddleMs } from '@/workout/edits/lapMarks';
import { getSplitRanges } from '@/workout/edits/splitWorkout';
import type { WorkoutContent } from '@/workout/model/workout';
import { getPositionAtTime } from '@/workout/route/routeSlices';
import ToolMap from './ToolMap';

interface PartsMapProps {
  /** Must have a route. */
  content: WorkoutContent;
  /** The start of the second part. */
  boundaryMs: number | null;
}

/** The route, with the boundary marked and each part numbered, if the route covers both parts. */
const PartsMap: React.FC<PartsMapProps> = ({ content, boundaryMs }) => {
  const { route } = content;
  const lines = useRouteLines(content);
  const routeRange = { startMs: route[0].timeMs, endMs: route[route.length - 1].timeMs };
  if (boundaryMs === null || boundaryMs <= routeRange.startMs || boundaryMs >= routeRange.endMs) {
    return <ToolMap lines={lines} />;
  }

  const markers = getSplitRanges(routeRange, boundaryMs).map((range, index) => ({
    ...getPositionAtTime(route, findLapMiddleMs(range, content.pauses)),
    label: String(index + 1),
  }));
  return (
    <ToolMap
      lines={lines}
      markers={markers}
      highlightedPoint={getPositionAtTime(route, boundaryMs)}
    />
  );
};

export default PartsMap;
