import { type PartLengthUnit, PartTooLongError } from '@/utils/arrangement/limits';

import { BYTES_PER_MEGABYTE, MAX_DECOMPRESSED_BYTES, MAX_FILE_BYTES } from './limits';

export type NotationProgram = 'MuseScore' | 'Sibelius' | 'Finale' | 'Dorico' | 'Guitar Pro';

export type ImportProblem =
  | { kind: 'inaccessible' }
  | { kind: 'empty' }
  | { kind: 'fileTooLarge' }
  | { kind: 'archiveTooLarge' }
  | { kind: 'pdf' }
  | { kind: 'image' }
  | { kind: 'audio' }
  | { kind: 'project'; program: NotationProgram }
  | { kind: 'unknownFormat' }
  | { kind: 'unsupportedEncoding'; encoding: string }
  | { kind: 'truncated' }
  | { kind: 'malformed'; barNumber?: number }
  | { kind: 'noNotes' }
  | { kind: 'partTooLong'; unit: PartLengthUnit; maxCount: number };

export class ImportError extends Error {
  constructor(
    readonly problem: ImportProblem,
    message: string = problem.kind,
  ) {
    super(message);
    this.name = 'ImportError';
  }
}

/** An error of the ZIP or XML library has no cause of ours, and means that the file is malformed. */
export function getImportProblem(error: unknown): ImportProblem {
  if (error instanceof ImportError) {
    return error.problem;
  }
  if (error instanceof PartTooLongError) {
    return { kind: 'partTooLong', unit: error.unit, maxCount: error.maxCount };
  }
  return { kind: 'malformed' };
}

const SMALLER_EXPORT_ADVICE = 'Export one movement, or only the cello part, and try again.';
const SCANNING_ADVICE =
  'Export MusicXML from the program that made it, or read it with a music-scanning app that saves MusicXML.';

/** Returns the cause and what to do next, in the player's words. */
export function describeImportProblem(problem: ImportProblem): string {
  switch (problem.kind) {
    case 'inaccessible':
      return 'The file wouldn’t open. If it is in cloud storage, download it to this device first.';
    case 'empty':
      return 'The file is empty. Download or export it again.';
    case 'fileTooLarge':
      return `The file is larger than ${MAX_FILE_BYTES / BYTES_PER_MEGABYTE} MB. Export compressed MusicXML (.mxl) from your notation program, which is much smaller. PDFs and recordings can’t be imported.`;
    case 'archiveTooLarge':
      return `The score unpacks to more than ${MAX_DECOMPRESSED_BYTES / BYTES_PER_MEGABYTE} MB. ${SMALLER_EXPORT_ADVICE}`;
    case 'pdf':
      return `This is a PDF, which holds a picture of the music and not its notes. ${SCANNING_ADVICE}`;
    case 'image':
      return `This is a picture, so it holds no notes to read. ${SCANNING_ADVICE}`;
    case 'audio':
      return 'This is a recording, not a score. Look for a MusicXML or MIDI version of the piece, export one from your music program, or hum the tune instead.';
    case 'project':
      return `This is a ${problem.program} project. Open it in ${problem.program}, choose File, then Export, then MusicXML, and import that file.`;
    case 'unknownFormat':
      return 'This isn’t a MIDI or MusicXML file. Choose one that ends in .mid, .midi, .musicxml, .xml or .mxl.';
    case 'unsupportedEncoding':
      return `Its text is saved as ${problem.encoding}, which Endpin can’t read. Export it again as UTF-8.`;
    case 'truncated':
      return 'The file stops part of the way through. Download or export it again.';
    case 'malformed':
      return `The file is damaged${problem.barNumber === undefined ? '' : ` around bar ${problem.barNumber}`}. Download or export it again.`;
    case 'noNotes':
      return 'There are no pitched notes to play, only rests or drums.';
    case 'partTooLong':
      return `This part has more than ${problem.maxCount.toLocaleString('en-GB')} ${problem.unit}, counting its repeats. Export one movement at a time.`;
  }
}
