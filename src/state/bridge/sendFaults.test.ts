import fc from 'fast-check';
import type { KeyboardTarget } from '../../../protocol/keyboardLayouts';
import { NETWORK_FAULTS } from '../../../test/send/faultyTransport';
import { createJobOnlyBridge } from '../../../test/send/jobOnlyBridge';
import { advanceBy, advanceUntilResolved, createSendHarness } from '../../../test/send/sendHarness';
import { removeCarriageReturns } from '../../domain/send/excerpts';
import type { Interruption } from '../../domain/send/sendOutcome';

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

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Harness = Awaited<ReturnType<typeof createSendHarness>>;

/** More than the faults and stops of any scenario can interrupt. */
const MAX_ATTEMPT_COUNT = 80;
/** Long enough for a late chunk to arrive and be typed. */
const SETTLE_MS = 3000;

/** Follows the ending check's instructions: takes the longer ending if it matches, else deletes back. */
async function confirmEnding({ bridge: { host } }: Harness, { job, minOffset, maxOffset }: Interruption) {
  await advanceBy(SETTLE_MS);
  const getTypedLength = (offset: number) => removeCarriageReturns(job.text.slice(0, offset)).length;
  if (host.text.length >= getTypedLength(maxOffset)) {
    return maxOffset;
  }
  host.text = host.text.slice(0, getTypedLength(minOffset));
  return minOffset;
}

/** Taps whichever send button the screen would show. */
async function sendOnce(harness: Harness, { text, target }: Scenario): Promise<void> {
  const progress = harness.getProgress();
  if (progress.phase !== 'interrupted') {
    return advanceUntilResolved(harness.sendText(text, target));
  }
  const isAsking = harness.getPreflight().kind === 'endingCheck';
  const confirmedOffset = isAsking ? await confirmEnding(harness, progress) : undefined;
  return advanceUntilResolved(harness.sendRest(confirmedOffset));
}

async function sendUntilDone(harness: Harness, scenario: Scenario) {
  const { bridge, services, actions, getProgress } = harness;
  const pendingFaults = [...scenario.faults];
  services.httpTransport.selectFault = () => pendingFaults.shift();
  let wasUserAsked = false;
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT && getProgress().phase !== 'done'; attempt++) {
    const stopDelayMs = scenario.stopDelaysMs[attempt];
    const stopTimer = stopDelayMs === undefined ? undefined : setTimeout(actions.stopSend, stopDelayMs);
    await sendOnce(harness, scenario);
    clearTimeout(stopTimer);
    wasUserAsked ||= harness.getPreflight().kind === 'endingCheck';
  }
  await advanceBy(SETTLE_MS);
  return { phase: getProgress().phase, text: bridge.host.text, wasUserAsked };
}

describe('despite lost, late and repeated requests and Stop, the target ends with the exact text', () => {
  test('on this project’s bridge, with no question to the user', async () => {
    await fc.assert(
      fc.asyncProperty(scenarioArbitrary, async (scenario) => {
        const harness = await createSendHarness({ delayMs: 1 });

        expect(await sendUntilDone(harness, scenario)).toEqual({
          phase: 'done',
          text: scenario.text,
          wasUserAsked: false,
        });
      }),
      { seed: 11, numRuns: 40 },
    );
  });

  test('on a bridge with jobs but no bootId or attempt', async () => {
    await fc.assert(
      fc.asyncProperty(scenarioArbitrary, async (scenario) => {
        const harness = await createSendHarness({ delayMs: 1 });
        harness.setEndpoint(await createJobOnlyBridge(harness.bridge.server));

        expect(await sendUntilDone(harness, scenario)).toMatchObject({ phase: 'done', text: scenario.text });
      }),
      { seed: 12, numRuns: 10 },
    );
  });

  test('on a bridge that restarts while it types', async () => {
    await fc.assert(
      fc.asyncProperty(
        scenarioArbitrary,
        fc.integer({ min: 1, max: 2500 }),
        async (scenario, reportCount) => {
          const harness = await createSendHarness({ delayMs: 1 });
          const { host, restart } = harness.bridge;
          host.onReport = () => {
            if (host.hidReports.length === reportCount) {
              void restart();
            }
          };

          expect(await sendUntilDone(harness, scenario)).toMatchObject({
            phase: 'done',
            text: scenario.text,
          });
        },
      ),
      { seed: 13, numRuns: 10 },
    );
  });
});
