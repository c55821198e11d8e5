import { completeTask } from '@/utils/task';
import { METRIC_FORMAT, US_FORMAT } from '@test/builders/formats';
import { buildContent, buildRange, buildRecordedRun } from '@test/builders/workouts';
import { describeLapRange, parseLapRule } from './describeLaps';
import { createRangePreview } from './rangePreview';

describe('parseLapRule', () => {
  it.each([
    ['0,4', 'distance', METRIC_FORMAT, { by: 'distance', intervalM: 400 }],
    ['1', 'distance', US_FORMAT, { by: 'distance', intervalM: 1609.344 }],
    ['2:30', 'time', METRIC_FORMAT, { by: 'time', intervalMs: 150_000 }],
  ] as const)('reads “%s” as a %s', (text, measure, format, rule) => {
    expect(parseLapRule(text, measure, buildRecordedRun(), format)).toEqual({ rule, error: null });
  });

  it.each([
    ['400', 'distance', 'Enter 0.03 to 10 km.'],
    ['0', 'distance', 'Enter 0.03 to 10 km.'],
    ['0:01', 'time', 'Enter 0:10 to 50:00.'],
  ] as const)('refuses “%s” as a %s', (text, measure, error) => {
    expect(parseLapRule(text, measure, buildRecordedRun(), METRIC_FORMAT)).toEqual({
      rule: null,
      error,
    });
  });
});

describe('describeLapRange', () => {
  it.each([
    ['2.00 km · 10:00', buildRecordedRun()],
    ['10:00', buildContent({ totals: { distance: 10_000, energy: 700 } })],
  ])('gives %s', (expectedText, content) => {
    const preview = completeTask(createRangePreview(content, 'prorate'));

    expect(describeLapRange(preview, buildRange(0, 600), METRIC_FORMAT)).toBe(expectedText);
  });
});
