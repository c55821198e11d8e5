import { interpolateValue } from '@/utils/math';
import type { Task } from '@/utils/task';
import { SERIES_METRIC_KINDS } from '@/workout/model/metrics';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import { isKindTransferable } from '@/workout/store/metricAvailability';
import type { DraftWorkout, OptionalStats } from './draft';
import { addManualSeries, extractManualStats } from './manualStats';
import type { RepairResult } from './repair';
import type { RouteChange } from './routeEdit';
import { updateDerivedValues } from './updateDerivedValues';

/** Combines the typed figures of two joined workouts. `ownFraction` is a fraction of active time. */
function mergeStats(own: OptionalStats, joined: OptionalStats, ownFraction: number): OptionalStats {
  const figures = [own.avg, own.max, joined.avg, joined.max].filter((figure) => figure !== null);
  return {
    avg:
      own.avg === null || joined.avg === null
        ? (own.avg ?? joined.avg)
        : interpolateValue(joined.avg, own.avg, ownFraction),
    max: own.max === null && joined.max === null ? null : Math.max(...figures),
  };
}

/** Gives `draft` content that was built elsewhere, and keeps the typed figures that still apply. */
function* replaceContent(
  draft: DraftWorkout,
  newContent: WorkoutContent,
  capabilities: StoreCapabilities,
): Task<DraftWorkout> {
  const { content, manualStats } = yield* extractManualStats(newContent, capabilities);
  const { activityType, startMs } = draft.content;
  const ownFraction = getActiveMs(draft.content) / getActiveMs(content);
  for (const kind of SERIES_METRIC_KINDS) {
    const own = draft.manualStats[kind];
    if (own && isKindTransferable(kind, activityType, content.activityType, capabilities)) {
      manualStats[kind] = manualStats[kind] ? mergeStats(own, manualStats[kind], ownFraction) : own;
    }
  }
  const defaultEndMs = content.startMs === startMs ? draft.defaultEndMs : null;
  return yield* updateDerivedValues(
    draft,
    { ...draft, content, manualStats, defaultEndMs },
    capabilities,
  );
}

export function* applyRouteChange(
  draft: DraftWorkout,
  { content, routeOrigin, isRouteUntimed }: RouteChange,
  capabilities: StoreCapabilities,
): Task<DraftWorkout> {
  const isSameRoute = routeOrigin === undefined;
  return {
    ...(yield* replaceContent(draft, content, capabilities)),
    routeOrigin: routeOrigin ?? draft.routeOrigin,
    isRouteUntimed: isRouteUntimed ?? (isSameRoute && draft.isRouteUntimed),
  };
}

export function* applyRepairResult(
  draft: DraftWorkout,
  result: RepairResult,
  capabilities: StoreCapabilities,
): Task<DraftWorkout> {
  const repaired = yield* replaceContent(draft, result.content, capabilities);
  if (result.tool === 'join') {
    return { ...repaired, originals: [...draft.originals, result.joinedRecord] };
  }
  if (result.tool === 'split') {
    const secondDraft = yield* replaceContent(draft, result.secondPart, capabilities);
    return { ...repaired, secondPart: yield* addManualSeries(secondDraft, capabilities) };
  }
  return repaired;
}
