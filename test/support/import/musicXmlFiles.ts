import { TextEncoder } from '@exodus/bytes/encoding-lite.js';
import JSZip from 'jszip';
import { Note as TonalNote } from 'tonal';

const DIVISIONS = 12;

interface PartOptions {
  name?: string;
  /** Children of the opening `<attributes>`, after `<divisions>`. */
  attributes?: string;
  measures: string[];
}

/** Writes one `<note>`. `name` is a pitch such as "F#3", or "r" for a rest. */
export function formatNoteXml(name: string, durationBeats = 1, children = ''): string {
  const { letter, alt, oct } = TonalNote.get(name);
  const pitch =
    name === 'r'
      ? '<rest/>'
      : `<pitch><step>${letter}</step><alter>${alt}</alter><octave>${oct}</octave></pitch>`;
  return `<note>${pitch}<duration>${durationBeats * DIVISIONS}</duration>${children}</note>`;
}

/** Writes "D3 r:0.5 G2+D3:2": a note, rest or chord, then its quarter notes (default 1). */
export function formatNotesXml(melody: string): string {
  return melody
    .split(' ')
    .flatMap((token) => {
      const [names, duration = '1'] = token.split(':');
      return names
        .split('+')
        .map((name, index) => formatNoteXml(name, Number(duration), index > 0 ? '<chord/>' : ''));
    })
    .join('');
}

/** Writes a partwise score. `header` goes before the part list. */
export function formatScoreXml(parts: PartOptions[], header = ''): string {
  const scoreParts = parts.map(
    ({ name = 'Cello' }, index) =>
      `<score-part id="P${index}"><part-name>${name}</part-name></score-part>`,
  );
  const bodies = parts.map(({ attributes = '', measures }, partIndex) => {
    const opening = `<attributes><divisions>${DIVISIONS}</divisions>${attributes}</attributes>`;
    const lines = measures.map(
      (content, index) =>
        `<measure number="${index + 1}">${index === 0 ? opening : ''}${content}</measure>`,
    );
    return `<part id="P${partIndex}">\n${lines.join('\n')}\n</part>`;
  });
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<score-partwise version="4.0">',
    `${header}<part-list>${scoreParts.join('')}</part-list>`,
    ...bodies,
    '</score-partwise>',
  ].join('\n');
}

export function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** Returns a one-part MusicXML file for a melody whose measures are separated by " | ". */
export function createMusicXmlFile(melody: string, header = ''): Uint8Array {
  return encodeUtf8(
    formatScoreXml([{ measures: melody.split(' | ').map(formatNotesXml) }], header),
  );
}

export function createZipFile(entries: Record<string, string | Uint8Array>): Promise<Uint8Array> {
  const archive = new JSZip();
  Object.entries(entries).forEach(([path, content]) => archive.file(path, content));
  return archive.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}

export function createMxlFile(score: string | Uint8Array): Promise<Uint8Array> {
  return createZipFile({
    'META-INF/container.xml':
      '<container><rootfiles><rootfile full-path="score.xml"/></rootfiles></container>',
    'cover.xml': '<cover/>',
    'score.xml': score,
  });
}
