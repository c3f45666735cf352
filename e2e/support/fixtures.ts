import { test as base, expect } from '@playwright/test';
import { servePreviewBuild } from '../../dev/preview/server/previewServer';
import { startDevServer, type DevServer } from '../../dev/startDevServer';
import { Backend } from './Backend';
import { Phone } from './Phone';

/** A Thursday, 08:00 in the demo region. Every test starts at this instant. */
const START_TIME = '2027-01-07T08:00:00+01:00';

/** Chromium logs this for each refused request, which the app handles. A 5xx still fails the test. */
const CLIENT_ERROR_LOG = /^Failed to load resource: .* status of 4\d\d/;

interface TestFixtures {
  backend: Backend;
  phone: Phone;
  /** Push a pattern to allow the console errors that a test provokes. */
  allowedConsoleErrors: RegExp[];
}

interface WorkerFixtures {
  devServer: DevServer & { previewUrl: string };
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  devServer: [
    // Playwright requires a destructuring pattern as the first parameter.
    async ({ browserName: _browserName }, provide) => {
      const server = await startDevServer({
        startTimeMs: Date.parse(START_TIME),
        hasTiles: true,
      });
      const preview = await servePreviewBuild(
        server,
        process.env.PREVIEW_BUILD_DIRECTORY!,
      );
      await provide({ ...server, previewUrl: preview.previewUrl });
      await preview.close();
      await server.close();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  baseURL: ({ devServer }, provide) => provide(devServer.previewUrl),

  backend: [
    async ({ devServer }, provide) => {
      const backend = new Backend(devServer);
      await backend.callFakes('/clock', { time: START_TIME });
      await backend.callFakes('/realtime/reset', {});
      await devServer.resetTicketing();
      await provide(backend);
    },
    { auto: true },
  ],

  phone: ({ page }, provide) => provide(new Phone(page)),

  allowedConsoleErrors: [
    async ({ context }, provide) => {
      const allowedPatterns = [CLIENT_ERROR_LOG];
      const consoleErrors: string[] = [];
      const externalUrls: string[] = [];
      context.on('console', message => {
        if (message.type() === 'error') {
          consoleErrors.push(`${message.text()} (${message.location().url})`);
        }
      });
      context.on('weberror', event =>
        consoleErrors.push(String(event.error().stack)),
      );
      context.on('request', request => {
        if (!['', '127.0.0.1'].includes(new URL(request.url()).hostname)) {
          externalUrls.push(request.url());
        }
      });
      await provide(allowedPatterns);
      expect(
        consoleErrors.filter(
          text => !allowedPatterns.some(pattern => pattern.test(text)),
        ),
        'console errors',
      ).toEqual([]);
      expect(externalUrls, 'requests to another host').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
