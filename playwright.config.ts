import { defineConfig } from '@playwright/test';
import which from 'which';

/** Set PREVIEW_URL to test a running `npm run dev` in place of the production build of the preview. */
const runningPreviewUrl = process.env.PREVIEW_URL;
const port = Number(process.env.PORT ?? 8090);

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1024, height: 768 },
};

const screenshotProjects = Object.entries(VIEWPORTS).flatMap(([size, viewport]) =>
  (['de', 'en'] as const).flatMap((locale) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      name: `screenshots-${size}-${locale}-${colorScheme}`,
      testMatch: 'e2e/screens/*.spec.ts',
      use: { viewport, locale, colorScheme },
    })),
  ),
);

export default defineConfig({
  fullyParallel: true,
  workers: '100%',
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: runningPreviewUrl ?? `http://127.0.0.1:${port}`,
    viewport: VIEWPORTS.phone,
    locale: 'de',
    screenshot: 'only-on-failure',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: runningPreviewUrl
    ? undefined
    : { command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${port}`, port },
  projects: [
    { name: 'e2e', testMatch: 'e2e/**/*.spec.ts' },
    { name: 'bench', testMatch: 'bench/screens/*.bench.ts', timeout: 600_000 },
    ...screenshotProjects,
    { name: 'screenshots-large-text', testMatch: 'e2e/screens/*.spec.ts', metadata: { fontScale: 2 } },
  ],
});
