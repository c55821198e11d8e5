import {
  answerOverrunPrompts,
  applyImport,
  enterTexts,
  getDraftContent,
  getFieldText,
  getView,
  openDraft,
  openNewDraft,
} from '@test/builders/drafts';
import { buildRoute, buildRunAlong } from '@test/builders/repair';
import { convertToTrack } from '@test/builders/sourceWorkouts';
import {
  buildContent,
  buildRange,
  buildRecordedRun,
  buildSample,
  START_MS,
} from '@test/builders/workouts';

describe('a new value for a field', () => {
  it('replaces a mistyped end that cut the recording', async () => {
    const controller = await openDraft(buildRunAlong(buildRoute([3600, 3])));
    answerOverrunPrompts(controller, 'cut');
    await controller.pickEnd(START_MS + 600_000);

    await enterTexts(controller, { duration: '50:00' });

    expect(getView(controller).summary).toBe('9.00 km · 50:00 · 5:33 /km');
  });

  it('gets the samples back when a cleared total is typed again', async () => {
    const controller = await openDraft();
    await enterTexts(controller, { distance: '' });

    await enterTexts(controller, { distance: '20' });

    expect(getDraftContent(controller).series.distance.samples[0]).toEqual(buildSample(0, 30, 200));
  });

  it('is not changed by a cut that was made before it', async () => {
    const controller = await openDraft();
    answerOverrunPrompts(controller, 'cut');
    await enterTexts(controller, { distance: '12', duration: '25:00' });

    await enterTexts(controller, { distance: '7' });

    expect(getDraftContent(controller).totals.distance).toBe(7000);
  });

  it('leaves the duration that a pace gave for the earlier distance', async () => {
    const controller = await openDraft();
    await enterTexts(controller, { distance: '12', pace: '5:00' });

    await enterTexts(controller, { distance: '15' });

    expect(getFieldText(controller, 'duration')).toBe('1:00:00');
  });

  it('brings back what an activity in between dropped', async () => {
    const controller = await openDraft();
    await controller.applyCommand({ type: 'activity', activityType: 'yoga' });

    await controller.applyCommand({ type: 'activity', activityType: 'hiking' });

    expect(getDraftContent(controller).totals.distance).toBe(10_000);
  });
});

describe('a second file of another time in a new workout', () => {
  const firstTrack = convertToTrack(buildRecordedRun(), {
    timeZone: '+09:00',
    device: { name: null, model: 'Edge', manufacturer: 'Garmin' },
  });
  const secondTrack = convertToTrack(
    buildContent({ ...buildRange(-90_000, -88_000), totals: { distance: 4000 } }),
  );

  it('leaves nothing of the first', async () => {
    const [controller, expected] = [openNewDraft(), openNewDraft()];
    await applyImport(expected, secondTrack);
    await applyImport(controller, firstTrack);

    await applyImport(controller, secondTrack);

    expect(getDraftContent(controller)).toEqual(getDraftContent(expected));
  });

  it('leaves a typed value', async () => {
    const controller = openNewDraft();
    await enterTexts(controller, { energy: '555' });
    await applyImport(controller, firstTrack);

    await applyImport(controller, secondTrack);

    expect(getDraftContent(controller).totals).toEqual({ distance: 4000, energy: 555 });
  });
});
