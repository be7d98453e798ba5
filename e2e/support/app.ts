import { expect, test as baseTest, type Locator, type Page } from '@playwright/test';
import type { LaunchOptions } from '../../dev/launch-options';
import { buildStoredValues, type StoredData } from '../../test/storage/seed-storage';

const SETTLE_MS = 600;

/** Fails a test whose page throws. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    // Keeps Fast Refresh from reloading the page during a test.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    // Waits for the guard to end. Playwright's own retries would scroll the page between attempts.
    await page.addLocatorHandler(page.getByTestId('double-tap-guard').first(), async () => {});
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };

interface OpenAppOptions extends StoredData, LaunchOptions {
  /** Raw stored values by key, applied after the others. */
  storedValues?: Record<string, string>;
}

/** Opens `url` through the dev entry. Storage is seeded once, so a reload keeps later changes. */
export async function openApp(
  page: Page,
  url = '/',
  { isPanelHidden = true, controls, storedValues, ...storedData }: OpenAppOptions = {},
) {
  await page.addInitScript(
    ({ launchOptions, values }) => {
      globalThis.launchOptions = launchOptions;
      if (sessionStorage.getItem('isSeeded')) return;
      sessionStorage.setItem('isSeeded', 'true');
      for (const [key, value] of Object.entries(values)) localStorage.setItem(key, value);
    },
    {
      launchOptions: { isPanelHidden, controls },
      values: { ...buildStoredValues(storedData), ...storedValues },
    },
  );
  await page.goto(url);
  await page.getByRole('heading').or(page.getByRole('button')).first().waitFor();
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Saves `screenshots/<variant>/<name>.png` after entry animations have ended. */
export async function saveScreenshot(page: Page, name: string, settleMs = SETTLE_MS) {
  const variant = test.info().project.name.replace('screenshots-', '');
  await page.waitForTimeout(settleMs);
  await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
}
