import { completeTask } from '@/utils/task';
import { buildSample } from '@test/builders/workouts';
import { findPowerOutliers } from './findPowerOutliers';

const POWER = [250, 250, 0, 0, 0, 250].map((value, second) => buildSample(second, second, value));

function buildStepCadence(seconds) {
  return seconds.map((second) => buildSample(second, second + 1, 170));
}

describe('three seconds without power', () => {
  it('are a dropout while the steps go on', () => {
    expect(completeTask(findPowerOutliers(POWER, buildStepCadence([0, 1, 2, 3, 4, 5])))).toEqual([
      { startIndex: 2, endIndex: 5 },
    ]);
  });

  it.each([
    ['have a gap there', buildStepCadence([0, 1, 5])],
    ['are counted per minute', [buildSample(0, 60, 160)]],
  ])('are no dropout when the steps %s', (_name, cadence) => {
    expect(completeTask(findPowerOutliers(POWER, cadence))).toEqual([]);
  });
});
