import { addFingeringAndBowing } from '../fingering/addFingeringAndBowing';
import { clearUnplayableFingerings } from '../fingering/assignFingering';
import { createClefFields, createScore } from '../music/score';
import type { Score } from '../music/types';
import { chooseClefs } from './chooseClefs';
import { chooseTempo } from './chooseTempo';
import type { Melody } from './types';

/** "auto" keeps the file's clefs where they suit a cellist, and otherwise chooses by register. */
export type ClefChoice = 'auto' | 'bass' | 'tenor';

export type IdeaDetails = Pick<Score, 'title' | 'composer'>;

/** Returns a score to engrave or play before saving. The idea store gives it its id and date. */
export function createDraftScore(melody: Melody, clefChoice: ClefChoice = 'auto'): Score {
  const { quartersPerMinute, ...notation } = melody;
  return createScore({
    ...notation,
    ...chooseTempo(quartersPerMinute, melody.timeSig),
    ...resolveClefs(melody, clefChoice),
    id: '',
    title: '',
    createdAt: '',
    kind: 'idea',
    ownerCreated: true,
  });
}

/** Completes a draft whose notes are in range. The file's fingerings stay where they are playable. */
export function createIdeaScore(draft: Score, details: IdeaDetails): Score {
  const notes = clearUnplayableFingerings(draft.notes);
  return addFingeringAndBowing({ ...draft, ...details, notes });
}

function resolveClefs(melody: Melody, clefChoice: ClefChoice): Pick<Score, 'clef' | 'clefChanges'> {
  if (clefChoice !== 'auto') {
    return { clef: clefChoice, clefChanges: [] };
  }
  return createClefFields(melody.clefChanges.length > 0 ? melody.clefChanges : chooseClefs(melody));
}
