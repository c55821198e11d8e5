import { createHealthConnectCapabilities } from '@/healthStore/healthConnect/capabilities';
import { completeTask } from '@/utils/task';
import { buildEditContext } from '@test/builders/drafts';
import { buildContent, buildRecordedRun, buildSample, buildSeries } from '@test/builders/workouts';
import type { ActivityType } from '../model/activity';
import type { SeriesMetricKind } from '../model/metric';
import { changeActivity, listDroppedKinds } from './changeActivity';

const HEALTH_KIT = buildEditContext().capabilities;
const HEALTH_CONNECT = createHealthConnectCapabilities(34);

function buildRecording(activityType: ActivityType, kind: SeriesMetricKind) {
  return buildContent({
    activityType,
    series: { [kind]: buildSeries(kind, [buildSample(0, 0, 3)]) },
  });
}

describe('listDroppedKinds', () => {
  it('never lets steps per minute become rpm', () => {
    expect(
      listDroppedKinds(buildRecording('running', 'cadence'), 'cycling', HEALTH_CONNECT),
    ).toEqual(['cadence']);
  });

  it('names a metric that the store cannot hold for the new type', () => {
    expect(listDroppedKinds(buildRecording('running', 'speed'), 'hiking', HEALTH_KIT)).toEqual([
      'speed',
    ]);
  });

  it('keeps a recording that has no field in either type', () => {
    expect(listDroppedKinds(buildRecording('walking', 'power'), 'hiking', HEALTH_CONNECT)).toEqual(
      [],
    );
  });
});

describe('changeActivity', () => {
  it('removes the totals and samples that the new type lacks', () => {
    const { totals, series } = completeTask(
      changeActivity(buildRecordedRun(), 'yoga', buildEditContext().capabilities),
    );

    expect(totals).toEqual({ energy: 700 });
    expect(Object.keys(series)).toEqual(['heartRate', 'energy']);
  });
});
