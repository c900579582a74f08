import { createTestScore } from '../../../../test/support/music/scores';
import { writeBars } from '../../../../test/support/music/writeBars';
import { groupAdjacent } from '../../math/groupAdjacent';
import { isSameBeam } from './eventLinks';

/** Creates a score from durations in quarter notes; a negative duration is a rest. */
function createRhythmScore(durations, overrides) {
  const tokens = durations.map((duration) => `${duration < 0 ? 'r' : 'D3'}:${Math.abs(duration)}`);
  return createTestScore(tokens.join(' '), overrides);
}

/** "r" is a rest, "." a dot, "/3" a triplet and "~" a tie. */
function formatEvent({ note, value, tuplet }) {
  const parts = [note ? '' : 'r', value.denominator, value.isDotted ? '.' : ''];
  return [...parts, tuplet ? `/${tuplet.count}` : '', note?.isTiedToNext ? '~' : ''].join('');
}

function formatRhythm(durations, overrides) {
  return writeBars(createRhythmScore(durations, overrides))
    .map((events) => events.map(formatEvent).join(' '))
    .join(' | ');
}

function repeatValue(value, count) {
  return new Array(count).fill(value);
}

describe('note values', () => {
  test.each([
    ['writes dotted values', '4/4', [1.5, 0.5, 0.75, 0.25, 1], '4. 8 8. 16 4'],
    ['ties across a barline', '3/4', [2, 4], '2 4~ | 2.'],
    ['keeps a half note on beat 2', '4/4', [1, 2, 1], '4 2 4'],
    ['keeps a syncopated quarter', '2/4', [0.5, 1, 0.5], '8 4 8'],
    ['shows the middle of the bar', '4/4', [1.5, 1, 1.5], '4. 8~ 8 4.'],
    ['shows the second dotted beat', '6/8', [1, 1, 1], '4 8~ 8 4'],
    ['ties a length that no value has', '9/8', [4.5], '2.~ 4.'],
    ['groups seven eighths as 2 + 2 + 3', '7/8', [3.5], '2~ 4.'],
    ['writes a sixty-fourth', '1/8', [0.375, 0.0625, 0.0625], '16. 64 64'],
    ['completes the last bar with rests', '4/4', [0.5], '8 r8 r4 r2'],
    ['does not syncopate a rest', '4/4', [1, -2, 1], '4 r4 r4 4'],
    ['rests for a dotted beat', '6/8', [1.5], '4. r4.'],
  ])('%s in %s', (_, timeSig, durations, expectedRhythm) => {
    expect(formatRhythm(durations, { timeSig })).toBe(expectedRhythm);
  });

  test('aligns a pickup with the end of a bar', () => {
    expect(formatRhythm([2, 3], { timeSig: '6/8', pickupBeats: 2 })).toBe('8~ 4. | 2.');
  });
});

describe('tuplets', () => {
  test.each([
    ['eighth triplets', '1/4', repeatValue(1 / 3, 3), '8/3 8/3 8/3'],
    ['quarter triplets', '2/4', repeatValue(2 / 3, 3), '4/3 4/3 4/3'],
    ['unequal triplets', '1/4', [2 / 3, 1 / 6, 1 / 6], '4/3 16/3 16/3'],
    ['a triplet that starts with a rest', '1/4', [-1 / 3, 1 / 3, 1 / 3], 'r8/3 8/3 8/3'],
    ['a tie into a triplet', '2/4', [4 / 3, 1 / 3, 1 / 3], '4~ 8/3 8/3 8/3'],
    ['a quintuplet', '1/4', repeatValue(1 / 5, 5), repeatValue('16/5', 5).join(' ')],
    ['a septuplet', '2/4', repeatValue(2 / 7, 7), repeatValue('8/7', 7).join(' ')],
    ['a triplet within a dotted beat', '3/8', [1, ...repeatValue(1 / 6, 3)], '4 16/3 16/3 16/3'],
    [
      'a triplet after a dotted note',
      '1/4',
      [0.75, ...repeatValue(1 / 12, 3)],
      '8. 32/3 32/3 32/3',
    ],
    ['a duplet as dotted notes', '3/8', [0.75, 0.75], '8. 8.'],
  ])('writes %s', (_, timeSig, durations, expectedRhythm) => {
    expect(formatRhythm(durations, { timeSig })).toBe(expectedRhythm);
  });
});

describe('beams', () => {
  test.each([
    ['eighths', '4/4', repeatValue(0.5, 8), [4, 4]],
    ['eighths', '3/4', repeatValue(0.5, 6), [6]],
    ['eighths', '6/8', repeatValue(0.5, 6), [3, 3]],
    ['eighths', '7/8', repeatValue(0.5, 7), [2, 2, 3]],
    ['sixteenths', '2/2', repeatValue(0.25, 16), [4, 4, 4, 4]],
    ['mixed values', '2/4', [0.5, 0.25, 0.25, 0.5, 0.5], [3, 2]],
    ['triplets', '2/4', repeatValue(1 / 3, 6), [3, 3]],
  ])('groups %s in %s', (_, timeSig, durations, expectedSizes) => {
    const [events] = writeBars(createRhythmScore(durations, { timeSig }));
    expect(groupAdjacent(events, isSameBeam).map((beam) => beam.length)).toEqual(expectedSizes);
  });
});

describe('accidentals', () => {
  test.each([
    ['omits those in the key', 'D', 'F#3 C#4 F3 G3', [null, null, 'n', null]],
    ['holds one for the rest of the bar', 'C', 'F#3 F#3 F3 F3', ['#', null, 'n', null]],
    ['repeats one in another octave', 'C', 'Bb2:2 Bb3:2', ['b', 'b']],
    ['cancels one in the next bar only', 'C', 'F#3:4 F3:4 F3:4', ['#', 'n', null]],
    ['repeats one after a tie, not on it', 'C', 'F#3:6 F#3:2', ['#', null, '#']],
  ])('%s', (_, keySig, melody, expectedSigns) => {
    const events = writeBars(createTestScore(melody, { keySig })).flat();
    expect(events.map((event) => event.note.accidental)).toEqual(expectedSigns);
  });
});

describe('long rests', () => {
  const listRestBarCounts = (overrides) =>
    writeBars(createRhythmScore([4, -40, 4], overrides)).map(([event]) => event.restBarCount);

  test('joins silent bars into one rest', () => {
    expect(listRestBarCounts()).toEqual([0, 10, 0]);
  });

  test('breaks the rest at a key change', () => {
    expect(listRestBarCounts({ keyChanges: [{ startBeat: 16, keySig: 'G' }] })).toEqual([
      0, 3, 7, 0,
    ]);
  });
});

test('gives a note every chord that starts while it sounds', () => {
  const chords = ['C', 'Am', 'F'].map((symbol, index) => ({
    symbol,
    startBeat: 2 * index,
    durationBeats: 2,
  }));
  const events = writeBars(createTestScore('C3:4 F2:4', { chords })).flat();
  expect(events.map((event) => event.chordSymbols)).toEqual([['C', 'Am'], ['F']]);
});
