import type { SourceNote } from '@/utils/arrangement/types';
import { FINGERS } from '@/utils/fingering/placements';
import { STRING_NAMES } from '@/utils/music/tuning';

import { findChild, findChildren, getChildText, type XmlElement } from './xmlElement';

type Bowing = Pick<SourceNote, 'bow' | 'articulation'>;
type Fingering = Pick<SourceNote, 'finger' | 'string' | 'isThumb'>;

const GROUP_NAMES = ['technical', 'articulations'];
const BOWINGS: ReadonlyMap<string, Bowing> = new Map([
  ['down-bow', { bow: 'down' }],
  ['up-bow', { bow: 'up' }],
  ['staccato', { articulation: 'staccato' }],
  ['staccatissimo', { articulation: 'staccato' }],
  ['spiccato', { articulation: 'staccato' }],
  ['tenuto', { articulation: 'tenuto' }],
  ['accent', { articulation: 'accent' }],
  ['strong-accent', { articulation: 'accent' }],
]);

/** Lists the marks of a note, with those inside `<technical>` and `<articulations>` flattened. */
export function listNotations(note: XmlElement): XmlElement[] {
  return findChildren(note, 'notations')
    .flatMap((notations) => notations.children)
    .flatMap((mark) => (GROUP_NAMES.includes(mark.name) ? mark.children : mark));
}

/** `<tie>` gives the sound and `<tied>` the engraving; some programs write only one of them. */
export function hasTieStart(note: XmlElement, notations: readonly XmlElement[]): boolean {
  return note.children.some(isTieStart) || notations.some(isTieStart);
}

export function readHarmonicSign(
  note: XmlElement,
  notations: readonly XmlElement[],
): SourceNote['harmonicSign'] {
  const harmonic = notations.find((mark) => mark.name === 'harmonic');
  if (getChildText(note, 'notehead') === 'diamond' || findChild(harmonic, 'touching-pitch')) {
    return 'diamond';
  }
  return harmonic && 'circle';
}

export function readBowing(notations: readonly XmlElement[]): Bowing {
  return notations.reduce((bowing, mark) => ({ ...bowing, ...BOWINGS.get(mark.name) }), {});
}

export function readFingering(notations: readonly XmlElement[]): Fingering {
  const fingering: Fingering = {};
  for (const { name, text } of notations) {
    if (name === 'thumb-position') {
      fingering.finger = 0;
      fingering.isThumb = true;
    } else if (name === 'open-string') {
      fingering.finger ??= 0;
    } else if (name === 'fingering') {
      fingering.finger ??= FINGERS.find((finger) => String(finger) === text);
    } else if (name === 'string') {
      // String 1 is the highest.
      fingering.string = STRING_NAMES[STRING_NAMES.length - Number(text)];
    }
  }
  return fingering;
}

function isTieStart({ name, attributes }: XmlElement): boolean {
  return (name === 'tie' || name === 'tied') && attributes.type === 'start';
}
