import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { type } from 'arktype';
import { findBundleProblems } from './bundleSources';

/** The output directory of `npm run build:bundles`. */
const BUNDLES_DIRECTORY = path.join(__dirname, '..', 'build', 'bundles');

const metadataSchema = type({ fileMetadata: { ios: { bundle: 'string' }, android: { bundle: 'string' } } });
const sourceMapSchema = type({ sources: 'string[]' });

function readJsonFile(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

const { fileMetadata } = metadataSchema.assert(readJsonFile(path.join(BUNDLES_DIRECTORY, 'metadata.json')));

for (const platform of ['ios', 'android'] as const) {
  const bundlePath = path.join(BUNDLES_DIRECTORY, fileMetadata[platform].bundle);
  const { sources } = sourceMapSchema.assert(readJsonFile(`${bundlePath}.map`));
  const megabyteCount = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${megabyteCount} MB of Hermes bytecode from ${sources.length} modules`);

  for (const problem of findBundleProblems(sources)) {
    console.error(`The ${platform} bundle ${problem}`);
    process.exitCode = 1;
  }
}
