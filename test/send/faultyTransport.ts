import type { HttpRequest, HttpResponse } from '../../src/services/http/httpTransport';
import { InProcessTransport } from '../fakes/inProcessTransport';

export const NETWORK_FAULTS = [
  'lostRequest',
  'lostResponse',
  'brokenConnection',
  'repeatedRequest',
  'lateRequest',
] as const;

export type NetworkFault = (typeof NETWORK_FAULTS)[number];

const LATE_REQUEST_DELAY_MS = 700;

export class FaultyTransport extends InProcessTransport {
  selectFault: (request: HttpRequest) => NetworkFault | undefined = () => undefined;

  /** Applies `fault` to the `POST /type` with this index, counted from now. */
  failChunk(chunkIndex: number, fault: NetworkFault): void {
    let chunkCount = 0;
    this.selectFault = ({ url }) =>
      url.endsWith('/type') && chunkCount++ === chunkIndex ? fault : undefined;
  }

  override async sendRequest(request: HttpRequest, signal: AbortSignal): Promise<HttpResponse> {
    const deliverUnanswered = () => void super.sendRequest(request, signal).catch(() => undefined);
    const waitForAbort = () =>
      new Promise<never>((_resolve, reject) => signal.addEventListener('abort', reject));

    switch (this.selectFault(request)) {
      case 'lostRequest':
        return waitForAbort();
      case 'lostResponse':
        deliverUnanswered();
        return waitForAbort();
      case 'brokenConnection':
        deliverUnanswered();
        throw new Error('The connection was reset');
      case 'lateRequest':
        setTimeout(deliverUnanswered, LATE_REQUEST_DELAY_MS);
        throw new Error('The connection was reset');
      case 'repeatedRequest':
        deliverUnanswered();
        return super.sendRequest(request, signal);
      case undefined:
        return super.sendRequest(request, signal);
    }
  }
}
