import { createHealthConnectCapabilities } from '@/healthStore/healthConnect/capabilities';
import {
  applyImport,
  enterTexts,
  getFieldText,
  getView,
  openDraft,
  openNewDraft,
  prepareOutput,
  saveAndReopen,
} from '@test/builders/drafts';
import { convertToTrack } from '@test/builders/sourceWorkouts';
import { buildContent, buildSample, buildSeries } from '@test/builders/workouts';

/** 160 spm for 25 minutes, then 180 spm for 25 minutes. */
const RECORDED_STEPS = buildContent({
  series: {
    steps: buildSeries('steps', [buildSample(0, 1500, 4000), buildSample(1500, 3000, 4500)]),
  },
});

describe('cadence that is stored as steps', () => {
  it('follows an edit of the recorded steps', async () => {
    const controller = await openDraft(RECORDED_STEPS);

    await enterTexts(controller, { steps: '8000' });

    expect(getFieldText(controller, 'cadence.avg')).toBe('160');
  });

  it('rewrites the recorded step samples when it is edited', async () => {
    const controller = await openDraft(RECORDED_STEPS);

    await enterTexts(controller, { 'cadence.avg': '174' });

    expect(await prepareOutput(controller)).toMatchObject({
      totals: { steps: 8700 },
      series: { steps: { samples: [buildSample(0, 1500, 4200), buildSample(1500, 3000, 4500)] } },
    });
  });

  it('stays as typed when the duration changes, and the steps follow', async () => {
    const controller = openNewDraft();

    await enterTexts(controller, { 'cadence.avg': '170', duration: '20:00' });

    expect(getFieldText(controller, 'steps')).toBe('3400');
  });

  it('follows steps that are typed after it', async () => {
    const controller = openNewDraft();

    await enterTexts(controller, { 'cadence.avg': '170', steps: '4800' });

    expect(getFieldText(controller, 'cadence.avg')).toBe('160');
  });

  it('reads back from the store as typed', async () => {
    const controller = openNewDraft();
    await enterTexts(controller, { 'cadence.avg': '170', 'cadence.max': '188' });

    const reopened = await openDraft(await prepareOutput(controller));

    expect(getFieldText(reopened, 'cadence.avg')).toBe('170');
    expect(getFieldText(reopened, 'cadence.max')).toBe('188');
  });

  it('has no maximum when typed steps differ only by a floating-point error', async () => {
    const samples = [buildSample(0, 1500, 4200), buildSample(1500, 3000, 4200 + 1e-9)];

    const controller = await openDraft(
      buildContent({ series: { steps: { kind: 'steps', samples, isManual: true } } }),
    );

    expect(getFieldText(controller, 'cadence.max')).toBe('');
  });

  it('offers no reset when it only follows a changed duration', async () => {
    const controller = await openDraft(buildContent({ totals: { steps: 8000 } }));

    await enterTexts(controller, { duration: '55:00' });

    expect(getView(controller).fields['cadence.avg']?.resetText).toBeUndefined();
  });

  it('gives the steps when a file adds it', async () => {
    const controller = await openDraft(buildContent());
    const cadence = buildSeries('cadence', [buildSample(0, 0, 160), buildSample(60, 60, 180)]);

    await applyImport(controller, convertToTrack(buildContent({ series: { cadence } })));

    expect(getFieldText(await saveAndReopen(controller), 'steps')).toBe('340');
  });
});

describe('cadence that has its own samples', () => {
  it('leaves the steps alone', async () => {
    const controller = openNewDraft({ capabilities: createHealthConnectCapabilities(34) });

    await enterTexts(controller, { steps: '4800', 'cadence.avg': '170' });

    expect((await prepareOutput(controller)).totals.steps).toBe(4800);
  });
});
