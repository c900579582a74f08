import { XMLParser, XMLValidator } from 'fast-xml-parser';

export interface XmlElement {
  name: string;
  attributes: Readonly<Partial<Record<string, string>>>;
  children: XmlElement[];
  text: string;
}

/** With `preserveOrder`, a node is `{ [name]: children, ':@': attributes }` or `{ '#text': text }`. */
type OrderedNode = Record<string, unknown>;

const ATTRIBUTES_KEY = ':@';
const TEXT_KEY = '#text';
const NO_ATTRIBUTES = {};

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  ignorePiTags: true,
  // Also enables numeric character references, such as "&#246;".
  htmlEntities: true,
  // Saves building a path string for every element.
  jPath: false,
});

/** Returns a nameless element whose child is the root. Throws unless `xml` is well formed. */
export function parseXmlDocument(xml: string): XmlElement {
  const normalizedXml = xml
    // The parser fails on a processing instruction that contains an apostrophe.
    .replace(/<\?[^<>]*\?>/g, '')
    // Some programs leave the "&" of a title or lyric unescaped.
    .replace(/&(?!#?\w+;)/g, '&amp;')
    // Indentation is a third of a typical file, and both passes visit it one character at a time.
    .replace(/>\s+</g, '><')
    .trim();
  // The parser alone accepts unbalanced tags, and would drop notes without an error.
  const validation = XMLValidator.validate(normalizedXml);
  if (validation !== true) {
    throw new SyntaxError(`xml is not well formed: ${validation.err.msg}`);
  }
  return createElement('', parser.parse(normalizedXml), NO_ATTRIBUTES);
}

/** Returns an element whose children are the sibling elements in `xml`. */
export function parseXmlFragment(xml: string): XmlElement {
  return parseXmlDocument(`<fragment>${xml}</fragment>`).children[0];
}

export function findChild(element: XmlElement | undefined, name: string): XmlElement | undefined {
  return element?.children.find((child) => child.name === name);
}

export function findChildren(element: XmlElement | undefined, name: string): XmlElement[] {
  return element?.children.filter((child) => child.name === name) ?? [];
}

/** Follows the first child of each name in `path`. */
export function findDescendant(element: XmlElement, ...path: string[]): XmlElement | undefined {
  return path.reduce<XmlElement | undefined>(findChild, element);
}

/** Returns an empty string when the child is absent. */
export function getChildText(element: XmlElement | undefined, name: string): string {
  return findChild(element, name)?.text ?? '';
}

/** Returns undefined when the child is absent or empty, and throws when it is not a number. */
export function getChildNumber(element: XmlElement | undefined, name: string): number | undefined {
  const text = getChildText(element, name);
  if (text === '') {
    return undefined;
  }
  const value = Number(text);
  if (!Number.isFinite(value)) {
    throw new SyntaxError(`<${name}> must contain a number, got "${text}"`);
  }
  return value;
}

function createElement(
  name: string,
  nodes: readonly OrderedNode[],
  attributes: XmlElement['attributes'],
): XmlElement {
  const element: XmlElement = { name, attributes, children: [], text: '' };
  for (const node of nodes) {
    for (const key in node) {
      if (key === TEXT_KEY) {
        element.text += node[key] as string;
      } else if (key !== ATTRIBUTES_KEY) {
        const childAttributes = (node[ATTRIBUTES_KEY] ?? NO_ATTRIBUTES) as XmlElement['attributes'];
        element.children.push(createElement(key, node[key] as OrderedNode[], childAttributes));
      }
    }
  }
  return element;
}
