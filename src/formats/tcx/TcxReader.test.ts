import { createLap } from '@/workout/model/laps';
import {
  buildFilePoints,
  buildStretch,
  buildTcx,
  formatTcxActivity,
  importTrack,
  importTracks,
  listSampleValues,
  wrapTcx,
} from '@test/builders/trackFiles';
import { buildRange, START_MS } from '@test/builders/workouts';

const TWO_LAPS = [
  { tracks: [buildStretch(0, 0)], timerSec: 100, distanceM: 310, energyKcal: 20 },
  {
    tracks: [buildStretch(100, 300)],
    startSec: 100,
    timerSec: 100,
    distanceM: 305,
    energyKcal: 22,
  },
];

describe('TcxReader', () => {
  it('reads the position, time and altitude of a point', async () => {
    const track = await importTrack(
      buildTcx([{ tracks: [buildFilePoints(2, () => ({ altM: -4 }))] }]),
    );

    expect(track.route[0]).toEqual({ lat: 47, lon: 8, timeMs: START_MS, altM: -4, hAcc: null });
  });

  it.each([
    ['<HeartRateBpm><Value>30</Value></HeartRateBpm>', 'heartRate'],
    ['<Cadence>30</Cadence>', 'cadence'],
    ['<Cadence><Value>30</Value></Cadence>', 'cadence'],
    ['<Extensions><TPX><RunCadence>30</RunCadence></TPX></Extensions>', 'cadence'],
    ['<Extensions><ns3:TPX><ns3:Watts>30</ns3:Watts></ns3:TPX></Extensions>', 'power'],
    ['<Extensions><ns3:TPX><ns3:Speed>30</ns3:Speed></ns3:TPX></Extensions>', 'speed'],
  ] as const)('reads %s as %s', async (element, kind) => {
    const text = buildTcx(TWO_LAPS, 'Biking').replace('</Trackpoint>', `${element}</Trackpoint>`);

    expect(listSampleValues(await importTrack(text), kind)).toEqual([30]);
  });

  it.each([
    ['Running', 'running'],
    ['Biking', 'cycling'],
    ['Other', null],
  ])('reads the sport %s as %s', async (sport, activityType) => {
    expect(await importTrack(buildTcx(TWO_LAPS, sport))).toMatchObject({ activityType });
  });

  it('reads the creator as the device name', async () => {
    expect(await importTrack(buildTcx(TWO_LAPS))).toMatchObject({ device: { name: 'Test watch' } });
  });

  it('sums the totals of the laps', async () => {
    const track = await importTrack(buildTcx(TWO_LAPS));

    expect(track.totals).toEqual({ distance: 615, energy: 42 });
  });

  it('reads the laps', async () => {
    const track = await importTrack(buildTcx(TWO_LAPS));

    expect(track.laps).toEqual([
      createLap({ ...buildRange(0, 100), distanceM: 310, energyKcal: 20 }),
      createLap({ ...buildRange(100, 200), distanceM: 305, energyKcal: 22 }),
    ]);
  });

  it('starts laps without a StartTime at the Id of the activity, one after the other', async () => {
    const laps = [600, 300].map((timerSec) => ({ tracks: [], timerSec }));
    const text = buildTcx(laps)
      .replace(/ StartTime="[^"]*"/g, '')
      .replace('<Lap>', '<Id>2026-05-09T07:30:00+02:00</Id><Lap>');

    expect(await importTrack(text)).toMatchObject({
      timeZone: '+02:00',
      laps: [buildRange(0, 600), buildRange(600, 900)],
    });
  });

  it('starts a lap after the points of the lap before it if its StartTime leaves out a pause', async () => {
    const text = buildTcx([
      { tracks: [buildStretch(0, 0), buildStretch(400, 300)], timerSec: 200, distanceM: 600 },
      { tracks: [buildStretch(500, 600)], startSec: 200, timerSec: 100, distanceM: 300 },
    ]);

    expect((await importTrack(text)).laps).toMatchObject([
      { ...buildRange(0, 500), distanceM: 600 },
      { ...buildRange(500, 600), distanceM: 300 },
    ]);
  });

  it.each([
    ['it has no points', []],
    ['its points are earlier than those', [buildStretch(50, 150).slice(0, 51)]],
  ])('keeps a StartTime among the points of the lap before it if %s', async (_case, tracks) => {
    const text = buildTcx([
      { tracks: [buildStretch(0, 0)], timerSec: 50 },
      { tracks, startSec: 50, timerSec: 50 },
      { tracks: [buildStretch(100, 300)], startSec: 100, timerSec: 100 },
    ]);

    expect((await importTrack(text)).laps[1]).toMatchObject(buildRange(50, 100));
  });

  it('reads the name of the plan and the notes', async () => {
    const labels =
      '<Notes>Windy &amp; wet</Notes><Training><Plan><Name>Tempo</Name></Plan></Training>';

    const track = await importTrack(buildTcx(TWO_LAPS).replace('<Creator>', `${labels}<Creator>`));

    expect(track).toMatchObject({ title: 'Tempo', notes: 'Windy & wet' });
  });

  it.each([
    ['Other', 'walking'],
    ['Running', 'running'],
  ])('reads the sport %s with the notes "Walking" as %s', async (sport, activityType) => {
    const text = buildTcx(TWO_LAPS, sport).replace('<Creator>', '<Notes>Walking</Notes><Creator>');

    expect(await importTrack(text)).toMatchObject({ activityType });
  });

  it('reads "Swimming" without positions as a pool swim', async () => {
    const text = buildTcx([{ tracks: [], timerSec: 600, distanceM: 500 }], 'Swimming');

    expect(await importTrack(text)).toMatchObject({ activityType: 'poolSwimming' });
  });

  it('counts the point that two laps share once', async () => {
    expect((await importTrack(buildTcx(TWO_LAPS))).route).toHaveLength(201);
  });

  it('does not read a lap boundary as a pause', async () => {
    const laps = [
      { tracks: [buildStretch(0, 0)] },
      { tracks: [buildStretch(120, 360)], startSec: 120 },
    ];

    expect((await importTrack(buildTcx(laps))).pauses).toEqual([]);
  });

  it('reads a second Track in one lap as a pause', async () => {
    const track = await importTrack(
      buildTcx([{ tracks: [buildStretch(0, 0), buildStretch(120, 300)] }]),
    );

    expect(track.pauses).toEqual([buildRange(100, 120)]);
  });

  it('finds the pause in a lap whose time equals the elapsed time', async () => {
    const points = [...buildStretch(0, 0), ...buildStretch(400, 300)];

    const track = await importTrack(buildTcx([{ tracks: [points], timerSec: 500 }]));

    expect(track.pauses).toEqual([buildRange(100, 400)]);
  });

  it('reads each activity as a track of its own', async () => {
    const run = formatTcxActivity([TWO_LAPS[0]]);
    const ride = formatTcxActivity([TWO_LAPS[1]], 'Biking');

    expect(await importTracks(wrapTcx(`<Activities>${run}${ride}</Activities>`))).toMatchObject([
      { activityType: 'running', totals: { distance: 310 } },
      { activityType: 'cycling', totals: { distance: 305 } },
    ]);
  });

  it('reads the activities of a multisport session', async () => {
    const sports = `<FirstSport>${formatTcxActivity([TWO_LAPS[0]])}</FirstSport><NextSport>${formatTcxActivity([TWO_LAPS[1]])}</NextSport>`;

    const tracks = await importTracks(
      wrapTcx(`<Activities><MultiSportSession>${sports}</MultiSportSession></Activities>`),
    );

    expect(tracks).toMatchObject([buildRange(0, 100), buildRange(100, 200)]);
  });

  it('names the transition of a multisport session', async () => {
    const trackElement = buildTcx([TWO_LAPS[0]]).match(/<Track>.*<\/Track>/s);
    const sport = `<NextSport><Transition>${trackElement}</Transition></NextSport>`;

    expect(
      await importTrack(
        wrapTcx(`<Activities><MultiSportSession>${sport}</MultiSportSession></Activities>`),
      ),
    ).toMatchObject({ activityType: 'other', title: 'Transition' });
  });

  it('reads a course', async () => {
    const trackElement = buildTcx([TWO_LAPS[0]]).match(/<Track>.*<\/Track>/s);

    const track = await importTrack(wrapTcx(`<Courses><Course>${trackElement}</Course></Courses>`));

    expect(track.route).toHaveLength(101);
  });

  it('takes the times of the lap when there is only one point', async () => {
    const track = await importTrack(buildTcx([{ tracks: [buildFilePoints(1)], timerSec: 1800 }]));

    expect(track).toMatchObject({ ...buildRange(0, 1800), timing: 'real', route: { length: 1 } });
  });

  it('reads a workout that has only a lap summary', async () => {
    const track = await importTrack(buildTcx([{ tracks: [], timerSec: 1800, distanceM: 5000 }]));

    expect(track).toMatchObject({ ...buildRange(0, 1800), pauses: [], totals: { distance: 5000 } });
  });
});
