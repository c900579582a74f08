import { normalizeText } from '../normalize';
import { CELLO_PROGRAM, isCelloName } from '../parts';
import type { PartSummary } from '../types';
import { findChild, findChildren, getChildText, type XmlElement } from './xmlElement';

export interface ScoreHeader {
  title: string;
  composer: string;
  instrumentsByPartId: Map<string, Pick<PartSummary, 'name' | 'program'>>;
}

/** What notation programs write when the author gave no title, composer or part name. */
const PLACEHOLDER_TEXT =
  /^(title|untitled( score| project \d+)?|flow \d+|composer( \/ arranger)?|music21( fragment)?|musicxml part)$/i;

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
  const instrument = findChild(scorePart, 'score-instrument');
  const isCello = [
    getChildText(instrument, 'instrument-sound'),
    getChildText(instrument, 'instrument-name'),
    getChildText(scorePart, 'part-abbreviation'),
  ].some(isCelloName);
  const program = programNumber >= 1 ? programNumber - 1 : null;
  return {
    name: findMeaningfulText([getChildText(scorePart, 'part-name')]),
    program: isCello ? CELLO_PROGRAM : program,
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
