import { getActiveMs } from '@/workout/model/timeline';
import {
  buildRunGpx,
  buildRunPoints,
  buildStravaCsv,
  scanZip,
  type StravaCells,
} from '@test/builders/archives';
import { buildFit, buildFitSession } from '@test/builders/fitFiles';
import { buildGpx } from '@test/builders/trackFiles';
import { START_MS } from '@test/builders/workouts';

const FILE = 'activities/9.gpx';

function scanCsv(csv: string | Uint8Array, content?: string | Uint8Array) {
  return scanZip({ 'export/activities.csv': csv, ...(content && { [`export/${FILE}`]: content }) });
}

async function readRow(cells: StravaCells, content?: string | Uint8Array) {
  const csv = buildStravaCsv([{ ...cells, file: content ? FILE : '' }]);
  return (await scanCsv(csv, content)).tracks[0];
}

describe('the date of a Strava row', () => {
  it.each([
    ['May 2, 2026, 6:05:09 AM', '2026-05-02T06:05:09Z'],
    ['May 2, 2026, 12:05:09\u202fAM', '2026-05-02T00:05:09Z'],
    ['Dec 2, 2026, 12:05:09 PM', '2026-12-02T12:05:09Z'],
    ['2018-05-02 06:05:09', '2018-05-02T06:05:09Z'],
    ['02.05.2026, 06:05:09', '2026-05-02T06:05:09Z'],
    ['2 févr. 2023 à 06:05:09', '2023-02-02T06:05:09Z'],
    ['2 juil. 2023, 06:05:09', '2023-07-02T06:05:09Z'],
    ['2 sept 2026, 6:05:09', '2026-09-02T06:05:09Z'],
    ['2 ago 2026, 6:05:09 p. m.', '2026-08-02T18:05:09Z'],
    ['2 gen 2026, 06:05:09', '2026-01-02T06:05:09Z'],
    ['2 de out. de 2026, 06:05:09', '2026-10-02T06:05:09Z'],
    ['2 mrt 2026, 06:05:09', '2026-03-02T06:05:09Z'],
    ['2026/05/02 16:05:09', '2026-05-02T16:05:09Z'],
    ['5/22/26 6:05', '2026-05-22T06:05:00Z'],
    ['22-5-2026 06:05', '2026-05-22T06:05:00Z'],
    ['46144,25', '2026-05-02T06:00:00Z'],
  ])('reads %s as %s', async (date, expected) => {
    expect((await readRow({ date })).startMs).toBe(Date.parse(expected));
  });

  it.each(['5/2/2026 6:05', '31.02.2026, 06:05:09', '2 May 2026', '########'])(
    'is unknown for %s',
    async (date) => {
      expect((await readRow({ date })).timing).toBe('relative');
    },
  );

  it('follows the order of day and month that another row shows', async () => {
    const csv = buildStravaCsv([{ date: '5/2/2026 6:05' }, { date: '25/2/2026 6:05' }]);

    expect((await scanCsv(csv)).tracks[0].startMs).toBe(Date.parse('2026-02-05T06:05:00Z'));
  });
});

describe('the type of a Strava row', () => {
  it.each([
    ['Weight Training', 'strengthTraining'],
    ['Nordic Ski', 'crossCountrySkiing'],
    ['Workout', 'other'],
    ['Spaziergang', 'walking'],
    ['Course à pied', 'running'],
    ['Senderismo', 'hiking'],
    ['Ciclismo', 'cycling'],
    ['Natação', 'poolSwimming'],
    ['Fietsrit', 'cycling'],
    ['ランニング', 'running'],
    ['Padel', null],
  ])('reads %s as %s', async (type, expected) => {
    expect((await readRow({ type })).activityType).toBe(expected);
  });

  it.each([
    ['Hike', 'running', 'hiking'],
    ['Virtual Ride', 'cycling', 'indoorCycling'],
    ['Run', 'treadmill', 'treadmillRunning'],
    ['Swim', 'lap swimming', 'poolSwimming'],
    ['Workout', 'running', 'running'],
  ])('%s makes a file of %s %s', async (type, fileType, expected) => {
    const track = await readRow({ type }, buildGpx(buildRunPoints(), { type: fileType }));

    expect(track.activityType).toBe(expected);
  });
});

