import { METRIC_FORMAT, US_FORMAT } from '@test/builders/formats';
import { formatMetric, formatPaceOrSpeed, joinMeasurement } from './metricFormat';

describe('formatMetric', () => {
  it.each([
    ['distance', 10_000, 'running', '10.00 km', '6.21 mi'],
    ['distance', 2000, 'poolSwimming', '2,000 m', '2,187 yd'],
    ['elevation', 186, 'running', '186 m', '610 ft'],
    ['speed', 10, 'cycling', '36.0 km/h', '22.4 mph'],
    ['cadence', 85, 'cycling', '85 rpm', '85 rpm'],
    ['verticalOscillation', 0.088, 'running', '8.8 cm', '3.5 in'],
    ['groundContactTime', 0.245, 'running', '245 ms', '245 ms'],
    ['effortScore', 7, 'running', '7 Hard', '7 Hard'],
  ] as const)('formats %s %d of %s as %s or %s', (kind, value, activityType, ...expectedTexts) => {
    const texts = [METRIC_FORMAT, US_FORMAT].map((format) =>
      joinMeasurement(formatMetric(kind, value, activityType, format)),
    );

    expect(texts).toEqual(expectedTexts);
  });
});

describe('formatPaceOrSpeed', () => {
  it.each([
    ['running', { value: '10:00', unit: '/km' }],
    ['poolSwimming', { value: '1:00', unit: '/100 m' }],
    ['rowing', { value: '5:00', unit: '/500 m' }],
    ['cycling', { value: '6.0', unit: 'km/h' }],
    ['tennis', null],
  ] as const)('uses the pace style of %s', (activityType, expectedMeasurement) => {
    expect(formatPaceOrSpeed(1000, 600, activityType, METRIC_FORMAT)).toEqual(expectedMeasurement);
  });

  it.each([0, null])('has no pace for a distance of %s', (distanceM) => {
    expect(formatPaceOrSpeed(distanceM, 600, 'running', METRIC_FORMAT)).toBeNull();
  });
});
