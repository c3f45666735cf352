import { defineConfig } from '@playwright/test';
import {
  getLaunchOptions,
  PHONE_CONTEXT_OPTIONS,
} from './support/browserOptions';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: '../.cache/e2e-results',
  reporter: 'list',
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    actionTimeout: 20_000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});
