import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** Text size, bold text, display size, a SIM or carrier change, and docks and external keyboards. */
const HANDLED_CHANGES = [
  'fontScale',
  'fontWeightAdjustment',
  'density',
  'mcc',
  'mnc',
  'navigation',
  'touchscreen',
  'colorMode',
];

/**
 * Android recreates the activity after a configuration change that the manifest does not list. That remounts the
 * React tree, which would wipe the run.
 */
export const withoutActivityRecreation: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const listedChanges = attributes['android:configChanges']?.split('|') ?? [];
    attributes['android:configChanges'] = [...new Set([...listedChanges, ...HANDLED_CHANGES])].join('|');
    return modConfig;
  });
