import { renderRouter } from 'expo-router/testing-library';
import { AppProviders } from '../src/AppProviders';
import type { Run } from '../src/domain/run/run';
import type { Settings } from '../src/domain/settings';
import type { Template } from '../src/domain/template/template';
import { saveSettings } from '../src/services/storage/settingsRepository';
import { saveTemplates } from '../src/services/storage/templateRepository';
import { createAppContextValue } from '../src/state/appContext';
import { settleApp } from './interactions';
import { createTestServices, type TestServices } from './testServices';

interface RenderAppOptions {
  /** Pass the services of an earlier render to simulate a relaunch with the same storage. */
  services?: TestServices;
  url?: string;
  /** With false, the stored acceptance is left as it is. */
  shouldAcceptTerms?: boolean;
  settings?: Partial<Settings>;
  templates?: Template[];
  run?: Run;
}

/** Starts the whole app, with its real routes, on fake timers. */
export async function renderApp({
  url = '/',
  shouldAcceptTerms = true,
  settings,
  templates = [],
  run,
  ...options
}: RenderAppOptions = {}) {
  jest.useFakeTimers();
  const services = options.services ?? (await createTestServices());
  const context = createAppContextValue(services);
  await saveSettings(context.database, {
    ...(shouldAcceptTerms && { acceptedTermsVersion: services.appVersion }),
    ...settings,
  });
  await saveTemplates(context.database, templates);
  context.runStore.setState({ run });

  const view = renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders context={context}>{children}</AppProviders>,
  });
  await settleApp();
  return { ...context, services, view };
}
