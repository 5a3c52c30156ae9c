import type { StoreDependencies } from '../storeDependencies';

export type BridgeStores = object;

export function createBridgeStores(_dependencies: StoreDependencies): BridgeStores {
  return {};
}
