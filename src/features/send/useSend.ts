import { useStore } from 'zustand';
import type { SendState } from '../../domain/send/sendState';
import { useAppContext } from '../../state/appContext';
import type { SendActions } from '../../state/bridge/sendStore';

export function useSend(): SendState & { actions: SendActions } {
  return useStore(useAppContext().bridgeStores.sendStore);
}
