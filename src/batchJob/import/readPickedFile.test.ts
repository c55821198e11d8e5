import { skipYield } from '@/utils/task';
import { MemoryBatchFiles } from '@dev/fakes/MemoryBatchFiles';
import { createMemoryTrackFile } from '@dev/fakes/memoryTrackFile';
import { buildRunGpx, buildZip } from '@test/builders/archives';
import { readPickedFile } from './readPickedFile';

const RUN = buildRunGpx();

describe('readPickedFile', () => {
  it.each([
    ['photo.jpg', 1],
    ['weather.json', 1],
    ['second.gpx', undefined],
    ['activities.csv', undefined],
    ['Part1.zip', undefined],
  ])('gives a ZIP with a run and %s the track count %s', async (name, expectedCount) => {
    const file = createMemoryTrackFile('run.zip', buildZip({ 'run.gpx': RUN, [name]: RUN }));
    const services = { batchFiles: new MemoryBatchFiles(), yieldControl: skipYield };

    const { tracks } = await readPickedFile(file, 'batch', services, jest.fn());

    expect(tracks?.length).toBe(expectedCount);
  });
});
