import { expect, test } from '@playwright/test';

import { createFakeEntitlement } from '../../../dev/fakeEntitlement';
import { PRO_SONG_PATH } from '../../support/screens/proContent';
import { captureScreen } from '../support/captureScreen';
import { clickButton, openApp } from '../support/openApp';

const STATES = [
  { name: 'plans', query: '', expectedText: 'Save 44%' },
  { name: 'loading', query: 'store=unresponsive', expectedText: 'Loading prices' },
  { name: 'timeout', query: 'store=unresponsive', expectedText: 'took too long' },

  { name: 'already-pro', query: 'subscription=pro', expectedText: 'You have Endpin Pro' },
  {
    name: 'cancelled',
    query: 'purchase=cancel',
    button: /^Subscribe/,
    expectedText: 'Purchase cancelled',
  },
  {
    name: 'failed',
    query: 'purchase=fail',
    button: /^Subscribe/,
    expectedText: 'didn’t go through',
  },
  {
    name: 'pending',
    query: 'purchase=pending',
    button: /^Subscribe/,
    expectedText: 'waiting for approval',
  },
  { name: 'success', query: '', button: /^Subscribe/, expectedText: 'Thank you' },
  { name: 'nothing-to-restore', query: '', button: 'Restore', expectedText: 'Nothing to restore' },
];

for (const { name, query, button, expectedText } of STATES) {
  test(`paywall ${name}`, async ({ page }) => {
    await openApp(page, `/paywall?${query}`);
    if (button) {
      await clickButton(page, button);
    }
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, `paywall-${name}`);
  });
}

test('expiry on an open piece', async ({ page }) => {
  const cachedPro = await createFakeEntitlement({ subscription: 'pro' }).getEntitlement();
  await openApp(page, `${PRO_SONG_PATH}?subscription=expired&store=slow`, {
    seedStorage: ({ entitlement }) => entitlement.save(cachedPro),
  });
  await expect(page.getByText('Pro is no longer active')).toBeVisible();
  await captureScreen(page, 'pro-ended');
});

test('paywall offline', async ({ page, context }) => {
  await openApp(page, '/settings');
  await expect(page.getByText('Get Endpin Pro')).toBeVisible();
  await context.setOffline(true);
  await clickButton(page, /^Get Endpin Pro/);
  await expect(page.getByText('Store unavailable')).toBeVisible();
  await captureScreen(page, 'paywall-offline');
});
