import { generateKeyPairSync } from 'node:crypto';
import * as fc from 'fast-check';
import { InMemorySlotStorage } from '../../dev/bridge/inMemorySlotStorage';
import { createSampleFirmware } from '../../dev/bridge/sampleFirmware';
import { flipBit } from '../../test/testFirmware';
import { FirmwareSlots } from './firmwareSlots';
import { startFirmware } from './startFirmware';

const { publicKey, privateKey } = generateKeyPairSync('ed25519');
const createFile = (version: string) => createSampleFirmware(privateKey, { version });

/** Returns slots with factory firmware 1.0.0 and active firmware 1.1.0. */
async function createUpdatedSlots() {
  const storage = new InMemorySlotStorage();
  const slots = new FirmwareSlots({ storage, publicKey, factoryFile: createFile('1.0.0') });
  async function bootAndGetVersion(): Promise<string> {
    const selection = await slots.selectFirmware();
    await startFirmware(selection, slots);
    return selection.firmware.version;
  }
  await slots.installFirmware(createFile('1.1.0'));
  await bootAndGetVersion();
  return { storage, slots, bootAndGetVersion };
}

test('keeps an update that has started once', async () => {
  const { bootAndGetVersion } = await createUpdatedSlots();

  expect(await bootAndGetVersion()).toBe('1.1.0');
});

test('returns to the previous slot after each update that crashes at start', async () => {
  const { slots, bootAndGetVersion } = await createUpdatedSlots();

  for (const version of ['1.2.0', '1.3.0']) {
    await slots.installFirmware(createSampleFirmware(privateKey, { version, crashesAtStart: true }));
    await expect(bootAndGetVersion()).rejects.toThrow('crashes at start');

    expect(await bootAndGetVersion()).toBe('1.1.0');
  }
});

test('runs the factory firmware when the active slot is damaged', async () => {
  const { storage, bootAndGetVersion } = await createUpdatedSlots();

  await storage.replaceFile('slot-a.fw', flipBit(createFile('1.1.0'), 120));

  expect(await bootAndGetVersion()).toBe('1.0.0');
});

test('skips the trial when the storage has become read-only', async () => {
  const { storage, slots, bootAndGetVersion } = await createUpdatedSlots();
  await slots.installFirmware(createFile('1.2.0'));

  storage.replaceFile = () => Promise.reject(new Error('EROFS'));

  expect(await bootAndGetVersion()).toBe('1.1.0');
});

test('refuses a foreign signature', async () => {
  const { slots } = await createUpdatedSlots();

  const result = await slots.installFirmware(createSampleFirmware(privateKey, { hasForeignSignature: true }));

  expect(result).toEqual({ ok: false, error: 'invalidSignature' });
});

test('writes nothing for a file that is truncated or has a flipped bit anywhere', async () => {
  const { storage, slots } = await createUpdatedSlots();
  const initialFiles = new Map(storage.filesByName);
  const file = createFile('1.2.0');

  await fc.assert(
    fc.asyncProperty(fc.nat(file.length - 1), fc.boolean(), async (byteIndex, isTruncated) => {
      const result = await slots.installFirmware(
        isTruncated ? file.slice(0, byteIndex) : flipBit(file, byteIndex),
      );

      expect(result.ok).toBe(false);
    }),
    { seed: 1, numRuns: 500 },
  );
  expect(storage.filesByName).toEqual(initialFiles);
});
