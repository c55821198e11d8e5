import { completeTask } from '@/utils/task';
import { EMPTY_CONTENT } from '@/workout/model/emptyContent';
import { isLapOrRest } from '@/workout/model/laps';
import { getActiveMs } from '@/workout/model/timeline';
import { getAmountAtTime } from '@/workout/series/curve';
import { createTotalCurve } from '@/workout/series/totalCurve';
import {
  buildFit,
  buildFitMessage,
  buildFitSession,
  buildTimerEvent,
  getFitTime,
} from '@test/builders/fitFiles';
import {
  buildFilePoints,
  buildGpx,
  buildStretch,
  buildTcx,
  importRejection,
  importTrack,
} from '@test/builders/trackFiles';
import { START_MS } from '@test/builders/workouts';
import type { ImportedTrack } from '../track';

/** Cuts `text` before its last `closingTag`, and recovers it. */
async function recoverTrack(text: string, closingTag = '</Track>') {
  const error = await importRejection(text.slice(0, text.lastIndexOf(closingTag)));
  return error.recoverableTracks[0];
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

describe('a truncated TCX file', () => {
  it.each([
    ['a short lost end', 115, 345],
    ['a long lost end that was faster', 200, 800],
  ])('keeps the recorded 300 m in 100 s before %s', async (_end, timerSec, distanceM) => {
    const text = buildTcx([{ tracks: [buildStretch(0, 0)], timerSec, distanceM }]);

    expect(getDistanceAt(await recoverTrack(text), 100)).toBeCloseTo(300);
  });

  it('keeps the distance of the lap in which it ends', async () => {
    const text = buildTcx([
      { tracks: [buildStretch(0, 0)], timerSec: 100, distanceM: 300 },
      {
        tracks: [buildStretch(100, 300).slice(1, 66)],
        startSec: 100,
        timerSec: 100,
        distanceM: 310,
      },
    ]);

    expect((await recoverTrack(text)).laps.map((lap) => lap.distanceM)).toEqual([300, 310]);
  });

  it.each([
    ['leaves out', 600, 1800, 600],
    ['counts', 600, 900, 300],
  ])(
    'has the active time of a timer that %s a pause',
    async (_rule, timerSec, distanceM, expectedSec) => {
      const tracks = [buildStretch(0, 0), buildStretch(400, 300)];

      const track = await recoverTrack(buildTcx([{ tracks, timerSec, distanceM }]));

      expect(getActiveMs(track) / 1000).toBe(expectedSec);
    },
  );
});

describe('a truncated GPX file', () => {
  it('has the distance of its points, since its total is for a longer time', async () => {
    const text = buildGpx(buildStretch(0, 0)).replace(
      '<trk>',
      '<trk><extensions><totalDistance>500</totalDistance></extensions>',
    );

    expect((await recoverTrack(text, '</trkseg>')).totals.distance).toBeCloseTo(300);
  });
});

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
