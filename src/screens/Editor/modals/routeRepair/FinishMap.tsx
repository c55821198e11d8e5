import React, { useCallback } from 'react';
import { useRouteLines } from '@/hooks/useRouteLines';
import { useTaskResult } from '@/hooks/useTaskResult';
import { buildPathLines } from '@/presentation/routeRepair/sectionLines';
import type { Coordinate } from '@/types/coordinate';
import type { WorkoutContent } from '@/workout/model/workout';
import { joinAnchors, type SectionAnchors } from '@/workout/route/sectionAnchors';
import RedrawMap from './RedrawMap';
import type { DrawingControls } from './useDrawing';

interface FinishMapProps {
  content: WorkoutContent;
  /** The one that is not null is where the recording meets  the added part. */
  anchors: SectionAnchors;
  coursePoints?: readonly Coordinate[];
  drawing?: DrawingControls;
}

/** The recorded route, the point where it breaks off, and the added part. */
const FinishMap: React.FC<FinishMapProps> = ({ content, anchors, coursePoints, drawing }) => {
  const courseLines = useTaskResult(
    useCallback(() => buildPathLines(coursePoints ?? []), [coursePoints]),
  );
  const waypoints = drawing?.waypoints ?? courseLines?.at(0) ?? [];
  const addedLine = waypoints.length > 0 ? joinAnchors(anchors, waypoints) : [];
  const lines = useRouteLines(content);
  const [first, last] = anchors.start ? [content.route, addedLine] : [addedLine, content.route];
  return (
    <RedrawMap
      lines={lines}
      addedLines={[addedLine]}
      // The map must not move under the athlete's finger as the line grows.
      fittedLines={drawing && lines}
      highlightedPoint={anchors.start ?? anchors.end}
      endpoints={{ start: first.at(0), end: last.at(-1) }}
      drawing={drawing}
    />
  );
};

export default FinishMap;
