import { applySettlement } from './jobResults';
import { runSaveJob, type SaveJobOptions } from './runSaveJob';
import type { SaveRequest, SaveResult } from './saveJob';
import type { SaveServices } from './saveServices';
import { settleJob } from './settleJob';

/** A store that refuses a route this small has a fault other than the route's size. */
const MIN_ROUTE_POINT_COUNT = 20;

/** The store does not report its limit, so the route is halved until it is accepted. */
async function retryWithFewerPoints(
  services: SaveServices,
  request: SaveRequest,
  refusedPointCount: number,
  onProgress: SaveJobOptions['onProgress'],
): Promise<SaveResult> {
  const maxRoutePointCount = Math.max(Math.floor(refusedPointCount / 2), MIN_ROUTE_POINT_COUNT);
  const result = await runSaveJob(services, request, { onProgress, maxRoutePointCount });
  if (result.state === 'pending') return result;
  if (result.state !== 'rolledBack') return { ...result, reducedPointCount: maxRoutePointCount };
  return result.errorCode === 'routeTooLarge' && maxRoutePointCount > MIN_ROUTE_POINT_COUNT
    ? retryWithFewerPoints(services, request, maxRoutePointCount, onProgress)
    : result;
}

/** Repeats only the part of `request` that `previousResult` left undone. Never rejects. */
export async function retrySaveJob(
  services: SaveServices,
  request: SaveRequest,
  previousResult: SaveResult,
  onProgress?: SaveJobOptions['onProgress'],
): Promise<SaveResult> {
  const { jobId, state: previousState } = previousResult;
  const entry = jobId && services.journal.pendingJobs.getValue(jobId);
  const result = entry
    ? applySettlement(previousResult, await settleJob(services, entry))
    : previousResult;
  const isUndone =
    result.state === 'rolledBack' && !result.isCleanupPending && !result.needsRestore;
  if (!isUndone || previousState !== 'rolledBack') return result;
  return result.errorCode === 'routeTooLarge'
    ? retryWithFewerPoints(services, request, result.routePointCount, onProgress)
    : runSaveJob(services, request, { onProgress });
}
