import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import React, { useState } from 'react';
import Notice from '@/components/common/Notice';
import SectionHeading from '@/components/common/SectionHeading';
import Skeleton from '@/components/common/Skeleton';
import SwimSetList from '@/components/SwimSetList';
import { CORNER_RADII, MIN_TOUCH_SIZE } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { joinMeasurement } from '@/presentation/format/metricFormat';
import { joinWithDots } from '@/presentation/format/textFormat';
import { describeLengthSuggestion, listSwimChanges } from '@/presentation/repair/describeLengths';
import { formatElapsedTime } from '@/utils/numberFormat';
import type { LengthChanges } from '@/workout/edits/lengths/editLengths';
import type { LengthEdit } from '@/workout/edits/lengths/lengthEdit';
import { getActiveMs } from '@/workout/model/timeline';
import { isSamePoolLength } from '@/workout/pool/poolUnits';
import ChangeList from '../repair/ChangeList';
import ToolLayout, { type RepairToolProps } from '../repair/ToolLayout';
import { useDirtyReport } from '../repair/useDirtyReport';
import LengthCard from './LengthCard';
import PoolSelector from './PoolSelector';
import { useLengthsPreview } from './useLengthsPreview';

const NO_CHANGES: LengthChanges = { poolLengthM: null, edits: [] };
/** The others appear as these are followed. */
const MAX_SUGGESTION_COUNT = 3;

const LengthsTool: React.FC<RepairToolProps> = ({ content, onDirtyChange, ...layoutProps }) => {
  const { haptics } = useServices();
  const format = useDisplayFormat();
  const [changes, setChanges] = useState(NO_CHANGES);
  const [isPoolValid, setIsPoolValid] = useState(true);
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const recorded = useLengthsPreview(content, NO_CHANGES);
  const preview = useLengthsPreview(content, changes);
  useDirtyReport(changes.edits.length > 0, onDirtyChange);

  if (!recorded || !preview) {
    return (
      <ToolLayout {...layoutProps} title="Lengths" subtitle="Reading the recording…" command={null}>
        <Skeleton height={MIN_TOUCH_SIZE} radius={CORNER_RADII.card} />
        <Skeleton height={300} radius={CORNER_RADII.card} />
        <ChangeList changes={null} />
      </ToolLayout>
    );
  }
  const { swim, bars, suggestions } = preview;
  const { edits } = changes;
  const canApply = isPoolValid && (changes.poolLengthM !== null || edits.length > 0);

  const handleChangePool = (poolLengthM: number | null): void => {
    setIsPoolValid(poolLengthM !== null);
    const isChanged =
      poolLengthM !== null && !isSamePoolLength(poolLengthM, recorded.poolLengthM ?? 0);
    setChanges({ edits, poolLengthM: isChanged ? poolLengthM : null });
  };
  const handleEdit = (edit: LengthEdit): void => {
    // The index of `edit` refers to the lengths on the screen, which an earlier edit is replacing.
    if (preview.changes.edits !== edits) return;
    haptics.playSelection();
    setChosenIndex(edit.index);
    setChanges({ ...changes, edits: [...edits, edit] });
  };
  const handleUndo = (): void => {
    setChosenIndex(edits[edits.length - 1].index);
    setChanges({ ...changes, edits: edits.slice(0, -1) });
  };

  return (
    <ToolLayout
      {...layoutProps}
      title="Lengths"
      subtitle={joinWithDots([
        joinMeasurement(swim.distance),
        formatElapsedTime(getActiveMs(content) / 1000),
      ])}
      command={
        canApply
          ? { type: 'lengths', elapsedMs: content.endMs - content.startMs, ...changes }
          : null
      }
    >
      <PoolSelector recordedM={recorded.poolLengthM} onChange={handleChangePool} />
      {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((suggestion) => {
        const { message, action } = describeLengthSuggestion(suggestion);
        const onPress = (): void => handleEdit(suggestion);
        return (
          <Notice
            key={message}
            icon={WandSparkles}
            message={message}
            action={{ ...action, onPress }}
          />
        );
      })}
      {bars.length > 0 ? (
        <LengthCard
          bars={bars}
          selectedIndex={Math.min(chosenIndex ?? suggestions.at(0)?.index ?? 0, bars.length - 1)}
          onSelect={setChosenIndex}
          onEdit={handleEdit}
          onUndo={edits.length > 0 ? handleUndo : undefined}
        />
      ) : (
        <Notice
          tone="info"
          message="This swim has no single lengths to edit. Another pool changes its distance and pace."
        />
      )}
      <ChangeList changes={listSwimChanges(recorded.swim, swim, format)} />
      {swim.sets.length > 0 && (
        <>
          <SectionHeading title="Sets" />
          <SwimSetList sets={swim.sets} />
        </>
      )}
    </ToolLayout>
  );
};

export default LengthsTool;
