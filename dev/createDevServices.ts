import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import SvgRouteMap from '@/components/SvgRouteMap/SvgRouteMap';
import type { DeviceServices } from '@/context/appServices';
import { readDeviceLocale } from '@/platform/deviceLocale';
import { DEVICE_HAPTICS } from '@/platform/haptics';
import { createYieldControl } from '@/platform/yieldControl';
import type { SystemLinks } from '@/types/services';
import { readSettings, writeSettings } from '@/utils/settingsStorage';
import { DEV_EXPORT_FILES } from './fakes/devExportFiles';
import { createDevTrackFiles } from './fakes/devTrackFiles';
import type { StoreMethod } from './fakes/FaultInjector';
import { InMemoryHealthStore } from './fakes/InMemoryHealthStore';
import { limitDiskSpace } from './fakes/limitDiskSpace';
import { MemoryBatchFiles } from './fakes/MemoryBatchFiles';
import { createMemorySnapshotFiles, createMemoryStorage } from './fakes/memoryStorage';
import { pickDevPhoto } from './fakes/pickDevPhoto';
import TextDateTimePicker from './fakes/TextDateTimePicker';
import HealthAppWorkouts from './prompts/HealthAppWorkouts';
import { showPrompt } from './prompts/promptStore';
import { requestRestart } from './restartRequests';
import { createProblemWorkouts } from './sampleData/problemWorkouts';
import { createSampleHistory, createSampleYear } from './sampleData/sampleHistory';
import { convertToAndroidSeed } from './sampleData/workoutSeed';
import type { Scenario } from './scenarios';

const PROMPT_TITLES = {
  access: 'Allow Lapwright to read and write your health data?',
  routeConsent: 'Share this route with Lapwright?',
};

async function answerPrompt(prompt: keyof typeof PROMPT_TITLES): Promise<boolean> {
  const choices = ['Allow', 'Don’t allow'];
  return (await showPrompt({ title: PROMPT_TITLES[prompt], choices })) === 'Allow';
}

function createStore(scenario: Scenario): InMemoryHealthStore {
  const { capabilities, workoutCount, failures = {}, delaysMs = {} } = scenario;
  const store = new InMemoryHealthStore({ capabilities, answerPrompt });
  store.setAccessStatus(scenario.accessStatus ?? {});

  const nowMs = Date.now();
  const seeds =
    workoutCount === undefined
      ? [...createSampleYear(nowMs), ...createProblemWorkouts(nowMs)]
      : [...createProblemWorkouts(nowMs), ...createSampleHistory(nowMs, workoutCount)].slice(
          0,
          workoutCount,
        );
  const isAndroid = store.capabilities.platform === 'healthConnect';
  for (const seed of scenario.mapSeed ? seeds.map(scenario.mapSeed) : seeds) {
    store.addSeed(isAndroid ? convertToAndroidSeed(seed) : { ...seed, needsRouteConsent: false });
  }

  for (const [method, code] of Object.entries(failures)) {
    store.injectFailure(method as StoreMethod, code);
  }
  for (const [method, delayMs] of Object.entries(delaysMs)) {
    store.injectDelay(method as StoreMethod, delayMs);
  }
  return store;
}

function returnToApp(): void {
  // react-native-web reports this event as a return to the foreground.
  globalThis.document?.dispatchEvent(new Event('visibilitychange'));
}

async function showHealthApp(store: InMemoryHealthStore): Promise<void> {
  const choice = await showPrompt({
    title: 'Health app',
    content: createElement(HealthAppWorkouts, { store }),
    choices: ['Go back', 'Restart app'],
  });
  if (choice === 'Restart app') requestRestart();
  else returnToApp();
}

function createLinks(store: InMemoryHealthStore): SystemLinks {
  const showDestination = async (title: string): Promise<void> => {
    await showPrompt({ title, message: 'A phone opens this screen now.', choices: ['Go back'] });
  };
  return {
    openHealthData: () => showHealthApp(store),
    openAppSettings: () => showDestination('App settings'),
    openHealthAccess: async () => {
      const isAllowed = await answerPrompt('access');
      if (isAllowed) store.setAccessStatus({ state: 'granted', deniedReads: [], deniedWrites: [] });
      returnToApp();
    },
  };
}

/** Builds the stand-ins for `scenario`. All state is in memory, so a reload starts over. */
export async function createDevServices(scenario: Scenario): Promise<DeviceServices> {
  const healthStore = createStore(scenario);
  const locale = readDeviceLocale();
  const storage = createMemoryStorage();
  if (scenario.settings) {
    const initialSettings = await readSettings(storage, locale.units);
    await writeSettings(storage, {
      ...initialSettings,
      permissionAsked: true,
      ...scenario.settings,
    });
  }

  const services: DeviceServices = {
    healthStore,
    storage,
    locale,
    snapshotFiles: createMemorySnapshotFiles(),
    batchFiles: new MemoryBatchFiles(),
    trackFiles: createDevTrackFiles(scenario),
    exportFiles: DEV_EXPORT_FILES,
    pickPhoto: pickDevPhoto,
    haptics: DEVICE_HAPTICS,
    copyToClipboard: setStringAsync,
    keepScreenAwake: () => () => undefined,
    links: createLinks(healthStore),
    RouteMap: scenario.RouteMap ?? SvgRouteMap,
    DateTimePicker: TextDateTimePicker,
    appVersion: Constants.expoConfig?.version ?? '',
    getNowMs: Date.now,
    createId: randomUUID,
    yieldControl: createYieldControl(),
  };
  await scenario.setUpPhone?.(healthStore, services);
  if (scenario.freeDiskBytes !== undefined) limitDiskSpace(services, scenario.freeDiskBytes);
  return services;
}
