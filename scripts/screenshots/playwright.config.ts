import { defineConfig } from '@playwright/test';
import { LANGUAGES } from '@/types/settings.types';
import baseConfig, { PREVIEW_SERVER } from '../../playwright.config';

const SMALL_VIEWPORT = { width: 320, height: 640 };

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.capture.ts',
  outputDir: '../../test-results',
  workers: '100%',
  use: { ...baseConfig.use, actionTimeout: 15_000, contextOptions: { reducedMotion: 'reduce' } },
  webServer: { ...PREVIEW_SERVER, cwd: '../..' },
  projects: [
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'light', use: { colorScheme: 'light' } },
    { name: 'large-font', use: { colorScheme: 'light' }, metadata: { fontScale: 2 } },
    ...LANGUAGES.map((locale) => ({
      name: `small-${locale}`,
      use: { colorScheme: 'dark' as const, viewport: SMALL_VIEWPORT, locale },
    })),
  ],
});
