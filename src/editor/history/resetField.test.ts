import {
  answerOverrunPrompts,
  enterTexts,
  getDraftContent,
  getFieldText,
  getOriginalContent,
  getView,
  openDraft,
  trimDraft,
} from '@test/builders/drafts';
import { buildContent, START_MS } from '@test/builders/workouts';
import { getCommandField } from '../commands/command';

describe('Reset', () => {
  it.each([
    ['distance', { distance: '10.37' }],
    ['distance', { distance: '' }],
    ['duration', { duration: '33:33' }],
    ['duration', { pace: '4:37' }],
    ['heartRate', { 'heartRate.avg': '143', 'heartRate.max': '171' }],
    ['steps', { steps: '8111' }],
  ])('of %s restores the original exactly after %j', async (field, texts) => {
    const controller = await openDraft();
    answerOverrunPrompts(controller, 'cut');
    await enterTexts(controller, texts);

    await controller.resetField(field);

    expect(getDraftContent(controller)).toEqual(getOriginalContent(controller));
  });

  it.each([
    { type: 'activity', activityType: 'yoga' },
    { type: 'start', startMs: START_MS - 60_000 },
    { type: 'timeZone', timeZone: 'Asia/Tokyo' },
    { type: 'effort', effortScore: 7 },
  ])('restores the original exactly after the command %j', async (command) => {
    const controller = await openDraft();
    await controller.applyCommand(command);

    await controller.resetField(getCommandField(command));

    expect(getDraftContent(controller)).toEqual(getOriginalContent(controller));
  });

  it('brings back what a cut removed, though the route was removed after it', async () => {
    const controller = await openDraft();
    answerOverrunPrompts(controller, 'cut');
    await enterTexts(controller, { duration: '25:00' });
    await controller.applyCommand({ type: 'removeRoute' });

    await controller.resetField('duration');

    expect(getDraftContent(controller)).toEqual({ ...getOriginalContent(controller), route: [] });
  });

  it('keeps a later edit of another field', async () => {
    const controller = await openDraft();
    await enterTexts(controller, { distance: '12', energy: '800' });

    await controller.resetField('distance');

    expect(getDraftContent(controller).totals).toMatchObject({ distance: 10_000, energy: 800 });
  });

  it('does not turn rpm into steps per minute when it restores the activity', async () => {
    const controller = await openDraft(buildContent());
    await controller.applyCommand({ type: 'activity', activityType: 'cycling' });
    await enterTexts(controller, { 'cadence.avg': '85' });

    await controller.resetField('activity');

    expect(getFieldText(controller, 'cadence.avg')).toBe('');
  });

  it('is not available for a duration on which a later trim depends', async () => {
    const controller = await openDraft();
    await enterTexts(controller, { pace: '4:00' });

    await trimDraft(controller, 60, 2000);

    expect(getView(controller).fields.duration.resetText).toBeUndefined();
  });

  it('shows the value that an earlier cut left', async () => {
    const controller = await openDraft();
    await trimDraft(controller, 0, 1500);

    await enterTexts(controller, { distance: '6' });

    expect(getView(controller).fields.distance.resetText).toBe('5');
  });

  it('shows no value that a later trim would change', async () => {
    const controller = await openDraft();
    await enterTexts(controller, { distance: '12' });

    await trimDraft(controller, 0, 1500);

    expect(getView(controller).fields.distance.resetText).toBeNull();
  });
});
