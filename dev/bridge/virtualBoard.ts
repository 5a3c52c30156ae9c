import { generateKeyPairSync } from 'node:crypto';
import { BridgeController } from '../../bridge/bridgeController';
import { FirmwareSlots } from '../../bridge/firmware/firmwareSlots';
import { startFirmware } from '../../bridge/firmware/startFirmware';
import type { HidDevice } from '../../bridge/usb/hidDevice';
import { waitForDuration } from '../../bridge/waitForDuration';
import { InMemorySlotStorage } from './inMemorySlotStorage';
import { createSampleFirmware, type SampleFirmwareOptions } from './sampleFirmware';

const FACTORY_VERSION = '1.2.0';
const RESTART_DURATION_MS = 1500;

/** Does the work of the launcher and systemd, with slots in memory and a throwaway signing key. */
export class VirtualBoard {
  controller: BridgeController;
  isRestarting = false;

  private readonly keyPair = generateKeyPairSync('ed25519');
  private readonly slots = new FirmwareSlots({
    storage: new InMemorySlotStorage(),
    publicKey: this.keyPair.publicKey,
    factoryFile: this.createFirmwareFile({ version: FACTORY_VERSION }),
  });

  constructor(
    private readonly bridgeName: string,
    private readonly device: HidDevice,
  ) {
    this.controller = this.createController(FACTORY_VERSION);
  }

  createFirmwareFile(options?: SampleFirmwareOptions): Uint8Array {
    return createSampleFirmware(this.keyPair.privateKey, options);
  }

  async restart(): Promise<void> {
    this.isRestarting = true;
    await this.controller.cancelJob({});
    await waitForDuration(RESTART_DURATION_MS);
    const selection = await this.slots.selectFirmware();
    try {
      await startFirmware(selection, this.slots);
    } catch {
      return this.restart();
    }
    this.controller = this.createController(selection.firmware.version);
    this.isRestarting = false;
  }

  private createController(version: string): BridgeController {
    return new BridgeController({
      bridgeName: this.bridgeName,
      device: this.device,
      firmware: { version, installFirmware: (file) => this.slots.installFirmware(file) },
      restart: () => this.restart(),
    });
  }
}
