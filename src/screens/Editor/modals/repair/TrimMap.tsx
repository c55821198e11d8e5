import React from 'react';
import { useRouteLines } from '@/hooks/useRouteLines';
import type { TimeRange } from '@/types/time';
import { subtractRanges } from '@/utils/timeRanges';
import type { WorkoutContent } from '@/workout/model/workout';
import { sliceLines } from '@/workout/route/routeSlices';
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
      lines={sliceLines(lines, keptRange)}
      removedLines={removedRanges.flatMap((range) => sliceLines(lines, range))}
    />
  );
};

export default React.memo(TrimMap);
