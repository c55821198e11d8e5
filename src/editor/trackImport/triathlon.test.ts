import { applyImport, openNewDraft, prepareOutput } from '@test/builders/drafts';
import { exportBytes } from '@test/builders/exports';
import { importTrack } from '@test/builders/trackFiles';
import { buildTriathlon } from '@test/builders/triathlon';
import { buildSample, buildSeries } from '@test/builders/workouts';

describe('an exported triathlon', () => {
  it.each(['fit', 'tcx'] as const)(
    'is imported from %s with its steps, strokes and running form',
    async (format) => {
      const { totals, series } = buildTriathlon();
      const strideLength = buildSeries('strideLength', [buildSample(2300, 2300, 1.25)]);
      const triathlon = buildTriathlon({
        totals: { ...totals, steps: 2200, swimStrokes: 240 },
        series: { ...series, strideLength },
      });
      const controller = openNewDraft();

      await applyImport(controller, await importTrack(await exportBytes(triathlon, format)));

      expect(await prepareOutput(controller)).toMatchObject({
        totals: { steps: 2200, swimStrokes: 240 },
        series: { strideLength },
      });
    },
  );
});
