import { expect, test } from '@playwright/test';
import { subDays } from 'date-fns/subDays';

import type { Repositories } from '@/services/storage/repositories';
import type { PracticeSession } from '@/utils/assessment/types';
import { generateDrill } from '@/utils/progress/generateDrill';
import { analyzeIntonation } from '@/utils/progress/intonation';
import { formatLocalDate } from '@/utils/time/localDate';

import { createSampleSessions, saveSampleHistory } from '../../../dev/history/sampleHistory';
import { simulateSessions } from '../../../dev/history/simulateSessions';
import { createTestSession } from '../../support/records/sessions';
import { captureScreen } from '../support/captureScreen';
import { clickButton, failStorageWrites, openApp } from '../support/openApp';

function seedSessions(sessions: PracticeSession[]) {
  return {
    seedStorage: (repositories: Repositories) => repositories.sessions.saveSessions(sessions),
  };
}

test('progress with five weeks of practice', async ({ page }) => {
  await openApp(page, '/progress?subscription=pro', { seedStorage: saveSampleHistory });
  await expect(page.getByText('Where your fingers land')).toBeVisible();
  await captureScreen(page, 'progress-map');

  await clickButton(page, /^F sharp on the D string/);
  await captureScreen(page, 'progress-location');

  await clickButton(page, '4th to 7th');
  await failStorageWrites(page);
  await clickButton(page, 'Start drill');
  await page
    .getByText(/^Couldn’t save today’s drill/)
    .evaluate((notice) => notice.scrollIntoView());
  await captureScreen(page, 'progress-drill-failed');

  await page.getByText('Pitch accuracy').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'progress-trends');

  await page.getByText('History').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'progress-history');
});

test('progress of a free player', async ({ page }) => {
  const sessions = createSampleSessions().filter(
    ({ scoreId }) => scoreId === 'beethoven-ode-to-joy',
  );
  await openApp(page, '/progress', seedSessions(sessions));
  await expect(page.getByText('Unlock with Pro')).toBeVisible();
  await captureScreen(page, 'progress-free');
});

test('progress after one practice session', async ({ page }) => {
  await openApp(page, '/progress', seedSessions(createSampleSessions().slice(-1)));
  await expect(page.getByText('More playing is needed', { exact: true })).toBeVisible();
  await captureScreen(page, 'progress-first-session');
});

test('progress with no clear fingered note', async ({ page }) => {
  const session = createTestSession({
    startedAt: new Date().toISOString(),
    scoreTitle: 'An idea with a very long title, hummed on the way home from a late rehearsal',
    pitchAccuracy: null,
    timingAccuracy: null,
    isPartial: true,
    noteResults: [],
  });
  await openApp(page, '/progress', seedSessions([session]));
  await expect(page.getByText(/^The map fills in/)).toBeVisible();
  await captureScreen(page, 'progress-no-notes');
});

test('progress after a long break', async ({ page }) => {
  await openApp(page, '/progress', seedSessions(createSampleSessions(subDays(new Date(), 60))));
  await expect(page.getByText('No practice in the last 30 days')).toBeVisible();
  await captureScreen(page, 'progress-lapsed');
});

test('progress before any practice', async ({ page }) => {
  await openApp(page, '/progress');
  await expect(page.getByText('Your progress starts here')).toBeVisible();
  await captureScreen(page, 'progress-empty');
});

test('the summary of a drill', async ({ page }) => {
  const sessions = createSampleSessions(subDays(new Date(), 1));
  const drill = generateDrill(analyzeIntonation(sessions), formatLocalDate(new Date()))!;
  const [attempt] = simulateSessions(
    {
      scatterCents: 5,
      getBiasCents: (note) => (note.finger === 3 && note.string === 'D' ? -12 : -2),
    },
    { scores: [drill], sessionCount: 1, seed: 2 },
  );
  await openApp(page, `/summary/${attempt.id}?subscription=pro`, {
    async seedStorage(repositories) {
      await repositories.drill.save(drill);
      await repositories.sessions.saveSessions([...sessions, attempt]);
    },
  });
  await page.getByText(/^Typical cents off/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'progress-drill-summary');
});
