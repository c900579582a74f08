import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './scripts/support/chromium';

const PREVIEW_PORT = 4173;

/** Set to the address of a running `npm run dev` to skip building and serving the preview. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    launchOptions: getLaunchOptions(),
  },
  projects: [
    { name: 'flows', testDir: 'test/browser/flows' },
    { name: 'screenshots', testDir: 'test/browser/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: previewUrl
    ? undefined
    : { command: `sirv dev/dist --single --quiet --port ${PREVIEW_PORT}`, port: PREVIEW_PORT },
});
