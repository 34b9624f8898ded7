import { useWatch } from 'react-hook-form';
import { SelectField } from '../../components/fields/SelectField';
import { useOpenedRecord, useRecordForm } from '../../hooks/useRecordForm';
import {
  HARDWARE_TYPES,
  RATING_UNITS,
  USUAL_RATING_UNITS,
} from '../../redux/rules/records/vocabulary';
import { choiceCodec, ratingCodec, textCodec } from '../../redux/rules/input/forms';
import { AmountInputs } from '../shared/forms/AmountInputs';
import { Input, NotesInput } from '../shared/forms/Input';
import { LibraryForm } from '../shared/library/LibraryForm';

const CODECS = {
  name: textCodec,
  type: choiceCodec,
  ratingValue: ratingCodec,
  ratingUnit: choiceCodec,
  notes: textCodec,
};

function RatingInputs({ opened }) {
  const type = useWatch({ name: 'type' });
  // A backup may hold any unit, and opening the form must not change it.
  const { ratingUnit } = opened.record;
  const units = { ...RATING_UNITS, ...(ratingUnit && { [ratingUnit]: ratingUnit }), '': 'None' };
  const preset = opened.isNew ? USUAL_RATING_UNITS[type] : ratingUnit;
  return (
    <AmountInputs
      amount={{ name: 'ratingValue', label: 'Rating' }}
      unit={{ name: 'ratingUnit', label: 'Rating unit', choices: units, preset: preset ?? '' }}
    />
  );
}

export function HardwareFormScreen({ route }) {
  const opened = useOpenedRecord('hardware', route.params?.id, () => ({
    type: 'transformer',
    ratingUnit: USUAL_RATING_UNITS.transformer,
  }));
  const form = useRecordForm(opened, CODECS);
  return (
    <LibraryForm
      title={opened.isNew ? 'New hardware' : 'Edit hardware'}
      detailScreen="HardwareDetail"
      {...{ opened, form }}
    >
      <Input name="name" label="Name" autoFocus={opened.isNew} />
      <Input name="type" label="Type" as={SelectField} choices={HARDWARE_TYPES} />
      <RatingInputs opened={opened} />
      <NotesInput />
    </LibraryForm>
  );
}
