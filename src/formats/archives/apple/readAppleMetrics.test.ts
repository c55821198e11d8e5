import {
  buildAppleXml,
  formatAppleRecord,
  formatAppleSum,
  formatAppleTime,
  formatAppleWorkout,
  importFiles,
  scanZip,
} from '@test/builders/archives';
import { buildBatchDevice, launchBatchServices } from '@test/builders/batches';
import { readAllRecords } from '@test/builders/saveJobs';
import { listSampleValues } from '@test/builders/trackFiles';
import { buildSample } from '@test/builders/workouts';
import { STORE_HARNESSES } from '@test/nativeFakes/storeHarnesses';

const RUN_OF_2_KM = formatAppleWorkout({
  children: formatAppleSum('DistanceWalkingRunning', 2, 'km'),
});

async function readTracks(elements: string[]) {
  return (await scanZip({ 'export.xml': buildAppleXml(elements) })).tracks;
}

function formatDistance(startSec: number, endSec: number, quantity: string) {
  return formatAppleRecord('DistanceWalkingRunning', startSec, endSec, quantity);
}

function formatSteps(startSec: number, endSec: number, count: number, sourceName?: string) {
  return formatAppleRecord('StepCount', startSec, endSec, `${count} count`, sourceName);
}

describe('a rate of an Apple Health export', () => {
  it.each([
    ['Running', 'RunningPower', '280 W', 'power', 280],
    ['Running', 'RunningSpeed', '12.6 km/hr', 'speed', 3.5],
    ['Running', 'RunningStrideLength', '1.15 m', 'strideLength', 1.15],
    ['Running', 'RunningVerticalOscillation', '8.5 cm', 'verticalOscillation', 0.085],
    ['Running', 'RunningVerticalOscillation', '3 in', 'verticalOscillation', 0.0762],
    ['Running', 'RunningGroundContactTime', '240 ms', 'groundContactTime', 0.24],
    ['Cycling', 'CyclingSpeed', '20 mi/hr', 'speed', 8.9408],
    ['Cycling', 'CyclingCadence', '88 count/min', 'cadence', 88],
    ['Cycling', 'CyclingPower', '0 W', 'power', 0],
    ['Swimming', 'WaterTemperature', '68 degF', 'waterTemperature', 20],
    ['Swimming', 'WaterTemperature', '0 degC', 'waterTemperature', 0],
    ['UnderwaterDiving', 'UnderwaterDepth', '10 ft', 'underwaterDepth', 3.048],
    ['SwimBikeRun', 'RunningPower', '280 W', 'runPower', 280],
    ['SwimBikeRun', 'CyclingSpeed', '36 km/hr', 'rideSpeed', 10],
  ])('in %s reads %s of %s', async (type, recordType, quantity, kind, expected) => {
    const [track] = await readTracks([
      formatAppleRecord(recordType, 5, 5, quantity),
      formatAppleWorkout({ type }),
    ]);

    expect(listSampleValues(track, kind)).toEqual([expect.closeTo(expected, 9)]);
  });

  it.each([
    ['another source', formatAppleRecord('RunningPower', 5, 5, '280 W', 'Pod')],
    ['another sport', formatAppleRecord('CyclingPower', 5, 5, '280 W')],
    ['a unit of another dimension', formatAppleRecord('RunningPower', 5, 5, '280 m')],
    ['no value', formatAppleRecord('RunningPower', 5, 5, ' W')],
    ['an impossible value', formatAppleRecord('RunningPower', 5, 5, '9000 W')],
  ])('ignores a record with %s', async (_fault, record) => {
    expect((await readTracks([record, formatAppleWorkout()]))[0].series).toEqual({});
  });
});

describe('the effort of an Apple Health workout', () => {
  it.each([
    ['a rating of its times', 'WorkoutEffortScore', 0, 7],
    ['a rating of a part of it', 'WorkoutEffortScore', 300, null],
    ['a rating of a longer workout', 'WorkoutEffortScore', -300, null],
    ['an estimate', 'EstimatedWorkoutEffortScore', 0, null],
  ])('with %s from another source', async (_record, type, startSec, expected) => {
    const record = formatAppleRecord(type, startSec, 600, '7 appleEffortScore', 'Fitness');

    expect((await readTracks([record, formatAppleWorkout()]))[0].effortScore).toBe(expected);
  });
});

describe('the distance samples of an Apple Health export', () => {
  it('are scaled to the stated total', async () => {
    const [track] = await readTracks([
      formatDistance(0, 300, '1 km'),
      formatDistance(300, 600, '1.5 km'),
      RUN_OF_2_KM,
    ]);

    expect([track.totals.distance, listSampleValues(track, 'distance')]).toEqual([
      2000,
      [800, 1200],
    ]);
  });

  it('keep their pace when they end early', async () => {
    const [track] = await readTracks([formatDistance(0, 150, '600 m'), RUN_OF_2_KM]);

    expect(track.series.distance?.samples).toEqual([
      buildSample(0, 150, 600),
      buildSample(150, 600, 1400),
    ]);
  });

  it('are ignored when they contradict the stated total', async () => {
    const [track] = await readTracks([formatDistance(0, 600, '40 m'), RUN_OF_2_KM]);

    expect([track.totals, track.series]).toEqual([{ distance: 2000 }, {}]);
  });

  it('give no distance to a workout that states none', async () => {
    const [track] = await readTracks([
      formatDistance(0, 600, '400 m'),
      formatAppleWorkout({ type: 'Elliptical' }),
    ]);

    expect([track.totals, track.series]).toEqual([{}, {}]);
  });

  it('stay one for each length of a swim', async () => {
    const [track] = await readTracks([
      formatAppleRecord('DistanceSwimming', 10, 25, '25 yd'),
      formatAppleRecord('DistanceSwimming', 25, 41, '25 yd'),
      formatAppleWorkout({
        type: 'Swimming',
        children: formatAppleSum('DistanceSwimming', 50, 'yd'),
      }),
    ]);

    expect(track.series.distance?.samples).toEqual([
      buildSample(10, 25, 22.86),
      buildSample(25, 41, 22.86),
    ]);
  });
});

