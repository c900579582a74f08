import { millisecondsInDay } from 'date-fns/constants';

import { createDraftScore } from '../arrangement/createIdeaScore';
import { createMelody } from '../arrangement/melody';
import { addFingeringAndBowing } from '../fingering/addFingeringAndBowing';
import { createNote } from '../music/score';
import type { KeyChange, Note, Score } from '../music/types';
import { CLOSING_PHRASES, OPENING_PHRASES, type PhraseNote } from './drillPhrases';
import { assignRoles, listLocationPlacements } from './drillRoles';
import { selectDrillTargets } from './drillTargets';
import { describeDrillTargets } from './findingText';
import type { LocationStatistics } from './intonation';
import { getLocationKeySig } from './locationKey';

interface Section {
  startBeat: number;
  keySig: string;
  notes: Note[];
}

const DRILL_ID_PREFIX = 'drill-';
/** Four sections of eight bars at this tempo last exactly two minutes. */
const SECTION_COUNT = 4;
const SECTION_BEATS = 32;
const DRILL_TEMPO_BPM = 64;

/** `localDate` is YYYY-MM-DD. */
export function getDrillId(localDate: string): string {
  return DRILL_ID_PREFIX + localDate;
}

export function isDrillId(scoreId: string): boolean {
  return scoreId.startsWith(DRILL_ID_PREFIX);
}

/**
 * Writes the drill of `localDate` (YYYY-MM-DD) around the weakest locations, or returns null when
 * none has been played enough. The date selects the phrases, so the tune changes from day to day.
 */
export function generateDrill(
  locations: readonly LocationStatistics[],
  localDate: string,
): Score | null {
  const targets = selectDrillTargets(locations).filter(
    (target) => listLocationPlacements(target).length > 0,
  );
  if (targets.length === 0) {
    return null;
  }

  const sections = selectPhrases(localDate).map((phrase, index) =>
    createSection(phrase, targets[index % targets.length], locations, index * SECTION_BEATS),
  );
  const melody = createMelody({
    notes: sections.flatMap((section) => section.notes),
    quartersPerMinute: DRILL_TEMPO_BPM,
    keySig: sections[0].keySig,
    keyChanges: listKeyChanges(sections),
  });
  const finding = describeDrillTargets(targets, locations);
  return addFingeringAndBowing({
    ...createDraftScore(melody),
    id: getDrillId(localDate),
    title: 'Daily drill',
    description: finding.title,
    advice: finding.detail,
    kind: 'exercise',
    tier: 'pro',
    ownerCreated: false,
    createdAt: `${localDate}T00:00:00.000Z`,
  });
}

function createSection(
  phrase: readonly PhraseNote[],
  target: LocationStatistics,
  locations: readonly LocationStatistics[],
  startBeat: number,
): Section {
  const keySig = getLocationKeySig(target);
  const notesByRole = assignRoles(target, locations, keySig);
  const notes: Note[] = [];
  let nextBeat = startBeat;
  for (const { role, ...rhythm } of phrase) {
    notes.push(createNote({ ...notesByRole[role], ...rhythm, startBeat: nextBeat }));
    nextBeat += rhythm.durationBeats;
  }
  return { startBeat, keySig, notes };
}

function listKeyChanges(sections: readonly Section[]): KeyChange[] {
  return sections
    .filter((section, index) => index > 0 && section.keySig !== sections[index - 1].keySig)
    .map(({ startBeat, keySig }) => ({ startBeat, keySig }));
}

/** Pairs opening with closing phrases. The lists have coprime lengths, so pairs change over time. */
function selectPhrases(localDate: string): PhraseNote[][] {
  const dayNumber = Date.parse(localDate) / millisecondsInDay;
  return Array.from({ length: SECTION_COUNT }, (_, index) => [
    ...OPENING_PHRASES[(dayNumber + index) % OPENING_PHRASES.length],
    ...CLOSING_PHRASES[(dayNumber + index) % CLOSING_PHRASES.length],
  ]);
}
