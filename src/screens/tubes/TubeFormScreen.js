import { useSelector } from 'react-redux';
import { SelectField } from '../../components/fields/SelectField';
import { useOnceFilled } from '../../hooks/useOnceFilled';
import { useLiveFields, useOpenedRecord, useRecordForm } from '../../hooks/useRecordForm';
import { GASES } from '../../redux/rules/records/vocabulary';
import { choiceCodec, numberCodec, pressureCodec, textCodec } from '../../redux/rules/input/forms';
import { pressureWarning } from '../../redux/rules/trade/library';
import { selectSettings } from '../../redux/selectors/workshop';
import { Input, NotesInput } from '../shared/forms/Input';
import { LibraryForm } from '../shared/library/LibraryForm';

const codecsFor = (pressureUnit) => ({
  manufacturer: textCodec,
  productCode: textCodec,
  colorCode: textCodec,
  diameterMm: numberCodec('mm'),
  gas: choiceCodec,
  gasNote: textCodec,
  pressureTorr: pressureCodec(pressureUnit),
  coating: textCodec,
  notes: textCodec,
});

function FillInputs({ form, pressureUnit }) {
  const { gas, pressureTorr } = useLiveFields(form);
  const hasMixture = useOnceFilled('gasNote');
  return (
    <>
      <Input name="gas" label="Gas" as={SelectField} choices={GASES} />
      {(gas === 'other' || hasMixture) && (
        <Input
          name="gasNote"
          label="Mixture"
          hint={gas !== 'other' && `Saved beside ${GASES[gas]}. Empty it if it no longer applies.`}
        />
      )}
      <Input
        name="pressureTorr"
        label="Fill pressure"
        unit={pressureUnit}
        keyboard="decimal"
        warning={pressureWarning(pressureTorr, pressureUnit)}
      />
    </>
  );
}

export function TubeFormScreen({ route }) {
  const { pressureUnit } = useSelector(selectSettings);
  const opened = useOpenedRecord('tubes', route.params?.id, () => ({ gas: 'neon' }));
  const form = useRecordForm(opened, codecsFor(pressureUnit));
  return (
    <LibraryForm
      title={opened.isNew ? 'New tube' : 'Edit tube'}
      detailScreen="TubeDetail"
      {...{ opened, form }}
    >
      <Input name="manufacturer" label="Manufacturer" autoFocus={opened.isNew} />
      <Input name="productCode" label="Product code" autoCorrect={false} />
      <Input name="colorCode" label="Colour code" />
      <Input name="diameterMm" label="Diameter mm" unit="mm" keyboard="decimal" />
      <FillInputs form={form} pressureUnit={pressureUnit} />
      <Input name="coating" label="Coating" />
      <NotesInput />
    </LibraryForm>
  );
}
