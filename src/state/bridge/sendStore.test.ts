import { TEST_PAIRING } from '../../../test/send/bridgeServices';
import { advanceBy, advanceUntilResolved, createSendHarness } from '../../../test/send/sendHarness';
import { savePairing } from '../../services/bridge/pairingRepository';

/** 1,200 characters: three chunks. */
const LONG_TEXT = 'Puls: 115 '.repeat(120);

describe('a send', () => {
  test('types a long text in chunks of 512 characters', async () => {
    const { bridge, sendText } = await createSendHarness();

    await advanceUntilResolved(sendText(LONG_TEXT));

    expect(bridge.requestLog).toMatchObject([
      { body: { offset: 0 } },
      { body: { offset: 512 } },
      { body: { offset: 1024 } },
    ]);
    expect(bridge.host.text).toBe(LONG_TEXT);
  });

  test.each([
    ['windows', 'a\r\nb'],
    ['macos', 'a\nb'],
    ['linux', 'a\nb'],
  ] as const)('ends lines for %s as in %j', async (os, text) => {
    const { bridge, sendText } = await createSendHarness();

    await advanceUntilResolved(sendText('a\nb', { os }));

    expect(bridge.requestLog).toMatchObject([{ body: { text } }]);
  });

  test('waits for a chunk that takes a minute at the slow speed', async () => {
    const { sendText, getProgress } = await createSendHarness({ delayMs: 20 });

    await advanceUntilResolved(sendText('É'.repeat(513)));

    expect(getProgress().phase).toBe('done');
  });

  test('starts once when it is requested twice', async () => {
    const { bridge, sendText } = await createSendHarness();

    await advanceUntilResolved(Promise.all([sendText('Puls'), sendText('Puls')]));

    expect(bridge.host.text).toBe('Puls');
  });

  test('holds the Wi-Fi binding and the screen only until it ends', async () => {
    const { services, sendText } = await createSendHarness();
    const getHolds = () => [services.wifi.bindingCount > 0, services.keepAwake.lockCount > 0];
    const send = sendText(LONG_TEXT);

    await advanceBy(2000);
    expect(getHolds()).toEqual([true, true]);
    await advanceUntilResolved(send);
    expect(getHolds()).toEqual([false, false]);
  });

  test('lets an internet request wait until the binding has ended', async () => {
    const { services, client, sendText } = await createSendHarness();
    void sendText(LONG_TEXT);
    await advanceBy(2000);

    const bindingCount = await advanceUntilResolved(
      client.waitUntilUnbound().then(() => services.wifi.bindingCount),
    );

    expect(bindingCount).toBe(0);
  });

  test('asks first when the pairing cannot be read', async () => {
    const { services, sendText, getPreflight } = await createSendHarness();
    services.secureStore.getValue = () => Promise.reject(new Error('The keychain is locked'));

    await advanceUntilResolved(sendText('Puls'));

    expect(getPreflight().kind).toBe('otherBridge');
  });

  test('asks again when a third bridge answers after the question', async () => {
    const { services, actions, getPreflight } = await createSendHarness({ bridgeName: 'Bridge RTW 3' });
    await savePairing(services.secureStore, TEST_PAIRING);
    const request = {
      kind: 'whole',
      content: { text: 'Puls', target: { os: 'linux' } },
      delayMs: 8,
    } as const;

    await advanceUntilResolved(actions.sendReport(request, { bridgeName: 'Bridge RTW 2' }));

    expect(getPreflight()).toMatchObject({ kind: 'otherBridge', bridge: { bridgeName: 'Bridge RTW 3' } });
  });
});

