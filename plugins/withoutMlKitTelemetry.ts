import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';

function createRemovalMarker(className: string): { $: { 'android:name': string; 'tools:node': 'remove' } } {
  return { $: { 'android:name': `${TRANSPORT_PACKAGE}.${className}`, 'tools:node': 'remove' } };
}

function isOtherComponent(component: { $: { 'android:name': string } }): boolean {
  return !component.$['android:name'].startsWith(TRANSPORT_PACKAGE);
}

/** ML Kit, the barcode decoder of expo-camera on Android, uploads usage data through these components. */
export const withoutMlKitTelemetry: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    // A repeated prebuild starts from the manifest that already has the markers.
    application.service = [
      ...(application.service ?? []).filter(isOtherComponent),
      createRemovalMarker('backends.TransportBackendDiscovery'),
      createRemovalMarker('scheduling.jobscheduling.JobInfoSchedulerService'),
    ];
    application.receiver = [
      ...(application.receiver ?? []).filter(isOtherComponent),
      createRemovalMarker('scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'),
    ];
    return modConfig;
  });
