import { completeTask } from '@/utils/task';
import { buildContent, buildRange, buildSample, buildSeries } from '@test/builders/workouts';
import { convertCadenceToSteps, convertStepsToCadence } from './stepCadence';

describe('convertStepsToCadence', () => {
  it('returns the steps per minute of each sample', () => {
    const cadence = completeTask(
      convertStepsToCadence(buildSeries('steps', [buildSample(0, 30, 84)])),
    );

    expect(cadence.samples).toEqual([buildSample(0, 30, 168)]);
  });
});

describe('convertCadenceToSteps', () => {
  const cadence = buildSeries('cadence', [buildSample(0, 0, 120), buildSample(30, 30, 180)]);

  it('ends the last step sample with the workout', () => {
    const steps = completeTask(
      convertCadenceToSteps(cadence.samples, buildContent(buildRange(0, 40))),
    );

    expect(steps).toEqual([buildSample(0, 30, 60), buildSample(30, 40, 30)]);
  });

  it('counts no steps in a pause', () => {
    const content = buildContent({ pauses: [buildRange(10, 30)] });

    const steps = completeTask(convertCadenceToSteps(cadence.samples, content));

    expect(steps[0]).toEqual(buildSample(0, 10, 20));
  });
});
