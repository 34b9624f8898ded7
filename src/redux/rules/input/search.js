import { fold } from './folding';

const ANY_MARK = /[\t-\r!-/:-@[-`{-~]/;
const BREAK = /[\t-\r!-/:-@[-`{-~]+ ?/g;
const PUNCTUATION = /[!-/:-@[-`{-~]+/g;
// Folding leaves none of these, so one can stand for a decimal mark while punctuation is removed.
const DECIMAL_MARK = '·';
const FIGURE_AND_UNIT = /(^|[^a-z\d·])([\d·]+) ?(mm|cm|m|ft|in|torr|mbar|micron|kv|ma|v|w)\b/g;

const [NO_MATCH, INSIDE_A_WORD, AT_A_START] = [0, 1, 2];
const WORDS_AROUND = 2;

const markDecimals = (folded) => folded.replace(/(\d)\.(?=\d)/g, `$1${DECIMAL_MARK}`);
const joined = (text) => text.replace(PUNCTUATION, '');
const parted = (text) => text.replace(BREAK, ' ');

/** What a query is matched against. Punctuation may part words or not, so it holds both readings. */
export function searchTextOf(...fields) {
  const folded = fold(` ${fields.join(' ')}`);
  if (!ANY_MARK.test(folded)) return folded;
  const text = markDecimals(folded);
  return parted(text) + joined(text);
}

// A term gives a search text its score.

function wordTerm(word) {
  const readings = [...new Set([joined(word), parted(word).trim()])];
  const [first, second] = readings.map((reading) => {
    const atAStart = ` ${reading}`;
    return (text) =>
      text.includes(reading) ? (text.includes(atAStart) ? AT_A_START : INSIDE_A_WORD) : NO_MATCH;
  });
  return second ? (text) => Math.max(first(text), second(text)) : first;
}

/** The whole figure, before that unit or anywhere beside a longer word that the unit begins. */
function amountTerm(figure, unit) {
  const whole = `[^\\d·]${figure}(?![\\d·])`;
  const [together, alone, word] = [`${whole} *${unit}`, whole, ` ${unit}[a-z]`].map(
    (pattern) => new RegExp(pattern),
  );
  return (text) =>
    text.includes(figure) && (together.test(text) || (alone.test(text) && word.test(text)))
      ? AT_A_START
      : NO_MATCH;
}

export function searchTerms(query) {
  const amounts = [];
  const rest = markDecimals(fold(query))
    .replace(/\s+/g, ' ')
    .replace(FIGURE_AND_UNIT, (all, before, figure, unit) => {
      amounts.push(amountTerm(figure, unit));
      return ' ';
    });
  return [...amounts, ...rest.split(' ').filter(joined).map(wordTerm)];
}

/** The items whose search text, at the same index in `texts`, has every term. The best come first. */
export function matching(items, texts, terms) {
  const [best, others] = [[], []];
  for (let i = 0; i < items.length; i++) {
    let score = AT_A_START;
    for (let term = 0; term < terms.length && score !== NO_MATCH; term++) {
      score = Math.min(score, terms[term](texts[i]));
    }
    if (score !== NO_MATCH) (score === AT_A_START ? best : others).push(items[i]);
  }
  return best.concat(others);
}

/** The words of `notes` around each term that is not in `shownText`, or ''. */
export function excerptOf(notes, terms, shownText) {
  const words = notes.split(/\s+/);
  const hasTerm = (term, count) => (word, i) => term(searchTextOf(...words.slice(i, i + count)));
  const places = terms
    .filter((term) => !term(shownText))
    // A figure and its unit are two words.
    .map((term) =>
      [1, 2].map((count) => words.findIndex(hasTerm(term, count))).find((i) => i >= 0),
    );
  const isNear = (i) => places.some((place) => Math.abs(place - i) <= WORDS_AROUND);
  const shown = words.flatMap((word, i) =>
    isNear(i) ? word : i === 0 || isNear(i - 1) ? '…' : [],
  );
  return shown.some((word) => word !== '…') ? shown.join(' ') : '';
}
