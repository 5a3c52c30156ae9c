import { SHARE_LIFETIME_MS } from '../../../protocol/shareApi';

/** Returns when a share that was just stored expires on the phone's clock, which may differ from the relay's. */
export function getLocalExpiryMs(relayExpiryMs: number, nowMs: number): number {
  const latestExpiryMs = nowMs + SHARE_LIFETIME_MS;
  return relayExpiryMs > nowMs ? Math.min(relayExpiryMs, latestExpiryMs) : latestExpiryMs;
}

/** Rounds down, so that the app never promises more time than is left. The result is negative after expiry. */
export function getRemainingMinutes(expiryMs: number, nowMs: number): number {
  return Math.floor((expiryMs - nowMs - 1) / 60_000);
}
