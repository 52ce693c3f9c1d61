import type { Locator, Page } from 'playwright-core';

type Role = Parameters<Page['getByRole']>[0];

/** A string is a whole text of a locale file, in which each `{{placeholder}}` matches any value. */
type TextMatcher = string | RegExp;

function convertToPattern(text: TextMatcher): RegExp {
  if (text instanceof RegExp) return text;
  const literalParts = text.split(/\{\{\w+\}\}/).map((part) => part.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'));
  return new RegExp(`^${literalParts.join('.+')}$`);
}

/** Operates one phone of the browser preview by the roles and names of its controls. */
export class PreviewPage {
  /** Uncaught errors of the page, and requests to an origin other than `serverUrl`. */
  readonly errors: string[] = [];

  constructor(
    readonly page: Page,
    protected readonly serverUrl: string,
  ) {
    page.on('pageerror', (error) => this.errors.push(`uncaught error: ${error.message}`));
    page.on('request', (request) => {
      if (new URL(request.url()).origin !== serverUrl) this.errors.push(`external request: ${request.url()}`);
    });
  }

  /** `settings` are those of dev/preview/src/preview-settings.ts. */
  async openApp(settings: Record<string, string> = {}): Promise<void> {
    const query = new URLSearchParams({ apiUrl: this.serverUrl, phone: 'rider', toasts: 'off', ...settings });
    await this.page.goto(`${this.serverUrl}/?${query.toString()}`);
  }

  /** Takes the last match, because a dialog follows the screen that it covers. */
  getControl(role: Role, name: TextMatcher): Locator {
    return this.page.getByRole(role, { name: convertToPattern(name) }).last();
  }

  getText(text: TextMatcher): Locator {
    return this.page.getByText(convertToPattern(text)).filter({ visible: true }).last();
  }

  async pressButton(name: TextMatcher): Promise<void> {
    await this.getControl('button', name).click();
  }

  async selectOption(name: TextMatcher): Promise<void> {
    await this.getControl('radio', name).click();
  }

  async enterText(label: TextMatcher, text: string): Promise<void> {
    await this.getControl('textbox', label).fill(text);
  }

  async waitForText(text: TextMatcher): Promise<void> {
    await this.getText(text).waitFor();
  }
}
