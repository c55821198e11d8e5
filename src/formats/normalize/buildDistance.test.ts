import { buildFit } from '@test/builders/fitFiles';
import {
  buildFilePoints,
  buildGpx,
  buildSegmentedGpx,
  buildStretch,
  buildTcx,
  importTrack,
  listSampleValues,
} from '@test/builders/trackFiles';
import { buildRange } from '@test/builders/workouts';

describe('buildDistance', () => {
  it('measures the route when the device states no distance', async () => {
    expect((await importTrack(buildGpx(buildStretch(0, 0)))).totals.distance).toBeCloseTo(300);
  });

  it('keeps only the total of an indoor odometer that jumps', async () => {
    const points = [0, 900, 910, 1000].map((distanceM, index) => ({
      offsetSec: index * 10,
      distanceM,
    }));

    const { totals, series } = await importTrack(buildTcx([{ tracks: [points] }]));

    expect([totals.distance, series.distance]).toEqual([1000, undefined]);
  });

  it('adds no distance across a pause', async () => {
    const track = await importTrack(
      buildSegmentedGpx([buildStretch(0, 0), buildStretch(900, 5000)]),
    );

    expect(track.totals.distance).toBeCloseTo(600);
  });

  it('writes a sample for every 10 seconds, and ends it at a pause', async () => {
    const track = await importTrack(
      buildSegmentedGpx([buildFilePoints(15), buildStretch(60, 42).slice(0, 3)]),
    );

    expect(track.series.distance?.samples).toEqual([
      { ...buildRange(0, 10), value: expect.closeTo(30) },
      { ...buildRange(10, 14), value: expect.closeTo(12) },
      { ...buildRange(60, 62), value: expect.closeTo(6) },
    ]);
  });

  it('does not spread the distance before a short stop without points over the stop', async () => {
    const track = await importTrack(
      buildGpx([...buildFilePoints(6), ...buildStretch(50, 15).slice(0, 3)]),
    );

    expect(track.series.distance?.samples).toEqual([
      { ...buildRange(0, 5), value: expect.closeTo(15) },
      { ...buildRange(5, 50), value: 0 },
      { ...buildRange(50, 52), value: expect.closeTo(6) },
    ]);
  });

  it('scales the samples to the total of the device', async () => {
    const track = await importTrack(buildTcx([{ tracks: [buildFilePoints(21)], distanceM: 64 }]));

    expect(listSampleValues(track, 'distance')).toEqual([expect.closeTo(32), expect.closeTo(32)]);
  });

  it.each([
    ['counts up', [0, 20, 50, 90], 90],
    ['drops out to 0', [0, 20, 0, 90], 90],
    ['restarts', [0, 50, 1, 41], 90],
  ])(
    'measures a workout without positions by a device distance that %s',
    async (_behavior, distancesM, expectedM) => {
      const points = distancesM.map((distanceM, index) => ({ offsetSec: index * 10, distanceM }));

      expect((await importTrack(buildTcx([{ tracks: [points] }]))).totals.distance).toBe(expectedM);
    },
  );

  it('measures the route when the device states a distance of 0', async () => {
    const points = buildFilePoints(11, () => ({ distanceM: 0 }));

    expect(
      (await importTrack(buildTcx([{ tracks: [points], distanceM: 0 }]))).totals.distance,
    ).toBeCloseTo(30);
  });

  it.each([
    ['<totalDistance>320</totalDistance>', 320],
    ['<x:TrackStatsExtension><x:Distance>320</x:Distance></x:TrackStatsExtension>', 320],
    ['<totalDistance>0.32</totalDistance>', 300],
    ['<totalDistance>984</totalDistance>', 300],
  ])('reads a 300 m GPX route with %s as %d m', async (element, expectedM) => {
    const text = buildGpx(buildStretch(0, 0)).replace(
      '<trk>',
      `<trk><extensions>${element}</extensions>`,
    );

    expect((await importTrack(text)).totals.distance).toBeCloseTo(expectedM);
  });

  it.each([
    ['a running total', (index: number) => index * 3.2, 320],
    ['equal steps', () => 3.2, 320],
    ['varying steps', (index: number) => (index % 2) * 6.4, 320],
    ['kilometers', (index: number) => index * 0.0032, 300],
  ])('reads the distances of GPX points that are %s', async (_form, getDistanceM, expectedM) => {
    const points = buildFilePoints(101, (index) => ({ distanceM: getDistanceM(index) }));

    expect((await importTrack(buildGpx(points))).totals.distance).toBeCloseTo(expectedM);
  });

  it('measures every turn of a long route before it reports it as partial', async () => {
    const points = buildFilePoints(901, (index) => ({
      northM: (index % 2) * 3,
      distanceM: index * 3,
    }));

    expect((await importTrack(buildFit(points))).isRoutePartial).toBe(false);
  });

  it('keeps the recorded pace when the points stop a little before the end', async () => {
    const text = buildTcx([{ tracks: [buildFilePoints(21)], timerSec: 24, distanceM: 72 }]);

    expect(listSampleValues(await importTrack(text), 'distance').map(Math.round)).toEqual([
      30, 30, 12,
    ]);
  });

  describe('when the points cover less than the totals of the device', () => {
    const text = buildTcx([{ tracks: [buildStretch(0, 0)], timerSec: 1000, distanceM: 3000 }]);

    it('keeps the totals and reports a partial route', async () => {
      expect(await importTrack(text)).toMatchObject({
        ...buildRange(0, 1000),
        totals: { distance: 3000 },
        isRoutePartial: true,
      });
    });

    it('writes no distance samples', async () => {
      expect((await importTrack(text)).series.distance).toBeUndefined();
    });
  });
});
