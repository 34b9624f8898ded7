import { isInstant } from '../format/dates';
import { formatNumber } from '../format/numbers';
import { capitalise } from '../format/text';
import { canConvert, convert, formatFeet, measureOf, unitsLike } from '../format/units';
import { refusal } from '../refusal';
import { parseNumber, unitTypedIn } from './typedNumber';
import { unitSpelledBy } from './unitSpellings';
import { voltsForKilovolts } from './warnings';

// A codec turns a stored value into what a control shows, by `show(value, inputs)`, and back,
// by `read(input, inputs, storedValue)`.

export const textCodec = { show: (value) => value ?? '', read: (typed) => typed.trim() || null };

export const choiceCodec = { show: (value) => value ?? '', read: (chosen) => chosen || null };

/** The schema's own message describes a backup's spelling, which a date field cannot take. */
export const instantCodec = {
  ...choiceCodec,
  read(chosen) {
    if (!isInstant(chosen)) throw refusal('Enter a full date and time, from 1900 on');
    return chosen;
  },
};

export const checkCodec = { show: Boolean, read: Boolean };

export const numberCodec = (unit) => ({
  show: (value) => (value == null ? '' : formatNumber(value)),
  read: (typed) => parseNumber(typed, unit),
});

export const gaugeCodec = {
  ...numberCodec(),
  read: (typed, { gaugeUnit }) => parseNumber(typed, gaugeUnit, { takesExponent: true }),
};

/** Stricter than the schema, which has to go on accepting every rating in an earlier backup. */
export const ratingCodec = {
  ...numberCodec(),
  storedBeside: 'ratingUnit',
  read(typed, { ratingUnit }) {
    const rating = parseNumber(typed, ratingUnit);
    const problem = ratingUnit === 'kV' && voltsForKilovolts(rating);
    if (problem) throw refusal(capitalise(problem));
    return rating;
  },
};

function showIn(value, storedUnit, unit) {
  const decimals = measureOf(unit) === 'voltage' ? undefined : 3;
  return value == null ? '' : formatNumber(convert(value, storedUnit, unit), decimals);
}

/** For a value stored in one unit and typed in another, which `unitOf(inputs)` gives. */
export const convertingCodec = (storedUnit, unitOf = () => storedUnit) => ({
  show: (value, inputs) => showIn(value, storedUnit, unitOf(inputs)),
  read(typed, inputs, stored) {
    const parse = (text) => parseNumber(text, unitOf(inputs), { resultUnit: storedUnit });
    const value = parse(typed);
    // What was shown, in another spelling, still means the value before it was rounded.
    return value !== null && value === parse(this.show(stored, inputs)) ? stored : value;
  },
});

/** What stands beside a length that is typed in any unit but feet. */
export const feetBeside = (text, fieldUnit, lengthFt) =>
  lengthFt && (unitTypedIn(text) || fieldUnit) !== 'ft' && `= ${formatFeet(lengthFt)}`;

/** What a number's text becomes when the unit beside it changes. `saved` is { value, unit }. */
export function textAfterUnitChange(text, saved, ...change) {
  const [savedUnit, from, to] = [saved.unit, ...change].map(unitSpelledBy);
  // On its way from kV to V, a picker may pass through mA, which leaves the text as it was.
  const shownIn = canConvert(savedUnit, from) ? [from] : unitsLike(savedUnit);
  const converts =
    ['length', 'voltage'].includes(measureOf(savedUnit)) &&
    canConvert(savedUnit, to) &&
    shownIn.some((unit) => text.trim() === showIn(saved.value, savedUnit, unit));
  return converts ? showIn(saved.value, savedUnit, to) : text;
}
