/** Runs the production firmware in QEMU, from HTTP through `/dev/hidg0` and the kernel's USB stack to evdev. */
import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, afterEach, before, beforeEach, describe, test } from 'node:test';
import { signFirmware } from '../../bridge/firmware/firmwareSignature';
import { createSampleFirmware } from '../../dev/bridge/sampleFirmware';
import type { BridgeStatus } from '../../protocol/bridgeApi';
import { parseFirmwareFile } from '../../protocol/firmware';
import { buildTestFirmware, flipBit } from '../testFirmware';
import { type Guest, startGuest } from './guest';
import { GuestBridgeClient } from './guestBridgeClient';
import { buildGuestImage } from './guestImage';
import { decodeKeyEvents, encodeCapsLockTap } from './keyEvents';

const REPORT_TEXT = readFileSync(path.join(__dirname, 'sampleReport.txt'), 'utf8');
const USB_PORT = '/sys/bus/usb/devices/1-0:1.0/usb1-port1';
const USB_INTERFACE = '1-1:1.0';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'usb-gadget-'));
const { boardDirectory, privateKey } = buildTestFirmware(outputDirectory);
const productionFile = readFileSync(path.join(boardDirectory, 'factory.fw'));
let guest: Guest;
let bridge: GuestBridgeClient;
let recordedRepeatCount = 0;

async function startRecording(): Promise<void> {
  recordedRepeatCount = 0;
  await bridge.waitForStatus((status) => status.usbConnected === true);
  await guest.runCommand('record_key_events');
}

async function readRecording() {
  // The pause lets the recorder write the last events.
  const events = Buffer.from(await guest.runCommand('sleep 0.2; base64 /tmp/key-events'), 'base64');
  const { text, pressedKeyCount, repeatCount } = decodeKeyEvents(events);
  recordedRepeatCount = repeatCount;
  return { text, pressedKeyCount };
}

function waitForProgress(jobId: string): Promise<BridgeStatus> {
  return bridge.waitForStatus(({ job }) => job?.id === jobId && job.typedCharacterCount > 1);
}

async function installFirmware(file: Uint8Array): Promise<BridgeStatus> {
  const { bootId } = await bridge.getStatus();
  assert.deepEqual(await bridge.uploadFirmware(file), { ok: true });
  return bridge.waitForStatus((status) => status.bootId !== bootId);
}

async function assertBridgeTypes(): Promise<void> {
  assert.deepEqual(await bridge.typeChunk({ text: 'Größe 120/80' }), { ok: true, typed: 12 });
  assert.deepEqual(await readRecording(), { text: 'Größe 120/80', pressedKeyCount: 0 });
}

