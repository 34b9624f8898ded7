// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };

const foldNonAscii = (run) =>
  run
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[¡«·»¿\u2010-\u2027⁄、。]/g, '-')
    .replace(/[ßæœøłđıς]/g, (letter) => PLAIN_LETTERS[letter]);

const MARK_IN_FIGURE = /\d[., ]\d/;
// A point or a space parts thousands only in volts, as in a typed number.
const THOUSANDS = /\b([1-9]\d{0,2})(?:,|[. ](?=\d{3} ?v\b))(?=\d{3}(?!\d))/g;

/** Text without case or accents, with its punctuation in ASCII and its figures spelled one way. */
export function fold(text) {
  const plain = text.replace(/[\u0080-\uffff]+/g, foldNonAscii).toLowerCase();
  return MARK_IN_FIGURE.test(plain)
    ? plain.replace(THOUSANDS, '$1').replace(/(\d),(?=\d)/g, '$1.')
    : plain;
}
