import { completeTask } from '@/utils/task';
import { fixSection } from '@/workout/edits/fixSection';
import { mergeParts } from '@/workout/edits/mergeParts';
import { shiftWorkout } from '@/workout/edits/shiftWorkout';
import { trimWorkout } from '@/workout/edits/trimWorkout';
import { createLap } from '@/workout/model/laps';
import type { WorkoutContent } from '@/workout/model/workout';
import { buildContent, buildRange } from '@test/builders/workouts';
import { createTestStore } from '@test/nativeFakes/healthKit/testStore';
import {
  addWatchRoute,
  addWatchWorkout,
  buildEvent,
  buildLocation,
} from '@test/nativeFakes/healthKit/watchData';
import { saveContent } from '@test/nativeFakes/saveContent';

function buildAutoPause(fromSec: number, toSec: number) {
  return [buildEvent('motionPaused', fromSec), buildEvent('motionResumed', toSec)];
}

/** Resolves the events of an edited copy of a 3,000 s run with an auto-pause from 600 to 900 s. */
async function copyEvents(
  editContent: (content: WorkoutContent) => WorkoutContent,
  durationSec = 3000,
) {
  const { healthKit, store, readRecord } = createTestStore();
  const originalId = addWatchWorkout(healthKit, { events: buildAutoPause(600, 900), durationSec });
  addWatchRoute(
    healthKit,
    originalId,
    [0, 500, 1000].map((sec) => buildLocation(sec, { latitude: 47 + sec ** 2 / 1e8 })),
  );
  const { id } = await saveContent(store, editContent((await readRecord(originalId)).content));
  return healthKit.getWorkout(id).events;
}

describe('an auto-pause in a HealthKit copy', () => {
  it('adds no pause if the original counted its time', async () => {
    expect(await copyEvents((content) => content)).toEqual(buildAutoPause(600, 900));
  });

  it('is a pause too if the original did not count its time', async () => {
    expect(await copyEvents((content) => content, 2700)).toEqual([
      buildEvent('pause', 600),
      buildEvent('motionPaused', 600),
      buildEvent('resume', 900),
      buildEvent('motionResumed', 900),
    ]);
  });

  it('moves with the workout', async () => {
    const events = await copyEvents((content) => completeTask(shiftWorkout(content, -100_000)));

    expect(events).toEqual(buildAutoPause(500, 800));
  });

  it('is clipped by a trim', async () => {
    const events = await copyEvents((content) =>
      completeTask(trimWorkout(content, buildRange(700, 3000))),
    );

    expect(events).toEqual(buildAutoPause(700, 900));
  });

  it('stays beside imported laps', async () => {
    const track = buildContent({ laps: [createLap(buildRange(0, 1500))] });

    const events = await copyEvents((content) =>
      completeTask(mergeParts(content, track, ['laps'])),
    );

    expect(events).toEqual([buildEvent('lap', 0, 1500), ...buildAutoPause(600, 900)]);
  });

  it('is removed from a section in which the athlete kept moving', async () => {
    const fix = { method: 'line', waypoints: [], isPauseRemoved: true } as const;

    const events = await copyEvents(
      (content) => completeTask(fixSection(content, buildRange(500, 1000), fix)).content,
      2700,
    );

    expect(events).toEqual([]);
  });
});
