import type { ActivityType } from '@/workout/model/activity';
import type { WorkoutSummary } from '@/workout/model/workout';
import { GERMAN_FORMAT, METRIC_FORMAT, US_FORMAT } from '@test/builders/formats';
import { buildIndex } from '@test/builders/history';
import { NOW_MS } from '@test/builders/workouts';
import { searchWorkouts } from './searchWorkouts';

function buildEntry(
  activityType: ActivityType,
  localStart: string,
  distanceM: number | null,
  durationSec: number,
  sourceName: string,
): Partial<WorkoutSummary> {
  return { activityType, startMs: Date.parse(localStart), distanceM, durationSec, sourceName };
}

/** Today is Saturday 9 May 2026. */
const HISTORY = {
  tenK: buildEntry('running', '2026-05-09T07:12', 10_240, 3138, 'Zoë’s Apple Watch'),
  ride: buildEntry('cycling', '2026-05-08T16:40', 42_200, 7500, 'Garmin Connect'),
  swim: buildEntry('poolSwimming', '2026-04-28T06:30', 2000, 2712, 'Lapwright'),
  half: buildEntry('running', '2026-03-15T09:00', 21_310, 5460, 'Garmin Connect'),
  gym: buildEntry('strengthTraining', '2026-01-08T18:05', null, 3600, '8fit'),
  jog: buildEntry('treadmillRunning', '2025-03-03T12:00', 5530, 1800, 'Strava'),
};
const ALL_IDS = Object.keys(HISTORY);

function findIds(
  searchText: string,
  format = METRIC_FORMAT,
  history: Record<string, Partial<WorkoutSummary>> = HISTORY,
) {
  const results = searchWorkouts(buildIndex(history), searchText, {
    format,
    nowMs: NOW_MS,
  }).matches;
  return results.map(({ summary }) => summary.id);
}

