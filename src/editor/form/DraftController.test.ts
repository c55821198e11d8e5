import { createHealthConnectCapabilities } from '@/healthStore/healthConnect/capabilities';
import { skipYield } from '@/utils/task';
import {
  answerOverrunPrompts,
  enterTexts,
  getDraftContent,
  getFieldText,
  getOriginalContent,
  getView,
  openDraft,
  openNewDraft,
  prepareOutput,
} from '@test/builders/drafts';
import { US_FORMAT } from '@test/builders/formats';
import { buildContent, buildSample, buildSeries, START_MS } from '@test/builders/workouts';
import { hasUnsavedChanges } from './formState';

describe('typing', () => {
  it('updates the summary without changing the draft', async () => {
    const controller = await openDraft();

    controller.typeText('distance', '12.5');

    expect(getView(controller).summary).toBe('12.50 km · 50:00 · 4:00 /km');
    expect(getDraftContent(controller).totals.distance).toBe(10_000);
  });

  it('keeps the earlier pace when it is typed while a new distance is pending', async () => {
    const controller = await openDraft();

    controller.typeText('distance', '12');
    controller.typeText('pace', '5:00');

    expect(getView(controller).summary).toBe('12.00 km · 1:00:00 · 5:00 /km');
  });

  it('removes the resting energy with a cleared energy', async () => {
    const controller = await openDraft(
      buildContent({ totals: { energy: 400, restingEnergy: 40 } }),
    );

    await enterTexts(controller, { energy: '' });

    expect(getDraftContent(controller).totals).toEqual({});
  });

  it.each(['0.05', '0,05', '.05'])('saves “%s” mi as 80.47 m', async (distance) => {
    const controller = openNewDraft({ format: US_FORMAT });

    await enterTexts(controller, { distance });

    expect((await prepareOutput(controller)).totals.distance).toBeCloseTo(80.47, 2);
  });

  it.each([
    ['distance', '0.004'],
    ['elevation', '0.5'],
    ['speed.avg', '6.25'],
  ] as const)('keeps the imperial %s “%s” as typed after the blur', async (fieldId, text) => {
    const controller = openNewDraft({ format: US_FORMAT });

    await enterTexts(controller, { [fieldId]: text });

    expect(getFieldText(controller, fieldId)).toBe(text);
  });

  it('shows how a duration was understood after the blur', async () => {
    const controller = openNewDraft();

    await enterTexts(controller, { duration: '90' });

    expect(getFieldText(controller, 'duration')).toBe('1:30:00');
  });

  it('has no changes once the shown text is typed again', async () => {
    const controller = await openDraft(undefined, { format: US_FORMAT });

    controller.typeText('distance', '6.2');
    controller.typeText('distance', '6.21');

    expect(hasUnsavedChanges(controller.getState())).toBe(false);
  });

  it('keeps a maximum that still lacks its average when the activity changes', async () => {
    const controller = openNewDraft();
    await enterTexts(controller, { 'heartRate.max': '170' });

    await controller.applyCommand({ type: 'activity', activityType: 'cycling' });

    expect(getFieldText(controller, 'heartRate.max')).toBe('170');
  });

  it('discards text whose unit changes with the activity', async () => {
    const controller = openNewDraft();
    await enterTexts(controller, { 'cadence.max': '170' });

    await controller.applyCommand({ type: 'activity', activityType: 'cycling' });

    expect(getFieldText(controller, 'cadence.max')).toBe('');
  });

  it('keeps text that is typed while an edit of the same field runs', async () => {
    const yieldControl = jest.fn(skipYield);
    const controller = await openDraft(undefined, { yieldControl });
    yieldControl.mockImplementationOnce(async () => controller.typeText('distance', '12'));

    await enterTexts(controller, { distance: '11' });

    expect((await prepareOutput(controller)).totals.distance).toBe(12_000);
  });
});

describe('saving', () => {
  it('keeps an untouched 10,000 m exact while it is shown in miles', async () => {
    const controller = await openDraft(undefined, { format: US_FORMAT });

    await controller.commitField('distance');
    await enterTexts(controller, { energy: '650' });

    expect(getFieldText(controller, 'distance')).toBe('6.21');
    expect((await prepareOutput(controller)).totals.distance).toBe(10_000);
  });

  it('changes nothing else with the effort score', async () => {
    const controller = await openDraft();

    await controller.applyCommand({ type: 'effort', kind: 'effortScore', effortScore: 7 });

    expect(await prepareOutput(controller)).toEqual({
      ...getOriginalContent(controller),
      effortScore: 7,
    });
  });

  it('keeps a recording that has no field', async () => {
    const series = { power: buildSeries('power', [buildSample(0, 0, 90)]) };
    const capabilities = createHealthConnectCapabilities(34);
    const controller = await openDraft(buildContent({ activityType: 'yoga', series }), {
      capabilities,
    });

    await enterTexts(controller, { energy: '200' });

    expect((await prepareOutput(controller)).series).toMatchObject(series);
  });

  it('waits for the edits that are still running', async () => {
    const controller = await openDraft();

    void controller.applyCommand({ type: 'start', startMs: START_MS - 1000 });
    controller.typeText('distance', '11');

    expect(await prepareOutput(controller)).toMatchObject({
      startMs: START_MS - 1000,
      totals: { distance: 11_000 },
    });
  });

  it('stops when the prompt for a focused duration is canceled', async () => {
    const controller = await openDraft();
    answerOverrunPrompts(controller, null);

    controller.typeText('duration', '40:00');

    expect(await controller.prepareChanges()).toBeNull();
  });

  it('notifies no listener when no text is pending', async () => {
    const controller = await openDraft();
    const listener = jest.fn();
    controller.subscribe(listener);

    await controller.prepareChanges();

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('an edit that throws', () => {
  it('is reported and leaves the draft as it was', async () => {
    const onError = jest.fn();
    const yieldControl = jest.fn(skipYield);
    const controller = await openDraft(undefined, { onError, yieldControl });
    yieldControl.mockRejectedValueOnce(new RangeError('Out of memory'));

    await controller.applyCommand({ type: 'start', startMs: START_MS - 1000 });

    expect(onError).toHaveBeenCalledTimes(1);
    expect(await prepareOutput(controller)).toEqual(getOriginalContent(controller));
  });
});
