import { reviewSave } from '@/presentation/saving/reviewSave';
import { skipYield } from '@/utils/task';
import type { WorkoutContent } from '@/workout/model/workout';
import { METRIC_FORMAT } from '@test/builders/formats';
import { buildRange, buildSample, buildSeries } from '@test/builders/workouts';
import type { FakeHealthKit } from '@test/nativeFakes/healthKit/FakeHealthKit';
import { createTestStore } from '@test/nativeFakes/healthKit/testStore';
import { addWatchSample, addWatchWorkout, buildEvent } from '@test/nativeFakes/healthKit/watchData';
import {
  addWatchPoolSwim,
  addWatchRide,
  addWatchRun,
  addWatchSoccerMatch,
  addWatchTriathlon,
} from '@test/nativeFakes/healthKit/watchWorkouts';
import { buildTriathlon } from '@test/builders/triathlon';
import { saveContent } from '@test/nativeFakes/saveContent';

type WorkoutAdder = (healthKit: FakeHealthKit) => string;

/** Returns all that HealthKit holds about a workout, except its identity and its source. */
function getNativeData(healthKit: FakeHealthKit, id: string) {
  const { uuid, source, metadata, ...workout } = healthKit.getWorkout(id);
  const { HKExternalUUID, ...strings } = metadata.strings;
  const samples = {};
  for (const {
    workoutId,
    identifier,
    entries,
    wasUserEntered,
    device,
    enumMetadata,
  } of healthKit.samples) {
    if (workoutId !== id) continue;
    (samples[identifier] ??= []).push(
      ...entries.map((entry) => ({ ...entry, wasUserEntered, device, enumMetadata })),
    );
  }
  const locations = [...healthKit.routes].find((route) => route.workoutId === id)?.locations;
  return { ...workout, ...metadata, strings, samples, locations };
}

async function copyWorkout(
  addWorkout: WorkoutAdder,
  getChanges: (content: WorkoutContent) => Partial<WorkoutContent> = () => ({}),
) {
  const { healthKit, store, readRecord } = createTestStore();
  const originalId = addWorkout(healthKit);
  const { content } = await readRecord(originalId);
  const { id } = await saveContent(store, { ...content, ...getChanges(content) });
  return { original: getNativeData(healthKit, originalId), copy: getNativeData(healthKit, id) };
}

/** An `estimatedEffortScore` of 0 reads as none. */
async function reviewCopy(addWorkout: WorkoutAdder, estimatedEffortScore = 0) {
  const { healthKit, store, readRecord } = createTestStore();
  const workoutId = addWorkout(healthKit);
  const estimates = [buildSample(0, 300, estimatedEffortScore)];
  addWatchSample(healthKit, 'EstimatedWorkoutEffortScore', estimates, { workoutId });
  const original = await readRecord(workoutId);
  const changes = { outputs: [original.content], originals: [original] };
  return reviewSave(store, changes, METRIC_FORMAT, skipYield);
}

describe.each([
  ['run', addWatchRun],
  ['ride', addWatchRide],
  ['pool swim', addWatchPoolSwim],
  ['soccer match', addWatchSoccerMatch],
])('a copy of an Apple Watch %s', (_name, addWorkout) => {
  it('equals the original in HealthKit', async () => {
    const { original, copy } = await copyWorkout(addWorkout);

    expect(copy).toEqual(original);
  });

  it('has nothing to warn about', async () => {
    expect(await reviewCopy(addWorkout)).toMatchObject({ warnings: [], isCopyIncomplete: false });
  });
});

describe('a copy of another app’s workout', () => {
  it.each([
    ['PushCount', 'basketball', 6],
    ['RunningPower', 'hiking', 24],
    ['CyclingPower', 'rowing', 35],
    ['CyclingCadence', 'elliptical training', 16],
  ])('has the %s samples of %s', async (typeName, _activityName, activityType) => {
    const { copy } = await copyWorkout((healthKit) => {
      const workoutId = addWatchWorkout(healthKit, { activityType });
      addWatchSample(healthKit, typeName, [buildSample(0, 60, 90)], { workoutId });
      return workoutId;
    });

    expect(copy.samples[`HKQuantityTypeIdentifier${typeName}`]).toMatchObject([
      buildSample(0, 60, 90),
    ]);
  });
});

describe('a copy of an edited pool swim', () => {
  it('has the new style of each length on its stroke count', async () => {
    const { copy } = await copyWorkout(addWatchPoolSwim, ({ laps }) => ({
      laps: laps.map((lap) => (lap.stroke === 'freestyle' ? { ...lap, stroke: 'butterfly' } : lap)),
    }));

    const samples = copy.samples.HKQuantityTypeIdentifierSwimmingStrokeCount;
    expect(samples.map(({ enumMetadata }) => enumMetadata.HKSwimmingStrokeStyle)).toEqual([
      5, 5, 4, 4,
    ]);
  });

  it('has no style on one stroke count for lengths of several styles', async () => {
    const { copy } = await copyWorkout(addWatchPoolSwim, ({ series }) => {
      const samples = [buildSample(0, 230, 80)];
      return { series: { ...series, swimStrokes: buildSeries('swimStrokes', samples) } };
    });

    const [sample] = copy.samples.HKQuantityTypeIdentifierSwimmingStrokeCount;
    expect(sample.enumMetadata).toEqual({});
  });
});

