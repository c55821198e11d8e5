import { completeTask } from '@/utils/task';
import { ANDROID_CAPABILITIES } from '@test/builders/capabilities';
import { buildTriathlon } from '@test/builders/triathlon';
import { buildSample, buildSeries } from '@test/builders/workouts';
import type { WorkoutContent } from '../model/workout';
import { normalizeForStore } from './normalizeForStore';

function normalizeTriathlon(overrides: Partial<WorkoutContent>) {
  return completeTask(normalizeForStore(buildTriathlon(overrides), ANDROID_CAPABILITIES));
}

describe('a triathlon from HealthKit in Health Connect', () => {
  it('has the power of its ride and its run as one series', () => {
    const [rideSample, runSample] = [buildSample(800, 800, 210), buildSample(2300, 2300, 260)];
    const series = {
      runPower: buildSeries('runPower', [runSample]),
      ridePower: buildSeries('ridePower', [rideSample]),
    };

    expect(normalizeTriathlon({ series })).toMatchObject({
      content: { series: { power: { samples: [rideSample, runSample] } } },
      losses: [],
    });
  });

  it('reports the loss of its cycling cadence', () => {
    const series = { rideCadence: buildSeries('rideCadence', [buildSample(800, 800, 85)]) };

    expect(normalizeTriathlon({ series }).losses).toEqual([
      { type: 'metric', kind: 'rideCadence' },
    ]);
  });

  it('reports the loss of its legs as a run', () => {
    expect(normalizeTriathlon({ activityType: 'running' }).losses).toEqual([{ type: 'legs' }]);
  });
});
