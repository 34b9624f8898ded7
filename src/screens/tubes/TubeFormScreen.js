import { useSelector } from 'react-redux';
import { SwatchField } from '../../components/fields/RadioField';
import { SelectField } from '../../components/fields/SelectField';
import { Group } from '../../components/layout';
import { useOnceFilled } from '../../hooks/useOnceFilled';
import { useInput, useLiveFields, useRecordForm } from '../../hooks/useRecordForm';
import { saveTube } from '../../redux/commands/library';
import {
  choiceCodec,
  convertingCodec,
  numberCodec,
  textCodec,
} from '../../redux/rules/input/codecs';
import { formOn } from '../../redux/rules/input/forms';
import { pressureWarning } from '../../redux/rules/input/warnings';
import { GASES, SWATCHES } from '../../redux/rules/records/vocabulary';
import { swatchOf } from '../../redux/rules/trade/swatches';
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
  pressureTorr: convertingCodec('torr', () => pressureUnit),
  coating: textCodec,
  swatch: choiceCodec,
  notes: textCodec,
});

const blank = () => ({ gas: 'neon' });

function FillInputs({ form, pressureUnit }) {
  const { gas, pressureTorr } = useLiveFields(form, 'gas', 'pressureTorr');
  const hasMixture = useOnceFilled(form, 'gasNote');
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

function SwatchInput({ form }) {
  const [swatch, colorCode] = useInput(form, ['swatch', 'colorCode']);
  const shown = swatchOf({ swatch, colorCode });
  const source = swatch === shown ? '' : ', from the colour code';
  return (
    <SwatchField
      label="Swatch"
      choices={SWATCHES}
      value={shown}
      hint={shown ? SWATCHES[shown] + source : 'None, so it is drawn as neutral glass.'}
      // Tapping the chosen one hands the choice back to the colour code.
      onChange={(chosen) => form.fill('swatch', chosen === swatch ? '' : chosen)}
    />
  );
}

export function TubeFormScreen({ route }) {
  const { pressureUnit } = useSelector(selectSettings);
  const form = useRecordForm({ collection: 'tubes', key: route.params?.id, blank }, (tube) =>
    formOn('tubes', tube, codecsFor(pressureUnit)),
  );
  return (
    <LibraryForm
      title={form.isNew ? 'New tube' : 'Edit tube'}
      detailScreen="TubeDetail"
      form={form}
      save={saveTube}
    >
      <Group>
        <Input name="manufacturer" label="Manufacturer" autoFocus={form.isNew} />
        <Input name="productCode" label="Product code" autoCorrect={false} />
        <Input name="colorCode" label="Colour code" />
        <Input name="diameterMm" label="Diameter mm" keyboard="decimal" />
      </Group>
      <Group>
        <FillInputs form={form} pressureUnit={pressureUnit} />
        <Input name="coating" label="Coating" />
        <SwatchInput form={form} />
      </Group>
      <NotesInput />
    </LibraryForm>
  );
}
