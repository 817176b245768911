import { defineConfig } from '@playwright/test'
import { launchOptions, PHONE } from './test/support/chromium'

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    actionTimeout: 20_000,
    launchOptions: launchOptions(),
    screenshot: 'only-on-failure',
  },
})
