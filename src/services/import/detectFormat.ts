import { isomorphicDecode } from '@exodus/bytes/encoding-lite.js';

import { ImportError, type ImportProblem } from './importProblem';

export type FileFormat = 'midi' | 'zip' | 'xml';

/** Enough for every signature below, and for an XML declaration after blank lines. */
const PREFIX_BYTE_COUNT = 512;

const FORMAT_SIGNATURES: readonly [RegExp, FileFormat][] = [
  [/^(MThd|RIFF[^]{4}RMID)/, 'midi'],
  [/^PK\x03\x04/, 'zip'],
  // An optional byte order mark, then "<"; UTF-16 puts a zero byte beside each ASCII character.
  [/^(\xef\xbb\xbf|\xff\xfe|\xfe\xff)?[\s\0]*</, 'xml'],
];

const PROBLEM_SIGNATURES: readonly [RegExp, ImportProblem][] = [
  [/^\s*$/, { kind: 'empty' }],
  [/^%PDF/, { kind: 'pdf' }],
  [/^(\x89PNG|\xff\xd8\xff|GIF8|RIFF[^]{4}WEBP|[^]{4}ftyp(hei|mif1|avif))/, { kind: 'image' }],
  [/^(RIFF|FORM|ID3|OggS|fLaC|caff|\xff[\xe2-\xfb]|[^]{4}ftyp)/, { kind: 'audio' }],
  [/^\x0fSIBELIUS/, { kind: 'project', program: 'Sibelius' }],
  [/^ENIGMA /, { kind: 'project', program: 'Finale' }],
  [/^([^]FICHIER GUITAR PRO|BCF[SZ])/, { kind: 'project', program: 'Guitar Pro' }],
];

/** Returns the first bytes of a file, one character per byte. */
export function readFilePrefix(bytes: Uint8Array): string {
  return isomorphicDecode(bytes.subarray(0, PREFIX_BYTE_COUNT));
}

/** Identifies a file by its content, because pickers report unreliable names and MIME types. */
export function detectFormat(bytes: Uint8Array): FileFormat {
  const prefix = readFilePrefix(bytes);
  const format = FORMAT_SIGNATURES.find(([signature]) => signature.test(prefix))?.[1];
  if (format) {
    return format;
  }
  const problem = PROBLEM_SIGNATURES.find(([signature]) => signature.test(prefix))?.[1];
  throw new ImportError(problem ?? { kind: 'unknownFormat' });
}
