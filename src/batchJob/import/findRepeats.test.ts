import {
  buildRunGpx,
  buildRunPoints,
  buildStravaCsv,
  buildZip,
  reviewFiles,
} from '@test/builders/archives';
import { buildBatchDevice, launchBatchServices } from '@test/builders/batches';
import { buildFit, buildFitSession } from '@test/builders/fitFiles';

const RUN = { 'run.gpx': buildRunGpx(0, { heartRate: 150 }) };

function launchApp() {
  return launchBatchServices(buildBatchDevice());
}

describe('an effort that the files hold twice', () => {
  it.each([
    ['the one with heart rate', buildRunGpx(), buildRunGpx(5, { heartRate: 150 })],
    [
      'a whole one to a third with heart rate',
      buildRunGpx(0, { heartRate: 150 }, 3),
      buildRunGpx(),
    ],
    [
      'an intact one to a damaged one',
      buildRunGpx(0, { heartRate: 150 }).slice(0, -50),
      buildRunGpx(),
    ],
  ])('is new once, preferring %s', async (_rule, worse, better) => {
    const { entries } = await reviewFiles(launchApp(), {
      'a.gpx': worse,
      'b.gpx': better,
      'c.gpx': worse,
    });

    const newEntries = entries.filter(({ group }) => group !== 'present');
    expect(newEntries).toMatchObject([{ group: 'new', candidate: { fileName: 'b.gpx' } }]);
  });

  it('is new as the intact FIT file, and not as its truncated copy', async () => {
    const fit = buildFit(buildRunPoints());

    const { entries } = await reviewFiles(
      launchApp(),
      { 'a.fit': fit.slice(0, -200), 'b.fit': fit },
      { activityType: 'running' },
    );

    expect(entries.find(({ group }) => group === 'new')?.candidate.fileName).toBe('b.fit');
  });

  it('keeps the crop that the athlete made in one service', async () => {
    const row = { file: 'activities/a.gpx', elapsed: '300', meters: '900.0' };
    const zip = buildZip({ 'activities.csv': buildStravaCsv([row]), [row.file]: buildRunGpx() });

    const { entries } = await reviewFiles(launchApp(), { 'export.zip': zip, ...RUN });

    const newEntries = entries.filter(({ group }) => group === 'new');
    expect(newEntries).toMatchObject([{ candidate: { durationSec: 300 } }]);
  });

  it('has the distance of the device, and not of a named GPX copy', async () => {
    const { entries } = await reviewFiles(launchApp(), {
      'activities.csv': buildStravaCsv([{ name: 'Lake loop', file: 'activities/a.gpx' }]),
      'a.gpx': buildRunGpx(),
      'b.fit': buildFit(buildRunPoints(), [buildFitSession({ distanceM: 1750, energyKcal: 120 })]),
    });

    const newEntries = entries.filter(({ group }) => group === 'new');
    expect(newEntries).toMatchObject([{ candidate: { distanceM: 1750 } }]);
  });
});
