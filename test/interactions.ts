import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import type { FakeCamera } from './fakes/fakeCamera';

/** The longest chain of a query, the render that it causes and that render's next query. */
const SETTLE_ROUND_COUNT = 4;

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets pending storage operations finish and render. */
export async function settleApp(): Promise<void> {
  for (let round = 0; round < SETTLE_ROUND_COUNT; round++) {
    await advanceTime(1);
  }
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settleApp();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function enterText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settleApp();
}

export async function scanCode({ previewProps }: FakeCamera, payload: string): Promise<void> {
  if (!previewProps) {
    throw new Error('scanCode was called while the camera is off');
  }
  act(() => previewProps.onScan(payload));
  await settleApp();
}

const appStateListeners = new Set<(status: AppStateStatus) => void>();

// The preset's AppState mock discards its listeners.
beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Moves the app to the foreground or background. No time passes. */
export function changeAppState(status: AppStateStatus): void {
  AppState.currentState = status;
  act(() => [...appStateListeners].forEach((listener) => listener(status)));
}
