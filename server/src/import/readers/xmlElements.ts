import { SaxesParser } from 'saxes';

export interface XmlElement {
  /** Without its namespace's prefix. */
  name: string;
  attributes: Partial<Record<string, string>>;
  /** Its own text, without that of its children. */
  text: string;
  children: XmlElement[];
}

const DEPTH_MAX = 100;

export interface FoundElement {
  element: XmlElement;
  /** Outermost first, each with no children but its `name`. */
  ancestors: XmlElement[];
}

/** The elements of these names, a few at a time, since a whole DOM takes sixty times the memory of its text. */
export async function* elementsNamed(
  wanted: readonly string[],
  xml: AsyncIterable<string>,
): AsyncGenerator<FoundElement[]> {
  const parser = new SaxesParser();
  const open: XmlElement[] = [];
  const found: FoundElement[] = [];
  let isInside = false;
  const addText = (text: string): void => {
    const element = open.at(-1);
    if (element && (isInside || element.name === 'name')) {
      element.text += text;
    }
  };
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('opentag', ({ name: fullName, attributes }) => {
    const name = fullName.slice(fullName.indexOf(':') + 1);
    const element = { name, attributes, text: '', children: [] };
    if (isInside || name === 'name') {
      open.at(-1)?.children.push(element);
    }
    isInside ||= wanted.includes(name);
    if (open.push(element) > DEPTH_MAX) {
      parser.fail('elements are nested too deeply.');
    }
  });
  parser.on('closetag', () => {
    const element = open.pop();
    if (element && wanted.includes(element.name)) {
      isInside = false;
      found.push({ element, ancestors: [...open] });
    }
  });
  for await (const text of xml) {
    parser.write(parser.position === 0 ? text.trimStart() : text);
    yield found.splice(0);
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
