import { expect, test } from '@playwright/test';

import { createTestSession } from '../../support/records/sessions';
import { captureScreen, LANDSCAPE_PHONE, PHONE, SMALL_PHONE } from '../support/captureScreen';
import { clickButton, openApp } from '../support/openApp';

test('songbook', async ({ page }) => {
  const savedSessions = ['beethoven-ode-to-joy', 'faure-sicilienne'].map((scoreId) =>
    createTestSession({ id: scoreId, scoreId, exerciseScore: 0.92 }),
  );
  await openApp(page, '/songbook', {
    seedStorage: ({ sessions }) => sessions.saveSessions(savedSessions),
  });
  await expect(page.getByText('Ode to Joy')).toBeVisible();
  await captureScreen(page, 'songbook', [LANDSCAPE_PHONE, SMALL_PHONE, PHONE]);

  await page.getByRole('searchbox').fill('faure');
  await captureScreen(page, 'songbook-search');

  await clickButton(page, 'Clear search');
  await clickButton(page, /^Level filter/);
  await page.getByRole('radio', { name: /^Intermediate/ }).click();
  await captureScreen(page, 'songbook-filtered');

  await clickButton(page, /^Key filter/);
  await captureScreen(page, 'songbook-key-options');

  await clickButton(page, 'Dismiss');
  await page.getByRole('searchbox').fill('concerto');
  await captureScreen(page, 'songbook-no-results');
});
