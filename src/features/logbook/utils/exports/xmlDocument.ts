import { XMLBuilder } from 'fast-xml-parser';

/** Marks where the track's elements go in a document. Escaped text cannot contain its tags. */
export const TRACK_PLACEHOLDER = { trackPlaceholder: '' };
const PLACEHOLDER_XML = '<trackPlaceholder></trackPlaceholder>';

const DECLARATION = { '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' } };

/** XML 1.0 cannot hold these, even as character references. */
const FORBIDDEN_CHARACTERS =
  /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;
/** Parsers turn these into a line feed unless they are character references. */
const LINE_END_CHARACTERS = /[\r\u0085\u2028\u2029]/g;

const builder = new XMLBuilder({ ignoreAttributes: false });

export function buildElements(elements: object): string {
  return `${builder.build(elements)}\n`;
}

/** The text before and after the `TRACK_PLACEHOLDER` in `root`. */
export function buildEnvelope(root: object) {
  const [opening, closing] = buildElements({ ...DECLARATION, ...root })
    .replace(FORBIDDEN_CHARACTERS, '\ufffd')
    .replace(LINE_END_CHARACTERS, character => `&#${character.charCodeAt(0)};`)
    .split(PLACEHOLDER_XML);
  return { opening, closing };
}
