import {
  enterTexts,
  getDraftContent,
  getFieldText,
  openDraft,
  openRecord,
  trimDraft,
} from '@test/builders/drafts';
import { convertToTrack } from '@test/builders/sourceWorkouts';
import { buildContent, buildRecord, buildRecordedRun, START_MS } from '@test/builders/workouts';

describe('Undo and Redo', () => {
  async function openEditedDraft() {
    const controller = await openDraft();
    await enterTexts(controller, { distance: '12' });
    await trimDraft(controller, 0, 1500);
    return controller;
  }

  it.each([
    [['undo'], '12'],
    [['undo', 'undo'], '10'],
    [['undo', 'undo', 'undo'], '10'],
    [['undo', 'undo', 'redo'], '12'],
    [['undo', 'redo', 'redo'], '6'],
  ])('%j after a distance and a trim gives %s km', async (steps, expectedText) => {
    const controller = await openEditedDraft();

    for (const step of steps) await controller[step]();

    expect(getFieldText(controller, 'distance')).toBe(expectedText);
  });

  it('Undo takes back a Reset', async () => {
    const controller = await openEditedDraft();
    await controller.resetField('distance');

    await controller.undo();

    expect(getFieldText(controller, 'distance')).toBe('6');
  });

  it('Undo first takes back text that is not valid', async () => {
    const controller = await openEditedDraft();
    await enterTexts(controller, { distance: 'abc' });

    await controller.undo();

    expect(getFieldText(controller, 'distance')).toBe('6');
  });

  it('a new command ends Redo', async () => {
    const controller = await openEditedDraft();
    await controller.undo();
    await enterTexts(controller, { energy: '1' });

    await controller.redo();

    expect(getFieldText(controller, 'distance')).toBe('12');
  });
});

describe('the history’s memory', () => {
  it('holds three recordings after 15 pairs of a new start and a trim', async () => {
    const controller = await openDraft();

    for (let index = 1; index <= 15; index += 1) {
      await controller.pickStart(START_MS - index * 60_000);
      await trimDraft(controller, 0, 3600 - index * 30);
    }

    expect(controller.getState().history.checkpoints).toHaveLength(3);
  });

  it('releases files that are too large to keep for Undo', async () => {
    const controller = await openDraft();
    const track = convertToTrack(buildContent());
    await controller.applyCommand({ type: 'import', track, acceptedKeys: [] });
    track.route = { length: 2_000_000 };

    await enterTexts(controller, { energy: '1' });

    expect(
      controller
        .getState()
        .history.versions.flat()
        .map(({ type }) => type),
    ).toEqual(['total']);
  });
});

describe('a newer read of the original', () => {
  it('gets the commands replayed on it', async () => {
    const controller = openRecord(buildRecord(buildRecordedRun({ route: [] })));
    await trimDraft(controller, 0, 300);

    await controller.replaceOriginal(buildRecord(buildRecordedRun()));

    expect(getDraftContent(controller).route).toHaveLength(11);
  });
});
