import { METRIC_FORMAT } from '@test/builders/formats';
import { parseMaxHeartRate } from './maxHeartRate';

describe('parseMaxHeartRate', () => {
  it.each([
    [' 189 ', 189],
    ['188,6', 189],
    ['100', 100],
    ['250', 250],
    ['99', null],
    ['251', null],
    ['', null],
    ['high', null],
  ])('reads %j as %p', (text, expectedBpm) => {
    expect(parseMaxHeartRate(text, METRIC_FORMAT)).toBe(expectedBpm);
  });
});
