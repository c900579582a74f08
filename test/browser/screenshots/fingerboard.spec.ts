import { expect, test } from '@playwright/test';

import { addFingeringAndBowing } from '@/utils/fingering/addFingeringAndBowing';

import { createTestScore } from '../../support/music/scores';
import { captureScreen, LANDSCAPE_PHONE, PHONE, SMALL_PHONE } from '../support/captureScreen';
import { clickButton, openApp } from '../support/openApp';

test('the fingerboard follows the hand up the string', async ({ page }) => {
  const draft = createTestScore('G#3:4 E4:2 G4:2 A4:4 D5:2 B4:2');
  draft.notes[0] = { ...draft.notes[0], position: '1st' };
  draft.notes[3] = { ...draft.notes[3], harmonicOffset: 12, finger: 3 };
  const score = addFingeringAndBowing(draft);
  await openApp(page, `/practice/${score.id}`, {
    seedStorage: (repositories) => repositories.drill.save(score),
  });
  await expect(page.getByText(/extension$/)).toBeVisible();
  await captureScreen(page, 'fingerboard-extension', [LANDSCAPE_PHONE, SMALL_PHONE, PHONE]);

  await clickButton(page, /^Bar 3:/);
  await captureScreen(page, 'fingerboard-harmonic');

  await clickButton(page, /^Bar 4:/);
  await captureScreen(page, 'fingerboard-thumb-position');
});
