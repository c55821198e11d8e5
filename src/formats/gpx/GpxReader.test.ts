import {
  buildFilePoints,
  buildGpx,
  buildStretch,
  formatGpxTrack,
  importTrack,
  importTracks,
  listSampleValues,
  wrapGpx,
} from '@test/builders/trackFiles';
import { buildPoint, START_MS } from '@test/builders/workouts';

const ROUTE = '<rte><rtept lat="46" lon="7"/><rtept lat="46.1" lon="7"/></rte>';

/** Returns a track of two points, the first of which also holds `children`. */
function buildGpxWith(children: string): string {
  return buildGpx(buildFilePoints(2), { type: 'cycling' }).replace(
    '</trkpt>',
    `${children}</trkpt>`,
  );
}

function buildGpxStartingAt(time: string): string {
  return buildGpx([{ northM: 0 }, { offsetSec: 10_000, northM: 30 }]).replace(
    '</trkpt>',
    `<time>${time}</time></trkpt>`,
  );
}

describe('GpxReader', () => {
  it('reads the position, time, altitude and accuracy of a point', async () => {
    const track = await importTrack(
      buildGpxWith('<ele>412.5</ele><extensions><hAcc>1.8</hAcc></extensions>'),
    );

    expect(track.route[0]).toEqual({ lat: 47, lon: 8, timeMs: START_MS, altM: 412.5, hAcc: 1.8 });
  });

  it('reads southern and western coordinates in any attribute order', async () => {
    const track = await importTrack(
      wrapGpx('<trk><trkseg><trkpt lon="-70.25" lat="-3.35e1"/></trkseg></trk>'),
    );

    expect(track.route).toMatchObject([{ lat: -33.5, lon: -70.25 }]);
  });

  it.each([
    ['gpxtpx:hr', 'heartRate'],
    ['heartrate', 'heartRate'],
    ['BPM', 'heartRate'],
    ['wstxns12:cad', 'cadence'],
    ['gpxdata:cadence', 'cadence'],
    ['RunCadence', 'cadence'],
    ['power', 'power'],
    ['pwr:PowerInWatts', 'power'],
    ['ns3:Watts', 'power'],
  ] as const)('reads <%s> as %s', async (tag, kind) => {
    const track = await importTrack(
      buildGpxWith(`<extensions><x:Any><${tag}>99</${tag}></x:Any></extensions>`),
    );

    expect(listSampleValues(track, kind)).toEqual([99]);
  });

  it.each([
    ['<ele>-28.5</ele>', -28.5],
    ['<ele>0</ele>', 0],
    ['<ele>\n  12\n</ele>', 12],
    ['<ele></ele>', null],
    ['<ele> </ele>', null],
    ['<ele>NaN</ele>', null],
    ['<ele>12 m</ele>', null],
    ['<ele>1e25</ele>', null],
    ['<ele>-9999</ele>', null],
    ['<ele>5</ele><extensions><ele>900</ele></extensions>', 5],
  ])('reads %j as the altitude %s', async (children, expectedAltM) => {
    const track = await importTrack(buildGpxWith(children));

    expect(track.route[0].altM).toBe(expectedAltM);
  });

  it.each([
    ['2026-05-09T07:30:00', '2026-05-09T07:30:00.000Z'],
    ['2026-05-09T07:30:00+02:00', '2026-05-09T05:30:00.000Z'],
    ['2026-05-09T02:30:00-0330', '2026-05-09T06:00:00.000Z'],
    ['2026-05-09T07:30+02', '2026-05-09T05:30:00.000Z'],
    ['2026-05-09 07:30:00 UTC', '2026-05-09T07:30:00.000Z'],
    ['2026-05-09T07:30:00.1234567Z', '2026-05-09T07:30:00.123Z'],
  ])('reads the time %s as %s', async (time, expectedTime) => {
    const track = await importTrack(buildGpxStartingAt(time));

    expect(new Date(track.startMs).toISOString()).toBe(expectedTime);
  });

  it.each(['2026-13-09T07:30:00Z', '09/05/2026 07:30', '5'])(
    'treats the time %s as missing',
    async (time) => {
      expect(await importTrack(buildGpxStartingAt(time))).toMatchObject({ timing: 'absent' });
    },
  );

  it.each([
    ['+05:30', '+05:30'],
    ['+00:00', null],
    ['Z', null],
  ])('reads the suffix %s as the time zone %s', async (suffix, timeZone) => {
    expect(await importTrack(buildGpxStartingAt(`2026-05-09T07:30:00${suffix}`))).toMatchObject({
      timeZone,
    });
  });

  it('starts at the first point, not at the time in the metadata', async () => {
    const metadata = '<metadata><time>2026-05-12T10:00:00Z</time></metadata>';

    const track = await importTrack(wrapGpx(metadata + formatGpxTrack([buildFilePoints(3)])));

    expect(track.startMs).toBe(START_MS);
  });

  it('reads route points when there are no track points', async () => {
    const track = await importTrack(wrapGpx(ROUTE));

    expect(track.route.map((point) => point.lat)).toEqual([46, 46.1]);
  });

  it('ignores waypoints and route points beside a track', async () => {
    const track = await importTrack(
      wrapGpx(
        `${formatGpxTrack([buildFilePoints(3)])}<wpt lat="1" lon="1"><ele>9</ele></wpt>${ROUTE}`,
      ),
    );

    expect(track.route).toMatchObject(Array(3).fill({ lon: 8, altM: null }));
  });

  it('reads a type that follows the segments', async () => {
    const text = buildGpx(buildFilePoints(2), { type: null }).replace(
      '</trk>',
      '<type>HIKING</type></trk>',
    );

    expect(await importTrack(text)).toMatchObject({ activityType: 'hiking' });
  });

  it.each([
    ['the name of the track', '<trk>', '<trk><name>Hiking 5/9/26 7:30 am</name>'],
    [
      'the metadata',
      '<trk>',
      '<metadata><extensions><o:activity>hiking</o:activity></extensions></metadata><trk>',
    ],
    [
      'a code after the track',
      '</trk>',
      '</trk><exerciseinfo><exercisetype>13001</exercisetype></exerciseinfo>',
    ],
  ])('reads the activity from %s when there is no type', async (_source, tag, replacement) => {
    const text = buildGpx(buildFilePoints(2), { type: null }).replace(tag, replacement);

    expect(await importTrack(text)).toMatchObject({ activityType: 'hiking' });
  });

  it.each([
    ['<name>Lake &amp; back</name>', 'Lake & back'],
    ['<name><![CDATA[<3 &amp; more]]></name>', '<3 &amp; more'],
    ['<name>10x400</name>', '10x400'],
    ['<name>2026-05-09 07:30:00</name>', null],
  ])('reads %s as the title %j', async (element, title) => {
    const text = buildGpx(buildFilePoints(2)).replace('<trk>', `<trk>${element}`);

    expect(await importTrack(text)).toMatchObject({ title });
  });

  it('reads the description as notes, with its line breaks', async () => {
    const text = buildGpx(buildFilePoints(2)).replace(
      '<trk>',
      '<trk><desc>Wet.\r\nNew shoes.</desc>',
    );

    expect(await importTrack(text)).toMatchObject({ notes: 'Wet.\nNew shoes.' });
  });

  it('carries the speed, course and vertical accuracy of a point', async () => {
    const track = await importTrack(
      buildGpxWith('<extensions><speed>3.1</speed><course>-1</course><vAcc>2</vAcc></extensions>'),
    );

    expect(track.route[0]).toEqual({
      ...buildPoint(0, 0),
      altM: null,
      hAcc: null,
      speed: 3.1,
      vAcc: 2,
    });
  });

  it('lists an untimed track after the timed one beside it', async () => {
    const course = formatGpxTrack([[{ northM: 5000 }, { northM: 5100 }]]);

    expect(
      await importTracks(wrapGpx(course + formatGpxTrack([buildStretch(0, 0)]))),
    ).toMatchObject([
      { timing: 'real', route: { length: 101 } },
      { timing: 'absent', route: { length: 2 } },
    ]);
  });

  it('gives the workout of each day the type of its own track', async () => {
    const text = wrapGpx(
      formatGpxTrack([buildStretch(0, 0)], 'run') +
        formatGpxTrack([buildStretch(86_400, 0)], 'Ride'),
    );

    expect(await importTracks(text)).toMatchObject([
      { activityType: 'running' },
      { activityType: 'cycling' },
    ]);
  });

  it.each([
    ['fēnix 7.1', 'fēnix 7.1'],
    ['v&#237;voactive', 'vívoactive'],
    ['Run &amp; Ride', 'Run & Ride'],
  ])('reads the creator %s as the device name %s', async (creator, name) => {
    const track = await importTrack(buildGpx(buildFilePoints(2), { creator }));

    expect(track.device).toEqual({ name, model: null, manufacturer: null });
  });
});
