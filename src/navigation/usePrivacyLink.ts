import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import type { StackRouteParams } from './routeParams';

/** modules/android-extras turns Health Connect's requests for the privacy policy into this link. */
const PRIVACY_URL = 'lapwright://privacy';

export function usePrivacyLink(navigation: NavigationContainerRef<StackRouteParams>): void {
  useEffect(() => {
    const handleUrl = (url: string | null): void => {
      if (url === PRIVACY_URL) navigation.navigate('Privacy');
    };
    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [navigation]);
}
