import {
  buildFit,
  buildFitMessage,
  buildFitSession,
  buildTimerEvent,
  getFitTime,
} from '@test/builders/fitFiles';
import { buildStretch, importTrack, importTracks } from '@test/builders/trackFiles';
import { buildRange } from '@test/builders/workouts';

const POINTS = buildStretch(0, 0);

describe('FIT sessions', () => {
  it.each([
    ['running', 'treadmill', 'treadmillRunning'],
    ['training', 'yoga', 'yoga'],
    ['training', 'strength_training', 'strengthTraining'],
    ['fitness_equipment', 'indoor_rowing', 'indoorRowing'],
    ['swimming', 'lap_swimming', 'poolSwimming'],
    ['cycling', 'mountain', 'cycling'],
    ['transition', 'bike_to_run_transition', 'other'],
  ])('reads %s with %s as %s', async (sport, subSport, activityType) => {
    expect(
      await importTrack(buildFit(POINTS, [buildFitSession({ sport, subSport })])),
    ).toMatchObject({ activityType });
  });

  it('prefers the totals of the device', async () => {
    const session = buildFitSession({ distanceM: 320, energyKcal: 25, ascentM: 7 });

    expect((await importTrack(buildFit(POINTS, [session]))).totals).toEqual({
      distance: 320,
      energy: 25,
      elevation: 7,
    });
  });

  it('takes the resting calories out of the total and its laps', async () => {
    const session = buildFitSession({ energyKcal: 100, restingKcal: 20 });
    const laps = [
      buildFitMessage('lap', { startTime: getFitTime(0), energyKcal: 25 }),
      buildFitMessage('lap', { startTime: getFitTime(40), energyKcal: 75 }),
    ];

    expect(await importTrack(buildFit(POINTS, [...laps, session]))).toMatchObject({
      totals: { energy: 80, restingEnergy: 20 },
      laps: [{ energyKcal: 20 }, { energyKcal: 60 }],
    });
  });

  it.each([
    ['running', { steps: 280 }],
    ['swimming', { swimStrokes: 140 }],
    ['cycling', {}],
  ])('reads 140 cycles of %s as %j', async (sport, expectedTotals) => {
    const session = buildFitSession({ sport, elapsedSec: 100, cycleCount: 140 });

    expect((await importTrack(buildFit([], [session]))).totals).toEqual(expectedTotals);
  });

  it('gives each session its own records and laps', async () => {
    const tracks = await importTracks(
      buildFit(POINTS, [
        ...[0, 20, 40].map((startSec) =>
          buildFitMessage('lap', { startTime: getFitTime(startSec) }),
        ),
        buildFitSession({ sport: 'cycling', elapsedSec: 40 }),
        buildFitSession({ startSec: 40, elapsedSec: 60 }),
      ]),
    );

    expect(tracks).toMatchObject([
      {
        activityType: 'cycling',
        route: { length: 40 },
        laps: [buildRange(0, 20), buildRange(20, 40)],
      },
      { activityType: 'running', route: { length: 61 }, laps: [buildRange(40, 100)] },
    ]);
  });

  it('reads a session that has no start time', async () => {
    const session = buildFitSession({ startTime: undefined, sport: 'cycling', energyKcal: 25 });

    expect(await importTrack(buildFit(POINTS, [session]))).toMatchObject({
      activityType: 'cycling',
      totals: { energy: 25 },
    });
  });

  it('ignores a session time that disagrees with the records', async () => {
    const session = buildFitSession({ startSec: 7200, elapsedSec: 100 });

    expect(await importTrack(buildFit(POINTS, [session]))).toMatchObject(buildRange(0, 100));
  });

  it.each([
    [19_801, '+05:30'],
    [-25_200, '-07:00'],
    [9_000_000, null],
  ])('reads a local time %d s ahead as the time zone %s', async (offsetSec, timeZone) => {
    const activity = buildFitMessage('activity', {
      timestamp: getFitTime(0),
      localTimestamp: getFitTime(offsetSec),
    });

    expect(await importTrack(buildFit(POINTS, [activity]))).toMatchObject({ timeZone });
  });

  it('reads the name and the description of the workout, up to their terminators', async () => {
    const workout = buildFitMessage('workout', {
      name: [...Buffer.from('Zürich 6 × 800\0old name')],
      description: [...Buffer.from('Easy start')],
    });

    expect(await importTrack(buildFit(POINTS, [workout]))).toMatchObject({
      title: 'Zürich 6 × 800',
      notes: 'Easy start',
    });
  });

  it('gives each session its own pauses', async () => {
    const tracks = await importTracks(
      buildFit(POINTS, [
        buildTimerEvent('stop', 60),
        buildTimerEvent('start', 70),
        buildFitSession({ elapsedSec: 40 }),
        buildFitSession({ startSec: 40, elapsedSec: 60 }),
      ]),
    );

    expect(tracks.map(({ pauses }) => pauses)).toEqual([[], [buildRange(60, 70)]]);
  });

  it('names the device', async () => {
    const fileId = buildFitMessage('fileId', { manufacturer: 1, product: 4315 });

    expect((await importTrack(buildFit(POINTS, [fileId]))).device).toEqual({
      name: null,
      model: 'Forerunner 965',
      manufacturer: 'Garmin',
    });
  });
});

describe('FIT timer', () => {
  it('pauses from the first stop event to the next start event', async () => {
    const events = [
      buildTimerEvent('start', 0),
      buildTimerEvent('stop', 30),
      buildTimerEvent('stop', 33),
      buildTimerEvent('start', 35),
    ];

    expect((await importTrack(buildFit(POINTS, events))).pauses).toEqual([buildRange(30, 35)]);
  });

  it('does not pause for a stop that the timer time includes', async () => {
    const messages = [
      buildTimerEvent('stop', 30),
      buildTimerEvent('start', 50),
      buildFitSession({ elapsedSec: 100, timerSec: 100 }),
    ];

    expect((await importTrack(buildFit(POINTS, messages))).pauses).toEqual([]);
  });

  it('ends at the final stop, not when the recording was saved', async () => {
    const messages = [buildTimerEvent('stop', 101), buildFitSession({ elapsedSec: 160 })];

    expect(await importTrack(buildFit(POINTS, messages))).toMatchObject({
      ...buildRange(0, 101),
      pauses: [],
    });
  });

  it('pauses from the final stop to a record that was written on saving', async () => {
    const records = [...POINTS, { offsetSec: 260 }];

    const track = await importTrack(buildFit(records, [buildTimerEvent('stop', 101)]));

    expect(track.pauses).toEqual([buildRange(101, 260)]);
  });

  it('ignores a final stop after which the recording continues', async () => {
    const track = await importTrack(buildFit(POINTS, [buildTimerEvent('stop', 30)]));

    expect(track).toMatchObject({ ...buildRange(0, 100), pauses: [] });
  });

  it('does not read a gap that the timer counted as a pause', async () => {
    const session = buildFitSession({ elapsedSec: 500, timerSec: 500 });

    const track = await importTrack(buildFit([...POINTS, ...buildStretch(400, 300)], [session]));

    expect(track.pauses).toEqual([]);
  });
});
