import { completeTask } from '@/utils/task';
import type { WorkoutContent } from '@/workout/model/workout';
import { computeWorkoutStats } from '@/workout/series/seriesStats';
import {
  enterTexts,
  getFieldText,
  openDraft,
  openNewDraft,
  prepareOutput,
} from '@test/builders/drafts';
import { buildContent, buildSample, START_MS } from '@test/builders/workouts';

const HEART_RATE_TEXTS = { 'heartRate.avg': '150', 'heartRate.max': '178' };
const EXPECTED_STATS = { heartRate: { avg: expect.closeTo(150, 9), max: 178 } };

function computeStats(content: WorkoutContent) {
  return completeTask(computeWorkoutStats(content));
}

async function buildSavedContent() {
  const controller = openNewDraft();
  await enterTexts(controller, HEART_RATE_TEXTS);
  return prepareOutput(controller);
}

describe('stats without a recording', () => {
  it('are saved as typed after a later change of the duration', async () => {
    const controller = openNewDraft();

    await enterTexts(controller, { ...HEART_RATE_TEXTS, duration: '7:13' });

    expect(computeStats(await prepareOutput(controller))).toEqual(EXPECTED_STATS);
  });

  it('take the average speed from the distance when only a maximum is typed', async () => {
    const controller = openNewDraft();

    await enterTexts(controller, { distance: '5.4', 'speed.max': '18' });

    expect(computeStats(await prepareOutput(controller))).toEqual({
      speed: { avg: expect.closeTo(3, 9), max: 5 },
    });
  });

  it('are not saved once they are cleared', async () => {
    const controller = openNewDraft();
    await enterTexts(controller, { 'power.avg': '200' });

    await enterTexts(controller, { 'power.avg': '' });

    expect((await prepareOutput(controller)).series).toEqual({});
  });
});

describe('stats from an earlier save', () => {
  it('are shown as they were typed', async () => {
    const controller = await openDraft(await buildSavedContent());

    expect(getFieldText(controller, 'heartRate.avg')).toBe('150');
    expect(getFieldText(controller, 'heartRate.max')).toBe('178');
  });

  it('keep their stored samples while they are untouched', async () => {
    const saved = await buildSavedContent();
    const controller = await openDraft(saved);

    await enterTexts(controller, { energy: '300' });

    expect((await prepareOutput(controller)).series.heartRate).toEqual(saved.series.heartRate);
  });

  it('move their stored samples with the start', async () => {
    const samples = [buildSample(0, 0, 120), buildSample(900, 900, 150)];
    const controller = await openDraft(
      buildContent({ series: { heartRate: { kind: 'heartRate', samples, isManual: true } } }),
    );

    await controller.applyCommand({ type: 'start', startMs: START_MS + 100_000 });

    expect((await prepareOutput(controller)).series.heartRate?.samples).toEqual([
      buildSample(100, 100, 120),
      buildSample(1000, 1000, 150),
    ]);
  });

  it('survive a shorter duration', async () => {
    const controller = await openDraft(await buildSavedContent());

    await enterTexts(controller, { duration: '10:00' });

    expect(computeStats(await prepareOutput(controller))).toEqual(EXPECTED_STATS);
  });
});
