import { listMetricTypes } from '@/healthStore/healthKit/quantityTypes';
import {
  buildAppleXml,
  formatAppleRecord,
  formatAppleSum,
  formatAppleWorkout,
  importFiles,
} from '@test/builders/archives';
import { buildBatchDevice, launchBatchServices } from '@test/builders/batches';
import { readAllRecords } from '@test/builders/saveJobs';
import { listSampleValues } from '@test/builders/trackFiles';
import { createHealthKitHarness } from '@test/nativeFakes/healthKit/harness';
import { listRecordKinds, RECORD_TYPES } from './recordTypes';

describe('a triathlon that is imported into Apple Health', () => {
  async function importTriathlon() {
    const sums =
      formatAppleSum('DistanceSwimming', 100, 'm') +
      formatAppleSum('DistanceCycling', 2, 'km') +
      formatAppleSum('DistanceWalkingRunning', 0.6, 'km') +
      formatAppleSum('BasalEnergyBurned', 15, 'kcal');
    const xml = buildAppleXml([
      formatAppleRecord('DistanceSwimming', 0, 100, '45 m'),
      formatAppleRecord('DistanceSwimming', 100, 200, '55 m'),
      formatAppleRecord('WaterTemperature', 5, 5, '18 degC'),
      formatAppleRecord('DistanceCycling', 200, 400, '2 km'),
      formatAppleRecord('CyclingPower', 205, 205, '220 W'),
      formatAppleRecord('DistanceWalkingRunning', 400, 600, '0.6 km'),
      formatAppleRecord('SwimmingStrokeCount', 0, 100, '30 count'),
      formatAppleRecord('SwimmingStrokeCount', 100, 200, '34 count'),
      formatAppleRecord('StepCount', 400, 500, '280 count'),
      formatAppleRecord('StepCount', 500, 600, '290 count'),
      formatAppleRecord('FlightsClimbed', 450, 470, '2 count'),
      formatAppleRecord('RunningStrideLength', 405, 405, '1.1 m'),
      formatAppleRecord('RunningVerticalOscillation', 405, 405, '0.09 m'),
      formatAppleRecord('RunningGroundContactTime', 405, 405, '250 ms'),
      formatAppleRecord('BasalEnergyBurned', 0, 200, '5 kcal'),
      formatAppleRecord('BasalEnergyBurned', 200, 600, '10 kcal'),
      formatAppleRecord('WorkoutEffortScore', 0, 600, '9 appleEffortScore'),
      formatAppleWorkout({ type: 'SwimBikeRun', children: sums }),
    ]);
    const store = createHealthKitHarness().createStore();
    await importFiles(launchBatchServices(buildBatchDevice(store)), { 'export.xml': xml });
    return (await readAllRecords(store))[0].content;
  }

  it.each([
    ['swimDistance', [45, 55]],
    ['rideDistance', [2000]],
    ['footDistance', [600]],
    ['ridePower', [220]],
    ['waterTemperature', [18]],
    ['swimStrokes', [30, 34]],
    ['steps', [280, 290]],
    ['flightsClimbed', [2]],
    ['strideLength', [1.1]],
    ['verticalOscillation', [0.09]],
    ['groundContactTime', [0.25]],
    ['restingEnergy', [5, 10]],
  ])('has its %s samples', async (kind, expected) => {
    expect(listSampleValues(await importTriathlon(), kind)).toEqual(expected);
  });

  it('takes every sample type that the HealthKit adapter reads for it', () => {
    const kinds = listRecordKinds('other');
    const types = RECORD_TYPES.flatMap(({ name }, index) =>
      kinds[index] ? `HKQuantityTypeIdentifier${name} ${kinds[index]}` : [],
    );

    const expected = listMetricTypes(18, 'other').map((type) => `${type.identifier} ${type.kind}`);
    expect(types.sort()).toEqual(expected.sort());
  });

  it('has its distance and its effort', async () => {
    expect(await importTriathlon()).toMatchObject({ totals: { distance: 2700 }, effortScore: 9 });
  });
});
