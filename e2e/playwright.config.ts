import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  DATABASE_URL,
  findChromium,
  ROOT_DIRECTORY,
} from './support/environment';

/** Long enough to compile the server or bundle the app with empty caches. */
const STARTUP_TIMEOUT_MS = 15 * 60_000;
const PREVIEW_DIRECTORY = 'dist/preview';

const apiServer = {
  name: 'server',
  command: 'go -C server run ./dev',
  url: `${API_URL}/readyz`,
  env: { HTTP_ADDRESS: `127.0.0.1:${API_PORT}`, DATABASE_URL, DEV_RESET_DATABASE: 'true' },
  gracefulShutdown: { signal: 'SIGTERM' as const, timeout: 10_000 },
};

const previewServer = {
  name: 'preview',
  command:
    `expo export --platform web --output-dir ../${PREVIEW_DIRECTORY} dev && ` +
    `sirv ${PREVIEW_DIRECTORY} --single --quiet --host 127.0.0.1 --port ${APP_PORT}`,
  url: APP_URL,
};

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../test-results',
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-background-networking'],
    },
  },
  webServer: [
    ...(process.env.E2E_API_URL ? [] : [apiServer]),
    ...(process.env.E2E_APP_URL ? [] : [previewServer]),
  ].map((server) => ({ ...server, cwd: ROOT_DIRECTORY, timeout: STARTUP_TIMEOUT_MS })),
});
