import { getStoreErrorCode } from '@/workout/store/healthStoreError';
import { resumeRemoval } from './jobTransitions';
import { readJournal } from './journal';
import { runSaveJob, type SaveJobOptions } from './runSaveJob';
import type { KeptOriginal, SaveRequest, SaveResult, SaveServices, SaveSuccess } from './saveJob';

/** A store that refuses a route this small has a fault other than the route's size. */
const MIN_ROUTE_POINT_COUNT = 20;

export function hasFailedDelete({ keptOriginals }: SaveSuccess): boolean {
  return keptOriginals.some(({ reason }) => reason === 'deleteFailed');
}

async function retryRemoval(services: SaveServices, result: SaveSuccess): Promise<SaveSuccess> {
  try {
    const entries = await readJournal(services.storage);
    const entry = entries.find(({ jobId, step }) => jobId === result.jobId && step === 'removing');
    if (entry) await resumeRemoval(services, entry);
  } catch (error) {
    const updateErrorCode = (kept: KeptOriginal): KeptOriginal =>
      kept.reason === 'deleteFailed' ? { ...kept, errorCode: getStoreErrorCode(error) } : kept;
    return { ...result, keptOriginals: result.keptOriginals.map(updateErrorCode) };
  }
  const keptOriginals = result.keptOriginals.filter(({ reason }) => reason !== 'deleteFailed');
  return { ...result, keptOriginals, state: keptOriginals.length > 0 ? result.state : 'done' };
}

/** The store does not report its limit, so the route is halved until it is accepted. */
async function retryWithFewerPoints(
  services: SaveServices,
  request: SaveRequest,
  refusedPointCount: number,
  onProgress: SaveJobOptions['onProgress'],
): Promise<SaveResult> {
  const maxRoutePointCount = Math.max(Math.floor(refusedPointCount / 2), MIN_ROUTE_POINT_COUNT);
  const result = await runSaveJob(services, request, { onProgress, maxRoutePointCount });
  if (result.state !== 'rolledBack') return { ...result, reducedPointCount: maxRoutePointCount };
  return result.errorCode === 'routeTooLarge' && maxRoutePointCount > MIN_ROUTE_POINT_COUNT
    ? retryWithFewerPoints(services, request, maxRoutePointCount, onProgress)
    : result;
}

/** Repeats only the part of `request` that `previousResult` left undone. Never rejects. */
export function retrySaveJob(
  services: SaveServices,
  request: SaveRequest,
  previousResult: SaveResult,
  onProgress?: SaveJobOptions['onProgress'],
): Promise<SaveResult> {
  if (previousResult.state !== 'rolledBack') return retryRemoval(services, previousResult);
  if (previousResult.errorCode === 'routeTooLarge') {
    return retryWithFewerPoints(services, request, previousResult.routePointCount, onProgress);
  }
  return runSaveJob(services, request, { onProgress });
}
