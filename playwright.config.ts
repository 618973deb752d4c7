import { execFileSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

/** Set PREVIEW_PORT to use a server that `npm run dev` has already started. */
const port = process.env.PREVIEW_PORT ?? '8091';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'test/browser',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    launchOptions: { executablePath: execFileSync('which', ['chromium']).toString().trim() },
  },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    cwd: __dirname,
    // Requesting the bundle makes Metro build it before the first test.
    url: `${baseURL}/dev/index.bundle?platform=web&dev=true`,
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
    timeout: 600_000,
  },
});
