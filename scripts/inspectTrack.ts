// Prints one JSON line for each track file: what the app's import reads from it.
// Usage: npm run --silent inspect:track -- FILE...
import { createReadStream, statSync } from 'node:fs';
import path from 'node:path';
import { readTrackFile } from '@/formats/readTrackFile';
import type { ImportedTrack } from '@/formats/track';
import { assertTrackFileSize, TrackFileError } from '@/formats/trackFileError';
import { describeTrackFileError } from '@/presentation/files/trackFileTexts';
import { completeTask, skipYield } from '@/utils/task';
import { getActiveMs } from '@/workout/model/timeline';
import { computeWorkoutStats } from '@/workout/series/seriesStats';

function roundToTenth(value: number | undefined): number | null {
  return value === undefined ? null : Math.round(value * 10) / 10;
}

async function summarizeTrack(track: ImportedTrack): Promise<object> {
  const { heartRate, cadence, power } = completeTask(computeWorkoutStats(track));
  return {
    activityType: track.activityType,
    start: track.timing === 'real' ? new Date(track.startMs).toISOString() : null,
    durationSec: track.timing === 'absent' ? null : getActiveMs(track) / 1000,
    routePointCount: track.route.length,
    pauseCount: track.pauses.length,
    lapCount: track.laps.length,
    distanceM: roundToTenth(track.totals.distance),
    elevationGainM: roundToTenth(track.totals.elevation),
    heartRateAvg: roundToTenth(heartRate?.avg),
    heartRateMax: roundToTenth(heartRate?.max),
    cadenceAvg: roundToTenth(cadence?.avg),
    powerMax: roundToTenth(power?.max),
  };
}

async function inspectFile(file: string): Promise<object> {
  // npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', file);
  try {
    assertTrackFileSize(statSync(filePath).size);
    const tracks = await readTrackFile(createReadStream(filePath), skipYield);
    return { file, error: null, tracks: await Promise.all(tracks.map(summarizeTrack)) };
  } catch (error) {
    if (error instanceof TrackFileError) {
      console.error(`${file}: ${describeTrackFileError(error).message}`);
      return { file, error: error.code, tracks: [] };
    }
    console.error(`${file}: ${error}`);
    process.exitCode = 1;
    return { file, error: 'unexpected', tracks: [] };
  }
}

async function inspectFiles(files: readonly string[]): Promise<void> {
  if (files.length === 0) {
    console.error('Usage: npm run --silent inspect:track -- FILE...');
    process.exitCode = 2;
  }
  for (const file of files) console.log(JSON.stringify(await inspectFile(file)));
}

void inspectFiles(process.argv.slice(2));
