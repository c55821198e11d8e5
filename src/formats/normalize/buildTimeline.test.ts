import {
  buildFilePoints,
  buildGpx,
  buildSegmentedGpx,
  buildStretch,
  buildTcx,
  formatGpxTrack,
  importTrack,
  wrapGpx,
} from '@test/builders/trackFiles';
import { buildRange } from '@test/builders/workouts';

/** Returns two stretches at 3 m/s, with `gapSec` and `gapM` between them. */
function buildStretches(gapSec: number, gapM: number) {
  return [buildStretch(0, 0), buildStretch(100 + gapSec, 300 + gapM)];
}

describe('pauses at a segment boundary', () => {
  it.each([
    [10, 199, []],
    [11, 3, [buildRange(100, 111)]],
    [5, 201, [buildRange(100, 105)]],
  ])('decides a boundary of %d s and %d m', async (gapSec, gapM, pauses) => {
    expect(await importTrack(buildSegmentedGpx(buildStretches(gapSec, gapM)))).toMatchObject({
      pauses,
    });
  });

  it('treats a track boundary as a segment boundary', async () => {
    const tracks = buildStretches(30, 0).map((points) => formatGpxTrack([points]));

    expect((await importTrack(wrapGpx(tracks.join('')))).pauses).toEqual([buildRange(100, 130)]);
  });

  it('joins the pauses on both sides of a single point', async () => {
    const [first, last] = buildStretches(60, 0);

    const track = await importTrack(
      buildSegmentedGpx([first, [{ offsetSec: 130, northM: 300 }], last]),
    );

    expect(track.pauses).toEqual([buildRange(100, 160)]);
  });

  it('finds no pause when every point has a segment of its own', async () => {
    const segments = [0, 30, 60].map((offsetSec) => [{ offsetSec, northM: offsetSec * 3 }]);

    expect((await importTrack(buildSegmentedGpx(segments))).pauses).toEqual([]);
  });
});

describe('pauses inside a segment', () => {
  it.each([
    ['a stop of 61 s', 61, 0],
    ['a gap below half of the median speed', 100, 140],
    ['a gap above twice the median speed', 100, 610],
    ['a gap of 11 minutes at 0.6 times the median speed', 660, 1188],
    ['a gap of 11 minutes at 1.6 times the median speed', 660, 3168],
    ['a gap over 2 hours at the median speed', 7201, 21_603],
  ])('reads %s as a pause', async (_gap, gapSec, gapM) => {
    const track = await importTrack(buildGpx(buildStretches(gapSec, gapM).flat()));

    expect(track.pauses).toEqual([buildRange(100, 100 + gapSec)]);
  });

  it.each([
    ['a stop of 60 s', 60, 0],
    ['a tunnel of 10 minutes at 0.6 times the median speed', 600, 1080],
    ['a loss of signal for 40 minutes at 0.8 times the median speed', 2400, 5760],
  ])('does not read %s as a pause', async (_gap, gapSec, gapM) => {
    expect((await importTrack(buildGpx(buildStretches(gapSec, gapM).flat()))).pauses).toEqual([]);
  });

  it('does not read a stop of ten median intervals as a pause', async () => {
    const points = buildFilePoints(5, (index) => ({ offsetSec: index * 30 }));

    expect(
      (await importTrack(buildGpx([...points, { offsetSec: 420, northM: 12 }]))).pauses,
    ).toEqual([]);
  });
});

describe('pauses in a file that the app exported', () => {
  const options = { creator: 'Lapwright' };

  it('reads every segment boundary as a pause', async () => {
    expect((await importTrack(buildSegmentedGpx(buildStretches(4, 0), options))).pauses).toEqual([
      buildRange(100, 104),
    ]);
  });

  it.each([
    ['between points', buildRange(100.5, 103.25)],
    ['up to the last point', buildRange(150, 204)],
  ])('prefers a listed pause %s to the segment boundaries', async (_position, pause) => {
    const [start, end] = [pause.startMs, pause.endMs].map((timeMs) =>
      new Date(timeMs).toISOString(),
    );
    const extensions = `<extensions><l:pause><l:start>${start}</l:start><l:end>${end}</l:end></l:pause></extensions>`;
    const text = buildSegmentedGpx(buildStretches(4, 0), options);

    const track = await importTrack(text.replace('</type>', `</type>${extensions}`));

    expect(track.pauses).toEqual([pause]);
  });

  it('reads no gap as a pause', async () => {
    expect((await importTrack(buildGpx(buildStretches(900, 0).flat(), options))).pauses).toEqual(
      [],
    );
  });
});

describe('pauses from the timer time', () => {
  /** 360 s, with gaps of 20 s and 40 s. */
  const points = [...buildStretch(0, 0), ...buildStretch(120, 300), ...buildStretch(260, 600)];

  it.each([
    [358, []],
    [320, [buildRange(220, 260)]],
    [310, [buildRange(100, 110), buildRange(220, 260)]],
  ])(
    'puts the time that a timer of %d s did not count into the longest gaps',
    async (timerSec, pauses) => {
      expect(await importTrack(buildTcx([{ tracks: [points], timerSec }]))).toMatchObject({
        pauses,
      });
    },
  );

  it('pauses where the distance of the device is constant, when the points have no gap', async () => {
    const points = buildFilePoints(101, (index) => ({
      distanceM: 3 * (Math.min(index, 40) + Math.max(index - 70, 0)),
    }));

    const track = await importTrack(buildTcx([{ tracks: [points], timerSec: 70 }]));

    expect(track.pauses).toEqual([buildRange(40, 70)]);
  });

  it('ignores a timer time that the gaps do not explain', async () => {
    expect((await importTrack(buildTcx([{ tracks: [points], timerSec: 100 }]))).pauses).toEqual([]);
  });
});
