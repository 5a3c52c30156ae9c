import type { KeyObject } from 'node:crypto';
import type { Firmware } from '../../protocol/firmware';
import { type VerificationResult, verifyFirmwareFile } from './firmwareSignature';
import type { SlotStorage } from './slotStorage';

const SLOTS = ['slot-a.fw', 'slot-b.fw'] as const;
type Slot = (typeof SLOTS)[number];

/** Names the slot that last started. */
const ACTIVE_POINTER = 'active-slot';
/** Names a newly written slot, which gets one attempt to start. */
const TRIAL_POINTER = 'trial-slot';

export interface BootSelection {
  firmware: Firmware;
  /** Set on the first start after an update. */
  trialSlot?: Slot;
}

interface FirmwareSlotsOptions {
  storage: SlotStorage;
  publicKey: KeyObject;
  /** Runs until the first update, and whenever the active slot is damaged. */
  factoryFile: Uint8Array;
}

export class FirmwareSlots {
  constructor(private readonly options: FirmwareSlotsOptions) {}

  /** Writes `file` to the inactive slot for the next boot. A file that fails verification changes nothing. */
  async installFirmware(file: Uint8Array): Promise<VerificationResult> {
    const { storage, publicKey } = this.options;
    const result = verifyFirmwareFile(file, publicKey);
    if (result.ok) {
      const inactiveSlot = (await this.readPointer(ACTIVE_POINTER)) === SLOTS[0] ? SLOTS[1] : SLOTS[0];
      await storage.replaceFile(inactiveSlot, file);
      await storage.replaceFile(TRIAL_POINTER, inactiveSlot);
    }
    return result;
  }

  /** Clears the trial pointer, so the boot after an unconfirmed trial returns to the active slot. */
  async selectFirmware(): Promise<BootSelection> {
    const trialSlot = await this.readPointer(TRIAL_POINTER);
    const trialFirmware = await this.readSlot(trialSlot);
    if (trialFirmware && (await this.tryClearTrialPointer())) {
      return { firmware: trialFirmware, trialSlot };
    }
    const activeFirmware = await this.readSlot(await this.readPointer(ACTIVE_POINTER));
    return { firmware: activeFirmware ?? this.readFactoryFirmware() };
  }

  activateSlot(slot: Slot): Promise<void> {
    return this.options.storage.replaceFile(ACTIVE_POINTER, slot);
  }

  /** Fails on a worn SD card that has become read-only, which must not keep the bridge from starting. */
  private async tryClearTrialPointer(): Promise<boolean> {
    try {
      await this.options.storage.replaceFile(TRIAL_POINTER, '');
      return true;
    } catch {
      return false;
    }
  }

  private async readPointer(fileName: string): Promise<Slot | undefined> {
    const content = await this.options.storage.readFile(fileName);
    return SLOTS.find((slot) => slot === content?.toString());
  }

  private async readSlot(slot: Slot | undefined): Promise<Firmware | undefined> {
    const file = slot && (await this.options.storage.readFile(slot));
    const result = file && verifyFirmwareFile(file, this.options.publicKey);
    return result?.ok ? result.firmware : undefined;
  }

  private readFactoryFirmware(): Firmware {
    const result = verifyFirmwareFile(this.options.factoryFile, this.options.publicKey);
    if (!result.ok) {
      throw new Error(`factoryFile failed verification with ${result.error}`);
    }
    return result.firmware;
  }
}
