import React, { useMemo, useState } from 'react';
import Notice from '@/components/common/Notice';
import Skeleton from '@/components/common/Skeleton';
import { CORNER_RADII } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import type { OtherRecording } from '@/editor/commands/applyCombineCommand';
import { describeUnusableKinds } from '@/presentation/editor/describeTrack';
import { describeOverlay } from '@/presentation/repair/describeClocks';
import { COMBINE_ERROR_TEXTS, getRecordingNames } from '@/presentation/repair/describeCombine';
import { selectSavedActivity } from '@/presentation/repair/savedActivity';
import { getWorkoutKind } from '@/presentation/workoutName';
import { getCombineError } from '@/workout/edits/combine/alignRecordings';
import type { CombineSide, CombineSources } from '@/workout/edits/combine/combineSources';
import type { MergedPart } from '@/workout/edits/mergeParts';
import type { ActivityType } from '@/workout/model/activity';
import SaveAsSelector from '../repair/SaveAsSelector';
import StatChanges from '../repair/StatChanges';
import ToolLayout, { type RepairToolProps } from '../repair/ToolLayout';
import ClockCard from './ClockCard';
import CombineMap from './CombineMap';
import SourceTable from './SourceTable';
import { useCombineAnalysis, useCombinePreview } from './useCombinePreview';

export const COMBINE_TITLES = { title: 'Combine', subtitle: 'The best of both' };

interface CombineReviewProps extends RepairToolProps {
  /** Must be stable. */
  other: OtherRecording;
  /** The app that `other` comes from, or a word for its file. */
  sourceName: string;
  /** Names `other`, above the choices. */
  children: React.ReactNode;
}

/** The choice of a source for each part, the clocks, and the result. */
const CombineReview: React.FC<CombineReviewProps> = ({
  content,
  originals,
  other,
  sourceName,
  children,
  ...layoutProps
}) => {
  const { haptics } = useServices();
  const recording = 'record' in other ? other.record.content : other.track;
  const otherType = recording.activityType ?? content.activityType;
  const kinds = [
    getWorkoutKind(content),
    getWorkoutKind({ ...recording, activityType: otherType }),
  ] as const;
  const [chosenType, setChosenType] = useState<ActivityType | null>(null);
  const activityType = selectSavedActivity(kinds, chosenType);
  const [chosenSources, setChosenSources] = useState<CombineSources>({});
  const [chosenOffsetMs, setChosenOffsetMs] = useState<number | null>(null);
  const [isOffsetValid, setIsOffsetValid] = useState(true);

  const analysis = useCombineAnalysis(content, other, activityType);
  const offsetMs = chosenOffsetMs ?? analysis?.match?.offsetMs ?? 0;
  const sources = useMemo(
    () => ({ ...analysis?.suggestedSources, ...chosenSources }),
    [analysis, chosenSources],
  );
  const preview = useCombinePreview(analysis, offsetMs, sources);
  const combineError = getCombineError(content, recording, offsetMs);
  const canApply = analysis?.activityType === activityType && isOffsetValid && !combineError;
  const names = getRecordingNames(
    [content.device?.model, originals.at(0)?.summary.sourceName],
    [recording.device?.model, sourceName],
  );

  const handleSelectSource = (part: MergedPart, side: CombineSide): void => {
    haptics.playSelection();
    setChosenSources({ ...chosenSources, [part]: side });
  };
  const handleChangeOffset = (typedOffsetMs: number | null): void => {
    setIsOffsetValid(typedOffsetMs !== null);
    setChosenOffsetMs(typedOffsetMs ?? offsetMs);
  };

  return (
    <ToolLayout
      {...layoutProps}
      {...COMBINE_TITLES}
      command={canApply ? { type: 'combine', ...other, activityType, offsetMs, sources } : null}
      map={
        content.route.length + recording.route.length > 0 && (
          <CombineMap
            content={preview?.content ?? content}
            unusedRecording={preview?.unusedRecording ?? recording}
          />
        )
      }
    >
      {children}
      {preview?.warnings.map((warning) => (
        <Notice key={warning} message={warning} />
      ))}
      <SaveAsSelector kinds={kinds} selectedType={activityType} onSelect={setChosenType} />
      {analysis ? (
        <>
          <SourceTable
            names={names}
            rows={analysis.rows}
            sources={sources}
            onSelect={handleSelectSource}
          />
          {analysis.unusableKinds.length > 0 && (
            <Notice tone="info" message={describeUnusableKinds(analysis.unusableKinds)} />
          )}
          {analysis.overlaidSide ? (
            <Notice tone="info" message={describeOverlay(names[analysis.overlaidSide])} />
          ) : (
            <ClockCard
              match={analysis.match}
              otherName={names.other}
              offsetMs={offsetMs}
              onChange={handleChangeOffset}
            />
          )}
        </>
      ) : (
        <Skeleton height={360} radius={CORNER_RADII.card} />
      )}
      {combineError ? (
        <Notice tone="error" message={COMBINE_ERROR_TEXTS[combineError]} />
      ) : (
        <StatChanges before={analysis?.before} after={preview?.after} />
      )}
    </ToolLayout>
  );
};

export default CombineReview;
