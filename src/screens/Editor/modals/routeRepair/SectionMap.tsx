import Focus from 'lucide-react-native/icons/focus';
import Scan from 'lucide-react-native/icons/scan';
import React, { useCallback, useState } from 'react';
import IconButton from '@/components/common/IconButton';
import type { SectionMethod } from '@/editor/routeRepair/planSection';
import { useRouteLines } from '@/hooks/useRouteLines';
import { useTaskResult } from '@/hooks/useTaskResult';
import { buildSectionLines } from '@/presentation/routeRepair/sectionLines';
import type { Coordinate } from '@/types/coordinate';
import type { TimeRange } from '@/types/time';
import type { WorkoutContent } from '@/workout/model/workout';
import { getPositionAtTime } from '@/workout/route/routeSlices';
import { getSectionAnchors, joinAnchors } from '@/workout/route/sectionAnchors';
import RedrawMap from './RedrawMap';
import type { DrawingControls } from './useDrawing';

interface SectionMapProps {
  content: WorkoutContent;
  range: TimeRange;
  method: SectionMethod;
  /** Absent until a course has been matched. */
  courseLine?: readonly Coordinate[];
  drawing?: DrawingControls;
  /** False while the athlete has yet to find the section on the whole route. */
  isInitiallyZoomed: boolean;
}

/** The route, with the section dotted as it was recorded and orange as it will be. */
const SectionMap: React.FC<SectionMapProps> = ({
  content,
  range,
  method,
  courseLine = [],
  drawing,
  isInitiallyZoomed,
}) => {
  const { route } = content;
  const [isZoomed, setIsZoomed] = useState(isInitiallyZoomed);
  const routeLines = useRouteLines(content);
  const sectionLines = useTaskResult(
    useCallback(() => buildSectionLines(content, routeLines, range), [content, routeLines, range]),
  );
  const { start, end } = getSectionAnchors(route, range);
  const newLine = {
    straight: [getPositionAtTime(route, range.startMs), getPositionAtTime(route, range.endMs)],
    draw: joinAnchors({ start, end }, drawing?.waypoints ?? []),
    course: courseLine,
    pause: [],
  }[method];

  return (
    <RedrawMap
      lines={sectionLines?.keptLines ?? []}
      removedLines={sectionLines?.recordedLines}
      redrawnLines={sectionLines ? [newLine] : undefined}
      fittedLines={drawing || isZoomed ? sectionLines?.fittedLines : undefined}
      anchors={[start, end].filter((anchor) => anchor !== null)}
      endpoints={{
        start: (start ? null : newLine.at(0)) ?? route[0],
        end: (end ? null : newLine.at(-1)) ?? route.at(-1),
      }}
      drawing={drawing}
    >
      <IconButton
        icon={isZoomed ? Scan : Focus}
        label={isZoomed ? 'Show whole route' : 'Show the section'}
        variant="outlined"
        onPress={() => setIsZoomed(!isZoomed)}
      />
    </RedrawMap>
  );
};

export default React.memo(SectionMap);