describe('a Strava row with a file', () => {
  it('gives the workout its name and description', async () => {
    const track = await readRow(
      { name: 'Loop, "easy"', description: 'Cold.\n\nWet.' },
      buildRunGpx(),
    );

    expect(track).toMatchObject({ title: 'Loop, "easy"', notes: 'Cold.\n\nWet.' });
  });

  it.each([
    ['takes a corrected distance', { meters: '2000.0' }, 2000],
    ['keeps the distance that Strava only measured again', { meters: '1810.0' }, 1800],
  ])('%s', async (_rule, cells, expectedM) => {
    expect((await readRow(cells, buildRunGpx())).totals.distance).toBeCloseTo(expectedM, 0);
  });

  it.each([
    ['counts 20 minutes at the usual pace', 3600, '7200.0', 7200, 2_400_000],
    ['leaves out 20 minutes at the usual pace', 3600, '3600.0', 3600, 1_200_000],
    ['counts 20 slow minutes', 900, '4500.0', 4500, 2_400_000],
    ['leaves out 20 slow minutes', 900, '3600.0', 3600, 1_200_000],
  ])(
    'follows a row that %s, which the route lacks',
    async (_rule, gapM, meters, expectedM, expectedMs) => {
      const laterPoints = buildRunPoints(1800).map((point) => ({
        ...point,
        northM: point.northM + 1800 + gapM,
      }));

      const track = await readRow(
        { meters, elapsed: '2500' },
        buildGpx([...buildRunPoints(), ...laterPoints]),
      );

      expect([track.totals.distance, getActiveMs(track)]).toEqual([
        expect.closeTo(expectedM, 0),
        expectedMs,
      ]);
    },
  );

  it('gives its times to a file without any', async () => {
    const track = await readRow({}, buildRunGpx(0, { offsetSec: undefined }));

    expect([track.timing, track.route.at(-1)?.timeMs]).toEqual(['real', START_MS + 600_000]);
  });

  it('names only its own leg of a multisport file', async () => {
    const sessions = [
      buildFitSession({ sport: 'cycling', startSec: -600, elapsedSec: 600 }),
      buildFitSession({ elapsedSec: 600 }),
    ];
    const fit = buildFit(buildRunPoints(-600, {}, 20), sessions);

    const { tracks } = await scanCsv(buildStravaCsv([{ name: 'Last leg', file: FILE }]), fit);

    expect(tracks.map(({ title }) => title)).toEqual([null, 'Last leg']);
  });

  it('is a manual entry when its file has no points', async () => {
    expect((await readRow({ meters: '1800.0' }, buildGpx([]))).totals).toEqual({ distance: 1800 });
  });

  it.each([
    ['missingFile', undefined],
    ['unknownFormat', '<html/>'],
  ])('keeps its totals beside the problem %s', async (problem, content) => {
    const { results } = await scanCsv(buildStravaCsv([{ file: FILE, meters: '1800.0' }]), content);

    expect(results).toMatchObject([
      { problem, workout: { track: { totals: { distance: 1800 } } } },
    ]);
  });
});

describe('a manual Strava row', () => {
  it('has its totals and heart rate', async () => {
    const cells = { meters: '1800.5', elevation: '12.0', calories: '140.0' };

    expect(await readRow({ ...cells, avgHeartRate: '150.0', maxHeartRate: '165.0' })).toMatchObject(
      {
        totals: { distance: 1800.5, elevation: 12, energy: 140 },
        summaryStats: { heartRate: { avg: 150, max: 165 } },
      },
    );
  });

  it('has no control characters in its texts', async () => {
    expect(await readRow({ name: 'Lake\tloop\0', description: 'Cold\x07\nwindy' })).toMatchObject({
      title: 'Lake loop',
      notes: 'Cold\nwindy',
    });
  });

  it('lasts its moving time', async () => {
    expect(getActiveMs(await readRow({ moving: '500.0' }))).toBe(500_000);
  });
});

