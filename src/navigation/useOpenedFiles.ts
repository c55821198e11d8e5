import type { NavigationContainerRef } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useServices } from '@/context/ServicesContext';
import type { StackRouteParams } from './routeParams';

/** A file waits while one of these screens is showing. */
const UNINTERRUPTIBLE_ROUTES: readonly string[] = ['PermissionIntro', 'SaveResult'];

/**
 * Opens a file that another app sends in a new editor, and several in Import. The stack is reset, so
 * an editor with changes asks before it closes. Call the returned function after every navigation.
 */
export function useOpenedFiles(navigation: NavigationContainerRef<StackRouteParams>): () => void {
  const { trackFiles } = useServices();
  const pendingUrisRef = useRef<readonly string[]>(null);

  const openPendingFile = useCallback(() => {
    const fileUris = pendingUrisRef.current;
    const routeName = navigation.isReady() && navigation.getCurrentRoute()?.name;
    if (!fileUris || !routeName || UNINTERRUPTIBLE_ROUTES.includes(routeName)) return;
    pendingUrisRef.current = null;
    const route =
      fileUris.length === 1
        ? { name: 'Editor', params: { fileUri: fileUris[0] } }
        : { name: 'Import', params: { fileUris } };
    navigation.reset({ index: 1, routes: [{ name: 'WorkoutList' }, route] });
  }, [navigation]);

  useEffect(
    () =>
      trackFiles.subscribeToOpenedFiles((...uris) => {
        pendingUrisRef.current = uris;
        openPendingFile();
      }),
    [trackFiles, openPendingFile],
  );

  return openPendingFile;
}
