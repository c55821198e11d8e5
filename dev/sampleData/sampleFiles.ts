import { gzipSync, strToU8, zipSync } from 'fflate';
import { planRide, planRun, planWalk, type PlanStats } from './planTemplates';
import { createCleanSeed } from './problemWorkouts';
import { createRecording } from './recording';
import { createStravaExport } from './sampleArchive';
import { formatGpx } from './sampleGpx';
import { getScheduledMs } from './sampleHistory';

function createGpxText(stats: PlanStats, seed: number, startMs: number): string {
  return formatGpx(stats.activityType, createRecording({ ...stats, seed, startMs }));
}

function createMorningRun(nowMs: number): string {
  const stats = { ...planRun(10.24, 306, 18), pauseSec: 170 };
  return createGpxText(stats, 8001, getScheduledMs(nowMs, 2, 7, 12));
}

function createTwoWorkouts(nowMs: number): string {
  const walkText = createGpxText(planWalk(4.2, 690, 9), 8004, getScheduledMs(nowMs, 1, 19, 30));
  return createMorningRun(nowMs).replace('</gpx>', walkText.slice(walkText.indexOf('<trk>')));
}

/** A gzip file ends with its CRC-32 and its size, of 4 bytes each. */
function createWrongChecksumFile(nowMs: number): Uint8Array {
  const bytes = gzipSync(strToU8(createMorningRun(nowMs)));
  bytes[bytes.length - 8] ^= 1;
  return bytes;
}

/** The organizer's file of the race in which the sample watch died. It has no times. */
function createHalfMarathonCourse(nowMs: number): string {
  const { route } = createCleanSeed('deadBattery', nowMs).createRecording();
  const elements = route.map(
    ({ lat, lon, altM }) =>
      `<trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"><ele>${altM?.toFixed(1)}</ele></trkpt>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Sample planner" xmlns="http://www.topografix.com/GPX/1/1">
<trk><trkseg>
${elements.join('\n')}
</trkseg></trk></gpx>`;
}

/** The files that the dev picker offers, by name. */
export const SAMPLE_FILES: Record<string, (nowMs: number) => string | Uint8Array> = {
  'morning-run.gpx': createMorningRun,
  'long-ride.gpx': (nowMs) =>
    createGpxText(
      { ...planRide(312, 24, 12), pauseSec: 2400 },
      8002,
      getScheduledMs(nowMs, 27, 5, 0),
    ),
  'planned-walk-no-times.gpx': (nowMs) =>
    createGpxText(planWalk(6.4, 700, 14), 8003, nowMs).replace(/<(time|extensions)>.*\n/g, ''),
  'half-marathon.gpx': createHalfMarathonCourse,
  'two-workouts.gpx': createTwoWorkouts,
  'cut-short.gpx': (nowMs) => createMorningRun(nowMs).slice(0, 90_000),
  'wrong-checksum.gpx.gz': createWrongChecksumFile,
  'strava-export.zip': createStravaExport,
  'garmin-export.zip': (nowMs) =>
    zipSync({
      'DI_CONNECT/DI-Connect-Uploaded-Files/UploadedFiles_0-_Part1.zip': zipSync({
        '1.gpx': strToU8(createTwoWorkouts(nowMs)),
      }),
    }),
  'polar-export.zip': () => zipSync({ 'training-session-2025-05-04-1.json': strToU8('{}') }),
};
