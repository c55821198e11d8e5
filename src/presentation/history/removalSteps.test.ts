import { METRIC_FORMAT } from '@test/builders/formats';
import { buildRecord, buildRecordedRun, GARMIN_SOURCE } from '@test/builders/workouts';
import type { HealthPlatform } from '@/workout/store/healthStore';
import { listRemovalSteps } from './removalSteps';

function listSentences(
  platform: HealthPlatform,
  record = buildRecord(buildRecordedRun(), GARMIN_SOURCE),
) {
  return listRemovalSteps(record.summary, record, platform, METRIC_FORMAT).map((step) =>
    step.map((run) => (typeof run === 'string' ? run : run.label)).join(''),
  );
}

describe('listRemovalSteps', () => {
  it('names a Watch workout by its icon and by its time in the phone’s zone', () => {
    const device = { name: 'Anna’s Watch', model: 'Watch', manufacturer: 'Apple Inc.' };
    const source = { sourceName: 'Anna’s Watch', sourceBundleId: 'com.apple.health.1A' };
    const record = buildRecord(buildRecordedRun({ device, timeZone: 'Asia/Tokyo' }), source);

    expect(listSentences('healthKit', record)[1]).toBe(
      'Swipe left on the one with the watch icon at 7:30 on 9 May 2026.',
    );
  });

  it('names the separate entries that the workout has, and the priority, on Health Connect', () => {
    expect(listSentences('healthConnect').slice(2)).toEqual([
      'Delete its entries of that time under Distance, Steps, Calories burned, Elevation gained and Heart rate too. They are separate, and would keep counting for that day.',
      'Under Manage data → Data sources and priority, put Lapwright above Garmin Connect. Where entries overlap, totals use the higher app.',
    ]);
  });
});
