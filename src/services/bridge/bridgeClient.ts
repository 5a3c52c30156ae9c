import {
  type BridgeStatus,
  bridgeStatusSchema,
  type CancelRequest,
  cancelResponseSchema,
  FIRMWARE_CONTENT_TYPE,
  firmwareResponseSchema,
  JSON_CONTENT_TYPE,
  type TypeRequest,
  type TypeResponse,
  typeResponseSchema,
} from '../../../protocol/bridgeApi';
import { countHidReports } from '../../../protocol/keyboardLayouts';
import { type HttpRequest, sendRequestWithTimeout } from '../http/httpTransport';
import type { Services } from '../services';
import { createWifiBinding, type WifiBinding } from './wifiBinding';

/** Just under 3 s, so that the message about an unreachable bridge is on screen within that time. */
const REACH_TIMEOUT_MS = 2850;
/** A slow host, or another maker's bridge, may take longer than the nominal typing time. */
const TYPING_TIME_FACTOR = 2;
const UPLOAD_BASE_TIMEOUT_MS = 30_000;
const MIN_UPLOAD_BYTES_PER_MS = 100;

type BridgeResult<Body> =
  { kind: 'response'; body: Body } | { kind: 'timeout' | 'connectionLost' | 'invalidResponse' };

export interface BridgeClient extends WifiBinding {
  /** Resolves to undefined when no bridge answers within the reach timeout. */
  getStatus(): Promise<BridgeStatus | undefined>;
  typeChunk(request: TypeRequest): Promise<BridgeResult<TypeResponse>>;
  cancelJob(request: CancelRequest): Promise<BridgeResult<typeof cancelResponseSchema.infer>>;
  uploadFirmware(
    file: Uint8Array,
    onUploadProgress: (fraction: number) => void,
  ): Promise<BridgeResult<typeof firmwareResponseSchema.infer>>;
}

interface BodySchema<Body> {
  infer: Body;
  allows(body: unknown): body is NoInfer<Body>;
}

function parseResponseBody<Body>(bytes: Uint8Array, schema: BodySchema<Body>): BridgeResult<Body> {
  try {
    // A null counts as an absent field.
    const body: unknown = JSON.parse(new TextDecoder().decode(bytes), (_key, value) => value ?? undefined);
    return schema.allows(body) ? { kind: 'response', body } : { kind: 'invalidResponse' };
  } catch {
    return { kind: 'invalidResponse' };
  }
}

export function createBridgeClient({
  bridgeUrl,
  clock,
  httpTransport,
  wifi,
}: Pick<Services, 'bridgeUrl' | 'clock' | 'httpTransport' | 'wifi'>): BridgeClient {
  const binding = createWifiBinding(wifi);

  /** `timeoutMs` includes the time that binding takes. */
  function sendRequest<Body>(
    request: HttpRequest,
    schema: BodySchema<Body>,
    timeoutMs = REACH_TIMEOUT_MS,
  ): Promise<BridgeResult<Body>> {
    const deadlineMs = clock.getTimestamp().monotonicMs + timeoutMs;
    return binding.runWhileBound(async () => {
      const remainingMs = deadlineMs - clock.getTimestamp().monotonicMs;
      const result = await sendRequestWithTimeout(httpTransport, request, remainingMs);
      if (result.kind === 'response') {
        return parseResponseBody(result.body, schema);
      }
      return { kind: result.kind === 'timeout' ? 'timeout' : 'connectionLost' };
    });
  }

  function createJsonPost(path: string, body: TypeRequest | CancelRequest): HttpRequest {
    const headers = { 'Content-Type': JSON_CONTENT_TYPE };
    return { method: 'POST', url: `${bridgeUrl}${path}`, headers, body: JSON.stringify(body) };
  }

  return {
    ...binding,
    async getStatus() {
      const result = await sendRequest({ method: 'GET', url: `${bridgeUrl}/status` }, bridgeStatusSchema);
      return result.kind === 'response' ? result.body : undefined;
    },
    typeChunk(request) {
      const typingMs = countHidReports(request.text, request) * request.delayMs;
      const timeoutMs = REACH_TIMEOUT_MS + TYPING_TIME_FACTOR * typingMs;
      return sendRequest(createJsonPost('/type', request), typeResponseSchema, timeoutMs);
    },
    cancelJob: (request) => sendRequest(createJsonPost('/cancel', request), cancelResponseSchema),
    uploadFirmware(file, onUploadProgress) {
      const headers = { 'Content-Type': FIRMWARE_CONTENT_TYPE };
      return sendRequest(
        { method: 'POST', url: `${bridgeUrl}/firmware`, headers, body: file, onUploadProgress },
        firmwareResponseSchema,
        UPLOAD_BASE_TIMEOUT_MS + file.length / MIN_UPLOAD_BYTES_PER_MS,
      );
    },
  };
}
