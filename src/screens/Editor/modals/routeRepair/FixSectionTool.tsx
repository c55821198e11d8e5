import React, { useCallback } from 'react';
import Skeleton from '@/components/common/Skeleton';
import { CORNER_RADII, MIN_TOUCH_SIZE } from '@/constants/theme';
import { useTaskResult } from '@/hooks/useTaskResult';
import { listSectionSuggestions } from '@/presentation/routeRepair/sectionSuggestions';
import { createTotalCurve } from '@/workout/series/totalCurve';
import ToolLayout, { type RepairToolProps } from '../repair/ToolLayout';
import RedrawMap from './RedrawMap';
import SectionEditor, { SECTION_TITLES } from './SectionEditor';

/** Waits for the suggestions, so that the editor opens on the likeliest section. */
const FixSectionTool: React.FC<RepairToolProps> = (toolProps) => {
  const { content } = toolProps;
  const analysis = useTaskResult(
    useCallback(
      function* () {
        const distanceCurve = yield* createTotalCurve(content, 'distance');
        return {
          distanceCurve,
          suggestions: yield* listSectionSuggestions(content, distanceCurve),
        };
      },
      [content],
    ),
  );

  if (analysis) return <SectionEditor {...toolProps} {...analysis} />;
  return (
    <ToolLayout {...toolProps} {...SECTION_TITLES} command={null} map={<RedrawMap lines={[]} />}>
      <Skeleton height={MIN_TOUCH_SIZE} radius={CORNER_RADII.card} />
      <Skeleton height={270} radius={CORNER_RADII.card} />
    </ToolLayout>
  );
};

export default FixSectionTool;
