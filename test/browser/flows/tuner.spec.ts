import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { shiftByCents } from '@/utils/music/tuning';

import { getLaunchOptions } from '../../../scripts/support/chromium';
import { writeWav } from '../../../scripts/support/wav';
import { concatenateSignals, generateTone, TEST_SAMPLE_RATE_HZ } from '../../support/audio/signals';
import { openApp } from '../support/openApp';

const WAV_PATH = path.join(tmpdir(), `endpin-tuner-${process.pid}.wav`);
const G_STRING_HZ = 98;

test.use({ launchOptions: getLaunchOptions(WAV_PATH) });

test.beforeAll(() => {
  const strokes = [-40, -12, 0].map((cents) =>
    generateTone({ hz: shiftByCents(G_STRING_HZ, cents), durationSec: 3 }),
  );
  writeWav(WAV_PATH, {
    samples: concatenateSignals(...strokes),
    sampleRateHz: TEST_SAMPLE_RATE_HZ,
  });
});

test.afterAll(() => rmSync(WAV_PATH));

test('a flat G string is guided from the peg to the fine tuner to its tick', async ({ page }) => {
  await openApp(page, '/tuner');

  await expect(page.getByText('Tighten the G peg')).toBeVisible();
  await expect(page.getByText('Use fine tuner')).toBeVisible();
  await expect(page.getByRole('button', { name: 'G string, tuned' })).toBeVisible();
});
