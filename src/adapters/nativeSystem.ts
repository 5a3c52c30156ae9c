import { nativeApplicationVersion } from 'expo-application';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { getLocales } from 'expo-localization';
import { Linking, Share } from 'react-native';
import type { SystemService } from '../services/device';

/** Returns CFBundleShortVersionString on iOS and versionName on Android. */
export function getInstalledVersion(): string {
  if (!nativeApplicationVersion) {
    throw new Error('The native build has no version; set "version" in app.config.ts');
  }
  return nativeApplicationVersion;
}

export const nativeSystem: SystemService = {
  getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  openAppSettings: () => Linking.openSettings(),
  readClipboardText: () => getStringAsync(),
  async copyText(text) {
    await setStringAsync(text);
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
