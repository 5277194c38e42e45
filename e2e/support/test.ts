import {test as base, expect} from '@playwright/test';
import {viteConfig} from '../../dev/preview/viteConfig';
import {
  startTestBackend,
  type TestBackend,
} from '../../dev/testing/testBackend';
import {AppDriver} from './AppDriver';

interface Fixtures {
  backend: TestBackend;
  previewUrl: string;
  app: AppDriver;
}

/** Each test gets a freshly installed app, and a real server with its own copy of the sample data. */
export const test = base.extend<Fixtures>({
  async backend({timezoneId}, provide) {
    const backend = await startTestBackend({
      environment: {TIME_ZONE: timezoneId},
    });
    await provide(backend);
    await backend.stop();
  },

  async previewUrl({backend}, provide) {
    const {preview} = await import('vite');
    const server = await preview({
      ...viteConfig(backend.url),
      // The proxy would report each reply that a test drops on purpose.
      logLevel: 'silent',
      build: {outDir: process.env.PREVIEW_BUILD},
      preview: {port: 0},
    });
    await provide(`${server.resolvedUrls!.local[0]}phone.html`);
    await server.close();
  },

  async app({page, previewUrl, locale}, provide) {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      // The browser itself reports every call that the server refuses.
      if (
        message.type() === 'error' &&
        !message.text().startsWith('Failed to load resource')
      ) {
        errors.push(message.text());
      }
    });
    await page.goto(previewUrl);
    await provide(new AppDriver(page, locale!.slice(0, 2)));
    expect(errors).toEqual([]);
  },
});

export {expect};
