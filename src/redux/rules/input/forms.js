import { isInstant } from '../format/dates';
import { formatNumber } from '../format/numbers';
import { voltsForKilovolts } from '../trade/power';
import { isRefusal, refusal } from '../refusal';
import { fieldProblem } from '../records/schemas';
import { capitalise } from '../format/text';
import { parseLengthFt, parseNumber } from './typedNumber';
import { fromStoredUnit, toStoredUnit } from '../format/units';

// A codec turns a stored value into what a control shows (`show`) and back (`read`).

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

const showNumber = (value) => (value == null ? '' : formatNumber(value));

export const numberCodec = (unit) => ({
  show: showNumber,
  read: (typed) => parseNumber(typed, unit),
});

/** For a number whose unit is chosen in another field of the same form. */
export const numberWithUnitCodec = (unitField) => ({
  show: showNumber,
  read: (typed, inputs) => parseNumber(typed, inputs[unitField]),
});

const anyRating = numberWithUnitCodec('ratingUnit');

/** Stricter than the schema, which has to go on accepting every rating in an earlier backup. */
export const ratingCodec = {
  ...anyRating,
  read(typed, inputs) {
    const rating = anyRating.read(typed, inputs);
    const problem = inputs.ratingUnit === 'kV' && voltsForKilovolts(rating);
    if (problem) throw refusal(capitalise(problem));
    return rating;
  },
};

const showIn = (unit) => (value) =>
  value == null ? '' : formatNumber(fromStoredUnit(value, unit), 3);

export const lengthCodec = (unit) => ({
  show: showIn(unit),
  read: (typed) => parseLengthFt(typed, unit),
});

export const pressureCodec = (unit) => ({
  show: showIn(unit),
  read(typed) {
    const pressure = parseNumber(typed, unit);
    return pressure && toStoredUnit(pressure, unit);
  },
});

export const inputsOf = (codecs, record) =>
  Object.fromEntries(Object.keys(codecs).map((name) => [name, codecs[name].show(record[name])]));

/**
 * A form's inputs as record fields, and a message for each that is wrong. An input left as it
 * was shown keeps the stored value, so rounding for display never reaches the record.
 */
export function readForm({ collection, codecs, record }, inputs) {
  const fields = {};
  const errors = {};
  for (const [name, codec] of Object.entries(codecs)) {
    try {
      const isUntouched = inputs[name] === codec.show(record[name]);
      const value = isUntouched ? record[name] : codec.read(inputs[name], inputs);
      const problem = fieldProblem(collection, name, value);
      if (problem) errors[name] = capitalise(problem);
      else if (value !== undefined) fields[name] = value;
    } catch (error) {
      if (!isRefusal(error)) throw error;
      errors[name] = error.message;
    }
  }
  return { fields, errors };
}
