import type { AppServices } from '@/context/appServices';
import type { TrackFile } from '@/types/services';
import { createMemoryTrackFile } from '@dev/fakes/memoryTrackFile';
import { buildFilePoints, buildGpx } from './builders/trackFiles';
import { pressButton } from './renderApp';

/** Returns a run at 3 m/s with one point a second, which climbs 1 m every 100 points. */
export function buildRunFile(pointCount = 1001): TrackFile {
  const points = buildFilePoints(pointCount, (index) => ({
    altM: 400 + index / 100,
    heartRate: 150,
    cadence: 84,
  }));
  return createMemoryTrackFile('run.gpx', buildGpx(points));
}

/** Presses a button that opens the file picker, and picks `file`. */
export async function importFile(
  services: AppServices,
  file: TrackFile,
  buttonName = 'Import GPX',
) {
  jest.mocked(services.trackFiles.pickFile).mockResolvedValueOnce(file);
  await pressButton(buttonName);
}
