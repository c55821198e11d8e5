// Prints one JSON line for each track file or ZIP: what the app's import reads from it.
import { ArchiveLimitError } from '@/formats/archives/archiveError';
import type { ImportedTrack } from '@/formats/track';
import { TrackFileError } from '@/formats/trackFileError';
import { completeTask } from '@/utils/task';
import { applySuggestedRepairs } from '@/workout/edits/applySuggestedRepairs';
import { EMPTY_CONTENT } from '@/workout/model/emptyContent';
import { isLapOrRest, isPoolLength } from '@/workout/model/laps';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { computeWorkoutStats } from '@/workout/series/seriesStats';
import { inspectArchive, isZipFile } from './inspectArchive';
import { printFileError, readTracks, resolveArgumentPath, toWorkoutContent } from './trackFiles';

const USAGE = 'Usage: npm run --silent inspect:track -- [--recover] [--repair] FILE...';
const FLAGS = ['--recover', '--repair'];

type InspectedTrack = Pick<ImportedTrack, (keyof WorkoutContent & keyof ImportedTrack) | 'timing'>;

function roundToTenth(value: number | null = null): number | null {
  return value === null ? null : Math.round(value * 10) / 10;
}

function summarizeTrack(track: InspectedTrack): object {
  const content = { ...EMPTY_CONTENT, ...track, activityType: track.activityType ?? 'other' };
  const recordedStats = completeTask(computeWorkoutStats(content));
  const { heartRate, cadence, power } = { ...track.summaryStats, ...recordedStats };
  return {
    title: track.title,
    activityType: track.activityType,
    start: track.timing === 'real' ? new Date(track.startMs).toISOString() : null,
    timeZone: track.timeZone,
    durationSec: track.timing === 'absent' ? null : getActiveMs(track) / 1000,
    routePointCount: track.route.length,
    pauseCount: track.pauses.length,
    lapCount: track.laps.filter(isLapOrRest).length,
    lengthCount: track.laps.filter(isPoolLength).length,
    distanceM: roundToTenth(track.totals.distance),
    elevationGainM: roundToTenth(track.totals.elevation),
    energyKcal: roundToTenth(track.totals.energy),
    heartRateAvg: roundToTenth(heartRate?.avg),
    heartRateMax: roundToTenth(heartRate?.max),
    cadenceAvg: roundToTenth(cadence?.avg),
    powerAvg: roundToTenth(power?.avg),
    powerMax: roundToTenth(power?.max),
  };
}

/** A track without times has no speeds, so nothing in it can be too fast or idle. */
function repairTrack(track: ImportedTrack): ImportedTrack {
  if (track.timing === 'absent') return track;
  const repaired = completeTask(applySuggestedRepairs(toWorkoutContent(track)));
  return { ...track, ...repaired, activityType: track.activityType };
}

async function inspectZip(file: string): Promise<object> {
  const tracks: object[] = [];
  const failureLines = await inspectArchive(resolveArgumentPath(file), (content) =>
    tracks.push(summarizeTrack({ ...content, timing: 'real' })),
  );
  for (const line of failureLines) printFileError(file, line);
  const error = tracks.length > 0 ? null : 'noUsableTrack';
  return { file, error, failedCount: failureLines.length, tracks };
}

async function inspectFile(file: string, flags: readonly string[]): Promise<object> {
  const recoverTracks = (error: unknown): ImportedTrack[] => {
    const tracks = error instanceof TrackFileError ? error.recoverableTracks : [];
    if (tracks.length === 0 || !flags.includes('--recover')) throw error;
    return tracks;
  };
  try {
    if (await isZipFile(resolveArgumentPath(file))) return await inspectZip(file);
    const tracks = await readTracks(file).catch(recoverTracks);
    const shownTracks = flags.includes('--repair') ? tracks.map(repairTrack) : tracks;
    return { file, error: null, tracks: shownTracks.map(summarizeTrack) };
  } catch (error) {
    printFileError(file, error);
    if (error instanceof TrackFileError) return { file, error: error.code, tracks: [] };
    if (error instanceof ArchiveLimitError) return { file, error: 'fileTooLarge', tracks: [] };
    process.exitCode = 1;
    return { file, error: 'unexpected', tracks: [] };
  }
}

async function inspectFiles(args: readonly string[]): Promise<void> {
  const flags = args.filter((arg) => arg.startsWith('--'));
  const files = args.filter((arg) => !flags.includes(arg));
  if (files.length === 0 || flags.some((flag) => !FLAGS.includes(flag))) {
    console.error(USAGE);
    process.exitCode = 2;
    return;
  }
  for (const file of files) console.log(JSON.stringify(await inspectFile(file, flags)));
}

void inspectFiles(process.argv.slice(2));
