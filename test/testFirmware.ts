import { execFileSync } from 'node:child_process';
import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

/** Runs the script behind `npm run build:firmware` for version 1.2.0, with a throwaway key. */
export function buildTestFirmware(outputDirectory: string): {
  boardDirectory: string;
  privateKey: KeyObject;
} {
  const { privateKey } = generateKeyPairSync('ed25519');
  const keyPath = path.join(outputDirectory, 'private-key.pem');
  writeFileSync(keyPath, privateKey.export({ type: 'pkcs8', format: 'pem' }));
  const scriptArguments = ['--key', keyPath, '--version', '1.2.0', '--output', outputDirectory];
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/buildFirmware.ts', ...scriptArguments]);
  return { boardDirectory: path.join(outputDirectory, 'board'), privateKey };
}

export function flipBit(file: Uint8Array, byteIndex: number): Uint8Array {
  return file.map((byte, index) => (index === byteIndex ? byte ^ 1 : byte));
}
