import { containsRange } from '@/utils/timeRanges';
import { isLapOrRest, isPoolLength } from '@/workout/model/laps';
import { buildFit, buildFitMessage, buildFitSession, getFitTime } from '@test/builders/fitFiles';
import {
  buildFilePoints,
  buildStretch,
  buildTcx,
  importTrack,
  listSampleValues,
} from '@test/builders/trackFiles';
import { buildRange } from '@test/builders/workouts';
import type { ImportedTrack } from '../track';

/** Returns what a store without lap distances gives for each lap. */
function sumSamplesByLap({ laps, series }: ImportedTrack): number[] {
  return laps.filter(isLapOrRest).map((lap) => {
    const samples = series.distance?.samples.filter((sample) => containsRange(lap, sample)) ?? [];
    return Math.round(samples.reduce((sum, { value }) => sum + value, 0));
  });
}

/** Returns two laps of 100 s, each with a route of 300 m. */
function buildTwoLaps(first: object, second: object): string {
  return buildTcx([
    { tracks: [buildStretch(0, 0)], timerSec: 100, ...first },
    { tracks: [buildStretch(100, 300)], startSec: 100, timerSec: 100, ...second },
  ]);
}

describe('lap distances', () => {
  it('scale the samples of each lap', async () => {
    const track = await importTrack(buildTwoLaps({ distanceM: 330 }, { distanceM: 290 }));

    expect(sumSamplesByLap(track)).toEqual([330, 290]);
  });

  it('give samples to laps without points', async () => {
    const laps = [0, 300].map((startSec) => ({
      tracks: [],
      startSec,
      timerSec: 300,
      distanceM: 1000 + startSec,
    }));

    expect(sumSamplesByLap(await importTrack(buildTcx(laps)))).toEqual([1000, 1300]);
  });

  it('move a distance that the watch counts late out of the rest', async () => {
    const points = [0, 25, 50, 50].map((distanceM, index) => ({
      offsetSec: index * 35,
      distanceM,
    }));
    const laps = [
      { tracks: [points], timerSec: 60, distanceM: 50 },
      { tracks: [], startSec: 60, timerSec: 45, distanceM: 0 },
    ];

    expect(sumSamplesByLap(await importTrack(buildTcx(laps)))).toEqual([50, 0]);
  });

  it('come from the route when the first lap states the whole distance', async () => {
    const track = await importTrack(buildTwoLaps({ distanceM: 600 }, { distanceM: 0 }));

    expect(track.laps).toMatchObject(
      Array(2).fill({ kind: 'lap', distanceM: expect.closeTo(300) }),
    );
  });

  it('come from the route when they do not add up to the total', async () => {
    const laps = [0, 25].map((startSec) =>
      buildFitMessage('lap', { startTime: getFitTime(startSec), distanceM: 5000 }),
    );
    const points = buildFilePoints(11, (index) => ({ offsetSec: index * 10, northM: index * 30 }));

    const track = await importTrack(
      buildFit(points, [...laps, buildFitSession({ distanceM: 300 })]),
    );

    expect(track.laps.map(({ distanceM }) => distanceM)).toEqual([
      expect.closeTo(75, 1),
      expect.closeTo(225, 1),
    ]);
  });

  it('are unknown when the device measures none', async () => {
    const laps = [0, 60].map((startSec) => ({ tracks: [], startSec, timerSec: 60, distanceM: 0 }));

    expect((await importTrack(buildTcx(laps))).laps).toMatchObject(
      Array(2).fill({ kind: 'lap', distanceM: null }),
    );
  });

  it('make a recovery jog that is marked as resting a lap', async () => {
    const jog = { distanceM: 300, xml: '<Intensity>Resting</Intensity>' };

    expect((await importTrack(buildTwoLaps({ distanceM: 300 }, jog))).laps[1].kind).toBe('lap');
  });
});

describe('lap energy', () => {
  it.each([
    [
      [40, 3],
      [40, 3],
    ],
    [
      [43, 0],
      [null, null],
    ],
  ])('reads %j kcal as %j', async ([firstKcal, secondKcal], expectedKcal) => {
    const track = await importTrack(
      buildTwoLaps({ energyKcal: firstKcal }, { energyKcal: secondKcal }),
    );

    expect(track.laps.map(({ energyKcal }) => energyKcal)).toEqual(expectedKcal);
  });
});

describe('a pool swim', () => {
  const buildLength = (startSec: number, elapsedSec: number, fields: object) =>
    buildFitMessage('length', {
      startTime: getFitTime(startSec),
      elapsedSec,
      lengthType: 1,
      ...fields,
    });
  const buildLap = (startSec: number, distanceM: number) =>
    buildFitMessage('lap', { startTime: getFitTime(startSec), distanceM });
  const SWIM = buildFit(
    [],
    [
      buildLength(0, 26.6, { stroke: 0, strokeCount: 10 }),
      buildLength(27, 28.4, { stroke: 2, strokeCount: 12 }),
      buildLap(0, 50),
      buildLength(55, 20, { lengthType: 0 }),
      buildLap(55, 0),
      buildLength(75, 30, { stroke: 4, strokeCount: 0 }),
      buildLap(75, 25),
      buildFitSession({ sport: 'swimming', elapsedSec: 105, distanceM: 75, poolLengthM: 25 }),
    ],
  );

  it('has its pool length', async () => {
    expect((await importTrack(SWIM)).poolLengthM).toBe(25);
  });

  it('has each length that was swum, with its stroke', async () => {
    expect((await importTrack(SWIM)).laps.filter(isPoolLength)).toMatchObject([
      { ...buildRange(0, 27), distanceM: 25, stroke: 'freestyle' },
      { ...buildRange(27, 55), distanceM: 25, stroke: 'breaststroke' },
      { ...buildRange(75, 105), distanceM: 25, stroke: 'drill' },
    ]);
  });

  it('has a rest for a lap of 0 m', async () => {
    expect((await importTrack(SWIM)).laps.filter(isLapOrRest)).toMatchObject([
      { kind: 'lap', distanceM: 50 },
      { kind: 'rest', distanceM: 0 },
      { kind: 'lap', distanceM: 25 },
    ]);
  });

  it('has distance samples that give its laps', async () => {
    expect(sumSamplesByLap(await importTrack(SWIM))).toEqual([50, 0, 25]);
  });

  it('has the strokes of each length', async () => {
    expect(listSampleValues(await importTrack(SWIM), 'swimStrokes')).toEqual([10, 12]);
  });
});