describe('the bridge on a Linux USB gadget', { timeout: 900_000 }, () => {
  before(async () => {
    guest = await startGuest(buildGuestImage(boardDirectory, outputDirectory));
    bridge = new GuestBridgeClient(guest.port);
  });
  beforeEach(startRecording);
  afterEach((context) => console.log(`${recordedRepeatCount} auto-repeated characters: ${context.name}`));
  after(() => {
    rmSync(outputDirectory, { recursive: true });
    guest?.stop();
  });

  test('types a 2,000-character German report at the default speed', async (context) => {
    const { charactersPerSecond } = await bridge.typeJob(REPORT_TEXT, 8);

    assert.deepEqual(await readRecording(), { text: REPORT_TEXT, pressedKeyCount: 0 });
    const peakKibibytes = await guest.runCommand("awk '/VmHWM/ { print $2 }' /proc/$(pidof node)/status");
    context.diagnostic(`Benchmark: ${charactersPerSecond} characters/s at delayMs 8`);
    context.diagnostic(
      `Benchmark: ${Math.round((Number(peakKibibytes) * 1024) / 1e6)} MB peak resident memory`,
    );
  });

  test('types two chunks at the fast speed', async (context) => {
    const text = REPORT_TEXT.slice(0, 1024);

    const { charactersPerSecond } = await bridge.typeJob(text, 4);

    assert.deepEqual(await readRecording(), { text, pressedKeyCount: 0 });
    context.diagnostic(`Benchmark: ${charactersPerSecond} characters/s at delayMs 4`);
  });

  test('types correctly when the host has Caps Lock on', async () => {
    const device = await guest.runCommand("find_event_device 'Bridge Keyboard'");
    await guest.runCommand(
      `echo ${encodeCapsLockTap().toString('base64')} | base64 -d >${device}; sleep 0.5`,
    );
    assert.equal(await guest.runCommand('sort -u /sys/class/leds/*capslock/brightness'), '1');

    await assertBridgeTypes();
  });

  test('reports the count typed, to within the last character, when it is unplugged mid-text', async () => {
    const sentText = 'Pupillen isokor\n'.repeat(100);
    const typing = bridge.typeChunk({ jobId: 'unplugged', text: sentText });
    await waitForProgress('unplugged');

    await guest.runCommand(`echo 1 >${USB_PORT}/disable`);
    const { typed = 0, ...failure } = await typing;
    const { text } = await readRecording();
    await guest.runCommand(`echo 0 >${USB_PORT}/disable`);

    assert.deepEqual(failure, { ok: false, error: 'usbDisconnected' });
    assert.ok(
      [sentText.slice(0, typed), sentText.slice(0, typed - 1)].includes(text),
      `typed is ${typed}, but the host received ${JSON.stringify(text)}`,
    );
  });

  test('types again after it is plugged back in', async () => {
    await guest.runCommand(`echo 1 >${USB_PORT}/disable`);
    await bridge.waitForStatus((status) => status.usbConnected === false);

    await guest.runCommand(`echo 0 >${USB_PORT}/disable`);
    await startRecording();

    await assertBridgeTypes();
  });

  test('refuses even one character when the host does not poll the keyboard', async () => {
    await guest.runCommand(`echo ${USB_INTERFACE} >/sys/bus/usb/drivers/usbhid/unbind`);
    const response = await bridge.typeChunk({ text: 'a' });
    await guest.runCommand(`echo ${USB_INTERFACE} >/sys/bus/usb/drivers/usbhid/bind`);

    assert.deepEqual(response, { ok: false, error: 'usbDisconnected', typed: 0 });
  });

  test('leaves no key down when it is killed while holding Shift', async () => {
    const typing = bridge.typeChunk({ jobId: 'killed', text: 'A'.repeat(500), delayMs: 50 });
    await waitForProgress('killed');

    await Promise.all([guest.runCommand('kill -KILL $(pidof node)'), assert.rejects(typing)]);
    await guest.runCommand('until pidof node; do sleep 0.1; done; sleep 1');

    assert.equal((await readRecording()).pressedKeyCount, 0);
  });

  for (const { defect, file, error } of [
    { defect: 'a wrong header', file: flipBit(productionFile, 0), error: 'invalidHeader' },
    { defect: 'a flipped bit', file: flipBit(productionFile, 5000), error: 'digestMismatch' },
    {
      defect: 'a foreign signature',
      file: createSampleFirmware(privateKey, { hasForeignSignature: true }),
      error: 'invalidSignature',
    },
  ]) {
    test(`keeps working after refusing firmware with ${defect}`, async () => {
      assert.deepEqual(await bridge.uploadFirmware(file), { ok: false, error });

      await assertBridgeTypes();
    });
  }

  test('keeps working after an aborted upload', async () => {
    await bridge.abortUpload(productionFile);

    await assertBridgeTypes();
  });

  test('restarts into new firmware', async () => {
    const parsedFile = parseFirmwareFile(productionFile);
    assert.ok(parsedFile.ok);

    const status = await installFirmware(signFirmware('1.3.0', parsedFile.firmware.payload, privateKey));

    assert.equal(status.fw, '1.3.0');
    await assertBridgeTypes();
  });

  test('returns to the previous firmware when the new one crashes at start', async () => {
    const { fw: previousVersion } = await bridge.getStatus();

    const status = await installFirmware(
      createSampleFirmware(privateKey, { version: '1.4.0', crashesAtStart: true }),
    );

    assert.equal(status.fw, previousVersion);
    await assertBridgeTypes();
  });
});
