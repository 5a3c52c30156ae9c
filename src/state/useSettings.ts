import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Settings } from '../domain/settings';
import { loadSettings, saveSettings } from '../services/storage/settingsRepository';
import { useAppContext } from './appContext';

const SETTINGS_QUERY_KEY = ['settings'];

export function useSettingsQuery(): UseQueryResult<Settings> {
  const { database } = useAppContext();
  return useQuery({ queryKey: SETTINGS_QUERY_KEY, queryFn: () => loadSettings(database) });
}

/** For components below `StartupGate`, which renders them only after the settings have loaded. */
export function useSettings(): Settings {
  const { data } = useSettingsQuery();
  if (!data) {
    throw new Error('useSettings was called outside StartupGate');
  }
  return data;
}

export function useSaveSettings(): UseMutationResult<void, Error, Partial<Settings>> {
  const { database, queryClient } = useAppContext();
  return useMutation({
    mutationFn: (changes) => saveSettings(database, changes),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SETTINGS_QUERY_KEY }),
  });
}
