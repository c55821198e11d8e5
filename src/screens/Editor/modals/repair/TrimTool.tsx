import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import React, { useCallback, useDeferredValue, useMemo, useState } from 'react';
import Notice from '@/components/common/Notice';
import { useServices } from '@/context/ServicesContext';
import { createTrimCommand } from '@/editor/commands/command';
import { useTaskResult } from '@/hooks/useTaskResult';
import {
  describeTrimSuggestion,
  getOffsetSec,
  getOffsetTimeMs,
  hasMinDuration,
  MIN_PART_SEC,
} from '@/presentation/repair/cutPoints';
import type { TrimSuggestion } from '@/workout/detectors/findings';
import { findTrimSuggestions } from '@/workout/detectors/findTrimSuggestions';
import { snapTrimRange } from '@/workout/edits/trimWorkout';
import PartTotalFields from './PartTotalFields';
import StatChanges from './StatChanges';
import TimelineCard from './TimelineCard';
import ToolLayout, { type RepairToolProps } from './ToolLayout';
import TrimMap from './TrimMap';
import { useCutPoint } from './useCutPoint';
import { useRangePreview } from './useRangePreview';
import { useTypedTotals } from './useTypedTotals';

const TrimTool: React.FC<RepairToolProps> = ({ content, ...layoutProps }) => {
  const { haptics } = useServices();
  const hasMap = content.route.length > 0;
  const preview = useRangePreview(content, 'keep');
  const typedTotals = useTypedTotals(content);
  const suggestions = useTaskResult(useCallback(() => findTrimSuggestions(content), [content]));

  const durationSec = getOffsetSec(content, content.endMs);
  const [fromSec, setFromSec] = useState(0);
  const [toSec, setToSec] = useState(durationSec);
  const start = useCutPoint({
    label: 'From',
    handleLabel: 'Start of the kept part',
    offsetSec: fromSec,
    minSec: 0,
    maxSec: toSec - MIN_PART_SEC,
    onChange: setFromSec,
  });
  const end = useCutPoint({
    label: 'To',
    handleLabel: 'End of the kept part',
    offsetSec: toSec,
    minSec: fromSec + MIN_PART_SEC,
    maxSec: durationSec,
    onChange: setToSec,
  });

  const range = useMemo(
    () =>
      snapTrimRange(
        { startMs: getOffsetTimeMs(content, fromSec), endMs: getOffsetTimeMs(content, toSec) },
        content,
      ),
    [content, fromSec, toSec],
  );
  const mapRange = useDeferredValue(range);
  const hasActiveTime = hasMinDuration(range, content.pauses);
  const canApply = start.isValid && end.isValid && hasActiveTime && toSec - fromSec < durationSec;

  const renderSuggestion = (suggestion: TrimSuggestion): React.ReactNode => {
    const [cutPoint, uncutSec] = suggestion.edge === 'start' ? [start, 0] : [end, durationSec];
    const suggestedSec = getOffsetSec(content, suggestion.timeMs);
    const isFollowed = cutPoint.offsetSec === suggestedSec;
    const handlePress = (): void => {
      haptics.playSelection();
      cutPoint.moveTo(isFollowed ? uncutSec : suggestedSec);
    };
    return (
      <Notice
        key={suggestion.edge}
        icon={WandSparkles}
        message={describeTrimSuggestion(suggestion, content)}
        action={{ label: isFollowed ? 'Undo cut' : 'Cut there', onPress: handlePress }}
      />
    );
  };

  return (
    <ToolLayout
      {...layoutProps}
      title="Trim"
      subtitle="Drag or type a time"
      command={
        canApply && typedTotals.isValid
          ? createTrimCommand(content, range, typedTotals.totals)
          : null
      }
      map={hasMap && <TrimMap content={content} keptRange={mapRange} />}
    >
      {suggestions?.map(renderSuggestion)}
      <TimelineCard
        content={content}
        preview={preview}
        cutPoints={[start, end]}
        bands={['removed', 'kept', 'removed']}
        error={hasActiveTime ? null : `Keep at least ${MIN_PART_SEC} seconds outside a pause.`}
      />
      <StatChanges
        before={preview?.getStats(content)}
        after={preview?.getStats(range, typedTotals.totals)}
      />
      {preview && (
        <PartTotalFields
          title="Kept part"
          preview={preview}
          range={range}
          rule="keep"
          typedTotals={typedTotals}
        />
      )}
    </ToolLayout>
  );
};

export default TrimTool;
