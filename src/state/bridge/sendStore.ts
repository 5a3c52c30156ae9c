import { createStore, type StoreApi } from 'zustand';
import type { BridgeStatus } from '../../../protocol/bridgeApi';
import type { BridgeIdentity } from '../../domain/bridge/pairing';
import {
  advanceTyping,
  INITIAL_SEND_STATE,
  isSendActive,
  type SendRequest,
  type SendState,
} from '../../domain/send/sendState';
import type { BridgeClient } from '../../services/bridge/bridgeClient';
import { cancelJob } from '../../services/bridge/typeJob';
import { subscribeToRunChange } from '../run/runStore';
import type { StoreDependencies } from '../storeDependencies';
import type { ConnectionStore } from './connectionStore';
import { performSend, refreshInterruption, type SendContext } from './performSend';

export interface SendActions {
  /** Resolves when the send has ended or needs an answer. Does nothing while another is in progress. */
  sendReport(request: SendRequest, acceptedBridge?: BridgeIdentity): Promise<void>;
  stopSend(): void;
  /** Forgets the job, and stops it if it is typing. */
  discardJob(): void;
  dismissQuestion(): void;
  dismissFailure(): void;
}

export type SendStore = StoreApi<SendState & { actions: SendActions }>;

export function createSendStore(
  { services, runStore }: StoreDependencies,
  client: BridgeClient,
  connectionStore: ConnectionStore,
): SendStore {
  const connection = connectionStore.getState().actions;
  let discardController = new AbortController();

  function getContext(): SendContext {
    return { services, client, connection, store, discardSignal: discardController.signal };
  }

  async function sendReport(request: SendRequest, acceptedBridge?: BridgeIdentity): Promise<void> {
    if (isSendActive(store.getState())) {
      return;
    }
    store.setState({ preflight: { kind: 'connecting' } });
    const allowExpiry = runStore.getState().actions.deferExpiry();
    await performSend(getContext(), request, acceptedBridge).finally(allowExpiry);
  }

  function stopSend(): void {
    const { progress } = store.getState();
    if (progress.phase === 'typing') {
      store.setState({ progress: { ...progress, isStopping: true } });
      void cancelJob(client, progress.job);
    }
  }

  function discardJob(): void {
    const { progress } = store.getState();
    if (progress.phase === 'typing' || (progress.phase === 'interrupted' && progress.awaitsBridge)) {
      void cancelJob(client, progress.job);
    }
    discardController.abort();
    discardController = new AbortController();
    store.setState(INITIAL_SEND_STATE);
  }

  function dismissQuestion(): void {
    const { kind } = store.getState().preflight;
    if (kind === 'otherBridge' || kind === 'endingCheck') {
      store.setState({ preflight: { kind: 'none' } });
    }
  }

  function dismissFailure(): void {
    if (store.getState().preflight.kind === 'failed') {
      store.setState({ preflight: { kind: 'none' } });
    }
  }

  function handleStatus(status: BridgeStatus): void {
    const { progress, preflight } = store.getState();
    if (progress.phase === 'typing' && progress.isStopping) {
      // The first cancel request may have been lost.
      void cancelJob(client, progress.job);
    } else if (progress.phase === 'typing') {
      store.setState({
        progress: advanceTyping(progress, status, services.clock.getTimestamp().monotonicMs),
      });
    } else if (preflight.kind !== 'connecting') {
      // A connecting send does this itself, and a second cancel request could stop what it resumes.
      void refreshInterruption(getContext(), status);
    }
  }

  const store: SendStore = createStore(() => ({
    ...INITIAL_SEND_STATE,
    actions: { sendReport, stopSend, discardJob, dismissQuestion, dismissFailure },
  }));
  subscribeToRunChange(runStore, discardJob);
  connectionStore.subscribe(({ link }, previousState) => {
    if (link !== previousState.link && link.kind === 'reachable') {
      handleStatus(link.status);
    }
  });
  return store;
}
