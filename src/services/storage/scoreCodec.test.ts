import { createNote } from '@/utils/music/score';

import { createTestScore } from '../../../test/support/music/scores';
import { decodeNote } from './noteCodec';
import { decodeScore, encodeScore } from './scoreCodec';

test('every note field survives a round trip through JSON', () => {
  const score = createTestScore('D3');
  score.notes.push(
    createNote({
      midi: 69,
      startBeat: 1,
      durationBeats: 1 / 3,
      bow: 'up',
      finger: 0,
      string: 'A',
      position: 'thumb',
      positionOffset: 14,
      extension: 'forward',
      isThumb: true,
      harmonicOffset: 12,
      spelling: 'A4',
      slur: 'start',
      articulation: 'tenuto',
    }),
  );

  expect(decodeScore(JSON.parse(JSON.stringify(encodeScore(score))))).toEqual(score);
});

test('a note without a duration is rejected', () => {
  expect(() => decodeNote([50, 0])).toThrow('note.durationBeats is invalid');
});
