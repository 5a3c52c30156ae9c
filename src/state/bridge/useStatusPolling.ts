import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { tracksJobs } from '../../domain/send/sendJob';
import { useAppContext } from '../appContext';
import { useAppStateChange } from '../useAppStateChange';
import type { ConnectionState } from './connectionStore';

const POLL_INTERVAL_MS = 1500;

/** An update requests the status itself, and another maker's bridge may not answer while it types. */
function allowsPolling({ activity, link }: ConnectionState): boolean {
  if (activity === 'sending') {
    return link.kind !== 'reachable' || tracksJobs(link.status);
  }
  return activity === 'idle';
}

/** Keeps the bridge's status current while the calling screen is visible. */
export function useStatusPolling(): void {
  const { connectionStore } = useAppContext().bridgeStores;
  const activity = useStore(connectionStore, (state) => state.activity);
  const isAllowed = useStore(connectionStore, allowsPolling);
  const [appState, setAppState] = useState(AppState.currentState);
  useAppStateChange(setAppState);
  const shouldPoll = useIsFocused() && appState !== 'background' && isAllowed;

  // A change of `activity` restarts the loop, so that the end of a send shows at once.
  useEffect(() => {
    if (!shouldPoll) {
      return;
    }
    let isCancelled = false;
    let timer: ReturnType<typeof setTimeout> | undefined;
    async function pollStatus(): Promise<void> {
      await connectionStore.getState().actions.refreshStatus();
      if (!isCancelled) {
        timer = setTimeout(pollStatus, POLL_INTERVAL_MS);
      }
    }
    void pollStatus();
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [connectionStore, shouldPoll, activity]);
}
