import {
  findScoreEntry,
  listSongbookEntries,
  loadBundledScore,
} from '@/services/catalog/scoreCatalog';

import { compileCatalog } from '../../scripts/content/compileCatalog';
import { readScoreSources } from '../../scripts/content/scoreSources';

test('every bundled score equals its compiled source', () => {
  const { scores, errors } = compileCatalog(readScoreSources());

  expect(errors).toEqual([]);
  scores.forEach((score) => expect(loadBundledScore(score.id)).toEqual(score));
});

test('a score’s notes are loaded when it is opened, not when it is listed', () => {
  jest.isolateModules(() => {
    const modulePath = '../../content/generated/scores/packed/faure-sicilienne.json';
    const loadModule = jest.fn(() => jest.requireActual(modulePath));
    jest.doMock(modulePath, loadModule);
    const catalog = jest.requireActual('@/services/catalog/scoreCatalog');

    catalog.listSongbookEntries();
    catalog.loadBundledScore('saint-saens-the-swan');
    expect(loadModule).not.toHaveBeenCalled();

    catalog.loadBundledScore('faure-sicilienne');
    expect(loadModule).toHaveBeenCalledTimes(1);
  });
});

test('loading a score twice returns the same object', () => {
  expect(loadBundledScore('bach-air')).toBe(loadBundledScore('bach-air'));
});

test('the songbook omits lesson exercises', () => {
  expect(listSongbookEntries().map((entry) => entry.kind)).not.toContain('exercise');
});

test.each(['missing', 'constructor', ''])('the unknown id "%s" has no entry or score', (id) => {
  expect([findScoreEntry(id), loadBundledScore(id)]).toEqual([null, null]);
});
