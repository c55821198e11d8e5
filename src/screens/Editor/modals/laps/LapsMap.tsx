import React from 'react';
import { useRouteLines } from '@/hooks/useRouteLines';
import { selectEvenly } from '@/utils/math';
import type { WorkoutContent } from '@/workout/model/workout';
import { getPositionAtTime } from '@/workout/route/routeSlices';
import ToolMap from '../repair/ToolMap';

/** More would hide the route. */
const MAX_MARKER_COUNT = 12;

interface LapsMapProps {
  /** Must have a route. */
  content: WorkoutContent;
  offsetsMs: readonly number[];
}

/** The route, with the number of a lap where that lap ends. */
const LapsMap: React.FC<LapsMapProps> = ({ content, offsetsMs }) => {
  const markers = selectEvenly([...offsetsMs.entries()], MAX_MARKER_COUNT).map(
    ([index, offsetMs]) => ({
      ...getPositionAtTime(content.route, content.startMs + offsetMs),
      label: String(index + 1),
    }),
  );
  return <ToolMap lines={useRouteLines(content)} markers={markers} />;
};

export default React.memo(LapsMap);
