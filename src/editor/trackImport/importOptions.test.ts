import { createHealthKitCapabilities } from '@/healthStore/healthKit/capabilities';
import { completeTask } from '@/utils/task';
import { shiftWorkout } from '@/workout/edits/shiftWorkout';
import { openRecord } from '@test/builders/drafts';
import { buildPacedRoute } from '@test/builders/paths';
import { buildRoute, buildRunAlong } from '@test/builders/repair';
import { convertToTrack } from '@test/builders/sourceWorkouts';
import { buildFilePoints, buildGpx, importTrack } from '@test/builders/trackFiles';
import { buildContent, buildRecord } from '@test/builders/workouts';
import { createImportOptions } from './importOptions';

async function createRideOptions(iosMajorVersion: number) {
  const track = await importTrack(
    buildGpx(
      buildFilePoints(10, () => ({ heartRate: 120, power: 200 })),
      { type: 'cycling' },
    ),
  );
  return completeTask(
    createImportOptions(
      track,
      'cycling',
      openRecord(buildRecord(buildContent())).getState().history,
      createHealthKitCapabilities(iosMajorVersion),
    ),
  );
}

describe('createImportOptions', () => {
  it('offers each value of the file', async () => {
    expect((await createRideOptions(18)).keys).toEqual([
      'route',
      'activityType',
      'times',
      'distance',
      'heartRate',
      'power',
    ]);
  });

  it('names a series that the store cannot hold', async () => {
    expect((await createRideOptions(16)).unusableKinds).toEqual(['power']);
  });
});

describe('a course over a recording of 4 km', () => {
  function createCourseOptions(eastM, lengthM) {
    const run = buildRunAlong(buildRoute([1000, 4]));
    const course = buildRunAlong(
      buildPacedRoute([
        [eastM, 0],
        [eastM, lengthM],
      ]),
    );
    const track = convertToTrack(completeTask(shiftWorkout(course, -86_400_000)));
    const { history } = openRecord(buildRecord(run)).getState();
    return completeTask(
      createImportOptions(track, 'running', history, createHealthKitCapabilities(18)),
    );
  }

  it('offers to finish the route, and to take nothing else, if it goes on for 2 km', () => {
    expect(createCourseOptions(0, 6000)).toMatchObject({ canFinishRoute: true, defaultKeys: [] });
  });

  it.each([
    ['is about as long', 0, 4200],
    ['lies elsewhere', 900, 6000],
  ])('offers its route if it %s', (_name, eastM, lengthM) => {
    expect(createCourseOptions(eastM, lengthM)).toMatchObject({
      canFinishRoute: false,
      defaultKeys: ['route'],
    });
  });
});
