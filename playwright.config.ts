import { defineConfig } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS } from './scripts/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 8090);

export const PREVIEW_SERVER = {
  command: `npx expo serve dev/dist --port ${port}`,
  port,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
};

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
  },
  webServer: PREVIEW_SERVER,
});
