import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withDangerousMod } from 'expo/config-plugins';

interface XmlResource {
  /** A resource in a build type's source set replaces the one of the same name in `main`. */
  sourceSet: 'main' | 'debug' | 'debugOptimized';
  name: string;
  xml: string;
}

/** Writes the resource `@xml/<name>`. */
export const withXmlResource: ConfigPlugin<XmlResource> = (config, { sourceSet, name, xml }) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const outputDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src',
        sourceSet,
        'res/xml',
      );
      await mkdir(outputDirectory, { recursive: true });
      await writeFile(path.join(outputDirectory, `${name}.xml`), `${xml.trim()}\n`);
      return modConfig;
    },
  ]);

/** Sets attributes of the main manifest's `<application>` element. */
export const withApplicationAttributes: ConfigPlugin<Record<string, string>> = (config, attributes) =>
  withAndroidManifest(config, (modConfig) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$, attributes);
    return modConfig;
  });
