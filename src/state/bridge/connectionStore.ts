import { createStore, type StoreApi } from 'zustand';
import type { BridgeStatus } from '../../../protocol/bridgeApi';
import type { BridgeActivity, BridgeLink } from '../../domain/bridge/bridgeState';
import { type BridgeIdentity, isOtherBridge } from '../../domain/bridge/pairing';
import type { BridgeClient } from '../../services/bridge/bridgeClient';
import { loadPairing } from '../../services/bridge/pairingRepository';
import { waitForStatus } from '../../services/bridge/waitForStatus';
import type { Services } from '../../services/services';
import type { WifiCredentials, WifiJoinResult } from '../../services/wifi';

/** Leaves time for DHCP, and for the question about local network access that iOS asks once. */
const JOIN_REQUEST_COUNT = 6;
/** An older result is not shown while the next request is in flight. */
const LINK_MAX_AGE_MS = 10_000;

export type JoinFailure = Exclude<WifiJoinResult, 'joined'> | 'noAnswer';

export type JoinOutcome = { kind: 'joined'; status: BridgeStatus } | { kind: 'failed'; failure: JoinFailure };

type BridgeCheck =
  | { kind: 'ready'; status: BridgeStatus }
  | { kind: 'otherBridge'; bridge: BridgeIdentity }
  | { kind: 'failed'; failure: 'unreachable' | 'usbDisconnected' | 'busy' };

export interface ConnectionActions {
  refreshStatus(): Promise<BridgeStatus | undefined>;
  /** Precedes all typing. `acceptedBridge` is one that the user has agreed to although it is not paired. */
  checkBridge(acceptedBridge?: BridgeIdentity): Promise<BridgeCheck>;
  /** Joins the Wi-Fi and waits for a bridge to answer on it. */
  joinBridge(credentials: WifiCredentials): Promise<JoinOutcome>;
  /** Like `joinBridge`, for the paired bridge. Its progress is in `rejoin`. */
  rejoinBridge(pairing: WifiCredentials): Promise<void>;
  /** Keeps the screen on and shows `activity` while `operation` runs. */
  runActivity<Result>(activity: BridgeActivity, operation: () => Promise<Result>): Promise<Result>;
}

export interface ConnectionState {
  /** The latest attempt to join the paired Wi-Fi. */
  rejoin: { kind: 'none' } | { kind: 'joining' } | { kind: 'failed'; failure: JoinFailure };
  link: BridgeLink;
  activity: BridgeActivity;
  actions: ConnectionActions;
}

export type ConnectionStore = StoreApi<ConnectionState>;

export function createConnectionStore(
  { clock, keepAwake, secureStore, wifi }: Services,
  client: BridgeClient,
): ConnectionStore {
  let requestCount = 0;
  let shownRequestNumber = 0;
  let shownAtMs = 0;

  function showStatus(status: BridgeStatus | undefined): void {
    const { link, rejoin } = store.getState();
    const hasRecovered = status !== undefined && link.kind !== 'reachable' && rejoin.kind === 'failed';
    store.setState({
      link: status ? { kind: 'reachable', status } : { kind: 'unreachable' },
      rejoin: hasRecovered ? { kind: 'none' } : rejoin,
    });
  }

  async function refreshStatus(): Promise<BridgeStatus | undefined> {
    const requestNumber = ++requestCount;
    const isStale = clock.getTimestamp().wallClockMs - shownAtMs > LINK_MAX_AGE_MS;
    if (isStale && store.getState().activity === 'idle') {
      store.setState({ link: { kind: 'checking' } });
    }
    const status = await client.getStatus();
    // A request that times out must not replace the answer to a later one.
    if (requestNumber > shownRequestNumber) {
      shownRequestNumber = requestNumber;
      shownAtMs = clock.getTimestamp().wallClockMs;
      showStatus(status);
    }
    return status;
  }

  /** With an unreadable pairing, any bridge could be the wrong one. */
  function needsConfirmation(bridge: BridgeIdentity): Promise<boolean> {
    return loadPairing(secureStore).then(
      (pairing) => isOtherBridge(bridge, pairing),
      () => true,
    );
  }

  async function checkBridge(acceptedBridge?: BridgeIdentity): Promise<BridgeCheck> {
    const status = await refreshStatus();
    if (!status) {
      return { kind: 'failed', failure: 'unreachable' };
    }
    if (status.usbConnected === false) {
      return { kind: 'failed', failure: 'usbDisconnected' };
    }
    const isAccepted = acceptedBridge !== undefined && acceptedBridge.bridgeName === status.bridgeName;
    if (!isAccepted && (await needsConfirmation(status))) {
      return { kind: 'otherBridge', bridge: { bridgeName: status.bridgeName } };
    }
    return store.getState().activity === 'idle'
      ? { kind: 'ready', status }
      : { kind: 'failed', failure: 'busy' };
  }

  async function joinBridge({ ssid, password }: WifiCredentials): Promise<JoinOutcome> {
    const result = await wifi.joinNetwork({ ssid, password });
    if (result === 'joined') {
      const status = await waitForStatus(refreshStatus, JOIN_REQUEST_COUNT);
      return status ? { kind: 'joined', status } : { kind: 'failed', failure: 'noAnswer' };
    }
    // The system can report a failure although the phone is on that network.
    const status = await refreshStatus();
    return status?.bridgeName === ssid ? { kind: 'joined', status } : { kind: 'failed', failure: result };
  }

  async function rejoinBridge(pairing: WifiCredentials): Promise<void> {
    if (store.getState().rejoin.kind !== 'joining') {
      store.setState({ rejoin: { kind: 'joining' } });
      const outcome = await joinBridge(pairing);
      store.setState({ rejoin: outcome.kind === 'failed' ? outcome : { kind: 'none' } });
    }
  }

  async function runActivity<Result>(
    activity: BridgeActivity,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const releaseLock = keepAwake.acquireLock();
    store.setState({ activity });
    try {
      return await operation();
    } finally {
      releaseLock();
      store.setState({ activity: 'idle' });
    }
  }

  const store = createStore<ConnectionState>(() => ({
    link: { kind: 'checking' },
    activity: 'idle',
    rejoin: { kind: 'none' },
    actions: { refreshStatus, checkBridge, joinBridge, rejoinBridge, runActivity },
  }));
  return store;
}
