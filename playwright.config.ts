import {defineConfig} from '@playwright/test';
import {
  DEVELOPMENT_PREVIEW_URL,
  FAKE_BACKEND_URL,
  PORTS,
  PREVIEW_URL,
  SERVER_URL,
} from './e2e/addresses';
import {LAUNCH_OPTIONS} from './e2e/browser';

const PYTHON = 'uv run --project server python';
const STARTUP_TIMEOUT_MS = 600_000;

export default defineConfig({
  testDir: 'e2e/journeys',
  timeout: 120_000,
  expect: {timeout: 15_000},
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: {width: 390, height: 844},
    actionTimeout: 20_000,
    launchOptions: LAUNCH_OPTIONS,
    screenshot: 'only-on-failure',
  },
  webServer: [
    {
      command: `vite build --logLevel error && vite preview --host 127.0.0.1 --port ${PORTS.preview}`,
      env: {VITE_API_URL: SERVER_URL},
      url: PREVIEW_URL,
      timeout: STARTUP_TIMEOUT_MS,
    },
    {
      command: `vite --host 127.0.0.1 --port ${PORTS.developmentPreview}`,
      env: {VITE_API_URL: SERVER_URL},
      url: DEVELOPMENT_PREVIEW_URL,
    },
    {
      command: `${PYTHON} -m dev.backend.serve --port ${PORTS.server}`,
      url: `${SERVER_URL}/health`,
      timeout: STARTUP_TIMEOUT_MS,
    },
    {
      command: `${PYTHON} -m dev.backend.fake --port ${PORTS.fakeBackend}`,
      url: `${FAKE_BACKEND_URL}/health`,
      stderr: 'ignore',
    },
  ],
});
