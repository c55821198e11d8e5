import { completeTask } from '@/utils/task';
import { buildContent, buildRange, buildSample, buildSeries } from '@test/builders/workouts';
import { computeHeartRateZones } from './heartRateZones';

/** Each entry of `bpmByOffsetSec` is one sample of a workout of 50 minutes. The maximum is 189. */
function computeZones(bpmByOffsetSec: Record<number, number>, overrides = {}) {
  const samples = Object.entries(bpmByOffsetSec).map(([offsetSec, bpm]) =>
    buildSample(Number(offsetSec), Number(offsetSec), bpm),
  );
  const series = { heartRate: buildSeries('heartRate', samples) };
  return completeTask(computeHeartRateZones(buildContent({ series, ...overrides }), 189));
}

describe('computeHeartRateZones', () => {
  it('starts the zones at 60, 70, 80 and 90% of the maximum', () => {
    expect(computeZones({ 0: 100 }).map(({ rangeText }) => rangeText)).toEqual([
      'under 113',
      '113–131',
      '132–150',
      '151–169',
      '170 and up',
    ]);
  });

  it.each([
    [
      'a value at a bound in the zone that names it',
      { 0: 112, 10: 113, 20: 131.6, 30: 169, 40: 170 },
      {},
      [10, 10, 10, 10, 10],
    ],
    ['a value above the maximum in zone 5', { 0: 200, 10: 200 }, {}, [0, 0, 0, 0, 20]],
    ['no gap in the recording', { 0: 100, 10: 100, 20: 100, 900: 140 }, {}, [30, 0, 10, 0, 0]],
    ['no pause', { 0: 100, 10: 140, 20: 100 }, { pauses: [buildRange(10, 20)] }, [20, 0, 0, 0, 0]],
    ['no time after the end', { 0: 100, 10: 100, 20: 140 }, buildRange(0, 15), [15, 0, 0, 0, 0]],
  ])('counts %s', (_title, bpmByOffsetSec, overrides, expectedSec) => {
    const zones = computeZones(bpmByOffsetSec, overrides);

    expect(zones.map(({ activeSec }) => activeSec)).toEqual(expectedSec);
  });
});