describe('a copy of an interval workout', () => {
  it('has the climb that only its intervals state', async () => {
    const { copy } = await copyWorkout((healthKit) =>
      addWatchWorkout(healthKit, { activityClimbsM: [20, 15] }),
    );

    expect(copy.quantities.HKElevationAscended).toEqual({ unit: 'm', value: 35 });
  });
});

describe('a copy of an estimated effort', () => {
  it('is named as a rating', async () => {
    const { warnings } = await reviewCopy(addWatchRun, 6);

    expect(warnings).toEqual(['The estimated effort is saved as your own rating.']);
  });
});

describe('a copy of an Apple Watch triathlon', () => {
  it('has the samples of each leg', async () => {
    const { original, copy } = await copyWorkout(addWatchTriathlon);

    expect(copy.samples).toEqual(original.samples);
  });

  it('has a segment for each leg', async () => {
    const { copy } = await copyWorkout(addWatchTriathlon);

    expect(copy.events).toMatchObject(
      [0, 1000, 2000].map((sec) => ({ type: 7, ...buildRange(sec, sec + 1000) })),
    );
  });

  it.each([
    ['legs and transitions', [46, 83, 13, 83, 37], [46, 83, 13, 83, 37]],
    ['intervals of one sport', [37, 37], [undefined, undefined]],
  ])('gives %s the activity type that they need', async (_name, segmentActivityTypes, expected) => {
    const { copy } = await copyWorkout((healthKit) =>
      addWatchWorkout(healthKit, { activityType: 82, segmentActivityTypes }),
    );

    expect(copy.events.map(({ metadata }) => metadata.numbers.HKActivityType)).toEqual(expected);
  });
});

describe('a triathlon that is imported', () => {
  it('is saved with the multisport type', async () => {
    const { healthKit, store } = createTestStore();

    const { id } = await saveContent(store, buildTriathlon());

    expect(healthKit.getWorkout(id).activityType).toBe(82);
  });
});

describe('the summaries of an edited copy', () => {
  const addSkiDay: WorkoutAdder = (healthKit) =>
    addWatchWorkout(healthKit, {
      activityType: 61,
      distanceM: 15_000,
      quantities: {
        HKAverageSpeed: { unit: 'm/s', value: 5 },
        HKMaximumSpeed: { unit: 'm/s', value: 18 },
      },
    });

  it('stay when the workout only moves', async () => {
    const { original, copy } = await copyWorkout(addSkiDay, () => buildRange(-7200, -4200));

    expect(copy.quantities).toEqual(original.quantities);
  });

  it('have the new average speed and no maximum after a change of duration', async () => {
    const { copy } = await copyWorkout(addSkiDay, () => buildRange(0, 1500));

    expect(copy.quantities).toEqual({ HKAverageSpeed: { unit: 'm/s', value: 10 } });
  });

  it('have no maximum speed beside speed samples', async () => {
    const series = { speed: buildSeries('speed', [buildSample(0, 0, 6)]) };

    const { copy } = await copyWorkout(addSkiDay, () => ({
      activityType: 'crossCountrySkiing',
      series,
    }));

    expect(copy.quantities).toEqual({ HKAverageSpeed: { unit: 'm/s', value: 5 } });
  });

  it('have METs that follow the energy', async () => {
    const { copy } = await copyWorkout(addWatchRun, ({ totals }) => ({
      totals: { ...totals, energy: 240 },
    }));

    expect(copy.quantities.HKAverageMETs.value).toBe(6);
  });

  it('have a descent that follows the climb', async () => {
    const { copy } = await copyWorkout(addWatchRun, ({ totals }) => ({
      totals: { ...totals, elevation: 300 },
    }));

    expect(copy.quantities.HKElevationDescended.value).toBe(280);
  });

  it.each(['swimStrokes', 'distance'])(
    'have no SWOLF scores after a change of %s',
    async (kind) => {
      const { copy } = await copyWorkout(addWatchPoolSwim, ({ totals }) => ({
        totals: { ...totals, [kind]: 60 },
      }));

      expect(copy.events[0].metadata.numbers).toEqual({ HKSwimmingStrokeStyle: 2 });
    },
  );

  it('have no climb or slope of a segment after a change of the workout’s climb', async () => {
    const quantities = { HKElevationAscended: { unit: 'm', value: 900 } };
    const segmentQuantities = { ...quantities, HKAlpineSlopeGrade: { unit: '%', value: 0.3 } };
    const events = [buildEvent('segment', 0, 600, { quantities: segmentQuantities })];

    const { copy } = await copyWorkout(
      (healthKit) => addWatchWorkout(healthKit, { quantities, events }),
      () => ({ totals: { elevation: 90 } }),
    );

    expect(copy.events[0].metadata.quantities).toEqual({});
  });
});
