import { randomUUID } from 'node:crypto';
import type { BridgeStatus, CancelRequest, JobProgress, TypeRequest } from '../protocol/bridgeApi';
import { BridgeError } from './bridgeError';
import type { FirmwareContext } from './firmware/startFirmware';
import { Keyboard } from './typing/keyboard';
import { type TypeResult, TypingQueue } from './typing/typingQueue';
import type { HidDevice } from './usb/hidDevice';

/** Lets the response to `POST /firmware` reach the client. */
const RESTART_DELAY_MS = 500;

interface BridgeOptions {
  bridgeName: string;
  device: HidDevice;
  firmware: FirmwareContext;
  restart: () => void;
}

/** The state of one boot of the bridge, with one method for each endpoint. */
export class BridgeController {
  private readonly bootId = randomUUID();
  private readonly keyboard: Keyboard;
  private readonly queue: TypingQueue;
  private isUpdating = false;

  constructor(private readonly options: BridgeOptions) {
    this.keyboard = new Keyboard(options.device);
    this.queue = new TypingQueue(this.keyboard);
  }

  get state(): 'idle' | 'typing' | 'updating' {
    if (this.isUpdating) {
      return 'updating';
    }
    return this.queue.isTyping ? 'typing' : 'idle';
  }

  async getStatus(): Promise<BridgeStatus> {
    const usbConnected = await this.keyboard.isHostConnected();
    return {
      fw: this.options.firmware.version,
      state: this.state,
      bridgeName: this.options.bridgeName,
      usbConnected,
      bootId: this.bootId,
      job: this.queue.getLatestProgress(),
    };
  }

  async typeChunk(request: TypeRequest): Promise<TypeResult> {
    if (this.isUpdating) {
      return { ok: false, error: 'busy', typed: 0 };
    }
    if (request.bootId !== undefined && request.bootId !== this.bootId) {
      return { ok: false, error: 'unknownJob', typed: 0 };
    }
    return this.queue.typeChunk(request);
  }

  cancelJob(request: CancelRequest): Promise<JobProgress | undefined> {
    return this.queue.cancelJob(request);
  }

  async updateFirmware(file: Uint8Array): Promise<void> {
    if (this.state !== 'idle') {
      throw new BridgeError('busy');
    }
    this.isUpdating = true;
    try {
      const result = await this.options.firmware.installFirmware(file);
      if (!result.ok) {
        throw new BridgeError(result.error);
      }
    } catch (error) {
      this.isUpdating = false;
      throw error;
    }
    setTimeout(this.options.restart, RESTART_DELAY_MS);
  }
}
