import { useCallback } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { readOtherContent, type OtherRecording } from '@/editor/commands/applyCombineCommand';
import { useTaskResult } from '@/hooks/useTaskResult';
import { listCombineRows, type CombineRow } from '@/presentation/repair/combineRows';
import { listCombineWarnings } from '@/presentation/repair/describeCombine';
import { computeRepairStats, type RepairStats } from '@/presentation/repair/repairStats';
import type { Task } from '@/utils/task';
import { findClockOffset, type ClockMatch } from '@/workout/detectors/findClockOffset';
import { alignRecordings, getCombineError } from '@/workout/edits/combine/alignRecordings';
import {
  orderPair,
  type CombineSide,
  type CombineSources,
  type RecordingPair,
} from '@/workout/edits/combine/combineSources';
import { combineWorkouts } from '@/workout/edits/combine/combineWorkouts';
import { findOverlaidSide } from '@/workout/edits/combine/overlayTotals';
import { suggestSources } from '@/workout/edits/combine/suggestSources';
import type { ActivityType } from '@/workout/model/activity';
import type { SampledMetricKind } from '@/workout/model/metric';
import type { WorkoutContent } from '@/workout/model/workout';

/** What is known of two recordings before the athlete chooses anything. */
interface CombineAnalysis {
  activityType: ActivityType;
  /** As they were recorded: each with its own clock and activity. */
  pair: RecordingPair;
  match: ClockMatch | null;
  /** The side that has only totals, and so no clock to line up. */
  overlaidSide: CombineSide | null;
  unusableKinds: readonly SampledMetricKind[];
  suggestedSources: CombineSources;
  rows: readonly CombineRow[];
  before: RepairStats;
}

interface CombinePreview {
  content: WorkoutContent;
  /** The recording whose route was not chosen. */
  unusedRecording: WorkoutContent;
  after: RepairStats;
  warnings: readonly string[];
}

/** Returns the latest comparison of the two recordings; null until the first is ready. */
export function useCombineAnalysis(
  base: WorkoutContent,
  other: OtherRecording,
  activityType: ActivityType,
): CombineAnalysis | null {
  const { capabilities } = useServices().healthStore;
  const format = useDisplayFormat();
  const analyzePair = useCallback(
    function* (): Task<CombineAnalysis> {
      const { content, unusableKinds } = yield* readOtherContent(
        other,
        base,
        activityType,
        capabilities,
      );
      const pair = { base, other: content };
      const match = yield* findClockOffset(pair);
      const aligned = yield* alignRecordings(
        pair,
        match?.offsetMs ?? 0,
        activityType,
        capabilities,
      );
      return {
        activityType,
        pair,
        match,
        overlaidSide: findOverlaidSide(pair),
        unusableKinds,
        suggestedSources: yield* suggestSources(aligned),
        rows: yield* listCombineRows(aligned, format),
        before: yield* computeRepairStats(base),
      };
    },
    [base, other, activityType, capabilities, format],
  );
  return useTaskResult(analyzePair);
}

/** Returns the latest combined workout; null at first, and while the two cannot be combined. */
export function useCombinePreview(
  analysis: CombineAnalysis | null,
  offsetMs: number,
  sources: CombineSources,
): CombinePreview | null {
  const { capabilities } = useServices().healthStore;
  const computePreview = useCallback(
    function* (): Task<CombinePreview | null> {
      if (!analysis) return null;
      const { pair, activityType } = analysis;
      if (getCombineError(pair.base, pair.other, offsetMs)) return null;
      const aligned = yield* alignRecordings(pair, offsetMs, activityType, capabilities);
      const content = yield* combineWorkouts(aligned, sources);
      return {
        content,
        unusedRecording: orderPair(aligned, sources, 'route').fallback,
        after: yield* computeRepairStats(content),
        warnings: listCombineWarnings(pair, aligned, capabilities),
      };
    },
    [analysis, offsetMs, sources, capabilities],
  );
  return useTaskResult(computePreview);
}
