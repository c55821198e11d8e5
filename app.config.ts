import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the optional Google Maps key for Android to the static configuration in app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
  return {
    ...config,
    plugins: [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey }]],
    extra: { hasGoogleMapsKey: Boolean(androidGoogleMapsApiKey) },
  };
}
