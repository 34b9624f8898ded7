import { denoise, formatNumber } from '../format/numbers';
import { quoted } from '../format/text';
import { canConvert, convert, measureOf } from '../format/units';
import { NUMBER_MAX, TEXT_MAX_CHARACTERS } from '../records/limits';
import { refusal } from '../refusal';
import { unitSpelledBy } from './unitSpellings';

const DECIMAL = /^\+?(\d+[.,]?\d*|[.,]\d+)$/;
const WITH_EXPONENT = /^\d+([.,]\d+)? ?e ?[-+]?\d{1,2}$/;
const DECIMAL_OR_THOUSANDS = /^\+?[1-9]\d{0,2},\d{3}$/;
const THOUSANDS = /^\+?[1-9]\d{0,2}([., '’])\d{3}(\1\d{3})*$/;
const FRACTION = /^(?:(\d+)[ -]+)?(\d+) ?\/ ?(\d+)$/;
const AMOUNT_AND_UNIT = /^(.*\d[.,]?) ?([^\d\s.,/]+(?: hg)?)\.?$/;
const FEET_THEN_INCHES = /^(\d+) ?(?:ft\.?|feet|foot|['’‘′])[ -]*(\d.*)$/;
const DIGIT = /\p{Nd}/u;

/** Every script's ten digits stand in order, starting from zero. */
function valueOfDigit(digit) {
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(digit.codePointAt(0) - before - 1))) before++;
  return before % 10;
}

const tidy = (typed) =>
  typed
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize('NFKD')}`)
    .replace(/[\uff01-\uff5e]/g, (fullWidth) => fullWidth.normalize('NFKD'))
    .replace(/\p{Nd}/gu, valueOfDigit)
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/\u066b/g, '.')
    .replace(/[\u060c\u066c]/g, ',')
    .replace(/⁄/g, '/')
    .replace(/[−–]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

function whyNotANumber(text) {
  if (/^- ?[\d.,]/.test(text)) return 'has a minus sign. Enter a number above 0';
  if (/\d\D*\/ ?[\d.,]/.test(text)) return 'has a slash in it. Enter one number';
  if (/^[\d.,]+( [\d.,]+)+$/.test(text)) return 'has spaces in it. Enter one number';
  if (/^[\d.,]*\d[\d.,]*$/.test(text)) return 'needs one decimal mark and no thousands separators';
  return 'is not a plain number. Use digits, such as 7.5';
}

function readAmount(text, unit, { typed, takesExponent }) {
  const wrong = (why) => refusal(`${quoted(typed.trim())} ${why}`);
  const fraction = measureOf(unit) === 'length' && FRACTION.exec(text);
  if (fraction) {
    const [whole, above, below] = fraction.slice(1).map((part) => Number(part ?? 0));
    if (below === 0) throw wrong('divides by 0');
    if (above > below) throw wrong('is unclear. Put a space before a fraction, as in 3 1/2');
    return denoise(whole + above / below);
  }
  const digits = text.replace(/\D/g, '');
  // Volts are whole numbers, so there a mark before three digits is no decimal mark.
  if (unit === 'V' && THOUSANDS.test(text)) return Number(digits);
  if (!DECIMAL.test(text) && !(takesExponent && WITH_EXPONENT.test(text))) {
    throw wrong(whyNotANumber(text));
  }
  const amount = Number(text.replace(',', '.').replace(/ /g, ''));
  if (DECIMAL_OR_THOUSANDS.test(text)) {
    throw wrong(`is unclear. Which is meant: ${formatNumber(amount)} or ${digits}?`);
  }
  return amount;
}

function splitOffUnit(text) {
  const [, amountText = text, word] = AMOUNT_AND_UNIT.exec(text) ?? [];
  return [amountText, unitSpelledBy(word)];
}

/** [amount, the unit that it was typed in]. */
function readWithUnit(text, fieldUnit, how) {
  const own = unitSpelledBy(fieldUnit);
  const [, feet, rest = text] = (measureOf(own) === 'length' && FEET_THEN_INCHES.exec(text)) || [];
  const [amountText, named] = splitOffUnit(rest);
  const unit = named || (feet ? 'in' : own);
  const amount = readAmount(amountText, unit, how);
  if (feet ? unit !== 'in' : unit !== own && !canConvert(unit, own)) {
    const wanted = feet
      ? 'inches after the feet'
      : own
        ? `this in ${fieldUnit}`
        : 'only the number';
    throw refusal(`${quoted(how.typed.trim())} has the wrong unit. Enter ${wanted}`);
  }
  return [feet ? convert(Number(feet), 'ft', 'in') + amount : amount, unit];
}

/** The unit that typed text ends with, or ''. */
export const unitTypedIn = (typed) => splitOffUnit(tidy(typed.slice(0, TEXT_MAX_CHARACTERS)))[1];

/**
 * A positive number, or null for blank. Refuses anything else, with the cause. The text is in
 * `unit` unless it names another that converts, and the result is in `resultUnit`.
 */
export function parseNumber(typed, unit, { resultUnit = unit, takesExponent } = {}) {
  if (typed.length > TEXT_MAX_CHARACTERS) throw refusal('That is too long for a number');
  const text = tidy(typed);
  if (text === '') return null;
  const [amount, typedUnit] = readWithUnit(text, unit, { typed, takesExponent });
  const value = convert(amount, typedUnit, unitSpelledBy(resultUnit));
  if (value === 0) throw refusal('Enter a number above 0');
  if (value > NUMBER_MAX) throw refusal('That number is too large');
  return value;
}
