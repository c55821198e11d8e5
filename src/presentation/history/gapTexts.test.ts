import { METRIC_FORMAT, US_FORMAT } from '@test/builders/formats';
import { describeUsualTraining, formatGapDates } from './gapTexts';

describe('formatGapDates', () => {
  it.each([
    ['12–22 Oct 2026', '2026-10-22', METRIC_FORMAT],
    ['Oct 12–22, 2026', '2026-10-22', US_FORMAT],
    ['12 Oct – 2 Nov 2026', '2026-11-02', METRIC_FORMAT],
    ['12 Oct 2026 – 22 Oct 2027', '2027-10-22', METRIC_FORMAT],
  ])('formats "%s"', (expectedText, to, format) => {
    expect(formatGapDates({ from: '2026-10-12', to }, format)).toBe(expectedText);
  });
});

describe('describeUsualTraining', () => {
  it.each([
    [1, 'every day'],
    [1.4, 'five days a week'],
    [3.5, 'twice a week'],
    [7, 'once a week'],
    [20, 'every 3 weeks'],
  ])('describes an interval of %d days as "%s"', (intervalDays, expectedText) => {
    expect(describeUsualTraining(intervalDays)).toBe(`You usually train ${expectedText}.`);
  });
});
