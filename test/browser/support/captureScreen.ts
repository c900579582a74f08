import type { Page, ViewportSize } from '@playwright/test';

export const SMALL_PHONE = { width: 320, height: 568 };
export const PHONE = { width: 390, height: 844 };
export const LANDSCAPE_PHONE = { width: 844, height: 390 };
export const TABLET = { width: 820, height: 1180 };

/** Longer than a relayout plus the longest transition. */
const TRANSITION_WAIT_MS = 400;

/** Saves the current state as screenshots/NAME-WIDTH-SCHEME.png for each viewport and scheme. */
export async function captureScreen(
  page: Page,
  name: string,
  viewports: ViewportSize[] = [SMALL_PHONE, PHONE],
) {
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(TRANSITION_WAIT_MS);
      await page.screenshot({ path: `screenshots/${name}-${viewport.width}-${colorScheme}.png` });
    }
  }
}
