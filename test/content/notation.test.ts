import { listLessons, loadLesson } from '@/services/catalog/lessonCatalog';
import { listSongbookEntries, loadBundledScore } from '@/services/catalog/scoreCatalog';
import { engraveScore } from '@/utils/notation/createEngraver';

import { listEngravingFaults } from '../support/music/engravingFaults';

/** The screen margins and card padding on both sides of a score. */
const HORIZONTAL_INSET = 40;

const scoreIds = [
  ...listSongbookEntries().map((entry) => entry.id),
  ...listLessons().map((lesson) => lesson.exerciseScoreId),
];

describe.each([320, 390])('on a screen %i points wide', (screenWidth) => {
  test.each(scoreIds)('draws %s without an overflow or a collision', (scoreId) => {
    const systems = engraveScore(loadBundledScore(scoreId), screenWidth - HORIZONTAL_INSET);
    expect(systems.flatMap(listEngravingFaults)).toEqual([]);
  });

  test('draws every lesson example without an overflow or a collision', () => {
    const systems = listLessons()
      .flatMap((entry) => loadLesson(entry).steps)
      .flatMap(({ example }) =>
        example ? engraveScore(example.score, screenWidth - HORIZONTAL_INSET) : [],
      );
    expect(systems.flatMap(listEngravingFaults)).toEqual([]);
  });
});
