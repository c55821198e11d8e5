import { completeTask } from '@/utils/task';
import { buildSample, START_MS } from '@test/builders/workouts';
import { resolveNestedSamples } from './resolveNestedSamples';

/** Each row is a start and an end in seconds, and a value. */
function resolveRows(rows: number[][]): number[][] {
  const samples = rows.map(([fromSec, toSec, value]) => buildSample(fromSec, toSec, value));
  return completeTask(resolveNestedSamples(samples)).map(({ startMs, endMs, value }) => [
    (startMs - START_MS) / 1000,
    (endMs - START_MS) / 1000,
    Number(value.toFixed(6)),
  ]);
}

// prettier-ignore
const CASES = [
  ['keeps samples that only overlap',
    [[0, 61, 200], [60, 120, 200]], [[0, 61, 200], [60, 120, 200]]],
  ['keeps an instant inside a sample',
    [[0, 60, 200], [30, 30, 5]], [[0, 60, 200], [30, 30, 5]]],
  ['replaces a total with its parts',
    [[0, 240, 400], [0, 60, 100], [60, 120, 300]], [[0, 60, 100], [60, 120, 300]]],
  ['scales parts that nearly reach the total, and leaves idle time empty',
    [[0, 240, 440], [0, 60, 100], [60, 120, 300]], [[0, 60, 110], [60, 120, 330]]],
  ['fills time that the parts did not record',
    [[0, 240, 800], [0, 60, 200], [180, 240, 200]], [[0, 60, 200], [60, 180, 400], [180, 240, 200]]],
  ['keeps a total whose parts are all zero',
    [[0, 240, 400], [0, 60, 0]], [[0, 240, 400]]],
  ['keeps the parts of a total of zero',
    [[0, 240, 0], [0, 60, 100]], [[0, 60, 100]]],
  ['counts a repeated sample once',
    [[0, 60, 200], [0, 60, 200], [60, 120, 50]], [[0, 60, 200], [60, 120, 50]]],
  ['counts a total, its laps and their minutes once',
    [[0, 180, 600], [0, 120, 300], [0, 60, 100], [60, 120, 200], [120, 180, 300]],
    [[0, 60, 100], [60, 120, 200], [120, 180, 300]]],
  ['divides a minute between the two laps that it crosses',
    [[0, 90, 300], [0, 60, 100], [60, 120, 100], [90, 180, 150], [120, 180, 100]],
    [[0, 60, 200], [60, 90, 100], [90, 120, 50], [120, 180, 100]]],
];

describe('resolveNestedSamples', () => {
  it.each(CASES)('%s', (_title, rows, expectedRows) => {
    expect(resolveRows(rows)).toEqual(expectedRows);
  });
});
