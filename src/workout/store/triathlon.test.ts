import { completeTask } from '@/utils/task';
import { ANDROID_CAPABILITIES } from '@test/builders/capabilities';
import { buildTriathlon } from '@test/builders/triathlon';
import { buildSample, buildSeries } from '@test/builders/workouts';
import type { WorkoutContent } from '../model/workout';
import { normalizeForStore } from './normalizeForStore';

function normalizeTriathlon(overrides: Partial<WorkoutContent>) {
  const series = { ...buildTriathlon().series, ...overrides.series };
  return completeTask(
    normalizeForStore(buildTriathlon({ ...overrides, series }), ANDROID_CAPABILITIES),
  );
}

describe('a triathlon from HealthKit in Health Connect', () => {
  it.each([
    ['power', 'ridePower', 210, 'runPower', 260],
    ['speed', 'rideSpeed', 8, 'runSpeed', 3],
  ] as const)(
    'has the %s of its ride and its run as one series',
    (kind, rideKind, rideValue, runKind, runValue) => {
      const rideSample = buildSample(800, 800, rideValue);
      const runSample = buildSample(2300, 2300, runValue);
      const series = {
        [runKind]: buildSeries(runKind, [runSample]),
        [rideKind]: buildSeries(rideKind, [rideSample]),
      };

      expect(normalizeTriathlon({ series })).toMatchObject({
        content: { series: { [kind]: { samples: [rideSample, runSample] } } },
        losses: [],
      });
    },
  );

  it('keeps its cycling cadence', () => {
    const series = { rideCadence: buildSeries('rideCadence', [buildSample(800, 800, 85)]) };

    expect(normalizeTriathlon({ series })).toMatchObject({ content: { series }, losses: [] });
  });

  it('reports the loss of its legs as a run', () => {
    expect(normalizeTriathlon({ activityType: 'running' }).losses).toEqual([{ type: 'legs' }]);
  });
});
