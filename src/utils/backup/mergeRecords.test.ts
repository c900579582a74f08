import { createTestSession } from '../../../test/support/records/sessions';
import { createLessonProgress, recordAttempt, startLesson } from '../course/lessonProgress';
import type { IdeaWithScore } from '../ideas/types';
import { DEFAULT_PREFS } from '../prefs/userPrefs';
import { mergeIdeas, mergeLessonProgress, mergePrefs, shouldRestoreSession } from './mergeRecords';

const EARLIER = new Date('2027-01-01T00:00:00.000Z');
const LATER = new Date('2027-01-08T00:00:00.000Z');

test('prefs changed after the backup are kept', () => {
  const local = { ...DEFAULT_PREFS, updatedAt: LATER.toISOString() };

  expect(mergePrefs(local, { ...DEFAULT_PREFS, updatedAt: EARLIER.toISOString() })).toBe(local);
});

test('prefs set only in Onboarding give way to the backup', () => {
  expect(mergePrefs(DEFAULT_PREFS, { ...DEFAULT_PREFS, a4Hz: 415 }).a4Hz).toBe(415);
});

test('an idea renamed after the backup is kept', () => {
  const local = { updatedAt: LATER.toISOString() } as IdeaWithScore;

  expect(mergeIdeas(local, { ...local, updatedAt: EARLIER.toISOString() })).toBe(local);
});

test('a partial session does not replace its resumed copy', () => {
  expect(
    shouldRestoreSession(
      createTestSession({ durationSec: 20 }),
      createTestSession({ durationSec: 60 }),
    ),
  ).toBe(false);
});

test('a lesson opened later stays completed with its best score', () => {
  const progress = createLessonProgress('first-notes', EARLIER);

  const merged = mergeLessonProgress(
    [startLesson(progress, LATER)],
    [recordAttempt(progress, 0.9, EARLIER)],
  );

  expect(merged).toMatchObject([{ status: 'completed', bestScore: 0.9 }]);
});
