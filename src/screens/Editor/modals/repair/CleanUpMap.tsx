import React from 'react';
import { useRouteLines } from '@/hooks/useRouteLines';
import type { FindingDescription } from '@/presentation/repair/describeFinding';
import type { TimeRange } from '@/types/time';
import { selectEvenly } from '@/utils/math';
import type { CleanUpKind } from '@/workout/detectors/findings';
import type { WorkoutContent } from '@/workout/model/workout';
import { getPositionAtTime, sliceRoute } from '@/workout/route/routeSlices';
import ToolMap from './ToolMap';

/** Each spike is a native polyline, and is sliced from the route during a render. */
const MAX_DRAWN_SPIKE_COUNT = 200;

interface CleanUpMapProps {
  content: WorkoutContent;
  cleanContent: WorkoutContent;
  /** The findings whose switches are on. */
  findings: readonly FindingDescription[];
}

/** The cleaned route, with the removed spikes dotted and each long stop numbered. */
const CleanUpMap: React.FC<CleanUpMapProps> = ({ content, cleanContent, findings }) => {
  const lines = useRouteLines(cleanContent);
  const getFaults = (kind: CleanUpKind): readonly TimeRange[] =>
    findings.find((finding) => finding.kind === kind)?.faults ?? [];
  return (
    <ToolMap
      lines={lines}
      removedLines={selectEvenly(getFaults('gps'), MAX_DRAWN_SPIKE_COUNT).map((spike) =>
        sliceRoute(content.route, spike),
      )}
      markers={getFaults('stops').map(({ startMs }, index) => ({
        ...getPositionAtTime(cleanContent.route, startMs),
        label: String(index + 1),
      }))}
    />
  );
};

export default CleanUpMap;
