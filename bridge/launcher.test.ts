import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildTestFirmware } from '../test/testFirmware';
import { signFirmware } from './firmware/firmwareSignature';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'launcher-'));
const { boardDirectory, privateKey } = buildTestFirmware(outputDirectory);

/** Replaces the real bridge, which needs a USB gadget. It installs the file on standard input, if any. */
const FACTORY_SOURCE = `exports.startBridge = (context) => context.installFirmware(require('fs').readFileSync(0));`;

beforeAll(() => writeFileSync(path.join(boardDirectory, 'factory.fw'), signSource('1.0.0', FACTORY_SOURCE)));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

function signSource(version: string, source: string): Buffer {
  return signFirmware(version, Buffer.from(source), privateKey);
}

function runLauncher(
  slotDirectory: string,
  { input, startTimeoutMs = 30_000 }: { input?: Buffer; startTimeoutMs?: number } = {},
): string {
  const env = {
    ...process.env,
    BRIDGE_SLOT_DIRECTORY: slotDirectory,
    BRIDGE_START_TIMEOUT_MS: String(startTimeoutMs),
  };
  return spawnSync(process.execPath, [path.join(boardDirectory, 'launcher.cjs')], {
    env,
    input,
    encoding: 'utf8',
  }).stdout;
}

/** Returns a new slot directory in which `source` is installed as version 2.0.0. */
function installUpdate(source: string): string {
  const slotDirectory = mkdtempSync(path.join(outputDirectory, 'slots-'));
  runLauncher(slotDirectory, { input: signSource('2.0.0', source) });
  return slotDirectory;
}

test('starts an update on this boot and the next', () => {
  const slotDirectory = installUpdate('exports.startBridge = async () => {};');

  expect(runLauncher(slotDirectory)).toBe('Firmware 2.0.0 started\n');
  expect(runLauncher(slotDirectory)).toBe('Firmware 2.0.0 started\n');
});

test.each([
  ['has a syntax error', '}'],
  ['exports nothing', ''],
  ['exits', 'process.exit(0);'],
  ['never finishes starting', 'exports.startBridge = () => new Promise(() => {});'],
  ['blocks the event loop', 'while (true);'],
])('rolls back an update that %s', (_description, source) => {
  const slotDirectory = installUpdate(source);

  expect(runLauncher(slotDirectory, { startTimeoutMs: 200 })).toBe('');
  expect(runLauncher(slotDirectory)).toBe('Firmware 1.0.0 started\n');
});
