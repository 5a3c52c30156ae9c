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

export type LinkState = 'up' | 'down' | 'unknown';

export function getLinkStates(link: BridgeLink): { wifi: LinkState; usb: LinkState } {
  if (link.kind !== 'reachable') {
    return { wifi: link.kind === 'checking' ? 'unknown' : 'down', usb: 'unknown' };
  }
  const { usbConnected } = link.status;
  if (usbConnected === undefined) {
    return { wifi: 'up', usb: 'unknown' };
  }
  return { wifi: 'up', usb: usbConnected ? 'up' : 'down' };
}

/** An update needs no USB host, so a bridge on a charger qualifies. */
export function canUpdateFirmware(link: BridgeLink, activity: BridgeActivity): boolean {
  return activity === 'idle' && link.kind === 'reachable' && link.status.state === 'idle';
}
