import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** AsyncStorage's default of 6 MB on Android would not hold the journal and notes of a long history. */
const withLargerStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const otherItems = modConfig.modResults.filter((item) => !('key' in item) || item.key !== key);
    return { ...modConfig, modResults: [...otherItems, { type: 'property', key, value: '200' }] };
  });

/** Adds the optional Google Maps key and the storage limit for Android to the static configuration in app.json. */
export default function createConfig({ config }: ConfigContext): ExpoConfig {
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
  return withLargerStorage({
    ...(config as ExpoConfig),
    plugins: [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey }]],
    extra: { hasGoogleMapsKey: Boolean(androidGoogleMapsApiKey) },
  });
}
