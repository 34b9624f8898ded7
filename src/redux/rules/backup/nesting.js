import { BACKUP_MAX_NESTING } from '../records/limits';
import { refusal } from '../refusal';

// More than a backup of the smallest records can hold. Parsing them would take a gigabyte.
const MAX_BRACKETS = 2_000_000;
const MARKS_PER_STEP = 20_000;

const [QUOTE, BACKSLASH, OPEN_LIST, OPEN_RECORD, CLOSE_LIST, CLOSE_RECORD] = [...'"\\[{]}'].map(
  (mark) => mark.charCodeAt(0),
);

function closingQuote(text, opening) {
  for (let at = text.indexOf('"', opening + 1); at >= 0; at = text.indexOf('"', at + 1)) {
    let backslashes = 0;
    while (text.charCodeAt(at - backslashes - 1) === BACKSLASH) backslashes++;
    if (backslashes % 2 === 0) return at;
  }
  return text.length;
}

/** Refuses JSON that would exhaust memory, without parsing it. */
export function* checkNesting(text) {
  let [at, depth, opened] = [0, 0, 0];
  function scan() {
    for (let left = MARKS_PER_STEP; left > 0 && at < text.length; left--, at++) {
      const mark = text.charCodeAt(at);
      if (mark === QUOTE) at = closingQuote(text, at);
      else if (mark === CLOSE_LIST || mark === CLOSE_RECORD) depth--;
      else if (mark === OPEN_LIST || mark === OPEN_RECORD) {
        if (++opened > MAX_BRACKETS) throw refusal('This file has too many parts for a backup.');
        if (++depth > BACKUP_MAX_NESTING) {
          throw refusal(
            `This file is nested more than ${BACKUP_MAX_NESTING} levels deep, so it is not a backup.`,
          );
        }
      }
    }
  }
  while (at < text.length) yield scan();
}
