import { MAX_BAR_COUNT, MAX_SIGNATURE_CHANGE_COUNT } from '@/utils/arrangement/limits';
import { MAX_NOTE_COUNT, MAX_TITLE_LENGTH } from '@/utils/music/limits';

import { createFakeStorage } from '../../../test/support/fakes/fakeStorage';
import { createTestScore } from '../../../test/support/music/scores';
import { createRepositories } from './repositories';

/** Android's CursorWindow: a larger row can be written but never read. */
const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

test('the largest idea that an import can make fits in one Android storage row', async () => {
  // Triplet beats print with the most digits, and every optional field has its longest value.
  const notes = Array.from({ length: MAX_NOTE_COUNT }, (_, index) => ({
    midi: 71,
    startBeat: 3 * index + 1 / 3,
    durationBeats: 1 / 24,
    bow: 'down',
    finger: 0,
    string: 'A',
    position: 'upper 3rd',
    positionOffset: 14,
    extension: 'backward',
    isThumb: true,
    harmonicOffset: 24,
    spelling: 'A##4',
    slur: 'continue',
    articulation: 'staccato',
  }));
  const barBeats = Array.from({ length: MAX_BAR_COUNT - 1 }, (_, index) => 3 * (index + 1) + 1 / 3);
  const score = createTestScore('C3', {
    title: '弦'.repeat(MAX_TITLE_LENGTH),
    notes,
    clef: 'mixed',
    // Clefs that the app chooses itself, at most one a bar, come on top of the file's changes.
    clefChanges: barBeats.map((startBeat) => ({ startBeat, clef: 'treble' })),
    meterChanges: barBeats
      .slice(-MAX_SIGNATURE_CHANGE_COUNT)
      .map((startBeat) => ({ startBeat, timeSig: '12/16' })),
  });
  const storage = createFakeStorage();

  await createRepositories(storage).ideas.saveIdea({
    scoreId: 'idea-1',
    source: 'file',
    originalFileName: 'a'.repeat(255),
    importMonth: '2027-01',
    importOrdinal: 1,
    updatedAt: score.createdAt,
    score,
  });

  const rowSizes = Array.from(storage.entries.values(), (value) => Buffer.byteLength(value));
  expect(Math.max(...rowSizes)).toBeLessThan(ANDROID_ROW_BYTES);
});
