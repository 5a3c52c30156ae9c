import { createBasicBridge } from '../../../test/send/basicBridge';
import { advanceBy, advanceUntilResolved, createSendHarness } from '../../../test/send/sendHarness';

const LONG_TEXT = 'Puls: 115 '.repeat(120);

async function createBasicHarness() {
  const harness = await createSendHarness();
  const bridge = await createBasicBridge();
  harness.setEndpoint(bridge.server);
  return { ...harness, bridge };
}

describe('a bridge without the optional fields', () => {
  test('types the whole text', async () => {
    const { bridge, sendText } = await createBasicHarness();

    await advanceUntilResolved(sendText(LONG_TEXT));

    expect(bridge.typedText).toBe(LONG_TEXT);
  });

  test('stops after the chunk in flight and continues at its offset', async () => {
    const { bridge, actions, sendText, sendRest, getProgress } = await createBasicHarness();
    const send = sendText(LONG_TEXT);
    await advanceBy(2000);

    actions.stopSend();
    await advanceUntilResolved(send);
    expect(getProgress()).toMatchObject({ cause: 'stopped', minOffset: 512, maxOffset: 512 });
    await advanceUntilResolved(sendRest());

    expect(bridge.offsets).toEqual([0, 512, 1024]);
  });

  test('leaves an unanswered chunk uncertain and does not resend it', async () => {
    const { bridge, services, sendText, sendRest, getProgress } = await createBasicHarness();
    services.httpTransport.failChunk(1, 'lostResponse');

    await advanceUntilResolved(sendText(LONG_TEXT));
    await advanceUntilResolved(sendRest());

    expect(getProgress()).toMatchObject({ minOffset: 512, maxOffset: 1024 });
    expect(bridge.offsets).toEqual([0, 512]);
  });

  test.each([
    ['lostRequest', 512],
    ['lostResponse', 1024],
  ] as const)('completes the text after a %s from the confirmed offset %i', async (fault, offset) => {
    const { bridge, services, sendText, sendRest } = await createBasicHarness();
    services.httpTransport.failChunk(1, fault);
    await advanceUntilResolved(sendText(LONG_TEXT));

    await advanceUntilResolved(sendRest(offset));

    expect(bridge.typedText).toBe(LONG_TEXT);
  });

  test('reports that it is busy', async () => {
    const { bridge, sendText, getPreflight } = await createBasicHarness();
    bridge.isBusy = true;

    await advanceUntilResolved(sendText('Puls'));

    expect(getPreflight()).toEqual({ kind: 'failed', failure: 'busy' });
  });
});
