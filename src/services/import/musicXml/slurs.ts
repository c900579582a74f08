import type { SourceNote } from '@/utils/arrangement/types';

import type { XmlElement } from './xmlElement';

/** The chords of one voice so far, and the index at which each of its open slurs began. */
export interface VoiceSlurs {
  chords: (readonly SourceNote[])[];
  startIndexByNumber: Map<string, number>;
}

/** The most slurs that MusicXML allows to be open at once. */
const MAX_OPEN_SLUR_COUNT = 16;

/**
 * Adds a chord to its voice. Notes are marked only when their slur stops, so a slur that never
 * stops does not put the rest of the piece in one bow.
 */
export function updateSlurs(
  voice: VoiceSlurs,
  chordNotes: readonly SourceNote[],
  notations: readonly XmlElement[],
): void {
  const chordIndex = voice.chords.length;
  // A slur that stops on a grace note or a rest ends at the chord before it.
  const stopIndex = chordNotes.length > 0 ? chordIndex : Math.max(0, chordIndex - 1);
  // Stops come first, because one note can end a slur and start another with the same number.
  for (const number of listSlurNumbers(notations, 'stop')) {
    const startIndex = voice.startIndexByNumber.get(number) ?? stopIndex;
    for (const note of voice.chords.slice(startIndex, stopIndex).flat()) {
      note.isSlurredToNext = true;
    }
    voice.startIndexByNumber.delete(number);
  }
  for (const number of listSlurNumbers(notations, 'start')) {
    if (voice.startIndexByNumber.size < MAX_OPEN_SLUR_COUNT) {
      voice.startIndexByNumber.set(number, chordIndex);
    }
  }
  if (chordNotes.length > 0) {
    voice.chords.push(chordNotes);
  }
}

function listSlurNumbers(notations: readonly XmlElement[], type: 'start' | 'stop'): string[] {
  return notations
    .filter((mark) => mark.name === 'slur' && mark.attributes.type === type)
    .map((slur) => slur.attributes.number ?? '1');
}
