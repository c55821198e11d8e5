import React from 'react';
import { clipLines } from '@/editing/repair/routeSlices';
import { useRouteLines } from '@/hooks/useRouteLines';
import type { TimeRange } from '@/types/time';
import type { WorkoutContent } from '@/types/workout';
import { subtractRanges } from '@/utils/timeRanges';
import ToolMap from './ToolMap';

interface TrimMapProps {
  content: WorkoutContent;
  keptRange: TimeRange;
}

const TrimMap: React.FC<TrimMapProps> = ({ content, keptRange }) => {
  const lines = useRouteLines(content);
  const removedRanges = subtractRanges(content, [keptRange]);
  return (
    <ToolMap
      lines={clipLines(lines, keptRange)}
      removedLines={removedRanges.flatMap((range) => clipLines(lines, range))}
    />
  );
};

export default React.memo(TrimMap);
