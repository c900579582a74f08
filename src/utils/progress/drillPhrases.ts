/**
 * Four-bar phrases in 4/4, written for any target. Each token is a role, then ":" and its length in
 * quarter notes (default 1). Parentheses enclose a slur of two notes.
 *
 * Roles: `T` is the target and `O` its open string. `L` and `LL` are the nearest reliable notes
 * below the target, and `U` and `UU` those above it. `H` is the home note on which the tune ends.
 *
 * Every phrase has an even number of bow strokes, so that the next one starts with a down-bow.
 */
import type { Note } from '../music/types';

export type PhraseRole = 'T' | 'O' | 'L' | 'LL' | 'U' | 'UU' | 'H';

export interface PhraseNote extends Pick<Note, 'durationBeats' | 'slur'> {
  role: PhraseRole;
}

/** Long notes, which leave time to listen to the target and correct it. */
export const OPENING_PHRASES = [
  'O:2 T:2 | O:2 T:2 | L:2 T:2 | U:2 T:2',
  'O:2 L:2 | T:4 | O:2 U:2 | T:4',
  'O L T:2 | O U T:2 | L:2 T:2 | U:2 L:2',
  'O:2 T:2 | U:2 T:2 | O:2 T:2 | L:2 T:2',
  'O:4 | T:4 | O L T:2 | U T L:2',
].map(parsePhrase);

/** Tunes that pass through the target from both sides and close on the home note. */
export const CLOSING_PHRASES = [
  'O L T U | UU:2 T:2 | U T L:2 | H:4',
  '(O T) (UU T) | (U T) L:2 | (O L) T L | H:4',
  'O:1.5 L:0.5 T:2 | U:1.5 UU:0.5 T:2 | U T L:2 | H:4',
  'UU U T:2 | U T L:2 | O T L:2 | H:4',
  'O T UU T | L U T:2 | LL L T L | H:4',
  '(O L) T:2 | (UU U) T:2 | (U T) L LL | H:4',
].map(parsePhrase);

function parsePhrase(phrase: string): PhraseNote[] {
  return phrase
    .split(' ')
    .filter((token) => token !== '|')
    .map((token) => {
      const [role, duration = '1'] = token.replace(/[()]/, '').split(':');
      return { role: role as PhraseRole, durationBeats: Number(duration), ...parseSlur(token) };
    });
}

function parseSlur(token: string): Pick<Note, 'slur'> {
  if (token.startsWith('(')) {
    return { slur: 'start' };
  }
  return token.endsWith(')') ? { slur: 'stop' } : {};
}
