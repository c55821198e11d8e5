import { completeTask } from '@/utils/task';
import { buildSwim } from '@test/builders/swims';
import { buildSeries } from '@test/builders/workouts';
import { findMiscountedLengths } from './findMiscountedLengths';

describe('findMiscountedLengths', () => {
  it.each([
    ['a missed turn', [[30, 29, 61, 31, 30]], [{ action: 'split', index: 2, partCount: 2 }]],
    [
      'two missed turns',
      [
        [30, 29],
        [31, 88, 30],
      ],
      [{ action: 'split', index: 3, partCount: 3 }],
    ],
    [
      'a turn in the middle of the pool',
      [[30, 29, 12, 19, 31, 30]],
      [{ action: 'merge', index: 2 }],
    ],
    ['nothing in sprints with rests between them', [[30, 31, 30, 32, 30], [16], [16]], []],
    [
      'nothing in a slow set',
      [
        [25, 26, 25, 26, 25, 25],
        [48, 50, 49, 51, 50],
      ],
      [],
    ],
    ['nothing in too few lengths', [[30, 60, 30]], []],
  ])('finds %s', (_name, setsSec, expected) => {
    expect(completeTask(findMiscountedLengths(buildSwim(...setsSec)))).toEqual(expected);
  });

  it('finds no missed turn in a slow length with the usual strokes', () => {
    const swim = buildSwim([30, 29, 61, 31, 30]);
    const samples = swim.series.swimStrokes!.samples.map((sample) => ({ ...sample, value: 12 }));
    const series = { swimStrokes: buildSeries('swimStrokes', samples) };

    expect(completeTask(findMiscountedLengths({ ...swim, series }))).toEqual([]);
  });
});
