import React, { useCallback } from 'react';
import Skeleton from '@/components/common/Skeleton';
import { CORNER_RADII, MIN_TOUCH_SIZE } from '@/constants/theme';
import { useTaskResult } from '@/hooks/useTaskResult';
import { listSectionSuggestions } from '@/presentation/routeRepair/sectionSuggestions';
import { createTotalCurve } from '@/workout/series/totalCurve';
import ToolLayout, { type RepairToolProps } from '../repair/ToolLayout';
import MissingRouteMessage from './MissingRouteMessage';
import RedrawMap from './RedrawMap';
import SectionEditor, { SECTION_TITLES } from './SectionEditor';

/** Waits for the suggestions, so that the editor opens on the likeliest section. */
const FixSectionTool: React.FC<RepairToolProps> = (toolProps) => {
  const { content, onClose } = toolProps;
  const hasRoute = content.route.length > 1;
  const analysis = useTaskResult(
    useCallback(
      function* () {
        if (!hasRoute) return null;
        const distanceCurve = yield* createTotalCurve(content, 'distance');
        return {
          distanceCurve,
          suggestions: yield* listSectionSuggestions(content, distanceCurve),
        };
      },
      [content, hasRoute],
    ),
  );

  if (!hasRoute) {
    return (
      <ToolLayout {...toolProps} {...SECTION_TITLES} command={null}>
        <MissingRouteMessage onClose={onClose} />
      </ToolLayout>
    );
  }
  if (analysis) return <SectionEditor {...toolProps} {...analysis} />;
  return (
    <ToolLayout {...toolProps} {...SECTION_TITLES} command={null} map={<RedrawMap lines={[]} />}>
      <Skeleton height={MIN_TOUCH_SIZE} radius={CORNER_RADII.card} />
      <Skeleton height={270} radius={CORNER_RADII.card} />
    </ToolLayout>
  );
};

export default FixSectionTool;