describe('searchWorkouts', () => {
  it.each([
    ['run', ['tenK', 'half', 'jog']],
    ['RUNS', ['tenK', 'half', 'jog']],
    ['bike', ['ride']],
    ['swimming', ['swim']],
    ['pool swim', ['swim']],
    ['weights', ['gym']],
    ['mountain bike', ['ride']],
    ['trail run', ['tenK', 'half']],
    ['indoor run', ['jog']],
    ['swim or ride', ['ride', 'swim']],
    ['ning', []],
  ])('finds the activity "%s"', (text, expectedIds) => {
    expect(findIds(text)).toEqual(expectedIds);
  });

  it.each([
    ['garmin', ['ride', 'half']],
    ["zoe's apple watch", ['tenK']],
    ['8fit', ['gym']],
  ])('finds the source app "%s"', (text, expectedIds) => {
    expect(findIds(text)).toEqual(expectedIds);
  });

  it.each([
    ['10k', ['tenK']],
    ['10 km', ['tenK']],
    ['10 km.', ['tenK']],
    ['１０ｋ', ['tenK']],
    ['١٠ km', ['tenK']],
    ['10.24', ['tenK']],
    ['10.25 km', []],
    ['5,5 km', ['jog']],
    ['13.1 miles', ['half']],
    ['42,195 km', ['ride']],
    ['2000m', ['swim']],
    ['2,000 m', ['swim']],
    ['half marathon', ['half']],
    ['half-marathon', ['half']],
    ['marathon', []],
  ])('finds the distance "%s"', (text, expectedIds) => {
    expect(findIds(text)).toEqual(expectedIds);
  });

  it.each([
    ['45 min', ['swim']],
    ['45m', ['swim']],
    ['45-minute', ['swim']],
    ['1h30', ['half']],
    ['1h 30', ['half']],
    ['1 h 30 min', ['half']],
    ['1 hour and 30 minutes', ['half']],
    ['1.5 hours', ['half']],
    ['1:30', ['half']],
    ['an hour', ['gym']],
    ['52:18', ['tenK']],
    ['2:05:00', ['ride']],
  ])('finds the duration "%s"', (text, expectedIds) => {
    expect(findIds(text)).toEqual(expectedIds);
  });

  it.each([
    ['> 5 mi', ['tenK', 'ride', 'half']],
    ['over 2 h', ['ride']],
    ['over 1 h', ['ride', 'half']],
    ['>=1h', ['ride', 'half', 'gym']],
    ['under 5 km', ['swim']],
    ['less than 40 minutes', ['jog']],
    ['sub 35', ['jog']],
    ['sub-2 half', ['half']],
    ['sub 5 km', ['swim']],
    ['20k+', ['ride', 'half']],
    ['5-11 km', ['tenK', 'jog']],
    ['3mi-7', ['tenK', 'jog']],
    ['between 30 and 50 min', ['swim', 'jog']],
    ['50 min to 1 h', ['tenK', 'gym']],
  ])('applies the bound "%s"', (text, expectedIds) => {
    expect(findIds(text)).toEqual(expectedIds);
  });

  it.each([
    ['march', ['half', 'jog']],
    ['2025', ['jog']],
    ['8 jan', ['gym']],
    ['jan 8', ['gym']],
    ['8th of January', ['gym']],
    ['Jan 8, 2026', ['gym']],
    ['8 jan 2025', []],
    ['2026-01-08', ['gym']],
    ['2026-03', ['half']],
    ['8/1', ['gym']],
    ['3/15', ['half']],
    ['8.1.26', ['gym']],
    ['sunday', ['half']],
    ['evening', ['gym']],
    ['16:40', ['ride']],
    ['6am', ['swim']],
    ['8-Jan-2026', ['gym']],
    ['4:40 pm', ['ride']],
  ])('finds the date or time "%s"', (text, expectedIds) => {
    expect(findIds(text)).toEqual(expectedIds);
  });

  it.each([
    ['last weekend', 'Sunday', '2026-05-10', ['may3', 'may2']],
    ['this weekend', 'Sunday', '2026-05-10', ['may10', 'may9']],
    ['last weekend', 'Monday', '2026-05-11', ['may10', 'may9']],
    ['this weekend', 'Friday', '2026-05-15', ['may10', 'may9']],
  ])('finds both days of "%s" on a %s', (text, _weekday, today, expectedIds) => {
    const history = [10, 9, 3, 2].map((day) => [
      `may${day}`,
      { startMs: new Date(2026, 4, day, 8).getTime() },
    ]);
    const context = { format: METRIC_FORMAT, nowMs: Date.parse(`${today}T20:00`) };

    const { matches } = searchWorkouts(buildIndex(Object.fromEntries(history)), text, context);

    expect(matches.map(({ summary }) => summary.id)).toEqual(expectedIds);
  });

  it.each([
    ['today', ['tenK']],
    ['yesterday', ['ride']],
    ['this week', ['tenK', 'ride']],
    ['last week', ['swim']],
    ['last month', ['swim']],
    ['last year', ['jog']],
    ['last friday', ['ride']],
    ['last 30 days', ['tenK', 'ride', 'swim']],
    ['past week', ['tenK', 'ride']],
    ['since april', ['tenK', 'ride', 'swim']],
    ['before december', ['jog']],
    ['after 8 may', ['tenK']],
    ['before 2026', ['jog']],
    ['2024-2025', ['jog']],
    ['from march to april', ['swim', 'half', 'jog']],
    ['nov-feb', ['gym']],
    ['feb to april 2025', ['jog']],
    ['1-8 may', ['ride']],
    ['may 1-8', ['ride']],
    ['1 mar to 10 mar', ['jog']],
    ['20 dec - 10 jan', ['gym']],
    ['nov 2025 to feb 2026', ['gym']],
    ['2026-03-01 to 2026-03-15', ['half']],
    ['between 2024 and 2025', ['jog']],
    ['last two weeks', ['tenK', 'ride', 'swim']],
    ['this morning', ['tenK']],
    ['since friday', ['tenK', 'ride']],
    ['after 4pm', ['ride', 'gym']],
    ['6pm to 7am', ['swim', 'gym']],
  ])('finds the period "%s"', (text, expectedIds) => {
    expect(findIds(text)).toEqual(expectedIds);
  });

  it.each([
    ['run march 2026', ['half']],
    ['my runs in march from strava', ['jog']],
    ['yesterday’s ride', ['ride']],
    ['run>20km', ['half']],
    ['may 10 km', ['tenK']],
    ['may 5-11 km', ['tenK']],
    ['a 10 km run', ['tenK']],
    ['over 20 garmin run', ['half']],
    ['1h30 21k', ['half']],
    ['1h 30 run', ['half']],
    ['run 2025 march to may', ['jog']],
    ['ride march', []],
  ])('requires every term of "%s"', (text, expectedIds) => {
    expect(findIds(text)).toEqual(expectedIds);
  });

  it.each([
    ['yesterday', 'ride'],
    ['half marathon', 'half'],
    ['8 january', 'gym'],
    ['cycling longer than 2 hours', 'ride'],
    ['5.5 kilometres', 'jog'],
    ['2 hours', 'ride'],
    ['swim last week', 'swim'],
    ['run from garmin', 'half'],
  ])('keeps the workout listed at each keystroke of "%s"', (text, expectedId) => {
    for (let length = 1; length <= text.length; length += 1) {
      const typedText = text.slice(0, length);
      expect({ typedText, ids: findIds(typedText) }).toEqual({
        typedText,
        ids: expect.arrayContaining([expectedId]),
      });
    }
  });

  it.each(['', '  ', '>', 'over', '(', '.*'])('lists everything for "%s"', (text) => {
    expect(findIds(text)).toEqual(ALL_IDS);
  });

  it('reads a number without a unit in the units of the athlete', () => {
    expect(findIds('over 20', US_FORMAT)).toEqual(['ride']);
  });

  it('reads a numeric date month first when the device does', () => {
    expect(findIds('5/8', US_FORMAT)).toEqual(['ride']);
  });

  it('reads a point as a date separator on a device with a decimal comma', () => {
    expect(findIds('28.04', GERMAN_FORMAT)).toEqual(['swim']);
  });

  it('finds a duration under ten minutes as its row shows it', () => {
    expect(findIds('6:52', METRIC_FORMAT, { mile: { durationSec: 412 } })).toEqual(['mile']);
  });

  it.each([
    ['5k+', ['run']],
    ['under 5k', []],
  ])('compares "%s" with 4,998 m as listed, 5.00 km', (text, expectedIds) => {
    expect(findIds(text, METRIC_FORMAT, { run: { distanceM: 4998 } })).toEqual(expectedIds);
  });

  it('does not take 1,900 m for 1k', () => {
    const history = { short: { distanceM: 1025 }, long: { distanceM: 1900 } };

    expect(findIds('1k', METRIC_FORMAT, history)).toEqual(['short']);
  });

  it.each([
    ['zurich', ['race']],
    ['knee', ['race']],
    ['mar 2026', []],
    ['mar', []],
    ['10k', ['park']],
    ['> 20 km', ['race']],
    ['trail', ['park']],
    ['after work', ['park']],
    ['ラン', ['park']],
  ])('finds "%s" among names and notes', (text, expectedIds) => {
    const history = {
      race: { title: 'Zürich Marathon', notes: 'Windy.\nLeft knee hurt', distanceM: 42_400 },
      park: { title: 'Trail 10k', notes: 'After work, not 20 km. 皇居ラン', distanceM: 9400 },
    };

    expect(findIds(text, METRIC_FORMAT, history)).toEqual(expectedIds);
  });

  it('compares dates in the zone of the workout', () => {
    const startMs = Date.parse('2025-12-31T22:00:00Z');
    const history = { tokyo: { startMs, timeZone: 'Asia/Tokyo' }, berlin: { startMs } };

    expect(findIds('1 jan 2026', METRIC_FORMAT, history)).toEqual(['tokyo']);
  });
});
