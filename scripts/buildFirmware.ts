import { createPrivateKey, createPublicKey } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildSync } from 'esbuild';
import { signFirmware } from '../bridge/firmware/firmwareSignature';

const USAGE =
  'Usage: npm run build:firmware -- --key <private-key.pem> --version <major.minor.patch> [--output <directory>]';

function bundleEntryPoint(fileName: string): Buffer {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, '..', 'bridge', fileName)],
    bundle: true,
    minifyWhitespace: true,
    platform: 'node',
    target: 'node20',
    write: false,
  });
  return Buffer.concat(outputFiles.map((outputFile) => outputFile.contents));
}

function buildFirmware(): void {
  const { key, version, output } = parseArgs({
    options: {
      key: { type: 'string' },
      version: { type: 'string' },
      output: { type: 'string', default: 'build/firmware' },
    },
  }).values;
  if (key === undefined || version === undefined) {
    throw new Error('--key and --version are required');
  }

  const privateKey = createPrivateKey(readFileSync(key));
  const firmwareFile = signFirmware(version, bundleEntryPoint('main.ts'), privateKey);
  const contentsByPath = {
    [`bridge-${version}.fw`]: firmwareFile,
    'board/factory.fw': firmwareFile,
    'board/launcher.cjs': bundleEntryPoint('launcher.ts'),
    'board/public-key.pem': createPublicKey(privateKey).export({ type: 'spki', format: 'pem' }),
  };

  mkdirSync(path.join(output, 'board'), { recursive: true });
  for (const [relativePath, contents] of Object.entries(contentsByPath)) {
    const filePath = path.join(output, relativePath);
    writeFileSync(filePath, contents);
    console.log(filePath);
  }
}

try {
  buildFirmware();
} catch (error) {
  console.error(`${String(error)}\n${USAGE}`);
  process.exitCode = 1;
}
