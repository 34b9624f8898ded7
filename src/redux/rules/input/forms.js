import { capitalise } from '../format/text';
import { fieldProblem } from '../records/schemas';
import { isRefusal } from '../refusal';

/**
 * A form on a record: its first `inputs`, and `read(inputs)`, which gives the `fields` for those inputs, and
 * `errors` for any that are wrong. `extras` are inputs that are no field, such as a length's unit.
 */
export function formOn(collection, record, codecs, extras = {}) {
  const names = Object.keys(codecs);

  // An input left as it was shown keeps the stored value, so rounding never reaches the record.
  function valueOf(name, inputs) {
    const { storedBeside } = codecs[name];
    const isUntouched =
      inputs[name] === codecs[name].show(record[name], inputs) &&
      (!storedBeside || inputs[storedBeside] === (record[storedBeside] ?? ''));
    return isUntouched ? record[name] : codecs[name].read(inputs[name], inputs, record[name]);
  }

  function read(inputs) {
    const fields = {};
    const errors = {};
    for (const name of names.filter((one) => one in inputs)) {
      try {
        const value = valueOf(name, inputs);
        const problem = fieldProblem(collection, name, value);
        if (problem) errors[name] = { message: capitalise(problem) };
        else if (value !== undefined) fields[name] = value;
      } catch (error) {
        if (!isRefusal(error)) throw error;
        errors[name] = { message: error.message };
      }
    }
    return { fields, errors };
  }

  const shown = names.map((name) => [name, codecs[name].show(record[name], extras)]);
  return { inputs: { ...Object.fromEntries(shown), ...extras }, read };
}
