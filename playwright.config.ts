import { defineConfig } from '@playwright/test';
import { findChromium, getE2eEnvironment } from './dev/scripts/environment.js';

const environment = getE2eEnvironment();
const previewUrl = `http://localhost:${environment.PREVIEW_PORT}`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: '.local/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-AU',
    timezoneId: 'Australia/Sydney',
    actionTimeout: 15_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--font-render-hinting=none'],
    },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screens',
      testMatch: '*.screens.ts',
      // The app matches the phone, so that `captureScreen` can switch its colour scheme.
      use: {
        colorScheme: 'dark',
        storageState: {
          cookies: [],
          origins: [
            {
              origin: previewUrl,
              localStorage: [{ name: 'cache:appearance', value: 'system' }],
            },
          ],
        },
      },
    },
    { name: 'benchmark', testMatch: '*.benchmark.ts', timeout: 1_200_000 },
  ],
  webServer: [
    {
      command: 'npm run e2e:server',
      url: `http://localhost:${environment.API_PORT}/dev/inbox`,
      reuseExistingServer: !process.env.CI,
      gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
      timeout: 240_000,
    },
    {
      command:
        'vite build dev/preview --logLevel error && vite preview dev/preview',
      url: previewUrl,
      env: environment,
      timeout: 240_000,
    },
  ],
});
