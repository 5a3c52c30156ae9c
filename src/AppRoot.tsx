import { ExpoRoot } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { AppProviders } from './AppProviders';
import type { Services } from './services/services';
import { createAppContextValue } from './state/appContext';

const routes = require.context('./app', true, /\.tsx$/);

export function AppRoot({ services }: { services: Services }): ReactNode {
  const [context] = useState(() => createAppContextValue(services));
  return (
    <AppProviders context={context}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
