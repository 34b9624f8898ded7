import { keepSlots } from './lookup';

export const PAGE_CHARACTERS = 150_000;

/** A page with its JSON text. */
const documentOf = (records) => ({ records, text: JSON.stringify(records) });

/** Fills pages in order, each up to `pageCharacters`. */
export function* packPages(records, pageCharacters) {
  let start = 0;
  let texts = [];
  let characters = 1;
  const pageUpTo = (end) => ({ records: records.slice(start, end), text: `[${texts.join(',')}]` });
  for (let i = 0; i < records.length; i++) {
    const text = JSON.stringify(records[i]);
    if (texts.length > 0 && characters + text.length + 1 > pageCharacters) {
      yield pageUpTo(i);
      [start, texts, characters] = [i, [], 1];
    }
    texts.push(text);
    characters += text.length + 1;
  }
  if (texts.length > 0) yield pageUpTo(records.length);
}

/**
 * The pages of one collection that an action rewrites, by page number.
 * `edits` maps a page number to a map of slot → new record, or null to delete.
 */
export function rewritePages({ pages, sizes }, { edits, added }, pageCharacters) {
  const rewritten = new Map();
  const newSizes = [...sizes];
  const put = (number, document) => {
    rewritten.set(number, document);
    newSizes[number] = document.text.length;
  };

  /** Puts the records together on the last page with room for them, or on a new page. */
  function place({ records, text }) {
    const number = newSizes.findLastIndex((size) => size + text.length <= pageCharacters);
    if (number < 0) return put(newSizes.length, { records, text });
    return put(
      number,
      documentOf((rewritten.get(number)?.records ?? pages[number]).concat(records)),
    );
  }

  const overflow = [];
  for (const [number, slots] of edits) {
    const records = [...pages[number]];
    slots.forEach((record, slot) => (records[slot] = record));
    const edited = documentOf(records.filter(Boolean));
    // Splitting off a tenth leaves room, so that the next edit does not split the page again.
    const [kept, ...rest] =
      edited.text.length > pageCharacters
        ? packPages(edited.records, pageCharacters * 0.9)
        : [edited];
    if (kept.records.length === records.length) keepSlots(pages[number], kept.records);
    put(number, kept);
    overflow.push(...rest);
  }
  overflow.forEach(place);
  [...packPages(added, pageCharacters)].forEach(place);
  return rewritten;
}
