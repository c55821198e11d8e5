import type { SampledMetricKind } from '@/workout/model/metric';
import { buildBatchDevice, importContents, launchBatchServices } from '@test/builders/batches';
import {
  buildContent,
  buildPoint,
  buildRange,
  buildSample,
  buildSeries,
} from '@test/builders/workouts';
import { createHealthConnectSetup } from '@test/nativeFakes/healthConnect/harness';
import { recordNativeCalls } from '@test/nativeFakes/nativeCalls';

/** Has a point and four samples each second, and a distance each 10 seconds. */
function buildOneHourRun(dayIndex: number) {
  const seconds = Array.from({ length: 3600 }, (_, index) => index - (dayIndex + 1) * 86_400);
  const buildRates = (kind: SampledMetricKind, value: number) =>
    buildSeries(
      kind,
      seconds.map((second) => buildSample(second, second, value)),
    );
  const distances = seconds
    .filter((second) => second % 10 === 0)
    .map((second) => buildSample(second, second + 10, 30));
  return buildContent({
    ...buildRange(seconds[0], seconds[0] + 3600),
    totals: { distance: 10_800, energy: 700, elevation: 120 },
    route: seconds.map((second, index) => buildPoint(second, index * 3, 400)),
    series: {
      heartRate: buildRates('heartRate', 150),
      cadence: buildRates('cadence', 170),
      power: buildRates('power', 250),
      speed: buildRates('speed', 3),
      distance: buildSeries('distance', distances),
    },
  });
}

describe('an import of 12 one-hour runs', () => {
  it('costs Health Connect at most 2 writes and 2 reads for each', async () => {
    const { harness, store } = createHealthConnectSetup();
    const app = launchBatchServices(buildBatchDevice(store));
    const runs = Array.from({ length: 12 }, (_, index) => buildOneHourRun(index));

    const callNames = await recordNativeCalls(harness, () => importContents(app, runs));

    expect({
      writeCount: callNames.filter((name) => /^(insert|delete)/.test(name)).length,
      readCount: callNames.filter((name) => /^(read|getGranted)/.test(name)).length,
    }).toEqual({ writeCount: 19, readCount: 18 });
  });
});
