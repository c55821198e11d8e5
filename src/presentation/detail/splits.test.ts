import { analyzeContent, buildPacedWorkout, buildSteadyWorkout } from '@test/builders/analysis';
import { METRIC_FORMAT, US_FORMAT } from '@test/builders/formats';
import { buildRange, buildRecordedRun } from '@test/builders/workouts';
import { describeFastestSplit } from './splits';

/** 1 km in 5:00, 1 km in 4:00 and 500 m in 1:00. */
const PROGRESSION_RUN = buildPacedWorkout([200, 200, 200, 200, 200, 250, 250, 250, 250, 500]);

describe('computeSplits', () => {
  it('gives the pace of each kilometer and of the remainder', () => {
    const { splits } = analyzeContent(PROGRESSION_RUN);

    expect(splits?.segments.map(({ label, pace }) => [label, pace?.value])).toEqual([
      ['1', '5:00'],
      ['2', '4:00'],
      ['2.5', '2:00'],
    ]);
  });

  it('does not count a pause in the time of a split', () => {
    const { splits } = analyzeContent(buildRecordedRun(), { format: US_FORMAT });

    expect(splits?.segments.map(({ pace }) => pace?.value)).toEqual(Array(7).fill('8:03'));
  });

  it('counts the time without movement at the start and the end', () => {
    const { splits } = analyzeContent({ ...PROGRESSION_RUN, ...buildRange(-10, 620) });

    expect(splits?.segments.map(({ activeSec }) => activeSec)).toEqual([310, 240, 80]);
  });

  it('ends at a total that differs slightly from the sum of the samples', () => {
    const { splits } = analyzeContent({ ...PROGRESSION_RUN, totals: { distance: 2600 } });

    expect(splits?.segments.at(-1)?.label).toBe('2.6');
  });

  it('gives the elevation change and average heart rate of a split', () => {
    const { splits } = analyzeContent(buildRecordedRun());

    expect(splits?.segments[6]).toMatchObject({
      elevationChange: { value: '+10', unit: 'm' },
      heartRate: { value: '160', unit: 'bpm' },
    });
  });

  it.each([
    ['running', 42_195, '1 km', 43, METRIC_FORMAT],
    ['running', 42_195, '1 mi', 27, US_FORMAT],
    ['running', 5004, '1 km', 5, METRIC_FORMAT],
    ['cycling', 18_000, '1 km', 18, METRIC_FORMAT],
    ['cycling', 61_800, '5 km', 13, METRIC_FORMAT],
    ['cycling', 203_400, '10 km', 21, METRIC_FORMAT],
    ['cycling', 262_000, '20 km', 14, METRIC_FORMAT],
    ['poolSwimming', 2000, '100 m', 20, METRIC_FORMAT],
    ['poolSwimming', 1828.8, '100 yd', 20, US_FORMAT],
    ['openWaterSwimming', 5000, '500 m', 10, METRIC_FORMAT],
    ['indoorRowing', 6000, '500 m', 12, US_FORMAT],
  ] as const)(
    'divides %s of %d m by %s into %d splits',
    (activityType, totalM, expectedLength, expectedCount, format) => {
      const { splits } = analyzeContent(buildSteadyWorkout(totalM, activityType), { format });

      expect(`${splits?.segments[0].label} ${splits?.unitLabel}`).toBe(expectedLength);
      expect(splits?.segments).toHaveLength(expectedCount);
    },
  );

  it.each([
    ['a run shorter than one split', buildSteadyWorkout(800)],
    ['an activity without a pace', buildSteadyWorkout(4000, 'tennis')],
  ])('gives no splits for %s', (_title, content) => {
    expect(analyzeContent(content).splits).toBeNull();
  });
});

describe('describeFastestSplit', () => {
  it('names the fastest full split, and not a faster remainder', () => {
    const { splits } = analyzeContent(PROGRESSION_RUN);

    expect(describeFastestSplit(splits!)).toBe('Fastest: 1–2 km · 4:00 /km');
  });
});
