import React, { useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import type { RepairResult, RepairToolProps } from '@/editor/draft/repair';
import {
  getInitialSplitMs,
  getOffsetSec,
  getOffsetTimeMs,
  hasMinDuration,
  MIN_PART_SEC,
} from '@/presentation/repair/cutPoints';
import { formatMainStats } from '@/presentation/repair/describeSplit';
import { runTask } from '@/utils/task';
import { getSplitRanges, splitWorkout } from '@/workout/edits/splitWorkout';
import type { ResultFactory } from '../../hooks/useApplyResult';
import PartsMap from './PartsMap';
import SplitPartCard from './SplitPartCard';
import TimelineCard from './TimelineCard';
import ToolLayout from './ToolLayout';
import { useCutPoint } from './useCutPoint';
import { useRangePreview } from './useRangePreview';

const SplitTool: React.FC<RepairToolProps> = ({ content, ...layoutProps }) => {
  const { capabilities } = useServices().healthStore;
  const format = useDisplayFormat();
  const hasMap = content.route.length > 0;
  const preview = useRangePreview(content);
  const [firstType, setFirstType] = useState(content.activityType);
  const [secondType, setSecondType] = useState(content.activityType);

  const durationSec = getOffsetSec(content, content.endMs);
  const [splitSec, setSplitSec] = useState(() => getOffsetSec(content, getInitialSplitMs(content)));
  const cutPoint = useCutPoint({
    label: 'Split at',
    handleLabel: 'Moment of the split',
    offsetSec: splitSec,
    minSec: MIN_PART_SEC,
    maxSec: durationSec - MIN_PART_SEC,
    onChange: setSplitSec,
  });

  const splitMs = getOffsetTimeMs(content, splitSec);
  const ranges = getSplitRanges(content, splitMs);
  const hasActiveTime = ranges.every((range) => hasMinDuration(range, content.pauses));
  const createResult: ResultFactory<RepairResult> = async (yieldControl) => {
    const context = { capabilities, yieldControl };
    const parts = await runTask(
      splitWorkout(content, splitMs, [firstType, secondType], context.capabilities),
      context.yieldControl,
    );
    return { tool: 'split', content: parts[0], secondPart: parts[1] };
  };

  return (
    <ToolLayout
      {...layoutProps}
      title="Split"
      subtitle={
        preview
          ? `Now ${formatMainStats(preview.getFigures(content), format)}`
          : 'Reading the recording…'
      }
      createResult={cutPoint.isValid && hasActiveTime ? createResult : null}
      map={hasMap && <PartsMap content={content} boundaryMs={splitMs} />}
    >
      <TimelineCard
        preview={preview}
        hasMap={hasMap}
        durationSec={durationSec}
        cutPoints={[cutPoint]}
        keptBandIndexes={[0, 1]}
        error={hasActiveTime ? null : `Each part needs ${MIN_PART_SEC} seconds outside a pause.`}
      />
      <SplitPartCard
        title="First part"
        content={content}
        preview={preview}
        range={ranges[0]}
        activityType={firstType}
        onChangeActivity={setFirstType}
      />
      <SplitPartCard
        title="Second part"
        content={content}
        preview={preview}
        range={ranges[1]}
        activityType={secondType}
        onChangeActivity={setSecondType}
      />
    </ToolLayout>
  );
};

export default SplitTool;
