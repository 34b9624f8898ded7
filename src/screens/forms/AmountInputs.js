import { SelectField } from '../../components/fields/SelectField';
import { Column, Columns } from '../../components/layout';
import { Input } from './FormScreen';

/** A number beside the unit that it is in. */
export const AmountInputs = ({ amount, unit }) => (
  <Columns $gap="m">
    <Column>
      <Input {...amount} keyboard="decimal" />
    </Column>
    <Column>
      <Input {...unit} as={SelectField} />
    </Column>
  </Columns>
);
