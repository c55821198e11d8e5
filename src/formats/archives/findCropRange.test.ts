import { completeTask } from '@/utils/task';
import { computeWorkoutStats } from '@/workout/series/seriesStats';
import { buildRunPoints, buildStravaCsv, scanZip, type StravaCells } from '@test/builders/archives';
import { buildFit, buildFitSession, buildTimerEvent } from '@test/builders/fitFiles';
import { buildFilePoints, buildGpx } from '@test/builders/trackFiles';
import { buildRange } from '@test/builders/workouts';
import { createSourceReader, WORKOUT_SOURCE_SCHEMA } from './workoutSource';

const FILE = 'activities/9.gpx';

/** Ten minutes at 3 m/s and 150 bpm, then `tailSec` at `tailSpeed` and 80 bpm. */
function buildPoints(tailSec: number, tailSpeed: number) {
  const tail = buildFilePoints(tailSec / 10, (index) => ({
    offsetSec: 610 + index * 10,
    northM: 1800 + (index + 1) * 10 * tailSpeed,
    heartRate: 80,
  }));
  return [...buildRunPoints(0, { heartRate: 150 }), ...tail];
}

const RUN = buildGpx(buildPoints(0, 0));
const RUN_AND_DRIVE = buildGpx(buildPoints(300, 10));

function scanRows(content: string | Uint8Array, ...rows: StravaCells[]) {
  const csv = buildStravaCsv(rows.map((cells) => ({ ...cells, file: FILE })));
  return scanZip({ 'activities.csv': csv, [FILE]: content });
}

describe('a file that was cropped in the service', () => {
  it.each([
    ['a drive at its end', RUN_AND_DRIVE, {}, [0, 600], 1800],
    ['a drive of a few seconds', buildGpx(buildPoints(10, 10)), {}, [0, 600], 1800],
    ['a rest at its end', buildGpx(buildPoints(300, 0)), {}, [0, 600], 1800],
    ['its start', RUN, { date: '2026-05-09 05:31:40', elapsed: '500' }, [100, 600], 1500],
    ['both ends', RUN_AND_DRIVE, { date: '2026-05-09 05:35:00', elapsed: '300' }, [300, 600], 900],
    [
      'its end, by a date without seconds',
      buildGpx(buildRunPoints(20)),
      { date: '2026-05-09 5:30', elapsed: '300' },
      [20, 320],
      900,
    ],
    [
      'its start, by a date without seconds',
      RUN,
      { date: '2026-05-09 5:31', elapsed: '500' },
      [100, 600],
      1500,
    ],
  ])('loses %s', async (_part, content, cells, [fromSec, toSec], distanceM) => {
    const { tracks } = await scanRows(content, { meters: `${distanceM + 5}.0`, ...cells });

    expect(tracks).toMatchObject([
      { ...buildRange(fromSec, toSec), totals: { distance: expect.closeTo(distanceM, 0) } },
    ]);
  });

  it('starts at the second that gives the distance of a row without seconds', async () => {
    const row = { date: '2026-05-09 5:35', elapsed: '300', meters: '1040.0' };

    expect((await scanRows(RUN_AND_DRIVE, row)).tracks).toMatchObject([buildRange(320, 620)]);
  });

  it('has the heart rate of the part that is kept', async () => {
    const session = buildFitSession({ elapsedSec: 900, distanceM: 4800, avgHeartRate: 127 });

    const { tracks } = await scanRows(buildFit(buildPoints(300, 10), [session]), {
      meters: '1800.0',
    });

    expect(completeTask(computeWorkoutStats(tracks[0])).heartRate).toMatchObject({ avg: 150 });
  });

  it('is cropped again when it is read for saving', async () => {
    const { results, reader } = await scanRows(RUN_AND_DRIVE, { meters: '1800.0' });
    const storedSource = WORKOUT_SOURCE_SCHEMA.parse(results[0].workout?.source);

    expect(await createSourceReader(reader)(storedSource)).toMatchObject(buildRange(0, 600));
  });
});

describe('a file whose row determines no crop', () => {
  const HALF = { elapsed: '300', meters: '900.0' };
  const pausedPoints = buildRunPoints().map((point, index) => ({
    ...point,
    northM: Math.min(index, 40) * 30 + (index === 60 ? 10 : 0),
  }));
  const pausedRun = buildFit(pausedPoints, [
    buildTimerEvent('stop', 400),
    buildTimerEvent('start', 590),
    buildFitSession(),
  ]);

  it.each([
    ['only the time was corrected', RUN, [{ elapsed: '500', meters: '1800.0' }]],
    ['the start was moved', RUN, [{ date: '2026-05-09 05:33:00', meters: '1800.0' }]],
    ['the row is on another day', RUN, [{ ...HALF, date: '2026-05-08 05:30:00' }]],
    ['the row has no distance', RUN, [{ elapsed: '300' }]],
    ['the row has another distance than that part', RUN, [{ ...HALF, meters: '1000.0' }]],

    ['the elapsed time leaves out a pause', pausedRun, [{ elapsed: '410', meters: '1210.0' }]],
    ['a second row has the rest', RUN, [HALF, { ...HALF, date: '2026-05-09 05:35:00' }]],
    [
      'the file has only totals',
      buildFit([], [buildFitSession({ elapsedSec: 600, distanceM: 1800 })]),
      [HALF],
    ],
  ])('stays whole when %s', async (_reason, content, rows) => {
    expect((await scanRows(content, ...rows)).tracks).toMatchObject([buildRange(0, 600)]);
  });
});
