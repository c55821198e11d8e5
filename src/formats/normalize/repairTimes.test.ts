import { buildFilePoints, buildGpx, importTrack } from '@test/builders/trackFiles';
import { START_MS } from '@test/builders/workouts';

const DAY_SEC = 86_400;
const NONE = undefined;

/** Returns a file of points 3 m apart that state `offsetsSec` as their times. */
function buildGpxWithTimes(offsetsSec: (number | undefined)[]): string {
  return buildGpx(
    buildFilePoints(offsetsSec.length, (index) => ({ offsetSec: offsetsSec[index] })),
  );
}

async function importOffsetsSec(text: string): Promise<number[]> {
  return (await importTrack(text)).route.map(({ timeMs }) => (timeMs - START_MS) / 1000);
}

describe('repairTimes', () => {
  it.each([
    ['a duplicate time', [0, 1, 2, 2, 4, 5, 6, 7]],
    ['a time that steps back', [0, 1, 2, 3, -50, 5, 6, 7]],
    ['times that jump ahead', [0, 1, 2, 500, 501, 5, 6, 7]],
    ['a time from another day in the middle', [0, 1, DAY_SEC, 3, 4, 5, 6, 7]],
    ['three leading times from another day', [-DAY_SEC, 1 - DAY_SEC, 2 - DAY_SEC, 3, 4, 5, 6, 7]],
    ['a trailing time from another day', [0, 1, 2, 3, 4, 5, 6, DAY_SEC]],
    ['missing times in the middle', [0, 1, NONE, NONE, NONE, 5, 6, 7]],
    ['missing times at both ends', [NONE, NONE, 2, 3, 4, 5, NONE, NONE]],
  ])('repairs %s', async (_fault, offsetsSec) => {
    expect(await importOffsetsSec(buildGpxWithTimes(offsetsSec))).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
  });

  it('keeps the route in file order', async () => {
    const track = await importTrack(
      buildGpx(
        [0, 1, 9, 3, 4].map((offsetSec, index) => ({ offsetSec, northM: index, altM: index })),
      ),
    );

    expect(track.route.map(({ altM }) => altM)).toEqual([0, 1, 2, 3, 4]);
  });

  it('interpolates by distance', async () => {
    const text = buildGpx([
      { offsetSec: 0, northM: 0 },
      { northM: 90 },
      { offsetSec: 40, northM: 120 },
    ]);

    expect(await importOffsetsSec(text)).toEqual([0, 30, 40]);
  });

  it('keeps a duplicate time before a pause out of the pause', async () => {
    expect(await importOffsetsSec(buildGpxWithTimes([0, 1, 2, 2, 600, 601]))).toEqual([
      0, 1, 2, 3, 600, 601,
    ]);
  });

  it.each([-DAY_SEC, DAY_SEC])(
    'drops a first point that is %d s and 50 km away',
    async (offsetSec) => {
      const text = buildGpx([{ offsetSec, northM: 50_000 }, ...buildFilePoints(4)]);

      expect(await importOffsetsSec(text)).toEqual([0, 1, 2, 3]);
    },
  );

  it('spreads points that share a second across that second', async () => {
    expect(await importOffsetsSec(buildGpxWithTimes([0, 0, 0, 0, 1, 1, 2]))).toEqual([
      0, 0.25, 0.5, 0.75, 1, 1.5, 2,
    ]);
  });

  it.each([
    ['no times', [NONE, NONE, NONE]],
    ['one time', [0, NONE, NONE]],
    ['nearly all times the same', [0, 0, 0, 0, 0, 0, 0, 0, 0, 1]],
    ['times that run backward', [3, 2, 1, 0]],
  ])('treats a file with %s as untimed', async (_fault, offsetsSec) => {
    expect(await importTrack(buildGpxWithTimes(offsetsSec))).toMatchObject({ timing: 'absent' });
  });
});
