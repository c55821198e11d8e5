import { reviewSave } from '@/presentation/saving/reviewSave';
import { skipYield } from '@/utils/task';
import { getOutsideDataMs } from '@/workout/edits/outsideData';
import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import {
  answerOverrunPrompts,
  enterTexts,
  getDraftContent,
  getFieldText,
  getOriginalContent,
  getView,
  openDraft,
  openRecord,
  saveAndReopen,
  trimDraft,
} from '@test/builders/drafts';
import { METRIC_FORMAT } from '@test/builders/formats';
import { buildRoute, buildRunAlong } from '@test/builders/repair';
import { buildSourceSeed, readSeedRecord } from '@test/builders/sourceWorkouts';
import { buildRange } from '@test/builders/workouts';

describe('data that runs past the end', () => {
  const openOverrun = async () => openRecord(await readSeedRecord(buildSourceSeed('overrun', 12)));

  it('is saved whole after Extend', async () => {
    const controller = await openOverrun();

    await controller.applyCommand({ type: 'extend' });

    expect(getDraftContent(await saveAndReopen(controller))).toMatchObject({
      ...buildRange(0, 3600),
      totals: { distance: 12_000 },
      route: getOriginalContent(controller).route,
    });
  });

  it.each([
    ['cut', '55:00', '11.00 km · 55:00 · 5:00 /km'],
    ['cut', '45:00', '9.00 km · 45:00 · 5:00 /km'],
    ['fit', '54:00', '12.00 km · 54:00 · 4:30 /km'],
  ])('is part of what a %s to %s acts on', async (mode, duration, expectedSummary) => {
    const route = buildRoute([3600, 10 / 3]);
    const controller = await openDraft({ ...buildRunAlong(route), ...buildRange(0, 3000) });
    answerOverrunPrompts(controller, mode);

    await enterTexts(controller, { duration });

    expect(getView(controller).summary).toBe(expectedSummary);
    expect(getOutsideDataMs(getDraftContent(controller))).toBe(0);
  });

  it('can still be kept after a trim of the start', async () => {
    const controller = await openOverrun();
    await trimDraft(controller, 600, 3000);

    await controller.applyCommand({ type: 'extend' });

    expect(getDraftContent(controller)).toMatchObject(buildRange(600, 3600));
  });

  it('does not raise the cadence of a copy that leaves it out', async () => {
    const reopened = await saveAndReopen(await openOverrun());

    expect(['steps', 'cadence.avg'].map((id) => getFieldText(reopened, id))).toEqual([
      '10000',
      '166',
    ]);
  });

  it('is named as lost without Extend', async () => {
    const changes = await (await openOverrun()).prepareChanges();

    const { warnings } = await reviewSave(
      new InMemoryHealthStore(),
      changes,
      METRIC_FORMAT,
      skipYield,
    );

    expect(warnings).toEqual([
      '10:00 of the recording lies outside this workout’s start and end. The copy leaves it out.',
    ]);
  });
});
