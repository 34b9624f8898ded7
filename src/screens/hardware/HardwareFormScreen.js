import { SelectField } from '../../components/fields/SelectField';
import { useOpenedRecord, useRecordForm } from '../../hooks/useRecordForm';
import { HARDWARE_TYPES, RATING_UNITS } from '../../redux/rules/choices';
import { choiceCodec, numberWithUnitCodec, textCodec } from '../../redux/rules/forms';
import { AmountInputs } from '../forms/AmountInputs';
import { Input, NotesInput } from '../forms/FormScreen';
import { LibraryForm } from '../library/LibraryForm';

const CODECS = {
  name: textCodec,
  type: choiceCodec,
  ratingValue: numberWithUnitCodec('ratingUnit'),
  ratingUnit: choiceCodec,
  notes: textCodec,
};

export function HardwareFormScreen({ route }) {
  const opened = useOpenedRecord('hardware', route.params?.id, () => ({
    type: 'transformer',
    ratingUnit: 'kV',
  }));
  const form = useRecordForm(opened, CODECS);
  // A backup may hold any unit, and opening the form must not change it.
  const { ratingUnit } = opened.record;
  const units = { ...RATING_UNITS, ...(ratingUnit && { [ratingUnit]: ratingUnit }), '': 'None' };
  return (
    <LibraryForm
      title={opened.isNew ? 'New hardware' : 'Edit hardware'}
      detailScreen="HardwareDetail"
      {...{ opened, form }}
    >
      <Input name="name" label="Name" autoFocus={opened.isNew} />
      <Input name="type" label="Type" as={SelectField} choices={HARDWARE_TYPES} />
      <AmountInputs
        amount={{ name: 'ratingValue', label: 'Rating' }}
        unit={{ name: 'ratingUnit', label: 'Rating unit', choices: units }}
      />
      <NotesInput />
    </LibraryForm>
  );
}