describe('the steps of an Apple Health export', () => {
  it.each([
    ['a phone counted them too', [formatSteps(0, 300, 900), formatSteps(300, 600, 880, 'Phone')]],
    ['a record is repeated', [formatSteps(9, 9, 900), formatSteps(9, 9, 900)]],
    [
      'a record contains finer ones',
      [formatSteps(0, 600, 900), formatSteps(0, 300, 400), formatSteps(300, 600, 500)],
    ],
    ['there is a daily total', [formatSteps(-60, 86_340, 12_000), formatSteps(0, 600, 900)]],
  ])('count once when %s', async (_case, records) => {
    expect((await readTracks([...records, formatAppleWorkout()]))[0].totals.steps).toBe(900);
  });

  it('are prorated between the workouts that a record spans', async () => {
    const tracks = await readTracks([
      formatSteps(500, 900, 800),
      formatAppleWorkout(),
      formatAppleWorkout({ startSec: 700 }),
    ]);

    expect(tracks.map(({ totals }) => totals.steps)).toEqual([200, 400]);
  });

  it('do not count in a pause', async () => {
    const children = `<WorkoutEvent type="HKWorkoutEventTypePause" date="${formatAppleTime(300)}"/>`;

    const [track] = await readTracks([
      formatSteps(0, 300, 900),
      formatSteps(320, 400, 70),
      formatAppleWorkout({ children }),
    ]);

    expect(track.totals.steps).toBe(900);
  });

  it('give a steady cadence although their times are whole seconds', async () => {
    const records = Array.from({ length: 24 }, (_, index) =>
      formatSteps(Math.floor(2.5 * index), Math.floor(2.5 * (index + 1)), 7),
    );

    const [track] = await readTracks([...records, formatAppleWorkout()]);

    expect(listSampleValues(track, 'cadence')).toEqual([168, 168]);
  });
});

describe.each(STORE_HARNESSES)('%s: an imported Apple Health workout', (_name, createHarness) => {
  async function importWorkout(elements: string[]) {
    const app = launchBatchServices(buildBatchDevice(createHarness().createStore()));
    const xml = buildAppleXml(elements).replaceAll('"Watch"', '"Zoë’s Watch"');
    await importFiles(app, { 'export.xml': xml }, 'new');
    return (await readAllRecords(app.healthStore))[0].content;
  }

  function importRun() {
    return importWorkout([
      formatDistance(0, 300, '0.8 km'),
      formatDistance(300, 600, '1.2 km'),
      formatSteps(0, 300, 800),
      formatSteps(300, 600, 900),
      formatAppleRecord('RunningPower', 5, 5, '280 W'),
      formatAppleRecord('RunningSpeed', 5, 5, '3 m/s'),
      RUN_OF_2_KM,
    ]);
  }

  it.each([
    ['distance', [800, 1200]],
    ['steps', [800, 900]],
    ['cadence', [160, 180]],
    ['power', [280]],
    ['speed', [3]],
  ])('has its %s samples', async (kind, expected) => {
    expect(listSampleValues(await importRun(), kind)).toEqual(expected);
  });

  it('has the distance of each pool length', async () => {
    const laps = [0, 40].map(
      (offsetSec) =>
        `<WorkoutEvent type="HKWorkoutEventTypeLap" date="${formatAppleTime(offsetSec)}" duration="0.51" durationUnit="min"/>`,
    );
    const children = [
      '<MetadataEntry key="HKLapLength" value="25 m"/>',
      formatAppleSum('DistanceSwimming', 50, 'm'),
      ...laps,
    ].join('');

    const content = await importWorkout([
      formatAppleRecord('DistanceSwimming', 0, 31, '25 m'),
      formatAppleRecord('DistanceSwimming', 40, 70, '25 m'),
      formatAppleWorkout({ type: 'Swimming', children }),
    ]);

    expect(listSampleValues(content, 'distance')).toEqual([25, 25]);
  });

  it('has the distance of all of a triathlon’s sports', async () => {
    const children =
      formatAppleSum('DistanceSwimming', 100, 'm') + formatAppleSum('DistanceCycling', 2, 'km');

    const content = await importWorkout([
      formatAppleRecord('DistanceCycling', 200, 400, '2 km'),
      formatAppleWorkout({ type: 'SwimBikeRun', children }),
    ]);

    expect(content.totals.distance).toBeCloseTo(2100);
  });

  it('has its wheelchair pushes', async () => {
    const content = await importWorkout([
      formatAppleRecord('PushCount', 0, 300, '210 count'),
      formatAppleRecord('PushCount', 300, 600, '190 count'),
      formatAppleWorkout({ type: 'WheelchairRunPace' }),
    ]);

    expect(listSampleValues(content, 'wheelchairPushes')).toEqual([210, 190]);
  });
});
