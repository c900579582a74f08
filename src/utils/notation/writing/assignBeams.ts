import { groupAdjacent } from '../../math/groupAdjacent';
import { getChildCells, type MeterCell } from './meterTree';
import { getDurationBeats, RHYTHM_TOLERANCE_BEATS } from './noteValues';
import type { RhythmEvent } from './types';

/** A dotted quarter: the longest span that one beam of mixed or short values covers. */
const MAX_MIXED_BEAM_BEATS = 1.5;

/** Maps each beamed event of a bar to the index of its beam. */
export function assignBeams(
  events: readonly RhythmEvent[],
  meterTree: MeterCell,
): Map<RhythmEvent, number> {
  const beamIndices = new Map<RhythmEvent, number>();
  listBeams(events, meterTree).forEach((beam, beamIndex) => {
    beam.forEach((event) => beamIndices.set(event, beamIndex));
  });
  return beamIndices;
}

function listBeams(events: readonly RhythmEvent[], cell: MeterCell): RhythmEvent[][] {
  if (!events.some(isBeamable)) {
    return [];
  }
  if (canShareBeam(events, cell)) {
    const runs = groupAdjacent(
      events,
      (previous, next) => isBeamable(previous) && isBeamable(next),
    );
    return runs.filter((run) => run.length > 1);
  }
  return getChildCells(cell).flatMap((child) =>
    listBeams(
      events.filter((event) => startsInCell(event, child)),
      child,
    ),
  );
}

/** Beams show the beat. Only plain eighths are joined over a long beat or up to three quarters. */
function canShareBeam(events: readonly RhythmEvent[], cell: MeterCell): boolean {
  if (cell.beatCount === 1) {
    return (
      getDurationBeats(cell) <= MAX_MIXED_BEAM_BEATS ||
      events.filter(isBeamable).every(isPlainEighth)
    );
  }
  const hasQuarterBeats = getDurationBeats(cell) === cell.beatCount;
  return hasQuarterBeats && cell.beatCount <= 3 && events.every(isPlainEighth);
}

function startsInCell(event: RhythmEvent, cell: MeterCell): boolean {
  const beat = event.startBeat + RHYTHM_TOLERANCE_BEATS;
  return beat >= cell.startBeat && beat < cell.endBeat;
}

function isBeamable(event: RhythmEvent): boolean {
  return event.noteIndex !== null && event.value.denominator >= 8;
}

function isPlainEighth(event: RhythmEvent): boolean {
  return (
    isBeamable(event) && event.value.denominator === 8 && !event.value.isDotted && !event.tuplet
  );
}
