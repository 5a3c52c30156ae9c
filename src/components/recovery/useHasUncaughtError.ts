import { useEffect, useState } from 'react';
import { redactError } from './redactError';

/**
 * Is true once an event handler, timer or microtask has thrown. React Native passes such an exception to its
 * global handler as fatal, and the default handler then logs the message and ends a release build.
 */
export function useHasUncaughtError(): boolean {
  const [hasUncaughtError, setHasUncaughtError] = useState(false);

  useEffect(() => {
    const defaultHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((thrownValue: unknown, isFatal) => {
      if (isFatal) {
        setHasUncaughtError(true);
      }
      const error = thrownValue instanceof Error ? thrownValue : new Error();
      redactError(error);
      // With isFatal false, the default handler only logs.
      defaultHandler(error, false);
    });
    return () => ErrorUtils.setGlobalHandler(defaultHandler);
  }, []);

  return hasUncaughtError;
}
