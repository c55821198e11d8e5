import { METRIC_FORMAT } from '@test/builders/formats';
import { formatCount } from './textFormat';

describe('formatCount', () => {
  it.each([
    [1, '1 point'],
    [3138, '3,138 points'],
  ])('formats %d as %s', (count, expectedText) => {
    expect(formatCount(count, 'point', METRIC_FORMAT)).toBe(expectedText);
  });
});
