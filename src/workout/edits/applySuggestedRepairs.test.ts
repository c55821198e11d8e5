import { completeTask } from '@/utils/task';
import {
  createPulse,
  RECORDING_VARIANTS,
  simulateRecording,
  type Stage,
} from '@test/builders/simulatedRecording';
import { START_MS } from '@test/builders/workouts';
import { applySuggestedRepairs } from './applySuggestedRepairs';

function repeatStages(count: number, ...stages: Stage[]): Stage[] {
  return Array(count).fill(stages).flat();
}

describe.each(RECORDING_VARIANTS)(
  'applySuggestedRepairs for $activityType sampled every $intervalSec s',
  ({ speed, heartRate, ...plan }) => {
    const workout: Stage = [900, speed, heartRate];
    const trueTotals = simulateRecording({ ...plan, stages: [workout] }).totals;
    const repairRecording = (stages: Stage[], errors = {}) =>
      completeTask(applySuggestedRepairs(simulateRecording({ ...plan, stages, errors })));

    it.each([
      ['at the start', createPulse(0, 12, 75)],
      ['at the end', createPulse(890, 900, 75)],
      ['with a ramp on each side', createPulse(400, 420, 75, 6)],
    ])('removes a heart rate spike %s', (_name, error) => {
      const { series } = repairRecording([workout], { heartRate: error });

      const maxHeartRate = Math.max(...series.heartRate!.samples.map(({ value }) => value));
      expect(maxHeartRate - heartRate).toBeLessThan(16);
    });

    it.each([
      ['of 35 s', createPulse(400, 435, 700)],
      ['of 90 s', createPulse(400, 490, 700)],
      ['that takes several steps', createPulse(400, 420, 900, 4)],
    ])('removes the distance of a GPS jump %s', (_name, error) => {
      const { totals } = repairRecording([workout], { position: error });

      expect(totals.distance! / trueTotals.distance!).toBeCloseTo(1, 2);
    });

    it.each([
      ['an altitude spike', { altitude: createPulse(400, 440, 120) }],
      ['an altitude dropout at the end', { altitude: createPulse(860, 880, -400) }],
      ['a GPS jump', { position: createPulse(400, 420, 700), altitude: createPulse(400, 420, 90) }],
      ['a late calibration', { altitude: createPulse(0, 20, -300) }],
      ['a settling altimeter', { altitude: (offsetSec) => -600 * Math.exp(-offsetSec / 4) }],
    ])('removes the climb of %s', (_name, errors) => {
      const { totals } = repairRecording([workout], errors);

      expect(Math.abs(totals.elevation! - trueTotals.elevation!)).toBeLessThan(20);
    });

    const drive: Stage[] = [
      [120, 0, 85],
      [20, 5, 80],
      [200, 26, 80],
      [40, 0, 80],
      [200, 26, 80],
      [300, 1.3, 90],
    ];
    const rest: Stage[] = [
      [600, 0, 70],
      [40, 1.2, 85],
      [400, 0, 70],
      [30, 1.2, 85],
    ];
    it.each([
      ['a drive and the walk after it', drive],
      ['a rest with a few steps in it', rest],
    ])('cuts %s off the end', (_name, stages) => {
      expect(repairRecording([workout, ...stages]).endMs).toBe(START_MS + 900_000);
    });

    it('cuts a walk and the drive after it off the start', () => {
      const { startMs, endMs } = repairRecording([workout, ...drive].reverse());

      expect(endMs - startMs).toBe(900_000);
    });
  },
);

describe.each([1, 5])(
  'applySuggestedRepairs for real efforts sampled every %d s',
  (intervalSec) => {
    const run: Stage = [1200, 3.2, 150];

    it.each<[string, Stage[]]>([
      [
        'hard intervals and a walk',
        [run, ...repeatStages(5, [60, 7.8, 205], [90, 1.2, 110]), [300, 1.2, 100]],
      ],
      ['short sprints between long rests', [run, ...repeatStages(4, [300, 0, 95], [10, 8, 190])]],
      ['a sprint to the finish', [run, [60, 6, 214]]],
      ['exercises on the spot after a run', [run, [600, 0, 145]]],
      ['a ride after a run', [run, [900, 11, 145]]],
      ['a second run after a drive', [run, [300, 20, 90], [300, 3.2, 150]]],
      ['a long walk after a drive', [run, [300, 20, 90], [900, 1.4, 100]]],
      ['a walk home after a break', [run, [1500, 0, 75], [300, 1.4, 95]]],
      ['a steep climb after a break', [run, [900, 0, 75], [120, 0.8, 170]]],
    ])('keeps %s', (_name, stages) => {
      const content = simulateRecording({ stages, intervalSec });

      expect(completeTask(applySuggestedRepairs(content)) === content).toBe(true);
    });
  },
);
