import { createTestScore } from '../../../test/support/music/scores';
import type { Note, Score } from '../music/types';
import { assignBowing } from './assignBowing';

function formatBowing(score: Score, givenFields: Record<number, Partial<Note>> = {}) {
  const notes = score.notes.map((note, index) => ({ ...note, ...givenFields[index] }));
  return assignBowing({ ...score, notes })
    .map((note) => note.bow)
    .join(' ');
}

test('separate notes alternate from a down-bow', () => {
  expect(formatBowing(createTestScore('D3 E3 F3 G3'))).toBe('down up down up');
});

test('a slur is played in one direction', () => {
  const bowing = formatBowing(createTestScore('D3 E3 F3 G3'), {
    0: { slur: 'start' },
    1: { slur: 'continue' },
    2: { slur: 'stop' },
  });

  expect(bowing).toBe('down down down up');
});

test('a pickup of one note is an up-bow', () => {
  expect(formatBowing(createTestScore('D3 G3', { pickupBeats: 1 }))).toBe('up down');
});

test('a pickup of two separate notes starts with a down-bow', () => {
  const score = createTestScore('D3:0.5 E3:0.5 G3', { pickupBeats: 1 });

  expect(formatBowing(score)).toBe('down up down');
});

test('a slurred pickup is one up-bow', () => {
  const score = createTestScore('D3:0.5 E3:0.5 G3', { pickupBeats: 1 });

  expect(formatBowing(score, { 0: { slur: 'start' }, 1: { slur: 'stop' } })).toBe('up up down');
});

test('alternation continues from a given direction', () => {
  expect(formatBowing(createTestScore('D3 E3 F3 G3'), { 2: { bow: 'up' } })).toBe(
    'down up up down',
  );
});

test('a direction given inside a slur applies to the whole slur', () => {
  const bowing = formatBowing(createTestScore('D3 E3'), {
    0: { slur: 'start' },
    1: { slur: 'stop', bow: 'up' },
  });

  expect(bowing).toBe('up up');
});

test('opposite directions given under one slur are both kept', () => {
  const bowing = formatBowing(createTestScore('D3 E3 F3'), {
    0: { slur: 'start', bow: 'down' },
    1: { slur: 'continue', bow: 'up' },
    2: { slur: 'stop' },
  });

  expect(bowing).toBe('down up up');
});

test('the bow is retaken for a downbeat after a rest', () => {
  expect(formatBowing(createTestScore('D3:3 r E3:4'))).toBe('down down');
});

test('an upbeat after a rest is an up-bow', () => {
  expect(formatBowing(createTestScore('D3 E3 r F3 G3:4'))).toBe('down up up down');
});

test('a rest too short for a retake keeps the alternation', () => {
  expect(formatBowing(createTestScore('D3:3.75 r:0.25 E3:4'))).toBe('down up');
});
