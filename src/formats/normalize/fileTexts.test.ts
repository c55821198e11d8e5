import { listTextFaults } from '@/workout/model/workoutTexts';
import { buildGpx, buildStretch, importTrack } from '@test/builders/trackFiles';

describe('the texts of a file', () => {
  function buildLabelledGpx(labelsXml: string) {
    return buildGpx(buildStretch(0, 0)).replace('<trk>', `<trk>${labelsXml}`);
  }

  it('have an encoding fault in Latin-1', async () => {
    const track = await importTrack(Buffer.from(buildLabelledGpx('<name>Zürich</name>'), 'latin1'));

    expect(listTextFaults(track)).toEqual(['encoding']);
  });

  it('keep a note of 19,999 characters whole', async () => {
    const track = await importTrack(buildLabelledGpx(`<desc>${'a'.repeat(19_999)}</desc>`));

    expect(track.notes).toHaveLength(19_999);
  });

  it.each(['a'.repeat(25_000), '&#228;'.repeat(15_000)])(
    'have a length fault with longer note %#',
    async (notesXml) => {
      const track = await importTrack(buildLabelledGpx(`<desc>${notesXml}</desc>`));

      expect(listTextFaults(track)).toEqual(['length']);
    },
  );
});
