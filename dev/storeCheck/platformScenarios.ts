import { secondsInDay } from 'date-fns/constants';
import { METRIC_TYPES } from '@/healthStore/healthKit/quantityTypes';
import { createLap } from '@/workout/model/laps';
import { hasWorkoutPart } from '@/workout/model/workoutParts';
import { getStoreErrorCode } from '@/workout/store/healthStoreError';
import {
  createFullWorkout,
  createRange,
  createRoute,
  createRun,
  createSeries,
} from './checkWorkouts';
import { observeRoundTrip } from './contractScenarios';
import type { StoreScenario } from './storeScenario';

export const OLD_WORKOUT_AGE_DAYS = 400;

export const HEALTH_KIT_SCENARIOS: readonly StoreScenario[] = [
  {
    assumption: 'Overlapping segments, markers and their metadata can be written',
    run: (context) => {
      const passthrough = {
        HKAverageSpeed: 9.5,
        HKElevationDescended: 310,
        HKAlpineSlopeGrade: 0.2,
      };
      const laps = [
        createLap({ ...createRange(0, 200), kind: 'segment', passthrough }),
        createLap({ ...createRange(0, 322), kind: 'segment' }),
        createLap({ ...createRange(400, 400), kind: 'marker' }),
      ];
      return observeRoundTrip(context, createRun({ activityType: 'skiing', laps }));
    },
  },
  {
    assumption: 'A lap event takes its distance as HKLapLength, also one of 0 m',
    run: (context) => {
      const laps = [
        createLap({ ...createRange(0, 200), distanceM: 812.5 }),
        createLap({ ...createRange(200, 260), kind: 'rest', distanceM: 0 }),
      ];
      return observeRoundTrip(context, createRun({ laps }));
    },
  },
  {
    assumption: 'Auto-pause events can be written, and do not shorten the duration',
    run: (context) => {
      const laps = [createLap({ ...createRange(100, 160), kind: 'autoPause' })];
      return observeRoundTrip(context, createRun({ laps }));
    },
  },
  {
    assumption: 'Each sample of one write keeps its own device and sensor location',
    run: (context) => {
      const passthrough = { manufacturer: 'Polar', model: 'H10', HKHeartRateSensorLocation: 1 };
      const heartRate = {
        ...createSeries('heartRate', [
          [0, 0, 140],
          [5, 5, 141],
        ]),
        otherOrigins: [{ isManual: false, passthrough, ranges: [createRange(5, 5)] }],
      };
      return observeRoundTrip(context, createRun({ series: { heartRate } }));
    },
  },
  {
    assumption: 'The weather, METs and salinity keys take the values that a copy gives them',
    run: (context) => {
      const passthrough = {
        HKAverageMETs: 8.5,
        HKWaterSalinity: 2,
        HKWeatherCondition: 1,
        HKWeatherHumidity: 0.7,
        HKWeatherTemperature: 21,
        HKMetadataKeyBarometricPressure: 0.98,
      };
      return observeRoundTrip(
        context,
        createRun({ activityType: 'openWaterSwimming', passthrough }),
      );
    },
  },
  {
    assumption: 'A multisport workout takes its legs as segments with HKActivityType',
    run: (context) => {
      const laps = [
        createLap({ ...createRange(0, 200), kind: 'segment', sport: 'ride' }),
        createLap({ ...createRange(260, 400), kind: 'segment', sport: 'run' }),
      ];
      const passthrough = { workoutActivityType: 82 };
      return observeRoundTrip(context, createRun({ activityType: 'other', laps, passthrough }));
    },
  },
  {
    assumption: 'A delete leaves no sample and no effort score',
    run: async ({ store, saveWorkout, getNativeSamples }) => {
      if (!getNativeSamples) throw new TypeError('A HealthKit target needs getNativeSamples');
      const { id, written } = await saveWorkout(createFullWorkout('running'));
      await store.deleteWorkout(id);
      // Samples can be matched by time only through a workout.
      const { id: workoutId } = await saveWorkout(createRun());
      const leftoverKinds: string[] = [];
      for (const type of METRIC_TYPES) {
        if (
          !hasWorkoutPart(written, type.kind) ||
          type.activityTypes?.includes('running') === false
        )
          continue;
        const { values } = await getNativeSamples({
          ...type,
          workoutId,
          relation: 'sameSourceAndTime',
        });
        if (values.length > 0) leftoverKinds.push(type.kind);
      }
      return { actual: leftoverKinds, expected: [] };
    },
  },
  { assumption: 'Fitness and the rings use samples that were added after their workout was saved' },
  { assumption: 'A condensed series of an old Apple Watch workout expands to its full curve' },
  { assumption: 'Error codes 1, 2, 5 and 6 mean unavailable, restricted, not asked and locked' },
];

export const HEALTH_CONNECT_SCENARIOS: readonly StoreScenario[] = [
  {
    assumption: 'A title, notes, sets and rests can be written, also for a related exercise type',
    run: (context) => {
      const squats = { segmentType: 51, repetitions: 8, exerciseType: 70 };
      const rest = { segmentType: 44, exerciseType: 70 };
      const laps = [
        createLap({ ...createRange(0, 40), kind: 'segment', passthrough: squats }),
        createLap({ ...createRange(40, 160), kind: 'segment', passthrough: rest }),
      ];
      const fields = {
        title: 'Store check',
        notes: 'Safe to delete',
        laps,
        pauses: [createRange(40, 160)],
      };
      return observeRoundTrip(
        context,
        createRun({ activityType: 'functionalTraining', ...fields }),
      );
    },
  },
  {
    assumption: 'An insert with one invalid record writes none',
    run: async ({ store, saveWorkout, readContent }) => {
      const { id } = await saveWorkout(createRun());
      // The samples fill two records, and only the last one is above 300 bpm.
      const rows = Array.from({ length: 301 }, (_, second) => [second, second, second + 1]);
      const errorCode = await store
        .writeSamples(id, createSeries('heartRate', rows))
        .catch(getStoreErrorCode);
      const { series } = await readContent(id);
      return { actual: { errorCode, series }, expected: { errorCode: 'failed', series: {} } };
    },
  },
  {
    assumption: 'An oversized route is refused with a known message',
    run: async ({ store, saveWorkout }) => {
      const { id } = await saveWorkout(createRun(createRange(0, 601)));
      const actual = await store.writeRoute(id, createRoute(30_000)).then(
        () => 'accepted',
        (error) =>
          getStoreErrorCode(error) === 'routeTooLarge' ? 'refused' : Promise.reject(error),
      );
      return { actual, expected: 'refused' };
    },
  },
  {
    assumption: 'A delete leaves no record',
    run: async ({ store, saveWorkout, readContent }) => {
      const { id, saveId } = await saveWorkout(createFullWorkout('running'));
      await store.deleteWorkout(id);
      // A session with the same save id finds every record that was left.
      const { series } = await readContent((await saveWorkout(createRun(), saveId)).id);
      return { actual: Object.keys(series), expected: [] };
    },
  },
  {
    assumption: 'An own workout from before the history limit reads back',
    run: (context) => {
      const startSec = -OLD_WORKOUT_AGE_DAYS * secondsInDay;
      return observeRoundTrip(context, createRun(createRange(startSec, startSec + 600)));
    },
  },
  { assumption: 'A spent quota is refused with a known message' },
  { assumption: 'The package names of the listed source apps are current' },
];
