import type { WorkoutContent } from '@/workout/model/workout';
import {
  enterTexts,
  getView,
  openDraft,
  openNewDraft,
  openRecord,
  prepareOutput,
} from '@test/builders/drafts';
import { US_FORMAT } from '@test/builders/formats';
import {
  buildContent,
  buildRange,
  buildRecord,
  buildSample,
  buildSeries,
  NOW_MS,
  START_MS,
} from '@test/builders/workouts';
import type { FieldId, FieldTexts, FormErrors } from './draftForm';

describe('validateDraft', () => {
  it.each<[FieldId, string, string]>([
    ['heartRate.avg', '24', 'Enter 25 to 250 bpm.'],
    ['heartRate.max', '251', 'Enter 25 to 250 bpm.'],
    ['cadence.avg', '251', 'Enter 0 to 250 spm.'],
    ['power.avg', '2501', 'Enter 0 to 2500 W.'],
    ['speed.max', '121', 'Enter 0 to 120 km/h.'],
    ['strideLength.avg', '0.1', 'Enter 0.2 to 3 m.'],
    ['verticalOscillation.avg', '21', 'Enter 2 to 20 cm.'],
    ['groundContactTime.avg', '99', 'Enter 100 to 500 ms.'],
    ['distance', '-1', 'Enter a number that is not negative.'],
    ['distance', '5 km', 'Enter a number, like 12.5.'],
    ['steps', '10.000', 'Enter a whole number, with digits only.'],
    ['duration', '', 'Enter a duration, like 52:18 or 1:05:30.'],
    ['duration', '48:00:01', 'A workout can last up to 48 hours.'],
  ])('rejects the %s “%s”', (fieldId, text, expectedError) => {
    const controller = openNewDraft();

    controller.typeText(fieldId, text);

    expect(getView(controller).errors).toEqual({ [fieldId]: expectedError });
  });

  it.each<[FieldId, string]>([
    ['heartRate.avg', '25'],
    ['speed.avg', '120'],
    ['verticalOscillation.avg', '20'],
    ['groundContactTime.avg', '100'],
    ['duration', '48:00:00'],
  ])('accepts the %s “%s”, which is its limit', (fieldId, text) => {
    const controller = openNewDraft();

    controller.typeText(fieldId, text);

    expect(getView(controller).errors).toEqual({});
  });

  it('states a range in the athlete’s units', () => {
    const controller = openNewDraft({ format: US_FORMAT });

    controller.typeText('strideLength.avg', '12');

    expect(getView(controller).errors).toEqual({ 'strideLength.avg': 'Enter 0.66 to 9.84 ft.' });
  });

  it.each<[FieldTexts, FormErrors]>([
    [{ 'heartRate.max': '170' }, { 'heartRate.avg': 'A maximum needs an average too.' }],
    [
      { 'power.avg': '300', 'power.max': '200' },
      { 'power.max': 'The average can’t be above the maximum.' },
    ],
    [
      { 'power.avg': '0', 'power.max': '200' },
      { 'power.max': 'The maximum is too far above the average.' },
    ],
    [
      { distance: '100' },
      { pace: 'That’s faster than 120 km/h. Check the distance and duration.' },
    ],
    [{ distance: '5', pace: '0:00' }, { pace: 'Enter a pace like 5:30.' }],
    [{ distance: '5', pace: '530' }, { pace: 'Enter a pace like 5:30.' }],
    [
      { distance: '5', pace: '99999999999999999:00' },
      { pace: 'A workout can last up to 48 hours.' },
    ],
    [
      { steps: '50000' },
      { steps: 'That’s over 250 steps a minute. Check the steps and duration.' },
    ],
  ])('rejects the combination %j', async (texts, expectedErrors) => {
    const controller = openNewDraft();

    await enterTexts(controller, texts);

    expect(getView(controller).errors).toEqual(expectedErrors);
  });

  it.each([
    [START_MS, 'The end must be after the start.'],
    [START_MS + 49 * 3_600_000, 'A workout can last up to 48 hours.'],
    [NOW_MS + 60_000, 'A workout can’t end in the future.'],
  ])('rejects the end %d: %s', async (endMs, expectedError) => {
    const controller = await openDraft();

    await controller.pickEnd(endMs);

    expect(getView(controller).errors).toEqual({ end: expectedError });
  });

  it('rejects a distance that scales the recorded speed out of range', async () => {
    const speed = buildSeries('speed', [buildSample(0, 0, 20), buildSample(3000, 3000, 20)]);
    const controller = await openDraft(
      buildContent({ totals: { distance: 10_000 }, series: { speed } }),
    );

    await enterTexts(controller, { distance: '20' });

    expect(getView(controller).firstInvalidFieldId).toBe('speed.max');
  });

  it('rejects a stored workout of zero length', () => {
    const { errors } = getView(openRecord(buildRecord(buildContent(buildRange(0, 0)))));

    expect(errors).toEqual({ end: 'The end must be after the start.' });
  });

  it('rejects a first part that overlaps the second', async () => {
    const controller = await openDraft(buildContent());
    await controller.applyCommand({
      type: 'split',
      elapsedMs: 3_000_000,
      offsetMs: 600_000,
      activityTypes: ['running', 'running'],
      firstTotals: {},
    });

    controller.typeText('duration', '11:00');

    expect(getView(controller).errors).toEqual({
      end: 'This part can’t overlap the second part.',
    });
  });

  it.each<[string, Partial<WorkoutContent>]>([
    [
      'a sample of 255 bpm',
      { series: { heartRate: buildSeries('heartRate', [buildSample(0, 0, 255)]) } },
    ],
    ['an impossible speed', { totals: { distance: 500_000 } }],
    [
      'a typed maximum speed below the average',
      {
        totals: { distance: 10_000 },
        series: {
          speed: {
            kind: 'speed',
            samples: [buildSample(0, 0, 1), buildSample(9, 9, 2)],
            isManual: true,
          },
        },
      },
    ],
    ['a duration of 50 hours', buildRange(-180_000, 0)],
    ['an end in the future', { endMs: NOW_MS + 60_000 }],
  ])('does not let %s in the store block an effort edit', async (_name, overrides) => {
    const controller = await openDraft(buildContent(overrides));

    await controller.applyCommand({ type: 'effort', kind: 'effortScore', effortScore: 7 });

    expect(await prepareOutput(controller)).toEqual(buildContent({ ...overrides, effortScore: 7 }));
  });
});
