import fc from 'fast-check';
import { searchWorkouts } from '@/history/search/searchWorkouts';
import { METRIC_FORMAT, US_FORMAT } from '@test/builders/formats';
import { buildIndex } from '@test/builders/history';
import { NOW_MS } from '@test/builders/workouts';
import { listSearchChips } from './searchChips';

/** Both are from today, Saturday 9 May 2026. */
const WORKOUTS = buildIndex({
  run: { distanceM: 45_200 },
  yoga: { activityType: 'yoga', distanceM: null, durationSec: 2700 },
});

function listLabels(text: string, format = METRIC_FORMAT) {
  const { terms } = searchWorkouts(WORKOUTS, text, { format, nowMs: NOW_MS });
  return listSearchChips(terms, format).map(({ label }) => label);
}

describe('listSearchChips', () => {
  it.each([
    ['march to may', ['March – May, any year']],
    ['dec 20-jan 5', ['20 Dec – 5 Jan, any year']],
    ['25-5 jan 2026', ['25 Dec 2025 – 5 Jan 2026']],
    ['2025 golf nov to feb', ['Golf', 'Nov 2025 – Feb 2026']],
    ['2024-2025 march to may', ['2024 – 2025', 'March – May, any year']],
    ['2020 to 2019', ['2019 – 2020']],
    ['since june', ['Since Jun 2025']],
    ['last june', ['Jun 2025']],
    ['3 days ago', ['6 May 2026']],
    ['this morning', ['9 May 2026', 'Morning']],
    ['1h 30 squash', ['About 1 h 30 min', 'Squash']],
    ['1h 30 march', ['About 1 h', '30 Mar, any year']],
    ['over 20 march', ['Over 20 km', 'March, any year']],
    ['100-400m', ['100 m – 400 m']],
    ['13.1 miles+', ['At least 13.1 mi']],
    ['sub 3:30 marathon', ['Under 3 h 30 min', 'Marathon']],
    ['gym garmin', ['Strength training and 8 more', '“garmin”']],
    ['yoga longer than', ['Yoga']],
  ])('shows "%s" as %j', (text, expectedLabels) => {
    expect(listLabels(text)).toEqual(expectedLabels);
  });

  it('names each reading that found a workout', () => {
    expect(listLabels('45')).toEqual(['About 45 km or About 45 min']);
  });

  it('follows the formats of the device', () => {
    expect(listLabels('5/8/26 after 6pm', US_FORMAT)).toEqual(['May 8, 2026', 'After 6:00 PM']);
  });

  it('reads an activity, a date and amounts alike in any order', () => {
    const phrasesArbitrary = fc
      .tuple(
        fc.constantFrom('swim', 'mountain bike', 'tennis', 'garmin'),
        fc.constantFrom(
          '1 dec to 15 dec',
          'dec 20 - jan 5',
          'nov 2025 to feb 2026',
          '2026-03-01 to 2026-03-15',
          '2025 march to may',
          'between 2019 and 2020',
          'last two weeks',
          'mar 2026',
          '8/1',
        ),
        fc.constantFrom('1k', '5-10 km', 'over 13.1 miles', '1500 m', '20k+'),
        fc.constantFrom('1h30', '1 h 30 min', 'under 2 hours', 'between 30 and 50 min', '20 min'),
      )
      .chain((phrases) => fc.shuffledSubarray(phrases, { minLength: phrases.length }));
    const property = fc.property(phrasesArbitrary, (phrases) => {
      expect(listLabels(phrases.join(' '))).toEqual(phrases.flatMap((text) => listLabels(text)));
    });

    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it('gives a readable label, whatever is typed', () => {
    const words = ['last', 'since', 'sub', 'to', 'or', 'ago', 'h', 'm', 'am', 'jan'];
    const fragments = [...words, '0', '9', '30', '999', '2026', ...'    .,:/-+<[\\é🏃'];
    const property = fc.property(fc.array(fc.constantFrom(...fragments)), (parts) => {
      expect(listLabels(parts.join('')).join()).not.toMatch(/NaN|undefined/);
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
