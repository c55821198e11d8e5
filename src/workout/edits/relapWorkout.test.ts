import { completeTask } from '@/utils/task';
import { analyzeContent } from '@test/builders/analysis';
import {
  buildContent,
  buildRange,
  buildRecordedRun,
  buildSample,
  buildSeries,
} from '@test/builders/workouts';
import { createLap } from '../model/laps';
import { relapWorkout, type LapRule } from './relapWorkout';

const RECORDED_LAPS = [
  createLap({ ...buildRange(0, 600), distanceM: 2001, energyKcal: 140 }),
  createLap({ ...buildRange(600, 1500), distanceM: 2999, energyKcal: 210 }),
  createLap({ ...buildRange(2100, 3600), distanceM: 5000, energyKcal: 350 }),
];

function listNewLaps(rule: LapRule, content = buildRecordedRun({ laps: RECORDED_LAPS })) {
  return completeTask(relapWorkout(content, rule))?.laps;
}

describe('relapWorkout', () => {
  it('makes laps by distance, with the remainder last', () => {
    expect(listNewLaps({ by: 'distance', intervalM: 4000 })).toMatchObject([
      { ...buildRange(0, 1200), distanceM: 4000, energyKcal: 280 },
      { ...buildRange(1200, 3000), distanceM: 4000, energyKcal: 280 },
      { ...buildRange(3000, 3600), distanceM: 2000, energyKcal: 140 },
    ]);
  });

  it('makes no empty lap after a distance that the interval divides', () => {
    expect(listNewLaps({ by: 'distance', intervalM: 1000 })).toHaveLength(10);
  });

  it('makes laps by active time', () => {
    expect(listNewLaps({ by: 'time', intervalMs: 1_800_000 })).toMatchObject([
      buildRange(0, 2400),
      buildRange(2400, 3600),
    ]);
  });

  describe('where only long parts divide the distance', () => {
    const distance = buildSeries('distance', [
      buildSample(0, 1500, 5000),
      buildSample(1500, 3000, 5000),
    ]);
    const joinedTotals = buildContent({ totals: { distance: 10_000 }, series: { distance } });

    it('makes no laps by distance', () => {
      expect(listNewLaps({ by: 'distance', intervalM: 1000 }, joinedTotals)).toBeUndefined();
    });

    it('gives laps by time no distance', () => {
      const laps = listNewLaps({ by: 'time', intervalMs: 1_000_000 }, joinedTotals);

      expect(laps.map(({ distanceM }) => distanceM)).toEqual([null, null, null]);
    });
  });

  it('measures the two laps at a moved mark, and keeps the other as recorded', () => {
    expect(listNewLaps({ by: 'marks', offsetsMs: [300_000, 1_500_000] })).toEqual([
      createLap({ ...buildRange(0, 300), distanceM: 1000, energyKcal: 70 }),
      createLap({ ...buildRange(300, 1500), distanceM: 4000, energyKcal: 280 }),
      RECORDED_LAPS[2],
    ]);
  });

  it('leaves only the segments when no mark is left', () => {
    const segment = createLap({ ...buildRange(0, 100), kind: 'segment' });

    expect(
      listNewLaps(
        { by: 'marks', offsetsMs: [] },
        buildRecordedRun({ laps: [segment, ...RECORDED_LAPS] }),
      ),
    ).toEqual([segment]);
  });

  it.each<LapRule>([
    { by: 'time', intervalMs: 420_000 },
    { by: 'marks', offsetsMs: [] },
  ])('keeps the splits that only the recorded laps gave, after %j', (rule) => {
    const content = buildContent({
      ...buildRange(0, 900),
      totals: { distance: 3000 },
      laps: [buildRange(0, 240), buildRange(240, 600), buildRange(600, 900)].map((range) =>
        createLap({ ...range, distanceM: 1000 }),
      ),
    });

    const { splits } = analyzeContent(completeTask(relapWorkout(content, rule))!);

    expect(splits!.segments.map(({ activeSec }) => activeSec)).toEqual([240, 360, 300]);
  });

  it('gives the laps of a workout with only a total no distance', () => {
    expect(
      listNewLaps(
        { by: 'time', intervalMs: 1_500_000 },
        buildContent({ totals: { distance: 10_000 } }),
      ),
    ).toMatchObject([{ distanceM: null }, { distanceM: null }]);
  });

  it('cannot make laps by distance from a total alone', () => {
    expect(
      listNewLaps(
        { by: 'distance', intervalM: 1000 },
        buildContent({ totals: { distance: 10_000 } }),
      ),
    ).toBeUndefined();
  });
});
