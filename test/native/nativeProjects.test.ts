import { existsSync, readFileSync } from 'node:fs';
import plist from '@expo/plist';
import { parseXml, type XmlDocument, XmlElement } from '@rgrove/parse-xml';
import { dependencies, version } from '../../package.json';
import { generateNativeProjects, type NativeProjects } from './generateNativeProjects';

const PREBUILD_TIMEOUT_MS = 300_000;

let projects: NativeProjects;

beforeAll(() => {
  projects = generateNativeProjects();
}, PREBUILD_TIMEOUT_MS);

afterAll(() => projects.deleteProjects());

describe('iOS', () => {
  const readText = (fileName: string) => projects.readText(`ios/Einsatzbericht/${fileName}`);
  const readPlist = (fileName = 'Info.plist') => plist.parse(readText(fileName));

  test('has the package version, which the terms gate reads', () => {
    expect(readPlist().CFBundleShortVersionString).toBe(version);
  });

  test('registers the link scheme', () => {
    expect(readPlist().CFBundleURLTypes[0].CFBundleURLSchemes).toContain('einsatzbericht');
  });

  test('asks only for the camera and the local network', () => {
    const permissionKeys = Object.keys(readPlist()).filter((key) => key.endsWith('UsageDescription'));

    expect(permissionKeys).toEqual(['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription']);
  });

  test.each([
    ['de', 'NSCameraUsageDescription = "Die Kamera'],
    ['de', 'NSLocalNetworkUsageDescription = "Die App'],
    ['en', 'NSCameraUsageDescription = "The camera'],
    ['en', 'NSLocalNetworkUsageDescription = "The app'],
  ])('has in language %s the permission text %s', (language, expected) => {
    expect(readText(`Supporting/${language}.lproj/InfoPlist.strings`)).toContain(expected);
  });

  test('allows cleartext HTTP only to the bridge in a release build', () => {
    expect(readPlist().NSAppTransportSecurity).toEqual({
      NSExceptionDomains: { '192.168.4.1': { NSExceptionAllowsInsecureHTTPLoads: true } },
    });
  });

  test('differs in a debug build only by allowing cleartext HTTP', () => {
    expect(readPlist('Info-Debug.plist')).toEqual({
      ...readPlist(),
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
    });
  });

  test('uses the debug Info.plist in the Debug configuration only', () => {
    const xcodeProject = projects.readText('ios/Einsatzbericht.xcodeproj/project.pbxproj');

    const matches = [...xcodeProject.matchAll(/INFOPLIST_FILE = "?([^";]+).*?name = (\w+);/gs)];

    expect(matches.map(([, plistPath, configuration]) => [configuration, plistPath])).toEqual([
      ['Debug', 'Einsatzbericht/Info-Debug.plist'],
      ['Release', 'Einsatzbericht/Info.plist'],
    ]);
  });

  test('has only the entitlements for joining a Wi-Fi', () => {
    expect(readPlist('Einsatzbericht.entitlements')).toEqual({
      'com.apple.developer.networking.HotspotConfiguration': true,
      'com.apple.developer.networking.wifi-info': true,
    });
  });

  test('targets phones and tablets', () => {
    expect(projects.readText('ios/Einsatzbericht.xcodeproj/project.pbxproj')).toContain(
      'TARGETED_DEVICE_FAMILY = "1,2"',
    );
  });

  test.each(['AppIcon.appiconset', 'SplashScreenLogo.imageset'])('has a dark variant of %s', (assetName) => {
    expect(readText(`Images.xcassets/${assetName}/Contents.json`)).toContain('"value": "dark"');
  });
});

