import { expect, test } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { clickButton } from '../support/openApp';

test('onboarding', async ({ page }) => {
  await page.goto('/onboarding');
  await expect(page.getByText('Welcome to Endpin')).toBeVisible();
  await captureScreen(page, 'onboarding-welcome');

  await clickButton(page, 'Get started');
  await captureScreen(page, 'onboarding-pitch');

  await page.getByLabel('Reference pitch in hertz').fill('500');
  await clickButton(page, 'Continue');
  await captureScreen(page, 'onboarding-pitch-invalid');

  await page.getByLabel('Reference pitch in hertz').fill('450');
  await captureScreen(page, 'onboarding-pitch-high');

  await clickButton(page, 'Continue');
  await captureScreen(page, 'onboarding-level');

  await clickButton(page, 'Continue');
  await captureScreen(page, 'onboarding-microphone');
});
