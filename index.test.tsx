import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent, requireNativeModule } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { NativeModules, Platform } from 'react-native';
import NativeRouteMap from '@/platform/NativeRouteMap/NativeRouteMap';
import { buildRecordedRun } from '@test/builders/workouts';
import { createHealthConnectHarness } from '@test/nativeFakes/healthConnect/harness';
import { createFakeExtras } from '@test/nativeFakes/healthKit/fakeExtras';
import { FakeHealthKit } from '@test/nativeFakes/healthKit/FakeHealthKit';
import { createFakeWrapper } from '@test/nativeFakes/healthKit/fakeWrapper';
import { createHealthKitHarness } from '@test/nativeFakes/healthKit/harness';
import { flushPromises, pressButton } from '@test/renderApp';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
  requireNativeModule: jest.fn(),
}));
jest.mock('expo-application', () => ({ applicationId: 'app.lapwright' }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock(
  'react-native-maps',
  () => jest.requireActual('@test/nativeFakes/fakeMaps').FAKE_MAPS.moduleExports,
);

// Each platform loads the other one's health library unchanged, as it does on a phone.
function installFakeHealthKit() {
  const healthKit = new FakeHealthKit();
  jest.doMock('@kingstinct/react-native-healthkit', () => createFakeWrapper(healthKit));
  jest.mocked(requireNativeModule).mockReturnValue(createFakeExtras(healthKit));
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue('18.2');
  return createHealthKitHarness(healthKit);
}

function installFakeHealthConnect() {
  const harness = createHealthConnectHarness();
  NativeModules.HealthConnect = harness.library;
  jest.mocked(requireNativeModule).mockReturnValue(harness.library);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  return harness;
}

async function renderRootComponent() {
  const [[RootComponent]] = jest.mocked(registerRootComponent).mock.calls;
  render(<RootComponent />);
  await flushPromises();
}

describe('the device entry point', () => {
  beforeAll(async () => {
    // React Native has this global, and its Jest environment does not.
    globalThis.requestIdleCallback = (callback) => setTimeout(callback);
    const harness = Platform.OS === 'ios' ? installFakeHealthKit() : installFakeHealthConnect();
    await harness.seedForeignWorkout(buildRecordedRun());
    jest.requireActual('./index');
  });

  beforeEach(() => AsyncStorage.clear());

  it('starts on the permission intro', async () => {
    await renderRootComponent();

    expect(await screen.findByRole('button', { name: 'Grant access' })).toBeOnTheScreen();
  });

  it('hides the splash screen once the first screen has rendered', async () => {
    jest.mocked(SplashScreen.hide).mockClear();

    await renderRootComponent();

    await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
  });

  it('lists the workouts in the health store of its platform', async () => {
    await renderRootComponent();

    await pressButton('Grant access');

    expect(await screen.findByRole('button', { name: /^Running/ })).toBeOnTheScreen();
  });

  it('mounts the native map only on iOS when the build has no Google Maps key', async () => {
    await renderRootComponent();
    await pressButton('Grant access');

    await pressButton(/^Running/);

    await screen.findByRole('button', { name: 'Expand map' });
    expect(screen.UNSAFE_queryByType(NativeRouteMap) !== null).toBe(Platform.OS === 'ios');
  });
});
