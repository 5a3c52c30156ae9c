import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import plist from '@expo/plist';
import {
  type ConfigPlugin,
  IOSConfig,
  withFinalizedMod,
  withInfoPlist,
  withXcodeProject,
} from 'expo/config-plugins';
import { withApplicationAttributes, withXmlResource } from './androidResources';

interface CleartextOptions {
  bridgeHost: string;
}

const ANDROID_RESOURCE_NAME = 'network_security_config';
const ANDROID_DEBUG_XML = `
<network-security-config>
  <base-config cleartextTrafficPermitted="true" />
</network-security-config>`;

const IOS_DEBUG_PLIST_NAME = 'Info-Debug.plist';

const withAndroidRules: ConfigPlugin<CleartextOptions> = (config, { bridgeHost }) => {
  const name = ANDROID_RESOURCE_NAME;
  const releaseXml = `
<network-security-config>
  <base-config cleartextTrafficPermitted="false" />
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">${bridgeHost}</domain>
  </domain-config>
</network-security-config>`;
  config = withXmlResource(config, { sourceSet: 'main', name, xml: releaseXml });
  // A network security config overrides the `usesCleartextTraffic` of the template's debug manifests.
  config = withXmlResource(config, { sourceSet: 'debug', name, xml: ANDROID_DEBUG_XML });
  config = withXmlResource(config, { sourceSet: 'debugOptimized', name, xml: ANDROID_DEBUG_XML });
  return withApplicationAttributes(config, { 'android:networkSecurityConfig': `@xml/${name}` });
};

const withIosReleaseRules: ConfigPlugin<CleartextOptions> = (config, { bridgeHost }) =>
  withInfoPlist(config, (modConfig) => {
    modConfig.modResults.NSAppTransportSecurity = {
      NSExceptionDomains: { [bridgeHost]: { NSExceptionAllowsInsecureHTTPLoads: true } },
    };
    return modConfig;
  });

/** Gives the Debug configuration a copy of the finished Info.plist that differs only in transport security. */
const withIosDebugRules: ConfigPlugin = (config) => {
  config = withXcodeProject(config, (modConfig) => {
    const { projectName } = modConfig.modRequest;
    const plistPath = `"${projectName}/${IOS_DEBUG_PLIST_NAME}"`;
    modConfig.modResults.updateBuildProperty('INFOPLIST_FILE', plistPath, 'Debug', projectName);
    return modConfig;
  });
  return withFinalizedMod(config, [
    'ios',
    async (modConfig) => {
      const sourceDirectory = IOSConfig.Paths.getSourceRoot(modConfig.modRequest.projectRoot);
      const releaseEntries = plist.parse(await readFile(path.join(sourceDirectory, 'Info.plist'), 'utf8'));
      const debugEntries = { ...releaseEntries, NSAppTransportSecurity: { NSAllowsArbitraryLoads: true } };
      await writeFile(path.join(sourceDirectory, IOS_DEBUG_PLIST_NAME), plist.build(debugEntries));
      return modConfig;
    },
  ]);
};

/** Release builds may use HTTP only with `bridgeHost`. Debug builds may use it with any host, since Metro's varies. */
export const withCleartextOnlyToBridge: ConfigPlugin<CleartextOptions> = (config, options) => {
  config = withAndroidRules(config, options);
  config = withIosReleaseRules(config, options);
  return withIosDebugRules(config);
};
