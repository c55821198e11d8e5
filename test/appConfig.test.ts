import { execFileSync } from 'node:child_process';

/** Runs the config plugins and returns the native files that they would generate. */
function introspectConfig(googleMapsApiKey: string) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', GOOGLE_MAPS_API_KEY: googleMapsApiKey },
  });
  const { extra, _internal } = JSON.parse(output);
  const { ios, android } = _internal.modResults;
  const { manifest } = android.manifest;
  return {
    extra,
    ...ios,
    gradleProperties: android.gradleProperties,
    manifest,
    application: manifest.application[0],
  };
}

function getNames(elements) {
  return elements.filter(({ $ }) => $['tools:node'] !== 'remove').map(({ $ }) => $['android:name']);
}

const MAPS_KEY_NAME = 'com.google.android.geo.API_KEY';
const { entitlements, infoPlist, manifest, application, extra, gradleProperties } =
  introspectConfig('');
const permissionNames = getNames(manifest['uses-permission']);

describe('iOS configuration', () => {
  it('has the HealthKit entitlement without background delivery', () => {
    expect(entitlements).toEqual({ 'com.apple.developer.healthkit': true });
  });

  it.each([
    ['NSHealthShareUsageDescription', /reads your workouts with their routes, heart rate/],
    ['NSHealthUpdateUsageDescription', /saves the workouts you create, import, fix or restore/],
    ['NSPhotoLibraryAddUsageDescription', /adds a workout card to your photos/],
    ['NSPhotoLibraryUsageDescription', /only the photo that you choose/],
  ])('explains %s', (key, expectedText) => {
    expect(infoPlist[key]).toMatch(expectedText);
  });

  it('adopts the scene lifecycle, without which an Xcode 27 build stops at launch', () => {
    expect(infoPlist).toHaveProperty('UIApplicationSceneManifest');
  });

  it('opens GPX, TCX, FIT, gzip and ZIP documents', () => {
    expect(infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual([
      'com.topografix.gpx',
      'com.garmin.tcx',
      'com.garmin.fit',
      'org.gnu.gnu-zip-archive',
      'public.zip-archive',
    ]);
  });

  it('receives a copy of an opened document', () => {
    expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });
});

describe('Android configuration', () => {
  it('raises the size limit of the app’s storage', () => {
    expect(gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '200',
    });
  });

  it('disables backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it.each([
    'READ_EXERCISE',
    'WRITE_EXERCISE',
    'READ_EXERCISE_ROUTES',
    'WRITE_EXERCISE_ROUTE',
    'READ_HEALTH_DATA_HISTORY',
  ])('declares the health permission %s', (name) => {
    expect(permissionNames).toContain(`android.permission.health.${name}`);
  });

  it('declares no other permissions than those for map tiles, haptics and saving an image', () => {
    expect(permissionNames.filter((name) => !name.includes('.health.')).sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('opens files whose provider reports no specific type', () => {
    const dataElements = application.activity[0]['intent-filter'].flatMap(({ data = [] }) => data);

    expect(dataElements).toContainEqual({
      $: { 'android:scheme': 'content', 'android:mimeType': 'application/octet-stream' },
    });
  });

  it.each([
    'android.intent.action.SEND',
    'android.intent.action.SEND_MULTIPLE',
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
  ])('receives the intent %s', (name) => {
    const actions = application.activity[0]['intent-filter'].flatMap(({ action }) => action);

    expect(getNames(actions)).toContain(name);
  });

  it('tells the app when there is no Google Maps key', () => {
    expect(extra.hasGoogleMapsKey).toBe(false);
  });

  it('takes the Google Maps key from GOOGLE_MAPS_API_KEY', () => {
    const config = introspectConfig('test-key');

    expect(config.extra.hasGoogleMapsKey).toBe(true);
    expect(getNames(config.application['meta-data'])).toContain(MAPS_KEY_NAME);
  });
});
