// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };

const foldNonAscii = (run) =>
  run
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f‘’ʼ]/g, '')
    .replace(/[“”]/g, '"')
    .replace(/[‐-―]/g, '-')
    .replace(/[ßæœøłđıς]/g, (letter) => PLAIN_LETTERS[letter]);

/** Text without case, accents or apostrophes, which phone keyboards curl as they please. */
export const fold = (text) =>
  text
    .replace(/[\u0080-\uffff]+/g, foldNonAscii)
    .replace(/'/g, '')
    .toLowerCase();

export const searchTextOf = (...fields) => fold(fields.filter(Boolean).join(' '));

/** Makes one word of a figure and its unit, so that "12mm" and "12 mm" find the same. */
export const withUnitsJoined = (text) =>
  text.replace(/(\d)\s+(?=(mm|ft|torr|mbar|kv|ma|v|w)\b)/gi, '$1');

export const searchWords = (query) => fold(query).split(/\s+/).filter(Boolean);

/** The items whose search text, at the same index in `texts`, holds every word. */
export function matching(items, texts, words) {
  const found = [];
  for (let i = 0; i < items.length; i++) {
    const text = texts[i];
    let word = 0;
    while (word < words.length && text.includes(words[word])) word++;
    if (word === words.length) found.push(items[i]);
  }
  return found;
}
