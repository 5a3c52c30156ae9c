import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { getMockContext } from 'expo-router/testing-library';
import type { ComponentType } from 'react';
import initSqlJs from 'sql.js';
import nativeColors from '../../assets/colors.json';
import { darkTheme, lightTheme } from '../../src/ui/theme';
import { pressButton, settleApp } from '../interactions';

// Only native modules are replaced. The preset provides the remaining Expo modules.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-application', () => ({ nativeApplicationVersion: '2.3.4' }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('@op-engineering/op-sqlite', () => jest.requireActual('./fakeOpSqlite'));
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: async () => undefined } }));
jest.mock('react-native-wifi-reborn', () => ({ forceWifiUsageWithOptions: async () => undefined }));

const fetchMock = jest.fn(() => Promise.reject(new Error('The test has no network')));

let RootComponent: ComponentType;

beforeAll(() => {
  process.env.EXPO_PUBLIC_BRIDGE_URL = 'http://127.0.0.1:8082';
  globalThis.fetch = fetchMock;

  // Metro provides require.context and Jest does not. Every module's `require` inherits from this object.
  const requirePrototype = Object.getPrototypeOf(require);
  requirePrototype.context = () => getMockContext('./src/app');
  jest.mocked(registerRootComponent).mockImplementation((component) => {
    RootComponent = component as ComponentType;
  });
  try {
    jest.requireActual('../../index');
  } finally {
    delete requirePrototype.context;
  }
});

// The SQLite stand-in compiles its WebAssembly once, in real time, which fake timers do not wait for.
beforeAll(() => initSqlJs());

async function startApp(): Promise<void> {
  jest.useFakeTimers();
  render(<RootComponent />);
  await settleApp();
}

test('starts at the terms gate with the version of the native build', async () => {
  await startApp();

  expect(screen.getByText('Version 2.3.4')).toBeOnTheScreen();
});

test('stores the acceptance through op-sqlite and opens the tabs', async () => {
  await startApp();

  await pressButton('Accept');

  expect(screen.getByRole('tab', { name: 'Capture' })).toBeOnTheScreen();
});

test('sends no request on a first launch', async () => {
  await startApp();

  await pressButton('Accept');

  expect(fetchMock).not.toHaveBeenCalled();
});

test('uses the colours of the splash screen and the icon in its theme', () => {
  expect({ light: lightTheme.colors, dark: darkTheme.colors }).toMatchObject(nativeColors);
});
