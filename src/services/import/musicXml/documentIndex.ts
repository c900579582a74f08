import type { CooperativeTask } from '@/utils/async/cooperativeTask';

import { ImportError } from '../importProblem';

export interface IndexedPart {
  id: string;
  /** Offsets of the content of each of the part's measures in the document. */
  measureRanges: { startOffset: number; endOffset: number }[];
  pitchCount: number;
  /** Tie, grace and cue marks. Each can make at most one pitch something other than a new note. */
  exclusionCount: number;
}

export interface DocumentIndex {
  /** The children of the root element that precede the music: titles and the part list. */
  headerXml: string;
  parts: IndexedPart[];
}

interface Tag {
  name: string;
  text: string;
  isOpening: boolean;
  /** An empty-element tag both opens and closes. */
  isClosing: boolean;
  startOffset: number;
  endOffset: number;
}

const STRUCTURE_TOKEN =
  /<(?:\/?(part|measure|score-partwise|score-timewise)|(pitch|tied?|grace|cue|museScore))[\s/>]|<!--|<!\[CDATA\[|<\?/;
/** Sections whose text may look like tags. */
const SECTION_TERMINATORS: Readonly<Record<string, string>> = {
  '<!--': '-->',
  '<![CDATA[': ']]>',
  '<?': '?>',
};
const EXCLUSION_NAMES = ['tie', 'tied', 'grace', 'cue'];
const ID_ATTRIBUTE = /\sid\s*=\s*["']([^"']*)/;

/**
 * Locates every measure of every part without parsing it, so that the XML parser, which is many
 * times slower, sees only the part that the player chooses.
 */
export async function indexDocument(xml: string, task: CooperativeTask): Promise<DocumentIndex> {
  const readTag = createTagReader(xml);
  const rootTag = readRootTag(readTag);
  // A partwise score nests measures in parts, and a timewise score parts in measures.
  const innerName = rootTag.name === 'score-partwise' ? 'measure' : 'part';
  const outerName = innerName === 'measure' ? 'part' : 'measure';
  const parts = new Map<string, IndexedPart>();
  let part: IndexedPart | undefined;
  let contentOffset: number | null = null;
  let tag = readTag();
  const headerXml = xml.slice(rootTag.endOffset, tag?.startOffset);

  for (; tag && tag.name !== rootTag.name; tag = readTag()) {
    if (tag.name === 'part' && tag.isOpening) {
      part = getPart(parts, ID_ATTRIBUTE.exec(tag.text)?.[1] ?? '');
    }
    if (tag.name !== outerName) {
      const isMeasureStart = tag.name === innerName && tag.isOpening;
      if (!part || isMeasureStart !== (contentOffset === null)) {
        throw new SyntaxError(`unexpected ${tag.text} at offset ${tag.startOffset}`);
      }
      contentOffset = applyContentTag(part, tag, contentOffset ?? tag.endOffset);
    }
    if (task.shouldYield()) {
      await task.yieldProgress(tag.endOffset / xml.length);
    }
  }
  if (!tag || contentOffset !== null) {
    throw new ImportError({ kind: 'truncated' });
  }
  return { headerXml, parts: Array.from(parts.values()) };
}

/** Records a tag of the measure that starts at `startOffset`; returns null once that has closed. */
function applyContentTag(part: IndexedPart, tag: Tag, startOffset: number): number | null {
  if (tag.name === 'pitch') {
    part.pitchCount += 1;
  } else if (EXCLUSION_NAMES.includes(tag.name)) {
    part.exclusionCount += 1;
  } else if (tag.isClosing) {
    part.measureRanges.push({ startOffset, endOffset: Math.max(startOffset, tag.startOffset) });
    return null;
  }
  return startOffset;
}

function getPart(parts: Map<string, IndexedPart>, id: string): IndexedPart {
  const part = parts.get(id) ?? { id, measureRanges: [], pitchCount: 0, exclusionCount: 0 };
  parts.set(id, part);
  return part;
}

function readRootTag(readTag: () => Tag | null): Tag {
  const tag = readTag();
  if (tag?.name === 'museScore') {
    throw new ImportError({ kind: 'project', program: 'MuseScore' });
  }
  if (!tag?.name.startsWith('score-')) {
    throw new ImportError({ kind: 'unknownFormat' });
  }
  return tag;
}

/** Returns a function that gives the next structural tag, or null at the end of `xml`. */
function createTagReader(xml: string): () => Tag | null {
  const pattern = new RegExp(STRUCTURE_TOKEN, 'g');
  return () => {
    for (let match = pattern.exec(xml); match; match = pattern.exec(xml)) {
      const name = match[1] ?? match[2];
      const terminator = name ? '>' : SECTION_TERMINATORS[match[0]];
      const terminatorOffset = xml.indexOf(terminator, match.index);
      if (terminatorOffset === -1) {
        return null;
      }
      const endOffset = terminatorOffset + terminator.length;
      pattern.lastIndex = endOffset;
      if (name) {
        const text = xml.slice(match.index, endOffset);
        const isOpening = !text.startsWith('</');
        const isClosing = !isOpening || text.endsWith('/>');
        return { name, text, isOpening, isClosing, startOffset: match.index, endOffset };
      }
    }
    return null;
  };
}
