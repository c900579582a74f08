import { DEFAULT_TIME_SIG } from '@/utils/arrangement/melody';
import type { SourceMeasure, SourceNote } from '@/utils/arrangement/types';
import { getBarDurationBeats } from '@/utils/music/bars';

import {
  createPartAttributes,
  getSoundingKeySig,
  type PartAttributes,
  updateAttributes,
} from './attributes';
import { readDirections } from './directions';
import { readDurationBeats } from './duration';
import {
  hasTieStart,
  listNotations,
  readBowing,
  readFingering,
  readHarmonicSign,
} from './notations';
import { readPitch } from './pitch';
import { updateSlurs, type VoiceSlurs } from './slurs';
import { findChild, getChildNumber, getChildText, type XmlElement } from './xmlElement';

/** What carries over from one measure of a part to the next. */
export interface PartState {
  /** Another instrument's fingerings mean nothing on the cello. */
  isCello: boolean;
  attributes: PartAttributes;
  slursByVoice: Map<string, VoiceSlurs>;
  graceNoteCount: number;
  cueNoteCount: number;
}

export function createPartState(isCello: boolean): PartState {
  return {
    isCello,
    attributes: createPartAttributes(),
    slursByVoice: new Map(),
    graceNoteCount: 0,
    cueNoteCount: 0,
  };
}

/** Reads the next measure of a part and updates `state`. An empty measure is a full bar's rest. */
export function readMeasure(measure: XmlElement, state: PartState): SourceMeasure {
  const { attributes } = state;
  const notes: SourceNote[] = [];
  let cursorBeat = 0;
  let endBeat = 0;

  for (const elements of groupChords(measure.children)) {
    const [element] = elements;
    if (element.name === 'note') {
      readChord(elements, cursorBeat, state).forEach((note) => notes.push(note));
      cursorBeat += readDurationBeats(element, attributes.divisionsPerQuarter);
    } else if (element.name === 'forward') {
      cursorBeat += readDurationBeats(element, attributes.divisionsPerQuarter);
    } else if (element.name === 'backup') {
      cursorBeat = Math.max(
        0,
        cursorBeat - readDurationBeats(element, attributes.divisionsPerQuarter),
      );
    } else if (element.name === 'attributes') {
      updateAttributes(attributes, element);
    }
    endBeat = Math.max(endBeat, cursorBeat);
  }
  // Some programs write out the notes under a % sign, and some never stop the sign.
  if (notes.length > 0) {
    attributes.repeatDistance = 0;
  }
  const timeSig = attributes.timeSig ?? DEFAULT_TIME_SIG;
  return {
    durationBeats: endBeat || getBarDurationBeats(timeSig),
    timeSig,
    keySig: getSoundingKeySig(attributes),
    notes,
    repeatDistance: attributes.repeatDistance,
    directions: readDirections(measure),
  };
}

/** Puts each element in a group of its own, except that a `<chord/>` note joins the last note. */
function groupChords(elements: readonly XmlElement[]): XmlElement[][] {
  const groups: XmlElement[][] = [];
  let chord: XmlElement[] | undefined;
  for (const element of elements) {
    if (element.name !== 'note') {
      groups.push([element]);
    } else if (chord && findChild(element, 'chord')) {
      chord.push(element);
    } else {
      chord = [element];
      groups.push(chord);
    }
  }
  return groups;
}

/** A slur or bowing on any note of a chord applies to all of them. */
function readChord(
  elements: readonly XmlElement[],
  startBeat: number,
  state: PartState,
): SourceNote[] {
  const notationsByNote = elements.map(listNotations);
  const chordNotations = notationsByNote.flat();
  const bowing = readBowing(chordNotations);
  const notes = elements.flatMap((element, index) => {
    const note = readNote(element, notationsByNote[index], startBeat, state);
    return note ? Object.assign(note, bowing) : [];
  });

  const voiceName = getChildText(elements[0], 'voice');
  const voice = state.slursByVoice.get(voiceName) ?? { chords: [], startIndexByNumber: new Map() };
  state.slursByVoice.set(voiceName, voice);
  updateSlurs(voice, notes, chordNotations);
  return notes;
}

/** Returns null for a rest and for an unpitched, cue or grace note. */
function readNote(
  element: XmlElement,
  notations: readonly XmlElement[],
  startBeat: number,
  state: PartState,
): SourceNote | null {
  const pitch = findChild(element, 'pitch');
  if (!pitch) {
    return null;
  }
  if (findChild(element, 'cue')) {
    state.cueNoteCount += 1;
    return null;
  }
  const { clefsByStaff, divisionsPerQuarter, transposition } = state.attributes;
  const durationBeats = readDurationBeats(element, divisionsPerQuarter);
  if (durationBeats === 0) {
    state.graceNoteCount += 1;
    return null;
  }
  const { midi, spelling } = readPitch(pitch, transposition);
  const staffNumber = getChildNumber(element, 'staff') ?? 1;
  const clef = transposition.semitones === 0 ? clefsByStaff.get(staffNumber) : undefined;
  const note: SourceNote = {
    midi,
    spelling,
    startBeat,
    durationBeats,
    staffNumber,
    clef,
    isTiedToNext: hasTieStart(element, notations),
    isHidden: element.attributes['print-object'] === 'no',
    harmonicSign: readHarmonicSign(element, notations),
  };
  return state.isCello ? Object.assign(note, readFingering(notations)) : note;
}
