import { buildRange } from '@test/builders/workouts';
import { createTestStore } from '@test/nativeFakes/healthKit/testStore';
import { addWatchWorkout, buildEvent } from '@test/nativeFakes/healthKit/watchData';
import { addWatchPoolSwim } from '@test/nativeFakes/healthKit/watchWorkouts';
import type { EventInput } from './nativeTypes';

function readWatchRecord(events: EventInput[], durationSec?: number) {
  const { healthKit, readRecord } = createTestStore();
  return readRecord(addWatchWorkout(healthKit, { events, durationSec }));
}

async function readWatchRun(events: EventInput[], durationSec?: number) {
  return (await readWatchRecord(events, durationSec)).content;
}

const MANUAL_PAUSE = [buildEvent('pause', 100), buildEvent('resume', 200)];
const AUTOMATIC_PAUSE = [buildEvent('motionPaused', 150), buildEvent('motionResumed', 450)];

describe('pauses of a HealthKit workout', () => {
  it('ignores a repeated pause or resume event', async () => {
    const events = [...MANUAL_PAUSE, buildEvent('pause', 150), buildEvent('resume', 250)];

    expect((await readWatchRun(events, 2900)).pauses).toEqual([buildRange(100, 200)]);
  });

  it('extends a pause without a resume event to the end', async () => {
    const { pauses } = await readWatchRun([buildEvent('pause', 2900)]);

    expect(pauses).toEqual([buildRange(2900, 3000)]);
  });

  it('counts an automatic pause that the stored duration excludes', async () => {
    expect((await readWatchRun(AUTOMATIC_PAUSE, 2700)).pauses).toEqual([buildRange(150, 450)]);
  });

  it('ignores an automatic pause that the stored duration includes', async () => {
    expect((await readWatchRun(AUTOMATIC_PAUSE, 3000)).pauses).toEqual([]);
  });

  it('combines a manual and an automatic pause that overlap', async () => {
    const { pauses } = await readWatchRun([...MANUAL_PAUSE, ...AUTOMATIC_PAUSE], 2650);

    expect(pauses).toEqual([buildRange(100, 450)]);
  });

  it('reports a shorter stored duration without adding a pause', async () => {
    const { content, summary } = await readWatchRecord(MANUAL_PAUSE, 2400);

    expect([summary.durationSec, content.pauses]).toEqual([2400, [buildRange(100, 200)]]);
  });

  it('ignores a stored duration that was only rounded', async () => {
    expect((await readWatchRecord([], 2999.2)).summary.durationSec).toBe(3000);
  });
});

describe('laps of a HealthKit workout', () => {
  it('reads instants as the ends of laps', async () => {
    const { laps } = await readWatchRun([buildEvent('lap', 300), buildEvent('lap', 620)]);

    expect(laps).toMatchObject([buildRange(0, 300), buildRange(300, 620)]);
  });

  it('clips laps to the workout and to each other', async () => {
    const { laps } = await readWatchRun([buildEvent('lap', -5, 301), buildEvent('lap', 300, 3005)]);

    expect(laps).toMatchObject([buildRange(0, 301), buildRange(301, 3000)]);
  });
});

describe('laps of a HealthKit pool swim', () => {
  it('are lengths, sets and the rests between sets', async () => {
    const { healthKit, readRecord } = createTestStore();

    const { laps } = (await readRecord(addWatchPoolSwim(healthKit))).content;

    expect(laps.map(({ kind, distanceM, stroke }) => `${kind} ${distanceM} ${stroke}`)).toEqual([
      'length 25 freestyle',
      'lap 50 freestyle',
      'length 25 freestyle',
      'rest 0 null',
      'length 25 breaststroke',
      'lap 50 breaststroke',
      'length 25 breaststroke',
    ]);
  });

  it('take no distance from a pool length that contradicts the total', async () => {
    const { healthKit, readRecord } = createTestStore();
    const id = addWatchPoolSwim(healthKit);
    healthKit.getWorkout(id).distanceM = 200;

    expect((await readRecord(id)).content.laps[0]).toMatchObject({
      kind: 'length',
      distanceM: null,
    });
  });
});
