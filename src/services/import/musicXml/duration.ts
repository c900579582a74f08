import {
  findChild,
  findChildren,
  getChildNumber,
  getChildText,
  type XmlElement,
} from './xmlElement';

const NOTE_TYPES = ['whole', 'half', 'quarter', 'eighth', '16th', '32nd', '64th', '128th'];

/** Returns the length of a note type in quarter notes, or undefined for an unknown type. */
export function getNoteTypeBeats(type: string, dotCount: number): number | undefined {
  const typeIndex = NOTE_TYPES.indexOf(type);
  return typeIndex === -1 ? undefined : (4 / 2 ** typeIndex) * (2 - 1 / 2 ** dotCount);
}

/** Reads the length of a `<note>`, `<forward>` or `<backup>` in quarter notes. */
export function readDurationBeats(element: XmlElement, divisionsPerQuarter: number): number {
  if (findChild(element, 'grace')) {
    return 0;
  }
  const duration = getChildNumber(element, 'duration');
  if (duration === undefined || duration < 0) {
    throw new RangeError(`<${element.name}> must have a non-negative duration, got ${duration}`);
  }
  // A triplet eighth may be rounded to 85 of 256 divisions, and the error adds up over a bar.
  const tupletBeats = readTupletBeats(element);
  const isRounded =
    tupletBeats !== undefined && Math.abs(tupletBeats * divisionsPerQuarter - duration) < 1;
  return isRounded ? tupletBeats : duration / divisionsPerQuarter;
}

/** Returns undefined unless the note is in a tuplet. */
function readTupletBeats(note: XmlElement): number | undefined {
  const modification = findChild(note, 'time-modification');
  const actualCount = getChildNumber(modification, 'actual-notes') ?? 0;
  const normalCount = getChildNumber(modification, 'normal-notes') ?? 0;
  if (actualCount <= 0 || normalCount <= 0) {
    return undefined;
  }
  const writtenBeats = getNoteTypeBeats(
    getChildText(note, 'type'),
    findChildren(note, 'dot').length,
  );
  return writtenBeats && (writtenBeats * normalCount) / actualCount;
}
