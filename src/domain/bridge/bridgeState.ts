import type { BridgeStatus } from '../../../protocol/bridgeApi';

export type BridgeState = 'disconnected' | 'connected' | 'sending' | 'updating' | 'error';

/** The outcome of the latest `GET /status`. */
export type BridgeLink =
  { kind: 'checking' } | { kind: 'unreachable' } | { kind: 'reachable'; status: BridgeStatus };

/** What this phone is doing with the bridge. */
export type BridgeActivity = 'idle' | 'sending' | 'updating';

export function getBridgeState(link: BridgeLink, activity: BridgeActivity): BridgeState {
  // An update includes a restart, during which the bridge does not answer.
  if (activity === 'updating') {
    return 'updating';
  }
  if (link.kind !== 'reachable') {
    return 'disconnected';
  }
  const { state, usbConnected } = link.status;
  if (state === 'updating') {
    return 'updating';
  }
  if (state === 'error' || usbConnected === false) {
    return 'error';
  }
  return activity === 'sending' || state === 'typing' || state === 'busy' ? 'sending' : 'connected';
}