describe('Android', () => {
  const readXml = (relativePath: string) => parseXml(projects.readText(`android/app/src/${relativePath}`));
  const readManifest = () => readXml('main/AndroidManifest.xml');

  function findElements(parent: XmlDocument | XmlElement, name: string): XmlElement[] {
    const children = parent.children.filter((child) => child instanceof XmlElement);
    return children.flatMap((child) => (child.name === name ? child : findElements(child, name)));
  }

  function findAttributes(parent: XmlDocument | XmlElement, name: string): Record<string, string>[] {
    return findElements(parent, name).map((element) => element.attributes);
  }

  /** Merges the manifests of the app and its npm dependencies. Maven dependencies need Gradle to resolve. */
  function mergePermissions(): string[] {
    const libraryManifests = Object.keys(dependencies)
      .map((packageName) => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
      .filter((manifestPath) => existsSync(manifestPath))
      .map((manifestPath) => parseXml(readFileSync(manifestPath, 'utf8').trim()));
    const permissions = new Set<string>();
    for (const manifest of [...libraryManifests, readManifest()]) {
      for (const attributes of findAttributes(manifest, 'uses-permission')) {
        const name = String(attributes['android:name']).replace('android.permission.', '');
        if (attributes['tools:node'] === 'remove') {
          permissions.delete(name);
        } else {
          permissions.add(name);
        }
      }
    }
    return [...permissions].sort();
  }

  test('has the package version, which the terms gate reads', () => {
    expect(projects.readText('android/app/build.gradle')).toContain(`versionName "${version}"`);
  });

  test('registers the link scheme', () => {
    expect(findAttributes(readManifest(), 'data')).toContainEqual({ 'android:scheme': 'einsatzbericht' });
  });

  test('keeps only the permissions for the camera, the network and the screen capture block', () => {
    expect(mergePermissions()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'CHANGE_NETWORK_STATE',
      'CHANGE_WIFI_STATE',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
    ]);
  });

  test('turns the backup off and references the extraction and network rules', () => {
    expect(findAttributes(readManifest(), 'application')).toMatchObject([
      {
        'android:allowBackup': 'false',
        'android:dataExtractionRules': '@xml/data_extraction_rules',
        'android:networkSecurityConfig': '@xml/network_security_config',
      },
    ]);
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes all storage from %s', (ruleName) => {
    const rules = findElements(readXml('main/res/xml/data_extraction_rules.xml'), ruleName);

    const domains = rules.flatMap((rule) => findAttributes(rule, 'exclude')).map(({ domain }) => domain);

    expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
  });

  test('allows cleartext HTTP to the bridge and to no other domain', () => {
    const domains = findElements(readXml('main/res/xml/network_security_config.xml'), 'domain');

    expect(domains.map((domain) => domain.text)).toEqual(['192.168.4.1']);
  });

  test.each([
    ['main', 'false'],
    ['debug', 'true'],
    ['debugOptimized', 'true'],
  ])('sets the cleartext default of source set %s to %s', (sourceSet, expected) => {
    const rules = readXml(`${sourceSet}/res/xml/network_security_config.xml`);

    expect(findAttributes(rules, 'base-config')).toEqual([{ cleartextTrafficPermitted: expected }]);
  });

  test.each([
    ['service', 'backends.TransportBackendDiscovery'],
    ['service', 'scheduling.jobscheduling.JobInfoSchedulerService'],
    ['receiver', 'scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'],
  ])('removes the ML Kit telemetry %s %s', (elementName, className) => {
    expect(findAttributes(readManifest(), elementName)).toContainEqual({
      'android:name': `com.google.android.datatransport.runtime.${className}`,
      'tools:node': 'remove',
    });
  });

  test.each(['orientation', 'uiMode', 'locale', 'fontScale', 'density', 'mcc'])(
    'keeps the activity, and so the run, when %s changes',
    (configurationName) => {
      const [activity] = findAttributes(readManifest(), 'activity');

      expect(activity?.['android:configChanges']?.split('|')).toContain(configurationName);
    },
  );

  test.each(['background', 'foreground', 'monochrome'])('has the adaptive icon layer %s', (layerName) => {
    expect(findElements(readXml('main/res/mipmap-anydpi-v26/ic_launcher.xml'), layerName)).toHaveLength(1);
  });

  test.each([
    ['values', '#F3F2EE'],
    ['values-night', '#0D1419'],
  ])('sets the splash background in %s to %s', (directoryName, color) => {
    expect(projects.readText(`android/app/src/main/res/${directoryName}/colors.xml`)).toContain(
      `<color name="splashscreen_background">${color}</color>`,
    );
  });
});
