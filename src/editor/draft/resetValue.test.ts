import {
  answerOverrunPrompts,
  enterTexts,
  getDraftContent,
  getFieldText,
  getOriginalContent,
  openDraft,
  prepareOutput,
} from '@test/builders/drafts';
import { buildContent, buildSample, buildSeries, START_MS } from '@test/builders/workouts';
import type { FieldTexts } from '../form/draftForm';
import type { DraftEdit, ResetTarget } from './draft';

describe('resetValue', () => {
  it.each<[ResetTarget, FieldTexts]>([
    ['distance', { distance: '10.37' }],
    ['distance', { distance: '' }],
    ['duration', { duration: '33:33' }],
    ['pace', { pace: '4:37' }],
    ['heartRate', { 'heartRate.avg': '143', 'heartRate.max': '171' }],
    ['cadence', { steps: '8111' }],
  ])('restores the original exactly for %s after %j', async (target, texts) => {
    const controller = await openDraft();
    answerOverrunPrompts(controller, 'cut');
    await enterTexts(controller, texts);

    await controller.resetTarget(target);

    expect(await prepareOutput(controller)).toEqual(getOriginalContent(controller));
  });

  it.each<[ResetTarget, DraftEdit]>([
    ['activity', { type: 'activity', activityType: 'yoga' }],
    ['start', { type: 'start', startMs: START_MS - 60_000 }],
    ['timeZone', { type: 'timeZone', timeZone: 'Asia/Tokyo' }],
    ['effortScore', { type: 'effort', kind: 'effortScore', effortScore: 7 }],
    ['heartRate', { type: 'removeRecording', kind: 'heartRate' }],
  ])('restores the original exactly for %s after the edit %j', async (target, edit) => {
    const controller = await openDraft();
    await controller.applyEdit(edit);

    await controller.resetTarget(target);

    expect(await prepareOutput(controller)).toEqual(getOriginalContent(controller));
  });

  it('keeps a later edit of another field', async () => {
    const controller = await openDraft();
    answerOverrunPrompts(controller, 'cut');
    await enterTexts(controller, { duration: '40:00', energy: '650' });

    await controller.resetTarget('duration');

    expect((await prepareOutput(controller)).totals).toMatchObject({
      distance: 10_000,
      energy: 650,
    });
  });

  it('restores the pace that it shows when the distance has changed too', async () => {
    const controller = await openDraft();
    await enterTexts(controller, { distance: '12', pace: '4:30' });

    await controller.resetTarget('pace');

    expect(controller.getView().summary).toBe('12.00 km · 1:00:00 · 5:00 /km');
  });

  it('does not turn rpm into steps per minute when it restores the activity', async () => {
    const controller = await openDraft();
    await controller.applyEdit({ type: 'activity', activityType: 'cycling' });
    controller.typeText('cadence.max', '90');
    await enterTexts(controller, { 'cadence.avg': '90' });

    await controller.resetTarget('activity');

    expect(getFieldText(controller, 'cadence.avg')).toBe('168');
  });

  it('brings back a recording that a file replaced', async () => {
    const controller = await openDraft();
    const content = getDraftContent(controller);
    const heartRate = buildSeries('heartRate', [buildSample(0, 0, 99)]);
    await controller.applyRouteChange({
      content: { ...content, series: { ...content.series, heartRate } },
    });

    await controller.resetTarget('heartRate');

    expect(await prepareOutput(controller)).toEqual(getOriginalContent(controller));
  });

  it('scales the speed back with a distance that was edited before a route change', async () => {
    const speed = buildSeries('speed', [buildSample(0, 0, 4)]);
    const controller = await openDraft(
      buildContent({ totals: { distance: 10_000 }, series: { speed } }),
    );
    await enterTexts(controller, { distance: '20' });
    await controller.applyRouteChange({
      content: getDraftContent(controller),
      routeOrigin: 'none',
    });

    await controller.resetTarget('distance');

    expect(await prepareOutput(controller)).toEqual(getOriginalContent(controller));
  });

  it('discards invalid text', async () => {
    const controller = await openDraft();
    await enterTexts(controller, { 'heartRate.avg': '900' });

    await controller.resetTarget('heartRate');

    expect(getFieldText(controller, 'heartRate.avg')).toBe('150');
  });
});
