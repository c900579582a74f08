import { getPlacementCost } from '../fingering/costs';
import type { HandShape } from '../fingering/handShapes';
import { listPlacements, type FingeredNote, type Placement } from '../fingering/placements';
import { parseKeySig } from '../music/keys';
import { OPEN_STRING_MIDI, STRING_NAMES } from '../music/tuning';
import type { StringName } from '../music/types';
import type { PhraseRole } from './drillPhrases';
import type { LocationStatistics } from './intonation';
import { isInKey } from './locationKey';
import { getLocationOffset } from './pitchSamples';

/** A neighbour further than a sixth from the target would break the line of the tune. */
const MAX_NEIGHBOR_SEMITONES = 9;

/**
 * Chooses the notes of a phrase around `target`. Every other note is an open string, or a location
 * that the player has shown to be in tune and can reach without leaving the target's position.
 */
export function assignRoles(
  target: LocationStatistics,
  locations: readonly LocationStatistics[],
  keySig: string,
): Record<PhraseRole, FingeredNote> {
  const { hand } = findUsualPlacement(target, locations);
  const neighbors = listReliableNotes(target, locations, hand)
    .filter(({ midi }) => isInKey(midi, keySig))
    .filter(({ midi }) => Math.abs(midi - target.midi) <= MAX_NEIGHBOR_SEMITONES);
  const lowerNotes = neighbors.filter(({ midi }) => midi < target.midi).reverse();
  const upperNotes = neighbors.filter(({ midi }) => midi > target.midi);
  const openNote = createOpenNote(target.string, hand);
  const lowerNote = lowerNotes[0] ?? openNote;
  const secondLowerNote = lowerNotes[1] ?? openNote;
  const tonicString = STRING_NAMES.find((string) => string === parseKeySig(keySig).tonic);

  // With nothing reliable above the target, the phrase is mirrored below it.
  return {
    T: createStoppedNote(target, hand),
    O: openNote,
    L: lowerNote,
    LL: secondLowerNote,
    U: upperNotes[0] ?? lowerNote,
    UU: upperNotes[1] ?? upperNotes[0] ?? secondLowerNote,
    H: createOpenNote(tonicString ?? target.string, hand),
  };
}

/** Lists the ways to play `location` with its usual finger. */
export function listLocationPlacements(location: LocationStatistics): readonly Placement[] {
  const { midi, string, finger, isThumb } = location;
  return listPlacements({ midi, string, finger, isThumb, position: null });
}

/** A stored note has no position, so infer it: the hand shape with the fewest unplayed fingers. */
function findUsualPlacement(
  target: LocationStatistics,
  locations: readonly LocationStatistics[],
): Placement {
  const countUnplayedFingers = ({ hand }: Placement): number =>
    hand.fingerOffsets.filter(
      (offset, finger) =>
        offset !== null &&
        !locations.some(
          (location) => location.finger === finger && getLocationOffset(location) === offset,
        ),
    ).length;

  return [...listLocationPlacements(target)].sort(
    (left, right) =>
      countUnplayedFingers(left) - countUnplayedFingers(right) ||
      getPlacementCost(left) - getPlacementCost(right),
  )[0];
}

/** Lists one note per pitch, ascending, on the target's string and those beside it. */
function listReliableNotes(
  target: LocationStatistics,
  locations: readonly LocationStatistics[],
  hand: HandShape,
): FingeredNote[] {
  const nearStrings = STRING_NAMES.filter(
    (_, index) => Math.abs(index - STRING_NAMES.indexOf(target.string)) <= 1,
  );
  const stoppedNotes = locations
    .filter((location) => location.status === 'inTune' && nearStrings.includes(location.string))
    .map((location) => createStoppedNote(location, hand))
    .filter((note) => listPlacements(note).some((placement) => placement.hand === hand));
  const openNotes = nearStrings.map((string) => createOpenNote(string, hand));
  const notesByMidi = new Map([...stoppedNotes, ...openNotes].map((note) => [note.midi, note]));
  return [...notesByMidi.values()].sort((left, right) => left.midi - right.midi);
}

function createStoppedNote(location: LocationStatistics, hand: HandShape): FingeredNote {
  const { midi, string, finger, isThumb } = location;
  const { position, positionOffset } = hand;
  return { midi, string, finger, position, positionOffset, ...(isThumb && { isThumb }) };
}

function createOpenNote(string: StringName, { position, positionOffset }: HandShape): FingeredNote {
  return { midi: OPEN_STRING_MIDI[string], string, finger: 0, position, positionOffset };
}
