import { clampValue, computeSum } from '../../math/statistics';
import { formatAccidentals } from '../../music/keys';
import { formatPitchClass } from '../../music/spelling';
import { getSignDrawing } from '../drawing/drawSign';
import { estimateLabelWidth, NOTEHEAD_WIDTH } from '../metrics';
import type { NotationOptions } from '../types';
import { formatFingerMark } from '../writing/fingerMarks';
import { MIN_VALUE_BEATS } from '../writing/noteValues';
import type { AccidentalSign, WrittenBar, WrittenEvent } from '../writing/types';
import { listBarEndSigns, listClefChange } from './signs';
import type { Column, Sign } from './types';

export const SIGN_GAP = 6;
/** From the last sign of a group to the next note. */
export const SIGN_CLEARANCE = 8;

/** Keeps the ledger lines of neighbouring notes apart. */
const NOTE_GAP = 5;
const LABEL_GAP = 2;
const CHORD_GAP = 6;
const WHOLE_NOTE_WIDTH = 18;
const DOT_WIDTH = 7;
const FLAG_WIDTH = 9;
/** Leaves room for a visible tie between two short notes. */
const TIE_WIDTH = 6;
const BAR_REST_WIDTH = 36;
const MULTI_BAR_REST_WIDTH = 80;
const ACCIDENTAL_WIDTHS: Readonly<Record<AccidentalSign, number>> = {
  bb: 19,
  b: 11,
  n: 10,
  '#': 12,
  '##': 13,
};

/** Each doubling of the duration widens a note by a third, up to a dotted whole note. */
const QUARTER_ADVANCE = 27;
const ADVANCE_EXPONENT = 0.42;
const MAX_SPACED_BEATS = 6;

export function measureColumns(
  { events, nextStaff }: WrittenBar,
  options: NotationOptions,
): Column[] {
  return events.map((event, index) => {
    const nextEvent = events[index + 1];
    const signs = nextEvent
      ? listClefChange(event.staff, nextEvent.staff)
      : listBarEndSigns(event.staff, nextStaff);
    const accidentalWidth = event.note?.accidental ? ACCIDENTAL_WIDTHS[event.note.accidental] : 0;
    const labelOverhang = measureLabelOverhang(event, options);
    const spacedBeats = clampValue(event.durationBeats, MIN_VALUE_BEATS, MAX_SPACED_BEATS);
    return {
      event,
      leadWidth: Math.max(accidentalWidth, labelOverhang),
      minAdvance: Math.max(
        measureSymbol(event) + NOTE_GAP,
        NOTEHEAD_WIDTH + NOTE_GAP + labelOverhang,
        computeSum(event.chordSymbols.map(measureChordSymbol)),
      ),
      idealAdvance: QUARTER_ADVANCE * spacedBeats ** ADVANCE_EXPONENT,
      signs,
      signsWidth: measureSigns(signs),
    };
  });
}

/** Returns the width of a group of signs, including the clearance after it. */
export function measureSigns(signs: readonly Sign[]): number {
  if (signs.length === 0) {
    return 0;
  }
  const inkWidth = computeSum(signs.map((sign) => getSignDrawing(sign).bounds.right));
  return inkWidth + SIGN_GAP * (signs.length - 1) + SIGN_CLEARANCE;
}

export function measureChordSymbol(symbol: string): number {
  return estimateLabelWidth('chord', formatAccidentals(symbol)) + CHORD_GAP;
}

function measureSymbol({ note, value, beamIndex, restBarCount }: WrittenEvent): number {
  if (restBarCount > 0) {
    return restBarCount > 1 ? MULTI_BAR_REST_WIDTH : BAR_REST_WIDTH;
  }
  const hasFlag = beamIndex === null && value.denominator >= (note ? 8 : 32);
  return (
    (value.denominator === 1 ? WHOLE_NOTE_WIDTH : NOTEHEAD_WIDTH) +
    (hasFlag ? FLAG_WIDTH : 0) +
    (value.isDotted ? DOT_WIDTH : 0) +
    (note?.isTiedToNext ? TIE_WIDTH : 0)
  );
}

/** Returns the extra space that a label centred on the notehead needs on each side. */
function measureLabelOverhang({ note }: WrittenEvent, options: NotationOptions): number {
  if (note === null || note.isTiedFromPrevious) {
    return 0;
  }
  const fingerMark = options.showFingers ? formatFingerMark(note.source) : null;
  const labelWidth = Math.max(
    fingerMark === null ? 0 : estimateLabelWidth('finger', fingerMark),
    options.showNoteNames ? estimateLabelWidth('noteName', formatPitchClass(note.spelling)) : 0,
  );
  return Math.max(0, (labelWidth + LABEL_GAP - NOTEHEAD_WIDTH - NOTE_GAP) / 2);
}