describe('an interruption', () => {
  test.each([
    ['lostRequest', 512],
    ['lostResponse', 1024],
  ] as const)('after a %s of the second chunk stays at offset %i', async (fault, offset) => {
    const { bridge, services, sendText, getProgress } = await createSendHarness();
    services.httpTransport.failChunk(1, fault);

    await advanceUntilResolved(sendText(LONG_TEXT));
    await advanceBy(10_000);

    expect(getProgress()).toMatchObject({ cause: 'timeout', minOffset: offset, maxOffset: offset });
    expect(bridge.host.text).toHaveLength(offset);
  });

  test('is a success when only the last response was lost', async () => {
    const { services, sendText, getProgress } = await createSendHarness();
    services.httpTransport.failChunk(0, 'lostResponse');

    await advanceUntilResolved(sendText('Puls'));

    expect(getProgress().phase).toBe('done');
  });

  test('gets its exact offset once the bridge answers again', async () => {
    const { bridge, services, connectionStore, setEndpoint, sendText, getProgress } =
      await createSendHarness();
    services.httpTransport.failChunk(0, 'lostResponse');
    bridge.host.onReport = () => setEndpoint('silent');
    await advanceUntilResolved(sendText(LONG_TEXT));
    expect(getProgress()).toMatchObject({ minOffset: 0, maxOffset: 512 });

    setEndpoint(bridge.server);
    void connectionStore.getState().actions.refreshStatus();
    await advanceBy(2000);

    expect(getProgress()).toMatchObject({ minOffset: 512, maxOffset: 512 });
  });

  test('leaves the last character uncertain when USB is unplugged', async () => {
    const { bridge, sendText, getProgress } = await createSendHarness();
    bridge.host.onReport = () => (bridge.host.isPluggedIn = bridge.host.hidReports.length < 20);

    await advanceUntilResolved(sendText('a'.repeat(40)));

    const maxOffset = bridge.host.text.length;
    expect(getProgress()).toMatchObject({ cause: 'usbDisconnected', minOffset: maxOffset - 1, maxOffset });
  });

  test('is no success when USB dropped at the last character and that response was lost', async () => {
    const { bridge, services, sendText, getProgress } = await createSendHarness();
    services.httpTransport.failChunk(0, 'lostResponse');
    bridge.host.onReport = () => (bridge.host.isPluggedIn = bridge.host.text !== 'RR 120');
    const send = sendText('RR 120');
    await advanceBy(2000);

    bridge.host.isPluggedIn = true;
    await advanceUntilResolved(send);

    expect(getProgress()).toMatchObject({ cause: 'usbDisconnected', minOffset: 5, maxOffset: 6 });
  });

  test('continues on a restarted bridge only from an ending that the user confirms', async () => {
    const { bridge, services, sendText, sendRest, getPreflight } = await createSendHarness();
    services.httpTransport.failChunk(1, 'lostRequest');
    await advanceUntilResolved(sendText(LONG_TEXT));
    await advanceUntilResolved(bridge.restart());

    await advanceUntilResolved(sendRest());
    expect(getPreflight().kind).toBe('endingCheck');
    await advanceUntilResolved(sendRest(512));

    expect(bridge.host.text).toBe(LONG_TEXT);
  });

  test('follows a suspension of the app, because the cursor may have moved', async () => {
    const { sendText, getProgress } = await createSendHarness();
    const send = sendText(LONG_TEXT);
    await advanceBy(2000);

    jest.setSystemTime(Date.now() + 120_000);
    await advanceUntilResolved(send);

    expect(getProgress()).toMatchObject({ cause: 'suspended', minOffset: 512, maxOffset: 512 });
  });
});

describe('the end of the run', () => {
  test('waits for a send in progress when the draft expires', async () => {
    const { runStore, sendText } = await createSendHarness();
    jest.advanceTimersByTime(299_000);
    const send = sendText(LONG_TEXT);
    await advanceBy(2000);

    runStore.getState().actions.checkExpiry(5);
    expect(runStore.getState().run).toBeDefined();
    await advanceUntilResolved(send);
    runStore.getState().actions.checkExpiry(5);
    expect(runStore.getState().run).toBeUndefined();
  });

  test('stops a send at once and keeps none of its text', async () => {
    const { bridge, runStore, sendText, getProgress } = await createSendHarness();
    const send = sendText(LONG_TEXT);
    await advanceBy(2000);

    runStore.getState().actions.clearRun();
    await advanceUntilResolved(send);

    expect(bridge.host.text.length).toBeLessThan(150);
    expect(getProgress()).toEqual({ phase: 'ready' });
  });

  test('prevents a send that is still connecting', async () => {
    const { bridge, runStore, sendText } = await createSendHarness();
    const send = sendText('Puls');

    runStore.getState().actions.clearRun();
    await advanceUntilResolved(send);

    expect(bridge.requestLog).toEqual([]);
  });

  test('wipes an interrupted send', async () => {
    const { services, runStore, sendText, getProgress } = await createSendHarness();
    services.httpTransport.failChunk(1, 'lostRequest');
    await advanceUntilResolved(sendText(LONG_TEXT));

    jest.advanceTimersByTime(300_000);
    runStore.getState().actions.checkExpiry(5);

    expect(getProgress()).toEqual({ phase: 'ready' });
  });
});
