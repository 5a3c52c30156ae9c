import type { WifiService } from '../wifi';

export interface WifiBinding {
  /** Routes the app's traffic over the bridge's Wi-Fi while `operation` runs. Calls may overlap. */
  runWhileBound<Result>(operation: () => Promise<Result>): Promise<Result>;
  /** A request to the internet must wait for this, because the bridge's Wi-Fi has no route there. */
  waitUntilUnbound(): Promise<void>;
}

export function createWifiBinding(wifi: WifiService): WifiBinding {
  const pendingResults = new Set<Promise<unknown>>();
  return {
    runWhileBound(operation) {
      const result = wifi.bindToWifi().then((unbind) => operation().finally(unbind));
      pendingResults.add(result);
      return result.finally(() => pendingResults.delete(result));
    },
    async waitUntilUnbound() {
      while (pendingResults.size > 0) {
        await Promise.allSettled([...pendingResults]);
      }
    },
  };
}
