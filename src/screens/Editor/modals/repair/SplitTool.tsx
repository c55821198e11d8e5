import React, { useState } from 'react';
import Notice from '@/components/common/Notice';
import { useDisplayFormat } from '@/context/SettingsContext';
import type { RepairCommand } from '@/editor/commands/command';
import {
  getInitialSplitMs,
  getOffsetSec,
  getOffsetTimeMs,
  getPartActivity,
  hasMinDuration,
  MIN_PART_SEC,
} from '@/presentation/repair/cutPoints';
import { describeSplitPause, formatMainStats } from '@/presentation/repair/describeSplit';
import { snapToTurn } from '@/workout/edits/lengths/cutLengths';
import { getRemainingTotals, getSplitRanges } from '@/workout/edits/splitWorkout';
import type { ActivityType } from '@/workout/model/activity';
import PartsMap from './PartsMap';
import PartTotalFields from './PartTotalFields';
import SplitPartCard from './SplitPartCard';
import TimelineCard from './TimelineCard';
import ToolLayout, { type RepairToolProps } from './ToolLayout';
import { useCutPoint } from './useCutPoint';
import { useRangePreview } from './useRangePreview';
import { useTypedTotals } from './useTypedTotals';

const SplitTool: React.FC<RepairToolProps> = ({ content, ...layoutProps }) => {
  const format = useDisplayFormat();
  const hasMap = content.route.length > 0;
  const preview = useRangePreview(content, 'prorate');
  const typedTotals = useTypedTotals(content);
  const [pickedFirstType, setFirstType] = useState<ActivityType | null>(null);
  const [pickedSecondType, setSecondType] = useState<ActivityType | null>(null);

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

  const splitMs = snapToTurn(getOffsetTimeMs(content, splitSec), content.laps);
  const ranges = getSplitRanges(content, splitMs);
  const firstType = pickedFirstType ?? getPartActivity(content, ranges[0]);
  const secondType = pickedSecondType ?? getPartActivity(content, ranges[1]);
  const hasActiveTime = ranges.every((range) => hasMinDuration(range, content.pauses));
  const pauseMessage = describeSplitPause(content, splitMs, format);
  const command: RepairCommand = {
    type: 'split',
    elapsedMs: content.endMs - content.startMs,
    offsetMs: splitMs - content.startMs,
    activityTypes: [firstType, secondType],
    firstTotals: typedTotals.totals,
  };

  return (
    <ToolLayout
      {...layoutProps}
      title="Split"
      subtitle={
        preview
          ? `Now ${formatMainStats(preview.getStats(content), format)}`
          : 'Reading the recording…'
      }
      command={cutPoint.isValid && hasActiveTime && typedTotals.isValid ? command : null}
      map={hasMap && <PartsMap content={content} boundaryMs={splitMs} />}
    >
      <TimelineCard
        content={content}
        preview={preview}
        cutPoints={[cutPoint]}
        bands={['kept', 'kept']}
        error={hasActiveTime ? null : `Each part needs ${MIN_PART_SEC} seconds outside a pause.`}
      />
      {pauseMessage !== null && <Notice tone="info" message={pauseMessage} />}
      <SplitPartCard
        title="First part"
        content={content}
        preview={preview}
        range={ranges[0]}
        typedTotals={typedTotals.totals}
        activityType={firstType}
        onChangeActivity={setFirstType}
      />
      <SplitPartCard
        title="Second part"
        content={content}
        preview={preview}
        range={ranges[1]}
        typedTotals={getRemainingTotals(content.totals, typedTotals.totals)}
        activityType={secondType}
        onChangeActivity={setSecondType}
      />
      {preview && (
        <PartTotalFields
          title="First part"
          preview={preview}
          range={ranges[0]}
          rule="prorate"
          typedTotals={typedTotals}
        />
      )}
    </ToolLayout>
  );
};

export default SplitTool;
