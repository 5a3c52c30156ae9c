import fc from 'fast-check';
import type { KeyboardTarget } from '../../../protocol/keyboardLayouts';
import { NETWORK_FAULTS } from '../../../test/send/faultyTransport';
import { advanceBy, advanceUntilResolved, createSendHarness } from '../../../test/send/sendHarness';

const scenarioArbitrary = fc.record({
  text: fc.string({
    unit: fc.constantFrom(...'abzyÜß19 ,\n@é^<'),
    minLength: 400,
    maxLength: 1300,
    size: 'max',
  }),
  target: fc.constantFrom<KeyboardTarget>(
    { os: 'windows' },
    { os: 'macos', swapIsoKeys: true },
    { os: 'linux' },
  ),
  /** One entry for each request, to any endpoint. Later requests succeed. */
  faults: fc.array(fc.oneof(fc.constant(undefined), fc.constantFrom(...NETWORK_FAULTS)), {
    maxLength: 30,
    size: 'max',
  }),
  /** For each attempt, the time after which the user taps Stop. */
  stopDelaysMs: fc.array(fc.nat(3000), { maxLength: 4 }),
});

test('the target ends with the exact text despite lost, late and repeated requests and Stop', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async ({ text, target, faults, stopDelaysMs }) => {
      const { bridge, services, actions, sendText, sendRest, getProgress } = await createSendHarness({
        delayMs: 1,
      });
      const pendingFaults = [...faults];
      services.httpTransport.selectFault = () => pendingFaults.shift();
      const maxAttemptCount = faults.length + stopDelaysMs.length + 1;

      for (let attempt = 0; attempt < maxAttemptCount && getProgress().phase !== 'done'; attempt++) {
        const stopDelayMs = stopDelaysMs[attempt];
        const stopTimer = stopDelayMs === undefined ? undefined : setTimeout(actions.stopSend, stopDelayMs);
        await advanceUntilResolved(getProgress().phase === 'ready' ? sendText(text, target) : sendRest());
        clearTimeout(stopTimer);
      }
      await advanceBy(2000);

      expect({ phase: getProgress().phase, text: bridge.host.text }).toEqual({ phase: 'done', text });
    }),
    { seed: 11, numRuns: 40 },
  );
});
