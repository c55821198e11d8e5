import React from 'react';
import { getSplitRanges } from '@/editing/repair/cutPoints';
import { getPositionAt } from '@/editing/repair/routeSlices';
import { useRouteLines } from '@/hooks/useRouteLines';
import type { WorkoutContent } from '@/types/workout';
import ToolMap from './ToolMap';

interface SplitMapProps {
  content: WorkoutContent;
  splitMs: number;
}

/** The route, with the split marked and each part numbered at its middle. */
const SplitMap: React.FC<SplitMapProps> = ({ content, splitMs }) => {
  const lines = useRouteLines(content);
  const markers = getSplitRanges(content, splitMs).map(({ startMs, endMs }, index) => ({
    ...getPositionAt(content.route, (startMs + endMs) / 2),
    label: String(index + 1),
  }));
  return (
    <ToolMap
      lines={lines}
      markers={markers}
      highlightedPoint={getPositionAt(content.route, splitMs)}
    />
  );
};

export default SplitMap;
