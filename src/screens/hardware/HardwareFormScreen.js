import { SelectField } from '../../components/fields/SelectField';
import { Group } from '../../components/layout';
import { useOnceFilled } from '../../hooks/useOnceFilled';
import { useLiveFields, useRecordForm } from '../../hooks/useRecordForm';
import { saveHardware } from '../../redux/commands/library';
import { choiceCodec, numberCodec, ratingCodec, textCodec } from '../../redux/rules/input/codecs';
import { formOn } from '../../redux/rules/input/forms';
import { currentWarning, kilovoltWarning } from '../../redux/rules/input/warnings';
import {
  HARDWARE_TYPES,
  RATING_UNITS,
  USUAL_RATING_UNITS,
} from '../../redux/rules/records/vocabulary';
import { ratingOf } from '../../redux/rules/trade/hardwareMatch';
import { Input, NotesInput } from '../shared/forms/Input';
import { AmountInputs, followUnit } from '../shared/forms/units';
import { LibraryForm } from '../shared/library/LibraryForm';

const CODECS = {
  name: textCodec,
  type: choiceCodec,
  ratingValue: ratingCodec,
  ratingUnit: choiceCodec,
  currentMa: numberCodec('mA'),
  notes: textCodec,
};

const blank = () => ({ type: 'transformer', ratingUnit: USUAL_RATING_UNITS.transformer });

function RatingInputs({ form }) {
  const live = useLiveFields(form, 'type', 'ratingValue', 'ratingUnit', 'currentMa');
  const hasCurrent = useOnceFilled(form, 'currentMa');
  const rated = ratingOf({ ...live, currentMa: null });
  // A backup may hold any unit, and opening the form must not change it.
  const { ratingUnit } = form.record;
  const units = { ...RATING_UNITS, ...(ratingUnit && { [ratingUnit]: ratingUnit }), '': 'None' };
  const warning = kilovoltWarning(rated.transformerKv) ?? currentWarning(rated.transformerMa);
  return (
    <>
      <AmountInputs
        form={form}
        amount={{ name: 'ratingValue', label: 'Rating', keyboard: 'decimal', warning }}
        unit={{ name: 'ratingUnit', label: 'Rating unit', choices: units }}
      />
      {((live.type === 'transformer' && live.ratingUnit !== 'mA') || hasCurrent) && (
        <Input
          name="currentMa"
          label="Current mA"
          keyboard="decimal"
          warning={currentWarning(live.currentMa)}
        />
      )}
    </>
  );
}

export function HardwareFormScreen({ route }) {
  const form = useRecordForm({ collection: 'hardware', key: route.params?.id, blank }, (item) =>
    formOn('hardware', item, CODECS),
  );

  /** A new item's unit follows its type, unless another was chosen. */
  function proposeUnit(...types) {
    const [unit, earlier] = types.map((type) => USUAL_RATING_UNITS[type] ?? '');
    if (!form.isNew || form.getValues('ratingUnit') !== earlier) return;
    form.fill('ratingUnit', unit);
    followUnit(form, 'ratingValue')(unit, earlier);
  }

  return (
    <LibraryForm
      title={form.isNew ? 'New hardware' : 'Edit hardware'}
      detailScreen="HardwareDetail"
      form={form}
      save={saveHardware}
    >
      <Group>
        <Input name="name" label="Name" autoFocus={form.isNew} />
        <Input
          name="type"
          label="Type"
          as={SelectField}
          choices={HARDWARE_TYPES}
          onChanged={proposeUnit}
        />
        <RatingInputs form={form} />
      </Group>
      <NotesInput />
    </LibraryForm>
  );
}
