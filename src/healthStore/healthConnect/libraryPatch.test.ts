import { readFileSync } from 'node:fs';

const KOTLIN_DIRECTORY =
  'node_modules/react-native-health-connect/android/src/main/java/dev/matinzd/healthconnect';
const SESSION_FILE = 'records/ReactExerciseSessionRecord.kt';

describe('the installed react-native-health-connect', () => {
  it.each([
    ['writes laps', SESSION_FILE, 'laps = it.getArray("laps")'],
    ['writes segments', SESSION_FILE, 'segments = it.getArray("segments")'],
    ['writes the zone offset', SESSION_FILE, 'startZoneOffset = it.getMap("startZoneOffset")'],
    ['writes a point without altitude', SESSION_FILE, 'sample.getMap("altitude")?.let'],
    ['reads a missing altitude as null', SESSION_FILE, 'it.altitude?.let'],
    ['writes step cadence', 'records/ReactStepsCadenceRecord.kt', 'sample.getDouble("rate")'],
    ['lists sessions without route points', 'HealthConnectManager.kt', '"includeRoutePoints"'],
    [
      'reports the history permission',
      'permissions/PermissionUtils.kt',
      'ReactPermission(AccessType.READ, "ReadHealthDataHistory")',
    ],
  ])('has the patch that %s', (_change, fileName, patchedCode) => {
    expect(readFileSync(`${KOTLIN_DIRECTORY}/${fileName}`, 'utf8')).toContain(patchedCode);
  });
});
