import { rm } from 'node:fs/promises';
import type { TestServer } from '@tipahiya/dev-server';
import type { Translation } from '@tipahiya/mobile/src/i18n/resources.ts';
import { INDIA_TIME_ZONE } from '@tipahiya/shared';
import type { Browser } from 'playwright-core';
import type { ScreenshotOptions } from './options.ts';
import { ScreenshotPage } from './screenshot-page.ts';

export interface ScenarioContext {
  app: ScreenshotPage;
  /** The locale of the chosen language. */
  texts: Translation;
  server: TestServer;
}

export type Scenario = (context: ScenarioContext) => Promise<void>;

interface ScenarioEnvironment {
  browser: Browser;
  server: TestServer;
  options: ScreenshotOptions;
  outputDirectory: string;
}

/** Runs `scenario` on a new phone and a server without users, and returns the number of its screenshots. */
export async function runScenario(
  scenario: Scenario,
  { browser, server, options, outputDirectory }: ScenarioEnvironment,
): Promise<number> {
  await rm(outputDirectory, { recursive: true, force: true });
  await server.runSql('TRUNCATE users CASCADE');
  const page = await browser.newPage({
    viewport: options.viewport,
    colorScheme: options.theme,
    deviceScaleFactor: options.writesDocsImages ? 2 : 1,
    reducedMotion: 'reduce',
    timezoneId: INDIA_TIME_ZONE,
  });
  const app = new ScreenshotPage(page, server.url, options, outputDirectory);
  try {
    await scenario({ app, texts: app.texts, server });
    if (app.errors.length > 0) throw new Error(app.errors.join('\n'));
    return app.screenshotCount;
  } catch (error) {
    await app.saveScreenshot('failure');
    throw error;
  } finally {
    await page.close();
  }
}
