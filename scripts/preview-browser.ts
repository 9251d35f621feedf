import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { type BrowserContextOptions, chromium, type Page } from '@playwright/test';
import sirv from 'sirv';
import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from '../e2e/support/chromium';

/** Opens a blank phone-sized page with empty storage, whose base URL is the preview's. */
export type PageFactory = (options?: BrowserContextOptions) => Promise<Page>;

/** Exports the browser preview, and serves it to Chromium for as long as `runTask` runs. */
export async function runInPreview(
  runTask: (createPage: PageFactory) => Promise<void>,
): Promise<void> {
  execSync('npm run build:preview', { stdio: 'pipe' });
  const server = createServer(sirv('dev/dist')).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const baseURL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const browser = await chromium.launch(getLaunchOptions());

  try {
    await runTask((options) => browser.newPage({ ...PHONE_CONTEXT_OPTIONS, baseURL, ...options }));
  } finally {
    await browser.close();
    server.close();
  }
}

/** Taps the first visible control whose accessibility label starts with `labelPrefix`. */
export async function tapLabel(page: Page, labelPrefix: string): Promise<void> {
  const selector = `[aria-label^="${labelPrefix}"]:not([aria-hidden="true"] *):visible`;
  // Playwright scrolls the screen when it retries a tap that the guard has absorbed.
  await page.getByTestId('double-tap-guard').waitFor({ state: 'detached' });
  await page.locator(selector).first().tap();
}

export async function tapLabels(page: Page, labelPrefixes: readonly string[]): Promise<void> {
  for (const labelPrefix of labelPrefixes) await tapLabel(page, labelPrefix);
}
