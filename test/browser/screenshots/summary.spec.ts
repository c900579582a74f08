import { expect, type Page, test } from '@playwright/test';

import { loadBundledScore } from '@/services/catalog/scoreCatalog';
import type { Score } from '@/utils/music/types';

import {
  createIdeaScore,
  createPlayedSession,
  type Outcomes,
  SESSION_ID,
  type SessionFields,
} from '../../support/records/summary';
import { captureScreen, LANDSCAPE_PHONE, PHONE, SMALL_PHONE } from '../support/captureScreen';
import { clickButton, openApp } from '../support/openApp';

const ODE_TO_JOY = loadBundledScore('beethoven-ode-to-joy')!;
const PRELUDE = loadBundledScore('bach-cello-suite-1-prelude')!;
const EXERCISE = loadBundledScore('first-bows')!;
const FLAT_THIRD_FINGER: Outcomes = {
  ...ODE_TO_JOY.notes.map(({ finger }, index) =>
    finger === 3 && index < 32 ? { centsOff: -18 } : {},
  ),
  3: 'unsure',
  9: 'unsure',
  18: { onsetErrorMs: 130 },
};

async function openSummary(page: Page, score: Score, outcomes: Outcomes, fields?: SessionFields) {
  await openApp(page, `/summary/${SESSION_ID}`, {
    seedStorage: ({ sessions }) =>
      sessions.saveSessions([createPlayedSession(score, outcomes, fields)]),
  });
  await expect(page.getByText('Pitch', { exact: true })).toBeVisible();
}

test('summary and coloured score', async ({ page }) => {
  await openSummary(page, ODE_TO_JOY, FLAT_THIRD_FINGER);
  await captureScreen(page, 'summary');

  await clickButton(page, /See your notes on the score/);
  await expect(page.getByText('Tap a coloured note')).toBeVisible();
  await captureScreen(page, 'summary-score', [LANDSCAPE_PHONE, SMALL_PHONE, PHONE]);
});

const STATES: Record<string, [Score, Outcomes, SessionFields?]> = {
  unheard: [ODE_TO_JOY, ODE_TO_JOY.notes.map(() => 'unsure')],
  'partial-steadiness': [ODE_TO_JOY, {}, { playedCount: 14, timingMode: 'steadiness' }],
  'wrong-note': [
    ODE_TO_JOY,
    { 0: { centsOff: -98 }, 2: 'missed', 5: { inTuneFraction: 0.52 }, 7: { onsetErrorMs: -140 } },
  ],
  'too-fast': [
    PRELUDE,
    PRELUDE.notes.map((_, index) => (index % 8 ? 'unsure' : {})),
    { tempo: 140 },
  ],
  'lesson-open-string': [
    EXERCISE,
    EXERCISE.notes.map(({ string }) => (string === 'D' ? { centsOff: -21 } : {})),
  ],
  deleted: [
    createIdeaScore('D3 E3 F#3 G3 A3', {
      title: 'A long tune that came to me on the way home from rehearsal',
    }),
    { 2: { centsOff: -101 } },
    { startedAt: new Date(2026, 10, 3) },
  ],
  corrected: [{ ...ODE_TO_JOY, notes: ODE_TO_JOY.notes.slice(1) }, { 1: { centsOff: 16 } }],
};

for (const [name, sessionArguments] of Object.entries(STATES)) {
  test(`summary: ${name}`, async ({ page }) => {
    await openSummary(page, ...sessionArguments);
    await captureScreen(page, `summary-${name}`);
  });
}

test('summary: unreadable', async ({ page }) => {
  await openApp(page, '/summary/unknown');
  await expect(page.getByText('These results can’t be shown')).toBeVisible();
  await captureScreen(page, 'summary-unreadable');
});
