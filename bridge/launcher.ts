/**
 * The program that systemd starts. It selects a firmware and runs it in this process, so a crash ends the
 * process, and the start that follows rolls an unconfirmed update back.
 */
import { createPublicKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import { FirmwareSlots } from './firmware/firmwareSlots';
import { createDirectoryStorage } from './firmware/slotStorage';
import { startFirmware } from './firmware/startFirmware';

const SLOT_DIRECTORY = process.env.BRIDGE_SLOT_DIRECTORY ?? '/var/lib/bridge';
const START_TIMEOUT_MS = Number(process.env.BRIDGE_START_TIMEOUT_MS ?? 30_000);

/** Runs on its own thread, so that it also ends firmware that blocks the event loop. */
function startWatchdog(timeoutMs: number): Worker {
  return new Worker(`setTimeout(() => process.kill(process.pid, 'SIGKILL'), ${timeoutMs})`, { eval: true });
}

async function launchFirmware(): Promise<void> {
  const slots = new FirmwareSlots({
    storage: createDirectoryStorage(SLOT_DIRECTORY),
    publicKey: createPublicKey(readFileSync(path.join(__dirname, 'public-key.pem'))),
    factoryFile: readFileSync(path.join(__dirname, 'factory.fw')),
  });
  const selection = await slots.selectFirmware();
  const watchdog = selection.trialSlot && startWatchdog(START_TIMEOUT_MS);
  await startFirmware(selection, slots);
  await watchdog?.terminate();
  console.log(`Firmware ${selection.firmware.version} started`);
}

launchFirmware().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
