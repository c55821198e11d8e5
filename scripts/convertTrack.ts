// Writes the first workout of INPUT with the app's exporter for the extension of OUTPUT.
import { writeFile } from 'node:fs/promises';
import { exportWorkout, findExportError, TRACK_FORMATS } from '@/formats/exportWorkout';
import { resolveTrack } from '@/formats/resolveTrack';
import { describeExportError } from '@/presentation/files/exportTexts';
import { completeTask, skipYield } from '@/utils/task';
import { printFileError, readTracks, resolveArgumentPath, toWorkoutContent } from './trackFiles';

const USAGE = 'Usage: npm run --silent convert:track -- INPUT OUTPUT.fit|OUTPUT.gpx|OUTPUT.tcx';

/** Resolves the exit code. */
async function convertTrack([input, output, ...extraArgs]: readonly string[]): Promise<number> {
  const format = TRACK_FORMATS.find((extension) => output?.toLowerCase().endsWith(`.${extension}`));
  if (!format || extraArgs.length > 0) {
    console.error(USAGE);
    return 2;
  }
  try {
    const [track] = await readTracks(input);
    const content = toWorkoutContent(
      completeTask(resolveTrack(track, track.activityType ?? 'other')),
    );
    const errorCode = findExportError(content, format);
    if (errorCode) {
      printFileError(output, describeExportError(errorCode));
      return 1;
    }
    await writeFile(resolveArgumentPath(output), exportWorkout(content, format, skipYield));
    return 0;
  } catch (error) {
    printFileError(input, error);
    return 1;
  }
}

void convertTrack(process.argv.slice(2)).then((exitCode) => (process.exitCode = exitCode));
