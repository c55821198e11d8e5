import { LONG_DISTANCE_UNITS } from '@/workout/model/units';
import { METRIC_FORMAT, US_FORMAT } from '@test/builders/formats';
import { DURATION_UNIT, parseBoundTexts } from './filterBounds';

describe('parseBoundTexts', () => {
  it('converts miles to meters and leaves an empty bound open', () => {
    const texts = { minText: '0,5', maxText: '' };

    const bounds = parseBoundTexts(texts, LONG_DISTANCE_UNITS.imperial, US_FORMAT);

    expect(bounds).toEqual({ min: 804.672, max: null, error: null });
  });

  it.each([
    ['ten', '', { fieldName: 'minText', message: 'Enter a number, like 12.5.' }],
    ['', '-5', { fieldName: 'maxText', message: 'Enter a number that is not negative.' }],
    ['60', '30', { fieldName: 'maxText', message: 'Enter 60 min or more.' }],
  ])('rejects "%s" to "%s"', (minText, maxText, error) => {
    const bounds = parseBoundTexts({ minText, maxText }, DURATION_UNIT, METRIC_FORMAT);

    expect(bounds).toEqual({ min: null, max: null, error });
  });
});
