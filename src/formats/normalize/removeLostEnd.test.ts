import {
  buildGpx,
  buildStretch,
  buildTcx,
  formatTcxActivity,
  importRejection,
  wrapTcx,
} from '@test/builders/trackFiles';
import { buildRange } from '@test/builders/workouts';

/** Cuts `text` before its last `tag`, and recovers it. */
async function recoverTrack(text: string, tag = '</Track>') {
  const error = await importRejection(text.slice(0, text.lastIndexOf(tag)));
  return error.recoverableTracks[0];
}

describe('a truncated TCX file', () => {
  const PAUSED_TRACKS = [buildStretch(0, 0), buildStretch(400, 300)];

  it.each([
    ['leaves out', 300],
    ['includes', 4000],
  ])(
    'has the active time of its points if the time of its lap %s pauses',
    async (_rule, timerSec) => {
      const track = await recoverTrack(
        buildTcx([{ tracks: PAUSED_TRACKS, timerSec, distanceM: 900 }]),
      );

      expect(track).toMatchObject({ ...buildRange(0, 500), pauses: [buildRange(100, 400)] });
    },
  );

  it('has the part of the distance that its points cover', async () => {
    const lap = { tracks: [buildStretch(0, 0)], timerSec: 4000, distanceM: 1200 };

    expect((await recoverTrack(buildTcx([lap]))).totals.distance).toBeCloseTo(300);
  });

  it.each([
    ['a quarter of its distance and half of its time', { distanceM: 1200, timerSec: 200 }],
    ['half of its distance and a quarter of its time', { distanceM: 600, timerSec: 400 }],
    ['a quarter of its time, without a distance', { timerSec: 400 }],
  ])('has a quarter of the energy of a last lap with %s', async (_part, lapTotals) => {
    const text = buildTcx([
      { tracks: [buildStretch(0, 0)], timerSec: 100, energyKcal: 25 },
      { tracks: [buildStretch(100, 300)], startSec: 100, energyKcal: 80, ...lapTotals },
    ]);

    expect((await recoverTrack(text)).totals.energy).toBeCloseTo(45);
  });

  describe('whose first lap states the energy of all three', () => {
    const TEXT = buildTcx(
      [0, 100, 200].map((startSec) => ({
        tracks: [buildStretch(startSec, startSec * 3)],
        startSec,
        timerSec: 100,
        distanceM: 310,
        energyKcal: startSec === 0 ? 30 : 0,
      })),
    );

    it.each([
      ['inside the first lap', 50],
      ['at the end of the first lap', 101],
      ['inside the second lap', 120],
      ['at the end of the second lap', 202],
      ['where a fourth lap could follow', 303],
    ])('has no energy if it is cut %s', async (_position, pointCount) => {
      const text = TEXT.split(/(?<=<\/Trackpoint>)/, pointCount).join('');

      const [track] = (await importRejection(text)).recoverableTracks;

      expect(track.totals.energy).toBeUndefined();
    });

    it.each([
      ['Creator', TEXT],
      ['Training', TEXT.replaceAll('Creator', 'Training')],
      ['Author', TEXT.replace(/<Creator>.*/, '</Activity></Activities><Author></Author>')],
    ])('has its whole totals if it is cut in the %s after the laps', async (name, text) => {
      expect((await recoverTrack(text, `</${name}>`)).totals).toEqual({
        distance: 930,
        energy: 30,
      });
    });
  });

  it('has at most the distance that its lap states', async () => {
    const text = buildTcx([{ tracks: [buildStretch(0, 0)], timerSec: 101, distanceM: 290 }]);

    expect((await recoverTrack(text)).totals.distance).toBe(290);
  });

  it('keeps the distance of a finished lap', async () => {
    const text = buildTcx([
      { tracks: [buildStretch(0, 0)], timerSec: 100, distanceM: 310 },
      {
        tracks: [buildStretch(100, 300).slice(0, 51)],
        startSec: 100,
        timerSec: 100,
        distanceM: 320,
      },
    ]);

    const { laps } = await recoverTrack(text);

    expect(laps.map((lap) => lap.distanceM)).toEqual([310, expect.closeTo(150)]);
  });

  it.each([
    ['leaves out', 200],
    ['includes', 500],
  ])('keeps a pause that the time of a finished lap %s', async (_rule, timerSec) => {
    const text = buildTcx([
      { tracks: PAUSED_TRACKS, timerSec },
      { tracks: [buildStretch(500, 600), buildStretch(800, 900)], startSec: 500, timerSec: 900 },
    ]);

    expect((await recoverTrack(text)).pauses).toEqual([buildRange(100, 400), buildRange(600, 800)]);
  });

  it('leaves out a lap whose points are all lost', async () => {
    const text = buildTcx([
      { tracks: [buildStretch(0, 0)], timerSec: 100, distanceM: 310 },
      { tracks: [buildStretch(100, 300)], startSec: 100, timerSec: 100, distanceM: 320 },
    ]);

    const track = await recoverTrack(text, '<Track>');

    expect(track).toMatchObject({ ...buildRange(0, 100), totals: { distance: 310 } });
  });

  it.each([
    ['<Track>', 600],
    ['</Track>', 900],
  ])(
    'cut before the %s of a lap whose StartTime leaves out a pause has %d m',
    async (tag, expectedM) => {
      const text = buildTcx([
        { tracks: PAUSED_TRACKS, timerSec: 200, distanceM: 600 },
        { tracks: [buildStretch(500, 600)], startSec: 200, timerSec: 400, distanceM: 1200 },
      ]);

      expect((await recoverTrack(text, tag)).totals.distance).toBeCloseTo(expectedM);
    },
  );

  it('keeps an earlier activity whole', async () => {
    const activities = [0, 1000].map((startSec) =>
      formatTcxActivity([{ tracks: [buildStretch(startSec, 0)], startSec, distanceM: 320 }]),
    );

    const track = await recoverTrack(wrapTcx(`<Activities>${activities.join('')}</Activities>`));

    expect(track).toMatchObject({ isTruncated: false, totals: { distance: 320 } });
  });
});

describe('a truncated GPX file', () => {
  it('has nothing to recover with a total and no point', async () => {
    const error = await importRejection(
      '<gpx><trk><extensions><totalDistance>500</totalDistance></extensions><trkseg>',
    );

    expect(error).toMatchObject({ reason: 'truncated', recoverableTracks: [] });
  });

  it.each([
    [500, 300],
    [290, 290],
  ])('with a total of %d m and points of 300 m has %d m', async (totalM, expectedM) => {
    const text = buildGpx(buildStretch(0, 0)).replace(
      '<trk>',
      `<trk><extensions><totalDistance>${totalM}</totalDistance></extensions>`,
    );

    expect((await recoverTrack(text, '</trkseg>')).totals.distance).toBeCloseTo(expectedM);
  });
});
