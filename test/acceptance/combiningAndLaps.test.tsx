import { screen } from '@testing-library/react-native';
import { createTwoDeviceRide } from '@dev/sampleData/twoDeviceRide';
import { createSeedContent } from '@dev/sampleData/workoutSeed';
import { analyzeContent, readSegmentTable } from '../builders/analysis';
import { buildProblemWorkout } from '../builders/repair';
import { NOW_MS } from '../builders/workouts';
import { pressRepairTool } from '../openRepairTool';
import { pressButton, pressControl } from '../renderApp';
import { repairAndRestore } from '../repairSteps';

describe('repairing, saving and restoring', () => {
  it('combines the two recordings of a ride from Duplicates', async () => {
    const { originals, saved, restored } = await repairAndRestore(
      createTwoDeviceRide(NOW_MS).map(createSeedContent),
      async () => {
        await pressButton('2 workouts may need a fix');
        await pressButton('Compare');
        await pressButton('Combine into one');
        await screen.findByText('Watch was 12 s ahead, going by the route');
      },
    );

    const [computer, watch] = originals;
    expect(saved).toMatchObject([
      {
        endMs: computer.endMs,
        route: computer.route,
        laps: computer.laps,
        totals: { distance: expect.closeTo(30_370), energy: expect.closeTo(702) },
        series: {
          power: computer.series.power,
          heartRate: { samples: { length: watch.series.heartRate.samples.length } },
        },
      },
    ]);
    expect(restored).toEqual(originals);
  });

  it('adds a missed lap mark', async () => {
    const { originals, saved, restored } = await repairAndRestore(
      [buildProblemWorkout('missedLap')],
      async () => {
        await pressButton(/^Running, /);
        await pressRepairTool('Laps');
        await pressControl('radio', /^Lap 3, /);
        await pressButton('Add mark in the middle: Lap 3 of 6');
      },
    );

    const [, ...lapRows] = readSegmentTable(analyzeContent(saved[0]), 'Laps');
    expect(lapRows.map(([, distance]) => distance)).toEqual(Array(7).fill('1.00'));
    expect(restored).toEqual(originals);
  });

  it('corrects the pool and the miscounted lengths of a swim', async () => {
    const { originals, saved, restored } = await repairAndRestore(
      [buildProblemWorkout('miscountedLengths')],
      async () => {
        await pressButton(/^Pool swim, /);
        await pressRepairTool('Lengths');
        await pressButton('Split length 14');
        await pressButton('Merge lengths 28 and 29');
        await pressControl('radio', '25 yd');
      },
    );

    expect(analyzeContent(saved[0]).swim.sets.map(({ title }) => title)).toEqual([
      '200 yd freestyle',
      '200 yd freestyle',
      '200 yd backstroke',
      '200 yd freestyle',
      '200 yd breaststroke',
    ]);
    expect(restored).toEqual(originals);
  });
});
