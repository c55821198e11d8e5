import { FakeRecordDatabase } from './FakeRecordDatabase';
import {
  buildDistanceRecord,
  buildIsoRange,
  buildIsoTime,
  buildSessionRecord,
} from './foreignRecords';

function buildRouteSession(timesSec: number[]): object {
  const route = timesSec.map((timeSec) => ({
    time: buildIsoTime(timeSec),
    latitude: 47,
    longitude: 8,
  }));
  return buildSessionRecord({ exerciseRoute: { route } });
}

function buildHeartRateRecord(timeSec: number, beatsPerMinute: number): object {
  const samples = [{ time: buildIsoTime(timeSec), beatsPerMinute }];
  return { recordType: 'HeartRate', ...buildIsoRange(0, 60), samples };
}

describe('FakeRecordDatabase', () => {
  it.each([
    ['a record without a duration', buildDistanceRecord(5, 5, 1), 'must be before endTime'],
    ['a record in the future', buildDistanceRecord(4e9, 5e9, 1), 'in the future'],
    ['a distance above 1,000 km', buildDistanceRecord(0, 5, 1_000_001), 'must be in 0..1000000'],
    ['a heart rate that truncates to 0', buildHeartRateRecord(0, 0.9), 'must be in 1..300'],
    ['a sample at the end of its record', buildHeartRateRecord(60, 140), 'Sample time'],
    ['route points with equal times', buildRouteSession([1, 1]), 'must be distinct'],
    ['a route point at the end time', buildRouteSession([3000]), 'out of parent time range'],
    [
      'a route above 1 MB',
      buildRouteSession(Array.from({ length: 21_000 }, (_, index) => index / 8)),
      'single record size limit',
    ],
    [
      'overlapping laps',
      buildSessionRecord({ laps: [buildIsoRange(0, 61), buildIsoRange(60, 120)] }),
      'laps can not overlap',
    ],
    [
      'a null number in metadata',
      buildSessionRecord({ metadata: { recordingMethod: null } }),
      'recordingMethod is not a number',
    ],
  ])('rejects %s', (_description, record, message) => {
    expect(() => new FakeRecordDatabase(34).insertRecords('app', [record])).toThrow(message);
  });

  it('stores an energy with an unknown unit name as small calories', () => {
    const database = new FakeRecordDatabase(34);
    const energy = { value: 500, unit: 'kcal' };

    database.insertRecords('app', [
      { recordType: 'ActiveCaloriesBurned', ...buildIsoRange(0, 60), energy },
    ]);

    expect(database.getRecords()[0].fields.energy).toMatchObject({ inKilocalories: 0.5 });
  });

  it('keeps the samples of a deleted session', () => {
    const database = new FakeRecordDatabase(34);
    const sessionIds = database.insertRecords('app', [buildSessionRecord()]);
    database.insertRecords('app', [buildDistanceRecord(0, 3000, 10_000)]);

    database.deleteRecords('app', 'ExerciseSession', sessionIds);

    expect(database.getRecords()).toMatchObject([{ recordType: 'Distance' }]);
  });

  it('refuses to delete the record of another app', () => {
    const database = new FakeRecordDatabase(34);
    const ids = database.insertRecords('other', [buildSessionRecord()]);

    expect(() => database.deleteRecords('app', 'ExerciseSession', ids)).toThrow('not the owner');
  });
});
