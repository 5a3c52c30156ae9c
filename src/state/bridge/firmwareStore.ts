import { createStore, type StoreApi } from 'zustand';
import type { BridgeIdentity } from '../../domain/bridge/pairing';
import type { BridgeClient } from '../../services/bridge/bridgeClient';
import { type FirmwareUpdate, installFirmware, pickFirmwareFile } from '../../services/bridge/firmwareUpdate';
import type { Services } from '../../services/services';
import type { ConnectionStore } from './connectionStore';

export interface FirmwareState {
  update: FirmwareUpdate;
  actions: {
    pickFile(): Promise<void>;
    /** Installs the selected file on `bridge`. Does nothing during a send or another update. */
    installFile(bridge: BridgeIdentity): Promise<void>;
    /** Forgets the selected file or the result. An update in progress continues. */
    resetUpdate(): void;
  };
}

export type FirmwareStore = StoreApi<FirmwareState>;

export function createFirmwareStore(
  services: Services,
  client: BridgeClient,
  connectionStore: ConnectionStore,
): FirmwareStore {
  const { refreshStatus, runActivity } = connectionStore.getState().actions;
  return createStore<FirmwareState>((set, get) => ({
    update: { phase: 'idle' },
    actions: {
      async pickFile() {
        const previousUpdate = get().update;
        if (previousUpdate.phase !== 'checking') {
          set({ update: { phase: 'checking' } });
          set({ update: (await pickFirmwareFile(services)) ?? previousUpdate });
        }
      },
      async installFile(bridge) {
        const { update } = get();
        if (update.phase !== 'selected' || connectionStore.getState().activity !== 'idle') {
          return;
        }
        const result = await runActivity('updating', () =>
          installFirmware(update.file, {
            client,
            bridge,
            getStatus: refreshStatus,
            onProgress: (progress) => set({ update: progress }),
          }),
        );
        set({ update: result });
        services.haptics.playEffect(result.phase === 'done' ? 'success' : 'warning');
      },
      resetUpdate() {
        if (connectionStore.getState().activity !== 'updating') {
          set({ update: { phase: 'idle' } });
        }
      },
    },
  }));
}
