import type { Browser, Locator, Page } from 'playwright-core';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const ACTION_TIMEOUT_MS = 40_000;

type Role = Parameters<Page['getByRole']>[0];

export interface InputFile {
  name: string;
  bytes: Uint8Array;
}

/** Operates the dev entry by role and label, as a user does. */
export class AppDriver {
  /** Console errors, uncaught exceptions and requests to another origin. */
  readonly problems: string[] = [];

  private constructor(readonly page: Page) {}

  /** Creates a phone-sized page with empty storage. */
  static async create(browser: Browser, baseUrl: string): Promise<AppDriver> {
    const page = await browser.newPage({ baseURL: baseUrl, viewport: PHONE_VIEWPORT, deviceScaleFactor: 2 });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    // Without this, saving a source file would reload the page in the middle of a run.
    await page.routeWebSocket(/\/(hot|message)\b/, () => {});

    const app = new AppDriver(page);
    page.on('console', (message) => message.type() === 'error' && app.problems.push(message.text()));
    page.on('pageerror', (error) => app.problems.push(error.stack ?? error.message));
    page.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (protocol.startsWith('http') && origin !== new URL(baseUrl).origin)
        app.problems.push(`Requested ${request.url()}`);
    });
    return app;
  }

  getControl(name: string | RegExp, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  async press(name: string | RegExp, role?: Role): Promise<void> {
    await this.getControl(name, role).click();
  }

  async enterText(label: string, text: string): Promise<void> {
    await this.getControl(label, 'textbox').or(this.getControl(label, 'searchbox')).fill(text);
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  /** Presses the button `name` and answers the file chooser that it opens. */
  async chooseFiles(name: string | RegExp, files: readonly InputFile[]): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.press(name)]);
    await chooser.setFiles(
      files.map((file) => ({
        name: file.name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(file.bytes),
      })),
    );
  }

  /** Waits until the dev entry has saved its database, so that a reload loses nothing. */
  async waitUntilSaved(): Promise<void> {
    await this.page.locator('html:not([data-saving])').waitFor({ state: 'attached' });
  }

  /** Loads the app again at `url`, after the dev entry has written its database to storage. */
  async restart(url: string = this.page.url()): Promise<void> {
    await this.waitUntilSaved();
    await this.page.goto(url);
  }

  /** Presses the header's back button. */
  async goBack(): Promise<void> {
    await this.page
      .getByLabel(/\bback$/)
      .filter({ visible: true })
      .last()
      .click();
  }

  /** Scrolls the content under the middle of the screen. */
  async scrollBy(distance: number): Promise<void> {
    await this.page.mouse.move(PHONE_VIEWPORT.width / 2, PHONE_VIEWPORT.height / 2);
    await this.page.mouse.wheel(0, distance);
  }
}
