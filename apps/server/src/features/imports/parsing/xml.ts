import { SaxesParser } from 'saxes';
import { FileError } from './file-error.ts';

const MAX_DEPTH = 32;
const ISO_TIME = /^\d{4}-\d\d-\d\d[T ][\d:.]+(?<offset>Z|[+-]\d\d:?\d\d)?$/i;

/** Handlers are keyed by `parent/element`, with no namespace prefixes. */
export interface XmlHandlers {
  onOpen: Record<string, (attributes: Record<string, string>) => void>;
  onClose: Record<string, (text: string) => void>;
}

/** Builds no tree, so memory does not grow with the number of elements. */
export function walkXml(xml: string, { onOpen, onClose }: XmlHandlers): void {
  const parser = new SaxesParser({ xmlns: false, position: false });
  const openElements: { name: string; key: string }[] = [];
  let text = '';

  parser.on('doctype', (doctype) => {
    if (doctype.includes('<!ENTITY')) {
      throw new FileError("This file defines XML entities, which aren't allowed");
    }
  });
  parser.on('opentag', (tag) => {
    if (openElements.length === MAX_DEPTH) {
      throw new FileError(`This file is nested too deeply. The limit is ${MAX_DEPTH} levels.`);
    }
    const name = tag.name.slice(tag.name.indexOf(':') + 1);
    const key = `${openElements.at(-1)?.name ?? ''}/${name}`;
    openElements.push({ name, key });
    text = '';
    onOpen[key]?.(tag.attributes);
  });
  parser.on('text', (chunk) => (text += chunk));
  parser.on('cdata', (chunk) => (text += chunk));
  parser.on('closetag', () => onClose[openElements.pop()?.key ?? '']?.(text.trim()));
  // Strava's TCX files have spaces before the XML declaration.
  parser.write(xml.trimStart()).close();
}

/** NaN for a missing value, which `Number` would read as 0. */
export function parseXmlNumber(text = ''): number {
  if (text.includes(',')) throw createValueError('number', text);
  return text === '' ? NaN : Number(text);
}

/** NaN for a missing value. Both formats define a time with no offset as UTC. */
export function parseXmlTime(text = ''): number {
  if (text === '') return NaN;
  const groups = ISO_TIME.exec(text)?.groups;
  if (!groups) throw createValueError('time', text);
  return Date.parse(groups.offset ? text : `${text}Z`);
}

function createValueError(kind: string, text: string): FileError {
  return new FileError(`The ${kind} "${text.slice(0, 40)}" in this file can't be read`);
}
