import { setTimeout as sleep } from 'node:timers/promises';
import { act, screen } from '@testing-library/react-native';

const POLL_INTERVAL_MS = 10;
const MAX_POLL_COUNT = 1000;

/** Waits in real time and leaves the fake clock alone. Web Crypto runs on threads that fake timers cannot advance. */
export async function waitUntil(isConditionMet: () => boolean): Promise<void> {
  for (let pollCount = 0; !isConditionMet(); pollCount++) {
    if (pollCount === MAX_POLL_COUNT) {
      throw new Error(`The condition was still false after ${MAX_POLL_COUNT * POLL_INTERVAL_MS} ms`);
    }
    await act(() => sleep(POLL_INTERVAL_MS));
  }
}

/** Returns the content of the text element that matches `matcher`, once there is one. */
export async function waitForText(matcher: string | RegExp): Promise<string> {
  await waitUntil(() => screen.queryByText(matcher) !== null);
  return screen.getByText(matcher).props.children;
}
