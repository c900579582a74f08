import backupVersion1 from '../../../test/fixtures/backup-v1.json';
import { createFakeStorage } from '../../../test/support/fakes/fakeStorage';
import { parseValidBackup } from '../../../test/support/records/backups';
import { createRepositories } from './repositories';

describe('version 1', () => {
  const repositories = createRepositories(createFakeStorage());

  beforeAll(async () =>
    repositories.backup.restoreBackup(await parseValidBackup(JSON.stringify(backupVersion1))),
  );

  test('prefs keep their values', async () => {
    expect(await repositories.prefs.load()).toMatchObject({ a4Hz: 442, onboardingDone: true });
  });

  test('lesson progress keeps its values', async () => {
    expect(await repositories.lessonProgress.load()).toMatchObject([
      { lessonId: 'first-notes', status: 'completed', bestScore: 0.9 },
    ]);
  });

  test('a session keeps its note results', async () => {
    expect((await repositories.sessions.getSession('session-1'))?.noteResults).toMatchObject([
      { midi: 54, string: 'D', finger: 3, verdict: 'flat', centsOff: -18, onsetErrorMs: 20 },
    ]);
  });

  test('an idea keeps its notes', async () => {
    expect((await repositories.ideas.getIdea('idea-1'))?.score.notes[1]).toMatchObject({
      midi: 52,
      startBeat: 1,
      durationBeats: 1,
      string: 'D',
      finger: 1,
      spelling: 'E3',
    });
  });
});
