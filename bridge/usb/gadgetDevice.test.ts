import { execFileSync } from 'node:child_process';
import { closeSync, constants, mkdtempSync, openSync, readSync, rmSync, writeSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { GadgetDevice } from './gadgetDevice';

const KEY_PRESS = Uint8Array.of(0, 0, 0x04, 0, 0, 0, 0, 0);
const BYTES_TO_FILL_PIPE = 2 * 1024 * 1024;

let directory: string;
let hostDescriptor: number;
let device: GadgetDevice;

jest.useFakeTimers();

// A full FIFO fails with EAGAIN, as the gadget does while its host is suspended.
beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'gadget-'));
  const devicePath = path.join(directory, 'hidg0');
  execFileSync('mkfifo', [devicePath]);
  hostDescriptor = openSync(devicePath, constants.O_RDWR | constants.O_NONBLOCK);
  writeSync(hostDescriptor, Buffer.alloc(BYTES_TO_FILL_PIPE));
  device = new GadgetDevice(devicePath);
});

afterEach(() => {
  jest.clearAllTimers();
  closeSync(hostDescriptor);
  rmSync(directory, { recursive: true });
});

function readQueuedReports(): string {
  const buffer = Buffer.alloc(BYTES_TO_FILL_PIPE);
  return buffer.toString('hex', 0, readSync(hostDescriptor, buffer));
}

test('delivers a report to a host that resumes before the timeout', async () => {
  const writing = device.writeReport(KEY_PRESS);

  readQueuedReports();
  await Promise.all([writing, jest.advanceTimersByTimeAsync(1)]);

  expect(readQueuedReports()).toBe('0000040000000000');
});

test('releases all keys when the host resumes after the timeout', async () => {
  const writing = device.writeReport(KEY_PRESS);
  jest.advanceTimersByTime(500);
  await expect(writing).rejects.toThrow('usbDisconnected');

  readQueuedReports();
  jest.advanceTimersByTime(1000);

  expect(readQueuedReports()).toBe('0000000000000000');
});
