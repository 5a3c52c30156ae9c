import type { PropsWithChildren, ReactNode } from 'react';
import { useSettingsQuery } from '../state/useSettings';
import { Screen } from '../ui/Screen';
import { useAppFonts } from '../ui/useAppFonts';
import { LoadErrorState } from './StorageStates';

/** Renders `children` once the fonts and the stored settings have loaded. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const hasFonts = useAppFonts();
  const settingsQuery = useSettingsQuery();
  if (hasFonts && settingsQuery.data) {
    return children;
  }
  return (
    <Screen>
      {hasFonts && settingsQuery.isError && <LoadErrorState onRetry={() => void settingsQuery.refetch()} />}
    </Screen>
  );
}
