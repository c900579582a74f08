import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { readFilePrefix } from '../detectFormat';
import { ImportError } from '../importProblem';

/** A declaration that can be read one byte per character is not UTF-16, whatever it says. */
const DECLARED_ENCODING = /^\s*<\?xml[^>]*\sencoding\s*=\s*["'](?!utf-?16)([\w.:-]+)["']/i;

/** Decodes by the byte order mark, or else the XML declaration. Hermes itself has only UTF-8. */
export function decodeXml(bytes: Uint8Array): string {
  const encoding = readEncodingLabel(readFilePrefix(bytes));
  try {
    return legacyHookDecode(bytes, encoding);
  } catch {
    throw new ImportError({ kind: 'unsupportedEncoding', encoding });
  }
}

/** Follows appendix F of XML 1.0. */
function readEncodingLabel(prefix: string): string {
  if (prefix.startsWith('<\0')) {
    return 'utf-16le';
  }
  if (prefix.startsWith('\0<')) {
    return 'utf-16be';
  }
  return DECLARED_ENCODING.exec(prefix)?.[1] ?? 'utf-8';
}
