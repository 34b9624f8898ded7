import { formatCount } from './numbers';

// One character as a reader sees it: a flag, or a base with its marks and joined emoji.
const READER_CHARACTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:\p{M}|[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200d[^]?)*/gu;

const countCharacters = (text) => Array.from(text).length;

export const fitsIn = (text, maxCharacters) =>
  text.length <= maxCharacters ||
  (text.length <= maxCharacters * 2 && countCharacters(text) <= maxCharacters);

export function shorten(text, maxCharacters) {
  let kept = '';
  for (const character of text.slice(0, maxCharacters * 2 + 4).match(READER_CHARACTER) ?? []) {
    if (!fitsIn(kept + character, maxCharacters)) break;
    kept += character;
  }
  return kept;
}

/** The first words of a text, on one line. */
export function startOf(text, maxCharacters) {
  const line = text.trim().replace(/\s+/g, ' ');
  return fitsIn(line, maxCharacters) ? line : `${shorten(line, maxCharacters - 1).trimEnd()}…`;
}

export function utf8Length(text) {
  let bytes = text.length;
  for (const run of text.match(/[\u0080-\uffff]+/g) ?? []) {
    for (let i = 0; i < run.length; i++) {
      const code = run.charCodeAt(i);
      const isHalfOfPair = code >= 0xd800 && code <= 0xdfff;
      bytes += code < 0x800 || isHalfOfPair ? 1 : 2;
    }
  }
  return bytes;
}

export const capitalise = (text) => text.charAt(0).toUpperCase() + text.slice(1);

export const quoted = (text) => `“${text}”`;

export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

export const counted = (count, noun) =>
  `${formatCount(count)} ${count === 1 ? noun : `${noun.replace(/y$/, 'ie')}s`}`;

/** "a, b and c", or past `most`, "a, b and 4 more". */
export function listed(items, most = Infinity) {
  const shown =
    items.length > most
      ? [...items.slice(0, most), `${formatCount(items.length - most)} more`]
      : items;
  const last = shown[shown.length - 1];
  return shown.length > 1 ? `${shown.slice(0, -1).join(', ')} and ${last}` : last;
}

export const compareText = (a, b) => (a < b ? -1 : a > b ? 1 : 0);

/** ["2 segments"] from { segment: 2, repeat: 0 }. */
export const countedParts = (counts) =>
  Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => counted(count, noun));
