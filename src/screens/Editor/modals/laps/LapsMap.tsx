import React from 'react';
import { useRouteLines } from '@/hooks/useRouteLines';
import type { LapsPreview } from '@/presentation/repair/lapsPreview';
import { selectEvenly } from '@/utils/math';
import type { WorkoutContent } from '@/workout/model/workout';
import { getPositionAtTime } from '@/workout/route/routeSlices';
import ToolMap from '../repair/ToolMap';

/** More would hide the route. */
const MAX_MARKER_COUNT = 12;

interface LapsMapProps {
  /** Must have a route. */
  content: WorkoutContent;
  /** Null while it is being computed. */
  preview: LapsPreview | null;
}

/** The route, with the number of a lap where that lap ends. */
const LapsMap: React.FC<LapsMapProps> = ({ content, preview }) => {
  const { laps = [], offsetsMs = [] } = preview ?? {};
  const markedLaps = laps.filter((lap) => !lap.isRest && lap.intervalIndex < offsetsMs.length);
  const markers = selectEvenly(markedLaps, MAX_MARKER_COUNT).map(({ intervalIndex, label }) => ({
    ...getPositionAtTime(content.route, content.startMs + offsetsMs[intervalIndex]),
    label,
  }));
  return <ToolMap lines={useRouteLines(content)} markers={markers} />;
};

export default React.memo(LapsMap);
