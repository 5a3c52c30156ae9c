import { createStore, type StoreApi } from 'zustand';
import type { BridgeStatus } from '../../../protocol/bridgeApi';
import type { BridgeIdentity } from '../../domain/bridge/pairing';
import { calculateTypingMs, findReportedOffset, type SendJob } from '../../domain/send/sendJob';
import type { Interruption } from '../../domain/send/sendOutcome';
import { planSend } from '../../domain/send/sendPlan';
import {
  getProgressAfter,
  getStateAfterTyping,
  INITIAL_SEND_STATE,
  isSendActive,
  type SendRequest,
  type SendState,
  type Typing,
} from '../../domain/send/sendState';
import type { BridgeClient } from '../../services/bridge/bridgeClient';
import { cancelJob, resolveInterruption, typeJob } from '../../services/bridge/typeJob';
import { subscribeToRunChange } from '../run/runStore';
import type { StoreDependencies } from '../storeDependencies';
import type { ConnectionStore } from './connectionStore';

export interface SendActions {
  /** Resolves when the send has ended or needs an answer. Does nothing while another is in progress. */
  sendReport(request: SendRequest, acceptedBridge?: BridgeIdentity): Promise<void>;
  stopSend(): void;
  /** Closes an open question or failure. */
  dismissPreflight(): void;
  /** Forgets the job, and stops it if it is typing. */
  discardJob(): void;
}

export type SendStore = StoreApi<SendState & { actions: SendActions }>;

export function createSendStore(
  { services: { clock, crypto, haptics }, runStore }: StoreDependencies,
  client: BridgeClient,
  connectionStore: ConnectionStore,
): SendStore {
  const { checkBridge, runActivity } = connectionStore.getState().actions;
  /** Rises with each discard, so that a late response cannot bring a discarded text back. */
  let generation = 0;

  function getTyping(): Typing | undefined {
    const { progress } = store.getState();
    return progress.phase === 'typing' ? progress : undefined;
  }

  function getInterruption(): Interruption | undefined {
    const { progress } = store.getState();
    return progress.phase === 'interrupted' ? progress : undefined;
  }

  async function typeFrom(job: SendJob, startOffset: number, delayMs: number): Promise<void> {
    const startGeneration = generation;
    const msPerCharacter = calculateTypingMs(job, delayMs) / job.text.length;
    const outcome = await runActivity('sending', () =>
      typeJob(job, {
        client,
        clock,
        delayMs,
        startOffset,
        shouldStop: () => generation !== startGeneration || getTyping()?.isStopping === true,
        onChunkStart({ startOffset: offset, endOffset: limitOffset }) {
          const position = {
            offset,
            limitOffset,
            msPerCharacter,
            measuredAtMs: clock.getTimestamp().monotonicMs,
          };
          store.setState({
            progress: { phase: 'typing', job, position, isStopping: false },
            preflight: { kind: 'none' },
          });
        },
      }),
    );
    if (generation === startGeneration) {
      store.setState(getStateAfterTyping(outcome, getTyping()?.position.offset ?? startOffset));
      haptics.playEffect(outcome.phase === 'done' ? 'success' : 'warning');
    }
  }

  async function updateInterruption(status: BridgeStatus): Promise<void> {
    const interruption = getInterruption();
    if (!interruption?.awaitsBridge) {
      return;
    }
    const outcome = await resolveInterruption(client, interruption, status);
    if (getInterruption() === interruption) {
      store.setState({ progress: getProgressAfter(outcome) });
    }
  }

  async function checkAndSend(request: SendRequest, acceptedBridge?: BridgeIdentity): Promise<void> {
    const startGeneration = generation;
    const check = await checkBridge(acceptedBridge);
    if (check.kind === 'ready') {
      await updateInterruption(check.status);
    }
    if (generation !== startGeneration) {
      return;
    }
    if (check.kind !== 'ready') {
      store.setState({ preflight: check.kind === 'failed' ? check : { ...check, request } });
      haptics.playEffect('warning');
      return;
    }
    const plan = planSend(request, store.getState().progress, check.status, crypto.createUuid());
    if (plan.kind === 'type') {
      await typeFrom(plan.job, plan.startOffset, request.delayMs);
    } else {
      store.setState({ preflight: plan });
    }
  }

  async function sendReport(request: SendRequest, acceptedBridge?: BridgeIdentity): Promise<void> {
    if (isSendActive(store.getState())) {
      return;
    }
    store.setState({ preflight: { kind: 'connecting' } });
    const allowExpiry = runStore.getState().actions.deferExpiry();
    await checkAndSend(request, acceptedBridge).finally(allowExpiry);
  }

  function stopSend(): void {
    const typing = getTyping();
    if (typing) {
      store.setState({ progress: { ...typing, isStopping: true } });
      void cancelJob(client, typing.job);
    }
  }

  function discardJob(): void {
    const { progress } = store.getState();
    if (progress.phase === 'typing' || (progress.phase === 'interrupted' && progress.awaitsBridge)) {
      void cancelJob(client, progress.job);
    }
    generation += 1;
    store.setState(INITIAL_SEND_STATE);
  }

  function dismissPreflight(): void {
    if (store.getState().preflight.kind !== 'connecting') {
      store.setState({ preflight: { kind: 'none' } });
    }
  }

  function updateTyping(status: BridgeStatus): void {
    const typing = getTyping();
    const offset = typing && findReportedOffset(typing.job, status);
    if (typing?.isStopping) {
      // The first cancel request may have been lost.
      void cancelJob(client, typing.job);
    } else if (typing && offset !== undefined && offset >= typing.position.offset) {
      const position = { ...typing.position, offset, measuredAtMs: clock.getTimestamp().monotonicMs };
      store.setState({ progress: { ...typing, position } });
    }
  }

  const store: SendStore = createStore(() => ({
    ...INITIAL_SEND_STATE,
    actions: {
      sendReport,
      stopSend,
      discardJob,
      dismissPreflight,
    },
  }));
  subscribeToRunChange(runStore, discardJob);
  connectionStore.subscribe(({ link }, previousState) => {
    if (link !== previousState.link && link.kind === 'reachable') {
      updateTyping(link.status);
      void updateInterruption(link.status);
    }
  });
  return store;
}
