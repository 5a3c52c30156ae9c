import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { BridgeFailure } from '../../domain/bridge/bridgeFailure';
import type { BridgeIdentity } from '../../domain/bridge/pairing';
import { TEST_LINE } from '../../domain/bridge/testLine';
import { getKeyboardTarget } from '../../domain/send/keyboardTarget';
import { createSendJob } from '../../domain/send/sendJob';
import { typeJob } from '../../services/bridge/typeJob';
import { useAppContext } from '../../state/appContext';
import { useConnection } from '../../state/bridge/useBridge';
import { useSettings } from '../../state/useSettings';

type TestTypeResult =
  | { kind: 'typed' }
  | { kind: 'otherBridge'; bridge: BridgeIdentity }
  | { kind: 'failed'; failure: BridgeFailure };

/** Types the test line. The mutation's variable is an unpaired bridge that the user has accepted. */
export function useTestType(): UseMutationResult<TestTypeResult, Error, BridgeIdentity | undefined> {
  const { services, bridgeStores } = useAppContext();
  const { checkBridge, runActivity } = useConnection().actions;
  const settings = useSettings();

  async function typeTestLine(acceptedBridge: BridgeIdentity | undefined): Promise<TestTypeResult> {
    const check = await checkBridge(acceptedBridge);
    if (check.kind !== 'ready') {
      return check;
    }
    const content = { text: TEST_LINE, target: getKeyboardTarget(settings) };
    const job = createSendJob(services.crypto.createUuid(), content, check.status);
    const outcome = await runActivity('sending', () =>
      typeJob(job, { client: bridgeStores.client, clock: services.clock, delayMs: settings.typeDelayMs }),
    );
    return outcome.phase === 'done' ? { kind: 'typed' } : { kind: 'failed', failure: outcome.cause };
  }

  return useMutation({ mutationFn: typeTestLine });
}
