import { createLap } from '@/workout/model/laps';
import { analyzeContent } from '@test/builders/analysis';
import { buildRange, buildRecordedRun } from '@test/builders/workouts';

describe('computeLaps', () => {
  it('measures a lap without a stored distance from the samples', () => {
    const { laps } = analyzeContent(buildRecordedRun());

    expect(laps[1]).toMatchObject({
      label: '2',
      activeSec: 1500,
      distance: { value: '5.00', unit: 'km' },
      pace: { value: '5:00', unit: '/km' },
      heartRate: { value: '160', unit: 'bpm' },
    });
  });

  it('prefers the stored distance of a lap', () => {
    const content = buildRecordedRun({
      laps: [createLap({ ...buildRange(0, 1500), distanceM: 4800 })],
    });

    expect(analyzeContent(content).laps[0].distance?.value).toBe('4.80');
  });

  it('gives no lap distance where nothing divides the total', () => {
    const { laps } = analyzeContent(buildRecordedRun({ route: [], series: {} }));

    expect(laps[0].distance).toBeNull();
  });

  it.each([3600, 3598])('omits a single lap of %d s in a workout of 3600 s', (endSec) => {
    const content = buildRecordedRun({
      laps: [createLap({ ...buildRange(0, endSec), distanceM: 10_000 })],
    });

    expect(analyzeContent(content).laps).toEqual([]);
  });
});
