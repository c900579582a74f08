import {
  parseOnly,
  type AccidentalName,
  type KeySignature,
  type TuneObject,
  type VoiceItem,
  type VoiceItemBar,
} from 'abcjs';
import { Note as TonalNote } from 'tonal';

import type { RepeatMarks } from '@/utils/music/repeats';
import type { Clef } from '@/utils/music/types';

import { getErrorMessage } from '../support/commandLine';
import { readChordSymbol, readNoteMarks } from './abcMarks';
import { removeDirectives } from './abcMetadata';
import { readClef, readKeySig, readTimeSig, spellStep } from './abcStaff';
import {
  createBarError,
  TICKS_PER_QUARTER,
  type AbcNoteItem,
  type WrittenBar,
  type WrittenEvent,
  type WrittenScore,
} from './abcTypes';
import { computeBarNumber } from './barLengths';

const TICKS_PER_WHOLE_NOTE = 4 * TICKS_PER_QUARTER;

interface ParserState {
  bars: WrittenBar[];
  clef: Clef;
  key: KeySignature;
  timeSig: string;
  tupletMultiplier: number;
  /** Pitch that an open tie carries to the next note, also across a barline. */
  tiedPitch?: { step: number; spelling: string };
  /** The remaining fields describe the bar being read. */
  events: WrittenEvent[];
  openingMarks: RepeatMarks;
  accidentalsByStep: Map<number, AccidentalName>;
}

/** Parses one single-voice tune into its bars as written. Any abcjs warning is an error. */
export function parseAbc(source: string): WrittenScore {
  const [tune] = parseOnly(removeDirectives(source));
  if (tune.warnings) throw new Error(tune.warnings[0].replace(/<[^>]+>/g, ''));
  // ABC ends a tune at an empty line, and abcjs drops what follows without a warning.
  if (/\n\s*\n/.test(source.trim())) throw new Error('an ABC tune must not contain an empty line');

  const { title, composer, tempo } = tune.metaText;
  return {
    title,
    composer,
    tempo:
      tempo?.bpm && tempo.duration
        ? { bpm: tempo.bpm, beatUnit: 4 * tempo.duration[0] }
        : undefined,
    bars: readBars(tune),
  };
}

function readBars(tune: TuneObject): WrittenBar[] {
  const state: ParserState = {
    bars: [],
    clef: 'bass',
    key: { root: 'C', acc: '', mode: '' },
    timeSig: '4/4',
    tupletMultiplier: 1,
    events: [],
    openingMarks: {},
    accidentalsByStep: new Map(),
  };
  for (const { staff: staves = [] } of tune.lines) {
    const voices = staves.flatMap((staff) => staff.voices ?? []);
    if (voices.length === 0) continue;
    if (voices.length > 1) throw new Error(`expected one voice, got ${voices.length}`);
    const { clef, key, meter } = staves[0];
    if (clef) state.clef = readClef(clef);
    if (key) state.key = key;
    if (meter) state.timeSig = readTimeSig(meter);
    voices[0].forEach((item) => readItem(state, item));
  }
  closeBar(state, { endsSection: true });
  if (state.bars.length === 0) throw new Error('the tune has no notes');
  return state.bars;
}

function readItem(state: ParserState, item: VoiceItem): void {
  try {
    if (item.el_type === 'note') state.events.push(readEvent(state, item));
    else if (item.el_type === 'bar') readBarline(state, item);
    else if (item.el_type === 'clef') state.clef = readClef(item);
    else if (item.el_type === 'key') state.key = item;
    else if (item.el_type === 'meter') state.timeSig = readTimeSig(item);
    else throw new Error(`unsupported ABC element "${item.el_type}"`);
  } catch (error) {
    throw createBarError((state.bars.at(-1)?.number ?? 0) + 1, getErrorMessage(error));
  }
}

function readEvent(state: ParserState, item: AbcNoteItem): WrittenEvent {
  if (item.gracenotes || (item.pitches?.length ?? 0) > 1) {
    throw new Error('grace notes and double stops are not supported; write one line');
  }
  state.tupletMultiplier = item.tripletMultiplier ?? state.tupletMultiplier;
  const durationTicks = Math.round(item.duration * state.tupletMultiplier * TICKS_PER_WHOLE_NOTE);
  if (item.endTriplet) state.tupletMultiplier = 1;

  const pitch = item.pitches?.[0];
  return {
    note: readNote(state, item),
    durationTicks,
    clef: state.clef,
    chordSymbol: readChordSymbol(item),
    startsTie: pitch?.startTie !== undefined,
    startsSlur: pitch?.startSlur !== undefined,
    endsSlur: pitch?.endSlur !== undefined,
  };
}

function readNote(state: ParserState, item: AbcNoteItem): WrittenEvent['note'] {
  if (!item.pitches) return null;
  const { pitch: step, accidental, startTie } = item.pitches[0];
  if (accidental) state.accidentalsByStep.set(step, accidental);
  const spelling =
    !accidental && state.tiedPitch?.step === step
      ? state.tiedPitch.spelling
      : spellStep(step, state.key, state.accidentalsByStep.get(step));
  state.tiedPitch = startTie ? { step, spelling } : undefined;

  const midi = TonalNote.get(spelling).height;
  return { midi, spelling, ...readNoteMarks(item, midi) };
}

function readBarline(state: ParserState, barline: VoiceItemBar): void {
  const { type, decoration: decorations = [], startEnding, endEnding } = barline;
  const continuedEndings = endEnding ? undefined : state.openingMarks.endings;
  closeBar(state, {
    endsSection: type !== 'bar_thin',
    repeatCount: type === 'bar_right_repeat' || type === 'bar_dbl_repeat' ? 2 : undefined,
    isFine: decorations.includes('fine'),
    jump: readJump(decorations),
  });
  // Two barlines can be adjacent, as at a line break, so unconsumed marks are kept.
  const { startsRepeat, isSegno } = state.openingMarks;
  state.openingMarks = {
    startsRepeat: startsRepeat || type === 'bar_left_repeat' || type === 'bar_dbl_repeat',
    isSegno: isSegno || decorations.includes('segno'),
    endings: startEnding?.split(',').map(Number) ?? continuedEndings,
  };
}

function readJump(decorations: VoiceItemBar['decoration']): RepeatMarks['jump'] {
  const [jump] = decorations.filter((name) => name !== 'fine' && name !== 'segno');
  if (jump === undefined) return undefined;
  if (jump === 'D.C.' || jump === 'D.C.alfine') return 'daCapo';
  if (jump === 'D.S.' || jump === 'D.S.alfine') return 'dalSegno';
  throw new Error(`unsupported decoration !${jump}! on a barline`);
}

function closeBar(state: ParserState, closingMarks: RepeatMarks & { endsSection: boolean }): void {
  if (state.events.length === 0) return;
  const { events, timeSig } = state;
  state.bars.push({
    number: computeBarNumber({ events, timeSig }, state.bars.at(-1)),
    timeSig,
    keySig: readKeySig(state.key),
    events,
    ...state.openingMarks,
    ...closingMarks,
  });
  state.events = [];
  state.openingMarks = {};
  state.accidentalsByStep.clear();
}
