import { createRequire } from 'node:module';
import { compileFunction } from 'node:vm';
import type { VerificationResult } from './firmwareSignature';
import type { BootSelection, FirmwareSlots } from './firmwareSlots';

/** What the launcher passes to `startBridge`. Updates never replace the launcher, so this cannot grow. */
export interface FirmwareContext {
  version: string;
  installFirmware(file: Uint8Array): Promise<VerificationResult>;
}

interface FirmwareModule {
  exports: { startBridge?: (context: FirmwareContext) => Promise<void> };
}

/** Runs the payload, a CommonJS bundle, and makes a trial slot the active one once it has started. */
export async function startFirmware(
  { firmware, trialSlot }: BootSelection,
  slots: FirmwareSlots,
): Promise<void> {
  const { version, payload } = firmware;
  const firmwareModule: FirmwareModule = { exports: {} };
  // Compiling from memory runs exactly the bytes that were verified.
  const evaluateModule = compileFunction(Buffer.from(payload).toString(), ['module', 'exports', 'require'], {
    filename: `bridge-${version}.js`,
  });
  evaluateModule(firmwareModule, firmwareModule.exports, createRequire(process.execPath));

  const { startBridge } = firmwareModule.exports;
  if (!startBridge) {
    throw new Error(`Firmware ${version} does not export startBridge`);
  }
  await startBridge({ version, installFirmware: (file) => slots.installFirmware(file) });
  if (trialSlot) {
    await slots.activateSlot(trialSlot);
  }
}
