import type { ImportedTrack } from '@/formats/track';
import { completeTask, skipYield } from '@/utils/task';
import type { WorkoutContent } from '@/workout/model/workout';
import { readWorkoutRecord } from '@/workout/store/interpretRecord';
import { normalizeForStore } from '@/workout/store/normalizeForStore';
import { InMemoryHealthStore, type WorkoutSeed } from '@dev/fakes/InMemoryHealthStore';
import { planRun, planSwim } from '@dev/sampleData/planTemplates';
import { createSourceSeed, type SourceStyle } from '@dev/sampleData/sourceStyles';
import type { WorkoutPlan } from '@dev/sampleData/workoutPlan';
import { writeWorkoutContent } from '@dev/writeWorkoutContent';
import { IOS_CAPABILITIES } from './capabilities';
import { START_MS } from './workouts';

/** Returns another app's workout in `sourceStyle`: a run at 5:00 /km, or a swim of as long. */
export function buildSourceSeed(
  sourceStyle: SourceStyle,
  distanceKm = 10,
  overrides: Partial<WorkoutPlan> = {},
) {
  const hasStop = sourceStyle === 'watch' || sourceStyle === 'movingTime';
  const plan =
    sourceStyle === 'poolLengths'
      ? planSwim(distanceKm * 2, 150)
      : {
          ...planRun(distanceKm, 300, 15),
          lapDistanceM: distanceKm * 200,
          pauseSec: hasStop ? distanceKm * 60 : 0,
        };
  return {
    ...createSourceSeed({ ...plan, sourceStyle, seed: 1, startMs: START_MS, ...overrides }),
    needsRouteConsent: false,
  };
}

/** Stores `seed`, and resolves what the app reads. */
export function readSeedRecord(seed: WorkoutSeed, capabilities = IOS_CAPABILITIES) {
  const store = new InMemoryHealthStore({ capabilities });
  return readWorkoutRecord(store, store.addSeed(seed), skipYield);
}

/** Saves `content` in an empty store, and resolves what the app reads back. */
export async function saveAndRead(content: WorkoutContent, capabilities = IOS_CAPABILITIES) {
  const store = new InMemoryHealthStore({ capabilities });
  const stored = completeTask(normalizeForStore(content, capabilities)).content;
  return readWorkoutRecord(store, await writeWorkoutContent(store, 'save-1', stored), skipYield);
}

/** Returns `content` as a file would give it. */
export function convertToTrack(
  { effortScore, passthrough, ...content }: WorkoutContent,
  overrides: Partial<ImportedTrack> = {},
): ImportedTrack {
  return {
    ...content,
    timing: 'real',
    timeZone: null,
    isCadencePerLeg: false,
    unpositionedPointCount: 0,
    droppedSampleCount: 0,
    isTruncated: false,
    isRoutePartial: false,
    ...overrides,
  };
}
