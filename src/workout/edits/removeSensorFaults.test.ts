import { completeTask } from '@/utils/task';
import { buildInstantSeries } from '@test/builders/repair';
import { buildContent, buildRange } from '@test/builders/workouts';
import type { SeriesByKind } from '../model/metric';
import { removeSensorFaults } from './removeSensorFaults';

function listCleanValues(kind: 'heartRate' | 'power', series: SeriesByKind) {
  const { content } = completeTask(removeSensorFaults(buildContent({ series }), kind));
  return content.series[kind]?.samples.map((sample) => sample.value);
}

describe('removeSensorFaults for heart rate', () => {
  it.each([
    { name: 'a spike', values: [140, 141, 215, 220, 143], expected: [140, 141, 143] },
    { name: 'a dropout to zero', values: [140, 0, 0, 142], expected: [140, 142] },
    {
      name: 'a dropout that recovers slowly',
      values: [149, 75, 95, 115, 140],
      expected: [149, 140],
    },
    { name: 'an impossible last value', values: [140, 255], expected: [140] },
  ])('removes $name', ({ values, expected }) => {
    const heartRate = buildInstantSeries('heartRate', values);

    expect(listCleanValues('heartRate', { heartRate })).toEqual(expected);
  });

  it.each([
    { name: 'a hard interval', values: [120, 145, 170, 185, 160, 135], intervalSec: 5 },
    { name: 'a rise between sparse samples', values: [100, 160, 105], intervalSec: 30 },
    {
      name: 'the jump when the sensor finds the pulse',
      values: [70, 70, 135, 136],
      intervalSec: 1,
    },
    {
      name: 'a sprint after which the sensor loses the pulse',
      values: [...Array(60).fill(135), 150, 165, 180, 195, ...Array(60).fill(130)],
      intervalSec: 5,
    },
    {
      name: 'true values between two long dropouts',
      values: [...Array(150).fill(150), ...Array(80).fill(70), 150, 150, ...Array(80).fill(70)],
      intervalSec: 1,
    },
  ])('keeps $name', ({ values, intervalSec }) => {
    const heartRate = buildInstantSeries('heartRate', values, intervalSec);

    expect(listCleanValues('heartRate', { heartRate })).toEqual(values);
  });

  it('removes an extreme value between samples a minute apart', () => {
    const heartRate = buildInstantSeries('heartRate', [150, 228, 152], 60);

    expect(listCleanValues('heartRate', { heartRate })).toEqual([150, 152]);
  });

  it('removes the first three minutes of a dry chest strap', () => {
    const trueValues = Array(200).fill(130);
    const heartRate = buildInstantSeries('heartRate', [...Array(36).fill(208), ...trueValues], 5);

    expect(listCleanValues('heartRate', { heartRate })).toEqual(trueValues);
  });

  it('removes a series that has only impossible values', () => {
    const heartRate = buildInstantSeries('heartRate', [0, 0]);

    expect(listCleanValues('heartRate', { heartRate })).toBeUndefined();
  });

  it('reports consecutive samples as one fault', () => {
    const series = { heartRate: buildInstantSeries('heartRate', [140, 215, 220, 143]) };

    const { faults } = completeTask(removeSensorFaults(buildContent({ series }), 'heartRate'));

    expect(faults).toEqual([buildRange(1, 2)]);
  });
});

describe('removeSensorFaults for power', () => {
  it('removes a spike', () => {
    const power = buildInstantSeries('power', [200, 1900, 210]);

    expect(listCleanValues('power', { power })).toEqual([200, 210]);
  });

  it('keeps a sprint', () => {
    const values = [200, 1100, 1200, 1050, 800, 400, 150];

    const power = buildInstantSeries('power', values);

    expect(listCleanValues('power', { power })).toEqual(values);
  });

  it('keeps the zeros of a stop whose cadence lags', () => {
    const values = [200, 0, 0, 0, 0, 210];
    const power = buildInstantSeries('power', values);
    const cadence = buildInstantSeries('cadence', [85, 85, 0, 0, 8, 85]);

    expect(listCleanValues('power', { power, cadence })).toEqual(values);
  });

  it.each([
    { name: 'removes zeros while the pedals turn', rpm: 85, expected: [200, 210] },
    { name: 'keeps zeros while the pedals slow down', rpm: 50, expected: [200, 0, 0, 210] },
    { name: 'keeps zeros while coasting', rpm: 0, expected: [200, 0, 0, 210] },
  ])('$name', ({ rpm, expected }) => {
    const power = buildInstantSeries('power', [200, 0, 0, 210]);
    const cadence = buildInstantSeries('cadence', [85, rpm, rpm, 85]);

    expect(listCleanValues('power', { power, cadence })).toEqual(expected);
  });
});
