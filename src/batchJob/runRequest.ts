import { findDeleteError } from '@/saveJob/jobResults';
import { retrySaveJob } from '@/saveJob/retrySaveJob';
import type { SaveRequest, SaveResult, SaveSuccess } from '@/saveJob/saveJob';
import { getOutsideDataMs } from '@/workout/edits/outsideData';
import type { WorkoutRecord } from '@/workout/model/workout';
import type { StoreLoss } from '@/workout/store/storeLoss';
import type { BatchServices } from './batchServices';
import { createSaveProblem, type ItemOutcome, type ItemRemark } from './itemOutcome';

function hasUncopiedData({ uncopyableParts, content }: WorkoutRecord): boolean {
  return uncopyableParts.length > 0 || getOutsideDataMs(content) > 0;
}

function listRemarks(result: SaveSuccess, losses: readonly StoreLoss[]): ItemRemark[] {
  const { isVerified, originals, reducedPointCount, savedSummaries } = result;
  const remarks: ItemRemark[] = losses.flatMap(({ type }) => (type === 'metric' ? [] : type));
  if (reducedPointCount !== undefined) remarks.push('routePoints');
  if (!isVerified) remarks.push('unverified');
  if (savedSummaries.length > 0 && originals.some(hasUncopiedData)) remarks.push('uncopiedData');
  return remarks;
}

function createOutcome(result: SaveResult, losses: readonly StoreLoss[] = []): ItemOutcome {
  if ('errorCode' in result) return { state: 'failed', problem: createSaveProblem(result) };
  const deleteError = findDeleteError(result.keptOriginals);
  if (deleteError) return { state: 'failed', problem: createSaveProblem(deleteError) };
  const missingParts = losses.flatMap((loss) => (loss.type === 'metric' ? loss.kind : []));
  return { state: 'done', missingParts, remarks: listRemarks(result, losses) };
}

/** Runs one job, and resolves a function that returns the outcome of each of its outputs. */
export async function runRequest(
  { runner, saveServices }: BatchServices,
  request: SaveRequest,
): Promise<(outputIndex: number) => ItemOutcome> {
  let lossesByOutput: readonly (readonly StoreLoss[])[] = [];
  let result = await runner.runJob(request, { onLosses: (losses) => (lossesByOutput = losses) });
  if (
    'errorCode' in result &&
    result.errorCode === 'routeTooLarge' &&
    lossesByOutput.length === 1
  ) {
    result = await runner.runExclusively(() => retrySaveJob(saveServices, request, result));
  }
  return (outputIndex) => createOutcome(result, lossesByOutput[outputIndex]);
}
