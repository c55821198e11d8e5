import {
  answerOverrunPrompts,
  applyImport,
  enterTexts,
  getDraftContent,
  getOriginalContent,
  getView,
  openDraft,
  prepareOutput,
} from '@test/builders/drafts';
import { US_FORMAT } from '@test/builders/formats';
import { convertToTrack } from '@test/builders/sourceWorkouts';
import { buildContent, buildPoint, buildRange } from '@test/builders/workouts';
import type { FieldId } from './draftForm';

describe('typing the old value again', () => {
  it.each<[FieldId, string, string]>([
    ['distance', '7', '6.21'],
    ['distance', '7', '6,21'],
    ['pace', '7:00', '8:03'],
    ['speed.avg', '9', '7.5'],
    ['duration', '40:00', '50:00'],
    ['heartRate.avg', '145', '150'],
  ])('restores the original exactly for the %s “%s”, then “%s”', async (id, text, oldText) => {
    const controller = await openDraft(undefined, { format: US_FORMAT });
    answerOverrunPrompts(controller, 'cut');
    await enterTexts(controller, { [id]: text });

    await enterTexts(controller, { [id]: oldText });

    expect(await prepareOutput(controller)).toEqual(getOriginalContent(controller));
  });

  it('does not undo a cut when the value is the pace', async () => {
    const controller = await openDraft();
    answerOverrunPrompts(controller, 'cut');
    await enterTexts(controller, { duration: '40:00', pace: '4:30' });

    await enterTexts(controller, { pace: '5:00' });

    expect(getView(controller).summary).toBe('8.00 km · 40:00 · 5:00 /km');
  });

  it('prompts when the value is a duration that a file extended', async () => {
    const controller = await openDraft(buildContent());
    const route = [buildPoint(0, 0), buildPoint(3600, 100)];
    await applyImport(controller, convertToTrack(buildContent({ ...buildRange(0, 3600), route })));
    answerOverrunPrompts(controller, 'cut');

    await enterTexts(controller, { duration: '50:00' });

    expect(getDraftContent(controller).route).toEqual([buildPoint(0, 0)]);
  });
});
