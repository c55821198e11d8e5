import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import React, { useCallback, useDeferredValue, useMemo, useState } from 'react';
import Notice from '@/components/common/Notice';
import { useServices } from '@/context/ServicesContext';
import type { RepairResult, RepairToolProps } from '@/editor/draft/repair';
import { useTaskResult } from '@/hooks/useTaskResult';
import {
  describeTrimSuggestion,
  getOffsetSec,
  getOffsetTimeMs,
  hasMinDuration,
  MIN_PART_SEC,
} from '@/presentation/repair/cutPoints';
import { runTask } from '@/utils/task';
import type { TrimSuggestion } from '@/workout/detectors/findings';
import { findTrimSuggestions } from '@/workout/detectors/findTrimSuggestions';
import { trimWorkout } from '@/workout/edits/trimWorkout';
import type { ResultFactory } from '../../hooks/useApplyResult';
import StatChanges from './StatChanges';
import TimelineCard from './TimelineCard';
import ToolLayout from './ToolLayout';
import TrimMap from './TrimMap';
import { useCutPoint } from './useCutPoint';
import { useRangePreview } from './useRangePreview';

const TrimTool: React.FC<RepairToolProps> = ({ content, ...layoutProps }) => {
  const { haptics } = useServices();
  const hasMap = content.route.length > 0;
  const preview = useRangePreview(content);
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
    () => ({ startMs: getOffsetTimeMs(content, fromSec), endMs: getOffsetTimeMs(content, toSec) }),
    [content, fromSec, toSec],
  );
  const mapRange = useDeferredValue(range);
  const hasActiveTime = hasMinDuration(range, content.pauses);
  const canApply = start.isValid && end.isValid && hasActiveTime && toSec - fromSec < durationSec;
  const createResult: ResultFactory<RepairResult> = async (yieldControl) => ({
    tool: 'trim',
    content: await runTask(trimWorkout(content, range), yieldControl),
  });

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
      createResult={canApply ? createResult : null}
      map={hasMap && <TrimMap content={content} keptRange={mapRange} />}
    >
      {suggestions?.map(renderSuggestion)}
      <TimelineCard
        preview={preview}
        hasMap={hasMap}
        durationSec={durationSec}
        cutPoints={[start, end]}
        keptBandIndexes={[1]}
        error={hasActiveTime ? null : `Keep at least ${MIN_PART_SEC} seconds outside a pause.`}
      />
      <StatChanges before={preview?.getFigures(content)} after={preview?.getFigures(range)} />
    </ToolLayout>
  );
};

export default TrimTool;
