import {defineConfig} from '@playwright/test';
import {findChromium} from './e2e/support/findChromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  reportSlowTests: null,
  use: {
    viewport: {width: 390, height: 844},
    deviceScaleFactor: 2,
    locale: 'en-US',
    timezoneId: 'America/Mexico_City',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
});
