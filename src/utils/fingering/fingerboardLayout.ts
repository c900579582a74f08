import type { Finger, StringName } from '../music/types';
import { getStringLengthFraction } from './handShapes';
import { FINGERS, listPlacements, type FingeredNote, type Placement } from './placements';

/** The visible part of the fingerboard, in semitones from the nut. */
export interface Viewport {
  startOffset: number;
  endOffset: number;
}

export interface FingerMarker {
  /** Stays the same while a finger moves, so that its marker can be animated. */
  key: string;
  string: StringName;
  offset: number;
  /** 0 is the open string when `offset` is 0, and the thumb otherwise. */
  finger: Finger;
  isHarmonic: boolean;
  /** The finger that plays, another finger of the hand, or a location that a lesson points out. */
  role: 'active' | 'idle' | 'marked';
}

export interface FingerboardLayout {
  viewport: Viewport;
  markers: FingerMarker[];
}

/** Wide enough for an extended hand with a margin, narrow enough to keep its markers apart. */
const VIEWPORT_SEMITONES = 8;
/** The viewport leaves the nut once the first finger would be further than this from its start. */
const MAX_LEADING_SEMITONES = 3;
/** Marked locations are drawn with the nut in view when the lowest is within first position. */
const MAX_MARKED_OFFSET_NEAR_NUT = 5;

/** Shows the hand that plays `note`, or, when `markedNotes` has any, those locations and `note`. */
export function layOutFingerboard(
  note: FingeredNote | null,
  markedNotes: readonly FingeredNote[],
): FingerboardLayout {
  if (markedNotes.length > 0) {
    const markers = listLocationMarkers(note, markedNotes);
    return { viewport: fitViewport(markers.map((marker) => marker.offset)), markers };
  }
  const placements = note ? listHandPlacements(note) : [];
  const positionOffset = placements[0]?.hand.positionOffset ?? 0;
  const startOffset = Math.max(0, positionOffset - MAX_LEADING_SEMITONES);
  return {
    viewport: { startOffset, endOffset: startOffset + VIEWPORT_SEMITONES },
    markers: listHandMarkers(placements, note?.harmonicOffset !== undefined),
  };
}

/** Maps an offset to its physical position along the viewport: 0 at the start and 1 at the end. */
export function getViewportFraction(offset: number, { startOffset, endOffset }: Viewport): number {
  return (
    getStringLengthFraction(offset - startOffset) / getStringLengthFraction(endOffset - startOffset)
  );
}

/** Returns the smallest distance between two markers on one string, as a viewport fraction. */
export function getMinMarkerSpacing({ markers, viewport }: FingerboardLayout): number {
  const spacings = markers.flatMap((marker) =>
    markers
      .filter((other) => other.string === marker.string && other.offset > marker.offset)
      .map(
        (other) =>
          getViewportFraction(other.offset, viewport) -
          getViewportFraction(marker.offset, viewport),
      ),
  );
  return Math.min(1, ...spacings);
}

/** A note that names no extension is played with the closed hand wherever that is possible. */
function listHandPlacements(note: FingeredNote): readonly Placement[] {
  const placements = listPlacements(note);
  const matchingPlacements = placements.filter(({ hand }) => hand.extension === note.extension);
  return matchingPlacements.length > 0 ? matchingPlacements : placements;
}

/** Above the neck one note fits several hand shapes; only fingers common to all are shown. */
function listHandMarkers(placements: readonly Placement[], isHarmonic: boolean): FingerMarker[] {
  if (placements.length === 0) {
    return [];
  }
  const [{ string, hand, offset: activeOffset }] = placements;
  const markers: FingerMarker[] = [];
  if (activeOffset === 0) {
    markers.push({ key: 'open', string, offset: 0, finger: 0, isHarmonic, role: 'active' });
  }
  hand.fingerOffsets.forEach((offset, index) => {
    if (
      offset !== null &&
      placements.every((other) => other.hand.fingerOffsets[index] === offset)
    ) {
      const isActive = offset === activeOffset;
      markers.push({
        key: `finger-${index}`,
        string,
        offset,
        finger: FINGERS[index],
        isHarmonic: isHarmonic && isActive,
        role: isActive ? 'active' : 'idle',
      });
    }
  });
  return markers;
}

function listLocationMarkers(
  activeNote: FingeredNote | null,
  markedNotes: readonly FingeredNote[],
): FingerMarker[] {
  const markersByKey = new Map<string, FingerMarker>();
  for (const note of activeNote ? [...markedNotes, activeNote] : markedNotes) {
    for (const { string, offset, finger } of listPlacements(note).slice(0, 1)) {
      const key = `${string}-${offset}`;
      const isHarmonic = note.harmonicOffset !== undefined;
      const role = note === activeNote ? 'active' : 'marked';
      markersByKey.set(key, { key, string, offset, finger, isHarmonic, role });
    }
  }
  return [...markersByKey.values()];
}

function fitViewport(offsets: readonly number[]): Viewport {
  const stoppedOffsets = offsets.filter((offset) => offset > 0);
  const minOffset = stoppedOffsets.length > 0 ? Math.min(...stoppedOffsets) : 0;
  const startOffset =
    minOffset <= MAX_MARKED_OFFSET_NEAR_NUT ? 0 : minOffset - MAX_LEADING_SEMITONES;
  const endOffsets = stoppedOffsets.map((offset) => offset + 2);
  return { startOffset, endOffset: Math.max(startOffset + VIEWPORT_SEMITONES, ...endOffsets) };
}
