import React from 'react';
import type { FindingDescription } from '@/editing/repair/describeFinding';
import { getPositionAtTime, sliceRoute } from '@/editing/repair/routeSlices';
import { useRouteLines } from '@/hooks/useRouteLines';
import type { CleanUpKind } from '@/types/repair';
import type { TimeRange } from '@/types/time';
import type { WorkoutContent } from '@/types/workout';
import ToolMap from './ToolMap';

interface CleanUpMapProps {
  content: WorkoutContent;
  cleanContent: WorkoutContent;
  /** The findings whose switches are on. */
  findings: readonly FindingDescription[];
}

/** The cleaned route, with each removed spike dotted and each long stop numbered. */
const CleanUpMap: React.FC<CleanUpMapProps> = ({ content, cleanContent, findings }) => {
  const lines = useRouteLines(cleanContent);
  const getFaults = (kind: CleanUpKind): readonly TimeRange[] =>
    findings.find((finding) => finding.kind === kind)?.faults ?? [];
  return (
    <ToolMap
      lines={lines}
      removedLines={getFaults('gps').map((spike) => sliceRoute(content.route, spike))}
      markers={getFaults('stops').map(({ startMs }, index) => ({
        ...getPositionAtTime(cleanContent.route, startMs),
        label: String(index + 1),
      }))}
    />
  );
};

export default CleanUpMap;
