import type { SourceNote } from '@/utils/arrangement/types';

import type { XmlElement } from './xmlElement';

/** The notes of one voice so far, and the index at which each of its open slurs began. */
export interface VoiceSlurs {
  notes: SourceNote[];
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
  const chordIndex = voice.notes.length;
  // Stops come first, because one note can end a slur and start another with the same number.
  for (const number of listSlurNumbers(notations, 'stop')) {
    for (const note of voice.notes.slice(voice.startIndexByNumber.get(number) ?? chordIndex)) {
      note.isSlurredToNext = true;
    }
    voice.startIndexByNumber.delete(number);
  }
  for (const number of listSlurNumbers(notations, 'start')) {
    if (voice.startIndexByNumber.size < MAX_OPEN_SLUR_COUNT) {
      voice.startIndexByNumber.set(number, chordIndex);
    }
  }
  chordNotes.forEach((note) => voice.notes.push(note));
}

function listSlurNumbers(notations: readonly XmlElement[], type: 'start' | 'stop'): string[] {
  return notations
    .filter((mark) => mark.name === 'slur' && mark.attributes.type === type)
    .map((slur) => slur.attributes.number ?? '1');
}
