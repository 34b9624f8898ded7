import { SelectField } from '../../../components/fields/SelectField';
import { Column, Columns } from '../../../components/layout';
import { textAfterUnitChange } from '../../../redux/rules/input/codecs';
import { Input } from './Input';

/** The `onChanged` of a unit that stands beside the form's number `name`. */
export const followUnit = (form, name, savedUnit) => (to, from) => {
  const saved = { value: form.record[name], unit: savedUnit };
  form.fill(name, textAfterUnitChange(form.getValues(name), saved, from, to));
};

/** A number beside the unit that it is stored in. */
export const AmountInputs = ({ form, amount, unit }) => (
  <Columns>
    <Column>
      <Input {...amount} />
    </Column>
    <Column>
      <Input
        {...unit}
        as={SelectField}
        onChanged={followUnit(form, amount.name, form.record[unit.name])}
      />
    </Column>
  </Columns>
);
