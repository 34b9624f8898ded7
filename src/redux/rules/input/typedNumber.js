import { NUMBER_MAX, TEXT_MAX_CHARACTERS } from '../records/limits';
import { denoise, formatNumber } from '../format/numbers';
import { refusal } from '../refusal';
import { quoted } from '../format/text';
import { toStoredUnit } from '../format/units';

const UNIT_SPELLINGS = {
  ft: ['feet', 'foot', "'", '’', '‘', '′'],
  in: ['inch', 'inches', '"', '”', '“', '″', "''", '’’'],
  kv: ['kilovolt', 'kilovolts'],
  ma: ['milliamp', 'milliamps'],
  v: ['volt', 'volts'],
  w: ['watt', 'watts'],
  mbar: ['millibar', 'millibars'],
  micron: ['microns', 'µ', 'μ', 'µm', 'μm', 'mtorr'],
};

const DECIMAL = /^\+?(\d+[.,]?\d*|[.,]\d+)$/;
const DECIMAL_OR_THOUSANDS = /^\+?[1-9]\d{0,2},\d{3}$/;
const FRACTION = /^(?:(\d+)[ -]+)?(\d+) ?\/ ?(\d+)$/;
const AMOUNT_AND_UNIT = /^(.*\d[.,]?) ?([^\d\s.,/]+)\.?$/;
const FEET_THEN_INCHES = /^(\d+) ?(?:ft\.?|feet|foot|['’‘′])[ -]*(\d.*)$/;

const spells = (word, unit = '') =>
  word === unit.toLowerCase() || UNIT_SPELLINGS[unit.toLowerCase()]?.includes?.(word);

function tidy(typed) {
  if (typed.length > TEXT_MAX_CHARACTERS) throw refusal('That is too long for a number');
  return typed
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize('NFKD')}`)
    .replace(/[\uff01-\uff5e]/g, (fullWidth) => fullWidth.normalize('NFKD'))
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(/⁄/g, '/')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

function whyNotANumber(text) {
  if (/^[-−–] ?[\d.,]/.test(text)) return 'Enter a number above 0, without a minus sign';
  if (/^[\d.,]+ ?\/ ?[\d.,]+$/.test(text)) return 'Enter one number, without a slash';
  if (/^[\d.,]+( [\d.,]+)+$/.test(text)) return 'Enter one number, without spaces in it';
  if (/^[\d.,]*\d[\d.,]*$/.test(text)) return 'Use one decimal mark and no thousands separators';
  return `${quoted(text)} is not a plain number. Use digits, such as 7.5`;
}

function readAmount(text, allowFractions) {
  const fraction = allowFractions && FRACTION.exec(text);
  if (fraction) {
    const [whole, above, below] = fraction.slice(1).map((part) => Number(part ?? 0));
    if (below === 0) throw refusal('A fraction cannot divide by 0');
    if (above > below) {
      throw refusal(`${quoted(text)} is unclear. Put a space before a fraction, as in 3 1/2`);
    }
    return denoise(whole + above / below);
  }
  if (!DECIMAL.test(text)) throw refusal(whyNotANumber(text));
  const amount = Number(text.replace(',', '.'));
  if (DECIMAL_OR_THOUSANDS.test(text)) {
    const thousands = text.replace(/\D/g, '');
    throw refusal(`Which is meant: ${formatNumber(amount)} or ${thousands}? Type that one`);
  }
  return amount;
}

/** The amount, and which of `units` it is in: the first, unless the text names another. */
function readWithUnit(text, units, allowFractions) {
  const [, amountText = text, word] = AMOUNT_AND_UNIT.exec(text) ?? [];
  const amount = readAmount(amountText, allowFractions);
  const unit = word ? units.find((candidate) => spells(word, candidate)) : units[0];
  if (word && !unit) {
    throw refusal(
      units[0]
        ? `Enter this in ${units[0] === 'in' ? 'inches' : units[0]}, not ${quoted(word)}`
        : `Enter the number without ${quoted(word)}`,
    );
  }
  return { amount, unit };
}

function readTyped(typed, read) {
  const text = tidy(typed);
  if (text === '') return null;
  const value = read(text);
  if (value === 0) throw refusal('Enter a number above 0');
  if (value > NUMBER_MAX) throw refusal('That number is too large');
  return value;
}

/** A positive number in `unit`, or null for blank. Refuses anything else, with the cause. */
export const parseNumber = (typed, unit) =>
  readTyped(typed, (text) => readWithUnit(text, [unit], false).amount);

function readFeet(text, units) {
  const { amount, unit } = readWithUnit(text, units, true);
  return toStoredUnit(amount, unit);
}

/** As parseNumber, in feet. Also reads fractions, the other length unit, and 3' 6". */
export const parseLengthFt = (typed, unit) =>
  readTyped(typed, (text) => {
    const [, feet, inches] = FEET_THEN_INCHES.exec(text) ?? [];
    return feet
      ? denoise(Number(feet) + readFeet(inches, ['in']))
      : readFeet(text, [unit, 'ft', 'in']);
  });
