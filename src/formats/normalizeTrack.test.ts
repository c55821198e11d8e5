import { buildFit, buildFitSession, buildTimerEvent } from '@test/builders/fitFiles';
import {
  buildFilePoints,
  buildGpx,
  buildSegmentedGpx,
  buildStretch,
  buildTcx,
  importTrack,
  importTracks,
} from '@test/builders/trackFiles';
import { buildRange } from '@test/builders/workouts';

describe('several workouts in one file', () => {
  it.each([
    [43_200, 1],
    [43_201, 2],
  ])('reads a gap of %d s as %d tracks', async (gapSec, trackCount) => {
    expect(
      await importTracks(buildGpx([...buildStretch(0, 0), ...buildStretch(100 + gapSec, 300)])),
    ).toHaveLength(trackCount);
  });

  it('orders segments that are listed newest first', async () => {
    const track = await importTrack(
      buildSegmentedGpx([buildStretch(200, 300), buildStretch(0, 0)]),
    );

    expect(track).toMatchObject({ ...buildRange(0, 300), pauses: [buildRange(100, 200)] });
  });

  it('orders 600 segments that are listed newest first', async () => {
    const points = buildFilePoints(1200);
    const segments = Array.from({ length: 600 }, (_, index) =>
      points.slice(2 * index, 2 * index + 2),
    );

    expect(await importTrack(buildSegmentedGpx(segments.reverse()))).toEqual(
      await importTrack(buildGpx(points)),
    );
  });

  it('counts a point that a later segment repeats once', async () => {
    const segments = [buildFilePoints(10), buildFilePoints(40), buildFilePoints(101)];

    expect(await importTrack(buildSegmentedGpx(segments))).toEqual(
      await importTrack(buildGpx(segments[2])),
    );
  });

  it('reads two recordings of the same time as two tracks', async () => {
    const tracks = await importTracks(buildSegmentedGpx([buildStretch(0, 0), buildStretch(2, 0)]));

    expect(tracks).toMatchObject([buildRange(0, 100), buildRange(2, 102)]);
  });
});

describe('a recording that is split at a gap', () => {
  /** 300 m in 100 s, and 150 m in 50 s on the next day at another place. */
  const DAYS = [buildStretch(0, 0), buildStretch(86_400, 9000).slice(0, 51)];

  it('divides the totals of the device', async () => {
    const tracks = await importTracks(buildTcx([{ tracks: DAYS, distanceM: 480, energyKcal: 60 }]));

    expect(tracks.map(({ totals }) => totals)).toEqual([
      { distance: expect.closeTo(320), energy: expect.closeTo(40) },
      { distance: expect.closeTo(160), energy: expect.closeTo(20) },
    ]);
  });

  it('keeps the laps, and divides the one that holds the gap', async () => {
    const text = buildTcx([
      { tracks: [DAYS[0].slice(0, 50)], distanceM: 160, energyKcal: 10 },
      { tracks: [DAYS[0].slice(50), DAYS[1]], startSec: 50, distanceM: 310, energyKcal: 50 },
    ]);
    const half = { distanceM: expect.closeTo(155), energyKcal: expect.closeTo(25) };

    expect((await importTracks(text)).map(({ laps }) => laps)).toMatchObject([
      [{ distanceM: expect.closeTo(160), energyKcal: expect.closeTo(10) }, half],
      [half],
    ]);
  });

  it('gives the ascent of a FIT session to the day that climbs', async () => {
    const points = DAYS.flat().map((point, index) => ({ ...point, altM: Math.min(index, 100) }));
    const bytes = buildFit(points, [
      buildTimerEvent('stop', 100),
      buildTimerEvent('start', 86_400),
      buildFitSession({ elapsedSec: 86_450, timerSec: 150, ascentM: 110 }),
    ]);

    expect((await importTracks(bytes)).map(({ totals }) => totals.elevation)).toEqual([110, 0]);
  });
});

describe('a file without times', () => {
  const text = buildGpx([{ northM: 0 }, { northM: 100 }, { northM: 1000 }]);

  it('gets evenly spaced times', async () => {
    expect((await importTrack(text)).route.map(({ timeMs }) => timeMs)).toEqual([0, 1000, 2000]);
  });

  it('gets a distance total and no distance samples', async () => {
    const { totals, series } = await importTrack(text);

    expect({ totals, series }).toEqual({ totals: { distance: expect.closeTo(1000) }, series: {} });
  });

  it('adds no distance between distant segments', async () => {
    const segments = [0, 5000].map((northM) => [{ northM }, { northM: northM + 100 }]);

    expect((await importTrack(buildSegmentedGpx(segments))).totals.distance).toBeCloseTo(200);
  });
});

describe('elevation gain', () => {
  const climb = buildFilePoints(21, (index) => ({ altM: 400 + index, heartRate: 140 }));

  it('is computed from the route', async () => {
    expect((await importTrack(buildGpx(climb))).totals.elevation).toBeCloseTo(20);
  });

  it('is not computed without a route', async () => {
    const track = await importTrack(
      buildGpx(climb.map((point) => ({ ...point, northM: undefined }))),
    );

    expect(track.totals).toEqual({});
  });
});
