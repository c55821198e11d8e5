import { gzipSync, strToU8, zipSync, type Zippable } from 'fflate';
import { selectEvenly } from '@/utils/math';
import type { ActivityType } from '@/workout/model/activity';
import type { WorkoutSeed } from '../fakes/InMemoryHealthStore';
import { createCleanSeed } from './problemWorkouts';
import { createRandomSource } from './random';
import { formatGpx } from './sampleGpx';
import { createSampleHistory, createSampleYear } from './sampleHistory';

const HISTORY_LENGTH = 1100;
/** Keeps the archive small enough to generate on each pick. */
const WORKOUT_STRIDE = 5;
const POINT_COUNT = 150;
const HEADER = 'id,date,name,type,description,elapsed_time,distance,commute,gear,filename';

const STRAVA_TYPES: Partial<Record<ActivityType, string>> = {
  running: 'Run',
  treadmillRunning: 'Virtual Run',
  cycling: 'Ride',
  indoorCycling: 'Virtual Ride',
  walking: 'Walk',
  hiking: 'Hike',
  poolSwimming: 'Swim',
  strengthTraining: 'Weight Training',
  yoga: 'Yoga',
};

/** Some of the sample year, all of its gap, the whole of its half marathon, and two years before it. */
export function listArchivedSeeds(nowMs: number): WorkoutSeed[] {
  const storedStartsMs = createSampleYear(nowMs).map(({ attributes }) => attributes.startMs);
  const isInGap = ({ attributes: { startMs } }: WorkoutSeed): boolean =>
    startMs > Math.min(...storedStartsMs) && !storedStartsMs.includes(startMs);
  const history = createSampleHistory(nowMs, HISTORY_LENGTH).filter(
    (seed, index) =>
      isInGap(seed) || createRandomSource(index + HISTORY_LENGTH)(0, WORKOUT_STRIDE) < 1,
  );
  return [createCleanSeed('deadBattery', nowMs), ...history];
}

/** Returns a Strava export. Its oldest workouts have damaged files, or a type that the app lacks. */
export function createStravaExport(nowMs: number): Uint8Array {
  const files: Zippable = { 'photos/1.jpg': new Uint8Array(20_000) };
  const rows = listArchivedSeeds(nowMs)
    .reverse()
    .map(({ attributes, createRecording }, index) => {
      const { activityType, startMs, endMs, title, totals } = attributes;
      const { route, series } = createRecording();
      const filePath = route.length > 0 ? `activities/${index}.gpx.gz` : '';
      const isFaulty = index < 6;
      if (filePath) {
        const gpx = formatGpx(activityType, { route: selectEvenly(route, POINT_COUNT), series });
        files[filePath] = gzipSync(strToU8(isFaulty ? gpx.slice(0, gpx.length / 2) : gpx));
      }
      const date = new Date(startMs).toISOString().slice(0, 19).replace('T', ' ');
      const type = isFaulty && !filePath ? 'Padel' : (STRAVA_TYPES[activityType] ?? 'Workout');
      const name = `"${title ?? `${new Date(startMs).getHours() < 12 ? 'Morning' : 'Evening'} ${type}`}"`;
      const elapsedSec = Math.round((endMs - startMs) / 1000);
      return [
        index + 1,
        date,
        name,
        type,
        '',
        elapsedSec,
        totals.distance?.toFixed(1),
        false,
        '',
        filePath,
      ].join();
    });
  files['activities.csv'] = strToU8([HEADER, ...rows, Array(10).fill('#error#').join()].join('\n'));
  return zipSync(files, { level: 1 });
}
