import { completeTask } from '@/utils/task';
import { EMPTY_CONTENT } from '@/workout/model/emptyContent';
import { isLapOrRest } from '@/workout/model/laps';
import { getActiveMs } from '@/workout/model/timeline';
import { getAmountAtTime } from '@/workout/series/curve';
import { createTotalCurve } from '@/workout/series/totalCurve';
import {
  buildFit,
  buildFitMessage,
  buildFitRecord,
  buildFitSession,
  buildTimerEvent,
  getFitTime,
} from '@test/builders/fitFiles';
import {
  buildFilePoints,
  buildStretch,
  importTrack,
  importTracks,
} from '@test/builders/trackFiles';
import { buildRange, START_MS } from '@test/builders/workouts';
import type { ImportedTrack } from '../track';

/** Cuts the file inside a further message after `messages`. */
function importTruncatedFit(...[points, messages = []]: Parameters<typeof buildFit>) {
  return importTrack(buildFit(points, [...messages, buildTimerEvent('stop', 0)]).slice(0, -4));
}

function getDistanceAt(track: ImportedTrack, offsetSec: number) {
  const content = { ...EMPTY_CONTENT, ...track, activityType: 'running' as const };
  const curve = completeTask(createTotalCurve(content, 'distance'));
  return getAmountAtTime(curve, START_MS + offsetSec * 1000);
}

function buildFitLap(startSec: number, endSec: number, values = {}) {
  const elapsedSec = endSec - startSec;
  return buildFitMessage('lap', { startTime: getFitTime(startSec), elapsedSec, ...values });
}

describe('a truncated FIT file with a session', () => {
  it('has its timer time, although a pause is among the lost messages', async () => {
    const bytes = buildFit(
      [...buildStretch(0, 0), ...buildStretch(160, 300)],
      [
        buildFitSession({ elapsedSec: 600, timerSec: 400, distanceM: 1200 }),
        buildTimerEvent('stop', 100),
        buildTimerEvent('start', 160),
        buildTimerEvent('stop', 300),
      ],
    );

    const track = await importTrack(bytes.slice(0, -4));

    expect(getActiveMs(track)).toBe(400_000);
  });

  it('has its timer time without any record', async () => {
    const session = buildFitSession({ elapsedSec: 600, timerSec: 400, distanceM: 1200 });

    expect(getActiveMs(await importTruncatedFit([], [session]))).toBe(400_000);
  });

  it('puts a lost pause into the lap whose timer lacks it', async () => {
    const track = await importTruncatedFit(buildStretch(0, 0), [
      buildFitSession({ elapsedSec: 900, timerSec: 600 }),
      buildFitLap(0, 200, { timerSec: 200 }),
      buildFitLap(200, 700, { timerSec: 200 }),
      buildFitLap(700, 900, { timerSec: 200 }),
    ]);

    expect(track.pauses).toEqual([buildRange(200, 500)]);
  });

  it.each([
    ['a short lost end', 115, 345],
    ['a long lost end that was faster', 200, 800],
  ])('keeps the recorded 300 m in 100 s before %s', async (_end, timerSec, distanceM) => {
    const track = await importTruncatedFit(buildStretch(0, 0), [
      buildFitSession({ timerSec, distanceM }),
    ]);

    expect(getDistanceAt(track, 100)).toBeCloseTo(300, 1);
  });

  it('makes a workout of the records after the last finished session', async () => {
    const swim = buildFitSession({ sport: 'swimming', elapsedSec: 100, distanceM: 310 });
    const laterRecords = buildStretch(101, 303).map(buildFitRecord);

    expect(await importTracks(buildFit(buildStretch(0, 0), [swim, ...laterRecords]))).toMatchObject(
      [
        { ...buildRange(0, 100), activityType: 'openWaterSwimming', totals: { distance: 310 } },
        { ...buildRange(100, 201), activityType: null, isTruncated: true },
      ],
    );
  });
});

describe('a FIT file without a session', () => {
  const RIDE = buildFit(buildFilePoints(251), [
    buildFitLap(0, 100, { distanceM: 300, sport: 2 }),
    buildFitLap(100, 200, { distanceM: 300, sport: 2 }),
  ]);

  it('has a lap for the time after the last finished one', async () => {
    const { laps } = await importTrack(RIDE);

    expect(laps.map((lap) => Math.round(lap.distanceM))).toEqual([300, 300, 150]);
  });

  it('takes the activity from its first lap', async () => {
    expect((await importTrack(RIDE)).activityType).toBe('cycling');
  });

  it('takes the length of the pool from its first lap', async () => {
    const points = [0, 30, 60, 90].map((offsetSec) => ({ offsetSec, heartRate: 120 }));
    const lengths = [0, 30, 60].map((startSec) =>
      buildFitMessage('length', { startTime: getFitTime(startSec), elapsedSec: 30 }),
    );

    const track = await importTrack(
      buildFit(points, [...lengths, buildFitLap(0, 60, { distanceM: 50 })]),
    );

    expect(track).toMatchObject({ poolLengthM: 25, totals: { distance: 75 } });
    expect(track.laps.filter(isLapOrRest).map((lap) => lap.distanceM)).toEqual([50, 25]);
  });
});
