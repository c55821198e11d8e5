import { completeTask } from '@/utils/task';
import {
  buildFilePoints,
  buildGpx,
  importTrack,
  listSampleValues,
} from '@test/builders/trackFiles';
import { resolveTrack } from './resolveTrack';

function buildPoints(cadences: number[], speed = 3) {
  return buildFilePoints(cadences.length, (index) => ({
    northM: index * speed,
    cadence: cadences[index],
  }));
}

describe('cadence in a file that names its activity', () => {
  it.each([
    ['running', 79, 3, 158],
    ['running', 114, 3, 228],
    ['running', 115, 3, 115],
    ['running', 91, 1.7, 182],
    ['walking', 114, 1.9, 114],
    ['walking', 89, 1.5, 178],
    ['walking', 90, 1.5, 90],
    ['cycling', 79, 8, 79],
  ])('reads %s at %d a minute and %d m/s as %d', async (type, cadence, speed, expected) => {
    const track = await importTrack(buildGpx(buildPoints([cadence, cadence], speed), { type }));

    expect(listSampleValues(track, 'cadence')).toEqual([expected, expected]);
  });

  it('decides once per file, by the median of the values above 0', async () => {
    const track = await importTrack(buildGpx(buildPoints([0, 0, 0, 60, 170, 172])));

    expect(listSampleValues(track, 'cadence')).toEqual([0, 0, 0, 60, 170, 172]);
  });

  it('always doubles in a file that the app exported', async () => {
    const track = await importTrack(buildGpx(buildPoints([95, 95], 1), { creator: 'Lapwright' }));

    expect(listSampleValues(track, 'cadence')).toEqual([190, 190]);
  });

  it('drops and counts a sample that doubling puts out of range', async () => {
    const track = await importTrack(buildGpx(buildPoints([80, 130, 80])));

    expect(listSampleValues(track, 'cadence')).toEqual([160, 160]);
    expect(track.droppedSampleCount).toBe(1);
  });
});

describe('resolveTrack', () => {
  it.each([
    [null, 'running', [160, 160]],
    [null, 'cycling', [80, 80]],
    ['running', 'hiking', [160, 160]],
    ['running', 'cycling', []],
    ['cycling', 'running', []],
  ] as const)(
    'resolves 80 a minute in a file of type %s for %s as %j',
    async (type, activityType, expected) => {
      const track = await importTrack(buildGpx(buildPoints([80, 80]), { type }));

      const resolvedTrack = completeTask(resolveTrack(track, activityType));

      expect(listSampleValues(resolvedTrack, 'cadence')).toEqual(expected);
    },
  );
});
