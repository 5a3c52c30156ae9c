import { constants, openSync, readSync, writeSync } from 'node:fs';
import { BridgeError } from '../bridgeError';
import { waitForDuration } from '../waitForDuration';
import { encodeHidReport, type HidDevice, NO_KEY } from './hidDevice';

const WRITE_TIMEOUT_MS = 500;
const WRITE_RETRY_INTERVAL_MS = 1;
/** Shorter than any host's delay before it repeats a key. */
const RELEASE_RETRY_INTERVAL_MS = 50;
/** The kernel accepts two reports that no host reads, so only the third proves that one does. */
const PROBE_REPORT_COUNT = 3;
const CAPS_LOCK_LED = 0x02;
const RELEASE_REPORT = encodeHidReport(NO_KEY);

function hasErrorCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}

/** The Linux HID gadget. All access is non-blocking, since a blocked call would keep the process from exiting. */
export class GadgetDevice implements HidDevice {
  private readonly fileDescriptor: number;
  private readonly ledReport = Buffer.alloc(1);
  private releaseTimer: ReturnType<typeof setTimeout> | undefined;
  private pendingProbe: Promise<boolean> | undefined;

  constructor(devicePath: string) {
    this.fileDescriptor = openSync(devicePath, constants.O_RDWR | constants.O_NONBLOCK);
  }

  async writeReport(report: Uint8Array): Promise<void> {
    const deadlineMs = performance.now() + WRITE_TIMEOUT_MS;
    let result = this.tryWriteReport(report);
    while (result === 'queueFull' && performance.now() < deadlineMs) {
      await waitForDuration(WRITE_RETRY_INTERVAL_MS);
      result = this.tryWriteReport(report);
    }
    if (result !== 'queued') {
      this.releaseKeys();
      throw new BridgeError('usbDisconnected');
    }
  }

  /** Probes by writing, because the controller's state in sysfs stays `configured` after a disconnect. */
  isHostConnected(): Promise<boolean> {
    this.pendingProbe ??= this.probeHost().finally(() => {
      this.pendingProbe = undefined;
    });
    return this.pendingProbe;
  }

  readLeds(): { isCapsLockOn: boolean } {
    try {
      readSync(this.fileDescriptor, this.ledReport);
    } catch {
      // No new report, so the last one holds. A disconnect is reported by the next write.
    }
    return { isCapsLockOn: (this.ledReport.readUInt8() & CAPS_LOCK_LED) !== 0 };
  }

  /** Retries in the background: a suspended host receives the queued key press when it resumes. */
  releaseKeys(): void {
    clearTimeout(this.releaseTimer);
    if (this.tryWriteReport(RELEASE_REPORT) === 'queueFull') {
      this.releaseTimer = setTimeout(() => this.releaseKeys(), RELEASE_RETRY_INTERVAL_MS);
    }
  }

  private async probeHost(): Promise<boolean> {
    try {
      for (let index = 0; index < PROBE_REPORT_COUNT; index++) {
        await this.writeReport(RELEASE_REPORT);
      }
      return true;
    } catch {
      return false;
    }
  }

  private tryWriteReport(report: Uint8Array): 'queued' | 'queueFull' | 'disconnected' {
    try {
      writeSync(this.fileDescriptor, report);
      clearTimeout(this.releaseTimer);
      return 'queued';
    } catch (error) {
      return hasErrorCode(error, 'EAGAIN') ? 'queueFull' : 'disconnected';
    }
  }
}
