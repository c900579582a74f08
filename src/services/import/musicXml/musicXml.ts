import { assertBarCount, assertNoteCount } from '@/utils/arrangement/limits';
import { countNotes } from '@/utils/arrangement/partNotes';
import type { MeasureDirections, NotatedPart, SourceMeasure } from '@/utils/arrangement/types';
import type { CooperativeTask } from '@/utils/async/cooperativeTask';

import { ImportError } from '../importProblem';
import { isCelloPart } from '../parts';
import type { ScoreFile } from '../types';
import { decodeXml } from './decodeXml';
import { mayContainDirections, readDirections } from './directions';
import { type IndexedPart, indexDocument } from './documentIndex';
import { readHeader } from './header';
import { createPartState, readMeasure } from './measure';
import { parseXmlFragment } from './xmlElement';

interface PartSource {
  xml: string;
  part: IndexedPart;
  /** Programs write tempo marks, D.C., D.S. and often endings in the top part only. */
  topPart: IndexedPart;
  isCello: boolean;
}

/** Opens an uncompressed partwise or timewise MusicXML document. */
export async function openMusicXmlFile(
  bytes: Uint8Array,
  task: CooperativeTask,
): Promise<ScoreFile> {
  const xml = decodeXml(bytes);
  const index = await indexDocument(xml, task);
  const { title, composer, instrumentsByPartId } = readHeader(parseXmlFragment(index.headerXml));
  const parts = index.parts.map(({ id, pitchCount }) => ({
    ...(instrumentsByPartId.get(id) ?? { name: '', program: null }),
    pitchCount,
  }));
  return {
    title,
    composer,
    parts,
    readPart(partIndex, partTask) {
      const isCello = isCelloPart(parts[partIndex]);
      const part = index.parts[partIndex];
      return readPart({ xml, part, topPart: index.parts[0], isCello }, partTask);
    },
  };
}

async function readPart(source: PartSource, task: CooperativeTask): Promise<NotatedPart> {
  const { xml, part, isCello } = source;
  const measureCount = part.measureRanges.length;
  assertBarCount(measureCount);
  assertNoteCount(part.pitchCount - part.exclusionCount);
  const state = createPartState(isCello);
  const measures: SourceMeasure[] = [];
  let noteCount = 0;

  for (let index = 0; index < measureCount; index++) {
    try {
      const measure = readMeasure(parseXmlFragment(getMeasureXml(xml, part, index)), state);
      const directions = { ...readTopPartDirections(source, index), ...measure.directions };
      measures.push({ ...measure, directions });
    } catch (error) {
      throw new ImportError({ kind: 'malformed', barNumber: index + 1 }, String(error));
    }
    noteCount += countNotes(measures[index]);
    assertNoteCount(noteCount);
    if (task.shouldYield()) {
      await task.yieldProgress(index / measureCount);
    }
  }
  return {
    kind: 'notated',
    measures,
    isCello,
    graceNoteCount: state.graceNoteCount,
    cueNoteCount: state.cueNoteCount,
    hasMeter: state.attributes.timeSig !== null,
    hasKeyMode: state.attributes.mode !== '',
  };
}

function readTopPartDirections(
  { xml, part, topPart }: PartSource,
  index: number,
): MeasureDirections {
  const measureXml = part === topPart ? '' : getMeasureXml(xml, topPart, index);
  return mayContainDirections(measureXml) ? readDirections(parseXmlFragment(measureXml)) : {};
}

function getMeasureXml(xml: string, part: IndexedPart, index: number): string {
  const range = part.measureRanges[index];
  return range ? xml.slice(range.startOffset, range.endOffset) : '';
}
