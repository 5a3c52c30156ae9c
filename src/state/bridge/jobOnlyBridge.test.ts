import { createJobOnlyBridge } from '../../../test/send/jobOnlyBridge';
import { advanceBy, advanceUntilResolved, createSendHarness } from '../../../test/send/sendHarness';

/** 600 characters: two chunks. */
const LONG_TEXT = 'Puls: 115 '.repeat(60);

async function createJobOnlyHarness() {
  const harness = await createSendHarness();
  harness.setEndpoint(await createJobOnlyBridge(harness.bridge.server));
  return harness;
}

async function createStoppedSend() {
  const harness = await createJobOnlyHarness();
  const send = harness.sendText(LONG_TEXT);
  await advanceBy(3000);
  harness.actions.stopSend();
  await advanceUntilResolved(send);
  return harness;
}

describe('a bridge with jobs but no bootId or attempt', () => {
  test('completes the text after Stop', async () => {
    const { bridge, sendRest } = await createStoppedSend();

    await advanceUntilResolved(sendRest());

    expect(bridge.host.text).toBe(LONG_TEXT);
  });

  test('gives the exact offset after a lost response', async () => {
    const { services, sendText, getProgress } = await createJobOnlyHarness();
    services.httpTransport.failChunk(0, 'lostResponse');

    await advanceUntilResolved(sendText(LONG_TEXT));

    expect(getProgress()).toMatchObject({ minOffset: 512, maxOffset: 512 });
  });

  test('leaves a chunk uncertain when it does not know the job', async () => {
    const { services, sendText, getProgress } = await createJobOnlyHarness();
    services.httpTransport.failChunk(0, 'lostRequest');

    await advanceUntilResolved(sendText(LONG_TEXT));

    expect(getProgress()).toMatchObject({ minOffset: 0, maxOffset: 512 });
  });

  test('completes the text after a restart from the ending that the user confirms', async () => {
    const { bridge, sendRest } = await createStoppedSend();
    await advanceUntilResolved(bridge.restart());

    await advanceUntilResolved(sendRest(bridge.host.text.length));

    expect(bridge.host.text).toBe(LONG_TEXT);
  });

  test('asks how the text ends when another job has typed since', async () => {
    const { client, sendRest, getPreflight } = await createStoppedSend();
    await advanceUntilResolved(
      client.typeChunk({ os: 'linux', layout: 'de', delayMs: 1, offset: 0, text: 'x', jobId: 'other' }),
    );

    await advanceUntilResolved(sendRest());

    expect(getPreflight().kind).toBe('endingCheck');
  });
});
