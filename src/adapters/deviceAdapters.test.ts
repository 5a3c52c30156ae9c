import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import * as KeepAwake from 'expo-keep-awake';
import * as Localization from 'expo-localization';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { Linking, Platform, Share } from 'react-native';
import { expoHaptics } from './expoHaptics';
import { createExpoKeepAwake } from './expoKeepAwake';
import { createExpoScreenCapture } from './expoScreenCapture';
import { expoSecureStore } from './expoSecureStore';
import { getInstalledVersion, nativeSystem } from './nativeSystem';

jest.mock('expo-application', () => ({ nativeApplicationVersion: null }));
jest.mock('expo-clipboard');
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-localization');
jest.mock('expo-screen-capture');
jest.mock('expo-secure-store');

beforeEach(() => {
  jest.clearAllMocks();
});

describe('haptics', () => {
  const iosCases = [
    ['selection', Haptics.selectionAsync, []],
    ['success', Haptics.notificationAsync, ['success']],
    ['warning', Haptics.notificationAsync, ['warning']],
  ] as const;
  const androidCases = [
    ['selection', Haptics.performAndroidHapticsAsync, ['context-click']],
    ['success', Haptics.performAndroidHapticsAsync, ['virtual-key']],
    ['warning', Haptics.performAndroidHapticsAsync, ['long-press']],
  ] as const;

  test.each([...(Platform.OS === 'ios' ? iosCases : androidCases)])(
    'plays %s with the feedback of the platform',
    (effect, libraryFunction, expectedArguments) => {
      jest.mocked(libraryFunction).mockResolvedValue();

      expoHaptics.playEffect(effect);

      expect(libraryFunction).toHaveBeenCalledWith(...expectedArguments);
    },
  );
});

describe('keep-awake', () => {
  const activeTags = new Set<string | undefined>();

  beforeEach(() => {
    activeTags.clear();
    jest.mocked(KeepAwake.activateKeepAwakeAsync).mockImplementation(async (tag) => void activeTags.add(tag));
    jest.mocked(KeepAwake.deactivateKeepAwake).mockImplementation(async (tag) => void activeTags.delete(tag));
  });

  test('keeps the screen on while one of two locks remains', () => {
    const keepAwake = createExpoKeepAwake();
    const releaseFirstLock = keepAwake.acquireLock();
    keepAwake.acquireLock();

    releaseFirstLock();

    expect(activeTags.size).toBe(1);
  });

  test('lets the screen sleep after the last lock is released', () => {
    const releaseLock = createExpoKeepAwake().acquireLock();

    releaseLock();

    expect(activeTags.size).toBe(0);
  });
});

describe('screen capture', () => {
  const library = jest.mocked(ScreenCapture);

  beforeEach(() => {
    library.preventScreenCaptureAsync.mockResolvedValue();
    library.allowScreenCaptureAsync.mockResolvedValue();
    library.enableAppSwitcherProtectionAsync.mockResolvedValue();
    library.disableAppSwitcherProtectionAsync.mockResolvedValue();
  });

  test('blocks screenshots', () => {
    createExpoScreenCapture().blockCapture();

    expect(library.preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
  });

  test('enables the full app switcher blur once, and on iOS only', () => {
    const screenCapture = createExpoScreenCapture();

    screenCapture.blockCapture();
    screenCapture.blockCapture();

    expect(library.enableAppSwitcherProtectionAsync.mock.calls).toEqual(
      Platform.select({ ios: [[1]], android: [] }),
    );
  });

  test('keeps blocking while another block remains, even after a repeated release', () => {
    const screenCapture = createExpoScreenCapture();
    const releaseFirstBlock = screenCapture.blockCapture();
    screenCapture.blockCapture();

    releaseFirstBlock();
    releaseFirstBlock();

    expect(library.allowScreenCaptureAsync).not.toHaveBeenCalled();
    expect(library.disableAppSwitcherProtectionAsync).not.toHaveBeenCalled();
  });

  test('allows capture after the last block is released', () => {
    const releaseBlock = createExpoScreenCapture().blockCapture();

    releaseBlock();

    expect(library.allowScreenCaptureAsync).toHaveBeenCalledTimes(1);
    expect(library.disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  });
});

describe('secure store', () => {
  test.each([
    ['secret', 'secret'],
    [null, undefined],
  ])('reads the stored value %p as %p', async (storedValue, expected) => {
    jest.mocked(SecureStore.getItemAsync).mockResolvedValue(storedValue);

    expect(await expoSecureStore.getValue('pairing')).toBe(expected);
  });

  test('stores a value for this device only', async () => {
    await expoSecureStore.setValue('pairing', 'secret');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('pairing', 'secret', {
      keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    });
  });

  test('deletes a value', async () => {
    await expoSecureStore.deleteValue('pairing');

    expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('pairing');
  });
});

describe('system', () => {
  test('omits a locale without a language code', () => {
    const locales = [{ languageCode: null }, { languageCode: 'de' }, { languageCode: 'en' }];
    jest
      .mocked(Localization.getLocales)
      .mockReturnValue(locales as ReturnType<typeof Localization.getLocales>);

    expect(nativeSystem.getLanguageCodes()).toEqual(['de', 'en']);
  });

  test('refuses a build without a version, which the terms gate needs', () => {
    expect(getInstalledVersion).toThrow('The native build has no version');
  });

  test('opens the system settings of the app', async () => {
    await nativeSystem.openAppSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('copies text', async () => {
    await nativeSystem.copyText('ABCD-EFGH');

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('ABCD-EFGH');
  });

  test('reads the clipboard', async () => {
    jest.mocked(Clipboard.getStringAsync).mockResolvedValue('ABCD-EFGH');

    expect(await nativeSystem.readClipboardText()).toBe('ABCD-EFGH');
  });

  test('shares a link as a message, because Android ignores the url field', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

    await nativeSystem.shareText('einsatzbericht://receive');

    expect(share).toHaveBeenCalledWith({ message: 'einsatzbericht://receive' });
  });
});
