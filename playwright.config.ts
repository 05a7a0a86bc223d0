import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions, PHONE_CONTEXT_OPTIONS } from './dev/stack/browser';

export default defineConfig({
  outputDir: process.env.TEST_RESULTS_DIRECTORY ?? 'test-results',
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e', grepInvert: /@exclusive/ },
    // These tests replace the storefront, topics or pathway rules that the others read, so they run after `e2e`.
    { name: 'exclusive', testDir: 'tests/e2e', grep: /@exclusive/, workers: 1 },
    { name: 'integration', testDir: 'tests/integration', testMatch: '*.spec.ts', timeout: 300_000 },
    { name: 'corpus', testDir: 'tests/corpus', timeout: 300_000 },
    {
      name: 'screenshots',
      testDir: 'tests/screenshots',
      timeout: 600_000,
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});
