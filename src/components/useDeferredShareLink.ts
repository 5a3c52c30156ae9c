import { addEventListener } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { getShareRoutePath } from '../domain/sharing/shareLink';

/** Keeps a share link that arrives before the navigator is mounted, which expo-router drops, and opens it then. */
export function useDeferredShareLink(isNavigatorMounted: boolean): void {
  const deferredPath = useRef<string>(undefined);
  useEffect(() => {
    if (!isNavigatorMounted) {
      const subscription = addEventListener('url', ({ url }) => {
        deferredPath.current = getShareRoutePath(url);
      });
      return () => subscription.remove();
    }
    if (deferredPath.current) {
      router.navigate(deferredPath.current);
      deferredPath.current = undefined;
    }
  }, [isNavigatorMounted]);
}
