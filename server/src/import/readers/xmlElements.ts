import { SaxesParser } from 'saxes';

export interface XmlElement {
  /** Without its namespace's prefix. */
  name: string;
  attributes: Partial<Record<string, string>>;
  /** Its own text, without that of its children. */
  text: string;
  children: XmlElement[];
}

const CHUNK_CHARACTERS = 65_536;

/** Each element of this name in turn, since a whole DOM takes sixty times the memory of its text. */
export function* elementsNamed(
  wanted: string,
  xml: string,
): Generator<XmlElement> {
  const parser = new SaxesParser();
  const open: XmlElement[] = [];
  const finished: XmlElement[] = [];
  const addText = (text: string): void => {
    if (open.length > 0) {
      open[open.length - 1].text += text;
    }
  };
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('opentag', ({ name: fullName, attributes }) => {
    const name = fullName.slice(fullName.indexOf(':') + 1);
    if (open.length > 0 || name === wanted) {
      const element = { name, attributes, text: '', children: [] };
      open.at(-1)?.children.push(element);
      open.push(element);
    }
  });
  parser.on('closetag', () => {
    const element = open.pop();
    if (element && open.length === 0) {
      finished.push(element);
    }
  });
  for (let start = 0; start < xml.length; start += CHUNK_CHARACTERS) {
    parser.write(xml.slice(start, start + CHUNK_CHARACTERS));
    yield* finished.splice(0);
  }
  parser.close();
}

/** The elements of this name at any depth, in document order. */
export function findAll(
  root: XmlElement,
  name: string,
  found: XmlElement[] = [],
): XmlElement[] {
  for (const child of root.children) {
    if (child.name === name) {
      found.push(child);
    } else {
      findAll(child, name, found);
    }
  }
  return found;
}
