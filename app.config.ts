// Lets this file import other TypeScript files.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { dark, light } from './assets/colors.json';
import { version } from './package.json';
import { withCleartextOnlyToBridge } from './plugins/withCleartextOnlyToBridge';
import { withoutActivityRecreation } from './plugins/withoutActivityRecreation';
import { withoutAndroidBackup } from './plugins/withoutAndroidBackup';
import { withoutMlKitTelemetry } from './plugins/withoutMlKitTelemetry';
import { common as germanText } from './src/i18n/de/common';
import { common as englishText } from './src/i18n/en/common';
import { DEFAULT_BRIDGE_URL } from './src/services/http/defaultBridgeUrl';

/** Set APPLICATION_ID to an identifier of your own to sign the app. */
const applicationId = process.env.APPLICATION_ID || 'org.example.einsatzbericht';
const bridgeHost = new URL(process.env.EXPO_PUBLIC_BRIDGE_URL || DEFAULT_BRIDGE_URL).hostname;

const GERMAN_PERMISSION_TEXTS = {
  NSCameraUsageDescription:
    'Die Kamera liest Codes auf Medikationsplänen und Packungen sowie QR-Codes. Es werden keine Bilder gespeichert.',
  NSLocalNetworkUsageDescription: 'Die App sendet deinen Bericht über das WLAN der Bridge an die Bridge.',
};
const ENGLISH_PERMISSION_TEXTS: typeof GERMAN_PERMISSION_TEXTS = {
  NSCameraUsageDescription:
    'The camera reads codes on medication plans and packages, and QR codes. No pictures are saved.',
  NSLocalNetworkUsageDescription: 'The app sends your report to the bridge over the Wi-Fi of the bridge.',
};

/**
 * Libraries and the project template declare these for functions that the app does not use. DETECT_SCREEN_CAPTURE
 * must stay: on Android 14, expo-screen-capture registers a callback that needs it when the module loads.
 */
const UNUSED_ANDROID_PERMISSIONS = [
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
];

const baseConfig: ExpoConfig = {
  name: germanText.appName,
  slug: 'emergency-incident-report',
  scheme: 'einsatzbericht',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: light.accent,
  locales: {
    de: {
      ios: { CFBundleDisplayName: germanText.appName, ...GERMAN_PERMISSION_TEXTS },
      android: { app_name: germanText.appName },
    },
    en: {
      ios: { CFBundleDisplayName: englishText.appName, ...ENGLISH_PERMISSION_TEXTS },
      android: { app_name: englishText.appName },
    },
  },
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png', tinted: './assets/icon-tinted.png' },
    infoPlist: { ...ENGLISH_PERMISSION_TEXTS },
  },
  android: {
    package: applicationId,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: light.accent,
    },
    // Android 12 grants the fine location that the Wi-Fi plugin declares only together with this one.
    permissions: ['android.permission.ACCESS_COARSE_LOCATION'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-dev-client', { addGeneratedScheme: false }],
    ['expo-localization', { supportedLocales: ['de', 'en'], supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: light.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: dark.background },
      },
    ],
    'react-native-wifi-reborn',
  ],
};

export default function createConfig(): ExpoConfig {
  let config = withCleartextOnlyToBridge(baseConfig, { bridgeHost });
  config = withoutActivityRecreation(config);
  config = withoutAndroidBackup(config);
  return withoutMlKitTelemetry(config);
}
