import { completeTask } from '@/utils/task';
import { findRecordingFaults } from '@/workout/edits/cleanUpWorkout';
import { METRIC_FORMAT } from '@test/builders/formats';
import { buildInstantSeries } from '@test/builders/repair';
import { buildContent } from '@test/builders/workouts';
import { describeFinding } from './describeFinding';

describe('describeFinding', () => {
  it.each<[string, 'heartRate' | 'power', number[], string]>([
    [
      'the maximum for a power spike',
      'power',
      [200, 1900, 210],
      'Max power goes from 1,900 to 210 W.',
    ],
    [
      'the maximum for a heart rate spike',
      'heartRate',
      [140, 215, 143],
      'Max heart rate goes from 215 to 143 bpm.',
    ],
    [
      'the average for a dropout',
      'heartRate',
      [150, 0, 150],
      'Avg heart rate goes from 100 to 150 bpm.',
    ],
    [
      'no stat when none changes',
      'heartRate',
      [...Array(999).fill(150), 0],
      'Your figures stay the same.',
    ],
  ])('names %s', (_name, kind, values, expected) => {
    const content = buildContent({ series: { [kind]: buildInstantSeries(kind, values) } });
    const [finding] = completeTask(findRecordingFaults(content, [kind]));

    const { effect } = completeTask(describeFinding(finding, METRIC_FORMAT));

    expect(effect).toBe(`Removes spikes and dropouts. ${expected}`);
  });
});
