import { defineConfig } from '@playwright/test';
import { execFileSync } from 'node:child_process';

const PREVIEW_PORT = 8090;
/** The address of a running preview. Without it, the tests export the preview and serve it. */
const previewUrl = process.env.PREVIEW_URL;
const chromiumPath = process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export default defineConfig({
  outputDir: `output/playwright-${process.env.PLAYWRIGHT_RUN_NAME ?? 'results'}`,
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: previewUrl ?? `http://localhost:${PREVIEW_PORT}`,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    launchOptions: { executablePath: chromiumPath },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'screenshots', testDir: 'screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `expo export --platform web --output-dir output/preview && vite preview --outDir output/preview --port ${PREVIEW_PORT}`,
        port: PREVIEW_PORT,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        timeout: 600_000,
      },
});
