import { DOMImplementation, XMLSerializer, type Document, type Element } from '@xmldom/xmldom';

export interface XmlElement {
  name: string;
  /** An undefined value omits its attribute. */
  attributes: Record<string, string | number | undefined>;
  children?: XmlElement[];
}

/** XML 1.0 cannot represent these characters, even as character references. */
const FORBIDDEN_CHARACTER_PATTERN = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\uFFFE\uFFFF]/g;

/** Yields a document in pieces, one for each of children, so that only one child's DOM is in memory at a time. */
export function* serializeXml(root: Omit<XmlElement, 'children'>, children: Iterable<XmlElement>): Generator<string> {
  const document = new DOMImplementation().createDocument(null, '');
  const serializeElement = (element: XmlElement) =>
    new XMLSerializer().serializeToString(createElement(document, element));

  yield '<?xml version="1.0" encoding="UTF-8"?>';
  yield serializeElement(root).replace(/\/>$/, '>');
  for (const child of children) yield serializeElement(child);
  yield `</${root.name}>`;
}

function createElement(document: Document, { name, attributes, children = [] }: XmlElement): Element {
  const element = document.createElement(name);
  for (const [attributeName, value] of Object.entries(attributes)) {
    if (value === undefined) continue;
    element.setAttribute(attributeName, String(value).replace(FORBIDDEN_CHARACTER_PATTERN, ' '));
  }
  for (const child of children) element.appendChild(createElement(document, child));
  return element;
}
