import { interpolateValue } from '@/utils/math';
import { SERIES_METRIC_KINDS } from '@/workout/model/metrics';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { isKindTransferable } from '@/workout/store/metricAvailability';
import type { DraftWorkout, EditContext, OptionalStats } from './draft';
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
async function replaceContent(
  draft: DraftWorkout,
  newContent: WorkoutContent,
  context: EditContext,
): Promise<DraftWorkout> {
  const { content, manualStats } = await extractManualStats(newContent, context);
  const { activityType, startMs } = draft.content;
  const ownFraction = getActiveMs(draft.content) / getActiveMs(content);
  for (const kind of SERIES_METRIC_KINDS) {
    const own = draft.manualStats[kind];
    if (own && isKindTransferable(kind, activityType, content.activityType, context.capabilities)) {
      manualStats[kind] = manualStats[kind] ? mergeStats(own, manualStats[kind], ownFraction) : own;
    }
  }
  const defaultEndMs = content.startMs === startMs ? draft.defaultEndMs : null;
  return updateDerivedValues(draft, { ...draft, content, manualStats, defaultEndMs }, context);
}

export async function applyRouteChange(
  draft: DraftWorkout,
  { content, routeOrigin, isRouteUntimed }: RouteChange,
  context: EditContext,
): Promise<DraftWorkout> {
  const isSameRoute = routeOrigin === undefined;
  return {
    ...(await replaceContent(draft, content, context)),
    routeOrigin: routeOrigin ?? draft.routeOrigin,
    isRouteUntimed: isRouteUntimed ?? (isSameRoute && draft.isRouteUntimed),
  };
}

export async function applyRepairResult(
  draft: DraftWorkout,
  result: RepairResult,
  context: EditContext,
): Promise<DraftWorkout> {
  const repaired = await replaceContent(draft, result.content, context);
  if (result.tool === 'join') {
    return { ...repaired, originals: [...draft.originals, result.joinedRecord] };
  }
  if (result.tool === 'split') {
    const secondDraft = await replaceContent(draft, result.secondPart, context);
    return { ...repaired, secondPart: await addManualSeries(secondDraft, context) };
  }
  return repaired;
}
