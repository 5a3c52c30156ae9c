import type { FastifyInstance } from 'fastify';
import type { HttpRequest, HttpResponse, HttpTransport } from '../../src/services/http/httpTransport';

/** `silent` never answers, like a bridge whose Wi-Fi is not joined. `offline` fails at once. */
export type Endpoint = FastifyInstance | 'silent' | 'offline';

/** Delivers requests to real Fastify servers without opening a socket. */
export class InProcessTransport implements HttpTransport {
  readonly requests: HttpRequest[] = [];
  readonly endpointsByOrigin = new Map<string, Endpoint>();

  sendRequest(request: HttpRequest, signal: AbortSignal): Promise<HttpResponse> {
    this.requests.push(request);
    const { origin, host, pathname } = new URL(request.url);
    const endpoint = this.endpointsByOrigin.get(origin) ?? 'offline';
    return new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error(`Request to ${origin} was aborted`)));
      if (endpoint === 'offline') {
        reject(new Error(`${origin} is offline`));
      } else if (endpoint !== 'silent') {
        request.onUploadProgress?.(1);
        endpoint
          .inject({
            method: request.method,
            url: pathname,
            headers: { host, ...request.headers },
            payload: request.body === undefined ? undefined : Buffer.from(request.body),
          })
          .then(
            (response) => resolve({ status: response.statusCode, body: new Uint8Array(response.rawPayload) }),
            reject,
          );
      }
    });
  }
}
