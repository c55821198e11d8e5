import { registerRootComponent } from 'expo';
import React, { Suspense, use } from 'react';
import { Linking } from 'react-native';
import type { DeviceServices } from '@/context/appServices';
import { createDevServices } from './createDevServices';
import { emulateFontScale } from './emulateFontScale';
import PromptHost from './prompts/PromptHost';
import RestartableApp from './RestartableApp';
import { DEFAULT_SCENARIO_NAME, SCENARIOS } from './scenarios';

async function loadServices(): Promise<DeviceServices> {
  const url = await Linking.getInitialURL();
  const name = new URLSearchParams(url?.split('?')[1]).get('scenario') ?? DEFAULT_SCENARIO_NAME;
  if (!(name in SCENARIOS)) {
    throw new Error(`scenario "${name}" is not one of: ${Object.keys(SCENARIOS).join(', ')}`);
  }
  return createDevServices(SCENARIOS[name]);
}

const servicesPromise = loadServices();

const LoadedApp: React.FC = () => <RestartableApp device={use(servicesPromise)} />;

const DevRoot: React.FC = () => (
  <Suspense>
    <LoadedApp />
    <PromptHost />
  </Suspense>
);

const StoreCheckApp = React.lazy(() => import('./storeCheck/StoreCheckApp'));

const pageParams = new URLSearchParams(globalThis.location?.search);
if (pageParams.has('font-scale')) emulateFontScale(Number(pageParams.get('font-scale')));

const isStoreCheck = process.env.EXPO_PUBLIC_STORE_CHECK === '1' || pageParams.has('store-check');

registerRootComponent(isStoreCheck ? StoreCheckApp : DevRoot);
