import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import React from 'react';
import { Linking, Platform } from 'react-native';
import SvgRouteMap from '@/components/SvgRouteMap/SvgRouteMap';
import { createAppServices, type AppServices } from '@/context/appServices';
import {
  createHealthConnectStore,
  openHealthAccess,
  openHealthData,
} from '@/healthStore/healthConnect/createHealthConnectStore';
import { createHealthKitStore } from '@/healthStore/healthKit/createHealthKitStore';
import AndroidDateTimePicker from '@/platform/AndroidDateTimePicker';
import { DEVICE_BATCH_FILES } from '@/platform/batchFiles';
import { readDeviceLocale } from '@/platform/deviceLocale';
import { DEVICE_EXPORT_FILES } from '@/platform/exportFiles';
import { DEVICE_HAPTICS } from '@/platform/haptics';
import IosDateTimePicker from '@/platform/IosDateTimePicker';
import { keepScreenAwake } from '@/platform/keepScreenAwake';
import NativeRouteMap from '@/platform/NativeRouteMap/NativeRouteMap';
import { pickPhoto } from '@/platform/pickPhoto';
import { DEVICE_SNAPSHOT_FILES } from '@/platform/snapshotFiles';
import { clearTemporaryFiles } from '@/platform/temporaryFiles';
import { DEVICE_TRACK_FILES } from '@/platform/trackFiles';
import { createYieldControl } from '@/platform/yieldControl';
import App from './App';

type PlatformServices = Pick<AppServices, 'healthStore' | 'links' | 'RouteMap' | 'DateTimePicker'>;

const yieldControl = createYieldControl();
const openAppSettings = (): Promise<void> => Linking.openSettings();

function createIosServices(): PlatformServices {
  // iOS has no link to an app's Health permissions, so both links open the Health app.
  const openHealthApp = (): Promise<void> => Linking.openURL('x-apple-health://');
  return {
    healthStore: createHealthKitStore(yieldControl),
    links: { openHealthAccess: openHealthApp, openHealthData: openHealthApp, openAppSettings },
    RouteMap: NativeRouteMap,
    DateTimePicker: IosDateTimePicker,
  };
}

function createAndroidServices(): PlatformServices {
  return {
    healthStore: createHealthConnectStore(AsyncStorage, yieldControl),
    links: { openHealthAccess, openHealthData, openAppSettings },
    // Google's map view crashes the app when it mounts without an API key.
    RouteMap: Constants.expoConfig?.extra?.hasGoogleMapsKey ? NativeRouteMap : SvgRouteMap,
    DateTimePicker: AndroidDateTimePicker,
  };
}

const services = createAppServices({
  ...(Platform.OS === 'ios' ? createIosServices() : createAndroidServices()),
  storage: AsyncStorage,
  snapshotFiles: DEVICE_SNAPSHOT_FILES,
  batchFiles: DEVICE_BATCH_FILES,
  trackFiles: DEVICE_TRACK_FILES,
  exportFiles: DEVICE_EXPORT_FILES,
  pickPhoto,
  haptics: DEVICE_HAPTICS,
  copyToClipboard: setStringAsync,
  keepScreenAwake,
  locale: readDeviceLocale(),
  appVersion: Constants.expoConfig?.version ?? '',
  getNowMs: Date.now,
  createId: randomUUID,
  yieldControl,
});

const DeviceRoot: React.FC = () => <App services={services} onReady={SplashScreen.hide} />;

void SplashScreen.preventAutoHideAsync();
clearTemporaryFiles();
registerRootComponent(DeviceRoot);