describe('the layouts of activities.csv', () => {
  const NARROW = 'Activity ID,Activity Date,Name,Type,Description,Elapsed Time,Distance';

  it.each([
    [
      '2018',
      'id,date,name,type,description,elapsed_time,distance,commute,gear,filename',
      'Run,,600,9440.0',
      9440,
    ],
    ['July 2019', `${NARROW},Commute,Gear,Filename`, 'Run,,600,"9,44"', 9440],
    ['July 2019, for a swim', `${NARROW},Commute,Gear,Filename`, 'Swim,,600,"1,609"', 1609],
    [
      '2021',
      `${NARROW},Effort,Commute,Gear,Filename,a,b,Elapsed Time,Moving Time,Distance`,
      'Run,,600,9.44,,,,,,,600.0,600.0,9441.5',
      9441.5,
    ],
  ])('reads the distance of %s', async (_period, header, cells, expectedM) => {
    const { tracks } = await scanCsv(`${header}\n1,2019-05-02 06:05:09,Name,${cells}`);

    expect(tracks[0].totals.distance).toBe(expectedM);
  });
});

describe('activities.csv after a spreadsheet has saved it', () => {
  const ROWS = [{ name: 'Über den Berg', description: 'a\nb', meters: '1800.5' }];
  const CSV = buildStravaCsv(ROWS);

  it.each([
    ['a byte order mark', `\uFEFF${CSV}`],
    ['CRLF', CSV.replaceAll('\n', '\r\n')],
    ['CR', CSV.replaceAll('\n', '\r')],
    ['semicolons and decimal commas', buildStravaCsv(ROWS, ';').replace('1800.5', '1.800,5')],
    ['tabs', buildStravaCsv(ROWS, '\t')],
    ['lines above and below', `sep=,\nMy runs\n\n${CSV},,,\nTotal,,,,,600\n`],
    ['numbered headers', CSV.replace('Moving Time,Distance', 'Moving Time,Distance.1')],
  ])('gives the same workout with %s', async (_change, csv) => {
    expect((await scanCsv(csv)).tracks).toMatchObject([
      { title: 'Über den Berg', notes: 'a\nb', startMs: START_MS, totals: { distance: 1800.5 } },
    ]);
  });

  it.each([
    ['Windows-1252', Buffer.from(CSV, 'latin1'), 'indexEncoding'],
    ['UTF-16', Buffer.from(`\uFEFF${CSV}`, 'utf16le'), 'indexEncoding'],
    ['a deleted column', CSV.replace('Activity Name,', ''), 'indexLayout'],
    [
      'swapped name and type',
      CSV.replace('Activity Name,Activity Type', 'Activity Type,Activity Name'),
      'indexLayout',
    ],
    ['an open quote', `${CSV}72,"May`, 'indexLayout'],
    [
      'a lost decimal point',
      buildStravaCsv([{ kilometers: '1.80', meters: '18005' }]),
      'rowNumber',
    ],
    ['an ambiguous number', buildStravaCsv([{ meters: '1.800' }]), 'rowNumber'],
  ])('names the cause with %s', async (_change, csv, problem) => {
    expect((await scanCsv(csv)).problems).toEqual([problem]);
  });

  it('keeps the rows that cross the chunks of a long file whole', async () => {
    const notes = Array.from({ length: 600 }, (_, index) =>
      `${'ä'.repeat(index % 50)}\n"${index}"`.trim(),
    );
    const csv = buildStravaCsv(notes.map((description) => ({ description }))).replaceAll(
      '\n',
      '\r\n',
    );

    expect((await scanCsv(csv)).tracks.map((track) => track.notes)).toEqual(notes);
  });
});

describe('a Strava export', () => {
  it('leaves out saved routes', async () => {
    const { results } = await scanZip({
      'activities.csv': buildStravaCsv([]),
      'routes/1.gpx': buildRunGpx(),
    });

    expect(results).toEqual([]);
  });

  it('counts a row that Strava failed to export', async () => {
    expect((await scanCsv(buildStravaCsv([{ file: '#error#' }]))).problems).toEqual([
      'rowNotExported',
    ]);
  });

  it('gives its files although its CSV is unreadable', async () => {
    expect((await scanCsv('not a table', buildRunGpx())).tracks).toHaveLength(1);
  });
});
