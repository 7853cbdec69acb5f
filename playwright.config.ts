import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './e2e/support/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 4173);

export default defineConfig({
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  webServer: {
    command: `vite build --logLevel error && vite preview --host 127.0.0.1 --port ${port} --strictPort`,
    port,
    timeout: 300_000,
  },
});
