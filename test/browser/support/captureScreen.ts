import { type CDPSession, expect, type Page, type ViewportSize } from '@playwright/test';

import { darkColors, lightColors } from '@/components/ui/theme/colors';

interface Device extends ViewportSize {
  insets: Record<'top' | 'right' | 'bottom' | 'left', number>;
}

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export const SMALL_PHONE = { width: 320, height: 568, insets: { ...NO_INSETS, top: 20 } };
export const PHONE = { width: 390, height: 844, insets: { ...NO_INSETS, top: 47, bottom: 34 } };
export const LANDSCAPE_PHONE = {
  width: 844,
  height: 390,
  insets: { top: 0, right: 47, bottom: 21, left: 47 },
};
export const TABLET = { width: 820, height: 1180, insets: { ...NO_INSETS, top: 24, bottom: 20 } };

/** Longer than the longest transition. */
const TRANSITION_WAIT_MS = 300;

const cdpSessions = new WeakMap<Page, CDPSession>();

export async function emulateDevice(page: Page, { insets, ...viewport }: Device) {
  const session = cdpSessions.get(page) ?? (await page.context().newCDPSession(page));
  cdpSessions.set(page, session);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
  await page.waitForTimeout(TRANSITION_WAIT_MS);
}

/** Switches back and forth until the app follows, because the preview can miss a change event. */
async function emulateColorScheme(page: Page, colorScheme: 'dark' | 'light') {
  const { background } = colorScheme === 'dark' ? darkColors : lightColors;
  const expectedColor = `rgb(${[...Buffer.from(background.slice(1), 'hex')].join(', ')})`;
  await expect
    .poll(async () => {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(TRANSITION_WAIT_MS);
      const isApplied = await page
        .locator('div')
        .evaluateAll(
          (views, color) => views.some((view) => getComputedStyle(view).backgroundColor === color),
          expectedColor,
        );
      if (!isApplied) {
        await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
      }
      return isApplied;
    })
    .toBe(true);
}

/** Saves the current state as screenshots/NAME-WIDTH-SCHEME.png for each device and scheme. */
export async function captureScreen(
  page: Page,
  name: string,
  devices: Device[] = [SMALL_PHONE, PHONE],
) {
  for (const device of devices) {
    await emulateDevice(page, device);
    for (const colorScheme of ['dark', 'light'] as const) {
      await emulateColorScheme(page, colorScheme);
      await page.screenshot({ path: `screenshots/${name}-${device.width}-${colorScheme}.png` });
    }
  }
}
