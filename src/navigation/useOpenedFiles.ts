import type { NavigationContainerRef } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useServices } from '@/context/ServicesContext';
import type { StackRouteParams } from './routeParams';

/** A file waits while one of these screens is showing. */
const UNINTERRUPTIBLE_ROUTES: readonly string[] = ['PermissionIntro', 'SaveResult'];

/**
 * Opens each file that another app sends in a new editor. The stack is reset, so an editor with
 * changes asks before it closes. Call the returned function after every navigation.
 */
export function useOpenedFiles(navigation: NavigationContainerRef<StackRouteParams>): () => void {
  const { trackFiles } = useServices();
  const pendingUriRef = useRef<string>(null);

  const openPendingFile = useCallback(() => {
    const fileUri = pendingUriRef.current;
    const routeName = navigation.isReady() && navigation.getCurrentRoute()?.name;
    if (!fileUri || !routeName || UNINTERRUPTIBLE_ROUTES.includes(routeName)) return;
    pendingUriRef.current = null;
    navigation.reset({
      index: 1,
      routes: [{ name: 'WorkoutList' }, { name: 'Editor', params: { fileUri } }],
    });
  }, [navigation]);

  useEffect(
    () =>
      trackFiles.subscribeToOpenedFiles((uri) => {
        pendingUriRef.current = uri;
        openPendingFile();
      }),
    [trackFiles, openPendingFile],
  );

  return openPendingFile;
}
