import path from 'node:path';
import { RESOURCES, type Translation } from '@tipahiya/mobile/src/i18n/resources.ts';
import type { Page } from 'playwright-core';
import { PreviewPage } from '../support/preview-page.ts';
import type { Account } from './fixtures.ts';
import type { ScreenshotOptions } from './options.ts';

// Longer than the app's guard against a double tap, during which buttons are disabled.
const SETTLE_DELAY_MS = 600;

/** A preview phone in the language, theme and text scale of `options`, which writes screenshots. */
export class ScreenshotPage extends PreviewPage {
  readonly texts: Translation;
  screenshotCount = 0;
  private phoneName = 'rider';

  constructor(
    page: Page,
    serverUrl: string,
    private readonly options: ScreenshotOptions,
    private readonly outputDirectory: string,
  ) {
    super(page, serverUrl);
    this.texts = RESOURCES[options.language].translation;
  }

  override async openApp(settings: Record<string, string> = {}): Promise<void> {
    const { language, textScale } = this.options;
    await super.openApp({ phone: this.phoneName, language, fontScale: String(textScale), ...settings });
  }

  /** Opens the app with a stored session of `account`. */
  async openAppAs({ token, user }: Account, settings?: Record<string, string>): Promise<void> {
    this.phoneName = user.role;
    await this.closeApp();
    await this.page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
      key: `${this.phoneName}/secure/session`,
      value: JSON.stringify({ formatVersion: 1, session: { token, user } }),
    });
    await this.openApp(settings);
  }

  /** Opens a static file of the export, where the app does not run and its storage is accessible. */
  async closeApp(): Promise<void> {
    await this.page.goto(`${this.serverUrl}/metadata.json`);
  }

  async openDrawerItem(name: string): Promise<void> {
    await this.pressButton(this.texts.common.openMenu);
    await this.getControl('menuitem', name).click();
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
    await this.getText(this.texts.common.offline).waitFor({ state: isOffline ? 'visible' : 'hidden' });
  }

  /** Answers requests to `urlPattern` with status 500, until `restoreRequests` is called. */
  async failRequests(urlPattern: RegExp): Promise<void> {
    const json = { code: 'INTERNAL_ERROR', message: 'simulated failure' };
    await this.page.route(urlPattern, (route) => route.fulfill({ status: 500, json }));
  }

  async restoreRequests(): Promise<void> {
    await this.page.unrouteAll();
  }

  async scrollToText(text: string): Promise<void> {
    await this.getText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  }

  /** Waits for `expectedText`, then writes the next numbered file. */
  async saveScreenshot(name: string, expectedText?: string | RegExp): Promise<void> {
    if (expectedText) await this.waitForText(expectedText);
    await this.page.waitForTimeout(SETTLE_DELAY_MS);
    this.screenshotCount += 1;
    const fileName = `${String(this.screenshotCount).padStart(2, '0')}-${name}.png`;
    await this.page.screenshot({ path: path.join(this.outputDirectory, fileName), animations: 'disabled' });
  }
}
