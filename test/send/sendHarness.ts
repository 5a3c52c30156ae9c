import type { KeyboardTarget } from '../../protocol/keyboardLayouts';
import { createSendContent } from '../../src/domain/send/sendJob';
import { createBridgeStores } from '../../src/state/bridge/bridgeStores';
import { createRunStore } from '../../src/state/run/runStore';
import { buildTemplate } from '../builders';
import { createBridgeServices } from './bridgeServices';

const TIME_STEP_MS = 100;

/** Advances the fake timers until `promise` resolves. */
export async function advanceUntilResolved<Result>(promise: Promise<Result>): Promise<Result> {
  let isPending = true;
  const result = promise.finally(() => (isPending = false));
  while (isPending) {
    await jest.advanceTimersByTimeAsync(TIME_STEP_MS);
    await new Promise(setImmediate);
  }
  return result;
}

export function advanceBy(durationMs: number): Promise<void> {
  return advanceUntilResolved(new Promise((resolve) => setTimeout(resolve, durationMs)));
}

/** The app's bridge stores with a run, on fake timers and without screens. */
export async function createSendHarness({
  delayMs = 8,
  bridgeName,
}: { delayMs?: number; bridgeName?: string } = {}) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'clearImmediate', 'queueMicrotask'] });
  const environment = await createBridgeServices({ bridgeName });
  const runStore = createRunStore(environment.services);
  runStore.getState().actions.startRun(buildTemplate(), 'en');
  const stores = createBridgeStores({ services: environment.services, runStore });
  const { actions } = stores.sendStore.getState();
  let content = createSendContent('', { os: 'linux' });
  return {
    ...environment,
    ...stores,
    runStore,
    actions,
    getProgress: () => stores.sendStore.getState().progress,
    getPreflight: () => stores.sendStore.getState().preflight,
    sendText(text: string, target: KeyboardTarget = { os: 'linux' }) {
      content = createSendContent(text, target);
      return actions.sendReport({ kind: 'whole', content, delayMs });
    },
    sendRest: (confirmedOffset?: number) =>
      actions.sendReport({ kind: 'rest', content, confirmedOffset, delayMs }),
  };
}
