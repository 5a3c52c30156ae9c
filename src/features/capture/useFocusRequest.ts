import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Asks the open form to scroll to a section, item or insert. Other screens pass the same route parameter. */
export function requestFocus(focusId: string | undefined): void {
  router.setParams({ focusId });
}

/** Calls `onRequest` once for each `focusId` route parameter. */
export function useFocusRequest(onRequest: (focusId: string) => void): void {
  const { focusId } = useLocalSearchParams<{ focusId?: string }>();
  const handleRequest = useEffectEvent(onRequest);
  useEffect(() => {
    if (focusId) {
      handleRequest(focusId);
      requestFocus(undefined);
    }
  }, [focusId]);
}
