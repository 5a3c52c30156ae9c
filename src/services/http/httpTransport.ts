export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT';
  url: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array;
  /** Receives the uploaded fraction of `body`, from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
}

export interface HttpResponse {
  status: number;
  body: Uint8Array;
}

/** The app's only access to the network. */
export interface HttpTransport {
  /** Resolves for any HTTP status. Rejects on a network failure and when `signal` aborts. */
  sendRequest(request: HttpRequest, signal: AbortSignal): Promise<HttpResponse>;
}

export type HttpResult =
  ({ kind: 'response' } & HttpResponse) | { kind: 'timeout' } | { kind: 'networkError' };

export async function sendRequestWithTimeout(
  transport: HttpTransport,
  request: HttpRequest,
  timeoutMs: number,
): Promise<HttpResult> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return { kind: 'response', ...(await transport.sendRequest(request, controller.signal)) };
  } catch {
    // expo/fetch reports an abort as an ordinary FetchError, so only the signal identifies a timeout.
    return { kind: controller.signal.aborted ? 'timeout' : 'networkError' };
  } finally {
    clearTimeout(timer);
  }
}
