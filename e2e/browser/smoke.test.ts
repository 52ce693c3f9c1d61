import { createDatabaseBackend, type TestServer } from '@tipahiya/dev-server';
import { TEST_LOGINS } from '@tipahiya/dev-server/test-logins';
import { DevelopmentTools } from '@tipahiya/dev-server/tools';
import { SECOND_MS } from '@tipahiya/shared';
import type { Browser } from 'playwright-core';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { launchChromium } from './support/chromium.ts';
import { exportPreview } from './support/preview-export.ts';
import { PreviewPage } from './support/preview-page.ts';
import { startPreviewServer } from './support/server.ts';

let browser: Browser;
let server: TestServer;

beforeAll(async () => {
  browser = await launchChromium();
  await exportPreview();
  const tools = new DevelopmentTools();
  server = await startPreviewServer({ middleware: tools.middleware });
  await tools.start(createDatabaseBackend(server), { simulatesDrivers: true });
});

afterAll(async () => {
  await browser?.close();
  await server?.close();
});

/** The simulated drivers take one step for each advance of the server's clock. */
async function simulateUntilStatus(expectedStatus: string) {
  await expect
    .poll(async () => {
      await server.clock.advanceTime(3 * SECOND_MS);
      return server.runSql('SELECT status FROM trips');
    })
    .toEqual([{ status: expectedStatus }]);
}

it('takes the test rider from sign-in to the payment summary', async () => {
  const page = await browser.newPage({ viewport: { width: 360, height: 640 } });
  const app = new PreviewPage(page, server.url);
  await app.openApp({ language: 'en' });

  await app.pressButton('Continue');
  await app.enterText('Mobile number', TEST_LOGINS.rider.phone);
  await app.pressButton('Get code');
  await app.enterText('Sign-in code', TEST_LOGINS.code);

  await app.pressButton(/^Pickup, /);
  await app.enterText('Pickup', 'Koramangala');
  await page
    .getByRole('button', { name: /^Koramangala, / })
    .first()
    .click();
  await app.enterText('Drop', 'HSR Layout');
  await page
    .getByRole('button', { name: /^HSR Layout, / })
    .first()
    .click();
  await app.pressButton('Search');
  await app.waitForText('Finding a driver');

  await simulateUntilStatus('accepted');
  await app.waitForText('Driver is on the way');
  await simulateUntilStatus('in_progress');
  await app.waitForText('On the way to your drop');
  await simulateUntilStatus('completed');
  await app.waitForText('Pay your driver in cash');

  const [trip] = await server.runSql('SELECT pickup_text, drop_text, (fare + tip)::int AS total FROM trips');
  expect(trip).toMatchObject({ pickup_text: 'Koramangala, Bengaluru', drop_text: 'HSR Layout, Bengaluru' });
  expect(await app.getText(`₹${trip.total}`).isVisible()).toBe(true);
  expect(app.errors).toEqual([]);
});
