import { defineConfig } from '@playwright/test';

import { launchOptions, origin, phoneOptions, port } from './e2e/support/fixtures';

const { reducedMotion, ...phone } = phoneOptions;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  // Generous, since these limits only end a hang and must hold on a busy two-core machine.
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...phone,
    contextOptions: { reducedMotion },
    launchOptions,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  webServer: { command: `node scripts/serve.mjs dist-e2e ${port}`, url: origin },
});
