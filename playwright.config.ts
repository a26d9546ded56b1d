import { defineConfig } from '@playwright/test'
import { CHROMIUM_LAUNCH_OPTIONS } from './scripts/chromium'

const port = Number(process.env.PREVIEW_PORT ?? 8099)

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  retries: process.env.CI ? 1 : 0,
  reporter: 'dot',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'ru-RU',
    actionTimeout: 15_000,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
  },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'captureScreenshots.ts' },
  ],
  // `expo serve` answers 404 for a deep link. With PREVIEW_PORT, a running `npm run preview` serves instead.
  webServer: {
    command: `sirv dev/dist --single --quiet --port ${port}`,
    port,
    reuseExistingServer: 'PREVIEW_PORT' in process.env,
  },
})
