import { completeTask } from '@/utils/task';
import { createLap, isLeg } from '@/workout/model/laps';
import { ANDROID_CAPABILITIES, IOS_CAPABILITIES } from '@test/builders/capabilities';
import { convertToTrack } from '@test/builders/sourceWorkouts';
import { buildSwim } from '@test/builders/swims';
import { buildTriathlon } from '@test/builders/triathlon';
import {
  buildContent,
  buildRange,
  buildRecord,
  buildSample,
  buildSeries,
} from '@test/builders/workouts';
import { createDraft } from '../draft/createDraft';
import { applyCombineCommand, readOtherContent } from './applyCombineCommand';

describe('readOtherContent', () => {
  it('leaves out of a file, and names, the kinds that the store cannot hold', () => {
    const track = convertToTrack(buildSwim([30, 30]));

    const { content, unusableKinds } = completeTask(
      readOtherContent({ track }, buildSwim([30]), 'poolSwimming', ANDROID_CAPABILITIES),
    );

    expect([content.totals, unusableKinds]).toEqual([{ distance: 50 }, ['swimStrokes']]);
  });
});

describe('a bike computer’s file, combined with a triathlon', () => {
  const ride = buildContent({
    ...buildRange(720, 2160),
    activityType: 'cycling',
    totals: { distance: 12_100 },
    laps: [createLap(buildRange(720, 1400)), createLap(buildRange(1400, 2160))],
    series: {
      power: buildSeries('power', [buildSample(800, 800, 220), buildSample(801, 801, 220)]),
      cadence: buildSeries('cadence', [buildSample(800, 800, 90), buildSample(801, 801, 90)]),
    },
  });

  function combineRide() {
    const draft = completeTask(createDraft(buildRecord(buildTriathlon()), IOS_CAPABILITIES));
    const selection = {
      track: convertToTrack(ride),
      activityType: 'other',
      offsetMs: 0,
      sources: {},
    };
    return completeTask(applyCombineCommand(draft, selection, IOS_CAPABILITIES)).content;
  }

  it('gives the ride its power and cadence', () => {
    expect(combineRide().series).toMatchObject({
      ridePower: { samples: ride.series.power.samples },
      rideCadence: { samples: ride.series.cadence.samples },
    });
  });

  it('leaves the distances', () => {
    expect(combineRide().totals).toEqual(buildTriathlon().totals);
  });

  it('leaves the legs beside its own laps', () => {
    expect(combineRide().laps.filter(isLeg)).toEqual(buildTriathlon().laps);
  });
});
