import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { SelectField } from '../../../components/fields/SelectField';
import { Column, Columns } from '../../../components/layout';
import { Input } from './Input';

/** A number beside the unit that it is in. */
export function AmountInputs({ amount, unit }) {
  const { getFieldState, trigger } = useFormContext();
  const chosenUnit = useWatch({ name: unit.name });
  // The unit may be all that was wrong with the number.
  useEffect(() => {
    if (getFieldState(amount.name).invalid) trigger(amount.name);
  }, [chosenUnit, amount.name, getFieldState, trigger]);

  return (
    <Columns gap="m">
      <Column>
        <Input {...amount} keyboard="decimal" />
      </Column>
      <Column>
        <Input {...unit} as={SelectField} />
      </Column>
    </Columns>
  );
}
