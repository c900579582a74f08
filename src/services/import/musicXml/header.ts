import { normalizeText } from '../normalize';
import { CELLO_PROGRAM } from '../parts';
import type { PartSummary } from '../types';
import { findChild, findChildren, getChildText, type XmlElement } from './xmlElement';

export interface ScoreHeader {
  title: string;
  composer: string;
  instrumentsByPartId: Map<string, Pick<PartSummary, 'name' | 'program'>>;
}

/** What notation programs write when the author gave no title or composer. */
const PLACEHOLDER_TEXT = /^(title|untitled( score)?|composer( \/ arranger)?)$/i;

export function readHeader(header: XmlElement): ScoreHeader {
  const creators = findChildren(findChild(header, 'identification'), 'creator');
  const scoreParts = findChildren(findChild(header, 'part-list'), 'score-part');
  return {
    title: findMeaningfulText([
      getChildText(findChild(header, 'work'), 'work-title'),
      getChildText(header, 'movement-title'),
      getCreditText(header, 'title'),
    ]),
    composer: findMeaningfulText([
      creators.find((creator) => creator.attributes.type === 'composer')?.text ?? '',
      getCreditText(header, 'composer'),
    ]),
    instrumentsByPartId: new Map(
      scoreParts.map((scorePart) => [scorePart.attributes.id ?? '', readInstrument(scorePart)]),
    ),
  };
}

function readInstrument(scorePart: XmlElement): Pick<PartSummary, 'name' | 'program'> {
  // MusicXML numbers programs from 1.
  const programNumber = Number(
    getChildText(findChild(scorePart, 'midi-instrument'), 'midi-program'),
  );
  // Some files give no program, and a part may be named only "Solo".
  const sound = getChildText(findChild(scorePart, 'score-instrument'), 'instrument-sound');
  const soundProgram = sound.startsWith('strings.cello') ? CELLO_PROGRAM : null;
  return {
    name: normalizeText(getChildText(scorePart, 'part-name')),
    program: soundProgram ?? (programNumber >= 1 ? programNumber - 1 : null),
  };
}

function getCreditText(header: XmlElement, creditType: string): string {
  const credit = findChildren(header, 'credit').find(
    (element) => getChildText(element, 'credit-type') === creditType,
  );
  return getChildText(credit, 'credit-words');
}

function findMeaningfulText(candidates: readonly string[]): string {
  return candidates.map(normalizeText).find((text) => text && !PLACEHOLDER_TEXT.test(text)) ?? '';
}
