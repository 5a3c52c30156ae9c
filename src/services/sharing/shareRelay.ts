import { type } from 'arktype';
import { MAX_SHARE_BYTES, SHARE_CONTENT_TYPE } from '../../../protocol/shareApi';
import { joinRelayUrl } from '../../domain/sharing/shareLink';
import {
  type HttpRequest,
  type HttpResult,
  type HttpTransport,
  sendRequestWithTimeout,
} from '../http/httpTransport';

export type RelayFailure = 'offline' | 'timeout' | 'notFound' | 'tooLarge' | 'rateLimited' | 'unavailable';

type FailedResult = { kind: 'failed'; failure: RelayFailure };

/** Neither method rejects. */
export interface ShareRelay {
  /** Safe to repeat with the same arguments. */
  put(shareCode: string, blob: Uint8Array): Promise<{ kind: 'stored'; expiryMs: number } | FailedResult>;
  /** The relay deletes the share as it returns it. */
  get(shareCode: string): Promise<{ kind: 'downloaded'; blob: Uint8Array } | FailedResult>;
}

interface ShareRelayOptions {
  relayUrl: string;
  transport: HttpTransport;
  /** Resolves when the app's traffic is no longer routed to the bridge's Wi-Fi, which has no internet. */
  waitUntilUnbound: () => Promise<void>;
}

const TIMEOUT_MS = 15_000;

const PUT_FAILURES_BY_STATUS: Record<number, RelayFailure> = { 413: 'tooLarge', 429: 'rateLimited' };
const GET_FAILURES_BY_STATUS: Record<number, RelayFailure> = {
  403: 'notFound',
  404: 'notFound',
  429: 'rateLimited',
};

const parsePutResponse = type('string.json.parse').to({ expiresAt: 'string.date.iso' });

function convertFailure(result: HttpResult, failuresByStatus: Record<number, RelayFailure>): FailedResult {
  if (result.kind === 'response') {
    return { kind: 'failed', failure: failuresByStatus[result.status] ?? 'unavailable' };
  }
  return { kind: 'failed', failure: result.kind === 'timeout' ? 'timeout' : 'offline' };
}

export function createShareRelay({ relayUrl, transport, waitUntilUnbound }: ShareRelayOptions): ShareRelay {
  async function sendRequest(shareCode: string, request: Omit<HttpRequest, 'url'>): Promise<HttpResult> {
    await waitUntilUnbound();
    const url = joinRelayUrl(relayUrl, `/shares/${shareCode}`);
    return sendRequestWithTimeout(transport, { ...request, url }, TIMEOUT_MS);
  }

  return {
    async put(shareCode, blob) {
      if (blob.length > MAX_SHARE_BYTES) {
        return { kind: 'failed', failure: 'tooLarge' };
      }
      const headers = { 'content-type': SHARE_CONTENT_TYPE };
      const result = await sendRequest(shareCode, { method: 'PUT', headers, body: blob });
      if (result.kind !== 'response' || result.status !== 200) {
        return convertFailure(result, PUT_FAILURES_BY_STATUS);
      }
      const response = parsePutResponse(new TextDecoder().decode(result.body));
      return response instanceof type.errors
        ? { kind: 'failed', failure: 'unavailable' }
        : { kind: 'stored', expiryMs: Date.parse(response.expiresAt) };
    },

    async get(shareCode) {
      const result = await sendRequest(shareCode, { method: 'GET' });
      return result.kind === 'response' && result.status === 200
        ? { kind: 'downloaded', blob: result.body }
        : convertFailure(result, GET_FAILURES_BY_STATUS);
    },
  };
}
