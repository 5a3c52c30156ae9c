import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Einsatzbericht',
  slug: 'emergency-incident-report',
  scheme: 'einsatzbericht',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  plugins: [['expo-router', { sitemap: false }]],
};

export default config;
