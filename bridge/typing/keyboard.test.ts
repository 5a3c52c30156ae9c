import * as fc from 'fast-check';
import { countHidReports, getKeyboardLayout } from '../../protocol/keyboardLayouts';
import { createTypingFixture } from '../../test/typingFixture';

const ALL_KEYS_UP = '0000000000000000';

jest.useFakeTimers();

test('sends each modifier change, press and release in a report of its own', async () => {
  const { host, typeChunk } = createTypingFixture();

  await typeChunk({ text: 'Z' });

  expect(host.hidReports).toEqual(['0200000000000000', '02001c0000000000', '0200000000000000', ALL_KEYS_UP]);
});

test('types CRLF as one Enter', async () => {
  const { host, typeChunk } = createTypingFixture();

  expect(await typeChunk({ text: '\r\n' })).toEqual({ ok: true, typed: 2 });
  expect(host.hidReports).toEqual(['0000280000000000', ALL_KEYS_UP]);
});

test.each([
  [{ os: 'windows', text: '@' }, '4000140000000000'],
  [{ os: 'macos', text: '@' }, '04000f0000000000'],
  [{ os: 'macos', text: '<' }, '0000640000000000'],
  [{ os: 'macos', text: '<', swapIsoKeys: true }, '0000350000000000'],
  [{ os: 'windows', text: '<', swapIsoKeys: true }, '0000640000000000'],
] as const)('types %j with report %s', async (fields, expectedReport) => {
  const { host, typeChunk } = createTypingFixture();

  await typeChunk(fields);

  expect(host.hidReports).toContain(expectedReport);
});

test('sends one report every delayMs, also across chunks', async () => {
  const { host, typeChunk } = createTypingFixture();
  const startMs = performance.now();
  const reportTimesMs: number[] = [];
  host.onReport = () => reportTimesMs.push(performance.now() - startMs);

  await typeChunk({ text: 'a', delayMs: 20 });
  await typeChunk({ text: 'b', delayMs: 20 });

  expect(reportTimesMs).toEqual([0, 20, 40, 60]);
});

test('sends as many reports as countHidReports predicts', async () => {
  const characterArbitrary = fc.constantFrom(...getKeyboardLayout({ os: 'macos' }).keys());
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: characterArbitrary }), async (text) => {
      const { host, typeChunk } = createTypingFixture();

      await typeChunk({ os: 'macos', text });

      expect(host.hidReports).toHaveLength(countHidReports(text, { os: 'macos' }));
    }),
    { seed: 1, numRuns: 30 },
  );
});

describe('Caps Lock', () => {
  test('does not change the text when it is on at the start', async () => {
    const { host, typeChunk } = createTypingFixture();
    host.isCapsLockOn = true;

    await typeChunk({ text: 'RR 120/80' });

    expect(host.text).toBe('RR 120/80');
  });

  test('does not change the text when it is turned on between two characters', async () => {
    const { host, typeChunk, runAfterReport } = createTypingFixture();
    runAfterReport(2, () => (host.isCapsLockOn = true));

    await typeChunk({ text: '120' });

    expect(host.text).toBe('120');
  });

  test('does not change the text on a host that ends it with Shift only', async () => {
    const { host, typeChunk } = createTypingFixture();
    host.isCapsLockOn = true;
    host.onReport = () => (host.isCapsLockOn = !host.hidReports.includes('0200000000000000'));

    await typeChunk({ text: '120' });

    expect(host.text).toBe('120');
  });

  test('stops the chunk when the host keeps it on', async () => {
    const { host, typeChunk } = createTypingFixture();
    host.isCapsLockOn = true;
    host.onReport = () => (host.isCapsLockOn = true);

    expect(await typeChunk({ text: '120' })).toEqual({ ok: false, error: 'capsLockOn', typed: 0 });
    expect(host.text).toBe('');
  });
});

describe('a cancel', () => {
  test('releases a held modifier', async () => {
    const { host, queue, typeChunk, runAfterReport } = createTypingFixture();
    runAfterReport(2, () => queue.cancelJob({}));

    await typeChunk({ text: 'EKG' });

    expect(host.text).toBe('E');
    expect(host.hidReports.at(-1)).toBe(ALL_KEYS_UP);
  });

  test('completes a character whose dead key has been pressed', async () => {
    const { host, queue, typeChunk, runAfterReport } = createTypingFixture();
    runAfterReport(1, () => queue.cancelJob({}));

    expect(await typeChunk({ text: 'éa' })).toEqual({ ok: false, error: 'cancelled', typed: 1 });
    expect(host.text).toBe('é');
  });
});

describe('an unplugged cable', () => {
  test('fails even a chunk that needs no key', async () => {
    const { host, typeChunk } = createTypingFixture();
    host.isPluggedIn = false;

    expect(await typeChunk({ text: '\r' })).toEqual({ ok: false, error: 'usbDisconnected', typed: 0 });
  });

  test('fails a chunk whose last report was still accepted', async () => {
    const { host, typeChunk, runAfterReport } = createTypingFixture();
    runAfterReport(2, () => (host.isPluggedIn = false));

    expect(await typeChunk({ text: 'a' })).toEqual({ ok: false, error: 'usbDisconnected', typed: 1 });
  });

  test('counts a character that was pressed but not released', async () => {
    const { host, typeChunk, runAfterReport } = createTypingFixture();
    runAfterReport(3, () => (host.isPluggedIn = false));

    expect(await typeChunk({ text: 'abc' })).toEqual({ ok: false, error: 'usbDisconnected', typed: 2 });
    expect(host.text).toBe('ab');
  });

  test.each([1, 2, 3, 4, 5, 6, 7, 8, 9])(
    'after report %i lets the job resume exactly',
    async (reportCount) => {
      const { host, typeChunk, runAfterReport } = createTypingFixture();
      runAfterReport(reportCount, () => (host.isPluggedIn = false));
      await typeChunk({ jobId: 'job', text: 'Fêll' });

      host.isPluggedIn = true;
      await typeChunk({ jobId: 'job', text: 'Fêll' });

      expect(host.text).toBe('Fêll');
    },
  );
});
