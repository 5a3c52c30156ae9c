import { Keyboard } from '../bridge/typing/keyboard';
import { TypingQueue } from '../bridge/typing/typingQueue';
import { VirtualHost } from '../dev/bridge/virtualHost';
import type { TypeRequest } from '../protocol/bridgeApi';

export function buildTypeRequest(fields: Partial<TypeRequest> = {}): TypeRequest {
  return { os: 'windows', layout: 'de', delayMs: 8, offset: 0, text: 'abc', ...fields };
}

export async function runTimersAndAwait<Value>(promise: Promise<Value>): Promise<Value> {
  await jest.runAllTimersAsync();
  return promise;
}

/** The bridge's typing logic on a virtual host. Needs fake timers. */
export function createTypingFixture() {
  const host = new VirtualHost();
  const queue = new TypingQueue(new Keyboard(host));
  const startChunk = (fields: Partial<TypeRequest>) => queue.typeChunk(buildTypeRequest(fields));
  return {
    host,
    queue,
    startChunk,
    typeChunk: (fields: Partial<TypeRequest>) => runTimersAndAwait(startChunk(fields)),
    runAfterReport(reportCount: number, action: () => unknown) {
      host.onReport = () => host.hidReports.length === reportCount && action();
    },
  };
}
