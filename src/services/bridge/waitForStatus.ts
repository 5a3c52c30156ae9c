import type { BridgeStatus } from '../../../protocol/bridgeApi';

const RETRY_INTERVAL_MS = 1000;

/**
 * Requests the status until `isExpected` accepts one. The limit is a count and not a time, so that time in the
 * background does not use it up.
 */
export async function waitForStatus(
  getStatus: () => Promise<BridgeStatus | undefined>,
  maxRequestCount: number,
  isExpected: (status: BridgeStatus, wasUnreachable: boolean) => boolean = () => true,
): Promise<BridgeStatus | undefined> {
  let wasUnreachable = false;
  for (let requestIndex = 0; requestIndex < maxRequestCount; requestIndex++) {
    if (requestIndex > 0) {
      await new Promise<void>((resolve) => setTimeout(resolve, RETRY_INTERVAL_MS));
    }
    const status = await getStatus();
    if (status && isExpected(status, wasUnreachable)) {
      return status;
    }
    wasUnreachable ||= status === undefined;
  }
  return undefined;
}
