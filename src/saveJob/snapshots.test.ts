import { createLap } from '@/workout/model/laps';
import { createFullWorkout } from '@dev/storeCheck/checkWorkouts';
import { buildSaveServices } from '@test/builders/saveJobs';
import {
  buildPoint,
  buildRange,
  buildRecord,
  buildRecordedRun,
  GARMIN_SOURCE,
} from '@test/builders/workouts';
import { readSnapshot, readSnapshotSummary, writeSnapshot } from './snapshots';

describe('snapshots', () => {
  it('return a workout exactly as it was written, across several files', async () => {
    const services = buildSaveServices();
    const content = buildRecordedRun({
      route: Array.from({ length: 4001 }, (_, index) => buildPoint(index / 2, index / 3)),
      device: { name: 'Watch', model: null, manufacturer: 'Apple' },
      title: 'Lunch "run"',
      estimatedEffortScore: 6,
      laps: [createLap({ ...buildRange(0, 40), kind: 'segment', passthrough: { repetitions: 8 } })],
      passthrough: { isIndoor: false, lapLengthM: 25 },
    });

    await writeSnapshot(services, 'job/0', buildRecord(content));

    expect(await readSnapshot(services, 'job/0')).toEqual(content);
  });

  it('return the samples of every kind, also of those that no screen shows', async () => {
    const services = buildSaveServices();
    const content = createFullWorkout('wheelchair');

    await writeSnapshot(services, 'job/0', buildRecord(content));

    expect((await readSnapshot(services, 'job/0')).series).toEqual(content.series);
  });

  it('return the summary of a workout with its source', async () => {
    const services = buildSaveServices();
    const record = buildRecord(buildRecordedRun(), GARMIN_SOURCE);

    await writeSnapshot(services, 'job/0', record);

    expect(await readSnapshotSummary(services, 'job/0')).toEqual(record.summary);
  });
});
