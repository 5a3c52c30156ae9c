import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { type ClientRequest, request } from 'node:http';
import { json } from 'node:stream/consumers';
import { waitForDuration } from '../../bridge/waitForDuration';
import {
  type BridgeStatus,
  bridgeStatusSchema,
  CHUNK_CHARACTER_COUNT,
  FIRMWARE_CONTENT_TYPE,
  JSON_CONTENT_TYPE,
  type TypeRequest,
  type TypeResponse,
  typeResponseSchema,
} from '../../protocol/bridgeApi';
import { GUEST_ADDRESS } from './guest';

const STATUS_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 200;

async function readResponse(clientRequest: ClientRequest): Promise<unknown> {
  const [response] = await once(clientRequest, 'response');
  return json(response);
}

/** Uses node:http, because fetch cannot set the `Host` header that the bridge requires. */
export class GuestBridgeClient {
  constructor(private readonly port: number) {}

  async getStatus(): Promise<BridgeStatus> {
    return bridgeStatusSchema.assert(await readResponse(this.openRequest('GET', '/status').end()));
  }

  async waitForStatus(isExpected: (status: BridgeStatus) => boolean): Promise<BridgeStatus> {
    const deadlineMs = performance.now() + STATUS_TIMEOUT_MS;
    while (performance.now() < deadlineMs) {
      const status = await this.getStatus().catch(() => undefined);
      if (status && isExpected(status)) {
        return status;
      }
      await waitForDuration(POLL_INTERVAL_MS);
    }
    throw new Error(`No status matched ${isExpected} within ${STATUS_TIMEOUT_MS} ms`);
  }

  async typeChunk(fields: Partial<TypeRequest>): Promise<TypeResponse> {
    const body = JSON.stringify({ os: 'linux', layout: 'de', delayMs: 8, offset: 0, ...fields });
    const clientRequest = this.openRequest('POST', '/type', { 'content-type': JSON_CONTENT_TYPE });
    return typeResponseSchema.assert(await readResponse(clientRequest.end(body)));
  }

  /** Sends `text` in chunks, as the app does, and returns the speed. */
  async typeJob(text: string, delayMs: number): Promise<{ charactersPerSecond: number }> {
    const jobId = randomUUID();
    const startMs = performance.now();
    for (let offset = 0; offset < text.length; offset += CHUNK_CHARACTER_COUNT) {
      const chunkText = text.slice(offset, offset + CHUNK_CHARACTER_COUNT);
      const response = await this.typeChunk({ jobId, delayMs, offset, text: chunkText });
      if (!response.ok) {
        throw new Error(`The chunk at offset ${offset} failed with ${response.error}`);
      }
    }
    return { charactersPerSecond: Math.round((1000 * text.length) / (performance.now() - startMs)) };
  }

  uploadFirmware(file: Uint8Array): Promise<unknown> {
    return readResponse(this.openUpload(file).end(file));
  }

  /** Closes the connection after half of `file`. */
  async abortUpload(file: Uint8Array): Promise<void> {
    const upload = this.openUpload(file);
    upload.write(file.subarray(0, file.length / 2), () => upload.destroy());
    await once(upload, 'error');
  }

  private openUpload(file: Uint8Array): ClientRequest {
    return this.openRequest('POST', '/firmware', {
      'content-type': FIRMWARE_CONTENT_TYPE,
      'content-length': String(file.length),
    });
  }

  private openRequest(method: string, path: string, headers: Record<string, string> = {}): ClientRequest {
    return request(`http://127.0.0.1:${this.port}${path}`, {
      method,
      headers: { host: GUEST_ADDRESS, ...headers },
      agent: false,
    });
  }
}
