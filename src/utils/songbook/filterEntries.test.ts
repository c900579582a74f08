import * as fc from 'fast-check';

import { listFacetOptions } from './facetOptions';
import { createSearchIndex, EMPTY_FILTER, filterEntries } from './filterEntries';

function createEntry(id, title, composer, fields = {}) {
  return {
    id,
    title,
    composer,
    kind: 'repertoire',
    keySig: 'G',
    tier: 'pro',
    level: 'advanced',
    clefs: ['tenor'],
    ...fields,
  };
}

const INDEX = createSearchIndex([
  createEntry('blues', 'Twelve-bar blues', undefined, {
    kind: 'harmonyChart',
    level: 'beginner',
    clefs: ['bass'],
  }),
  createEntry('etude', 'Study in C major', 'Friedrich Dotzauer', {
    keySig: 'C',
    level: 'beginner',
    clefs: ['bass'],
  }),
  createEntry('sicilienne', 'Sicilienne', 'Gabriel Fauré', {
    keySig: 'Gm',
    clefs: ['tenor', 'bass'],
  }),
  createEntry('swan', 'The Swan', 'Camille Saint-Saëns'),
  createEntry('salut', 'Salut d’amour', 'Edward Elgar', { keySig: 'D' }),
]);

function listResultIds(filter) {
  return filterEntries(INDEX, { ...EMPTY_FILTER, ...filter }).map((entry) => entry.id);
}

test.each([
  ['accents in the catalogue', 'faure', 'sicilienne'],
  ['accents in the query', 'étude', 'etude'],
  ['case', 'SWAN', 'swan'],
  ['hyphens', 'saint saens', 'swan'],
  ['the form of an apostrophe', "d'amour", 'salut'],
  ['word order and extra spaces', '  major  dotzauer ', 'etude'],
])('search ignores %s', (_, query, expectedId) => {
  expect(listResultIds({ query })).toEqual([expectedId]);
});

test('a query in another script matches nothing', () => {
  expect(listResultIds({ query: 'лебедь' })).toEqual([]);
});

test('a longer query never adds a result', () => {
  fc.assert(
    fc.property(fc.string({ maxLength: 2 }), fc.string({ maxLength: 2 }), (query, suffix) => {
      expect(listResultIds({ query })).toEqual(
        expect.arrayContaining(listResultIds({ query: query + suffix })),
      );
    }),
    { seed: 1 },
  );
});

test('the bass-clef filter excludes a score with tenor-clef passages', () => {
  expect(listResultIds({ selection: { clef: 'bass' } })).toEqual(['blues', 'etude']);
});

test('a result has every selected value', () => {
  expect(listResultIds({ selection: { key: 'G', level: 'advanced' } })).toEqual(['swan']);
});

test('a facet counts its options under the other facets only', () => {
  const filter = { query: '', selection: { level: 'beginner', key: 'C' } };

  expect(
    listFacetOptions(INDEX, filter, 'key').map(({ label, resultCount }) => [label, resultCount]),
  ).toEqual([
    ['Any key', 2],
    ['C major', 1],
    ['G major', 1],
    ['D major', 0],
    ['G minor', 0],
  ]);
});
