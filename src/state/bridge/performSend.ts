import type { BridgeStatus } from '../../../protocol/bridgeApi';
import type { BridgeIdentity } from '../../domain/bridge/pairing';
import type { SendJob } from '../../domain/send/sendJob';
import { planSend } from '../../domain/send/sendPlan';
import {
  createTypingState,
  getProgressAfter,
  getStateAfterTyping,
  type SendRequest,
  type SendState,
} from '../../domain/send/sendState';
import type { BridgeClient } from '../../services/bridge/bridgeClient';
import { resolveInterruption, typeJob } from '../../services/bridge/typeJob';
import type { Services } from '../../services/services';
import type { ConnectionActions } from './connectionStore';

export interface SendContext {
  services: Services;
  client: BridgeClient;
  connection: ConnectionActions;
  store: { getState(): SendState; setState(changes: Partial<SendState>): void };
  /** Aborts when the job is discarded, so that a late response cannot bring its text back. */
  discardSignal: AbortSignal;
}

/** Replaces an uncertain offset with the exact one, if the bridge has yet to be asked for it. */
export async function refreshInterruption(
  { client, store }: SendContext,
  status: BridgeStatus,
): Promise<void> {
  const { progress } = store.getState();
  if (progress.phase !== 'interrupted' || !progress.awaitsBridge) {
    return;
  }
  const outcome = await resolveInterruption(client, progress, status);
  if (store.getState().progress === progress) {
    store.setState({ progress: getProgressAfter(outcome) });
  }
}

async function typeAndShowOutcome(
  { services: { clock, haptics }, client, connection, store, discardSignal }: SendContext,
  { job, startOffset }: { job: SendJob; startOffset: number },
  delayMs: number,
): Promise<void> {
  const outcome = await connection.runActivity('sending', () =>
    typeJob(job, {
      client,
      clock,
      delayMs,
      startOffset,
      shouldStop() {
        const { progress } = store.getState();
        return discardSignal.aborted || (progress.phase === 'typing' && progress.isStopping);
      },
      onChunkStart(chunk) {
        store.setState(createTypingState(job, chunk, delayMs, clock.getTimestamp().monotonicMs));
      },
    }),
  );
  if (!discardSignal.aborted) {
    store.setState(getStateAfterTyping(outcome, store.getState().progress));
    haptics.playEffect(outcome.phase === 'done' ? 'success' : 'warning');
  }
}

/** Runs one tap on a send button: checks the bridge, then types, asks a question or shows a failure. */
export async function performSend(
  context: SendContext,
  request: SendRequest,
  acceptedBridge: BridgeIdentity | undefined,
): Promise<void> {
  const { services, connection, store, discardSignal } = context;
  const check = await connection.checkBridge(acceptedBridge);
  if (check.kind === 'ready') {
    await refreshInterruption(context, check.status);
  }
  if (discardSignal.aborted) {
    return;
  }
  if (check.kind !== 'ready') {
    store.setState({ preflight: check.kind === 'failed' ? check : { ...check, request } });
    services.haptics.playEffect('warning');
    return;
  }
  const plan = planSend(request, store.getState().progress, check.status, services.crypto.createUuid());
  if (plan.kind === 'type') {
    await typeAndShowOutcome(context, plan, request.delayMs);
  } else {
    store.setState({ preflight: plan });
  }
}
