import { filterInBatches } from '@/utils/batches';
import { runTask } from '@/utils/task';
import { getDisplayName } from './archiveEntry';
import type { UnsupportedFormat } from './archiveError';
import type { ArchiveKind } from './archiveKind';

/** Each format with the extension of its workouts' files, and a part of their lower-case path. */
const SIGNATURES: readonly (readonly [UnsupportedFormat, string, string])[] = [
  ['polar', '.json', 'training-session'],
  ['fitbit', '.json', '/exercise-'],
  ['samsung', '.csv', 'com.samsung.shealth.exercise'],
  ['huawei', '.json', 'motion path detail data'],
  ['kml', '.kml', ''],
  ['kml', '.kmz', ''],
];

function findFormat(path: string): UnsupportedFormat | undefined {
  const lowerPath = path.toLowerCase();
  return SIGNATURES.find(
    (signature) => lowerPath.endsWith(signature[1]) && lowerPath.includes(signature[2]),
  )?.[0];
}

/** Gives one failure for all the files of a format that the app knows and does not read. */
export const UNSUPPORTED_KIND: ArchiveKind = {
  name: 'files',
  async findExport(allEntries, { yieldControl }) {
    let problem: UnsupportedFormat | undefined;
    const hasFirstFormat = ({ path }: { path: string }): boolean => {
      const format = findFormat(path);
      problem ??= format;
      return format !== undefined && format === problem;
    };
    const entries = await runTask(filterInBatches(allEntries, hasFirstFormat), yieldControl);
    if (!problem) return null;
    const failure = { fileName: getDisplayName(entries[0].path), workout: null, problem };
    return { entries, scan: () => [failure] };
  },
};
